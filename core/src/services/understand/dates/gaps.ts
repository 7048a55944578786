import { cue } from '../../../utils/cue';
import type { Spot } from '../../../utils/reading';
import { widen } from '../layout/boxes';
import type { Letter, Passage } from '../layout/letter';
import { valuePlaces } from '../layout/neighbours';
import { spotOf, type Strand } from '../layout/strand';
import { findDates } from './parse-date';
import { findPeriods } from './parse-period';
import { LEADS, TO_BE_SET } from './wording';

const DATE_LABEL = cue(
  '^(new |next )?((appointment|interview|hearing|ceremony|report|reporting|due|response due|response|payment due|appeal due) date( and time)?|date and time( of ~)?)$',
  '^(pay|respond|reply|appeal due|response due|due|report) (by|on)$',
  '^(response |filing )?deadline$',
);
const BREAKS_OFF = cue(
  '(no later than|on or before|(received|due|respond|submitted|filed) by|(scheduled|held|appear|report) (for|on))( at #~)?$',
);
const ANNOUNCES_A_DAY = /\b(?:scheduled|rescheduled|appear|report)\b.* on ?:$/i;
/** How many labels and values can stand between such a sentence and its date. */
const REACH = 7;
const NOT_APPLICABLE = /^\W*(?:n\/?a|none|waived|not applicable)\b/i;

const givesDate = ({ text }: Passage) =>
  findDates(text).length > 0 || findPeriods(text).length > 0 || TO_BE_SET.test(text) || NOT_APPLICABLE.test(text);

/** Where the letter announces a date to act on and none can be read: glare, a thumb or handwriting. */
export function emptyDateSpots(letter: Letter, isAppealWaived: boolean): Spot[] {
  return letter.passages
    .filter(({ text }) => !isAppealWaived || !/^appeal/i.test(text))
    .filter((passage) => !passage.isSmallPrint && !givesDate(passage))
    .filter((passage) =>
      passage.isProse
        ? ANNOUNCES_A_DAY.test(passage.text) || (!/[.:]$/.test(passage.text) && BREAKS_OFF.test(passage.text))
        : DATE_LABEL.test(passage.text),
    )
    .filter(
      (label) =>
        ![
          ...valuePlaces(letter, label),
          ...letter.passages.slice(label.index + 1, label.index + 1 + (ANNOUNCES_A_DAY.test(label.text) ? REACH : 1)),
        ].some(givesDate),
    )
    .map(spotAround);
}

/** The likeliest place for a date that the kind of letter should have. */
export function likelyDateSpot(letter: Letter, lead: 'event' | 'deadline' | 'expiry'): Spot | undefined {
  const hits = letter.find(LEADS[lead]).filter(({ passage }) => !passage.isSmallPrint);
  const hit =
    hits.find(({ passage }) => /\bdate\b|:$/i.test(passage.text) && !passage.isProse) ??
    hits.find(({ passage }) => passage.isProse);
  return hit && spotAround(hit.passage);
}

/** A label with room for its value to the right and below. */
export function spotAround(strand: Strand): Spot {
  const { page, box } = spotOf(strand);
  const line = strand.sources.find(Boolean)?.cell.box.height ?? box.height;
  const wide = widen(box, line, line / 2);
  return { page, box: { ...wide, width: Math.max(wide.width, 22 * line), height: wide.height + 2 * line } };
}
