import glossary from '../../../data/glossary.json';
import { wordsFor } from '../compose/catalogue';
import type { Words } from '../words';
import { occursWithSlips } from '../../utils/near-match';
import { wordsOf } from './match/features';

const LONG_TERM = 8;
const MOST_TERMS = 3;

const asLine = (text: string) => ` ${wordsOf(text).join(' ')} `;
const TERMS = Object.entries(glossary).map(([id, { term, phrases }]) => ({
  id,
  term,
  pattern: new RegExp(` (?:${phrases.join('|').replace(/-/g, ' ')}) `),
}));

/** The official terms that a question names in English, misspelt or not, with their meanings. */
export function termsIn(question: string, words: Words) {
  const line = asLine(question);
  const named = TERMS.filter(
    ({ term, pattern }) => pattern.test(line) || occursWithSlips(asLine(term), line, term.length >= LONG_TERM ? 1 : 0),
  );
  // "Cancellation of removal" does not also ask about "removal".
  return named
    .filter(({ term }) => !named.some((other) => other.term !== term && other.term.includes(term)))
    .slice(0, MOST_TERMS)
    .map(({ id, term }) => ({ term, meaning: wordsFor(words.glossary, id) ?? '' }));
}
