import type { Words } from '../words';

// Each language lists phrases that tell someone how their case will end. In a phrase, ~ stands for a few words and
// (a|b) for a choice. One that begins with ! is a word such as "if" or "whether": what follows it in the sentence is
// a condition or its consequence, as in "if you do not answer, your case will be denied".

const ODDS = /\d ?[%％٪]/;
const SENTENCE_END = /[.!?。！？؟।\n]/;

// Chinese has no spaces, so its characters never count as the rest of a word.
const LETTER = '(?![\\u4e00-\\u9fff])[\\p{L}\\p{M}]';
const WORD_START = `(?:(?<!${LETTER})|(?=[\\u4e00-\\u9fff]))`;
const WORD_END = `(?:(?!${LETTER})|(?<=[\\u4e00-\\u9fff]))`;
/** Arabic joins "and" and "so" to the front of the next word. */
const JOINED = '[وف]?';

function patternOf(phrases: string[], end = ''): RegExp {
  const sources = phrases.map((phrase) =>
    phrase
      .normalize()
      .replace(/[.*+[\]{}^$\\]/g, '\\$&')
      .replace(/ ?~ ?/g, '.{0,30}'),
  );
  return new RegExp(`${WORD_START}${JOINED}(?:${sources.join('|') || '(?!)'})${end}`, 'iu');
}

const guards = new WeakMap<string[], { predicts: RegExp; supposes: RegExp }>();

function guardFor(phrases: string[]) {
  const guard = guards.get(phrases) ?? {
    predicts: patternOf(phrases.filter((phrase) => !phrase.startsWith('!'))),
    supposes: patternOf(
      phrases.filter((phrase) => phrase.startsWith('!')).map((phrase) => phrase.slice(1)),
      WORD_END,
    ),
  };
  guards.set(phrases, guard);
  return guard;
}

/** Whether the text states odds or says how a case will end. A warning of what can happen is no prediction. */
export function isPredictive(text: string, words: Words): boolean {
  const { predicts, supposes } = guardFor(words.explanation.predictions);
  return text
    .normalize()
    .split(SENTENCE_END)
    .some((sentence) => {
      const match = predicts.exec(sentence);
      return ODDS.test(sentence) || (match !== null && !supposes.test(sentence.slice(0, match.index)));
    });
}
