import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { factsSchema, KIND_IDS } from '../../src';
import { KIND_CUES } from '../../src/services/understand/kind/cues';
import { doubts, keyDates, read, typedPage } from './typed-page';

// Each entry in letters/ is "@ kind | letterhead | key dates | doubts", an invented letter, and a near miss:
// a sentence that speaks of the kind without being it.
const entries = (file) =>
  readFileSync(new URL(`letters/${file}.txt`, import.meta.url), 'utf8')
    .split(/^@ /m)
    .slice(1)
    .map((entry) => ({ head: entry.slice(0, entry.indexOf('\n')), text: entry.slice(entry.indexOf('\n') + 1) }));

const LETTERHEADS = Object.fromEntries(entries('letterheads').map(({ head, text }) => [head, text]));
const SAMPLES = ['benefits', 'removal'].flatMap(entries).map(({ head, text }) => {
  const [kind, sender, dates = '', doubt = ''] = head.split('|').map((part) => part.trim());
  const [, body, nearSender = sender, near] = /^([^]*)^NEAR(?:-FROM (\w+))?: (.*)/m.exec(text);
  return {
    kind,
    letter: `${LETTERHEADS[sender]}\n${body}`,
    nearMiss: `${LETTERHEADS[nearSender]}\nThank you for writing to this office. ${near}`,
    dates: dates ? dates.split(', ') : [],
    doubt: doubt ? [doubt] : [],
  };
});

test('every kind has a sample', () => {
  expect([...SAMPLES.map(({ kind }) => kind), 'unreadable'].sort()).toEqual([...KIND_IDS].sort());
});

test('cues name only kinds and families that exist', () => {
  const named = Object.values(KIND_CUES).flatMap((cues) => [...cues.beats, cues.extends ?? []].flat());
  expect(named.filter((id) => !KIND_CUES[id])).toEqual([]);
  expect(Object.keys(KIND_CUES).filter((id) => !KIND_IDS.includes(id) && !KIND_CUES[id].fallback)).toEqual([]);
});

describe.each(SAMPLES)('$kind', ({ kind, letter, nearMiss, dates, doubt }) => {
  test('is recognised, with its key dates', async () => {
    const facts = factsSchema.parse(await read(letter));
    expect({ kind: facts.kind, dates: keyDates(facts), doubts: doubts(facts) }).toEqual({ kind, dates, doubts: doubt });
  });

  test('is not taken from a letter that only speaks of it', async () => {
    expect((await read(nearMiss)).kind).not.toBe(kind);
  });
});

// In wordings.txt, the first line of an entry says what it shows.
test.each(entries('wordings').map(({ head, text }) => [...text.split(/\n([^]*)/, 2), head]))(
  '%s',
  async (_, body, head) => {
    const [kind, sender, dates = '', doubt = ''] = head.split('|').map((part) => part.trim());
    const facts = await read(`${LETTERHEADS[sender]}\n${body}`);
    expect([facts.kind, keyDates(facts).join(', '), doubts(facts).join(', ')]).toEqual([kind, dates, doubt]);
  },
);

test('a title survives lost spaces and a misread letter', async () => {
  const facts = await read(`${LETTERHEADS.uscis}\nNOTICEOF1NTENT TO DFNY\n\nYou must respond by 02/03/2027.`);
  expect(facts.kind).toBe('uscis-intent-to-deny');
});

test('a page of specks is unreadable, not "no immigration letter"', async () => {
  const facts = await read(typedPage('ee l1\n\nwm', { source: 'image', confidence: 0.5 }));
  expect([facts.kind, doubts(facts)]).toEqual(['unreadable', ['page-blurry']]);
});

test('a warning about gift cards stays a warning when its "never" is misread', async () => {
  const body = 'You must respond by 02/03/2027. USCIS will ever ask for payment by gift card.';
  expect((await read(`${LETTERHEADS.uscis}\nREQUEST FOR EVIDENCE\n\n${body}`)).kind).toBe('uscis-rfe');
});

test("an employer's letter is no notice, though it names USCIS further down", async () => {
  const letter = `Acme Home Care\nHuman Resources\n\nFINGERPRINT APPOINTMENT NOTICE${'\n'.repeat(20)}USCIS Form I-9`;
  expect((await read(letter)).kind).toBe('not-a-notice');
});
