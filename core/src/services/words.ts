import type english from '../../locales/en';
import type { Language } from '../utils/languages';

/** Every sentence that core can say, in one language. English defines the keys. */
export type Words = typeof english;

// One import a language, so that the web app fetches only the one in use.
const LOADERS: Partial<Record<Language, () => Promise<{ default: Words }>>> = {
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

export const loadWords = async (language: Language): Promise<Words> =>
  (await (LOADERS[language] ?? (() => import('../../locales/en')))()).default;
