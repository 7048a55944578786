import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import forms from '../../data/forms.json';
import glossary from '../../data/glossary.json';
import items from '../../data/items.json';
import words from '../../locales/en';
import { AGENCIES, CATALOGUE, explanationSchema, KIND_IDS, KINDS_BY_AGENCY, LINK_URLS } from '../../src';
import { explain, letter } from './letters';

const keyOf = (table) => z.enum(Object.keys(table));
const everyOf = (table, entry) => z.record(keyOf(table), entry);
const phrases = z.array(z.string().lowercase().min(1)).min(1);

describe('the data files and their words agree', () => {
  const kind = z.strictObject({
    agency: z.enum(AGENCIES),
    attorney: keyOf(words.explanation.attorney).optional(),
    steps: z.array(keyOf(words.explanation.steps)).min(1).max(3),
    links: z.array(keyOf(LINK_URLS)).min(1),
    asOf: z.iso.date(),
  });

  test.each([
    ['kinds', CATALOGUE, everyOf(words.kinds, kind)],
    ['links', LINK_URLS, everyOf(words.links, z.url())],
    ['glossary', glossary, everyOf(words.glossary, z.strictObject({ term: z.string(), phrases }))],
    ['items', items, everyOf(words.items, z.strictObject({ phrases }))],
    ['forms', forms, everyOf(words.forms, z.strictObject({ phrases: phrases.or(z.tuple([])) }))],
  ])('%s', (_name, data, schema) => expect(schema.safeParse(data).error?.issues).toBeUndefined());

  test('every kind has words of its own, and every kind but "unreadable" can be picked', () => {
    expect(Object.keys(words.kinds).sort()).toEqual([...KIND_IDS].sort());
    for (const part of ['title', 'why']) {
      expect(new Set(KIND_IDS.map((id) => words.kinds[id][part])).size).toBe(KIND_IDS.length);
    }
    const picked = KINDS_BY_AGENCY.flatMap(({ kinds }) => kinds);
    expect([...picked, 'unreadable'].sort()).toEqual([...KIND_IDS].sort());
  });
});

function gradeOf(texts) {
  const sentences = texts.flatMap((text) => text.split(/(?<=[.?]) /));
  const all = sentences.join(' ');
  return fleschKincaid({ sentence: sentences.length, word: all.split(' ').length, syllable: syllable(all) });
}

const proseOf = ({ summary, whyItMatters, nextSteps }) => [summary, whyItMatters, ...nextSteps];

describe('the English is easy to read (Flesch-Kincaid)', () => {
  test('the explanations together are at grade 6 or lower', () => {
    expect(gradeOf(KIND_IDS.flatMap((kind) => proseOf(explain(letter(kind)))))).toBeLessThanOrEqual(6);
  });

  test.each(KIND_IDS)('%s is within grade 6', (kind) => {
    expect(gradeOf(proseOf(explain(letter(kind))))).toBeLessThan(7);
  });

  test.each(['doubts', 'passed', 'attorney', 'scamSigns'])('the %s are within grade 6', (group) => {
    expect(gradeOf(Object.values(words.explanation[group]))).toBeLessThan(7);
  });
});

test.each(KIND_IDS)('%s gives a whole explanation that never says there is no deadline', (kind) => {
  const explanation = explanationSchema.parse(explain(letter(kind)));
  expect(proseOf(explanation).every((text) => text.endsWith('.'))).toBe(true);
  expect(JSON.stringify(explanation)).not.toMatch(/\{\w+\}|no deadline/i);
});
