import { cue, lastCue } from '../../../utils/cue';
import type { Facts } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import type { Letter } from '../layout/letter';
import { neighbour } from '../layout/neighbours';
import { sliceStrand, weakestOf } from '../layout/strand';
import { isConditional } from '../statements';

const AMOUNT = /\$ ?\d{1,3}(?:,?\d{3})*(?:\.\d\d)?(?!\d)/g;
const STATUS = {
  paid: cue('(amount|fees?|payment|total) (received|collected|paid)', '(received|collected) (your|a) (fee|payment) of'),
  due: cue(
    '(amount|fee|balance|total|penalty) (due|owed)',
    '(must|to) pay',
    '(fee|fine|penalty|bond) (of|in the amount of|is)',
    'total (civil )?(penalty|fine)',
  ),
};
/** On these a plain "Amount" is what is owed. */
const BILLS: KindId[] = ['asylum-annual-fee', 'civil-fine'];
const SURE = 0.8;

/** The sum that the letter says was paid or is owed. A rate, a range or what could be charged is neither. */
export function feeOf(letter: Letter, kind: KindId): Facts['fee'] {
  for (const passage of letter.passages) {
    if (passage.isSmallPrint || isConditional(passage.text)) continue;
    for (const match of passage.text.matchAll(AMOUNT)) {
      const end = match.index + match[0].length;
      const before = passage.text.slice(0, match.index);
      const isRate =
        /^ ?(?:per|a|for each|each) day|^ (?:and|to) \$/i.test(passage.text.slice(end)) ||
        /\b(?:between|up to|than)\b/i.test(before.slice(-25));
      if (isRate || !/[1-9]/.test(match[0]) || weakestOf(sliceStrand(passage, match.index, end)) < SURE) continue;
      const labels = before
        ? [before]
        : (['above', 'left'] as const).map((side) => neighbour(letter, passage, side)?.text ?? '');
      const isBill = BILLS.includes(kind) && labels.some((label) => /^(?:amount|fee|total)\W*$/i.test(label));
      const status = isBill ? 'due' : labels.map((label) => lastCue(STATUS, label)).find(Boolean);
      if (status) return { amount: match[0].replace(' ', ''), status };
    }
  }
  return undefined;
}
