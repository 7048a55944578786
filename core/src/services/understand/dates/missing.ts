import { cue } from '../../../utils/cue';
import { type DateRole, type Doubt } from '../../../utils/facts';
import { unique } from '../../../utils/lists';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { emptyDateSpots, likelyDateSpot, spotAround } from './gaps';
import { setsADuty } from './periods';
import type { FoundDate } from './printed';
import type { Mention } from './mentions';
import { looseTimes, orphanTime } from './times';
import { CALLS_FOR, CURRENT } from './wording';

const EVENT_ROLES: DateRole[] = ['hearing', 'biometrics', 'appointment'];
export const isEvent = ({ role }: { role: DateRole }) => EVENT_ROLES.includes(role);
const isDeadline = ({ role }: FoundDate) => role === 'deadline';

const NEEDS = {
  event: { isMet: isEvent, lead: 'event' },
  deadline: { isMet: isDeadline, lead: 'deadline' },
  departure: {
    isMet: (date: FoundDate) => isDeadline(date) && date.purpose !== 'pay' && date.purpose !== 'appeal',
    lead: 'deadline',
  },
  expiry: { isMet: ({ role }: FoundDate) => role === 'expiry', lead: 'expiry' },
} as const;

const SETS_A_LIMIT = cue(
  '(appeal|motion|i-290b|n-336|eoir-2(6|9)|respond|response|brief|petition for review) ~ (within|no later than|on or before|(is|are) due|(received|filed|reach us) by)',
  '^appeal (is )?due',
  'timely appeal',
);
/** In whatever sentence it stands, a period that runs from this letter must not vanish without a word. */
const RUNS_FROM_LETTER = cue('(days|months?|years?) (of|from|after) ~ this (letter|notice|decision|order)');
const APPEAL_GIVEN_UP = cue(
  'appeal ~ (waived|given up)',
  '(waived|waives|gave up) ~ appeal',
  '^(respondent |both parties )?waived$',
);
const APPEAL_KEPT = cue('reserved|reserves|kept');
const ANNOUNCES_ANOTHER = cue('(instead|new (date|appointment|time)|now) ~ (as follows|below)');
const STANDS = cue('remains?|stands|unchanged|still|not (changed|affected)');
/** A log of check-ins gives days, and no times. */
const CHECK_IN_LOG = cue('^next report(ing)? date$');
/** How many passages above a date the words that announce it can stand. */
const HEADING_REACH = 3;
const OPEN_ENDED = /\bD\/S\b|duration of status/i;

/** What is missing or at odds, once every date has its role. */
export function doubtsAbout(dates: FoundDate[], letter: Letter, mentions: Mention[], cues: KindCues): Doubt[] {
  const events = dates.filter(isEvent);
  const [looseTime] = looseTimes(letter);
  const needs = needOf(letter, cues);
  const [emptySpot] = needs ? emptyDateSpots(letter) : [];
  if (needs && !dates.some(NEEDS[needs].isMet)) {
    const besideTime = needs === 'event' && looseTime ? spotAround(looseTime.strand) : undefined;
    return [{ reason: 'date-missing', spot: emptySpot ?? besideTime ?? likelyDateSpot(letter, NEEDS[needs].lead) }];
  }
  if (emptySpot) return [{ reason: 'date-missing', spot: emptySpot }];
  const orphan = cues.event && events.every(({ time }) => time) && orphanTime(letter, mentions);
  if (orphan && needs) return [{ reason: 'date-missing', spot: spotAround(orphan.strand) }];
  // Two days for one hearing: one of them was moved, and the letter's words did not say which.
  if (unique(events.map(({ role }) => role)).length < events.length)
    return [{ reason: 'date-conflict', spot: events[1]?.spot }];
  const isNew = ({ date, labels, passage }: Mention) =>
    events.some((event) => event.date === date) &&
    [
      ...labels,
      ...letter.passages.slice(Math.max(0, passage.index - HEADING_REACH), passage.index).map(({ text }) => text),
    ].some((text) => CURRENT.test(text));
  if (cues.callsOff && events.length && !mentions.some(isNew))
    return [{ reason: 'date-role-unknown', spot: events[0]?.spot }];
  // The only date stands before the words that promise a new one, so it is the old one.
  const promise = letter.find(ANNOUNCES_ANOTHER).find(({ passage }) => !passage.isSmallPrint)?.passage;
  const isAfterPromise = ({ date, passage }: Mention) =>
    passage.index >= (promise?.index ?? 0) && events.some((event) => event.date === date);
  if (promise && events.length && !mentions.some(isAfterPromise))
    return [{ reason: 'date-missing', spot: spotAround(promise) }];
  const untimed = events.find(({ time }) => !time);
  // A kind that calls nobody in more likely recalls a hearing than sets one.
  const isCalledFor = (event: FoundDate) =>
    event.time &&
    mentions.some(
      ({ date, passage }) =>
        date === event.date && (!passage.isProse || CALLS_FOR.test(passage.text) || STANDS.test(passage.text)),
    );
  const recalled = cues.event ? undefined : events.find((event) => !isCalledFor(event));
  if (recalled) return [{ reason: 'date-role-unknown', spot: recalled.spot }];
  const needsTime = needs === 'event' && !letter.find(CHECK_IN_LOG).length;
  return untimed && (needsTime || looseTime) ? [{ reason: 'time-unreadable', spot: untimed.spot }] : [];
}

/** A decision need not have a deadline, but one that speaks of a time limit does. */
function needOf(letter: Letter, { needs, periods }: KindCues): keyof typeof NEEDS | undefined {
  if (needs === 'expiry' && letter.passages.some(({ text }) => OPEN_ENDED.test(text))) return undefined;
  if (needs !== 'appeal' && (needs || !periods)) return needs;
  if (letter.find(APPEAL_GIVEN_UP).length && !letter.find(APPEAL_KEPT).length) return undefined;
  if (needs) return 'deadline';
  const setsALimit = letter.find(SETS_A_LIMIT).some(({ passage }) => !passage.isSmallPrint && setsADuty(passage));
  return setsALimit || letter.find(RUNS_FROM_LETTER).some(({ passage }) => !passage.isSmallPrint)
    ? 'deadline'
    : undefined;
}
