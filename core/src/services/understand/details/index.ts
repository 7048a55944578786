import { cue } from '../../../utils/cue';
import { type Facts, MOST_QUOTED } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import type { Letter } from '../layout/letter';
import { feeOf } from './fee';
import { evidenceAsked, itemsToBring } from './items';
import { mediumOf, placeOf } from './place';
import { reasonOf } from './reason';
import { termsOf } from './terms';

const ASKS_FOR_EVIDENCE: KindId[] = ['uscis-rfe', 'uscis-naturalization-results', 'visa-refusal-221g'];
const GIVES_A_REASON: KindId[] = [
  'uscis-denial',
  'uscis-rejection',
  'uscis-revocation',
  'uscis-intent-to-deny',
  'uscis-intent-to-revoke',
  'asylum-referral',
  'court-filing-rejected',
  'visa-refusal',
];
const REMOVAL = cue('removal|removed from the united states|deportation|deported');

/** What makes the explanation about this letter and no other. */
export function detailsOf(letter: Letter, kind: KindId, hasEvent: boolean) {
  return {
    place: hasEvent ? placeOf(letter) : undefined,
    medium: hasEvent ? mediumOf(letter) : undefined,
    bring: hasEvent ? itemsToBring(letter) : [],
    evidence: ASKS_FOR_EVIDENCE.includes(kind) ? evidenceAsked(letter) : [],
    reason: GIVES_A_REASON.includes(kind) ? reasonOf(letter) : undefined,
    fee: feeOf(letter, kind),
    terms: termsOf(letter),
    mentionsRemoval: letter.find(REMOVAL).some(({ passage }) => !passage.isSmallPrint) || undefined,
    lines: letter.passages
      .filter(({ isProse, isItem }) => isProse || isItem)
      .slice(0, MOST_QUOTED.lines)
      .map(({ text, page }) => ({ text: text.slice(0, MOST_QUOTED.lineLength), page })),
  } satisfies Partial<Facts>;
}
