import { useNoticeActions } from '../../hooks/useNotice';
import { useWords } from '../../hooks/useWords';
import { Button, Callout } from '../ui';

/** Stands by a date that the user said was moved or cancelled, with the way to take that back. */
export function RetiredNote({ noticeId, dateId }: { noticeId: string; dateId: string }) {
  const { replace } = useWords().words.device;
  const { restoreDate } = useNoticeActions(noticeId);
  return (
    <Callout tone="caution" icon="calendar" message={replace.retired}>
      <Button compact variant="secondary" label={replace.restore} onPress={() => restoreDate(dateId)} />
    </Callout>
  );
}
