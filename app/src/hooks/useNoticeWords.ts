import {
  compose,
  formatDay,
  formatTime,
  isolateLeftToRight,
  isRightToLeft,
  wordsFor,
  type DateFact,
  type Day,
} from '@notice/core';
import { useMemo } from 'react';
import type { NoticeDate } from '../utils/noticeDates';
import type { Notice } from '../utils/records';
import { splitTitle } from '../utils/titles';
import { useToday } from './useStore';
import { useWords } from './useWords';

/** The few words that a list shows of a notice. */
export function useNoticeWords() {
  const { words, core, language } = useWords();
  const today = useToday();
  return useMemo(
    () => ({
      titleOf: ({ facts }: Notice) =>
        facts ? splitTitle(core.kinds[facts.kind].title).plain : words.device.notices.untitled,
      officialNameOf: ({ facts }: Notice) => facts && splitTitle(core.kinds[facts.kind].title).official,
      applicationOf: ({ facts }: Notice) => wordsFor(core.forms, facts?.application),
      labelOf: ({ notice: { facts }, date }: NoticeDate) =>
        (facts && compose(facts, core, { language, today }).keyDates.find(({ id }) => id === date.id)?.label) ?? '',
      dayText: (day: Day) => formatDay(day, core, { weekday: false }),
      whenText({ date, time, zone }: DateFact) {
        if (!time) return formatDay(date, core);
        const clock = formatTime(time, zone);
        return `${formatDay(date, core)}\n${isRightToLeft(language) ? isolateLeftToRight(clock) : clock}`;
      },
    }),
    [words, core, language, today],
  );
}
