import type { Language } from '@notice/core';
import * as Speech from 'expo-speech';

/** The regions whose speech is closest to our translations. Cantonese voices cannot read the Mandarin text. */
const PREFERRED: Partial<Record<Language, RegExp>> = { en: /-us/, es: /-(us|mx)/, pt: /-br/, zh: /-cn/ };
const CANTONESE = /^zh-(hk|mo)/;
/** A browser with no voices never answers. */
const VOICES_TIMEOUT_MS = 1500;

type Voice = Speech.Voice & { localService?: boolean };
const tagOf = (voice: Voice) => voice.language.toLowerCase().replaceAll('_', '-');

/** A remote voice would send the letter's words to its maker. Browsers flag one; Android names it "network". */
const staysOnDevice = (voice: Voice) => voice.localService !== false && !/network/i.test(voice.identifier);

export async function findVoice(language: Language): Promise<Voice | undefined> {
  const none = new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), VOICES_TIMEOUT_MS));
  const voices = (await Promise.race([Speech.getAvailableVoicesAsync().catch(() => []), none])).filter(
    (voice) => staysOnDevice(voice) && tagOf(voice).split('-')[0] === language && !CANTONESE.test(tagOf(voice)),
  );
  return voices.find((voice) => PREFERRED[language]?.test(tagOf(voice))) ?? voices[0];
}

/** Each passage is spoken by itself: engines cut long texts short. */
export function speak(passages: string[], voice: Voice, onEnd: () => void) {
  passages.forEach((passage, index) =>
    Speech.speak(passage, {
      voice: voice.identifier,
      language: voice.language,
      rate: 0.95,
      onDone: index === passages.length - 1 ? onEnd : undefined,
      onError: onEnd,
    }),
  );
}

export const stopSpeaking = () => void Speech.stop();
