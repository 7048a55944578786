import { isRightToLeft } from '@notice/core';
import { createContext, useContext } from 'react';
import type { AppWords, Wording } from '../services/words';

export type { AppWords, Wording };

export const WordingContext = createContext<Wording | undefined>(undefined);

/** The words of the chosen language: `words` for the screens, `core` for core's functions. */
export function useWords() {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('useWords needs a WordingContext');
  return { ...wording, direction: isRightToLeft(wording.language) ? ('rtl' as const) : ('ltr' as const) };
}
