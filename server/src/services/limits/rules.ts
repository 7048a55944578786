import type { Rule } from './index';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** Limits for one address leave room for a legal clinic or a shelter, where everyone shares it. */
export const RULES = {
  explainByAddress: { name: 'explain', max: 1500, seconds: 10 * MINUTE },
  chatByAddress: { name: 'chat', max: 6000, seconds: 10 * MINUTE },
  signUpByAddress: { name: 'sign-up', max: 300, seconds: HOUR },
  signInByAddress: { name: 'sign-in', max: 600, seconds: 10 * MINUTE },
  /** Counted with the address, so that a stranger's guesses do not lock the owner out. */
  guessesByNameAndAddress: { name: 'guesses-here', max: 10, seconds: 15 * MINUTE },
  guessesByName: { name: 'guesses', max: 100, seconds: HOUR },
  purchasesByUser: { name: 'purchases', max: 60, seconds: HOUR },
  pagesByUser: { name: 'pages', max: 3000, seconds: HOUR },
} satisfies Record<string, Rule>;
