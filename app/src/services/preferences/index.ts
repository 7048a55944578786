import { LANGUAGES, type Language } from '@notice/core';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { readSaved, writeSaved } from './disk';

// These stay outside the vault: the rights guide needs the language even when the vault cannot be opened.

const schema = z.object({ version: z.literal(1), language: z.enum(LANGUAGES), disclaimerAccepted: z.boolean() });
export type Preferences = z.infer<typeof schema>;

function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => (languageCode === 'prs' ? 'fa' : languageCode));
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

function load(): Preferences {
  try {
    return schema.parse(JSON.parse(readSaved() ?? ''));
  } catch {
    return { version: 1, language: deviceLanguage(), disclaimerAccepted: false };
  }
}

let current: Preferences | undefined;
const listeners = new Set<() => void>();

export const getPreferences = () => (current ??= load());

export function updatePreferences(change: Partial<Omit<Preferences, 'version'>>) {
  current = { ...getPreferences(), ...change };
  listeners.forEach((listener) => listener());
  try {
    writeSaved(JSON.stringify(current));
  } catch {
    // With storage full or blocked, the choice holds until the app closes and is then asked for again.
  }
}

export function watchPreferences(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
