import { type Day, makeDay } from '../../../utils/calendar';

export interface PrintedDate {
  start: number;
  end: number;
  /** Missing when the text has the look of a date but not every part of one. No part is ever guessed. */
  date?: Day;
  /** The printed weekday, from Sunday = 0. */
  weekday?: number;
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

// A 1 or 0 stands for a letter only inside a word: in "Apr 15" it belongs to the day, not to "Apri".
const LOOK_ALIKES: Record<string, string> = {
  o: '(?:o|(?<! )0|0(?=ct))',
  i: '(?:[il]|(?<! )1)',
  l: '(?:(?<! )[li]|[li](?![0-9])|(?<! )1(?![0-9]))',
};
const lookAlikes = (word: string) => [...word].map((letter) => LOOK_ALIKES[letter] ?? letter).join(' ?');
const LONGER_CUTS = ['sept', 'tues', 'thurs', 'thur'];
/** A name in full or cut short ("Sep", "Sept"). */
const namePattern = (name: string) =>
  [name, ...LONGER_CUTS.filter((cut) => name.startsWith(cut)), name.slice(0, 3)].map(lookAlikes).join('|');
const indexOfName = (names: string[]) => {
  const patterns = names.map((name) => new RegExp(`^(?:${namePattern(name)})$`, 'i'));
  return (text: string) => patterns.findIndex((pattern) => pattern.test(text));
};
const monthIndex = indexOfName(MONTHS);
const weekdayIndex = indexOfName(WEEKDAYS);

/** A digit, or a letter that a reader mistakes for one. */
export const DIGIT = '[0-9OoIl|]';
export const numberOf = (text: string) =>
  Number(
    text
      .replace(/[Oo]/g, '0')
      .replace(/[IiLl|]/g, '1')
      .replace(/\D/g, ''),
  );

// The name is taken whole, or "April 2028" would be the "il"th of "Apr".
const MONTH = `(?<name>${MONTHS.map(namePattern).join('|')})(?![a-z]| i ?l)\\.?`;
const SMALL = `${DIGIT}(?: ?${DIGIT})?`;
const DAY = `(?<day>${SMALL})(?: ?(?:st|nd|rd|th))?`;
const YEAR = `(?:2 ?[0Oo]|[1Il] ?9) ?${DIGIT} ?${DIGIT}`;
// Except those of a time of day whose space was lost.
const NO_MORE_DIGITS = '(?:(?![0-9]|[/:-][0-9])|(?=[01]?[0-9]:[0-5][0-9] ?[ap]\\.?m))';
// A lost space can glue a date to the word before it ("byJune 1"), but only short words and labels come there.
const WORD_START = '(?<=^|[^a-z]|(?:^|[^a-z])(?:on|by|of|to|is|for|from|until|before|than|dated?|due|[a-z]+day))';

/** In order of trust: a later spelling cannot claim text that an earlier one has taken. */
const SPELLINGS = [
  `(?<![0-9])(?<year>${YEAR})(?<mark>[-/.])(?<month>${DIGIT}{2})\\k<mark>(?<day>${DIGIT}{2})(?![0-9])`,
  `(?<![0-9/])(?<month>[0-9]${DIGIT}?|(?<![a-z])${DIGIT}{1,2}) ?/ ?(?<day>${SMALL}) ?/ ?(?<year>${YEAR}|[0-9]{2})${NO_MORE_DIGITS}`,
  `(?<![0-9-])(?<month>[0-9]{1,2}) ?(?<mark>[-.]) ?(?<day>${DIGIT}{1,2}) ?\\k<mark> ?(?<year>${YEAR})${NO_MORE_DIGITS}`,
  `(?<![\\w(-])(?<month>[0-9]{1,2})-(?<day>[0-9]{1,2})-(?<year>[23][0-9])(?![\\w-])`,
  `${WORD_START}${MONTH}[ -]{0,3}(?:the )?${DAY}[ ,.-]{0,3}(?<year>${YEAR})(?![0-9])`,
  `(?<![0-9])(?<day>[1-3] [0-9](?= ?(?:st|nd|rd|th))|[0-9]${DIGIT}?|(?<![a-z])(?:${DIGIT}[0-9]|[lI]{1,2}(?=st|th)))(?: ?(?:st|nd|rd|th))?(?: ?day)?(?: ?of)?[ /-]{0,2}${MONTH}[ ,/-]{0,3}(?<year>${YEAR})(?![0-9])`,
  `(?<![0-9])(?<day>[0-9]{1,2})(?<mark>[-/]?)${MONTH}\\k<mark>(?<year>[0-9]{2})${NO_MORE_DIGITS}`,
  `(?<![0-9])(?<year>${YEAR})[ /-]{0,2}${MONTH}[ /-]{0,2}(?<day>${DIGIT}{2}|[0-9])${NO_MORE_DIGITS}`,
].map((source) => new RegExp(source, 'gi'));

/** What is left of a date under glare or a thumb, or a date with no year. */
const FRAGMENTS = [
  `(?<![a-z])(?!may [0-9]+ days)${MONTH}(?! ?${YEAR}) ?[0-9?][0-9?]?(?![0-9])(?:[ ,]{1,2}[0-9?]{1,4})?`,
  `(?<![0-9/])[0-9?]{1,2}/[0-9?]{1,3}/[0-9?]{0,5}`,
  `[0-9?]{0,4}/[0-9?]{0,4}/?20[0-9]{2}(?![0-9])`,
  `(?<![0-9])[0-9?]{1,2}, ?20[2-4][0-9](?![0-9])`,
].map((source) => new RegExp(source, 'gi'));

const WEEKDAY = `(${WEEKDAYS.map(namePattern).join('|')})`;
const WEEKDAY_BEFORE = new RegExp(`${WORD_START}${WEEKDAY}[ ,.]{0,3}(?:the )?$`, 'i');
const WEEKDAY_AFTER = new RegExp(`^ ?\\(${WEEKDAY}\\.?\\)`, 'i');

/** Every date in the text, in order. Numbers are month first, as on all US notices. */
export function findDates(text: string): PrintedDate[] {
  if (!/\d/.test(text)) return [];
  const found: PrintedDate[] = [];
  const taken = new Uint8Array(text.length);
  for (const pattern of [...SPELLINGS, ...FRAGMENTS]) {
    for (const match of text.matchAll(pattern)) {
      const start = match.index;
      const end = start + match[0].length;
      if (taken.subarray(start, end).includes(1) || match[0].replace(/\D/g, '').length < (match.groups?.year ? 3 : 1))
        continue;
      taken.fill(1, start, end);
      found.push(withWeekday(text, { start, end, date: dayOf(match.groups ?? {}) }));
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

const NAME = new RegExp(`\\b(?:${[...MONTHS, ...WEEKDAYS].map(namePattern).join('|')})\\b`, 'gi');
/** A date as the letter prints it, without a space that was misread into the name of its month or weekday. */
export const asPrinted = (date: string) => date.replace(NAME, (name) => name.replaceAll(' ', ''));

function dayOf({ year, month, name, day }: Record<string, string | undefined>): Day | undefined {
  if (!year || !day) return undefined;
  const printedYear = numberOf(year);
  const century = printedYear >= 100 ? 0 : printedYear < 50 ? 2000 : 1900;
  return makeDay(century + printedYear, name ? monthIndex(name) + 1 : numberOf(month ?? ''), numberOf(day));
}

function withWeekday(text: string, date: PrintedDate): PrintedDate {
  const before = WEEKDAY_BEFORE.exec(text.slice(Math.max(0, date.start - 30), date.start));
  if (before?.[1]) return { ...date, start: date.start - before[0].length, weekday: weekdayIndex(before[1]) };
  const after = WEEKDAY_AFTER.exec(text.slice(date.end, date.end + 20));
  return after?.[1] ? { ...date, end: date.end + after[0].length, weekday: weekdayIndex(after[1]) } : date;
}
