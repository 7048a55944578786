import { expect, test } from 'vitest';
import { doubtfulStretches } from '../../src/services/reading/page/read-line';

/** The parts of the text that are read again. A capital stands for a doubtful letter. */
function readAgain(text) {
  const characters = [...text].map((text, along) => ({ text, along, confidence: /[A-Z]/.test(text) ? 0.5 : 1 }));
  return doubtfulStretches(characters, { from: -1, to: text.length }, 2).map(({ from, to }) =>
    text.slice(from + 1, to),
  );
}

test.each([
  ['plain words, read surely.', []],
  ['come on march 14, 2027 and bring this letter to room 5', ['14, 2027', '5']],
  ['you need nOt come', ['nOt']],
  ['[x] granted', ['[x]']],
])('of "%s", whole words are read again: %j', (text, parts) => {
  expect(readAgain(text)).toEqual(parts);
});
