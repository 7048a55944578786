import { foldTyped } from '../../utils/fold';

/** What stands where a secret was. */
export const SECRET_MARK = '•••';

/** In a gap, punctuation that introduces a value. */
export const POINTS_AT = /[:：=]|[-–—] /;

export interface Token {
  start: number;
  end: number;
  /** As typed. */
  raw: string;
  /** Folded for comparing. */
  text: string;
  /** The spaces and punctuation between the token before and this one. */
  gap: string;
}

const HAN = '\\u3007\\u3400-\\u9fff';
const BREAKS = `\\s:：=,，،;؛、。।？؟！/|"“”«»„()（）\\[\\]「」•${HAN}`;
const DIGIT_GROUP = `\\p{Nd}+(?![\\p{L}\\p{Nd}](?<![${HAN}]))`;
const TOKEN = new RegExp(
  [
    SECRET_MARK,
    '(?:https?://|www\\.)\\S+',
    '[〇零一二三四五六七八九幺]{4,}',
    // Chinese has no spaces, so each character is a token.
    `[${HAN}]`,
    // Digit by digit: 4, 8, 2, 9.
    `\\p{Nd}(?:, ?\\p{Nd}(?!\\p{Nd})){3,18}`,
    // Long numbers are typed in groups: 482 913, (305) 555-0142, 03/04/2027.
    `[+($]?\\p{Nd}{1,6}(?:(?:[ \\u00a0./–-]|\\) ?| - |  )${DIGIT_GROUP}){1,18}(?![\\w@#!$%&*])`,
    `[^${BREAKS}]+`,
  ].join('|'),
  'giu',
);
const EDGE_PUNCTUATION = /^[¿¡'‘’<.*_–—-]{1,9}|[?.'‘’>–—-]{1,9}$/g;
// "password123456", "код482913" and "password-sunshine" are a cue and its value.
const GLUED = /^([\p{L}\p{M}]{2,20})(?:[#-]|(?=[\p{Nd}-]+$))(.{4,})$/u;

export function tokenize(text: string, isCue: (word: string) => boolean): Token[] {
  const tokens: Token[] = [];
  const add = (raw: string, start: number) => {
    const gap = text.slice(tokens.at(-1)?.end ?? 0, start);
    tokens.push({ start, end: start + raw.length, raw, text: foldTyped(raw), gap });
  };
  for (const match of text.matchAll(TOKEN)) {
    const raw = match[0].replace(EDGE_PUNCTUATION, '');
    if (!raw) continue;
    const start = match.index + match[0].indexOf(raw);
    const [, word, value] = GLUED.exec(raw) ?? [];
    // With a capital, "Password2024" is more likely the password itself.
    if (word && value && isCue(foldTyped(word)) && !/^\p{Lu}\p{Ll}/u.test(word)) {
      add(word, start);
      add(value, start + raw.length - value.length);
    } else add(raw, start);
  }
  return tokens;
}
