import type { Replies } from '../letter';
import { keyDate } from './dates';
import { about, howToContact } from './letter-itself';

// Life around the letter.

export const AROUND = {
  moving: ({ office, say: { moving } }) => ({
    parts: [
      moving.post,
      ...(office === 'court' ? [moving.court, moving.sameCourt, moving.uscis] : [moving.uscis, moving.court]),
      moving.ice,
    ],
    links: ['court-address', 'uscis-address'],
  }),
  findLawyer: ({ say }) => ({ parts: [say.lawyer.find, say.lawyer.right], links: ['pro-bono'] }),
  noLawyer: ({ say, explanation }) => ({
    parts: [
      explanation.keyDates.some(({ kind }) => kind === 'hearing') && say.lawyer.court,
      say.lawyer.right,
      say.lawyer.find,
    ],
    links: ['pro-bono'],
  }),
  familyPlan: ({ say }) => ({ parts: [say.family.plan, say.legalHelp], links: ['pro-bono'] }),
  scam: (letter) => ({
    parts: [letter.say.scam, letter.say.cost.safe, howToContact(letter)],
    links: ['scams', 'report-fraud'],
  }),
  door: ({ say }) => ({ parts: [say.door, say.rights], links: ['pro-bono'] }),
  rights: ({ say }) => ({ parts: [say.rights, say.refuse.sign], links: ['pro-bono'] }),
  detained: ({ say }) => ({ parts: [say.detained], links: ['ice-locator', 'pro-bono'] }),
  work: ({ say }) => ({ parts: [say.work, say.legalHelp], links: ['work-permit'] }),
  travel: ({ say }) => ({ parts: [say.travel], links: ['pro-bono'] }),
  appeal: (letter) => ({ parts: [letter.say.appeal, ...keyDate(letter)], links: ['pro-bono'] }),
  fear: ({ say }) => ({ parts: [say.fear, say.legalHelp], links: ['pro-bono'] }),
  worried: (letter) => ({
    parts: [letter.say.worried, ...keyDate(letter), ...letter.explanation.nextSteps],
    links: ['pro-bono'],
  }),
  app: ({ say }) => ({ parts: [say.app] }),
  hello: (letter) => ({ parts: [letter.say.hello, about(letter)] }),
} satisfies Replies;
