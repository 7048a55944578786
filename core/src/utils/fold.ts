// Accents, Arabic vowel marks and stretching, Indic dots, and invisible joiners: typed by some people and not by others.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\u09bc|\u0a3c|\p{Cf}/gu;
const SAME_LETTER: Record<string, string> = {
  đ: 'd',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '’': "'",
  '–': '-',
  '—': '-',
  '‐': '-',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');
const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in order from zero, so a digit's value is its distance from the run's start. */
function westernDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Typed text in one spelling: lower case, no accents, Western digits. For comparing, never for showing. */
export const foldTyped = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(/(?![0-9])\p{Nd}/gu, westernDigit);
