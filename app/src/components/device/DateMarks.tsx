import type { DateFact } from '@notice/core';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Text } from '../ui';

/** What a list must not leave out about a date: that it has passed, and that the letter does not print it. */
export function DateMarks({ date: { date, sum } }: { date: DateFact }) {
  const { explanation, chat } = useWords().core;
  const today = useToday();
  return (
    <>
      {date < today && (
        <Text variant="small" bold color="caution">
          {sum ? explanation.passed.maybeLabel : explanation.passed.label}
        </Text>
      )}
      {!!sum && (
        <Text variant="small" color="muted">
          {chat.date.calculated}
        </Text>
      )}
    </>
  );
}
