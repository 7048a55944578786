import { isUncertain } from '@notice/core';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { NoticeDate } from '../../utils/noticeDates';
import { IconLine, Text } from '../ui';
import { Person } from './Person';

/** What a list must not leave out about a date: whose it is, and that it is today, past, calculated or in doubt. */
export function DateMarks({ notice, date: { id, date, sum, userEdited } }: NoticeDate) {
  const {
    core: { explanation, chat },
    words: { device },
  } = useWords();
  const today = useToday();
  const checked = userEdited || notice.confirmedDateIds.includes(id);
  return (
    <>
      <Person notice={notice} />
      {date === today && (
        <IconLine icon="clock" bold color="caution">
          {device.timeline.today}
        </IconLine>
      )}
      {date < today && (
        <IconLine icon="clock" bold color="caution">
          {sum ? explanation.passed.maybeLabel : explanation.passed.label}
        </IconLine>
      )}
      {!!sum && (
        <Text variant="small" color="muted">
          {chat.date.calculated}
        </Text>
      )}
      {!checked && notice.facts && isUncertain(notice.facts) && (
        <IconLine icon="warning" color="caution">
          {device.status.unsure}
        </IconLine>
      )}
    </>
  );
}
