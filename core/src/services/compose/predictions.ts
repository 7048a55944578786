import type { Words } from '../words';

// Each language lists phrases that tell someone how their case will end. In a phrase, ~ stands for a few words and
// (a|b) for a choice. One that begins with ! is a word such as "if" or "whether", after which a sentence predicts nothing.

const ODDS = /\d ?(?:%|％|٪)/;
const SENTENCE_END = /[.!?。！？؟।\n]/;

function patternOf(phrases: string[]): RegExp {
  const source = phrases
    .map((phrase) => phrase.replace(/[.*+[\]{}^$\\]/g, '\\$&').replace(/ ?~ ?/g, '.{0,30}'))
    .join('|');
  // A word starts after a space or a mark, except in scripts that join words.
  return new RegExp(`(?<![a-zà-ỹ])(?:${source || '(?!)'})`, 'i');
}

const guards = new WeakMap<string[], { predicts: RegExp; supposes: RegExp }>();

function guardFor(phrases: string[]) {
  const guard = guards.get(phrases) ?? {
    predicts: patternOf(phrases.filter((phrase) => !phrase.startsWith('!'))),
    supposes: patternOf(
      phrases.filter((phrase) => phrase.startsWith('!')).map((phrase) => `${phrase.slice(1)}(?![a-z])`),
    ),
  };
  guards.set(phrases, guard);
  return guard;
}

/** Whether the text states odds or says how a case will end. A warning of what can happen is no prediction. */
export function isPredictive(text: string, words: Words): boolean {
  const { predicts, supposes } = guardFor(words.explanation.predictions);
  return text.split(SENTENCE_END).some((sentence) => {
    const match = predicts.exec(sentence);
    return ODDS.test(sentence) || (match !== null && !supposes.test(sentence.slice(0, match.index)));
  });
}
