import { useSyncExternalStore } from 'react';
import { uploadSources } from '../services/capture';
import { addPages, getDraft, movePage, removePage, resetDraft, watchDraft } from '../services/capture/draft';

export type { Rejection } from '../services/capture';
export type { DraftPage } from '../services/capture/draft';

/** The pages of the letter that is being added. */
export function useDraft() {
  const draft = useSyncExternalStore(watchDraft, getDraft);
  return { ...draft, uploadSources, addPages, movePage, removePage, reset: resetDraft };
}
