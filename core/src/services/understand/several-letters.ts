import type { KindId } from '../../utils/kinds';
import { aNumbersOf, differsClearly } from './details/numbers';
import { cluesOf } from './kind/clues';
import { recognise } from './kind';
import { KIND_CUES } from './kind/cues';
import { senderOf } from './kind/sender';
import { layOut, type Page } from './layout/letter';

/** Whether the pages are of different letters: each is plainly a kind of its own, or they are about different people. */
export function areSeveralLetters(pages: Page[]): boolean {
  if (pages.length < 2) return false;
  const headed = pages.map((page) => layOut([page])).filter((letter) => senderOf(letter).isOnLetterhead);
  if (headed.length < 2) return false;
  const fronts = headed.flatMap((letter) => {
    const { kind, doubt } = recognise(letter, cluesOf(letter));
    return doubt ? [] : [{ kind, people: aNumbersOf(letter) }];
  });
  return fronts.some((a, i) =>
    fronts.slice(i + 1).some((b) => !belongTogether(a.kind, b.kind) || areStrangers(a.people, b.people)),
  );
}

/** A referral comes with its Notice to Appear, and an appeal decision with the order that was appealed. */
const ENCLOSURES: Partial<Record<KindId, RegExp>> = {
  'asylum-referral': /^notice-to-appear$/,
  'asylum-approval': /^cbp-i94$/,
  'bia-decision': /^court-/,
  'uscis-naturalization-results': /^uscis-rfe$/,
};

const belongTogether = (first: KindId, later: KindId) =>
  first === later ||
  KIND_CUES[first]?.extends === later ||
  KIND_CUES[later]?.extends === first ||
  ENCLOSURES[first]?.test(later);

const areStrangers = (a: string[], b: string[]) =>
  a.length > 0 && b.length > 0 && a.every((one) => b.every((other) => differsClearly(one, other)));
