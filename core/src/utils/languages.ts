export const LANGUAGES = ['en', 'es', 'ht', 'ar', 'zh', 'pt', 'fr', 'ru', 'uk', 'vi', 'hi', 'pa', 'bn', 'fa'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language as its own readers write it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ht: 'Kreyòl ayisyen',
  ar: 'العربية',
  zh: '简体中文',
  pt: 'Português',
  fr: 'Français',
  ru: 'Русский',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  hi: 'हिन्दी',
  pa: 'ਪੰਜਾਬੀ',
  bn: 'বাংলা',
  fa: 'دری',
};

export const isRightToLeft = (language: Language) => language === 'ar' || language === 'fa';
