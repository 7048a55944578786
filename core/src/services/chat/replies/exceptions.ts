import type { KindId } from '../../../utils/kinds';
import type { Draft, Letter } from '../letter';
import type { Topic } from '../topics';
import { ATTENDING } from './attending';
import { allDates } from './dates';

// Where a topic's usual reply would mislead, the letter's own explanation is given in its place.

/** These replies take the letter for a real notice, and tell the holder to obey it or to ask its sender. */
const OBEYING = [...(Object.keys(ATTENDING) as Topic[]), 'mistake', 'lost', 'contact'] as const;

const MISLEADING: Partial<Record<KindId, readonly Topic[]>> = {
  'suspected-scam': [...OBEYING, 'real'],
  'not-a-notice': OBEYING,
  unreadable: OBEYING,
  // These letters themselves decide whether the holder may work, or has to travel.
  'uscis-approval': ['work'],
  'asylum-approval': ['work', 'travel'],
  'court-relief-granted': ['work'],
  'parole-termination': ['work'],
  'court-voluntary-departure': ['travel'],
};

export function exceptionFor(topic: Topic, letter: Letter): Draft | undefined {
  if (!MISLEADING[letter.facts.kind]?.includes(topic)) return undefined;
  const { summary, whyItMatters, nextSteps, keyDates } = letter.explanation;
  return { parts: [summary, whyItMatters, ...nextSteps, ...(keyDates.length ? allDates(letter) : [])] };
}
