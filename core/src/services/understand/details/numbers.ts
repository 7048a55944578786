import { unique, uniqueBy } from '../../../utils/lists';
import { numberOf } from '../dates/parse-date';
import type { Verify } from '../dates/verify';
import type { Letter } from '../layout/letter';
import { neighbour } from '../layout/neighbours';
import { sliceStrand } from '../layout/strand';

/** USCIS service centres and systems; asylum offices all begin with Z. A consular case number has the same shape. */
const OFFICES = '[I1l][O0]E|EAC|WAC|L[I1l]N|SRC|MSC|NBC|YSC|CSC|VSC|NSC|TSC|MCT|MGL|Z[A-Z]{2}';
const RECEIPT = new RegExp(`(?<![A-Z0-9])(${OFFICES})[ *-]{0,2}((?:[0-9OoIl][ -]?){9}[0-9OoIl])(?![0-9])`, 'g');
const A_NUMBER = /(?<![A-Za-z0-9])A[ #:.-]{0,3}(\d{2,3}[ -]?\d{3}[ -]?\d{3})(?![\d-])/g;
const BARE_A_NUMBER = /(?<![\d-])(\d{3}[ -]?\d{3}[ -]?\d{3})(?![\d-])/g;
const A_LABEL = /\bA ?[#-]|\bA[- ]?N(?:o|umber)|Alien (?:Registration )?N|\bFile(?: N|:)/i;

const receiptOf = ([, office = '', digits = '']: RegExpExecArray) =>
  office.replace(/[1l]/g, 'I').replace(/0/g, 'O') + String(numberOf(digits)).padStart(10, '0');
const receiptsIn = (text: string) => [...text.matchAll(RECEIPT)].map(receiptOf);

/** Only numbers that a second reading confirms: a wrong one would show the holder someone else's case. */
export async function receiptNumbersOf(letter: Letter, verify: Verify): Promise<string[]> {
  const found = letter.passages.flatMap((passage) =>
    [...passage.text.matchAll(RECEIPT)].map((match) => ({
      value: receiptOf(match),
      strand: sliceStrand(passage, match.index, match.index + match[0].length),
    })),
  );
  const distinct = uniqueBy(found, ({ value }) => value);
  const areRight = await Promise.all(distinct.map(({ strand, value }) => verify(strand, value, receiptsIn)));
  return distinct.filter((_, i) => areRight[i]).map(({ value }) => value);
}

export function aNumbersOf(letter: Letter): string[] {
  const numbers = letter.passages.flatMap((passage) => {
    const isBare = /^[\d -]{9,11}$/.test(passage.text);
    const label = isBare
      ? (['above', 'left'] as const).map((side) => neighbour(letter, passage, side)?.text).join(' ')
      : passage.text;
    const matches = [
      ...passage.text.matchAll(A_NUMBER),
      ...(!passage.isProse && A_LABEL.test(label) ? passage.text.matchAll(BARE_A_NUMBER) : []),
    ];
    return matches.map(([, digits = '']) => digits.replace(/\D/g, '').padStart(9, '0'));
  });
  return unique(numbers);
}

/** Numbers that differ in a digit or two are more likely one number, misread. */
export const differsClearly = (a: string, b: string) => [...a].filter((character, i) => character !== b[i]).length > 2;
