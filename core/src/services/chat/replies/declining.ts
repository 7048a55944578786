import type { Replies } from '../letter';
import { keyDate } from './dates';
import { caseNumbers, howToContact } from './letter-itself';

// What we will not do, each with something useful in its place.

export const DECLINING = {
  predict: (letter) => ({
    parts: [letter.say.refuse.prediction, letter.say.legalHelp, ...keyDate(letter)],
    links: ['pro-bono'],
  }),
  arrest: ({ say }) => ({ parts: [say.refuse.prediction, say.refuse.arrest], links: ['pro-bono'] }),
  waiting: (letter) => ({ parts: [letter.say.refuse.waiting, ...keyDate(letter)], links: [letter.checker] }),
  status: (letter) => ({
    parts: [letter.say.refuse.status, howToContact(letter), caseNumbers(letter)],
    links: [letter.checker],
  }),
  credentials: ({ say, hadSecret, account }) => ({
    parts: [say.refuse.credentials, hadSecret && say.refuse.removed],
    links: [account],
  }),
  forgot: ({ say, account }) => ({ parts: [say.refuse.forgot, say.refuse.credentials], links: [account] }),
  advice: ({ say }) => ({ parts: [say.refuse.advice, say.legalHelp], links: ['pro-bono'] }),
  draft: ({ say }) => ({ parts: [say.refuse.draft, say.legalHelp], links: ['pro-bono'] }),
  sign: ({ say }) => ({ parts: [say.refuse.advice, say.refuse.sign], links: ['pro-bono'] }),
  offTopic: ({ say }) => ({ parts: [say.refuse.unknown, say.hello] }),
} satisfies Replies;
