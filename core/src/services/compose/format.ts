import { type Day, partsOfDay } from '../../utils/calendar';
import type { Period } from '../../utils/facts';
import { fill } from '../../utils/fill';
import type { Words } from '../words';

// Names come from our own tables: Intl has no Haitian Creole, and gives Dari the year 1405.

/** The day with its month as a word, Gregorian and in Western digits: `Tuesday, June 1, 2027`. */
export function formatDay(day: Day, { calendar }: Words, { weekday = true } = {}): string {
  const parts = partsOfDay(day);
  const date = fill(calendar.date, {
    day: parts.dayOfMonth,
    month: calendar.monthsInDate[parts.month - 1] ?? '',
    year: parts.year,
  });
  return weekday ? fill(calendar.withWeekday, { weekday: calendar.weekdays[parts.weekday] ?? '', date }) : date;
}

/** `13:00` as the letter prints it, so that the two can be compared: `1:00 PM`. */
export function formatTime(time: string, zone?: string): string {
  const hour = Number(time.slice(0, 2));
  return [`${hour % 12 || 12}${time.slice(2)}`, hour < 12 ? 'AM' : 'PM', zone].filter(Boolean).join(' ');
}

export const formatPeriod = ({ amount, unit }: Period, words: Words) =>
  fill(words.explanation.units[unit], { count: amount });
