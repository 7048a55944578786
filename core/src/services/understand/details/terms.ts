import glossary from '../../../../data/glossary.json';
import { cue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';

const TERMS = Object.entries(glossary).map(([id, { phrases }]) => ({ id, names: cue(...phrases) }));
const MOST_TERMS = 10;

/** The hard words on the letter, in the order that the reader meets them. Small print would bring "removal" to every letter. */
export function termsOf(letter: Letter): string[] {
  return TERMS.flatMap(({ id, names }) => {
    const first = letter.find(names).find(({ passage }) => !passage.isSmallPrint);
    return first ? { id, place: first.passage.index } : [];
  })
    .sort((a, b) => a.place - b.place)
    .slice(0, MOST_TERMS)
    .map(({ id }) => id);
}
