import fc from 'fast-check';
import { expect, test } from 'vitest';
import { factsSchema } from '../../src';
import { understand } from '../../src/understand';
import { TODAY, typedPage } from './typed-page';

const PIECES = [
  ...'U.S. Citizenship and Immigration Services|IMMIGRATION COURT|NOTICE OF HEARING|REQUEST FOR EVIDENCE|Notice Date:'.split(
    '|',
  ),
  ...'01/04/2027|12/31/9999|June 1, 2027|March 2?|1:00 PM|25:61|within 999 days|of this notice|respond by|Page 2 of 3'.split(
    '|',
  ),
  ...'☒|☐|⍰|[X]|( )|Access Code:|7KQ2M-9XPD-44RT|IOE0912345678|$1,000|bring|:|.|   |\n|\n\n|\n~|\n• '.split('|'),
];
const text = fc.array(
  fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...PIECES) }, fc.string({ unit: 'binary', maxLength: 6 })),
  { maxLength: 70, size: 'max' },
);

test('any jumble of pages gives valid facts, and any doubt gives a low confidence', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 1, maxLength: 3 }), async (pages) => {
      const readings = pages.map((pieces) => typedPage(pieces.join(' ').replaceAll('¿', '')));
      const facts = factsSchema.parse(await understand(readings, TODAY));
      expect(facts.confidence < 0.6).toBe(facts.doubts.length > 0);
    }),
    { seed: 11, numRuns: 250 },
  );
});

// A pattern that backtracks would hang here, and the test would time out.
test.each([
  '1',
  '1/',
  '1 ',
  'A-',
  'a.',
  'uscis-',
  'May ',
  'one ',
  '☐ ',
  '☒ a ',
  'access code ',
  'within 30 days ',
  '01/04/2027 ',
])('a page full of "%s" is handled', async (piece) => {
  const page = `U.S. Citizenship and Immigration Services\n\n${`${piece.repeat(160 / piece.length)}\n`.repeat(120)}`;
  expect((await understand([typedPage(page)], TODAY)).version).toBe(1);
});
