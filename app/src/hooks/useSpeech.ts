import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { findVoice, speak, stopSpeaking } from '../services/speech';
import { useWords } from './useWords';

/** Reads aloud in the language in use. Leaving the screen, locking it or changing language stops the voice. */
export function useSpeech() {
  const { language } = useWords();
  const [state, setState] = useState<'silent' | 'speaking' | 'no-voice'>('silent');
  const turn = useRef(0);

  const stop = useCallback(() => {
    turn.current++;
    stopSpeaking();
    setState('silent');
  }, []);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new language must run the clean-up too
  useFocusEffect(useCallback(() => stop, [stop, language]));

  async function start(passages: string[]) {
    const mine = ++turn.current;
    const voice = await findVoice(language);
    if (mine !== turn.current) return;
    setState(voice ? 'speaking' : 'no-voice');
    if (voice) speak(passages, voice, () => mine === turn.current && setState('silent'));
  }

  return { state, start, stop };
}
