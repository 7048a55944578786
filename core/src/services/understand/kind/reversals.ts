import { cue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';
import { statementsOf } from '../statements';
import type { KindCues } from './cues';

const UNDOES = cue(
  '(order|notice|request|message|detainer|warrant|grant|fine|termination) ~ (is|has been) (hereby |accordingly |therefore )?(rescinded|recalled)',
  '(this|that|the) (request|notice|detainer|warrant|fine) (is|has been) (hereby )?(withdrawn|cancell?ed|lifted)',
  '(grant of|order of) ~ (is|are) (hereby |accordingly |therefore )?(withdrawn|vacated)',
  '(request|notice|message|letter) was (sent|issued|mailed) (to you )?in error',
  '^(cancellation|rescission) of (immigration |the )?(detainer|warrant|order|fine|notice)',
  '(is|are|been) (restored|returned) to the (active )?(docket|calendar)|(case|proceedings|matter) (is|are|be) (hereby )?recalendared',
);
const REPLACES_IT = cue('(takes|in) its place|replace(s|d)|supersede(s|d)');

/** A letter that takes back a notice or an order names it and quotes it, and so looks like one. */
export const undoesItsKind = (letter: Letter, { undoes, needs }: KindCues) =>
  !undoes &&
  needs !== 'event' &&
  statementsOf(letter, UNDOES).some(({ passage }) => !passage.isSmallPrint && !REPLACES_IT.test(passage.text));
