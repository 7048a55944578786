import { localDay } from '@notice/core';
import { saveSingle } from '../services/store/records';
import { selectLeadDays, selectReminders } from '../services/store/selectors';
import { useSave } from './useSave';
import { useAppSelector, useToday } from './useStore';

export function useLeadDays() {
  const save = useSave();
  const leadDays = useAppSelector(selectLeadDays);
  return {
    leadDays,
    /** The last one stays on: a reminder with no day would never come. */
    toggle(lead: number) {
      const next = leadDays.includes(lead) ? leadDays.filter((other) => other !== lead) : [...leadDays, lead];
      if (next.length) void save(saveSingle('settings', { leadDays: next }));
    },
  };
}

export const useNotificationPermission = () => useAppSelector(({ session }) => session.notifications);

/** The dates whose reminder day has come, for when the device will not show notifications. */
export function useDueReminders() {
  const today = useToday();
  const due = useAppSelector(selectReminders).filter(({ fireAt }) => localDay(fireAt) <= today);
  return [...new Map(due.map((reminder) => [reminder.keyDateId, reminder])).values()];
}
