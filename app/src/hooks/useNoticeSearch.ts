import { foldTyped } from '@notice/core';
import { useMemo } from 'react';
import { selectReadingId, statusOf } from '../services/store/selectors';
import { shownStatus, type ShownStatus } from '../utils/shownStatus';
import { useNotices } from './useNotices';
import { useNoticeWords } from './useNoticeWords';
import { useAppSelector } from './useStore';

/** People type "i765" for "I-765". */
const plain = (text: string) => foldTyped(text).replace(/\p{Pd}/gu, '');

/** The notices whose title, person or numbers hold every word of the query. */
export function useNoticeSearch(query: string, status?: ShownStatus) {
  const notices = useNotices();
  const readingId = useAppSelector(selectReadingId);
  const { titleOf, officialNameOf, applicationOf } = useNoticeWords();

  return useMemo(() => {
    const wanted = plain(query).split(/\s+/).filter(Boolean);
    return notices.filter((notice) => {
      if (status && shownStatus(notice, statusOf(notice, readingId)) !== status) return false;
      if (!wanted.length) return true;
      const { receiptNumbers = [], aNumbers = [], application, formNumber } = notice.facts ?? {};
      const names = [titleOf(notice), officialNameOf(notice), applicationOf(notice), notice.person];
      const numbers = [application, formNumber, ...receiptNumbers, ...aNumbers.map((digits) => `A${digits}`)];
      const text = plain([...names, ...numbers].join(' '));
      return wanted.every((word) => text.includes(word));
    });
  }, [notices, query, status, readingId, titleOf, officialNameOf, applicationOf]);
}

export function useStatusesInUse() {
  const notices = useNotices();
  const readingId = useAppSelector(selectReadingId);
  return useMemo(
    () => new Set(notices.map((notice) => shownStatus(notice, statusOf(notice, readingId)))),
    [notices, readingId],
  );
}
