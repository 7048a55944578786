import { unzipSync } from 'fflate/browser';
import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../../utils/pageFiles';
import { FORMAT_VERSION, ONLY, type SyncedKind } from '../../utils/records';
import { stowFacts, stowPages } from '../store/noticeFiles';
import { saveRecord, saveSingle } from '../store/records';
import type { AppThunk } from '../store/types';
import { parseJsonBytes } from '../vault';
import { checksumOf, INDEX, indexSchema, pagePath, type Index } from './format';

export type ImportOutcome = 'imported' | 'not-a-copy' | 'newer-format' | 'not-saved';

/** A small zip can claim to hold an enormous file. */
const MAX_ENTRY_BYTES = 200 * BYTES_PER_MEGABYTE;

const extract = (zip: Uint8Array, paths: string[]) =>
  unzipSync(zip, { filter: ({ name, originalSize }) => paths.includes(name) && originalSize <= MAX_ENTRY_BYTES });

async function pagesOf(zip: Uint8Array, { checksums }: Index, notice: Index['notices'][number]) {
  const pages = notice.pages.map((page, position) => ({ mime: page.mime, path: pagePath(notice, page, position) }));
  const files = extract(
    zip,
    pages.map(({ path }) => path),
  );
  return Promise.all(
    pages.map(async ({ mime, path }) => {
      const bytes = files[path];
      if (!bytes || (await checksumOf(bytes)) !== checksums[path]) throw new Error('Damaged page');
      return { bytes, mime };
    }),
  );
}

async function check(zip: Uint8Array): Promise<Index | 'newer-format'> {
  const json = parseJsonBytes(extract(zip, [INDEX])[INDEX] ?? new Uint8Array());
  if (z.object({ version: z.number() }).parse(json).version > FORMAT_VERSION) return 'newer-format';
  const index = indexSchema.parse(json);
  for (const notice of index.notices) await pagesOf(zip, index, notice);
  return index;
}

const merge =
  (zip: Uint8Array, index: Index): AppThunk<Promise<void>> =>
  async (dispatch, getState, { vault }) => {
    const isNews = (kind: SyncedKind, { id, updatedAt }: { id: string; updatedAt: number }) =>
      updatedAt > (getState()[kind][id]?.updatedAt ?? -1);
    async function save(thunk: AppThunk<Promise<boolean>>) {
      if (!(await dispatch(thunk))) throw new Error('Not saved');
    }

    for (const notice of index.notices.filter((each) => isNews('notices', each))) {
      await vault.addingFiles(async () => {
        const pages = await dispatch(stowPages(notice.id, await pagesOf(zip, index, notice)));
        const facts = notice.facts && (await dispatch(stowFacts(notice.id, notice.facts)));
        await save(saveRecord('notices', { ...notice, pages, ...facts }));
      });
    }
    for (const kind of ['messages', 'receipts', 'events'] as const)
      for (const record of index[kind]) if (isNews(kind, record)) await save(saveRecord(kind, record));

    const { familyPlan, settings } = getState();
    if (index.familyPlan && index.familyPlan.updatedAt > (familyPlan[ONLY]?.updatedAt ?? -1))
      await save(saveSingle('familyPlan', index.familyPlan));
    if (index.settings && !settings[ONLY]) await save(saveSingle('settings', index.settings));
  };

/** Adds a copy to what is here; where both have a record, the later stays. A damaged copy changes nothing. */
export const importBackup =
  (zip: Uint8Array): AppThunk<Promise<ImportOutcome>> =>
  async (dispatch) => {
    const index = await check(zip).catch(() => 'not-a-copy' as const);
    if (typeof index === 'string') return index;
    return dispatch(merge(zip, index)).then(
      () => 'imported',
      () => 'not-saved',
    );
  };
