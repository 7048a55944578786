import { type Cue, type CueKind, DIGIT_NAMES, FILLER, IS, ORDINARY } from './cues';
import { digitCount, isCaseReference, isCodeLike, isEmail, isEverydayNumber } from './shapes';
import { SECRET_MARK, type Token } from './tokens';

/** How many tokens a value may stand from its cue. */
const REACH = 14;
const LONGEST_PHRASE = 5;
const CLAUSE_END = /[,.;?，。،؛؟？।\n]/;
const POINTS_AT = /[:：="“«„'‘]|[-–—] /;

const isLatin = ({ text }: Token) => /^[a-z]/.test(text);
const isLinking = ({ text }: Token) => IS.has(text) || FILLER.has(text);
const isUnusualWord = (token: Token) =>
  token.text.length >= 3 &&
  !isLinking(token) &&
  !ORDINARY.has(token.text.replace(/!+$/, '')) &&
  !isCaseReference(token);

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
    if (!namedAsHarmless && fits(cue.kind, token, direct)) return index;
    direct &&= isLinking(token) || cueKinds.has(index);
  }
  return undefined;
}

/** The tokens from `from` on that pass the test, within one clause. */
function runFrom(tokens: Token[], from: number, limit: number, test: (token: Token) => boolean): number[] {
  const run: number[] = [];
  for (const token of tokens.slice(from, from + limit)) {
    if (!test(token) || (run.length && CLAUSE_END.test(token.gap))) break;
    run.push(from + run.length);
  }
  return run;
}

/** A password made of plain words is known only by its place: "password is sunshine", "пароль солнышко". */
function wordsAfter(tokens: Token[], cue: Cue): number[] {
  const linking = runFrom(tokens, cue.to + 1, REACH, isLinking);
  const from = cue.to + 1 + linking.length;
  const [value, next, cueWord] = [tokens[from], tokens[from + 1], tokens[cue.to]];
  const between = tokens.slice(cue.to + 1, from + 1);
  if (!value || !cueWord || !isUnusualWord(value) || between.some(({ gap }) => CLAUSE_END.test(gap))) return [];

  const announced = POINTS_AT.test(value.gap) || between.some(({ text }) => IS.has(text));
  const endsClause = !next || CLAUSE_END.test(next.gap) || IS.has(next.text);
  const changesScript = isLatin(value) && !isLatin(cueWord);
  if (announced) return runFrom(tokens, from, LONGEST_PHRASE, isUnusualWord);
  const followsPreposition = isLatin(cueWord) && linking.length > 0;
  return changesScript || (endsClause && !followsPreposition) ? [from] : [];
}

/** "sunshine is my password" */
function wordBefore(tokens: Token[], cue: Cue): number[] {
  const before = tokens.slice(Math.max(0, cue.from - LONGEST_PHRASE), cue.from).reverse();
  const distance = before.findIndex((token) => !isLinking(token));
  const value = before[distance];
  const announced = before.slice(0, distance).some(({ text }) => IS.has(text));
  const index = cue.from - 1 - distance;
  const opensClause = index === 0 || CLAUSE_END.test(value?.gap ?? '');
  return value && announced && opensClause && isUnusualWord(value) ? [index] : [];
}

/** A code said digit by digit, or printed in capitals: "four eight two nine", "QXKM PRTZ". */
function spelledCode(tokens: Token[], cue: Cue): number[] {
  const from = cue.to + 1 + runFrom(tokens, cue.to + 1, REACH, isLinking).length;
  const spoken = runFrom(tokens, from, 20, ({ text }) => DIGIT_NAMES.has(text));
  if (spoken.length >= 4) return spoken;
  return /^[A-Z]{3,6}(?:-[A-Z]{3,6}){1,5}$/.test(tokens[from]?.raw ?? '') ? [from] : [];
}

/** A code typed in groups with spaces goes on past its first group. */
const isCodeGroup = (token: Token) => /^[A-Z\d ]{3,14}$/.test(token.raw) && !isCaseReference(token);

/** The indexes of the tokens that the cues point at. */
export function cuedValues(tokens: Token[], cues: Cue[]): number[] {
  const cueKinds = new Map<number, CueKind>();
  for (const { kind, from, to } of cues) for (let index = from; index <= to; index++) cueKinds.set(index, kind);

  return cues.flatMap((cue) => {
    if (cue.kind === 'harmless') return [];
    const spelled = spelledCode(tokens, cue);
    const words = cue.kind === 'password' ? wordsAfter(tokens, cue).filter((index) => !cueKinds.has(index)) : [];
    const value = nearestValue(tokens, cue, 1, cueKinds) ?? nearestValue(tokens, cue, -1, cueKinds);
    if (value === undefined) return [...spelled, ...words, ...(cue.kind === 'password' ? wordBefore(tokens, cue) : [])];
    if (tokens[value]?.raw === SECRET_MARK) return [];
    const groups = runFrom(tokens, value, LONGEST_PHRASE, isCodeGroup);
    return [...spelled, ...words, value, ...groups];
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
