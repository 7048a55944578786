import type { Facts } from '@notice/core';
import { afterRereading } from '../../utils/noticeDates';
import type { Notice } from '../../utils/records';
import type { Problem } from '../api';
import { getPreferences } from '../preferences';
import { readPages, stowFacts } from '../store/noticeFiles';
import { changeRecord } from '../store/records';
import { selectNotices, selectOnline } from '../store/selectors';
import { sessionChanged } from '../store/session';
import type { AppThunk, RootState } from '../store/types';
import { watch } from '../store/watch';

// Pending notices are the queue: they are on the disk, so a restart finds them and sends them again.

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;
/** A letter that keeps breaking or outlasting the server is called failed, and makes way for the others. */
const MAX_SERVER_FAULTS = 3;

const pagesKey = (notice?: Notice) => notice?.pages.map(({ id }) => id).join();

const selectQueue = (state: RootState) =>
  selectNotices(state)
    .filter(({ status }) => status === 'pending')
    .reverse();

/** The notice as it now is, unless it was deleted, explained elsewhere or given new pages meanwhile. */
function stillWaiting(state: RootState, sent: Notice) {
  const notice = state.notices[sent.id];
  return notice?.status === 'pending' && pagesKey(notice) === pagesKey(sent) ? notice : undefined;
}

const fail = ({ id }: Notice, problem: Notice['problem']) =>
  changeRecord('notices', id, ({ failures }) => ({ status: 'failed', failures: failures + 1, problem }));

const accept =
  (sent: Notice, read: Facts): AppThunk<Promise<void>> =>
  async (dispatch, getState, { vault }) => {
    const { facts, excerptsId } = await dispatch(stowFacts(sent.id, read));
    if (!stillWaiting(getState(), sent)) return vault.removeFile(sent.id, excerptsId);
    const explained = { status: 'explained', excerptsId, failures: 0, problem: undefined } as const;
    await dispatch(changeRecord('notices', sent.id, (notice) => ({ ...afterRereading(notice, facts), ...explained })));
  };

/** Resolves to the problem, if the notice is left pending by one that may pass. */
const send =
  (notice: Notice, signal: AbortSignal): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState, { explainNotice }) => {
    const pages = await dispatch(readPages(notice.id, notice.pages)).catch(() => undefined);
    // An account's notice may have come from another device, which has its pages and will explain it.
    if (!pages) return void (notice.owner || (await dispatch(fail(notice, { code: 'pages-missing' }))));

    dispatch(sessionChanged({ reading: { noticeId: notice.id } }));
    const result = await explainNotice({
      id: notice.id,
      language: getPreferences().language,
      pages,
      signal,
      onProgress: (progress) => dispatch(sessionChanged({ reading: { noticeId: notice.id, progress } })),
    });
    if (!stillWaiting(getState(), notice)) return undefined;
    if (result.ok)
      await dispatch(accept(notice, result.value.facts)).catch(() => dispatch(fail(notice, { code: 'not-saved' })));
    else if (result.problem.temporary) return result.problem;
    else await dispatch(fail(notice, { code: result.problem.code ?? result.problem.kind, file: result.problem.file }));
    return undefined;
  };

/** Explains pending notices one at a time, the oldest first, whenever there is a connection. */
export const startOutbox =
  (): AppThunk =>
  (dispatch, getState, { vault }) => {
    const serverFaults = new Map<string, number>();
    let sending: { notice: Notice; controller: AbortController } | undefined;
    let draining = false;
    let again = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wait = FIRST_WAIT_MS;
    /** A busy server's Retry-After holds, whatever else happens. */
    let notBefore = 0;

    function pause({ retryAfterMs }: Problem) {
      notBefore = Date.now() + (retryAfterMs ?? 0);
      timer = setTimeout(wake, Math.max(retryAfterMs ?? 0, wait));
      wait = Math.min(2 * wait, LONGEST_WAIT_MS);
      dispatch(sessionChanged({ stalled: true }));
    }

    function isHopeless({ id }: Notice, { kind }: Problem) {
      const faults = (serverFaults.get(id) ?? 0) + (kind === 'server' || kind === 'timeout' ? 1 : 0);
      serverFaults.set(id, faults % MAX_SERVER_FAULTS);
      return faults === MAX_SERVER_FAULTS;
    }

    async function drain() {
      for (const notice of selectQueue(getState())) {
        if (!stillWaiting(getState(), notice) || !selectOnline(getState())) continue;
        sending = { notice, controller: new AbortController() };
        const problem = await dispatch(send(notice, sending.controller.signal));
        if (!problem) wait = FIRST_WAIT_MS;
        else if (isHopeless(notice, problem)) await dispatch(fail(notice, { code: problem.kind }));
        else return pause(problem);
      }
    }

    async function wake() {
      if (sending && !stillWaiting(getState(), sending.notice)) sending.controller.abort();
      again = draining;
      if (draining) return;
      clearTimeout(timer);
      if (Date.now() < notBefore) return void (timer = setTimeout(wake, notBefore - Date.now()));

      draining = true;
      dispatch(sessionChanged({ stalled: false }));
      try {
        await vault.exclusively('outbox', drain);
      } finally {
        sending = undefined;
        draining = false;
        dispatch(sessionChanged({ reading: undefined }));
      }
      if (again) await wake();
    }

    dispatch(watch([selectOnline, (state) => selectQueue(state).map(pagesKey).join()], wake));
  };
