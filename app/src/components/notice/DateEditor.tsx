import { ACTION_ROLES, type DateEntry } from '@notice/core';
import { useState, type ReactNode } from 'react';
import { useField } from 'react-final-form';
import { useWords } from '../../hooks/useWords';
import {
  isTimeTyped,
  readTypedDay,
  readTypedTime,
  toTypedDay,
  toTypedTime,
  type TypedDay,
  type TypedTime,
} from '../../utils/typedDate';
import { FormDialog } from '../device/FormDialog';
import { Button, Choice, DateField, FieldError, Row, Stack, Text, TextField } from '../ui';

const ROLES = [...ACTION_ROLES, 'other'] as const;

interface Values {
  role?: DateEntry['role'];
  day?: TypedDay;
  time?: TypedTime;
}

interface Props {
  /** The date to change. Without one, a date is added. */
  editing?: DateEntry;
  /** The part of the letter to copy from. */
  crop?: ReactNode;
  onSave(entry: DateEntry): Promise<boolean>;
  onRemove?(): void;
  onClose(): void;
}

export function DateEditor({ editing, crop, onSave, onRemove, onClose }: Props) {
  const { explanation } = useWords().words;
  const [initial] = useState<Values>({
    role: editing?.role,
    day: toTypedDay(editing?.date),
    time: toTypedTime(editing?.time),
  });

  async function save({ role, day, time }: Values) {
    const date = readTypedDay(day);
    return !!role && !!date && onSave({ role, date, time: readTypedTime(time) });
  }

  return (
    <FormDialog<Values>
      title={editing ? explanation.editDate : explanation.addDate}
      initialValues={initial}
      onSave={save}
      onClose={onClose}
      footer={onRemove && <Button label={explanation.removeDate} variant="danger" icon="delete" onPress={onRemove} />}
    >
      {() => (
        <Stack gap="xl">
          <Stack gap="sm">
            {crop}
            <Text variant="small" color="muted">
              {explanation.editor.monthFirst}
            </Text>
          </Stack>
          <DateField name="day" />
          <TimeField />
          {!editing && <RoleField />}
        </Stack>
      )}
    </FormDialog>
  );
}

function RoleField() {
  const { common, explanation } = useWords().words;
  const { input, meta } = useField<Values['role']>('role', {
    validate: (role) => (role ? undefined : common.required),
  });
  const options = ROLES.map((role) => ({ value: role, label: explanation.editor[role] }));
  return (
    <Stack gap="sm">
      <Choice label={explanation.editor.role} options={options} value={input.value} onChange={input.onChange} />
      {meta.submitFailed && !!meta.error && <FieldError message={explanation.editor.role} />}
    </Stack>
  );
}

function TimeField() {
  const { editor } = useWords().words.explanation;
  const { input, meta } = useField<TypedTime['half']>('time.half', {
    validate(_, values) {
      const { time } = values as Values;
      return isTimeTyped(time) && !readTypedTime(time) ? editor.badTime : undefined;
    },
  });
  const halves = [
    { value: 'AM', label: editor.am },
    { value: 'PM', label: editor.pm },
  ] as const;
  return (
    <Stack>
      <Choice grid label={editor.time} options={halves} value={input.value} onChange={input.onChange} />
      <Row gap="md" style={{ alignItems: 'flex-end' }}>
        <TextField name="time.hour" purpose="date-part" label={editor.hour} style={{ flex: 1 }} />
        <TextField name="time.minute" purpose="date-part" label={editor.minute} style={{ flex: 1 }} />
      </Row>
      {meta.submitFailed && !!meta.error && <FieldError message={editor.badTime} />}
    </Stack>
  );
}
