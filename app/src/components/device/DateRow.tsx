import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import type { NoticeDate } from '../../utils/noticeDates';
import { ListRow, Text } from '../ui';
import { DateMarks } from './DateMarks';

export function DateRow({ notice, date }: NoticeDate) {
  const navigation = useAppNavigation();
  const { labelOf, titleOf, whenText } = useNoticeWords();
  return (
    <ListRow
      testID="date-row"
      icon={notice.reminders.some(({ dateId }) => dateId === date.id) ? 'reminder' : 'calendar'}
      title={whenText(date)}
      onPress={() => navigation.navigate('Explanation', { noticeId: notice.id })}
    >
      <Text variant="small">{labelOf({ notice, date })}</Text>
      <Text variant="small" color="muted">
        {titleOf(notice)}
      </Text>
      <DateMarks notice={notice} date={date} />
    </ListRow>
  );
}
