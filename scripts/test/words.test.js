import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';

const COMMAND = [resolve('node_modules/tsx/dist/cli.mjs'), resolve('scripts/words.ts')];
const PREDICTIONS = { 'core/explanation.predictions': ['вы выиграете'] };

let root;
function save(path, value) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), JSON.stringify(value));
}
const read = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));
const words = (...args) => spawnSync(process.execPath, [...COMMAND, ...args], { cwd: root, encoding: 'utf8' });
function merge(texts) {
  save('ru.json', texts);
  return words('merge', 'ru', 'ru.json');
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'words-'));
  for (const part of ['core', 'app']) save(`${part}/locales/en/index.ts`, '');
  save('core/locales/en/explanation.json', { predictions: ['you will win', '!if'] });
});
afterEach(() => rmSync(root, { recursive: true }));

test('a new language takes the English order and is marked as not reviewed', () => {
  save('app/locales/en/home.json', { scan: 'Scan', keep: 'Keep' });
  expect(merge({ 'app/home.keep': 'Сохранить', 'app/home.scan': 'Снять', ...PREDICTIONS }).status).toBe(0);
  expect(Object.values(read('app/locales/ru/home.json'))).toEqual(['Снять', 'Сохранить']);
  expect(read('core/locales/ru/status.json')).toEqual({ modelTranslated: true, reviewedByAPerson: false });
});

test('changed English stays to do until that very key is merged, and dropped keys go', () => {
  save('app/locales/en/home.json', { scan: 'Scan', keep: 'Keep', old: 'Old' });
  merge({ 'app/home.scan': 'Снять', 'app/home.keep': 'Сохранить', 'app/home.old': 'Старое', ...PREDICTIONS });
  save('app/locales/en/home.json', { scan: 'Scan', keep: 'Do not keep' });
  expect(words('check', 'ru').stdout).toContain('app/home.old is not in the English');
  expect(merge({ 'app/home.scan': 'Снять' }).status).toBe(1);
  expect(JSON.parse(words('todo', 'ru').stdout)).toEqual({ 'app/home.keep': 'Do not keep' });
  expect(merge({ 'app/home.keep': 'Не сохранять' }).status).toBe(0);
});

test('each kind of fault is reported under its key', () => {
  const cases = [
    ['Keep this letter.', undefined, 'is missing'],
    ['Keep this letter.', 'Keep the letter.', 'is not in Cyrillic script'],
    ['Keep this letter.', 'Сохраните 信.', 'has letters of another script'],
    ['Keep this letter.', 'Вы выиграете.', 'predicts an outcome'],
    ['Page {page}', 'Страница {страница}', 'has other placeholders'],
    ['Call 800-375-5283.', 'Позвоните 800-375-5238.', 'has another phone or form number'],
    ['Within 10 days.', 'За 100 дней.', 'lacks a number'],
    ['Within 10 days.', 'За ١٠ дней.', 'has digits other than 0 to 9'],
  ];
  save('app/locales/en/home.json', { ...cases.map(([english]) => english) });
  const texts = Object.fromEntries(cases.map(([, text], key) => [`app/home.${key}`, text]));
  const { status, stdout } = merge({ ...texts, ...PREDICTIONS });
  expect(status).toBe(1);
  expect(stdout.trim().split('\n')).toEqual(
    cases.map(([, , fault], key) => expect.stringContaining(`app/home.${key} ${fault}`)),
  );
});
