import type { Facts } from '../../utils/facts';
import { fill } from '../../utils/fill';
import type { Words } from '../words';
import type { Explanation } from './explanation';

const UNCERTAIN_BELOW = 0.6;

/** A scam borrows a real letter's title, so choosing that title as its kind proves nothing. */
export const isRenamedScam = ({ kind, kindChosenByUser, scamSigns }: Facts) =>
  !!kindChosenByUser && kind !== 'suspected-scam' && scamSigns.length > 0;

export const isUncertain = (facts: Facts) =>
  facts.confidence < UNCERTAIN_BELOW || facts.doubts.length > 0 || isRenamedScam(facts);

export function warningOf(facts: Facts, { explanation, kinds }: Words): Explanation['warning'] {
  if (!isUncertain(facts)) return undefined;
  const reasons = facts.doubts
    // Its remedy is to go by the letter's title.
    .filter(({ reason }) => reason !== 'kind-unsure' || facts.kind !== 'suspected-scam')
    .map(({ reason, page, spot }) => ({
      reason,
      text: fill(explanation.doubts[reason], { page: page ?? 1 }),
      page: spot?.page ?? page,
      crop: spot?.crop,
    }));
  const { summary, action } = kinds['suspected-scam'];
  const ofScam = isRenamedScam(facts) ? [summary, action] : [];
  return {
    text: explanation.warning,
    reasons: [...ofScam.map((text) => ({ reason: 'kind-unsure' as const, text })), ...reasons],
  };
}
