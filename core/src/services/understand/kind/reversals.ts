import { cue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';
import { statementsOf } from '../statements';
import type { KindCues } from './cues';

const UNDOES = cue(
  '(order|notice|request|message|detainer|warrant|grant|fine|termination) ~ (is|has been) (hereby |accordingly |therefore )?(rescinded|recalled)',
  '(this|that|the) (request|notice|detainer|warrant|fine) (is|has been) (hereby )?(withdrawn|cancell?ed|lifted)',
  '(grant of|order of) ~ (is|are) (hereby |accordingly |therefore )?(withdrawn|vacated)',
  '^(cancellation|rescission) of (immigration |the )?(detainer|warrant|order|fine|notice)',
  '(is|are|been) (restored|returned) to the (active )?(docket|calendar)|(case|proceedings|matter) (is|are|be) (hereby )?recalendared',
);
const DISOWNS = cue(
  '(request|notice|message|letter|cancellation|approval) was (sent|issued|mailed|produced|generated) ~ error',
  'you may not rely on',
);
const REPLACES_IT = cue('(takes|in) its place|replace(s|d)|supersede(s|d)');

/** A letter that takes back a notice or an order names it and quotes it, and so looks like one. */
export const undoesItsKind = (letter: Letter, { undoes, needs }: KindCues) =>
  needs !== 'event' &&
  (undoes ? [DISOWNS] : [DISOWNS, UNDOES])
    .flatMap((words) => statementsOf(letter, words))
    .some(({ passage }) => !passage.isSmallPrint && !REPLACES_IT.test(passage.text));
