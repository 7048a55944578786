import type { Day } from '../../utils/calendar';
import { ACTION_ROLES, type DateFact, type Facts } from '../../utils/facts';
import { fill } from '../../utils/fill';
import type { Words } from '../words';
import type { KeyDate } from './explanation';
import { formatDay, formatPeriod, formatTime } from './format';

const actionOf = ({ role }: DateFact) => ACTION_ROLES.find((action) => action === role);
export const isToActOn = (date: DateFact) => actionOf(date) !== undefined;

/** The dates that the holder has to keep. A scam's deadline is not real, so there only a date that the user added is one. */
export const datesToKeep = ({ kind, dates }: Facts) =>
  dates.filter(
    (date) =>
      (isToActOn(date) || date.role === 'expiry' || date.role === 'other') &&
      (kind !== 'suspected-scam' || date.userEdited),
  );

/** Dates to act on first; among them the next one to come, and those that have passed after it. */
export function keyDatesOf(facts: Facts, words: Words, today: Day): KeyDate[] {
  const orderOf = (date: DateFact) =>
    `${Number(!isToActOn(date))} ${Number(date.date < today)} ${date.date} ${date.time ?? ''}`;
  return datesToKeep(facts)
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))
    .map((date) => keyDateOf(date, facts, words, today));
}

function keyDateOf(fact: DateFact, facts: Facts, words: Words, today: Day): KeyDate {
  const { labels, purposes } = words.explanation;
  const action = actionOf(fact);
  const isCheckIn = action === 'appointment' && facts.kind.startsWith('ice-');
  const label = action ?? (fact.role === 'expiry' ? 'expiry' : 'other');
  return {
    id: fact.id,
    kind: action ?? 'other',
    date: fact.date,
    time: fact.time,
    label: action === 'deadline' && fact.purpose ? purposes[fact.purpose] : labels[isCheckIn ? 'check-in' : label],
    dateInWords: formatDay(fact.date, words),
    timeInWords: fact.time && formatTime(fact.time, fact.zone),
    originalText: fact.printed,
    computed: fact.sum !== undefined,
    notes: sumInWords(fact, words),
    userEdited: fact.userEdited ?? false,
    passed: fact.date < today ? passedInWords(fact, words) : undefined,
    page: fact.spot?.page,
    crop: fact.spot?.crop,
  };
}

function sumInWords({ sum }: DateFact, words: Words): string[] {
  if (!sum) return [];
  const sentences = words.explanation.sum;
  const counted = { period: formatPeriod(sum, words), date: formatDay(sum.from, words, { weekday: false }) };
  return [
    fill(sum.before ? sentences.before : sentences.after, counted),
    sum.fromService && sentences.fromService,
    sum.ifMailed &&
      fill(sentences.ifMailed, {
        count: sum.ifMailed.amount,
        date: formatDay(sum.ifMailed.date, words, { weekday: false }),
      }),
  ].filter((note) => typeof note === 'string');
}

function passedInWords({ role, purpose, sum }: DateFact, { explanation: { passed } }: Words): KeyDate['passed'] {
  // A calculated date is the earliest reading, so the real one may still be ahead.
  if (sum) return { label: passed.maybeLabel, advice: passed.maybe };
  const advice = {
    hearing: passed.hearing,
    biometrics: passed.appointment,
    appointment: passed.appointment,
    deadline: purpose === 'status-ends' ? passed.expiry : passed.deadline,
    expiry: passed.expiry,
  };
  return { label: passed.label, advice: (advice as Partial<Record<DateFact['role'], string>>)[role] };
}

export function dateNoteOf(facts: Facts, words: Words): string | undefined {
  const { notes } = words.explanation;
  if (facts.kind === 'suspected-scam' || facts.dates.some(isToActOn)) return undefined;
  if (facts.dateToBeSet) return notes.toBeSet;
  return facts.pageCount === 0 ? notes.noPhoto : notes.notFound;
}
