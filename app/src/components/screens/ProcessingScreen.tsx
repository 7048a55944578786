import { fill } from '@notice/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation, useParams } from '../../hooks/useAppNavigation';
import { useNotice } from '../../hooks/useNotice';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { space } from '../../utils/tokens';
import { ProgressBar } from '../capture/ProgressBar';
import { MissingNotice } from '../notice/MissingNotice';
import { Button, Card, LetterArt, Row, Screen, Spinner, Stack, Text } from '../ui';

export function ProcessingScreen() {
  const { processing } = useWords().words.capture;
  const navigation = useAppNavigation();
  const toast = useToast();
  const { noticeId } = useParams<'Processing'>();
  const { notice, status, progress, waitingForConnection } = useNotice(noticeId);
  const settled = status === 'explained' || status === 'failed';

  useFocusEffect(
    useCallback(() => {
      if (settled) navigation.replace('Explanation', { noticeId });
      if (!waitingForConnection) return;
      toast(processing.offline);
      navigation.popTo('Home');
    }, [settled, waitingForConnection, navigation, noticeId, toast, processing.offline]),
  );

  if (!notice) return <MissingNotice />;
  const step = progress ? fill(processing.reading, progress) : processing.sending;
  return (
    <Screen>
      <Stack gap="lg" style={{ alignItems: 'center', paddingTop: space.xl }}>
        <LetterArt height={140} />
        <Text variant="title" center>
          {processing.title}
        </Text>
      </Stack>
      <Card>
        <Row gap="md" aria-live="polite">
          <Spinner small />
          <Text>{step}</Text>
        </Row>
        {/* Sending is the first step. */}
        <ProgressBar
          label={step}
          done={progress ? progress.done + 1 : 0}
          total={(progress?.total ?? notice.pages.length) + 1}
        />
      </Card>
      <Stack gap="xs">
        <Text color="muted" center>
          {processing.canLeave}
        </Text>
        <Button variant="quiet" label={processing.home} onPress={() => navigation.popTo('Home')} />
      </Stack>
    </Screen>
  );
}
