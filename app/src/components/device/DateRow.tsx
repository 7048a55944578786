import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import type { NoticeDate } from '../../utils/noticeDates';
import { ListRow } from '../ui';

export function DateRow({ notice, date }: NoticeDate) {
  const navigation = useAppNavigation();
  const { labelOf, whenText } = useNoticeWords();
  return (
    <ListRow
      testID="date-row"
      icon={notice.reminders.some(({ dateId }) => dateId === date.id) ? 'reminder' : 'calendar'}
      title={whenText(date)}
      subtitle={labelOf({ notice, date })}
      onPress={() => navigation.navigate('Explanation', { noticeId: notice.id })}
    />
  );
}
