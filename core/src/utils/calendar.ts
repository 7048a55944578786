/** A calendar day, `YYYY-MM-DD`. Never an instant, so no time zone can move it. */
export type Day = string;

const MS_PER_DAY = 86_400_000;
const toUtc = (day: Day) => new Date(`${day}T00:00:00Z`);
const fromUtc = (date: Date): Day => date.toISOString().slice(0, 10);

/** The day, or undefined when the calendar has none such (30 February). Months count from 1. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day | undefined {
  const date = new Date(Date.UTC(year, month - 1, dayOfMonth));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === dayOfMonth;
  return exists && year <= 9999 && year >= 1000 ? fromUtc(date) : undefined;
}

/** Months count from 1, weekdays from Sunday = 0. */
export function partsOfDay(day: Day) {
  const date = toUtc(day);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

export const addDays = (day: Day, days: number): Day => fromUtc(new Date(toUtc(day).getTime() + days * MS_PER_DAY));

export const daysBetween = (from: Day, to: Day) => (toUtc(to).getTime() - toUtc(from).getTime()) / MS_PER_DAY;

/** The day that the wall calendar shows at `moment`, where this code runs. */
export const localDay = (moment: Date): Day =>
  fromUtc(new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate())));
