import { cue } from '../../../utils/cue';
import type { KindId } from '../../../utils/kinds';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { isConditional } from '../statements';
import { type ActionPeriod, periodsOf } from './periods';

/** A denial's warning about staying is not an order to leave by a date. */
const GRANTS_TIME_TO_LEAVE: KindId[] = ['court-voluntary-departure', 'bia-decision'];
/** An order made in absence can be enforced at once: a date months away would reassure falsely. */
const QUOTES_PERIODS: KindId[] = ['court-absentia-order'];
const UNLESS_YOU = cue('unless you');
const YOU_MUST = cue('(you|respondent|applicant) (must|shall|(are|is) required to)');

/** Their reasoning quotes the rules on time limits, so only what is said to the holder or of this decision counts. */
const REASONED: KindId[] = ['uscis-appeal-decision', 'bia-decision'];
const SPEAKS_TO_HOLDER = cue(
  'you|your',
  '(this|the attached|the enclosed) (decision|order|notice|letter)',
  'further order|court of appeals|(petition for|judicial) review',
);

/** Even a kind that seldom has a time limit can set one outright. */
const isDemanded = ({ passage }: ActionPeriod) =>
  !passage.isSmallPrint && YOU_MUST.test(passage.text) && !isConditional(passage.text);

/** Which of a letter's periods become dates on this kind of letter, and which are only quoted. */
export function timeLimitsOf(letter: Letter, kind: KindId, cues: KindCues) {
  const periods = periodsOf(letter).filter(
    ({ passage }) => !REASONED.includes(kind) || SPEAKS_TO_HOLDER.test(passage.text),
  );
  const isCounted = (period: ActionPeriod) => {
    if (QUOTES_PERIODS.includes(kind) || (period.purpose === 'depart' && !GRANTS_TIME_TO_LEAVE.includes(kind)))
      return false;
    if (cues.periods && (cues.needs !== 'event' || period.anchor === 'event')) return true;
    return isDemanded(period) && period.anchor === 'letter';
  };
  const isWorthQuoting = ({ passage, purpose }: ActionPeriod) =>
    !passage.isSmallPrint && (purpose === 'depart' || QUOTES_PERIODS.includes(kind) || YOU_MUST.test(passage.text));
  return {
    toCount: periods.filter(isCounted),
    toQuote: periods.filter((period) => !isCounted(period) && isWorthQuoting(period)),
    /** Duties that run from a day which the letter does not give us. */
    unplaced: periods.filter(
      (period) =>
        period.anchor === 'other' &&
        (period.unit === 'days' ? isDemanded(period) : UNLESS_YOU.test(period.passage.text)),
    ),
  };
}
