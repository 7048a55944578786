import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { List, ListRow } from '../ui';
import { PersonRow } from './PersonRow';

/** The ways to add to, or correct, what we made of a letter. */
export function NoticeLinks({ notice }: { notice: Notice }) {
  const { explanation } = useWords().words;
  const { navigate } = useAppNavigation();
  const params = { noticeId: notice.id };
  // A real letter must never take the sample's place: its dates would be left out.
  if (notice.sample) return null;
  return (
    <List>
      <PersonRow notice={notice} />
      {notice.status !== 'failed' && (
        <ListRow icon="camera" title={explanation.fixPages} onPress={() => navigate('Capture', params)} />
      )}
      <ListRow
        icon="edit"
        title={notice.facts ? explanation.wrongKind : explanation.kinds.title}
        onPress={() => navigate('PickKind', params)}
      />
    </List>
  );
}
