import type { Facts } from '@notice/core';
import { randomUUID } from 'expo-crypto';
import { splitExcerpts } from '../../utils/excerpts';
import { afterEditing } from '../../utils/noticeDates';
import type { Notice } from '../../utils/records';
import type { FileBytes } from '../api';
import { stowFacts, stowPages } from './noticeFiles';
import { changeRecord, deleteRecord, saveRecord } from './records';
import type { AppThunk } from './types';

const QUEUED = { status: 'pending', failures: 0, problem: undefined } as const;

interface Source {
  pages?: FileBytes[];
  /** Given when there is nothing to read: the sample, or a kind picked by hand. */
  facts?: Facts;
  sample?: boolean;
}

/** Resolves to the new notice's id, or to undefined if it could not be saved whole; then nothing of it is kept. */
export const addNotice =
  ({ pages = [], facts, sample }: Source): AppThunk<Promise<string | undefined>> =>
  (dispatch, _, { vault }) =>
    vault.addingFiles(async () => {
      const id = randomUUID();
      try {
        const notice = {
          ...QUEUED,
          id,
          sample,
          createdAt: Date.now(),
          pages: await dispatch(stowPages(id, pages)),
          reminders: [],
          confirmedDateIds: [],
          retiredDateIds: [],
          keptDates: [],
          ...(facts && { ...(await dispatch(stowFacts(id, facts))), status: 'explained' as const }),
        };
        if (await dispatch(saveRecord('notices', notice))) return id;
        await dispatch(deleteRecord('notices', id));
      } catch {
        // The caller still holds the pages, and says that they were not saved.
      }
      await vault.removeRecord({ kind: 'notices', id }).catch(() => undefined);
      return undefined;
    });

/** The old facts, and their reminders, stand until the new pages have been read. */
export const replacePages =
  (id: string, files: FileBytes[]): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const pages = await dispatch(stowPages(id, files)).catch(() => undefined);
    return !!pages && dispatch(changeRecord('notices', id, () => ({ ...QUEUED, pages })));
  };

export const retryNotice = (id: string) =>
  changeRecord('notices', id, () => ({ status: 'pending', problem: undefined }));

/** The user's own correction: a date, or the kind. It also settles a notice that could not be read. */
export const editFacts = (id: string, edited: Facts) =>
  changeRecord('notices', id, (notice) => ({
    ...afterEditing(notice, edited, Date.now()),
    facts: splitExcerpts(edited).facts,
    ...(notice.status === 'failed' && { status: 'explained', problem: undefined }),
  }));

export const setPerson = (id: string, typed: string) =>
  changeRecord('notices', id, () => ({ person: typed.trim() || undefined }));

type DateList = keyof Pick<Notice, 'confirmedDateIds' | 'retiredDateIds'>;

export const markDate = (id: string, list: DateList, dateId: string, marked: boolean) =>
  changeRecord('notices', id, (notice) => ({
    [list]: [...notice[list].filter((other) => other !== dateId), ...(marked ? [dateId] : [])],
  }));

export const keepDate = (id: string, dateId: string, despiteNoticeId: string) =>
  changeRecord('notices', id, ({ keptDates }) => ({ keptDates: [...keptDates, { dateId, despiteNoticeId }] }));
