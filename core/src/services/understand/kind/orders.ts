import { cue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';
import { statementsOf } from '../statements';
import { KIND_CUES } from './cues';
import { beats, type Score } from './score';

// One printed form serves every outcome of a hearing. Only its ticks tell a grant from a removal.

export const ORDER = 'court-order-unclear';
const OUTCOME = cue('removed|granted|denied|terminated|dismissed|depart|voluntarily|absentia');
const IT_IS_ORDERED = cue('^it is (hereby |therefore )?ordered');
const ON_A_MOTION = cue(
  '^(order|decision|ruling) (on|regarding|re|denying) ~ (motion|request)',
  '^motion (to|for)',
  '^respondent s motion',
);
const PROPOSED = cue('^proposed order');
const GRANTED = cue('^granted|motion ~ granted');
const DENIED = cue('^denied|denying|motion ~ denied');
const APPEAL = cue('appeals?');
/** What the choices look like when their boxes were not seen at all. */
const BARE_CHOICES = cue('granted (# |x |y )?denied');

export const isOutcome = ({ id }: Score) => KIND_CUES[id]?.extends === ORDER;

export const rulesOnAMotion = (letter: Letter) => letter.find(ON_A_MOTION).some(({ passage }) => !passage.isProse);
const grantsIt = (letter: Letter) => statementsOf(letter, GRANTED).length > 0 && !statementsOf(letter, DENIED).length;

const offersOutcome = (choices: string[]) => choices.some((choice) => OUTCOME.test(choice));
const hasUnreadChoices = (letter: Letter) =>
  offersOutcome(letter.unclearChoices) || letter.find(BARE_CHOICES).length > 0;
export const isCheckBoxOrder = (letter: Letter) => offersOutcome(letter.rejectedChoices) || hasUnreadChoices(letter);

/** An outcome counts only if no other is stated or may be ticked, and on a form only if its own box is ticked. */
export function isOnlyOutcome(best: Score, scores: Score[], letter: Letter): boolean {
  if (!best.isNamed || hasUnreadChoices(letter) || letter.find(PROPOSED).length) return false;
  // "Order on motion to terminate" is the title whichever way the judge ruled.
  if (!best.isStated && rulesOnAMotion(letter) && !grantsIt(letter)) return false;
  const statementsFor = ({ id }: Score) =>
    (KIND_CUES[id]?.says ?? []).flatMap((statement) => statementsOf(letter, statement));
  // A written decision tells of other outcomes on the way to its own, which it then orders.
  const orders = letter.find(IT_IS_ORDERED)[0]?.passage.index ?? 0;
  const isOrdered = (score: Score) => statementsFor(score).some(({ passage }) => passage.index >= orders);
  const rivals = scores.filter((score) => score !== best && isOutcome(score) && score.isStated && !beats(best, score));
  if (rivals.some((rival) => isOrdered(rival) || !isOrdered(best) || beats(rival, best))) return false;
  const statements = statementsFor(best);
  return !isCheckBoxOrder(letter) || best.titled > 0 || statements.some(({ passage }) => passage.isTicked);
}

/** A final order also tells of something to file, but that is its appeal. */
export const onlyOrdersAFiling = (scores: Score[], letter: Letter) =>
  scores.some(({ id, isStated }) => id === 'court-filing-deadline' && isStated) &&
  !isCheckBoxOrder(letter) &&
  !letter.find(APPEAL).length;
