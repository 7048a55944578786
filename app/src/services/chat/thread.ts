import { FREE_QUESTIONS_A_DAY, localDay, removeSecrets } from '@notice/core';
import { randomUUID } from 'expo-crypto';
import { ONLY, type ChatMessage } from '../../utils/records';
import type { AppThunk, RootState } from '../store';
import { changeRecord, saveRecord } from '../store/records';
import { selectToday } from '../store/selectors';

/** A reply's id comes from its question's, so two devices that send the same question store one reply. */
export const replyIdOf = (questionId: string) => `${questionId}-reply`;

export const questionsIn = (messages: Record<string, ChatMessage>) =>
  Object.values(messages)
    .filter(({ role }) => role === 'user')
    .sort((a, b) => a.createdAt - b.createdAt);

/** Queued questions count, since they will be sent. Failed ones got no answer, so they do not. */
export function selectLimitReached(state: RootState, noticeId: string) {
  if (state.account[ONLY]?.plan === 'plus') return false;
  const askedToday = questionsIn(state.messages).filter(
    (question) =>
      question.noticeId === noticeId &&
      question.state !== 'failed' &&
      localDay(new Date(question.createdAt)) === selectToday(state),
  );
  return askedToday.length >= FREE_QUESTIONS_A_DAY;
}

/** Saves the question without its secrets. The queue sends it when it can. */
export const ask =
  (noticeId: string, typed: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) =>
    !selectLimitReached(getState(), noticeId) &&
    dispatch(
      saveRecord('messages', {
        id: randomUUID(),
        noticeId,
        createdAt: Date.now(),
        role: 'user',
        text: removeSecrets(typed.trim()).text,
        state: 'queued',
      }),
    );

export const askAgain = (questionId: string) =>
  changeRecord('messages', questionId, () => ({ state: 'queued', kind: undefined }));
