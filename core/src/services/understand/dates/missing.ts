import { cue } from '../../../utils/cue';
import { type Doubt, isEvent } from '../../../utils/facts';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { conflictsAmong } from './conflicts';
import { emptyDateSpots, likelyDateSpot, spotAround } from './gaps';
import { setsADuty } from './periods';
import type { FoundDate } from './printed';
import type { Mention } from './mentions';
import { looseTimes, orphanTime } from './times';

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
const RUNS_FROM_LETTER = cue(
  '(days|months?|years?) (of|from|after|following) ~ this (letter|notice|decision|order|motion|denial)',
  '(last|final) (day|date) (to|for|on which)',
);
const APPEAL_GIVEN_UP = cue(
  'appeal ~ (waived|given up)',
  '(waived|waives|gave up) ~ appeal',
  '^(respondent |both parties )?waived$',
);
const APPEAL_KEPT = cue('reserved|reserves|kept');
/** A log of check-ins gives days, and no times. */
const CHECK_IN_LOG = cue('^next report(ing)? date$');
const OPEN_ENDED = /\bD\/S\b|duration of status/i;

/** What is missing or at odds, once every date has its role. */
export function doubtsAbout(dates: FoundDate[], letter: Letter, mentions: Mention[], cues: KindCues): Doubt[] {
  const events = dates.filter(isEvent);
  const [looseTime] = looseTimes(letter);
  const needs = needOf(letter, cues);
  const [emptySpot] = needs ? emptyDateSpots(letter, isAppealWaived(letter)) : [];
  if (needs && !dates.some(NEEDS[needs].isMet)) {
    const besideTime = needs === 'event' && looseTime ? spotAround(looseTime.strand) : undefined;
    return [{ reason: 'date-missing', spot: emptySpot ?? besideTime ?? likelyDateSpot(letter, NEEDS[needs].lead) }];
  }
  if (emptySpot) return [{ reason: 'date-missing', spot: emptySpot }];
  const orphan = cues.event && events.every(({ time }) => time) && orphanTime(letter, mentions);
  if (orphan && needs) return [{ reason: 'date-missing', spot: spotAround(orphan.strand) }];
  const conflicts = conflictsAmong(
    events,
    dates.find(({ role }) => role === 'cancelled'),
    { letter, mentions, cues },
  );
  if (conflicts.length) return conflicts;
  const untimed = events.find(({ time }) => !time);
  const needsTime = needs === 'event' && !letter.find(CHECK_IN_LOG).length;
  return untimed && (needsTime || looseTime) ? [{ reason: 'time-unreadable', spot: untimed.spot }] : [];
}

const isAppealWaived = (letter: Letter) => letter.find(APPEAL_GIVEN_UP).length > 0 && !letter.find(APPEAL_KEPT).length;

/** A decision need not have a deadline, but one that speaks of a time limit does. */
function needOf(letter: Letter, { needs, periods }: KindCues): keyof typeof NEEDS | undefined {
  if (needs === 'expiry' && letter.passages.some(({ text }) => OPEN_ENDED.test(text))) return undefined;
  if (needs !== 'appeal' && (needs || !periods)) return needs;
  if (isAppealWaived(letter)) return undefined;
  if (needs) return 'deadline';
  const setsALimit = letter
    .find(SETS_A_LIMIT)
    .some(({ passage, end }) => !passage.isSmallPrint && setsADuty(passage, end));
  return setsALimit || letter.find(RUNS_FROM_LETTER).some(({ passage }) => !passage.isSmallPrint)
    ? 'deadline'
    : undefined;
}
