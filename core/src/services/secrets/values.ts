import { type Cue, type CueKind, DIGIT_NAMES } from './cues';
import { isLinking, isUnusualWord, LONGEST_PHRASE, plainPassword, runFrom } from './plain-words';
import { digitCount, isCaseReference, isCodeLike, isEmail, isEverydayNumber } from './shapes';
import { SECRET_MARK, type Token } from './tokens';

/** How many tokens a value may stand from its cue. */
const REACH = 14;

/** `direct`: only words like "is" and "my" stand between the cue and the token. */
function fits(kind: CueKind, token: Token, direct: boolean): boolean {
  const digits = digitCount(token);
  if (kind === 'harmless' || isCaseReference(token)) return false;
  if (kind === 'socialSecurity') return digits === 9 || (direct && digits >= 4 && !isEverydayNumber(token));
  if (kind === 'card') return digits >= 12;
  if (kind === 'cardCheck' && digits === 3) return true;
  if (isEverydayNumber(token) && !direct) return false;
  return digits ? digits >= 4 : isCodeLike(token) && (direct || !/^[a-z']*[235-8][a-z']+$/.test(token.text));
}

/** The first token in one direction that can be the cue's value. The search ends where another number is named. */
function nearestValue(tokens: Token[], cue: Cue, step: 1 | -1, cueKinds: Map<number, CueKind>): number | undefined {
  let direct = true;
  const first = step > 0 ? cue.to + 1 : cue.from - 1;
  for (let index = first; Math.abs(index - first) < REACH; index += step) {
    const token = tokens[index];
    if (!token || cueKinds.get(index) === 'harmless') return undefined;
    if (token.raw === SECRET_MARK) return index;
    if (/[.?？؟。]/.test(tokens[step > 0 ? index : index + 1]?.gap ?? '')) direct = false;
    const namedAsHarmless = step < 0 && [1, 2].some((back) => cueKinds.get(index - back) === 'harmless');
    // Some way before a cue, four digits are more likely a house or room number.
    const weak = step < 0 && !direct && digitCount(token) === 4;
    if (!namedAsHarmless && !weak && fits(cue.kind, token, direct)) return index;
    direct &&= isLinking(token) || cueKinds.has(index);
  }
  return undefined;
}

/** A code said digit by digit, or printed in capitals: "four eight two nine", "QXKM PRTZ". */
function spelledCode(tokens: Token[], cue: Cue): number[] {
  const from = cue.to + 1 + runFrom(tokens, cue.to + 1, REACH, isLinking).length;
  const spoken = runFrom(tokens, from, 20, ({ text }) => DIGIT_NAMES.has(text));
  if (spoken.length >= 4) return spoken;
  const groups = runFrom(tokens, from, LONGEST_PHRASE, ({ raw }) => /^[A-Z]{4}(?:-[A-Z]{3,6}){0,5}$/.test(raw));
  return groups.length > 2 || tokens[from]?.raw.includes('-') ? groups : [];
}

/** A code typed in groups with spaces goes on past its first group. */
const isCodeGroup = (token: Token) => /^[A-Z\d ]{3,14}$/.test(token.raw) && !isCaseReference(token);

/** A password can hold punctuation that would otherwise end it: p@ss/w0rd. */
const isJoinedOn = ({ gap, raw }: Token) => /^[/|=():;]+$/.test(gap) && /^[!-~]+$/.test(raw);

/** The indexes of the tokens that the cues point at. */
export function cuedValues(tokens: Token[], cues: Cue[]): number[] {
  const cueKinds = new Map<number, CueKind>();
  for (const { kind, from, to } of cues) for (let index = from; index <= to; index++) cueKinds.set(index, kind);

  // A cue word that names no value of its own is part of the password: "my password is code-monkey".
  const namesValue = (index: number) => cueKinds.has(index) && (tokens[index + 1]?.gap ?? '-') !== '-';

  return cues.flatMap((cue) => {
    if (cue.kind === 'harmless') return [];
    const words = cue.kind === 'password' ? plainPassword(tokens, cue).filter((index) => !namesValue(index)) : [];
    const value = nearestValue(tokens, cue, 1, cueKinds) ?? nearestValue(tokens, cue, -1, cueKinds);
    if (value === undefined) return [...spelledCode(tokens, cue), ...words];
    if (tokens[value]?.raw === SECRET_MARK) return words;
    const groups = runFrom(tokens, value, LONGEST_PHRASE, isCodeGroup);
    const rest = cue.kind === 'password' ? runFrom(tokens, value + 1, REACH, isJoinedOn) : [];
    return [...words, value, ...groups, ...rest];
  });
}

/** The second half of a pasted pair: "ana@example.com / sunshine", "user ana / sunshine". */
export const pairedValues = (tokens: Token[], cues: Cue[]): number[] => {
  const afterCue = new Set(cues.filter(({ kind }) => kind === 'code').flatMap(({ to }) => [to + 1, to + 2]));
  const cueStarts = new Set(cues.map(({ from }) => from));
  return tokens.flatMap((token, index) => {
    const name = tokens[index - 1];
    if (!name || cueStarts.has(index) || !isUnusualWord(token) || isEverydayNumber(token)) return [];
    const paired = isEmail(name)
      ? /[/|:]/.test(token.gap) || isCodeLike(token)
      : afterCue.has(index - 1) && /[/|]/.test(token.gap);
    return paired ? [index] : [];
  });
};
