import type { Letter } from '../layout/letter';
import { statementsOf } from '../statements';
import type { Clues } from './clues';
import { KIND_CUES, type KindCues } from './cues';
import { headingsOf, titleStrength } from './headings';
import { senderFit } from './sender';

export interface Score {
  id: string;
  points: number;
  /** The letter states, outside its small print, what this kind states. */
  isStated: boolean;
  titled: number;
}

const POINTS = { title: 7, form: 5, application: 3, statement: 4, furtherStatement: 1.5, hint: 0.7 };
const SENDER_POINTS = { same: 2, possible: 0.5, other: -6 };
const SMALL_PRINT_SHARE = 0.3;
const MOST_HINTS = 3;
/** What a kind must show of its own to take over the evidence of the kind that it extends. */
const OWN_TO_EXTEND = 2.5;

/** The Board or the visa center sends a handful of kinds, so its letterhead says more than that of USCIS. */
const hasFewKinds = ({ senders }: KindCues) =>
  Object.values(KIND_CUES).filter((other) => other.senders[0] === senders[0]).length <= 5;

/** The evidence for every kind, the best first. */
export function scoreKinds(letter: Letter, clues: Clues): Score[] {
  const headings = headingsOf(letter);
  const own = new Map(
    Object.entries(KIND_CUES).map(([id, cues]) => {
      const fit = senderFit(clues.sender, cues.senders);
      const titled = titleStrength(cues.titles, headings);
      const stated = statementPoints(letter, cues);
      const hints = cues.hints.filter((hint) => letter.find(hint).some(({ passage }) => !passage.isSmallPrint));
      const points =
        titled * POINTS.title +
        stated +
        Math.min(MOST_HINTS, hints.length) * POINTS.hint +
        (cues.forms.some((form) => clues.forms.includes(form)) ? POINTS.form : 0) +
        (cues.applications.includes(clues.application ?? '') ? POINTS.application : 0);
      return [
        id,
        {
          points,
          titled,
          isStated: stated >= POINTS.statement,
          sender: cues.senders.length ? SENDER_POINTS[fit] + (fit === 'same' && hasFewKinds(cues) ? 1 : 0) : 0,
        },
      ];
    }),
  );
  return [...own]
    .map(([id, { points, titled, isStated, sender }]) => {
      const broader = points >= OWN_TO_EXTEND ? own.get(KIND_CUES[id]?.extends ?? '') : undefined;
      return { id, points: points && points + (broader?.points ?? 0) + sender, titled, isStated };
    })
    .sort((a, b) => b.points - a.points);
}

function statementPoints(letter: Letter, { says }: KindCues): number {
  const shares = says
    .map((statement) =>
      Math.max(
        0,
        ...statementsOf(letter, statement).map(({ passage }) => (passage.isSmallPrint ? SMALL_PRINT_SHARE : 1)),
      ),
    )
    .sort((a, b) => b - a)
    .slice(0, 3);
  return shares.reduce((sum, share, i) => sum + share * (i ? POINTS.furtherStatement : POINTS.statement), 0);
}

export const beats = (a: Score, b: Score) => KIND_CUES[a.id]?.beats.includes(b.id) ?? false;
