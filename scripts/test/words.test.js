import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { localesAt } from '../words/locales';

const ENGLISH = {
  page: 'Page {page} is blurry.',
  call: 'Call 800-375-5283 within 10 days.',
  keep: 'Keep this letter safe.',
  days: ['Sunday', 'Monday'],
  predictions: ['you will win', '!if'],
};
const RUSSIAN = {
  predictions: ['вы выиграете'],
  page: 'Страница {page} размыта.',
  call: 'Позвоните 800-375-5283 за 10 дней.',
  keep: 'Сохраните письмо.',
  days: ['воскресенье', 'понедельник'],
};
const HOME = { 'app/home': { scan: 'Снять' } };

let root;
function save(path, value) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), JSON.stringify(value));
}
const read = (path) => readFileSync(join(root, path), 'utf8');
const merge = (words, language = 'ru') => localesAt(root).merge(language, { 'core/explanation': words, ...HOME });

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'words-'));
  save('core/locales/en/explanation.json', ENGLISH);
  save('app/locales/en/home.json', { scan: 'Scan' });
  save('core/locales/ru/terms.md', 'terms');
});
afterEach(() => rmSync(root, { recursive: true }));

test('a new language is written in the English order, marked as not reviewed, and has nothing left to do', async () => {
  expect(localesAt(root).todo('ru')).toEqual({ 'core/explanation': ENGLISH, 'app/home': { scan: 'Scan' } });
  expect(await merge({ ...RUSSIAN, stray: 'лишнее' })).toEqual(['core/explanation.stray']);
  expect(Object.keys(JSON.parse(read('core/locales/ru/explanation.json')))).toEqual(Object.keys(ENGLISH));
  expect(JSON.parse(read('core/locales/ru/status.json'))).toEqual({ modelTranslated: true, reviewedByPerson: false });
  expect(read('core/locales/ru/index.ts')).toContain('export default { explanation, status };');
  expect(localesAt(root).todo('ru')).toEqual({});
  expect(localesAt(root).check('ru')).toEqual([]);
});

test('changed English stays to do until that very key is merged, and dropped keys go', async () => {
  await merge(RUSSIAN);
  save('core/locales/en/explanation.json', { ...ENGLISH, keep: 'Keep the envelope.', days: undefined });
  expect(localesAt(root).check('ru')).toContain('core/explanation.days: English has no such key');
  await merge({ page: RUSSIAN.page });
  expect(localesAt(root).todo('ru')).toEqual({ 'core/explanation': { keep: 'Keep the envelope.' } });
  expect(localesAt(root).check('ru')).toEqual([
    'core/explanation.keep: the English has changed since it was translated',
  ]);
  await merge({ keep: 'Сохраните конверт.' });
  expect(localesAt(root).check('ru')).toEqual([]);
});

test.each([
  ['keep', undefined, 'missing'],
  ['keep', ' ', 'empty'],
  ['keep', 'Keep the letter.', 'still in English'],
  ['keep', 'Сохраните 信.', 'wrong script'],
  ['keep', 'Вы выиграете.', 'predictive wording'],
  ['page', 'Страница {страница} размыта.', 'changed placeholder'],
  ['call', 'Позвоните 800-375-5238 за 10 дней.', 'changed phone number'],
  ['call', 'Позвоните 800-375-5283 за 100 дней.', 'changed number'],
  ['call', 'Позвоните 800-375-5283 за ١٠ дней.', 'digits other than 0 to 9'],
  ['days', ['понедельник'], 'not the same number of lines'],
  ['predictions', ['(вы'], 'a pattern is not valid'],
])('%s as %j is reported: %s', async (key, text, fault) => {
  await merge({ ...RUSSIAN, [key]: text });
  expect(localesAt(root).check('ru')).toEqual([`core/explanation.${key}: ${fault}`]);
});

test('English left in a language that shares its alphabet is reported', async () => {
  await merge(ENGLISH, 'es');
  expect(localesAt(root).check('es')).toContain('core/explanation.keep: still in English');
});
