import { LANGUAGE_NAMES } from '@notice/core';
import type { ReactNode } from 'react';
import { useAppNavigation, useParams } from '../../hooks/useAppNavigation';
import { useCramped } from '../../hooks/useCramped';
import { useDeleteNotice } from '../../hooks/useDeleteNotice';
import { useEnglishSwitch } from '../../hooks/useEnglishSwitch';
import { useNotice } from '../../hooks/useNotice';
import { useWords, WordingContext } from '../../hooks/useWords';
import { Explained } from '../notice/Explained';
import { MissingNotice } from '../notice/MissingNotice';
import { NoticeActions } from '../notice/NoticeActions';
import { NoticeLinks } from '../notice/NoticeLinks';
import { Unexplained } from '../notice/Unexplained';
import { Button, Callout, Disclaimer, Divider, Screen, Text } from '../ui';

export function ExplanationScreen() {
  const { language, words } = useWords();
  const { available, on, wording, toggle } = useEnglishSwitch();
  const englishSwitch = available && (
    <Button
      compact
      variant="quiet"
      icon="language"
      label={on ? LANGUAGE_NAMES[language] : words.explanation.english}
      onPress={toggle}
    />
  );
  return (
    <WordingContext value={wording}>
      <NoticePage englishSwitch={englishSwitch} />
    </WordingContext>
  );
}

function NoticePage({ englishSwitch }: { englishSwitch: ReactNode }) {
  const { explanation } = useWords().words;
  const navigation = useAppNavigation();
  const { noticeId } = useParams<'Explanation'>();
  const { notice, facts, status } = useNotice(noticeId);
  const deleteNotice = useDeleteNotice();
  const cramped = useCramped();
  if (!notice) return <MissingNotice />;
  // With large text, buttons that stay in view would leave no room to read.
  const actions = <NoticeActions notice={notice} />;

  async function remove() {
    if (await deleteNotice(noticeId)) navigation.popTo('Home');
  }

  return (
    <Screen
      title={facts ? undefined : status === 'failed' ? explanation.waiting.failed : explanation.waiting.title}
      footer={!cramped && actions}
    >
      {notice.sample && <Callout message={explanation.sample} />}
      {status !== 'explained' && <Unexplained noticeId={noticeId} />}
      {facts ? (
        <Explained notice={notice} facts={facts} englishSwitch={englishSwitch} />
      ) : (
        <>
          {!notice.sample && <Text>{explanation.waiting.urgent}</Text>}
          <NoticeLinks notice={notice} />
        </>
      )}
      {cramped && actions}
      <Divider />
      <Button compact variant="danger" icon="delete" label={explanation.delete} onPress={() => void remove()} />
      <Disclaimer />
    </Screen>
  );
}
