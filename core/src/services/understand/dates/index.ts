import type { Day } from '../../../utils/calendar';
import { cue } from '../../../utils/cue';
import type { Facts } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import { uniqueBy } from '../../../utils/lists';
import { KIND_CUES, type KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { spotOf } from '../layout/strand';
import { isConditional } from '../statements';
import { asQuoted, countedDates } from './counted';

import { letterDateOf } from './letter-date';
import { mentionsOf } from './mentions';
import { doubtsAbout, isEvent } from './missing';
import { oddities } from './oddities';
import { type ActionPeriod, periodsOf } from './periods';
import { type FoundDate, printedDates } from './printed';

import type { Verify } from './verify';
import { TO_BE_SET } from './wording';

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

/** A denial's warning about staying is not an order to leave by a date. */
const GRANTS_TIME_TO_LEAVE: KindId[] = ['court-voluntary-departure', 'bia-decision'];
/** An order made in absence can be enforced at once: a date months away would reassure falsely. */
const QUOTES_PERIODS: KindId[] = ['court-absentia-order'];
const YOU_MUST = cue('(you|respondent|applicant) (must|shall|(are|is) required to)');

/** Their reasoning quotes the rules on time limits, so only what is said to the holder or of this decision counts. */
const REASONED: KindId[] = ['uscis-appeal-decision', 'bia-decision'];
const SPEAKS_TO_HOLDER = cue(
  'you|your',
  '(this|the attached|the enclosed) (decision|order|notice|letter)',
  'further order|court of appeals|(petition for|judicial) review',
);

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
  const hasWon = outcome === 'sustained' || outcome === 'remanded';
  const periods = hasWon
    ? []
    : periodsOf(letter).filter(({ passage }) => !REASONED.includes(kind) || SPEAKS_TO_HOLDER.test(passage.text));
  // Even a kind that seldom has a time limit can set one outright.
  const isDemanded = ({ passage }: ActionPeriod) =>
    !passage.isSmallPrint && YOU_MUST.test(passage.text) && !isConditional(passage.text);
  const isCounted = (period: ActionPeriod) =>
    ((cues.periods && (cues.needs !== 'event' || period.anchor === 'event')) ||
      (isDemanded(period) && period.anchor === 'letter' && !QUOTES_PERIODS.includes(kind))) &&
    (period.purpose !== 'depart' || GRANTS_TIME_TO_LEAVE.includes(kind));
  const counted = await countedDates(
    periods.filter(isCounted),
    { mentions, letterDate, dates, isSchedule: kind === 'court-filing-deadline' },
    verify,
  );
  const quoted = periods.filter(
    (period) =>
      !isCounted(period) &&
      !period.passage.isSmallPrint &&
      (period.purpose === 'depart' || QUOTES_PERIODS.includes(kind) || YOU_MUST.test(period.passage.text)),
  );

  const all = [...dates, ...counted.dates].map((date, _, others) => withUsualPurpose(date, others, cues));
  const dateToBeSet =
    cues.event !== undefined &&
    !all.some(isEvent) &&
    letter.find(TO_BE_SET).some(({ passage }) => !passage.isSmallPrint);
  const doubts = [...printed.doubts, ...counted.doubts];
  const uncounted = periods.find((period) => isDemanded(period) && period.anchor === 'other' && period.unit === 'days');
  if (uncounted && !all.some((date) => isEvent(date) || date.role === 'deadline'))
    doubts.push({ reason: 'period-uncounted', spot: spotOf(uncounted.passage) });
  if (!doubts.length) doubts.push(...doubtsAbout(all, letter, mentions, dateToBeSet || hasWon ? NO_CUES : cues));
  if (!doubts.length) doubts.push(...oddities(all, { letter, mentions, cues, letterDate: letterDate?.date, today }));
  return {
    dates: all.map((date, i) => ({ id: `date-${i + 1}`, ...date })),
    periods: [...counted.periods, ...quoted.map(asQuoted)],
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
  // After a grant, the date to appeal by is the government's.
  if (kind === 'court-relief-granted' && date.purpose === 'appeal')
    return { ...date, role: 'history', purpose: undefined };
  return date;
}

/** A letter often says what to do in one sentence and by when in the next. Its only deadline is for what its kind is for. */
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
