import type english from '../../locales/en';
import type { Language } from '../utils/languages';

/** Every sentence that core can say, in one language. English defines the keys. */
export type Words = typeof english;

// One import a language, so that the web app fetches only the one in use.
const LOADERS: Record<Language, () => Promise<{ default: Words }>> = {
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

export const loadWords = async (language: Language): Promise<Words> => (await LOADERS[language]()).default;
