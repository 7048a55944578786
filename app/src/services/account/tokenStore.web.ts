import type { tokenStore as phoneStore } from './tokenStore';

const NAME = 'session';

/** A browser has no keychain. Only this origin's scripts can read this, and its policy allows no others. */
export const tokenStore: typeof phoneStore = {
  read: async () => localStorage.getItem(NAME),
  write: async (value) => localStorage.setItem(NAME, value),
  clear: async () => localStorage.removeItem(NAME),
};
