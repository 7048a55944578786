import { cue } from '../../utils/cue';
import type { PageReading, Spot } from '../../utils/reading';
import { widen } from './layout/boxes';
import { layOut, type Letter, type Page, type Passage } from './layout/letter';
import { valuePlaces } from './layout/neighbours';
import { sliceStrand, spotsOf, type Strand, strandOf } from './layout/strand';

// An Online Access Code or an invoice ID opens the holder's government account. It is struck out before anything
// else looks at the letter, so that no fact, quote or crop can hold it.

const LABEL = cue(
  '(access|activation|authorization|security|verification|online|one time|confirmation) code',
  'invoice (id|identification|number|no)( number)?',
  'iin|passcode|password|pin',
);
/** A video hearing's dial-in code opens no account, and the holder needs it. */
const DIAL_IN = cue('webex|dial|telephonic|meeting (number|id)|call in|by (tele)?phone');
/** Groups of capitals and digits, with at least one digit or hyphen among them. */
const CODE =
  /(?<![\w.])(?=[A-Za-z]*[\d-]|[A-Z]+ [A-Z]*\d)[A-Za-z0-9]{3,}(?: ?[-–] ?[A-Za-z0-9]{2,}| [A-Z0-9]{3,5}\b)*/g;
/** The shape of an Online Access Code, for when its label was not read. */
const ACCESS_CODE = /(?<![\w-])[A-Z0-9]{4,5} ?[-–] ?[A-Z0-9]{4,5} ?[-–] ?[A-Z0-9]{4,5}(?![\w-])/gi;
const PUBLIC_NUMBER = /^(?:[A-Z]{3}\d{10}|A?\d{3}-\d{3}-\d{3,4}|1-8\d\d-.*|(?:I|N|G|DS|EOIR)-\d+\w?)$/;
const SHORTEST = 6;
const REACH = 60;

const looksLikeCode = (text: string) =>
  text.replace(/\W/g, '').length >= SHORTEST && (/\d/.test(text) || text === text.toUpperCase());

function codesIn(strand: Strand, pattern: RegExp): Strand[] {
  return [...strand.text.matchAll(pattern)]
    .filter(([text]) => looksLikeCode(text))
    .map((match) => sliceStrand(strand, match.index, match.index + match[0].length));
}

function labelledCodes(letter: Letter): Strand[] {
  const isDialIn = ({ index }: Passage) =>
    letter.passages.slice(Math.max(0, index - 3), index + 2).some(({ text }) => DIAL_IN.test(text));
  return letter.find(LABEL).flatMap(({ passage, start, end }) => {
    if (isDialIn(passage) && !/online|invoice/i.test(passage.text.slice(Math.max(0, start - 8), end))) return [];
    const rest = sliceStrand(passage, end, end + REACH + 30);
    const follows = /^\W*(?:is\W*)?$/i.test(rest.text) || !passage.isProse || passage.text.endsWith(':');
    const places = [rest, ...(follows ? valuePlaces(letter, passage).filter(({ isProse }) => !isProse) : [])];
    const [first = []] = places.map((place) => codesIn(place, CODE)).filter((codes) => codes.length);
    // An invoice ID has the shape of a receipt number, so straight after its label anything counts.
    return first
      .filter(
        ({ text }, i) =>
          !PUBLIC_NUMBER.test(text) ||
          (i === 0 && (!passage.isProse || rest.text.indexOf(text) < 6) && /^[A-Z]{3}/.test(text)),
      )
      .slice(0, 1);
  });
}

function codesOf(pages: Page[]): Strand[] {
  const letter = layOut(pages);
  const cells = pages.flatMap((page) => page.lines.map((line) => strandOf({ ...line, page: page.number })));
  const shaped = [...letter.passages, ...cells]
    .flatMap((strand) => codesIn(strand, ACCESS_CODE))
    .filter(({ text }) => /[A-Z].*[A-Z]/.test(text) && !/[a-z]{3}/.test(text));
  const codes = [...labelledCodes(letter), ...shaped];
  // The same code can stand again elsewhere, with no label.
  const patterns = [...new Set(codes.map(({ text }) => [...text.replace(/\W/g, '')].join('[ –-]{0,3}')))];
  return [...codes, ...patterns.flatMap((source) => cells.flatMap((cell) => codesIn(cell, new RegExp(source, 'gi'))))];
}

const coverOf = (code: Strand): Spot[] =>
  spotsOf(code).map(({ page, box }) => ({ page, box: widen(box, box.height / 2, box.height / 5) }));

/** Where the pages print an access code or invoice ID. */
export const secretSpots = (readings: PageReading[]): Spot[] =>
  codesOf(readings.map((reading, i) => ({ ...reading, number: i + 1 }))).flatMap(coverOf);

export function withoutAccessCodes(pages: Page[]): { pages: Page[]; hidden: Spot[] } {
  const codes = codesOf(pages);
  // A cell is a copy of its line, and shares its box.
  const struck = codes.flatMap(({ sources }) => sources.flatMap((source) => source ?? []));
  const strike = (text: string, indexes: number[]) =>
    text.replace(/[^]/g, (character, i: number) => (indexes.includes(i) ? '•' : character));
  return {
    hidden: codes.flatMap(coverOf),
    pages: pages.map((page) => ({
      ...page,
      lines: page.lines.map((line) => {
        const indexes = struck.filter(({ cell }) => cell.box === line.box).map(({ index }) => index);
        return indexes.length ? { ...line, text: strike(line.text, indexes) } : line;
      }),
    })),
  };
}
