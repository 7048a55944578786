import { foldTyped } from '@notice/core';
import { useMemo } from 'react';
import { selectReadingId, statusOf } from '../services/store/selectors';
import type { NoticeStatus } from '../utils/records';
import { useNotices } from './useNotices';
import { useNoticeWords } from './useNoticeWords';
import { useAppSelector } from './useStore';

/** People type "i765" for "I-765". */
const plain = (text: string) => foldTyped(text).replace(/\p{Pd}/gu, '');

/** The notices whose title or numbers hold every word of the query. */
export function useNoticeSearch(query: string, status?: NoticeStatus) {
  const notices = useNotices();
  const readingId = useAppSelector(selectReadingId);
  const { titleOf } = useNoticeWords();

  return useMemo(() => {
    const wanted = plain(query).split(/\s+/).filter(Boolean);
    return notices.filter((notice) => {
      if (status && statusOf(notice, readingId) !== status) return false;
      if (!wanted.length) return true;
      const { receiptNumbers = [], application, formNumber } = notice.facts ?? {};
      const text = plain([titleOf(notice), application, formNumber, ...receiptNumbers].join(' '));
      return wanted.every((word) => text.includes(word));
    });
  }, [notices, query, status, readingId, titleOf]);
}
