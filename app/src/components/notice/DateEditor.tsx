import { ACTION_ROLES, type DateFact } from '@notice/core';
import { useState, type ReactNode } from 'react';
import { Form, useField } from 'react-final-form';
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
import { Button, Choice, DateField, Dialog, FieldError, Row, Stack, Text, TextField } from '../ui';

const ROLES = [...ACTION_ROLES, 'other'] as const;

export type DateEntry = Pick<DateFact, 'role' | 'date' | 'time'>;

interface Values {
  role?: DateFact['role'];
  day: TypedDay;
  time: TypedTime;
}

interface Props {
  /** The date to change. Without one, a date is added. */
  editing?: DateEntry;
  /** The part of the letter to copy from. */
  crop?: ReactNode;
  onSave(entry: DateEntry): void;
  onRemove?(): void;
  onClose(): void;
}

export function DateEditor({ editing, crop, onSave, onRemove, onClose }: Props) {
  const { common, explanation } = useWords().words;
  const [initial] = useState<Values>({
    role: editing?.role,
    day: toTypedDay(editing?.date),
    time: toTypedTime(editing?.time),
  });

  function save({ role, day, time }: Values) {
    const date = readTypedDay(day);
    if (role && date) onSave({ role, date, time: readTypedTime(time) });
  }

  return (
    <Dialog title={editing ? explanation.editDate : explanation.addDate} onClose={onClose}>
      <Form<Values> initialValues={initial} onSubmit={save}>
        {({ form }) => (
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
            <Stack gap="sm">
              <Button label={common.save} onPress={() => void form.submit()} />
              <Button label={common.cancel} variant="quiet" onPress={onClose} />
              {onRemove && <Button label={explanation.removeDate} variant="danger" icon="delete" onPress={onRemove} />}
            </Stack>
          </Stack>
        )}
      </Form>
    </Dialog>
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
      <Choice label={editor.time} options={halves} value={input.value} onChange={input.onChange} />
      <Row gap="md" style={{ alignItems: 'flex-end' }}>
        <TextField name="time.hour" purpose="date-part" label={editor.hour} style={{ flex: 1 }} />
        <TextField name="time.minute" purpose="date-part" label={editor.minute} style={{ flex: 1 }} />
      </Row>
      {meta.submitFailed && !!meta.error && <FieldError message={editor.badTime} />}
    </Stack>
  );
}
