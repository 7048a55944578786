import type { Language } from '@notice/core';
import { useRef } from 'react';
import { loadWording } from '../services/words';
import { usePreferences } from './usePreferences';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Changes the app's language once its words have arrived. Resolves to whether it did. */
export function useLanguageChoice() {
  const { update } = usePreferences();
  const { common } = useWords().words;
  const toast = useToast();
  const latest = useRef<Language>(undefined);

  return async (language: Language) => {
    latest.current = language;
    try {
      await loadWording(language);
    } catch {
      toast(common.languageFailed);
      return false;
    }
    if (latest.current === language) update({ language });
    return latest.current === language;
  };
}
