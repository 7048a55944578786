import type { Facts } from '@notice/core';
import { randomUUID } from 'expo-crypto';
import { excerptsSchema, joinExcerpts, splitExcerpts, type Excerpts } from '../../utils/excerpts';
import type { Notice } from '../../utils/records';
import type { FileBytes } from '../api';
import { jsonBytes, parseJsonBytes } from '../vault';
import type { AppThunk } from './types';

/** Writes all of the pages or, if the disk is full, none. */
export const stowPages =
  (noticeId: string, files: FileBytes[]): AppThunk<Promise<Notice['pages']>> =>
  async (_, __, { vault }) => {
    const pages = files.map((file) => ({ ...file, id: randomUUID() }));
    try {
      for (const { id, bytes } of pages) await vault.writeFile(noticeId, id, bytes);
    } catch (error) {
      for (const { id } of pages) await vault.removeFile(noticeId, id);
      throw error;
    }
    return pages.map(({ id, mime }) => ({ id, mime }));
  };

/** Undefined for a page that is not on this device. */
export const readPage =
  (noticeId: string, { id, mime }: Notice['pages'][number]): AppThunk<Promise<FileBytes | undefined>> =>
  async (_, __, { vault }) => {
    const bytes = await vault.readFile(noticeId, id);
    return bytes && { bytes, mime };
  };

/** Rejects unless every page is there. */
export const readPages =
  (noticeId: string, pages: Notice['pages']): AppThunk<Promise<FileBytes[]>> =>
  (dispatch) =>
    Promise.all(
      pages.map(
        async (page) => (await dispatch(readPage(noticeId, page))) ?? Promise.reject(new Error('No such page')),
      ),
    );

/** Writes the crops and lines to a file, and gives the fields that a notice's record holds in their place. */
export const stowFacts =
  (noticeId: string, whole: Facts): AppThunk<Promise<{ facts: Facts; excerptsId: string }>> =>
  async (_, __, { vault }) => {
    const { facts, excerpts } = splitExcerpts(whole);
    const excerptsId = randomUUID();
    await vault.writeFile(noticeId, excerptsId, jsonBytes(excerpts));
    return { facts, excerptsId };
  };

export const readExcerpts =
  (noticeId: string, excerptsId?: string): AppThunk<Promise<Excerpts | undefined>> =>
  async (_, __, { vault }) => {
    const bytes = excerptsId && (await vault.readFile(noticeId, excerptsId));
    return bytes ? excerptsSchema.parse(parseJsonBytes(bytes)) : undefined;
  };

/** A notice's facts with their crops and lines, as the server gave them. */
export const readWholeFacts =
  ({ id, facts, excerptsId }: Notice): AppThunk<Promise<Facts | undefined>> =>
  async (dispatch) => {
    const excerpts = await dispatch(readExcerpts(id, excerptsId));
    return facts && excerpts ? joinExcerpts(facts, excerpts) : facts;
  };
