import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import type { NoticeDate } from '../../utils/noticeDates';
import { ListRow } from '../ui';
import { DateMarks } from './DateMarks';

export function DateRow({ notice, date }: NoticeDate) {
  const navigation = useAppNavigation();
  const { labelOf, titleOf, whenText } = useNoticeWords();
  return (
    <ListRow
      testID="date-row"
      icon={notice.reminders.some(({ dateId }) => dateId === date.id) ? 'reminder' : 'calendar'}
      title={whenText(date)}
      subtitle={`${labelOf({ notice, date })}\n${titleOf(notice)}`}
      onPress={() => navigation.navigate('Explanation', { noticeId: notice.id })}
    >
      <DateMarks date={date} />
    </ListRow>
  );
}
