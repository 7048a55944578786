import { loadWords, type Language, type Words } from '@notice/core';
import type english from '../../locales/en';

/** Every sentence of the screens, in one language. English defines the keys. */
export type AppWords = typeof english;

export interface Wording {
  language: Language;
  words: AppWords;
  /** Explanations, rights, month names: what core's functions take. */
  core: Words;
}

// One import a language, so that the web app fetches only the one in use.
const LOADERS: Partial<Record<Language, () => Promise<{ default: AppWords }>>> = {
  fr: () => import('../../locales/fr'),
  vi: () => import('../../locales/vi'),
  pt: () => import('../../locales/pt'),
  uk: () => import('../../locales/uk'),
  ru: () => import('../../locales/ru'),
  zh: () => import('../../locales/zh'),
  fa: () => import('../../locales/fa'),
  ar: () => import('../../locales/ar'),
  bn: () => import('../../locales/bn'),
  hi: () => import('../../locales/hi'),
  ht: () => import('../../locales/ht'),
  es: () => import('../../locales/es'),
};

export async function loadWording(language: Language): Promise<Wording> {
  const loadAppWords = LOADERS[language] ?? (() => import('../../locales/en'));
  const [app, core] = await Promise.all([loadAppWords(), loadWords(language)]);
  return { language, words: app.default, core };
}
