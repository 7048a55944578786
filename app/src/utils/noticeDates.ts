import { datesToKeep, localDay, type DateFact, type Day, type Facts } from '@notice/core';
import type { Notice } from './records';

export interface NoticeDate {
  notice: Notice;
  date: DateFact;
}

/** The dates of a notice that the user has to keep. A sample's or a likely scam's are nobody's. */
export function standingDates(notice: Notice): NoticeDate[] {
  const { facts, sample, retiredDateIds } = notice;
  if (!facts || sample) return [];
  return datesToKeep(facts)
    .filter(({ id }) => !retiredDateIds.includes(id))
    .map((date) => ({ notice, date }));
}

/** Sorts as the calendar does. */
export const whenOf = ({ date, time }: DateFact) => `${date} ${time ?? ''}`;

export const printedDayOf = (notice: Notice) => notice.facts?.dates.find(({ role }) => role === 'notice')?.date;

/** The letter's own date, or else the day that it was saved. */
export const dayOf = (notice: Notice): Day => printedDayOf(notice) ?? localDay(new Date(notice.createdAt));

const isSameDate = (a: DateFact, b: DateFact) => a.role === b.role && a.date === b.date;
const isSamePrint = (a: DateFact, b: DateFact) => !!a.printed && a.printed === b.printed && a.role === b.role;

type DateMarks = Pick<Notice, 'reminders' | 'confirmedDateIds' | 'retiredDateIds' | 'keptDates'>;

/**
 * A new reading of a notice, with what the user did to the old one. An edited date stays as it is. Ids mean nothing
 * from one reading to the next, so marks follow their date by what it says.
 */
export function afterRereading(notice: Notice, fresh: Facts): DateMarks & { facts: Facts } {
  const before = notice.facts?.dates ?? [];
  const edited = before.filter(({ userEdited }) => userEdited);
  const read = fresh.dates.filter((date) => !edited.some((own) => isSameDate(own, date) || isSamePrint(own, date)));
  // The spot was on a page that may since have been replaced.
  const own = edited.map((date, index) => ({ ...date, id: `own-${index}`, spot: undefined }));
  const dates = [...own, ...read];

  function follow(dateId: string, matches: (old: DateFact, date: DateFact) => boolean) {
    const old = before.find(({ id }) => id === dateId);
    const match = old && dates.find((date) => matches(old, date));
    return match ? [match.id] : [];
  }
  const unchanged = (id: string) => follow(id, (old, date) => isSameDate(old, date) && old.time === date.time);
  // A reminder also follows a date whose day was misread: losing it silently would be worse.
  const reminded = (id: string) =>
    [...follow(id, isSameDate), ...follow(id, (old, date) => old.role === date.role)].slice(0, 1);
  const reminders = new Map(notice.reminders.flatMap(({ dateId, since }) => reminded(dateId).map((id) => [id, since])));

  const keepsKind = notice.facts?.kindChosenByUser && ['unknown-notice', 'unreadable'].includes(fresh.kind);
  return {
    facts: { ...fresh, dates, ...(keepsKind ? { kind: notice.facts?.kind, kindChosenByUser: true } : {}) } as Facts,
    reminders: [...reminders].map(([dateId, since]) => ({ dateId, since })),
    confirmedDateIds: notice.confirmedDateIds.flatMap(unchanged),
    retiredDateIds: notice.retiredDateIds.flatMap(unchanged),
    keptDates: notice.keptDates.flatMap((kept) => unchanged(kept.dateId).map((dateId) => ({ ...kept, dateId }))),
  };
}

/** The marks that still hold once the user has edited the dates: a moved date is reminded of anew. */
export function afterEditing(notice: Notice, facts: Facts, now: number): DateMarks {
  const whenById = (from?: Facts) => new Map(from?.dates.map((date) => [date.id, whenOf(date)]));
  const [before, after] = [whenById(notice.facts), whenById(facts)];
  const unmoved = (id: string) => after.get(id) === before.get(id);
  return {
    reminders: notice.reminders
      .filter(({ dateId }) => after.has(dateId))
      .map((reminder) => (unmoved(reminder.dateId) ? reminder : { ...reminder, since: now })),
    confirmedDateIds: notice.confirmedDateIds.filter(unmoved),
    retiredDateIds: notice.retiredDateIds.filter(unmoved),
    keptDates: notice.keptDates.filter(({ dateId }) => unmoved(dateId)),
  };
}
