import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCramped } from '../../hooks/useCramped';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { space } from '../../utils/tokens';
import { Button, Row } from '../ui';

/** The original and the questions: what a reader may want at any point of an explanation. */
export function NoticeActions({ notice }: { notice: Notice }) {
  const { explanation } = useWords().words;
  const { navigate } = useAppNavigation();
  const params = { noticeId: notice.id };
  const share = {
    flexGrow: 1,
    flexBasis: useCramped() ? '100%' : '40%',
    alignSelf: 'stretch',
    paddingVertical: 2,
    paddingHorizontal: space.sm,
  } as const;
  return (
    <Row wrap>
      {notice.pages.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="letter"
          label={explanation.seeLetter}
          style={share}
          onPress={() => navigate('Pages', params)}
        />
      )}
      {notice.facts && (
        <Button
          compact
          variant="secondary"
          icon="chat"
          label={explanation.ask}
          style={share}
          onPress={() => navigate('Chat', params)}
        />
      )}
    </Row>
  );
}
