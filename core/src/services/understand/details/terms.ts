import glossary from '../../../../data/glossary.json';
import { cue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';

const TERMS = Object.entries(glossary).map(([id, { phrases }]) => ({ id, names: cue(...phrases) }));
const MOST_TERMS = 10;

/** The hard words on the letter, in the order that the reader meets them, with those of the small print last. */
export function termsOf(letter: Letter): string[] {
  return TERMS.map(({ id, names }) => ({
    id,
    place: Math.min(
      ...letter.find(names).map(({ passage }) => passage.index + (passage.isSmallPrint ? letter.passages.length : 0)),
    ),
  }))
    .filter(({ place }) => place < Infinity)
    .sort((a, b) => a.place - b.place)
    .slice(0, MOST_TERMS)
    .map(({ id }) => id);
}
