import { Zip, ZipPassThrough } from 'fflate/browser';
import { FORMAT_VERSION, ONLY } from '../../utils/records';
import { readPages, readWholeFacts } from '../store/noticeFiles';
import type { AppThunk } from '../store/types';
import { jsonBytes } from '../vault';
import { checksumOf, INDEX, indexSchema, pagePath, type Index } from './format';

/** Writes a copy of everything, one notice at a time. A page that cannot be read is left out, and costs no other. */
export const writeBackup =
  (write: (bytes: Uint8Array) => void): AppThunk<Promise<{ complete: boolean }>> =>
  async (dispatch, getState) => {
    const state = getState();
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
    function add(path: string, bytes: Uint8Array) {
      const file = new ZipPassThrough(path);
      zip.add(file);
      file.push(bytes, true);
    }

    const notices: Index['notices'] = [];
    const checksums: Index['checksums'] = {};
    let complete = !state.session.damaged;
    for (const notice of Object.values(state.notices)) {
      const pages = [];
      for (const page of notice.pages) {
        const [file] = await dispatch(readPages(notice.id, [page])).catch(() => []);
        complete &&= !!file;
        if (!file) continue;
        const path = pagePath(notice, page, pages.length);
        checksums[path] = await checksumOf(file.bytes);
        add(path, file.bytes);
        pages.push(page);
      }
      notices.push({ ...notice, pages, facts: await dispatch(readWholeFacts(notice)).catch(() => notice.facts) });
    }

    const index = indexSchema.parse({
      version: FORMAT_VERSION,
      notices,
      messages: Object.values(state.messages),
      receipts: Object.values(state.receipts),
      events: Object.values(state.events),
      familyPlan: state.familyPlan[ONLY],
      settings: state.settings[ONLY],
      checksums,
    });
    add(INDEX, jsonBytes(index));
    zip.end();
    return { complete };
  };
