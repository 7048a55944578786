import { useMemo, useSyncExternalStore } from 'react';
import { getArriving, subscribeToArriving } from '../services/chat/arriving';
import { ask, askAgain, questionsIn, replyIdOf, selectLimitReached } from '../services/chat/thread';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

/** One notice's questions, each with its reply once that has come. */
export function useChat(noticeId: string) {
  const save = useSave();
  const messages = useAppSelector((state) => state.messages);
  const exchanges = useMemo(
    () =>
      questionsIn(messages)
        .filter((question) => question.noticeId === noticeId)
        .map((question) => ({ question, reply: messages[replyIdOf(question.id)] })),
    [messages, noticeId],
  );

  return {
    exchanges,
    facts: useAppSelector((state) => state.notices[noticeId]?.facts),
    limitReached: useAppSelector((state) => selectLimitReached(state, noticeId)),
    ask: (typed: string) => save(ask(noticeId, typed)),
  };
}

export function useAskAgain() {
  const save = useSave();
  return (questionId: string) => save(askAgain(questionId));
}

/** The text of the reply so far, while this question is being answered. */
export const useArrivingText = (questionId: string) =>
  useSyncExternalStore(subscribeToArriving, () => {
    const arriving = getArriving();
    return arriving?.questionId === questionId ? arriving.text : undefined;
  });
