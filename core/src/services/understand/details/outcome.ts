import { type Cue, cue } from '../../../utils/cue';
import type { Facts } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import { unique } from '../../../utils/lists';
import { GOVERNMENT_APPEALED } from '../dates/wording';
import type { Letter } from '../layout/letter';
import { statementsOf } from '../statements';

type Outcome = NonNullable<Facts['outcome']>;
type Outcomes = Partial<Record<Outcome, Cue>>;

const IS = '(is|are|will be|be|was) (hereby |summarily |therefore )?';
const APPEAL: Outcomes = {
  dismissed: cue(`(appeal|motion) ~ ${IS}(dismissed|denied)`, 'board affirms'),
  sustained: cue(`(appeal|motion) ~ ${IS}(sustained|granted)`),
  remanded: cue(`${IS}remanded`),
  rejected: cue(`appeal ~ ${IS}rejected`),
};
const OUTCOMES: Partial<Record<KindId, Outcomes>> = {
  'uscis-appeal-decision': APPEAL,
  'bia-decision': APPEAL,
  'court-case-closed': { terminated: cue(`${IS}(terminated|dismissed)`), paused: cue(`${IS}administratively closed`) },
  'court-venue-change': { granted: cue(`${IS}(granted|changed|transferred)`), denied: cue(`${IS}denied`) },
  'fear-decision': {
    positive: cue(
      'you (have|do have|have established|established) a (credible|reasonable) fear',
      'positive (credible|reasonable) fear',
    ),
    negative: cue(
      '(do not have|have not established|did not establish) a (credible|reasonable) fear',
      'negative (credible|reasonable) fear',
    ),
  },
};
const ORDER = cue('^(further )?orders?', 'it is (hereby |therefore )?ordered');

/** The result, only where the letter's final order gives exactly one. Its history tells of other results. */
export function outcomeOf(letter: Letter, kind: KindId): Outcome | undefined {
  const outcomes = OUTCOMES[kind] ?? {};
  // When the government appealed, "dismissed" is the holder's win: the word alone would mislead.
  if (outcomes === APPEAL && letter.find(GOVERNMENT_APPEALED).length) return undefined;
  const orders = letter.find(ORDER).filter(({ passage, start, end }) => !/[a-z]/.test(passage.text.slice(start, end)));
  const from = (orders.findLast(({ passage }) => !/^further/i.test(passage.text)) ?? orders[0])?.passage.index ?? 0;
  const stated = unique(
    (Object.entries(outcomes) as [Outcome, Cue][])
      .filter(([, statement]) =>
        statementsOf(letter, statement).some(({ passage }) => passage.index >= from && !passage.isSmallPrint),
      )
      .map(([outcome]) => outcome),
  ).filter((outcome, _, all) => outcome !== 'sustained' || !all.includes('remanded'));
  return stated.length === 1 ? stated[0] : undefined;
}
