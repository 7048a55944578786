import { useField } from 'react-final-form';
import { useWords } from '../../hooks/useWords';
import { readTypedDay, type TypedDay } from '../../utils/typedDate';
import { Choice } from './Choice';
import { FieldError } from './FieldError';
import { Row, Stack } from './Layout';
import { TextField } from './TextField';

/** A letter may give the month only as a number. Chinese names have it already. */
const numbered = (name: string, number: number) => (/\d/.test(name) ? name : `${name} (${number})`);

/**
 * A required day, held in the form as a TypedDay. The month is picked by its name, because US letters put the month
 * first and most of our readers put the day first.
 */
export function DateField({ name }: { name: string }) {
  const { words, core } = useWords();
  const { date } = words.common;
  const { input: month } = useField<number>(`${name}.month`);
  // The error hangs on a name of its own: one on `name` would be overwritten by those of its parts.
  const { meta } = useField(`${name}Check`, {
    validate: (_, values) => (readTypedDay((values as Record<string, TypedDay>)[name]) ? undefined : date.invalid),
  });

  return (
    <Stack>
      <Choice
        grid
        label={date.month}
        options={core.calendar.months.map((monthName, index) => ({
          value: index + 1,
          label: numbered(monthName, index + 1),
        }))}
        value={month.value}
        onChange={month.onChange}
      />
      <Row gap="md" style={{ alignItems: 'flex-end' }}>
        <TextField name={`${name}.day`} purpose="date-part" label={date.day} style={{ flex: 2 }} />
        <TextField name={`${name}.year`} purpose="date-part" label={date.year} style={{ flex: 3 }} />
      </Row>
      {meta.submitFailed && !!meta.error && <FieldError message={date.invalid} />}
    </Stack>
  );
}
