import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotice, useNoticeActions } from '../../hooks/useNotice';
import { useRefusal } from '../../hooks/useRefusal';
import { useWords } from '../../hooks/useWords';
import { RejectionCallout } from '../capture/RejectionCallout';
import { Button, Callout, Stack } from '../ui';

/** Why a notice's pages have not been read yet, and what the user can do about it. */
export function Unexplained({ noticeId }: { noticeId: string }) {
  const { capture, common, explanation } = useWords().words;
  const navigation = useAppNavigation();
  const { notice, status, waitingForConnection, shouldRetake } = useNotice(noticeId);
  const { retry } = useNoticeActions(noticeId);
  const refusal = useRefusal(notice);

  if (status !== 'failed') {
    const message = waitingForConnection ? explanation.waiting.text : capture.processing.title;
    return <Callout icon={waitingForConnection ? 'offline' : 'clock'} message={message} />;
  }

  const needsNewPages = !!refusal || shouldRetake;
  return (
    <Stack>
      {refusal ? (
        <RejectionCallout rejection={refusal} />
      ) : (
        <Callout tone="caution" message={shouldRetake ? explanation.waiting.retake : common.failed} />
      )}
      <Button
        variant={needsNewPages ? 'primary' : 'secondary'}
        icon="camera"
        label={explanation.fixPages}
        onPress={() => navigation.navigate('Capture', { noticeId })}
      />
      <Button
        variant={needsNewPages ? 'secondary' : 'primary'}
        icon="retry"
        label={common.tryAgain}
        onPress={() => void retry()}
      />
    </Stack>
  );
}
