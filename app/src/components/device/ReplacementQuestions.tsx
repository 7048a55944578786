import { useReplacements } from '../../hooks/useReplacements';
import { useWords } from '../../hooks/useWords';
import { Button, Callout, List, Text } from '../ui';
import { DateRow } from './DateRow';
import { NoticeRow } from './NoticeRow';

export function ReplacementQuestions({ noticeId }: { noticeId?: string }) {
  const { replace } = useWords().words.device;
  const { replacements, retire, keep } = useReplacements(noticeId);
  return replacements.map((replacement) => {
    const { notice, date, later, newDate } = replacement;
    return (
      <Callout
        key={`${notice.id}/${date.id}`}
        tone="caution"
        icon="calendar"
        title={replace.title}
        message={replace.older}
      >
        <List>
          <DateRow notice={notice} date={date} />
        </List>
        <Text>{replace.newer}</Text>
        <List>{newDate ? <DateRow notice={later} date={newDate} /> : <NoticeRow notice={later} />}</List>
        <Text>{replace.check}</Text>
        <Button variant="secondary" label={replace.yes} onPress={() => retire(replacement)} />
        <Button variant="secondary" label={replace.no} onPress={() => keep(replacement)} />
      </Callout>
    );
  });
}
