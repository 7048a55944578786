import { setReminder } from '../services/scheduler/reminders';
import { keepDate, markDate } from '../services/store/notices';
import { selectReplacements } from '../services/store/selectors';
import type { Replacement } from '../utils/replacements';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

/** Dates that another letter seems to move or cancel: all of them, or those that concern one notice. */
export function useReplacements(noticeId?: string) {
  const save = useSave();
  return {
    replacements: useAppSelector(selectReplacements).filter(
      ({ notice, later }) => !noticeId || notice.id === noticeId || later.id === noticeId,
    ),
    /** Whoever wanted reminding of the old date is reminded of the new one. */
    async retire({ notice, date, later, newDate }: Replacement) {
      await save(markDate(notice.id, 'retiredDateIds', date.id, true));
      if (newDate && notice.reminders.some(({ dateId }) => dateId === date.id))
        await save(setReminder(later.id, newDate.id, true));
    },
    keep: ({ notice, date, later }: Replacement) => save(keepDate(notice.id, date.id, later.id)),
  };
}
