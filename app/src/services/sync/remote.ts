import { call, download, upload } from '../api';
import type { PagePlace, Remote } from './types';

/** A call can carry a megabyte of records over a slow connection. */
const RECORDS_TIMEOUT_MS = 90_000;

const pathOf = ({ noticeId, order, pageId }: PagePlace) => `/notices/${noticeId}/pages/${order}?pageId=${pageId}`;

export function createRemote(signal?: AbortSignal): Remote {
  const limits = { signal, timeoutMs: RECORDS_TIMEOUT_MS };
  return {
    pull: (since) => call((api) => api.GET('/sync', { params: { query: { since } } }), limits),
    push: (records, since) => call((api) => api.PUT('/sync', { body: { records, since } }), limits),
    listPages: () => call((api) => api.GET('/sync/pages'), limits),
    upload: (place, file, hasAccessCode) =>
      upload(`${pathOf(place)}&hasAccessCode=${hasAccessCode}`, [['page', file]], { signal }),
    download: (place) => download(pathOf(place), { signal }),
  };
}
