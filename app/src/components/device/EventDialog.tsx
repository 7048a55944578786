import { useMemo } from 'react';
import { useEventActions, type EventDraft } from '../../hooks/useTimeline';
import { useWords } from '../../hooks/useWords';
import { readTypedDay, toTypedDay, type TypedDay } from '../../utils/typedDate';
import { Button, DateField, TextField } from '../ui';
import { FormDialog } from './FormDialog';

interface Values {
  title: string;
  day: TypedDay;
  note?: string;
}

export function EventDialog({ event, onClose }: { event: EventDraft; onClose(): void }) {
  const { common, device } = useWords().words;
  const { timeline: words } = device;
  const { save, remove } = useEventActions();
  const initialValues = useMemo(() => ({ title: event.title, note: event.note, day: toTypedDay(event.date) }), [event]);

  async function onSave({ title, day, note }: Values) {
    const date = readTypedDay(day);
    return !!date && save({ ...event, date, title: title.trim(), note: note?.trim() });
  }

  async function onDelete() {
    if (await remove(event.id, event.title)) onClose();
  }

  return (
    <FormDialog<Values>
      title={event.date ? words.event : words.add}
      initialValues={initialValues}
      onSave={onSave}
      onClose={onClose}
      footer={!!event.date && <Button variant="danger" icon="delete" label={common.delete} onPress={onDelete} />}
    >
      {() => (
        <>
          <TextField
            name="title"
            purpose="label"
            label={words.what}
            validate={(title) => (title.trim() ? undefined : common.required)}
          />
          <DateField name="day" />
          <TextField name="note" purpose="note" label={words.note} />
        </>
      )}
    </FormDialog>
  );
}
