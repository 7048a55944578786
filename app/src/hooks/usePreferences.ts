import { useSyncExternalStore } from 'react';
import { getPreferences, updatePreferences, watchPreferences } from '../services/preferences';

/** The chosen language and whether the disclaimer was accepted. Readable while the app is locked. */
export function usePreferences() {
  return { ...useSyncExternalStore(watchPreferences, getPreferences), update: updatePreferences };
}
