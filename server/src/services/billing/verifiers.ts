import type { Outgoing } from '../../utils/outgoing';
import type { Settings } from '../../utils/settings';
import { localVerifier } from './local';
import type { Verifiers } from './types';

/** A store with no settings has no verifier: its code is not loaded and it is never contacted. */
export async function createVerifiers(
  { appStore, googlePlay, localBilling }: Settings,
  send: Outgoing,
): Promise<Verifiers> {
  return {
    ...(appStore && { 'app-store': (await import('./app-store')).appStoreVerifier(appStore, send) }),
    ...(googlePlay && { 'google-play': (await import('./google-play')).googlePlayVerifier(googlePlay, send) }),
    ...(localBilling && { local: localVerifier }),
  };
}
