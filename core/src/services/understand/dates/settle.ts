import { lastCue } from '../../../utils/cue';
import { isConditional } from '../statements';
import { laterCallOff } from './called-off';
import type { Mention } from './mentions';
import type { Role, Setting } from './roles';
import type { FoundTime } from './times';
import { CALLS_FOR, CALLS_OFF_BELOW, CURRENT, EVENTS, KEPT_AFTER, KEPT_BEFORE, NAMED_ABOVE, REPLACES } from './wording';

export interface Placed {
  mention: Mention;
  role: Role;
  time?: FoundTime;
}

/** What only the whole letter can tell about a date. Each step sees the roles that the one before left. */
export function settleRoles(placed: Placed[], setting: Setting) {
  dropOtherExpiries(placed);
  shareRolesOfOneDay(placed);
  callOffTheOneShown(placed, setting);
  dropBorrowedTimes(placed);
  retireReplaced(placed, setting);
  passOverDaysThatFellThrough(placed, setting);
  retireLoggedCheckIns(placed);
  takeReportByAsAppointment(placed, setting);
}

const withRole = (placed: Placed[], role: Role) => placed.filter((one) => one.role === role);
const labelsOf = ({ mention }: Placed) => mention.labels.join(' ');
const differInDay = (a: Placed, b: Placed) => a.mention.date !== b.mention.date;

/** Beside "Admit until" or "Valid to", a bare "Expiration date" is that of a passport or of the form itself. */
function dropOtherExpiries(placed: Placed[]) {
  const isGeneric = ({ mention }: Placed) => /expir/i.test(mention.labels[0] ?? '');
  const expiries = withRole(placed, 'expiry');
  if (!expiries.every(isGeneric)) for (const one of expiries.filter(isGeneric)) one.role = 'history';
}

/** A letter repeats a date in its text, often with fewer words around it. */
function shareRolesOfOneDay(placed: Placed[]) {
  for (const one of placed.filter(({ mention }) => mention.date)) {
    const dayHas = (role: Role) => placed.some((other) => other.role === role && !differInDay(one, other));
    if (one.role === 'unknown')
      one.role = (['cancelled', 'event', 'deadline', 'expiry'] as const).find(dayHas) ?? 'unknown';
    if (one.role !== 'event' || !dayHas('cancelled')) continue;
    // The same day at a new time is possible only where no other day is given.
    if (!one.time || withRole(placed, 'event').some((other) => differInDay(one, other))) one.role = 'cancelled';
  }
}

/** "The hearing shown above is vacated" or "the following hearing is cancelled", where the letter shows only one. */
function callOffTheOneShown(placed: Placed[], { letter }: Setting) {
  const [only, other] = placed.filter(({ role, time }) => role === 'event' || (role === 'cancelled' && time));
  if (!only || other) return;
  const isAnnounced = letter
    .find(CALLS_OFF_BELOW)
    .some(
      ({ passage }) =>
        passage.index < only.mention.passage.index &&
        !isConditional(passage.text) &&
        !CURRENT.test(`${passage.text} ${labelsOf(only)}`),
    );
  if (isAnnounced || NAMED_ABOVE.test(laterCallOff(only.mention, letter)?.text ?? '')) only.role = 'cancelled';
}

/** One printed time belongs to one day. Where two appointments claim it, neither gets it. */
function dropBorrowedTimes(placed: Placed[]) {
  const placeOf = ({ time }: Placed) => time?.strand.sources[0];
  const events = withRole(placed, 'event');
  const borrowers = placed.filter((one) =>
    events.some((event) => differInDay(one, event) && placeOf(event) === placeOf(one)),
  );
  for (const one of borrowers) one.time = undefined;
}

/** An appointment that is only told of, ahead of one that is called new, is the old one. */
function retireReplaced(placed: Placed[], { cues }: Setting) {
  const events = withRole(placed, 'event');
  const fresh = events.findLast(({ mention }) => mention.labels.some((label) => REPLACES.test(label)));
  if (!fresh) return;
  const sortOf = (one: Placed) => lastCue(EVENTS, labelsOf(one)) ?? cues.event;
  for (const one of events.slice(0, events.indexOf(fresh))) {
    const { isProse, text } = one.mention.passage;
    const isToldOf = isProse && ![CALLS_FOR, KEPT_BEFORE, KEPT_AFTER].some((words) => words.test(text));
    if (isToldOf && sortOf(one) === sortOf(fresh) && differInDay(one, fresh)) one.role = 'cancelled';
  }
}

/** On the way to its appointment, a letter can tell of other days without asking for anything. */
function passOverDaysThatFellThrough(placed: Placed[], { cues }: Setting) {
  const appointment = cues.needs === 'event' ? placed.findIndex(({ role, time }) => role === 'event' && time) : -1;
  for (const one of withRole(placed.slice(0, Math.max(0, appointment)), 'unknown')) {
    const { isProse, text } = one.mention.passage;
    if (isProse && !CALLS_FOR.test(text) && !CURRENT.test(text)) one.role = 'history';
  }
}

/** A log of check-ins lists every date that was once the next. The newest counts. */
function retireLoggedCheckIns(placed: Placed[]) {
  const events = withRole(placed, 'event');
  const logged = events.filter((one) => /next/i.test(labelsOf(one)) && !one.mention.passage.isProse);
  const attended = placed.filter((one) => one.mention.date && /^date reported/i.test(labelsOf(one)));
  const isOutdated = (one: Placed) => logged.some(({ mention }) => (mention.date ?? '') > (one.mention.date ?? '9'));
  const past = [...attended, ...logged.filter(isOutdated)];
  for (const one of events) if (past.some((day) => !differInDay(one, day))) one.role = 'history';
}

/** "Report on or before 4 March" is the appointment of a letter that has no other. */
function takeReportByAsAppointment(placed: Placed[], { cues }: Setting) {
  if (cues.needs !== 'event' || withRole(placed, 'event').length) return;
  const report = withRole(placed, 'deadline').find((one) => EVENTS.appointment.test(labelsOf(one)));
  if (report) report.role = 'event';
}
