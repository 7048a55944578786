import type { Day } from '../../../utils/calendar';
import type { DateRole, Doubt, Facts } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import { unique, uniqueBy } from '../../../utils/lists';
import { KIND_CUES, type KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { spotOf } from '../layout/strand';
import { asQuoted, countedDates } from './counted';
import { emptyDateSpots, likelyDateSpot, spotAround } from './gaps';
import { letterDateOf } from './letter-date';
import { mentionsOf } from './mentions';
import { periodsOf } from './periods';
import { type FoundDate, printedDates } from './printed';
import { looseTimes } from './times';
import type { Verify } from './verify';
import { TO_BE_SET } from './wording';

type DateFacts = Pick<Facts, 'dates' | 'periods' | 'dateToBeSet' | 'doubts'>;

const EVENT_ROLES: DateRole[] = ['hearing', 'biometrics', 'appointment'];
const isEvent = ({ role }: FoundDate) => EVENT_ROLES.includes(role);
const MEETS_NEED = {
  event: isEvent,
  deadline: ({ role }: FoundDate) => role === 'deadline',
  expiry: ({ role }: FoundDate) => role === 'expiry',
};
/** A letter of no known kind gets its printed dates, and no sums. */
const NO_CUES: KindCues = {
  senders: [],
  beats: [],
  forms: [],
  applications: [],
  titles: [],
  says: [],
  hints: [],
  periods: false,
};

export async function datesOf(
  letter: Letter,
  { kind, outcome }: Pick<Facts, 'kind' | 'outcome'>,
  today: Day,
  verify: Verify,
): Promise<DateFacts> {
  const cues = KIND_CUES[kind] ?? NO_CUES;
  const mentions = mentionsOf(letter);
  const letterDate = letterDateOf(mentions, today);
  const printed = await printedDates(
    mentions,
    letterDate,
    { letter, cues, letterDate: letterDate?.date, today },
    verify,
  );
  const dates = withoutRepeats(printed.dates.map((date) => asHolderSeesIt(date, kind)));

  // The same paragraph about appeals is printed on decisions that the holder won.
  const hasWon = outcome === 'sustained' || outcome === 'remanded';
  const periods = hasWon ? [] : periodsOf(letter);
  const isCounted = (anchor: string) => cues.periods && (cues.needs !== 'event' || anchor === 'event');
  const counted = await countedDates(
    periods.filter(({ anchor }) => isCounted(anchor)),
    { mentions, letterDate, dates },
    verify,
  );
  const quoted =
    kind === 'court-absentia-order' || kind === 'unknown-notice'
      ? periods.filter(({ passage }) => !passage.isSmallPrint)
      : [];

  const all = [...dates, ...counted.dates];
  const dateToBeSet =
    cues.event !== undefined &&
    !all.some(isEvent) &&
    letter.find(TO_BE_SET).some(({ passage }) => !passage.isSmallPrint);
  const doubts = [...printed.doubts, ...counted.doubts];
  if (!doubts.length) doubts.push(...doubtsAbout(all, letter, dateToBeSet ? NO_CUES : cues, dateToBeSet));
  return {
    dates: all.map((date, i) => ({ id: `date-${i + 1}`, ...date })),
    periods: [...counted.periods, ...quoted.map(asQuoted)],
    dateToBeSet: dateToBeSet || undefined,
    doubts,
  };
}

function asHolderSeesIt(date: FoundDate, kind: KindId): FoundDate {
  // The day that parole is cut short is a day to act by, not only a day on which something runs out.
  if (kind === 'parole-termination' && date.role === 'expiry')
    return { ...date, role: 'deadline', purpose: 'status-ends' };
  // After a grant, the date to appeal by is the government's.
  if (kind === 'court-relief-granted' && date.purpose === 'appeal')
    return { ...date, role: 'history', purpose: undefined };
  return date;
}

/** One entry for each day and role, keeping the mention that has the time. */
function withoutRepeats(dates: FoundDate[]): FoundDate[] {
  const timed = dates.filter(
    (date) =>
      date.time || !dates.some((other) => other.time && other.date === date.date && isEvent(other) === isEvent(date)),
  );
  return uniqueBy(timed, (date) => `${isEvent(date) ? 'event' : date.role} ${date.date}`);
}

/** What is missing or at odds, once every date has its role. */
function doubtsAbout(dates: FoundDate[], letter: Letter, { needs }: KindCues, dateToBeSet: boolean): Doubt[] {
  const events = dates.filter(isEvent);
  const [emptySpot] = dateToBeSet ? [] : emptyDateSpots(letter);
  const [looseTime] = looseTimes(letter);
  const isOpenEnded =
    needs === 'expiry' && letter.passages.some(({ text }) => /\bD\/S\b|duration of status/i.test(text));
  if (needs && !dates.some(MEETS_NEED[needs]) && !isOpenEnded) {
    const byTime =
      needs === 'event' && looseTime
        ? spotAround({ ...spotOf(looseTime.strand), sources: looseTime.strand.sources })
        : undefined;
    return [{ reason: 'date-missing', spot: emptySpot ?? byTime ?? likelyDateSpot(letter, needs) }];
  }
  if (emptySpot) return [{ reason: 'date-missing', spot: emptySpot }];
  // Two days for one hearing: one of them was moved, and the letter's words did not say which.
  if (unique(events.map(({ role }) => role)).length < events.length)
    return [{ reason: 'date-conflict', spot: events[1]?.spot }];
  const untimed = events.find(({ time }) => !time);
  return untimed && (needs === 'event' || looseTime) ? [{ reason: 'time-unreadable', spot: untimed.spot }] : [];
}
