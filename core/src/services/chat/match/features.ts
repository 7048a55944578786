import { foldTyped } from '../../../utils/fold';
import { unique } from '../../../utils/lists';
import { CONCEPTS } from './examples';

export interface Features {
  /** Words, word pairs and runs of letters. The runs survive typos and changed endings. */
  spelling: string[];
  /** What the words stand for, alone and in pairs. These let an example in one language teach all the others. */
  concepts: string[];
}

/** Chinese has no spaces, so each character counts as a word. */
export const wordsOf = (text: string): string[] =>
  foldTyped(text)
    .replace(/'/g, '')
    .replace(/\p{Script=Han}/gu, ' $& ')
    .match(/[\p{L}\p{M}\d]+/gu) ?? [];

// "And", "the", "will" and the person of a verb, which Arabic joins to the front of a word.
const ARABIC_PREFIXES = '[وفبلسهح]?(?:ال|[يتنال])?';

const CONCEPT_PATTERNS = CONCEPTS.map(({ name, words }) => {
  const choices = words.map((word) => wordsOf(word).join(' ') + (word.endsWith('*') ? '' : ' '));
  return { name: `#${name}`, pattern: new RegExp(` ${ARABIC_PREFIXES}(?:${choices.join('|')})`) };
});

/** The concept of a question that names nothing to do with a case. */
export const EVERYDAY_ONLY = '#everyday';

/** Concepts that a question about anything at all can hold. */
const EVERYDAY = new Set(
  ['already', 'check', 'future', 'howLong', 'if', 'money', 'pastime', 'should', 'think', 'when', 'where', 'write'].map(
    (name) => `#${name}`,
  ),
);

function letterRuns(word: string): string[] {
  if (word.length < 2) return [];
  const padded = ` ${word} `;
  return [3, 4].flatMap((size) =>
    Array.from({ length: padded.length - size + 1 }, (_, start) => padded.slice(start, start + size)),
  );
}

export function featuresOf(question: string): Features {
  const words = wordsOf(question);
  const spelling = words.flatMap((word, index) => [
    `=${word}`,
    `${words[index - 1] ?? ''}+${word}`,
    ...letterRuns(word),
  ]);
  const line = ` ${words.join(' ')} `;
  const found = CONCEPT_PATTERNS.filter(({ pattern }) => pattern.test(line)).map(({ name }) => name);
  if (found.every((name) => EVERYDAY.has(name))) found.push(EVERYDAY_ONLY);
  const pairs = found.flatMap((first, index) => found.slice(index + 1).map((second) => first + second));
  return { spelling: unique(spelling), concepts: [...found, ...pairs] };
}
