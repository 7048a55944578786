import { formatDay, type KeyDate } from '@notice/core';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { IconLine, Row, Text } from '../ui';

/** Many languages have no AM and PM. Outside office hours, neither word would be true. */
function partOfDay(time: string) {
  if (time < '05:00' || time >= '18:00') return undefined;
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** A key date and its time, in the reader's words. */
export function When({ date: { date, dateInWords, time, timeInWords }, large }: { date: KeyDate; large?: boolean }) {
  const { core, words, language } = useWords();
  const today = useToday();
  // A date too long for its line breaks after the weekday, not before the year.
  const afterWeekday = dateInWords.indexOf(formatDay(date, core, { weekday: false }));
  const pieces =
    afterWeekday > 0 ? [dateInWords.slice(0, afterWeekday), dateInWords.slice(afterWeekday)] : [dateInWords];
  const part = language !== 'en' && time && partOfDay(time);
  return (
    <>
      <Row wrap accessible style={{ gap: 0 }}>
        {pieces.map((piece) => (
          <Text key={piece} variant={large ? 'date' : 'heading'} level={0}>
            {piece}
          </Text>
        ))}
      </Row>
      {!!timeInWords && (
        <Row wrap style={{ rowGap: 0, alignItems: 'baseline' }}>
          <Text variant="heading" level={0} language="en">
            {timeInWords}
          </Text>
          {!!part && <Text color="muted">{words.explanation[part]}</Text>}
        </Row>
      )}
      {date === today && (
        <IconLine icon="clock" bold color="caution">
          {words.device.timeline.today}
        </IconLine>
      )}
    </>
  );
}
