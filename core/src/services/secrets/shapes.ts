import { CURRENCY } from './cues';
import type { Token } from './tokens';

const LONGEST_SECRET = 128;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic)[a-z]{0,7}';

/** What people rightly type about a case. No cue turns these into secrets. */
const CASE_REFERENCE = new RegExp(
  `^#?(?:${[
    '[a-z]{3}[-*]?\\d{2}-?\\d{3}-?\\d{5}', // Receipt and visa case numbers.
    'a[#-]{0,2}\\d{2,3}-?\\d{3}-?\\d{3}', // A-numbers.
    '(?:form)?(?:i|n|g|ar|ds|eoir|dhs|eta|w)-?\\d{1,4}[a-z]{0,3}', // Forms.
    '(?:[a-z]|eb|cr|ir)-?\\d[a-z]?(?:-?visa)?|covid-?19|221g', // Visa classes and the like.
    '\\$[\\d.]+',
    '(?:https?://|www\\.).*|[a-z.-]+\\.(?:gov|com|org|net)',
  ].join('|')})[!.]?$`,
);

/** Harmless unless typed right after a cue: a password can be a birthday or a phone number. */
const EVERYDAY_NUMBER = new RegExp(
  `^(?:${[
    '(?:\\+?1[ .-]?)?\\(?\\d{3}\\)?[ .-]?\\d{3}[ .-]?\\d{4}|\\+[\\d ().-]+', // Phones.
    '[0-3]?\\d[ ./-][0-3]?\\d[ ./-]\\d{2,4}|\\d{4}[./-]\\d{1,2}[./-]\\d{1,2}|(?:\\d{1,2}[ /])?(?:19|20)\\d\\d', // Dates.
    '[0-3]?\\d/[0-3]?\\d',
    `\\d{0,2}-?${MONTH}-?\\d{1,2}(?:st|nd|rd|th)?|\\d{1,2}-?${MONTH}-?\\d{2,4}|${MONTH}-?20[23]\\d`,
    '\\d{2,3}[ -]?\\d{3}[ -]?\\d{3}', // A-numbers without their letter.
    '\\d{1,3}(?:\\.\\d\\d)?-?[a-z]{2,9}!?|[\\d.]+(?:\\$|usd)', // 10th, 30days, 8.30am, 500$.
  ].join('|')})$`,
);

export const isEmail = ({ text }: Token) => text.length < LONGEST_SECRET && /^[^@]+@[^@.]+(?:\.[a-z]{2,})+$/.test(text);
export const isCaseReference = (token: Token) => CASE_REFERENCE.test(token.text) || isEmail(token);
export const isEverydayNumber = ({ text }: Token) => EVERYDAY_NUMBER.test(text);

/** How many digits the token holds, or 0 when it is not a number. */
export function digitCount({ text }: Token): number {
  if (/^[〇零一二三四五六七八九幺]+$/.test(text)) return text.length;
  return /^[#(+]?\d[\d (),./-]*!?$/.test(text) ? text.replace(/\D/g, '').length : 0;
}

/** Not a word of any language: it has digits, symbols, or capitals in its middle. */
export const isCodeLike = ({ raw, text }: Token) =>
  text.length >= 4 && (/[\d@#$%^&*_+~]|!./.test(text.replace(/!{1,9}$/, '')) || /\p{Ll}{2}\p{Lu}\p{Ll}/u.test(raw));

function passesLuhn(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 ? 2 : 1));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

function isCardNumber(token: Token): boolean {
  // Not only at the start: a number typed just before is part of the same token.
  if (/(?<!\d)\d{4}([.-]| {0,2})\d{4}\1\d{4}\1\d{4}(?!\d)|^3\d{3}[ -]\d{6}[ -]\d{5}/.test(token.text)) return true;
  const count = digitCount(token);
  return count >= 13 && count <= 19 && /^[3-6]/.test(token.text) && passesLuhn(token.text.replace(/\D/g, ''));
}

const isSocialSecurityNumber = ({ text }: Token) =>
  /(?:^#?\d{3}[ .-]\d{2}[ .-]|(?<!\d)\d{3}-\d{2}-)\d{4}(?!\d)/.test(text);
/** Apart from a sum of money, no other number in an immigration case has six digits. */
const isOneTimeCode = ({ text }: Token, next: Token | undefined) =>
  /^(?:g-)?\d{3}[ -]?\d{3}$/.test(text) && !(next && CURRENCY.has(next.text) && !next.gap.trim());
const isSignInLink = ({ text }: Token) => /[?&]\w{0,30}(?:password|pwd|token|code|otp)=./.test(text);
const isInvoiceId = ({ text }: Token) => /^ivsca\d{6,}/.test(text);
const isGroupedCode = ({ text }: Token) =>
  /^[a-z\d]{3,6}(?:-[a-z\d]{3,6}){2,5}$/.test(text) && /[a-z]\d|\d[a-z]/.test(text);

/** Letters and digits mixed as only passwords and codes mix them. */
function isPasswordShaped({ raw, text }: Token): boolean {
  if (text.length < 7 || text.length > LONGEST_SECRET || !/\d/.test(text) || !/[a-z].*[a-z]/.test(text)) return false;
  const hasBothCases = /\p{Lu}/u.test(raw) && /\p{Ll}/u.test(raw);
  const hasSymbol = /[@#$%^&*_!]/.test(text);
  // Arabic in Latin letters uses digits as letters ("ta2jeel", "Ma7kama"), so a lone digit inside proves nothing.
  const digitsAreLetters = !/\d\d|[0149]|\d$/.test(text) && /\p{Ll}/u.test(raw) && !/.\p{Lu}/u.test(raw);
  if (digitsAreLetters && !hasSymbol) return false;
  return hasBothCases || hasSymbol || /^[a-z]{4,}\d{3,}$|\d[a-z]+\d+[a-z]/.test(text);
}

/** A secret by its shape, with no word to name it. */
export const hasSecretShape = (token: Token, next: Token | undefined) =>
  isSocialSecurityNumber(token) ||
  isCardNumber(token) ||
  isOneTimeCode(token, next) ||
  isSignInLink(token) ||
  isInvoiceId(token) ||
  (!isCaseReference(token) && !isEverydayNumber(token) && (isGroupedCode(token) || isPasswordShaped(token)));
