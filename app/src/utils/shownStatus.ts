import { isUncertain } from '@notice/core';
import type { Notice, NoticeStatus } from './records';

export type ShownStatus = NoticeStatus | 'unsure';

/** "Explained" would say that all is known, of a letter whose date we may have missed. */
export function shownStatus({ facts }: Notice, status: NoticeStatus): ShownStatus {
  if (status !== 'explained' || !facts) return status;
  if (facts.kind === 'unreadable') return 'failed';
  return isUncertain(facts) ? 'unsure' : status;
}
