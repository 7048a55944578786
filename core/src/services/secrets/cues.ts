import words from '../../../data/secrets.json';
import { foldTyped } from '../../utils/fold';
import { occursWithSlips } from '../../utils/near-match';
import { POINTS_AT, type Token, tokenize } from './tokens';

const CUE_KINDS = ['password', 'shortPassword', 'code', 'cardCheck', 'socialSecurity', 'card', 'harmless'] as const;
export type CueKind = (typeof CUE_KINDS)[number];

/** Words that name a secret, or (`harmless`) name some other number. `from` and `to` index the tokens, inclusive. */
export interface Cue {
  kind: CueKind;
  from: number;
  to: number;
}

const LONGEST_CUE = 5;
const SHORTEST_MISSPELT = 8;

const inAllLanguages = (lists: Record<string, string[]>) => Object.values(lists).flat();
const tokensOf = (phrase: string) => tokenize(phrase, () => false).map((token) => token.text);
const wordSet = (lists: Record<string, string[]>) => new Set(inAllLanguages(lists).flatMap(tokensOf));

export const IS = wordSet(words.is);
/** These languages put the verb last, after the password. */
export const IS_AT_THE_END = wordSet({ hi: words.is.hi, pa: words.is.pa, fa: words.is.fa });
export const FILLER = wordSet(words.filler);
/** Words that follow "my password is" without being one. */
export const ORDINARY = wordSet(words.ordinary);
/** Words such as "forgot", which show that a password is being talked about and not given. */
export const MISHAP = wordSet(words.mishap);
export const CHANGED = wordSet(words.changed);
export const PREPOSITION = wordSet(words.preposition);
export const CONJUNCTION = wordSet(words.conjunction);
export const DIGIT_NAMES = wordSet(words.digits);
export const CURRENCY = wordSet(words.currency);

const CUES = new Map(
  CUE_KINDS.flatMap((kind) => inAllLanguages(words[kind]).map((cue) => [tokensOf(cue).join(' '), kind] as const)),
);
const LONG_PASSWORD_WORDS = inAllLanguages(words.password)
  .map(foldTyped)
  .filter((cue) => cue.length >= SHORTEST_MISSPELT);

// Arabic writes "the", "and" and "with" as part of the next word.
const withoutArticle = (phrase: string) => phrase.replace(/^[وب]?ال|^و/, '');
const sortedLetters = (word: string) => [...word].sort().join('');

const isMisspeltPassword = (phrase: string) =>
  phrase.length >= SHORTEST_MISSPELT - 1 &&
  !/\d/.test(phrase) &&
  LONG_PASSWORD_WORDS.some(
    (cue) =>
      Math.abs(cue.length - phrase.length) <= 1 &&
      cue[0] === phrase[0] &&
      (occursWithSlips(cue, phrase, 1) || sortedLetters(cue) === sortedLetters(phrase)),
  );

const exactKind = (phrase: string) => CUES.get(phrase) ?? CUES.get(withoutArticle(phrase));

export const isCue = (word: string) => (exactKind(word) ?? 'harmless') !== 'harmless';

const OPENINGS = new Set([...CUES.keys()].map((cue) => cue.split(' ')[0]));
const PASSWORD_INITIALS = new Set(LONG_PASSWORD_WORDS.map((cue) => cue[0]));

function cueAt(tokens: Token[], from: number): Cue | undefined {
  const opening = tokens[from]?.text ?? '';
  // This runs at every key press, and most words cannot start a cue.
  if (!OPENINGS.has(opening) && !OPENINGS.has(withoutArticle(opening)) && !PASSWORD_INITIALS.has(opening[0])) return;

  const phrases: string[] = [];
  for (const { text } of tokens.slice(from, from + LONGEST_CUE)) {
    phrases.push(phrases.length ? `${phrases.at(-1)} ${text}` : text);
  }
  for (let extra = phrases.length - 1; extra >= 0; extra--) {
    const kind = exactKind(phrases[extra] ?? '');
    if (kind) return { kind, from, to: from + extra };
  }
  const extra = phrases.findIndex(isMisspeltPassword);
  return extra < 0 ? undefined : { kind: 'password', from, to: from + extra };
}

/** "Pass" means a password when a value is announced, or just after a username. Elsewhere only a code can follow it. */
function kindOfShortForm(tokens: Token[], { from, to }: Cue, earlier: Cue | undefined): CueKind {
  const { text = '', gap = '' } = tokens[to + 1] ?? {};
  const followsName = earlier?.kind === 'code' && from - earlier.to <= 3;
  return followsName || IS.has(text) || POINTS_AT.test(gap) ? 'password' : 'code';
}

/** The longest cue wins, so "zip code" hides "code". */
export function findCues(tokens: Token[]): Cue[] {
  const cues: Cue[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const cue = cueAt(tokens, index);
    if (!cue) continue;
    cues.push(cue.kind === 'shortPassword' ? { ...cue, kind: kindOfShortForm(tokens, cue, cues.at(-1)) } : cue);
    index = cue.to;
  }
  return cues;
}
