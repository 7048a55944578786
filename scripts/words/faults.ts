import { createHash } from 'node:crypto';
import { isPredictive, type Language, type Words } from '@notice/core';
import type { Text, Texts } from './tree';

export interface Translation {
  language: Language;
  texts: Texts;
  /** For each key, the hash of the English that it was translated from. */
  hashes: Record<string, string>;
}

const PREDICTIONS = 'core/explanation.predictions';
/** Lists that each language writes for itself, at any length. */
const OWN_LISTS = [PREDICTIONS, 'app/native.voice.phrases'];

const SCRIPTS: Partial<Record<Language, string>> = {
  ar: 'Arabic',
  fa: 'Arabic',
  zh: 'Han',
  ru: 'Cyrillic',
  uk: 'Cyrillic',
  hi: 'Devanagari',
  pa: 'Gurmukhi',
  bn: 'Bengali',
};

const PLACEHOLDER = /\{\w+\}/g;
const PHONE_NUMBER = /(?:1-)?\d{3}-\d{3}-\d{4}/g;
const NUMBER_OR_FORM = /(?:[A-Z]+-)?\d+[A-Z]?/g;
/** What stays in English in every language. */
const NAMES = /\b(?:Notice Explainer|Face ID|Plus|[A-Z]{2,})\b/g;

export const hashOf = (text: Text) => createHash('sha256').update(JSON.stringify(text)).digest('hex').slice(0, 8);

export const isCurrent = (key: string, english: Text, { texts, hashes }: Translation) =>
  texts.has(key) && (key === PREDICTIONS || hashes[key] === hashOf(english));

const found = (text: string, pattern: RegExp) => [...new Set(text.match(pattern))].sort();
const differ = (a: string, b: string, pattern: RegExp) => found(a, pattern).join() !== found(b, pattern).join();

function isUntranslated(english: string, text: string, script: string): boolean {
  const words =
    english
      .replace(PLACEHOLDER, '')
      .replace(NAMES, '')
      .match(/[a-z]{2,}/gi) ?? [];
  // One or two words can be the same in two languages that share an alphabet: "Date", "Page {number}".
  if (script === 'Latin') return text === english && words.length > 2;
  return words.length > 0 && !new RegExp(`\\p{sc=${script}}`, 'u').test(text);
}

function faultOfLine(english: string, text: string, language: Language): string | undefined {
  const script = SCRIPTS[language] ?? 'Latin';
  if (!text.trim()) return 'empty';
  if (differ(english, text, PLACEHOLDER)) return 'changed placeholder';
  if (/(?![0-9])\p{Nd}/u.test(text)) return 'digits other than 0 to 9';
  if (differ(english, text, PHONE_NUMBER)) return 'changed phone number';
  const numbers = found(text, NUMBER_OR_FORM);
  if (found(english, NUMBER_OR_FORM).some((number) => !numbers.includes(number))) return 'changed number';
  if (new RegExp(`(?![\\p{sc=Latin}\\p{sc=Common}\\p{sc=${script}}])\\p{L}`, 'u').test(text)) return 'wrong script';
  return isUntranslated(english, text, script) ? 'still in English' : undefined;
}

/** The guard as the language's own patterns make it, or nothing when they are missing or do not compile. */
function guardOf({ texts }: Translation): ((line: string) => boolean) | undefined {
  const words = { explanation: { predictions: texts.get(PREDICTIONS) } } as Words;
  try {
    isPredictive('', words);
    return (line) => isPredictive(line, words);
  } catch {
    return undefined;
  }
}

function faultOfKey(key: string, english: Text, translation: Translation, predicts: ReturnType<typeof guardOf>) {
  const text = translation.texts.get(key);
  if (text === undefined) return 'missing';
  if (!isCurrent(key, english, translation)) return 'the English has changed since it was translated';
  const [sources, lines] = [[english].flat(), [text].flat()];
  const fits = OWN_LISTS.includes(key) ? lines.length > 0 : lines.length === sources.length;
  if (!fits || typeof text !== typeof english) return 'not the same number of lines';
  if (key === PREDICTIONS) return predicts ? undefined : 'a pattern is not valid';
  if (predicts && lines.some(predicts)) return 'predictive wording';
  return lines
    .map((line, index) => faultOfLine(sources[index] ?? sources[0] ?? '', line, translation.language))
    .find(Boolean);
}

/** Each fault as `key: what is wrong`. */
export function faultsOf(english: Texts, translation: Translation): string[] {
  const predicts = guardOf(translation);
  const extra = [...translation.texts.keys()].filter((key) => !english.has(key));
  return [
    ...[...english].flatMap(([key, text]) => {
      const fault = faultOfKey(key, text, translation, predicts);
      return fault ? `${key}: ${fault}` : [];
    }),
    ...extra.map((key) => `${key}: English has no such key`),
  ];
}
