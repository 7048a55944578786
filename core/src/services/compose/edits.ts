import type { Day } from '../../utils/calendar';
import { type ACTION_ROLES, type DateFact, type Doubt, type Facts, isEvent, needsAction } from '../../utils/facts';
import type { KindId } from '../../utils/kinds';

// The user's corrections. Each settles only the doubts that it answers: a blurry page stays blurry.

export interface DateEntry {
  role: (typeof ACTION_ROLES)[number] | 'expiry' | 'other';
  date: Day;
  time?: string;
}

type Reason = Doubt['reason'];
const ABOUT_THE_KIND: Reason[] = ['kind-unsure', 'marks-unreadable'];
export const ABOUT_A_MISSING_DATE: Reason[] = [
  'date-missing',
  'date-unreadable',
  'date-conflict',
  'date-role-unknown',
  'period-uncounted',
];
/** On other kinds, the date that we could not read is one to act on, so an end date does not stand in for it. */
const ABOUT_AN_END_DATE: KindId[] = ['cbp-i94', 'uscis-approval', 'uscis-receipt', 'parole-termination'];
/** The confidence of an answer whose every doubt the user has settled. */
const SETTLED = 0.8;

function without(facts: Facts, isSettled: (doubt: Doubt) => boolean): Facts {
  const doubts = facts.doubts.filter((doubt) => !isSettled(doubt));
  const isCleared = facts.doubts.length > 0 && doubts.length === 0;
  return { ...facts, doubts, confidence: isCleared ? SETTLED : facts.confidence };
}

function eventRoleOf(kind: KindId): DateFact['role'] {
  if (kind.startsWith('court-') || kind === 'notice-to-appear') return 'hearing';
  return kind === 'uscis-biometrics' ? 'biometrics' : 'appointment';
}

export function withKind(facts: Facts, kind: KindId): Facts {
  const isSame = kind === facts.kind;
  const isOnlyEvent = facts.dates.filter(isEvent).length === 1;
  const dates = facts.dates.map((date) =>
    !isSame && isOnlyEvent && isEvent(date) && !date.userEdited ? { ...date, role: eventRoleOf(kind) } : date,
  );
  const chosen = { ...facts, kind, kindChosenByUser: true, dates, outcome: isSame ? facts.outcome : undefined };
  // Dates were looked for with the old kind in mind, and not at all on a suspected scam.
  const mayHideADate = !isSame && facts.pageCount > 0 && !facts.dates.some(needsAction);
  const settled = without(chosen, ({ reason }) => ABOUT_THE_KIND.includes(reason));
  const isWarned = settled.doubts.some(({ reason }) => ABOUT_A_MISSING_DATE.includes(reason));
  return mayHideADate && !isWarned ? { ...settled, doubts: [...settled.doubts, { reason: 'date-missing' }] } : settled;
}

const isAt = (doubt: Doubt, date: DateFact | undefined) =>
  doubt.spot !== undefined &&
  doubt.spot.page === date?.spot?.page &&
  Math.abs(doubt.spot.box.y - date.spot.box.y) <= doubt.spot.box.height;

/** Changes a date, or with the same values records that the user checked it. */
export function withEditedDate(facts: Facts, id: string, { role, date, time }: DateEntry): Facts {
  const old = facts.dates.find((fact) => fact.id === id);
  const dates = facts.dates.map((fact) =>
    fact === old
      ? { ...fact, role, date, time, sum: date === fact.date ? fact.sum : undefined, userEdited: true }
      : fact,
  );
  return without({ ...facts, dates }, (doubt) =>
    doubt.reason === 'time-unreadable'
      ? time !== undefined && isAt(doubt, old)
      : doubt.reason === 'business-days' && isAt(doubt, old),
  );
}

export function withAddedDate(facts: Facts, id: string, entry: DateEntry): Facts {
  // One date answers one doubt: a second unread date is still unread.
  const canAnswer = entry.role === 'expiry' ? ABOUT_AN_END_DATE.includes(facts.kind) : entry.role !== 'other';
  const answered = canAnswer ? facts.doubts.find(({ reason }) => ABOUT_A_MISSING_DATE.includes(reason)) : undefined;
  const added = { ...entry, id, printed: '', spot: answered?.spot, userEdited: true };
  return without({ ...facts, dates: [...facts.dates, added] }, (doubt) => doubt === answered);
}

export function withoutDate(facts: Facts, id: string): Facts {
  const removed = facts.dates.find((date) => date.id === id);
  const dates = facts.dates.filter((date) => date !== removed);
  const rivals = dates.filter(({ role }) => role === removed?.role);
  return without(
    { ...facts, dates },
    (doubt) =>
      doubt.reason === 'date-conflict' && rivals.length === 1 && (isAt(doubt, removed) || isAt(doubt, rivals[0])),
  );
}
