import { MAX_PAGES } from '../../utils/pageFiles';
import type { FileBytes } from '../api';
import { capturePages, type Rejection, type Source } from '.';

// The pages taken so far. They are held here and not in the screen, which is unmounted whenever the app locks.

export type DraftPage = FileBytes & { key: number };

export interface Draft {
  pages: DraftPage[];
  rejections: Rejection[];
  cameraDenied: boolean;
  preparing: boolean;
  /** The user has added, moved or removed a page. */
  changed: boolean;
}

const EMPTY: Draft = { pages: [], rejections: [], cameraDenied: false, preparing: false, changed: false };

let draft = EMPTY;
let nextKey = 0;
/** Counts drafts, so that a slow picker cannot add its pages to a later letter. */
let generation = 0;
const listeners = new Set<() => void>();

function update(change: Partial<Draft>) {
  draft = { ...draft, ...change };
  listeners.forEach((listener) => listener());
}

const keyed = (page: FileBytes): DraftPage => ({ ...page, key: nextKey++ });

export const getDraft = () => draft;

export function watchDraft(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function resetDraft(pages: FileBytes[] = []) {
  generation++;
  update({ ...EMPTY, pages: pages.map(keyed) });
}

export async function addPages(source: Source) {
  const mine = generation;
  const apply = (change: Partial<Draft>) => mine === generation && update(change);
  const outcome = await capturePages(source, MAX_PAGES - draft.pages.length, {
    onPicked: () => apply({ preparing: true, rejections: [], cameraDenied: false }),
    onPage: (page) => apply({ pages: [...draft.pages, keyed(page)], changed: true }),
  }).catch((): Rejection[] => [{ problem: 'unsupported' }]);
  apply(outcome === 'camera-denied' ? { cameraDenied: true } : { preparing: false, rejections: outcome });
}

export function removePage(index: number) {
  update({ pages: draft.pages.filter((_, other) => other !== index), rejections: [], changed: true });
}

export function movePage(from: number, to: number) {
  const pages = [...draft.pages];
  pages.splice(to, 0, ...pages.splice(from, 1));
  update({ pages, changed: true });
}
