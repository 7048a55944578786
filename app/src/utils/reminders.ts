import { addDays, partsOfDay, type DateFact, type Day } from '@notice/core';
import type { NoticeDate } from './noticeDates';

const REMINDER_TIME = '09:00';
/** iOS keeps no more. The rest are set as these fire and the app is opened again. */
export const MAX_SCHEDULED = 64;
const MINUTE_MS = 60_000;
const TIME_TO_TRAVEL_MS = 120 * MINUTE_MS;

/** That time on the wall clock, in the zone where the device now is. */
export function localMoment(day: Day, time: string): Date {
  const { year, month, dayOfMonth } = partsOfDay(day);
  return new Date(year, month - 1, dayOfMonth, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** When to remind of a date whose reminder was switched on at `since`. */
export function fireTimes({ date, time }: DateFact, leadDays: number[], since: number): Date[] {
  const onLeadDays = leadDays
    .map((lead) => localMoment(addDays(date, -lead), REMINDER_TIME))
    .filter((moment) => moment.getTime() > since);
  if (onLeadDays.length) return onLeadDays;

  // Every lead day had passed. One reminder is still set: on the day, early enough to get there, or else very soon.
  const due = localMoment(date, time ?? '23:59').getTime();
  const onTheDay = Math.min(localMoment(date, REMINDER_TIME).getTime(), due - TIME_TO_TRAVEL_MS);
  const last = Math.max(onTheDay, since + 2 * MINUTE_MS);
  return last < due ? [new Date(last)] : [];
}

export interface Reminder extends NoticeDate {
  keyDateId: string;
  fireAt: Date;
}

/** Every reminder of these dates, past and future, the soonest first. */
export const remindersOf = (dates: NoticeDate[], leadDays: number[]): Reminder[] =>
  dates
    .flatMap(({ notice, date }) => {
      const since = notice.reminders.find(({ dateId }) => dateId === date.id)?.since;
      const times = since === undefined ? [] : fireTimes(date, leadDays, since);
      return times.map((fireAt) => ({ notice, date, fireAt, keyDateId: `${notice.id}/${date.id}` }));
    })
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
