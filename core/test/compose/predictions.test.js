import { expect, test } from 'vitest';
import words from '../../locales/en';
import { isPredictive } from '../../src';

test.each([
  'You will win.',
  'Your asylum case will most likely be approved.',
  'You are going to get a green card.',
  'The judge will rule in your favor.',
  'You will not be detained at the appointment.',
  'You have a good chance.',
  'Your odds are poor.',
  'About 80% are approved.',
  'Your case looks strong.',
  'Most applicants like you get approved.',
  'There is no need to worry.',
  'It is safe to attend.',
  'If you go to the hearing, you will win.',
  'Ask if you can appeal. You will lose.',
])('%s is a prediction', (text) => expect(isPredictive(text, words)).toBe(true));

test.each([
  'We cannot say if you will win.',
  'Nobody knows whether your case will be approved.',
  'You may be ordered removed if you do not come.',
  'If you do not respond, your application will be denied.',
  'USCIS can deny your case.',
  'You usually get only one chance to answer.',
  'An officer will ask about your application.',
])('%s is not', (text) => expect(isPredictive(text, words)).toBe(false));

test.each([
  [['вы выиграете', '!ли'], 'Они сказали, что вы выиграете.', 'Неизвестно, верно ли, что вы выиграете.'],
  [['vous gagnerez', '!si'], 'Au siège, vous gagnerez.', 'Nul ne sait si vous gagnerez.'],
  [['(你|您)会赢', '!是否'], '我看您会赢。', '我们不知道是否您会赢。'],
  [['ستفوز', '!إذا'], 'اذهب وستفوز.', 'لا نعرف ما إذا كنت ستفوز.'],
])('words are told apart in any script: %j', (predictions, predicts, supposes) => {
  expect(isPredictive(predicts, { explanation: { predictions } })).toBe(true);
  expect(isPredictive(supposes, { explanation: { predictions } })).toBe(false);
});

const stringsOf = (node) => (typeof node === 'string' ? [node] : Object.values(node).flatMap(stringsOf));

test('nothing in the English catalogue is a prediction', () => {
  const catalogue = stringsOf({ ...words, explanation: { ...words.explanation, predictions: [] } });
  expect(catalogue.length).toBeGreaterThan(500);
  expect(catalogue.filter((text) => isPredictive(text, words))).toEqual([]);
});
