import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { List, ListRow } from '../ui';

/** The original, and the ways to correct what we made of it. */
export function NoticeLinks({ notice }: { notice: Notice }) {
  const { explanation } = useWords().words;
  const { navigate } = useAppNavigation();
  const params = { noticeId: notice.id };
  return (
    <List>
      {notice.pages.length > 0 && (
        <ListRow icon="letter" title={explanation.seeLetter} onPress={() => navigate('Pages', params)} />
      )}
      {/* A real letter must never take the sample's place: its dates would be left out. */}
      {!notice.sample && notice.status !== 'failed' && (
        <ListRow icon="camera" title={explanation.fixPages} onPress={() => navigate('Capture', params)} />
      )}
      {!notice.sample && (
        <ListRow
          icon="edit"
          title={notice.facts ? explanation.wrongKind : explanation.kinds.title}
          onPress={() => navigate('PickKind', params)}
        />
      )}
    </List>
  );
}
