import type { DateFact } from '@notice/core';
import { randomUUID } from 'expo-crypto';
import { handOver } from '../services/handover';
import { calendarFile } from '../utils/calendarFile';
import { useLeadDays } from './useReminders';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Offers a date to the user's calendar. Calendars sync to their makers, so the event says nothing of what it is. */
export function useCalendarFile() {
  const { common, device } = useWords().words;
  const { leadDays } = useLeadDays();
  const toast = useToast();
  return (date: DateFact) => {
    const title = device.reminders.calendarTitle;
    const text = calendarFile({ uid: randomUUID(), date, title, leadDays, now: new Date() });
    return handOver({
      name: `${date.date}.ics`,
      mime: 'text/calendar',
      fill: (write) => write(new TextEncoder().encode(text)),
    }).catch(() => toast(common.failed));
  };
}
