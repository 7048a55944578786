import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store';
import { selectOnline } from '../store/selectors';
import { watch } from '../store/watch';
import { sendQuestion } from './send';
import { questionsIn } from './thread';

const RETRY_MS = 15_000;

const selectNext = createSelector(
  [(state: RootState) => state.messages, (state: RootState) => state.notices],
  (messages, notices) =>
    questionsIn(messages).find(({ state, noticeId }) => state === 'queued' && notices[noticeId]?.facts),
);

/** Sends queued questions one at a time, the oldest first, whenever there is a connection. */
export const startChat =
  (): AppThunk =>
  (dispatch, getState, { vault }) => {
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function drain() {
      clearTimeout(retry);
      while (selectOnline(getState())) {
        const question = selectNext(getState());
        const notice = question && getState().notices[question.noticeId];
        if (!question || !notice) return;
        const problem = await dispatch(sendQuestion(question, notice));
        if (problem) return void (retry = setTimeout(wake, Math.max(problem.retryAfterMs ?? 0, RETRY_MS)));
      }
    }

    let turn = Promise.resolve();
    function wake() {
      const run = () => vault.exclusively('chat', drain);
      return (turn = turn.then(run, run));
    }

    dispatch(watch([selectOnline, (state) => selectNext(state)?.id], wake));
  };
