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
const LOADERS: Record<Language, () => Promise<{ default: AppWords }>> = {
  en: () => import('../../locales/en'),
  es: () => import('../../locales/es'),
  ht: () => import('../../locales/ht'),
  zh: () => import('../../locales/zh'),
  vi: () => import('../../locales/vi'),
  ar: () => import('../../locales/ar'),
  fa: () => import('../../locales/fa'),
  fr: () => import('../../locales/fr'),
  pt: () => import('../../locales/pt'),
  ru: () => import('../../locales/ru'),
  uk: () => import('../../locales/uk'),
  hi: () => import('../../locales/hi'),
  pa: () => import('../../locales/pa'),
  bn: () => import('../../locales/bn'),
};

export async function loadWording(language: Language): Promise<Wording> {
  const [app, core] = await Promise.all([LOADERS[language](), loadWords(language)]);
  return { language, words: app.default, core };
}
