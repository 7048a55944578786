import { addDays, type Day, makeDay, partsOfDay } from '../../../utils/calendar';
import type { Period } from '../../../utils/facts';
import { numberOf } from './parse-date';

export interface PrintedPeriod extends Period {
  start: number;
  end: number;
  /** The amount is spelled out and in digits, and the two disagree. */
  isGarbled: boolean;
}

const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const VALUES = new Map([
  ...UNITS.split(' ').map((word, i) => [word, i + 1] as const),
  ...TENS.split(' ').map((word, i) => [word, (i + 2) * 10] as const),
]);
const WORD = `(?:${[...VALUES.keys()].reverse().join('|')}|hundred(?: and)?)`;
const DIGITS = '[0-9][0-9Oo]{0,2}';
const PERIOD = new RegExp(
  `(?:(?<![a-z])(?<words>${WORD}(?:[ -]?${WORD}){0,3})(?: ?\\( ?(?<check>${DIGITS}) ?\\))?|(?<![0-9$.,/])(?<digits>${DIGITS})\\)?)` +
    '[ -]?(?:(?<business>business|working)|calendar|consecutive)?[ -]?(?<unit>day|week|month|year)s?(?![a-z]{4})',
  'gi',
);

/** "The thirtieth day after" is thirty days. Each is rewritten in as many characters, so that positions hold. */
const withoutOrdinals = (text: string) =>
  text.replace(
    /\b(?:(\d+)(?:st|nd|rd|th)|(seven|ten|\w+teen)th|(\w+t)ieth)(?= (?:calendar )?day (?:after|following|from))/gi,
    (whole, digits, small, tens) => (digits ?? small ?? `${tens}y`).padStart(whole.length),
  );

export function findPeriods(text: string): PrintedPeriod[] {
  return [...withoutOrdinals(text).matchAll(PERIOD)].flatMap((match) => {
    const { words, check, digits = '', business, unit = '' } = match.groups ?? {};
    const amount = words ? valueOfWords(words) : numberOf(digits);
    if (!amount) return [];
    const isGarbled = check !== undefined && numberOf(check) !== amount;
    const span = { start: match.index, end: match.index + match[0].length, isGarbled };
    if (/week/i.test(unit)) return { ...span, amount: amount * 7, unit: 'days' };
    if (/day/i.test(unit)) return { ...span, amount, unit: business ? 'business-days' : 'days' };
    return { ...span, amount, unit: /month/i.test(unit) ? 'months' : 'years' };
  });
}

const valueOfWords = (words: string) =>
  (words.toLowerCase().match(new RegExp(WORD, 'g')) ?? []).reduce(
    (sum, word) => (word.startsWith('hundred') ? (sum || 1) * 100 : sum + (VALUES.get(word) ?? 0)),
    0,
  );

/** The earliest reading of a period: no mailing days, no holidays and no roll-over from a weekend. */
export function countFrom(from: Day, { amount, unit }: Period, direction: 1 | -1 = 1): Day {
  if (unit === 'days') return addDays(from, direction * amount);
  if (unit === 'business-days') {
    let day = from;
    for (let left = amount; left > 0;) {
      day = addDays(day, direction);
      if (partsOfDay(day).weekday % 6 !== 0) left--;
    }
    return day;
  }
  const { year, month, dayOfMonth } = partsOfDay(from);
  const months = year * 12 + month - 1 + direction * amount * (unit === 'years' ? 12 : 1);
  // A month from 31 January is the last day of February.
  const days = [0, 1, 2, 3].map((back) => makeDay(Math.floor(months / 12), (months % 12) + 1, dayOfMonth - back));
  return days.find(Boolean) ?? from;
}
