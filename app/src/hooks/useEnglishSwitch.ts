import { useCallback, useState } from 'react';
import { loadFont } from '../services/fonts';
import { loadWording } from '../services/words';
import { useLoaded } from './useLoaded';
import { useWords } from './useWords';

/** Shows one screen in English, for a helper or a lawyer. English is loaded ahead, so the switch works offline. */
export function useEnglishSwitch() {
  const chosen = useWords();
  const [on, setOn] = useState(false);
  const english = useLoaded(
    useCallback(() => {
      loadFont('european');
      return loadWording('en');
    }, []),
  ).value;
  const available = chosen.language !== 'en' && !!english;
  return { available, on: available && on, wording: available && on ? english : chosen, toggle: () => setOn(!on) };
}
