import { type Cue, FILLER, IS, MISHAP, ORDINARY } from './cues';
import { isCaseReference } from './shapes';
import type { Token } from './tokens';

// A password made of plain words has no telling shape. It is known only by its place beside the word "password".

export const LONGEST_PHRASE = 8;
const CLAUSE_END = /[,.;?，。،؛؟？।\n]/;
const POINTS_AT = /[:：=]|[-–—] /;
const QUOTE = /["“”«»„'‘’「」]/;

export const isLinking = ({ text }: Token) => IS.has(text) || FILLER.has(text);
const couldBePassword = (token: Token) => !ORDINARY.has(token.text.replace(/!+$/, '')) && !isCaseReference(token);
export const isUnusualWord = (token: Token) => token.text.length >= 3 && !isLinking(token) && couldBePassword(token);

/** The indexes of the tokens from `from` on that pass the test, within one clause. */
export function runFrom(tokens: Token[], from: number, limit: number, test: (token: Token) => boolean): number[] {
  const run: number[] = [];
  for (const token of tokens.slice(from, from + limit)) {
    if (!test(token) || (run.length && CLAUSE_END.test(token.gap))) break;
    run.push(from + run.length);
  }
  return run;
}

/** After "is" or a colon. One ordinary word can open a longer phrase: "correct horse battery". */
function announcedPhrase(tokens: Token[], from: number): number[] {
  const [first] = runFrom(tokens, from, 1, couldBePassword);
  if (first !== undefined)
    return runFrom(tokens, from, LONGEST_PHRASE, (token) => couldBePassword(token) && !IS.has(token.text));
  const rest = runFrom(tokens, from + 1, LONGEST_PHRASE, isUnusualWord);
  return rest.length >= 2 && !CLAUSE_END.test(tokens[from + 1]?.gap ?? '') ? [from, ...rest] : [];
}

function wordsAfter(tokens: Token[], cue: Cue): number[] {
  const linking = runFrom(tokens, cue.to + 1, LONGEST_PHRASE, isLinking);
  const from = cue.to + 1 + linking.length;
  const between = tokens.slice(cue.to + 1, from + 1);
  const value = tokens[from];
  if (!value || between.some(({ gap }) => CLAUSE_END.test(gap))) return [];
  if (QUOTE.test(value.gap))
    return runFrom(tokens, from, LONGEST_PHRASE, (token) => token === value || !QUOTE.test(token.gap));
  if (between.some(({ text, gap }) => IS.has(text) || POINTS_AT.test(gap))) return announcedPhrase(tokens, from);

  // Many languages, and people in a hurry, use no "is": "пароль солнышко". But not "the password for the website".
  const nearby = tokens.slice(Math.max(0, cue.from - LONGEST_PHRASE), from + 4);
  const followsPreposition = linking.length > 0 && /^[a-z]/.test(tokens[cue.to]?.text ?? '');
  return isUnusualWord(value) && !followsPreposition && !nearby.some(({ text }) => MISHAP.has(text)) ? [from] : [];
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

export const plainPassword = (tokens: Token[], cue: Cue) => [...wordBefore(tokens, cue), ...wordsAfter(tokens, cue)];
