import { formatDay, formatTime, labelOfDate, titleOfFacts, type DateFact, type Day } from '@notice/core';
import { useMemo } from 'react';
import type { NoticeDate } from '../utils/noticeDates';
import type { Notice } from '../utils/records';
import { useWords } from './useWords';

/** The few words that a list shows of a notice, without composing its whole explanation. */
export function useNoticeWords() {
  const { words, core } = useWords();
  return useMemo(
    () => ({
      titleOf: ({ facts }: Notice) => (facts ? titleOfFacts(facts, core) : words.device.notices.untitled),
      labelOf: ({ notice, date }: NoticeDate) => (notice.facts ? labelOfDate(date, notice.facts, core) : ''),
      dayText: (day: Day) => formatDay(day, core),
      whenText: ({ date, time }: DateFact) =>
        [formatDay(date, core), time && formatTime(time, core)].filter(Boolean).join('\n'),
    }),
    [words, core],
  );
}
