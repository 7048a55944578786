import examples from '../../../../data/cues/examples.json';
import { fold } from '../../../utils/cue';
import type { Letter } from '../layout/letter';

// Cues know the standard phrases. A clerk's own words are caught by their likeness to example letters of each kind
// (the cosine of TF-IDF vectors). Likeness cannot see "not", so alone it never makes an answer sure.

type Vector = Map<string, number>;

const STEM = 6;
/** A letter of fewer words can resemble a kind by naming it once, so its likeness counts for less. */
const FULL_WEIGHT_WORDS = 70;

/** Word stems, and pairs of them. */
function termsOf(text: string): Set<string> {
  const stems = fold(text)
    .split(/\s+/)
    .filter((word) => word.length > 1 && !/^[io\d]+$/.test(word))
    .map((word) => word.slice(0, STEM));
  return new Set([...stems, ...stems.slice(1).map((stem, i) => `${stems[i]} ${stem}`)]);
}

function countsOf(sets: Iterable<string>[]): Vector {
  const counts: Vector = new Map();
  for (const terms of sets) for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

const KIND_COUNTS = Object.entries(examples).map(([kind, texts]) => ({ kind, counts: countsOf(texts.map(termsOf)) }));
const KINDS_WITH = countsOf(KIND_COUNTS.map(({ counts }) => counts.keys()));

function weighted(counts: Vector): Vector {
  const weights = [...counts].flatMap(([term, count]) => {
    const kinds = KINDS_WITH.get(term);
    return kinds ? [[term, count * Math.log(KIND_COUNTS.length / kinds)] as const] : [];
  });
  const length = Math.sqrt(weights.reduce((sum, [, weight]) => sum + weight * weight, 0)) || 1;
  return new Map(weights.map(([term, weight]) => [term, weight / length]));
}

const KIND_VECTORS = KIND_COUNTS.map(({ kind, counts }) => ({ kind, vector: weighted(counts) }));

/** How like each kind's examples the letter is, from 0 to 1. */
export function likenessOf(letter: Letter): Map<string, number> {
  const text = letter.passages
    .filter(({ isSmallPrint }) => !isSmallPrint)
    .map((passage) => passage.text)
    .join(' ');
  const terms = [...weighted(countsOf([termsOf(text)]))];
  const share = Math.min(1, text.split(' ').length / FULL_WEIGHT_WORDS) ** 2;
  return new Map(
    KIND_VECTORS.map(({ kind, vector }) => [
      kind,
      share * terms.reduce((sum, [term, weight]) => sum + weight * (vector.get(term) ?? 0), 0),
    ]),
  );
}
