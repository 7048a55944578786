import { fill } from '../../../utils/fill';
import type { KindId } from '../../../utils/kinds';
import { PHONE_LINES } from '../../links';
import { termsIn } from '../glossary';
import type { Letter, Replies } from '../letter';
import { matchingLines } from '../quotes';
import { keyDate } from './dates';

// What the letter is and what it says.

const HARD_WORDS_SHOWN = 5;

/** Letters that are, or can follow from, an order of removal. */
const MAY_ORDER_REMOVAL: KindId[] = [
  'expedited-removal',
  'reinstated-removal',
  'civil-fine',
  'fear-interview',
  'fear-decision',
  'ice-supervision',
  'ice-warrant',
  'ice-detainer',
  'ice-surrender',
  'ice-bond-demand',
  'ice-call-in',
  'court-removal-order',
  'court-absentia-order',
  'court-voluntary-departure',
  'court-relief-granted',
  'court-order-unclear',
  'bia-receipt',
  'bia-briefing-schedule',
  'bia-decision',
];
const UNPLACED: KindId[] = ['unknown-notice', 'not-a-notice', 'unreadable', 'suspected-scam'];

export function howToContact({ office, say }: Letter): string {
  return office === 'court' || office === 'uscis'
    ? fill(say.contact[office], { phone: PHONE_LINES[office] })
    : say.contact.other;
}

export const about = ({ say, explanation }: Letter) => fill(say.about, { title: explanation.title });

/** "Not an order" is said only of a letter that we are sure of. */
function isItAnOrder({ facts, say, explanation }: Letter): string {
  if (MAY_ORDER_REMOVAL.includes(facts.kind)) return say.order.askLawyer;
  return explanation.uncertain || UNPLACED.includes(facts.kind) ? say.order.unknown : say.order.notOne;
}

export function caseNumbers({ facts, say }: Letter): string {
  if (facts.kind === 'suspected-scam') return '';
  return [
    ...facts.receiptNumbers
      .filter((number) => /^[A-Z]{3}\d{10}$/.test(number))
      .map((number) => fill(say.numbers.receipt, { number })),
    ...facts.aNumbers.filter((number) => /^\d{9}$/.test(number)).map((number) => fill(say.numbers.aNumber, { number })),
  ].join('\n');
}

const defined = ({ term, meaning }: { term: string; meaning: string }) => `“${term}”\n${meaning}`;

const quoteOnTheSubject = ({ quote, question, facts }: Letter) => quote(matchingLines(question, facts.lines));

export const LETTER_ITSELF = {
  summary: (letter) => ({
    parts: [about(letter), letter.explanation.summary, letter.explanation.whyItMatters, ...keyDate(letter)],
  }),
  why: ({ facts, explanation, quote }) => ({ parts: [explanation.summary, facts.reason && quote([facts.reason])] }),
  next: (letter) => ({ parts: [...letter.explanation.nextSteps, ...keyDate(letter)] }),
  order: (letter) => ({ parts: [isItAnOrder(letter), letter.explanation.summary], links: ['pro-bono'] }),
  sender: (letter) => ({
    parts: [about(letter), letter.explanation.sender ?? letter.say.order.unknown, quoteOnTheSubject(letter)],
  }),
  contact: (letter) => ({ parts: [howToContact(letter)], links: [letter.contact] }),
  numbers: (letter) => ({ parts: [caseNumbers(letter) || letter.say.numbers.notFound], links: [letter.checker] }),
  real: (letter) => ({ parts: [letter.say.real, howToContact(letter)], links: [letter.checker, 'scams'] }),
  mistake: (letter) => ({ parts: [letter.say.mistake, ...keyDate(letter)], links: [letter.contact] }),
  lost: (letter) => ({ parts: [letter.say.lost, ...keyDate(letter)], links: [letter.contact] }),
  cost({ facts, say, quoted }) {
    if (facts.kind === 'suspected-scam') return { parts: [say.cost.safe] };
    const amount = quoted(facts.fee?.amount);
    const found = facts.fee && amount ? fill(say.cost[facts.fee.status], { amount }) : say.cost.notFound;
    return { parts: [found, say.cost.safe, facts.fee?.status !== 'paid' && say.cost.waiver] };
  },
  word(letter) {
    const { question, words, explanation, say } = letter;
    const named = termsIn(question, words);
    if (named.length) return { parts: named.map(defined) };
    // The word may be one of the letter's hard words, typed in another language.
    const parts = [quoteOnTheSubject(letter), ...explanation.terms.slice(0, HARD_WORDS_SHOWN).map(defined)].filter(
      Boolean,
    );
    return parts.length
      ? { parts: [explanation.summary, ...parts] }
      : { kind: 'not-in-notice', parts: [say.refuse.unknown, explanation.summary] };
  },
} satisfies Replies;
