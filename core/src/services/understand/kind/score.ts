import type { Hit, Letter } from '../layout/letter';
import { isEarlierRuling, statementsOf } from '../statements';
import type { Clues } from './clues';
import { KIND_CUES, type KindCues } from './cues';
import { type Heading, headingsOf, titleStrength } from './headings';
import { likenessOf } from './likeness';
import { senderFit } from './sender';

export interface Score {
  id: string;
  points: number;
  /** The letter states, outside its small print, what this kind states. */
  isStated: boolean;
  titled: number;
  /** A title, form number or statement names the kind; the rest is only resemblance. */
  isNamed: boolean;
}

const POINTS = { title: 7, form: 5, application: 3, statement: 4, furtherStatement: 1.5, hint: 0.7, likeness: 4.5 };
/** A letter this like a kind's examples gets all the points for likeness, unless it is more like another's. */
const PLAIN_LIKENESS = 0.16;
const SENDER_POINTS = { same: 2, possible: 0.5, other: -8 };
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
  const own = new Map(Object.entries(KIND_CUES).map(([id, cues]) => [id, ownEvidence(letter, cues, headings, clues)]));
  const likeness = likenessOf(letter);
  const fits = (id: string) => !KIND_CUES[id] || senderPoints(KIND_CUES[id], clues) >= 0;
  const likest = Math.max(PLAIN_LIKENESS, ...[...likeness].map(([id, value]) => (fits(id) ? value : 0)));

  return [...own]
    .filter(([, { cues }]) => !statementsOf(letter, cues.unless).length)
    .map(([id, { cues, points, titled, isStated, isNamed }]) => {
      const broader = own.get(cues.extends ?? '');
      // The outcomes of one form share nearly all their words, so likeness only backs one that the letter names.
      const counts = isNamed || !broader || cues.applications.length > 0;
      const like = counts ? POINTS.likeness * Math.min(1, (likeness.get(id) ?? 0) / likest) ** 3 : 0;
      // An I-589 makes a receipt an asylum receipt, but by itself makes nothing.
      const isNarrowed =
        cues.applications.includes(clues.application ?? '') && (broader?.points ?? 0) + like >= POINTS.statement;
      const total = points + like + (isNarrowed ? POINTS.application : 0);
      const isForAnother =
        cues.applications.length > 0 &&
        !titled &&
        !cues.applications.includes(clues.application ?? cues.applications[0] ?? '');
      const inherited = total >= OWN_TO_EXTEND ? (broader?.points ?? 0) : 0;
      return {
        id,
        points: total < 0.5 || isForAnother ? 0 : total + inherited + senderPoints(cues, clues),
        titled,
        isStated,
        isNamed: isNamed || (isNarrowed && (broader?.isNamed ?? false)),
      };
    })
    .sort((a, b) => b.points - a.points);
}

function ownEvidence(letter: Letter, cues: KindCues, headings: Heading[], { forms }: Clues) {
  const titled = titleStrength(cues.titles, headings);
  const stated = Math.max(statementPoints(letter, cues), isCalledBy(letter, cues) ? POINTS.statement : 0);
  const hints = cues.hints.filter((hint) => letter.find(hint).some(({ passage }) => !passage.isSmallPrint));
  const hasForm = cues.forms.some((form) => forms.includes(form));
  const isStated = stated >= POINTS.statement;
  const points =
    titled * POINTS.title + stated + Math.min(MOST_HINTS, hints.length) * POINTS.hint + (hasForm ? POINTS.form : 0);
  return { cues, points, titled, isStated, isNamed: isStated || titled > 0 || hasForm };
}

const isCalledBy = (letter: Letter, { word }: KindCues) =>
  word !== undefined &&
  letter
    .find(word)
    .some(
      ({ passage: { text, isProse, isSmallPrint }, start, end }) =>
        !isSmallPrint && (!isProse || /(?:[A-Z].?){4}/.test(text.slice(start, end)) || /\d:\d\d/.test(text)),
    );

function senderPoints(cues: KindCues, { sender }: Clues): number {
  if (!cues.senders.length) return 0;
  const fit = senderFit(sender, cues.senders);
  return SENDER_POINTS[fit] + (fit === 'same' && hasFewKinds(cues) ? 1 : 0);
}

function statementPoints(letter: Letter, { says, extends: family }: KindCues): number {
  const isOwn = (hit: Hit) => family !== 'court-order-unclear' || !isEarlierRuling(hit);
  const shares = says
    .map((statement) =>
      Math.max(
        0,
        ...statementsOf(letter, statement)
          .filter(isOwn)
          .map(({ passage }) => (passage.isSmallPrint ? SMALL_PRINT_SHARE : 1)),
      ),
    )
    .sort((a, b) => b - a)
    .slice(0, 3);
  return shares.reduce((sum, share, i) => sum + share * (i ? POINTS.furtherStatement : POINTS.statement), 0);
}

export const beats = (a: Score, b: Score) => KIND_CUES[a.id]?.beats.includes(b.id) ?? false;
