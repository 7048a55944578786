import type { Authenticator } from './types';

/** A browser has no passcode to ask for, so there the lock is always a PIN. */
export const authenticator: Authenticator = {
  isAvailable: async () => false,
  authenticate: async () => 'cancelled',
  setShielded: async () => {},
};
