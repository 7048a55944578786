import { lastCue } from '../../../utils/cue';
import { laterCallOff } from './called-off';
import type { Mention } from './mentions';
import type { Role, Setting } from './roles';
import type { FoundTime } from './times';
import { CALLS_FOR, CURRENT, EVENTS, KEPT_AFTER, KEPT_BEFORE, NAMED_ABOVE, REPLACES } from './wording';

export interface Placed {
  mention: Mention;
  role: Role;
  time?: FoundTime;
}

/** What only the whole letter can tell about a date. */
export function settleRoles(placed: Placed[], { cues, letter }: Setting) {
  const dayHas = (role: Role, { mention }: Placed) =>
    mention.date !== undefined && placed.some((other) => other.role === role && other.mention.date === mention.date);
  // Beside "Admit until" or "Valid to", a bare "Expiration date" is that of a passport or of the form itself.
  const isGeneric = ({ mention }: Placed) => /expir/i.test(mention.labels[0] ?? '');
  const expiries = placed.filter(({ role }) => role === 'expiry');
  if (!expiries.every(isGeneric)) for (const one of expiries.filter(isGeneric)) one.role = 'history';
  for (const one of placed) {
    // A letter repeats a date in its text, often with fewer words around it.
    const known = (['cancelled', 'event', 'deadline', 'expiry'] as const).find((role) => dayHas(role, one));
    if (one.role === 'unknown' && known) one.role = known;
    // The same day at a new time is possible only where no other day is given.
    const hasRival = placed.some(({ role, mention }) => role === 'event' && mention.date !== one.mention.date);
    if (one.role === 'event' && (!one.time || hasRival) && dayHas('cancelled', one)) one.role = 'cancelled';
  }
  // "The hearing shown above is vacated", where the letter has shown only one.
  const events = placed.filter(({ role, time }) => role === 'event' || (role === 'cancelled' && time));
  const [only] = events;
  if (only && events.length === 1 && NAMED_ABOVE.test(laterCallOff(only.mention, letter)?.text ?? ''))
    only.role = 'cancelled';
  // One printed time belongs to one day. Where two appointments claim it, neither gets it.
  const placeOf = ({ time }: Placed) => time?.strand.sources[0];
  const borrowers = placed.filter((one) =>
    events.some(
      (event) => event.role === 'event' && event.mention.date !== one.mention.date && placeOf(event) === placeOf(one),
    ),
  );
  for (const one of borrowers) one.time = undefined;
  // An appointment that is only told of, ahead of one that is called new, is the old one.
  const namedIn = ({ mention }: Placed) => lastCue(EVENTS, mention.labels.join(' ')) ?? cues.event;
  const fresh = events.findLast(
    ({ role, mention }) => role === 'event' && mention.labels.some((label) => REPLACES.test(label)),
  );
  for (const one of fresh ? events.slice(0, events.indexOf(fresh)) : []) {
    const { isProse, text } = one.mention.passage;
    if (
      fresh &&
      one.role === 'event' &&
      isProse &&
      namedIn(one) === namedIn(fresh) &&
      !CALLS_FOR.test(text) &&
      !KEPT_AFTER.test(text) &&
      !KEPT_BEFORE.test(text) &&
      one.mention.date !== fresh.mention.date
    )
      one.role = 'cancelled';
  }
  // On the way to its appointment, a letter tells of days that fell through.
  const appointment = cues.needs === 'event' ? placed.findIndex(({ role, time }) => role === 'event' && time) : -1;
  for (const one of placed.slice(0, Math.max(0, appointment))) {
    const { isProse, text } = one.mention.passage;
    if (one.role === 'unknown' && isProse && !CALLS_FOR.test(text) && !CURRENT.test(text)) one.role = 'history';
  }
  // A log of check-ins lists every date that was once the next. The newest counts.
  const logged = placed.filter(
    ({ role, mention }) => role === 'event' && /next/i.test(mention.labels.join(' ')) && !mention.passage.isProse,
  );
  for (const one of logged)
    if (logged.some(({ mention }) => (mention.date ?? '') > (one.mention.date ?? '9'))) one.role = 'history';
  const kept = placed
    .filter(({ mention }) => /^date reported/i.test(mention.labels[0] ?? ''))
    .map(({ mention }) => mention.date);
  for (const one of events) if (one.mention.date && kept.includes(one.mention.date)) one.role = 'history';
  // "Report on or before 4 March" is the appointment of a letter that has no other.
  if (cues.needs === 'event' && !placed.some(({ role }) => role === 'event')) {
    const report = placed.find(
      ({ role, mention }) => role === 'deadline' && EVENTS.appointment.test(mention.labels.join(' ')),
    );
    if (report) report.role = 'event';
  }
}
