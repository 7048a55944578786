import { isPredictive, type Language, type Words } from '@notice/core';
import { hashesPathOf, hashOf, pathOf, readJson, textsOf } from './files';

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
/** Names that stay as they are in every language. */
const NAMES = /\{\w+\}|Notice Explainer|Plus|PDF|PIN/g;

const found = (text: string, pattern: RegExp) => [...new Set(text.match(pattern))].sort().join();
/** Phone numbers, form numbers and sections of law. */
const NUMBERS = /\d{3}-\d{3}-\d{4}|\b(?:I|N|AR|EOIR)-\d+|\d{3}\([a-z]\)/g;

function faultIn(text: string, english: string, language: Language): string | undefined {
  const script = SCRIPTS[language] ?? 'Latin';
  const letters = english.replace(NAMES, '').match(/\p{L}/gu)?.length ?? 0;
  if (found(text, /\{\w+\}/g) !== found(english, /\{\w+\}/g)) return 'has other placeholders than the English';
  if (found(text, NUMBERS) !== found(english, NUMBERS)) return 'has another phone or form number than the English';
  if (/(?![0-9])\p{Nd}/u.test(text)) return 'has digits other than 0 to 9';
  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (english.match(/\d+/g)?.some((number) => !numbers.includes(number))) return 'lacks a number that the English has';
  if (letters && !new RegExp(`\\p{Script=${script}}`, 'u').test(text)) return `is not in ${script} script`;
  if (new RegExp(`(?![\\p{Script_Extensions=${script}}\\p{Script=Latin}\\p{Script=Common}])\\p{L}`, 'u').test(text))
    return 'has letters of another script';
  return text === english && letters > 20 ? 'is still English' : undefined;
}

/** The keys whose translation is missing, or older than its English. */
export function keysToDo(language: Language): string[] {
  const [texts, hashes] = [textsOf(language), readJson(hashesPathOf(language))];
  return Object.entries(textsOf('en')).flatMap(([key, english]) =>
    texts[key]?.length && hashes[key] === hashOf(english) ? [] : key,
  );
}

export function faultsOf(language: Language): string[] {
  const [english, texts] = [textsOf('en'), textsOf(language)];
  const words = { explanation: readJson(pathOf('core/explanation', language)) } as Words;
  const toDo = language === 'en' ? [] : keysToDo(language);
  return [
    ...toDo.map((key) => `${key} is missing, or older than its English`),
    ...Object.entries(texts).flatMap(([key, text]) => {
      const source = english[key];
      if (source === undefined) return `${key} is not in the English`;
      if (typeof text !== 'string' || typeof source !== 'string' || toDo.includes(key)) return [];
      const fault = isPredictive(text, words)
        ? 'predicts an outcome'
        : language !== 'en' && faultIn(text, source, language);
      return fault ? `${key} ${fault}` : [];
    }),
  ];
}
