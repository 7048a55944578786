import { QUESTION_LIMIT_CODE, replyEventSchema, type Facts, type ReplyEvent } from '@notice/core';
import type { ChatMessage, Notice } from '../../utils/records';
import { streamEvents, type Problem } from '../api';
import { getPreferences } from '../preferences';
import type { AppThunk } from '../store';
import { readExcerpts } from '../store/noticeFiles';
import { changeRecord, saveRecord } from '../store/records';
import { selectToday } from '../store/selectors';
import { setArriving } from './arriving';
import { replyIdOf } from './thread';

/** The facts with their lines but no pictures. A date that a later letter replaced is no longer one to act on. */
const factsToSend =
  ({ id, facts, excerptsId, retiredDateIds }: Notice): AppThunk<Promise<Facts | undefined>> =>
  async (dispatch) => {
    const excerpts = await dispatch(readExcerpts(id, excerptsId)).catch(() => undefined);
    if (!facts) return undefined;
    const dates = facts.dates.map((date) =>
      retiredDateIds.includes(date.id) ? { ...date, role: 'cancelled' as const } : date,
    );
    return { ...facts, dates, lines: excerpts?.lines ?? [] };
  };

/**
 * Makes one POST. Resolves to the problem if the question stays queued, which it does only when there is no
 * connection or the server is busy: repeating after any other fault could use up the day's questions.
 */
export const sendQuestion =
  (question: ChatMessage, notice: Notice): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState) => {
    const { language } = getPreferences();
    const facts = await dispatch(factsToSend(notice));
    let text = '';
    let ending: Exclude<ReplyEvent, { text: string }> | undefined;

    setArriving({ questionId: question.id, text });
    const result = await streamEvents({
      path: `/notices/${notice.id}/chat`,
      body: { json: { question: question.text, language, today: selectToday(getState()), notice: { facts } } },
      onEvent(data) {
        const event = replyEventSchema.parse(data);
        if ('text' in event) setArriving({ questionId: question.id, text: (text += event.text) });
        else ending = event;
      },
    });

    try {
      if (!getState().messages[question.id]) return undefined;
      if (ending) {
        const reply = {
          id: replyIdOf(question.id),
          noticeId: notice.id,
          createdAt: Date.now(),
          text,
          language,
          ...ending,
        };
        await Promise.all([
          dispatch(saveRecord('messages', { ...reply, role: 'assistant', state: 'done' })),
          dispatch(changeRecord('messages', question.id, () => ({ state: 'done' }))),
        ]);
        return undefined;
      }
      const problem = result.ok ? undefined : result.problem;
      if (problem && problem.code !== QUESTION_LIMIT_CODE && ['offline', 'busy'].includes(problem.kind)) return problem;
      await dispatch(changeRecord('messages', question.id, () => ({ state: 'failed', kind: problem?.code })));
      return undefined;
    } finally {
      setArriving(undefined);
    }
  };
