import { CHANGED, CONJUNCTION, type Cue, FILLER, IS, IS_AT_THE_END, MISHAP, ORDINARY, PREPOSITION } from './cues';
import { isCaseReference, isEverydayNumber } from './shapes';
import { POINTS_AT, SECRET_MARK, type Token } from './tokens';

// A password made of plain words has no telling shape. It is known only by its place beside the word "password".

export const LONGEST_PHRASE = 8;
const CLAUSE_END = /[,.;?，。،؛؟？।\n]/;
const PAUSE = /[,，،\n]|\.\./;
const QUOTE = /["“”«»„'‘’「」]/;

export const isLinking = ({ text }: Token) => IS.has(text) || FILLER.has(text);
const isOrdinary = ({ text, raw }: Token) => raw === SECRET_MARK || ORDINARY.has(text.replace(/!{1,9}$/, ''));
const couldBePassword = (token: Token) => !isOrdinary(token) && !isCaseReference(token);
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

const isNear = (words: Set<string>, tokens: Token[], cue: Cue, upTo: number) =>
  tokens.slice(Math.max(0, cue.from - LONGEST_PHRASE), upTo).some(({ text }) => words.has(text));

/** After a preposition it is another language's article: Vietnamese "là" and Spanish "de la" fold alike. */
const saysIs = (tokens: Token[], index: number) =>
  IS.has(tokens[index]?.text ?? '') && !(tokens[index]?.raw === 'la' && PREPOSITION.has(tokens[index - 1]?.text ?? ''));

/** An unusual word that ends its clause. */
function lastWord(tokens: Token[], index: number): number[] {
  const [word, next] = [tokens[index], tokens[index + 1]];
  return word && isUnusualWord(word) && !isEverydayNumber(word) && (!next || CLAUSE_END.test(next.gap)) ? [index] : [];
}

/** After "is" or a colon. One ordinary word can open a longer phrase: "correct horse battery". */
function announcedPhrase(tokens: Token[], from: number): number[] {
  const phrase = runFrom(tokens, from, LONGEST_PHRASE, (token) => couldBePassword(token) && !IS.has(token.text));
  if (phrase.length || tokens[from]?.raw === SECRET_MARK) return phrase;
  const rest = runFrom(tokens, from + 1, LONGEST_PHRASE, isUnusualWord);
  return rest.length >= 2 && !CLAUSE_END.test(tokens[from + 1]?.gap ?? '') ? [from, ...rest] : [];
}

/** Only words like "my" and "is" stand between the cue and the password. */
function wordsAfter(tokens: Token[], cue: Cue): number[] {
  const linking = runFrom(tokens, cue.to + 1, LONGEST_PHRASE, isLinking);
  const from = cue.to + 1 + linking.length;
  const gaps = tokens.slice(cue.to + 1, from + 1).map(({ gap }) => gap);
  const value = tokens[from];
  const talkedAbout = isNear(MISHAP, tokens, cue, from + 4);
  if (!value) return [];
  if (gaps.some((gap) => CLAUSE_END.test(gap) && !POINTS_AT.test(gap)))
    return PAUSE.test(value.gap) && !talkedAbout ? lastWord(tokens, from) : [];
  if (QUOTE.test(value.gap))
    return runFrom(tokens, from, LONGEST_PHRASE, (token) => token === value || !QUOTE.test(token.gap));
  if (linking.some((index) => saysIs(tokens, index)) || gaps.some((gap) => POINTS_AT.test(gap)))
    // People do make a password of their A-number.
    return isCaseReference(value) && !talkedAbout ? [from] : announcedPhrase(tokens, from);

  // Many languages, and people in a hurry, use no "is": "пароль солнышко". But not "the password for the website".
  const needsIs = linking.length > 0 && /^[a-z]/.test(tokens[cue.to]?.text ?? '');
  return needsIs || talkedAbout ? [] : runFrom(tokens, from, LONGEST_PHRASE, isUnusualWord);
}

/** Other words describe the password before it is given: "the password that I use at work is sunshine". */
function wordsFurtherOn(tokens: Token[], cue: Cue): number[] {
  const talkedAbout = isNear(MISHAP, tokens, cue, cue.to + LONGEST_PHRASE);
  const [, ...clause] = runFrom(tokens, cue.to, LONGEST_PHRASE + 1, ({ raw }) => raw !== SECRET_MARK);
  for (const index of clause) {
    const { text = '', gap = '' } = tokens[index] ?? {};
    if (POINTS_AT.test(gap)) return talkedAbout ? lastWord(tokens, index) : announcedPhrase(tokens, index);
    if (saysIs(tokens, index)) {
      if (IS_AT_THE_END.has(text)) break;
      const from = index + runFrom(tokens, index, LONGEST_PHRASE, isLinking).length;
      const value = tokens[from];
      if (!value || CLAUSE_END.test(value.gap) || isEverydayNumber(value)) break;
      return talkedAbout ? lastWord(tokens, from) : announcedPhrase(tokens, from);
    }
    if (CONJUNCTION.has(text)) break;
  }
  return [];
}

/** "I changed my password to sunshine" */
const newWord = (tokens: Token[], cue: Cue) =>
  isNear(CHANGED, tokens, cue, cue.from) && PREPOSITION.has(tokens[cue.to + 1]?.text ?? '')
    ? lastWord(tokens, cue.to + 2)
    : [];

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

export const plainPassword = (tokens: Token[], cue: Cue) =>
  [wordBefore, wordsAfter, wordsFurtherOn, newWord].flatMap((find) => find(tokens, cue));
