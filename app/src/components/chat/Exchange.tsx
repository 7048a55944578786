import { QUESTION_LIMIT_CODE } from '@notice/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useArrivingText, useAskAgain } from '../../hooks/useChat';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import type { ChatMessage } from '../../utils/records';
import { radius, space } from '../../utils/tokens';
import { Button, Callout, Stack, Text } from '../ui';
import { LimitMessage } from './LimitMessage';
import { Reply } from './Reply';

interface Props {
  question: ChatMessage;
  reply?: ChatMessage;
}

/** A question, and under it the reply or what has become of it. */
export const Exchange = memo(function Exchange({ question, reply }: Props) {
  const { colors } = useTheme();
  const { chat } = useWords().words;
  return (
    <Stack>
      <Stack gap="xs" style={[styles.question, { backgroundColor: colors.actionFill }]}>
        <Text variant="small" color="muted" bold>
          {chat.you}
        </Text>
        <Text>{question.text}</Text>
      </Stack>
      <Stack aria-live="polite">{reply ? <Reply {...reply} /> : <Unanswered question={question} />}</Stack>
    </Stack>
  );
});

function Unanswered({ question }: Props) {
  const { chat, common } = useWords().words;
  const arriving = useArrivingText(question.id);
  const askAgain = useAskAgain();
  if (arriving !== undefined) return <Reply text={arriving || chat.answering} />;
  if (question.state === 'queued') return <Callout icon="offline" message={chat.waiting} />;

  const retry = (
    <Button variant="secondary" icon="retry" label={common.tryAgain} onPress={() => void askAgain(question.id)} />
  );
  if (question.kind !== QUESTION_LIMIT_CODE)
    return (
      <Callout tone="error" message={chat.failed}>
        {retry}
      </Callout>
    );
  return (
    <>
      <LimitMessage />
      {retry}
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', maxWidth: '88%', padding: space.md, borderRadius: radius.lg },
});
