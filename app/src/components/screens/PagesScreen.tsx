import { useParams } from '../../hooks/useAppNavigation';
import { useNoticePages } from '../../hooks/useNotice';
import { useWords } from '../../hooks/useWords';
import { MissingNotice } from '../notice/MissingNotice';
import { PageViewer } from '../pages/PageViewer';
import { Callout, Screen, Spinner } from '../ui';

export function PagesScreen() {
  const { explanation } = useWords().words;
  const { value: pages, failed } = useNoticePages(useParams<'Pages'>().noticeId);
  if (pages?.length === 0) return <MissingNotice />;
  return (
    <Screen title={explanation.pages.title} scroll={false}>
      {failed ? (
        <Callout tone="error" message={explanation.pages.failed} />
      ) : pages ? (
        <PageViewer pages={pages} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
