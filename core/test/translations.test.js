import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { localesAt } from '../../scripts/words/locales';
import english from '../locales/en';
import { formatDay, LANGUAGES, loadWords } from '../src';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const locales = localesAt(ROOT);
const TRANSLATED = LANGUAGES.filter((code) => code !== 'en' && existsSync(join(ROOT, 'core/locales', code)));

test('no English text is empty', () => {
  expect([...locales.english].filter(([, text]) => [text].flat().some((line) => !line.trim()))).toEqual([]);
});

describe.each(TRANSLATED)('%s', (language) => {
  test('is complete, current and free of the faults that a program can find', () => {
    expect(locales.check(language)).toEqual([]);
  });

  test('loads its own words, and says how they were made', async () => {
    const words = await loadWords(language);
    expect(words.explanation.warning).not.toBe(english.explanation.warning);
    expect(words.status).toEqual({ modelTranslated: expect.any(Boolean), reviewedByPerson: expect.any(Boolean) });
  });

  test('writes a date with its own month, in the Gregorian year', async () => {
    const words = await loadWords(language);
    const date = formatDay('2027-03-24', words);
    for (const part of ['2027', '24', words.calendar.monthsInDate[2]]) expect(date).toContain(part);
    expect(new Set(words.calendar.monthsInDate).size).toBe(12);
    expect(new Set(words.calendar.weekdays).size).toBe(7);
  });
});
