import { LANGUAGE_NAMES, LANGUAGES, makeDay, ORG_TYPES, STATE_NAMES, STATES } from '@notice/core';
import { simplify, type Listing } from './listing';

export type Field = Exclude<keyof Listing, 'id'>;

interface Column<Value> {
  /** Other headings that it goes by. */
  headings: string[];
  expected: string;
  /** Undefined for a value that cannot be read. */
  read(text: string): Value | undefined;
}

const englishNames = new Intl.DisplayNames('en', { type: 'language' });
const LANGUAGE_CODES = new Map<string, string>([
  ...LANGUAGES.flatMap((code) =>
    [code, LANGUAGE_NAMES[code], englishNames.of(code) ?? code].map((name) => [simplify(name), code] as const),
  ),
  ...Object.entries({ creole: 'ht', mandarin: 'zh', dari: 'fa', farsi: 'fa', bengali: 'bn' }),
]);
const YES = ['true', 'yes', 'y', '1', 'x', 'free', 'lowcost'];
const NO = ['false', 'no', 'n', '0'];

const text = (headings: string[]): Column<string> => ({ headings, expected: 'text', read: (value) => value });
const split = (value: string, separator: RegExp) =>
  value
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

function readPhone(value: string) {
  const [number = '', extension] = value.replace(/\.0+$/, '').split(/\s*(?:ext\.?|x)\s*(?=\d+$)/i);
  const parts = /^1?([2-9]\d\d)(\d{3})(\d{4})$/.exec(number.replace(/['\s()+.\p{Pd}]/gu, ''));
  if (!parts) return undefined;
  return `(${parts[1]}) ${parts[2]}-${parts[3]}${extension ? ` x${extension}` : ''}`;
}

/** Only the year first: 01/02/2027 could be either of two days. */
function readDay(value: string) {
  const parts = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ]00:00.*)?$/.exec(value);
  return parts ? makeDay(Number(parts[1]), Number(parts[2]), Number(parts[3])) : undefined;
}

function readYesOrNo(value: string) {
  const word = simplify(value);
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : undefined;
}

export const COLUMNS: { [Name in Field]-?: Column<NonNullable<Listing[Name]>> } = {
  name: text(['organization', 'organizationname', 'provider']),
  state: {
    headings: [],
    expected: 'a US state, such as TX or Texas',
    read: (value) => STATES.find((code) => [code, STATE_NAMES[code]].map(simplify).includes(simplify(value))),
  },
  city: text([]),
  phone: { headings: ['telephone', 'phonenumber'], expected: 'a US phone number with 10 digits', read: readPhone },
  orgType: {
    headings: ['type', 'kind'],
    expected: `one of ${ORG_TYPES.join(', ')}`,
    read: (value) => ORG_TYPES.find((type) => simplify(type) === simplify(value)),
  },
  courts: { headings: [], expected: 'a list', read: (value) => split(value, /[;/]/) },
  languages: {
    headings: ['language'],
    expected: 'a list',
    // A language that the app does not have keeps its name.
    read: (value) => split(value, /[,;/|&]|\band\b/).map((name) => LANGUAGE_CODES.get(simplify(name)) ?? name),
  },
  freeOrLowCost: { headings: ['lowcost', 'free'], expected: 'yes or no', read: readYesOrNo },
  profileUrl: {
    headings: ['url'],
    expected: 'an https address on a .gov site',
    read: (value) => (URL.canParse(value) && /^https:\/\/.+\.gov$/.test(new URL(value).origin) ? value : undefined),
  },
  source: text([]),
  asOf: { headings: [], expected: 'a date written year first, such as 2027-01-31', read: readDay },
};

export function fieldOf(heading: string) {
  const name = simplify(heading);
  const fields = Object.keys(COLUMNS) as Field[];
  return fields.find((field) => simplify(field) === name || COLUMNS[field].headings.includes(name));
}
