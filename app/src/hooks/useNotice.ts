import type { Facts } from '@notice/core';
import { useCallback, useMemo } from 'react';
import type { FileBytes } from '../services/api';
import { setReminder } from '../services/scheduler/reminders';
import { readExcerpts, readPages } from '../services/store/noticeFiles';
import { editFacts, markDate, replacePages, retryNotice, setPerson } from '../services/store/notices';
import { deleteRecord } from '../services/store/records';
import { selectReadingId, statusOf } from '../services/store/selectors';
import { joinExcerpts } from '../utils/excerpts';
import { useLoaded } from './useLoaded';
import { useSave } from './useSave';
import { useAppDispatch, useAppSelector } from './useStore';

const FAILURES_BEFORE_RETAKE = 3;

export function useNoticeStatus(id: string) {
  return useAppSelector((state) => state.notices[id] && statusOf(state.notices[id], selectReadingId(state)));
}

/** `facts` are there at once, and gain their crops and lines when `whole` turns true. */
export function useNotice(id: string) {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notices[id]);
  const status = useNoticeStatus(id);
  const progress = useAppSelector(({ session }) =>
    session.reading?.noticeId === id ? session.reading.progress : undefined,
  );
  const cannotSend = useAppSelector(({ session }) => !session.online || session.stalled);
  const { facts: brief, excerptsId } = notice ?? {};
  const excerpts = useLoaded(useCallback(() => dispatch(readExcerpts(id, excerptsId)), [dispatch, id, excerptsId]));
  const facts = useMemo(
    () => (brief && excerpts.value ? joinExcerpts(brief, excerpts.value) : brief),
    [brief, excerpts.value],
  );

  return {
    notice,
    status,
    facts,
    whole: 'value' in excerpts || !!excerpts.failed,
    progress,
    waitingForConnection: status === 'pending' && cannotSend,
    shouldRetake: status === 'failed' && (notice?.failures ?? 0) >= FAILURES_BEFORE_RETAKE,
  };
}

/** Each resolves to whether the change was saved, and has told the user if not. */
export function useNoticeActions(id: string) {
  const save = useSave();
  return {
    retry: () => save(retryNotice(id)),
    replacePages: (pages: FileBytes[]) => save(replacePages(id, pages)),
    editFacts: (facts: Facts) => save(editFacts(id, facts)),
    setPerson: (typed: string) => save(setPerson(id, typed)),
    confirmDate: (dateId: string) => save(markDate(id, 'confirmedDateIds', dateId, true)),
    restoreDate: (dateId: string) => save(markDate(id, 'retiredDateIds', dateId, false)),
    setReminder: (dateId: string, on: boolean) => save(setReminder(id, dateId, on)),
    remove: () => save(deleteRecord('notices', id)),
  };
}

const NO_PAGES: never[] = [];

/** The decrypted pages, which exist only in memory. */
export function useNoticePages(id: string | undefined) {
  const dispatch = useAppDispatch();
  const pages = useAppSelector((state) => state.notices[id ?? '']?.pages ?? NO_PAGES);
  return useLoaded(useCallback(() => dispatch(readPages(id ?? '', pages)), [dispatch, id, pages]));
}
