import { isRightToLeft } from '@notice/core';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { loadFont } from '../services/fonts';
import { loadWording, type Wording } from '../services/words';
import { scriptOf } from '../utils/tokens';
import { usePreferences } from './usePreferences';

/** Loads the chosen language for the whole app. The one before it stays until it has arrived. */
export function useChosenWording() {
  const { language } = usePreferences();
  const [wording, setWording] = useState<Wording>();

  useEffect(() => {
    let wanted = true;
    loadFont(scriptOf(language));
    // English is better than a blank screen when a browser has lost its copy of the language and is offline.
    void loadWording(language)
      .catch(() => loadWording('en'))
      .then((loaded) => wanted && setWording(loaded));
    return () => {
      wanted = false;
    };
  }, [language]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !wording) return;
    document.documentElement.lang = wording.language;
    document.documentElement.dir = isRightToLeft(wording.language) ? 'rtl' : 'ltr';
  }, [wording]);

  return wording;
}
