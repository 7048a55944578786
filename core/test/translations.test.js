import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { faultsOf } from '../../scripts/words/faults';
import english from '../locales/en';
import { formatDay, LANGUAGES, loadWords } from '../src';

const TRANSLATED = LANGUAGES.filter((code) => code !== 'en');

test('the English of the screens and the catalogue predicts nothing', () => expect(faultsOf('en')).toEqual([]));

describe.each(TRANSLATED)('%s', (language) => {
  test('is complete, current and free of the faults that a program can find', () => {
    expect(faultsOf(language)).toEqual([]);
    expect(existsSync(`core/locales/${language}/terms.md`)).toBe(true);
  });

  test('loads its own words, and says how they were made', async () => {
    const words = await loadWords(language);
    expect(words.explanation.warning).not.toBe(english.explanation.warning);
    expect(words.status).toEqual({ modelTranslated: expect.any(Boolean), reviewedByAPerson: expect.any(Boolean) });
  });

  test('writes a date with its own month, in the Gregorian year', async () => {
    const words = await loadWords(language);
    const date = formatDay('2027-03-24', words);
    for (const part of ['2027', '24', words.calendar.monthsInDate[2]]) expect(date).toContain(part);
    expect(new Set(words.calendar.monthsInDate).size).toBe(12);
    expect(new Set(words.calendar.weekdays).size).toBe(7);
  });
});
