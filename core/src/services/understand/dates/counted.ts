import { type Day, daysBetween } from '../../../utils/calendar';
import { cue } from '../../../utils/cue';
import type { Facts } from '../../../utils/facts';
import { minBy, uniqueBy } from '../../../utils/lists';
import { spotOf } from '../layout/strand';
import { NAMES_ANOTHER_DATE, SERVED } from './letter-date';
import type { Mention } from './mentions';
import { countFrom, findPeriods } from './parse-period';
import type { ActionPeriod } from './periods';
import { datesIn, type Findings, type FoundDate } from './printed';
import type { Verify } from './verify';

interface Starts {
  mentions: Mention[];
  letterDate?: Mention;
  /** The dates already found, among them the hearing or appointment that a period can run back from. */
  dates: FoundDate[];
  /** A scheduling order sets one duty after another. Other letters repeat one time limit in several ways. */
  isSchedule: boolean;
}

/** Mailing days, weekends and holidays put a printed due date at most this far from the plain count. */
const SLACK_DAYS = 17;
const WEEKEND_DAYS = 3;
const OF_SERVICE = cue('(of|from|after|following|follow) ~ (service|served|mailing|mailed|receipt|receiv(e|ing))');
const OF_THE_DECISION = cue('(of|on) the (attached |enclosed )?(decision|order)');

export interface Counted extends Findings {
  periods: Facts['periods'];
}

export const asQuoted = ({ amount, unit, passage }: ActionPeriod) => ({
  amount,
  unit,
  quote: { text: passage.text, page: passage.page },
});

/** Turns printed periods into deadlines. One that cannot be counted from a printed date is quoted, with a warning. */
export async function countedDates(periods: ActionPeriod[], starts: Starts, verify: Verify): Promise<Counted> {
  const printed = starts.dates.filter(({ role }) => role === 'deadline');
  const sent = starts.letterDate?.date;
  // A printed due date is the letter's own count of its period, unless the period ends at quite another time.
  const isCountOf = (date: FoundDate, period: ActionPeriod) => {
    if (!sent || period.passage.isSmallPrint || period.anchor === 'other' || period.anchor === 'printed') return true;
    const days = daysBetween(countFrom(sent, period), date.date);
    return starts.isSchedule && period.anchor === 'letter' ? Math.abs(days) <= WEEKEND_DAYS : days <= SLACK_DAYS;
  };
  const rivalsOf = (period: ActionPeriod) =>
    period.anchor === 'event' ? [] : printed.filter((date) => coversPeriod(date, period, sent));
  const open = periods.filter((period) => !rivalsOf(period).some((date) => isCountOf(date, period)));
  // Of several periods for one purpose (30 days to reconsider, 90 to reopen), the shortest is the date to act by.
  const isShortest = (period: ActionPeriod) =>
    period.anchor === 'event' ||
    (starts.isSchedule && period.anchor === 'letter') ||
    period ===
      minBy(
        open.filter((other) => isSameMatter(other, period)),
        costOf,
      );

  const counted: Counted = { dates: [], doubts: [], periods: [] };
  for (const period of open) {
    const spot = spotOf(period.passage);
    if (!isShortest(period) || period.anchor === 'other') {
      if (!counted.dates.some(({ sum }) => sum?.amount === period.amount)) counted.periods.push(asQuoted(period));
      continue;
    }
    const from = await startOf(period, starts, verify);
    const amountsIn = (text: string) => findPeriods(text).map(({ amount }) => String(amount));
    const isAtOdds = rivalsOf(period).length > 0 && !(starts.isSchedule && period.anchor === 'letter');
    if (!from || isAtOdds || period.isGarbled || !(await verify(period.strand, String(period.amount), amountsIn))) {
      counted.periods.push(asQuoted(period));
      counted.doubts.push({ reason: 'period-uncounted', spot });
      continue;
    }
    const { amount, unit, anchor, purpose, ifMailed } = period;
    const before = anchor === 'event';
    const date = countFrom(from, period, before ? -1 : 1);
    // A period that had run out when the letter was written is part of its story.
    if (!before && date <= (starts.letterDate?.date ?? '')) continue;
    const isPrintedCount = (other: FoundDate) =>
      other.date === date ||
      (before && other.purpose === purpose && Math.abs(daysBetween(date, other.date)) <= WEEKEND_DAYS);
    if (printed.some(isPrintedCount)) continue;
    const byMail =
      ifMailed === undefined ? undefined : { amount: ifMailed, date: countFrom(from, { amount: ifMailed, unit }) };
    const sum = {
      amount,
      unit,
      from,
      before: before || undefined,
      fromService: anchor === 'service' || undefined,
      ifMailed: byMail,
    };
    counted.dates.push({ role: 'deadline', purpose, date, printed: period.strand.text, spot, sum });
    if (unit === 'business-days') counted.doubts.push({ reason: 'business-days', spot });
  }
  return { ...counted, periods: uniqueBy(counted.periods, ({ quote }) => quote.text) };
}

/** Paying, leaving and the end of a status are matters of their own; every other purpose is "answer this letter". */
const matterOf = (purpose: FoundDate['purpose']) =>
  purpose === 'pay' || purpose === 'depart' || purpose === 'status-ends' ? purpose : 'answer';
const isSameMatter = (a: ActionPeriod, b: ActionPeriod) =>
  a.anchor !== 'event' &&
  matterOf(a.purpose) === matterOf(b.purpose) &&
  // A shorter time to do something else, as to save a work permit, must not hide the time to appeal.
  (b.purpose !== 'appeal' ||
    a.purpose === 'appeal' ||
    b.passage.isSmallPrint ||
    a.passage.paragraph === b.passage.paragraph);

function coversPeriod({ date, purpose }: FoundDate, period: ActionPeriod, sent: Day | undefined): boolean {
  if (purpose)
    return (
      matterOf(purpose) === matterOf(period.purpose) ||
      (purpose === 'pay' && period.purpose !== 'appeal' && period.purpose !== 'depart')
    );
  // The time to leave or to appeal is too grave to be taken for some other duty's date.
  const isGrave = period.purpose === 'depart' || period.purpose === 'appeal';
  return !isGrave || !sent || Math.abs(daysBetween(countFrom(sent, period), date)) <= SLACK_DAYS;
}

const DAYS_IN = { days: 1, 'business-days': 1.4, months: 30, years: 365 };
/** A period in the letter's own text, with a start that can be counted from, comes before any other. */
const costOf = ({ amount, unit, anchor, passage }: ActionPeriod) =>
  amount * DAYS_IN[unit] + (anchor === 'other' ? 1e4 : 0) + (passage.isSmallPrint ? 1e3 : 0);

async function startOf(
  period: ActionPeriod,
  { mentions, letterDate, dates }: Starts,
  verify: Verify,
): Promise<Day | undefined> {
  if (period.anchor === 'event') return dates.find(({ role }) => role === 'hearing' || role === 'appointment')?.date;
  const following = mentions.find(({ passage, start }) => passage === period.passage && start >= period.end);
  const served = mentions.find(
    ({ labels, date = '' }) => SERVED.test(labels[0] ?? '') && date >= (letterDate?.date ?? ''),
  );
  // A cover letter can be written after the decision that it sends, whose own date then starts the period.
  const decided = mentions.find(({ passage, before, labels, date }) => {
    const daysEarlier = date && letterDate?.date ? daysBetween(date, letterDate.date) : 0;
    const isDateline = !passage.isProse && /^(?:date\W*)?$/i.test(before) && !NAMES_ANOTHER_DATE.test(labels.join(' '));
    return daysEarlier > 0 && daysEarlier <= period.amount && passage.index > period.passage.index && isDateline;
  });
  // A period that names no start runs from the letter's own date, which is never the later one.
  const [words, named] = period.anchor === 'service' ? [OF_SERVICE, served] : [OF_THE_DECISION, decided];
  const start = period.anchor === 'printed' ? following : (words.test(period.passage.text) && named) || letterDate;
  return start?.date && (await verify(start.strand, start.date, datesIn)) ? start.date : undefined;
}
