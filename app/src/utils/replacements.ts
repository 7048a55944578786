import type { DateFact, Facts } from '@notice/core';
import { printedDayOf, whenOf, type NoticeDate } from './noticeDates';
import type { Notice } from './records';

/** A date on one letter, and a later letter about the same case that seems to move or cancel it. */
export interface Replacement extends NoticeDate {
  later: Notice;
  /** Absent when the later letter sets no new date. */
  newDate?: DateFact;
}

const MEETINGS: DateFact['role'][] = ['hearing', 'biometrics', 'appointment'];

/** Letters that call a meeting off, whether or not they print its date. */
const CALLS_OFF: Partial<Record<Facts['kind'], DateFact['role'][]>> = {
  'court-hearing-cancelled': ['hearing'],
  'uscis-appointment-cancelled': ['biometrics', 'appointment'],
};

const overlap = (a: string[], b: string[]) => a.some((value) => b.includes(value));

/** One person has one A-number and can have many applications, so receipt numbers decide where both letters have them. */
const isSameCase = (a: Facts, b: Facts) =>
  a.receiptNumbers.length && b.receiptNumbers.length
    ? overlap(a.receiptNumbers, b.receiptNumbers)
    : overlap(a.aNumbers, b.aNumbers);

/** By the letters' own dates, since people scan a pile in any order. */
function isLater(a: Notice, b: Notice) {
  const [dayA, dayB] = [printedDayOf(a), printedDayOf(b)];
  return dayA && dayB && dayA !== dayB ? dayA > dayB : a.createdAt > b.createdAt;
}

function replacementBy(later: Notice, { notice, date }: NoticeDate): Replacement[] {
  const [old, facts] = [notice.facts, later.facts];
  if (!old || !facts || later.sample || facts.kind === 'suspected-scam' || !isSameCase(old, facts)) return [];
  if (!isLater(later, notice)) return [];
  if (notice.keptDates.some((kept) => kept.dateId === date.id && kept.despiteNoticeId === later.id)) return [];

  const offered = facts.dates.filter(({ role }) => role === date.role);
  if (offered.some((other) => whenOf(other) === whenOf(date))) return [];
  const cancelled = facts.dates.filter(({ role }) => role === 'cancelled');
  // One agency's new appointment says nothing about another's. A court, though, takes over from whoever set a hearing.
  const sameSender = old.sender === facts.sender || date.role === 'hearing';
  const callsOff = !cancelled.length && CALLS_OFF[facts.kind]?.includes(date.role);
  const replaces =
    cancelled.some((other) => other.date === date.date) || (sameSender && (offered.length > 0 || callsOff));
  return replaces ? [{ notice, date, later, newDate: offered[0] }] : [];
}

/** What to ask the user, one question for each date. Only they can say that a date no longer stands. */
export const findReplacements = (upcoming: NoticeDate[], newestFirst: Notice[]): Replacement[] =>
  upcoming
    .filter(({ date }) => MEETINGS.includes(date.role))
    .flatMap((standing) => newestFirst.flatMap((later) => replacementBy(later, standing)).slice(0, 1));
