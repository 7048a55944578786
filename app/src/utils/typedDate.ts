import { makeDay, partsOfDay, type Day } from '@notice/core';

/** A day as it stands in a form. Months count from 1. */
export interface TypedDay {
  month?: number;
  day?: string;
  year?: string;
}

/** A time as US letters print it. */
export interface TypedTime {
  hour?: string;
  minute?: string;
  half?: 'AM' | 'PM';
}

/** The zeros of the Arabic, Persian, Devanagari, Bengali, Gurmukhi and full-width digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xff10];

/** A whole number typed on any of our readers' keypads, or NaN. */
function readNumber(text = ''): number {
  const western = text.trim().replace(/\D/g, (character) => {
    const digit = ZEROS.map((zero) => character.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
    return String(digit ?? character);
  });
  return /^\d+$/.test(western) ? Number(western) : NaN;
}

export function toTypedDay(date: Day | undefined): TypedDay {
  if (!date) return {};
  const { year, month, dayOfMonth } = partsOfDay(date);
  return { month, day: String(dayOfMonth), year: String(year) };
}

export function readTypedDay({ month = NaN, day, year }: TypedDay = {}): Day | undefined {
  const fullYear = readNumber(year);
  return fullYear >= 1900 && fullYear < 2200 ? makeDay(fullYear, month, readNumber(day)) : undefined;
}

export function toTypedTime(time: string | undefined): TypedTime {
  if (!time) return {};
  const hour = Number(time.slice(0, 2));
  return { hour: String(hour % 12 || 12), minute: time.slice(3), half: hour < 12 ? 'AM' : 'PM' };
}

export const isTimeTyped = ({ hour, minute }: TypedTime = {}) => !!(hour?.trim() || minute?.trim());

/** `HH:MM`, or undefined when it is no time or could be either half of the day. */
export function readTypedTime({ hour, minute, half }: TypedTime = {}): string | undefined {
  const typedHour = readNumber(hour);
  const minutes = minute?.trim() ? readNumber(minute) : 0;
  const onTwelveHourClock = typedHour >= 1 && typedHour <= 12 && half;
  const inTheAfternoon = typedHour >= 13 && typedHour <= 23 && half !== 'AM';
  if (!(onTwelveHourClock || inTheAfternoon) || !(minutes <= 59)) return undefined;
  const hours = (typedHour % 12) + (half === 'AM' ? 0 : 12);
  return [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}
