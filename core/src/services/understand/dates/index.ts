import type { Day } from '../../../utils/calendar';
import { cue } from '../../../utils/cue';
import { type Facts, isEvent, needsAction } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import { uniqueBy } from '../../../utils/lists';
import { KIND_CUES, type KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { spotOf } from '../layout/strand';
import { statementsOf } from '../statements';
import { asQuoted, countedDates } from './counted';
import { letterDateOf } from './letter-date';
import { mentionsOf } from './mentions';
import { doubtsAbout } from './missing';
import { oddities } from './oddities';
import { type FoundDate, printedDates } from './printed';
import { timeLimitsOf } from './time-limits';
import type { Verify } from './verify';
import { GOVERNMENT_LOST, TO_BE_SET } from './wording';

type DateFacts = Pick<Facts, 'dates' | 'periods' | 'dateToBeSet' | 'doubts'>;

/** For a letter that needs no date. */
const NO_CUES: KindCues = {
  senders: [],
  beats: [],
  forms: [],
  applications: [],
  titles: [],
  says: [],
  hints: [],
  unless: cue(),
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
  const letterDate = letterDateOf(letter, mentions, today);
  const printed = await printedDates(
    mentions,
    letterDate,
    { letter, cues, letterDate: letterDate?.date, today },
    verify,
  );
  const dates = withoutRepeats(printed.dates.map((date) => asHolderSeesIt(date, kind, printed.dates)));

  // The same paragraph about appeals is printed on decisions that the holder won.
  const hasWon = outcome === 'sustained' || outcome === 'remanded' || statementsOf(letter, GOVERNMENT_LOST).length > 0;
  const { toCount = [], toQuote = [], unplaced = [] } = hasWon ? {} : timeLimitsOf(letter, kind, cues);
  const counted = await countedDates(
    toCount,
    { mentions, letterDate, dates, isSchedule: kind === 'court-filing-deadline' },
    verify,
  );

  const all = [...dates, ...counted.dates].map((date, _, others) => withUsualPurpose(date, others, cues));
  const dateToBeSet =
    cues.event !== undefined &&
    !all.some(isEvent) &&
    letter.find(TO_BE_SET).some(({ passage }) => !passage.isSmallPrint);
  const doubts = [...printed.doubts, ...counted.doubts];
  if (unplaced[0] && !all.some(needsAction))
    doubts.push({ reason: 'period-uncounted', spot: spotOf(unplaced[0].passage) });
  if (!doubts.length) doubts.push(...doubtsAbout(all, letter, mentions, dateToBeSet || hasWon ? NO_CUES : cues));
  if (!doubts.length) doubts.push(...oddities(all, { letter, mentions, cues, letterDate: letterDate?.date, today }));
  // Where the day that holds was not found, the one that seems cancelled may be it.
  const mayStillHold = ({ role }: FoundDate) =>
    role === 'cancelled' && doubts.some(({ reason }) => reason === 'date-missing');
  return {
    dates: all.map((date, i) => ({ id: `date-${i + 1}`, ...date, role: mayStillHold(date) ? 'unknown' : date.role })),
    periods: [...counted.periods, ...toQuote.map(asQuoted)],
    dateToBeSet: dateToBeSet || undefined,
    doubts,
  };
}

function asHolderSeesIt(date: FoundDate, kind: KindId, all: FoundDate[]): FoundDate {
  // The later of two ends is the one that was cut short.
  if (
    kind === 'parole-termination' &&
    date.role === 'expiry' &&
    all.some(
      (other) =>
        (other.role === 'expiry' || other.role === 'deadline') && other.purpose !== 'respond' && other.date < date.date,
    )
  )
    return { ...date, role: 'history' };
  // The day that parole is cut short is a day to act by, not only a day on which something runs out.
  if (kind === 'parole-termination' && date.role === 'expiry')
    return { ...date, role: 'deadline', purpose: 'status-ends' };
  // What a refusal recalls as valid may be so no longer.
  if (KIND_CUES[kind]?.deadlineFor && date.role === 'expiry' && all.some(({ role }) => role === 'valid-from'))
    return { ...date, role: 'history' };
  // After a grant, the date to appeal by is the government's.
  if (kind === 'court-relief-granted' && date.purpose === 'appeal')
    return { ...date, role: 'history', purpose: undefined };
  return date;
}

/** What to do and by when are often two sentences, so a lone deadline takes its purpose from the kind. */
function withUsualPurpose(date: FoundDate, all: FoundDate[], { deadlineFor }: KindCues): FoundDate {
  const isOnlyDeadline = all.every((other) => (other.role === 'deadline') === (other === date));
  const isVague = date.purpose !== 'pay' && date.purpose !== 'depart';
  return deadlineFor && isOnlyDeadline && isVague ? { ...date, purpose: deadlineFor } : date;
}

/** One entry for each day and role, keeping the mention that has the time. */
function withoutRepeats(dates: FoundDate[]): FoundDate[] {
  const timed = dates.filter(
    (date) =>
      date.time || !dates.some((other) => other.time && other.date === date.date && isEvent(other) === isEvent(date)),
  );
  return uniqueBy(timed, (date) => `${isEvent(date) ? 'event' : date.role} ${date.date}`);
}
