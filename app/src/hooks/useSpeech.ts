import type { Language } from '@notice/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { findVoice, speak, stopSpeaking } from '../services/speech';
import { useWords } from './useWords';

/** Reads aloud in the language in use, unless told another. Leaving the screen, locking it or changing language stops the voice. */
export function useSpeech(spoken?: Language) {
  const chosen = useWords().language;
  const language = spoken ?? chosen;
  const [state, setState] = useState<'silent' | 'speaking' | 'no-voice'>('silent');
  const turn = useRef(0);

  const stop = useCallback(() => {
    turn.current++;
    stopSpeaking();
    setState('silent');
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));
  useEffect(() => stop, [stop, language]);

  async function start(passages: string[]) {
    const mine = ++turn.current;
    const voice = await findVoice(language);
    if (mine !== turn.current) return;
    setState(voice ? 'speaking' : 'no-voice');
    if (voice) speak(passages, voice, () => mine === turn.current && setState('silent'));
  }

  return { state, start, stop };
}
