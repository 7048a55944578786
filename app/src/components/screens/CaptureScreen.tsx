import { fill } from '@notice/core';
import { useEffect, useRef } from 'react';
import { Linking, type ScrollView } from 'react-native';
import { useAppNavigation, useParams } from '../../hooks/useAppNavigation';
import { useCapture } from '../../hooks/useCapture';
import { useDraft } from '../../hooks/useDraft';
import { useNotice } from '../../hooks/useNotice';
import { useRefusal } from '../../hooks/useRefusal';
import { useWords } from '../../hooks/useWords';
import { MAX_PAGES } from '../../utils/pageFiles';
import { AddPages } from '../capture/AddPages';
import { PageList } from '../capture/PageList';
import { PhotoTips } from '../capture/PhotoTips';
import { RejectionCallout } from '../capture/RejectionCallout';
import { Button, Callout, Screen, Spinner, Stack, Text } from '../ui';

export function CaptureScreen() {
  const { capture, common } = useWords().words;
  const navigation = useAppNavigation();
  const noticeId = useParams<'Capture'>()?.noticeId;
  const { pages, rejections, cameraDenied, preparing, changed } = useDraft();
  const { submit, saving } = useCapture(noticeId);
  const refusal = useRefusal(useNotice(noticeId ?? '').notice);
  const problems = refusal && !changed ? [refusal, ...rejections] : rejections;
  const hasPages = pages.length > 0;

  // Problems stand at the top, and the button that caused one may be far below.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (rejections.length || cameraDenied) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [rejections, cameraDenied]);

  return (
    <Screen
      title={capture.title}
      intro={fill(capture.intro, { max: MAX_PAGES })}
      scrollRef={scrollRef}
      footer={hasPages && <Button label={capture.submit} busy={saving || preparing} onPress={() => void submit()} />}
    >
      {problems.length > 0 && (
        <Stack>
          {problems.map((rejection, index) => (
            <RejectionCallout key={index} rejection={rejection} />
          ))}
          {hasPages && rejections.length > 0 && <Text color="muted">{capture.pagesKept}</Text>}
        </Stack>
      )}
      {cameraDenied && (
        <Callout tone="caution" icon="camera" message={capture.cameraDenied}>
          <Button compact variant="secondary" label={common.openSettings} onPress={() => void Linking.openSettings()} />
        </Callout>
      )}
      {hasPages ? <PageList /> : !preparing && <PhotoTips />}
      {preparing && <Spinner />}
      <AddPages />
      {!hasPages && !noticeId && (
        <Button variant="quiet" label={capture.noPhoto} onPress={() => navigation.navigate('PickKind')} />
      )}
    </Screen>
  );
}
