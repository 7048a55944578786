import { cue } from '../../../utils/cue';
import type { Doubt, Facts } from '../../../utils/facts';
import { KIND_IDS, type KindId } from '../../../utils/kinds';

import type { Letter } from '../layout/letter';
import type { Clues } from './clues';
import { KIND_CUES } from './cues';
import { isCheckBoxOrder, isOnlyOutcome, isOutcome, onlyOrdersAFiling, ORDER, rulesOnAMotion } from './orders';
import { undoesItsKind } from './reversals';
import { scamSignsOf } from './scam';
import { beats, type Score, scoreKinds } from './score';
import { senderFit } from './sender';

export interface Recognition {
  kind: KindId;
  confidence: number;
  doubt?: Doubt['reason'];
  scamSigns: Facts['scamSigns'];
}

/** Fewer points than this name no kind. */
const ENOUGH = 5.5;
/** Fewer points than this, or a smaller lead, name a kind with a warning. */
const SURE = 7.5;
const SURE_LEAD = 2.5;
/** A kind wins over one that it `beats` from this far behind. */
const HEAD_START = 3.5;
const UNSURE = 0.5;

const IMMIGRATION_WORDS = cue(
  'immigration|immigrant|nonimmigrant|visa|asylum|alien|uscis|naturalization|parole|green card|i-94|receipt number|deport(ed|ation)?|(ice|dhs) (officer|agent|case)',
);

const NOT_GOVERNMENT = cue(
  'we are ~ not (a government agency|affiliated with ~ (uscis|government))',
  '(is|are) not a government (immigration )?agency',
  // What a party files with an agency bears that agency's name too.
  '^respectfully submitted|^dear (immigration |adjudicating )?officer$',
);

const OTHER_SENDER = cue(
  'county|state of|city of|bank|credit union|school|university|college|hospital|clinic|insurance|law (offices?|firm|group)|social security|motor vehicles|human (services|resources)',
);

/** A form prints both types, and a clerk rings one or strikes the other, which we cannot see. */
const UNMARKED_HEARING_TYPES = cue('for (a|an) (master (calendar )?(or )?individual|individual (or )?master)');

/** What is left of a USCIS notice when the photo cuts off its letterhead. */
const NOTICE_LABELS = [cue('^receipt number'), cue('^notice date')];

export function recognise(letter: Letter, clues: Clues): Recognition {
  const isAboutImmigration = clues.sender.isOnLetterhead || letter.find(IMMIGRATION_WORDS).length > 0;
  const hasNoticeLabels = NOTICE_LABELS.every((label) => letter.find(label).length);
  const isFromAgency = clues.sender.isOnLetterhead || hasNoticeLabels;
  const scam = scamSignsOf(letter);
  const scamSigns = isAboutImmigration ? scam.signs : [];
  const unsure = (kind: KindId, doubt: Doubt['reason'] = 'kind-unsure') => ({
    kind,
    confidence: UNSURE,
    doubt,
    scamSigns,
  });
  if (scamSigns.length) return unsure('suspected-scam');
  if (!isAboutImmigration || letter.find(NOT_GOVERNMENT).length) return unsure('not-a-notice');

  if (!clues.sender.isAtHead && !hasNoticeLabels && letter.find(OTHER_SENDER).some(({ passage }) => passage.index < 3))
    return unsure('not-a-notice');

  const scores = scoreKinds(letter, clues);
  const best = winnerOf(scores);
  const unknown = clues.sender.offices.includes('court') && rulesOnAMotion(letter) ? ORDER : 'unknown-notice';
  if (!best || best.points < ENOUGH) return unsure(isFromAgency ? unknown : 'not-a-notice');
  // Anyone can write about a letter; without a letterhead, only a letter's own title and words will do.
  if (!clues.sender.offices.length && best.points < SURE + 1 && !isFromAgency) return unsure('not-a-notice');
  const kind = KIND_IDS.find((id) => id === best.id);
  if (!kind || kind === 'not-a-notice' || kind === 'unknown-notice')
    return unsure(kind ?? KIND_CUES[best.id]?.fallback ?? 'unknown-notice');
  const cues = KIND_CUES[kind];
  if (cues && clues.sender.isAtHead && senderFit(clues.sender, cues.senders) === 'other') return unsure(unknown);
  if (cues && undoesItsKind(letter, cues)) return unsure(kind === ORDER || isOutcome(best) ? ORDER : unknown);
  if (kind === ORDER && onlyOrdersAFiling(scores, letter)) return unsure('court-filing-deadline');
  if (kind === ORDER || (isOutcome(best) && !isOnlyOutcome(best, scores, letter))) {
    return unsure(ORDER, isCheckBoxOrder(letter) ? 'marks-unreadable' : 'kind-unsure');
  }

  if (cues?.extends === 'court-hearing' && letter.find(UNMARKED_HEARING_TYPES).length) return unsure(kind);

  const rival = scores.find((score) => score !== best && !givesWay(score, best));
  const lead = best.points - (rival?.points ?? 0);
  const needed = clues.sender.isOnLetterhead ? SURE : SURE + 4;
  // A kind that also prints the winner's wording is named too, so points cannot tell the two apart.
  const isContested =
    scores.some((score) => score.titled > 0 && score.points > ENOUGH && beats(score, best)) ||
    // With no title, two things that are stated alike are two pieces of news.
    (best.points < SURE + 1 &&
      !best.titled &&
      scores.some((score) => score !== best && score.isStated && score.points > best.points - 1));
  if (isContested || scam.hasMention || !best.isNamed || best.points < needed || lead < SURE_LEAD) return unsure(kind);
  return { kind, confidence: Math.min(0.99, 0.7 + Math.min(lead, best.points - ENOUGH) / 25), scamSigns };
}

const givesWay = (score: Score, best: Score) =>
  KIND_CUES[best.id]?.extends === score.id ||
  beats(best, score) ||
  (isOutcome(best) && isOutcome(score) && !score.titled);

function winnerOf(scores: Score[]): Score | undefined {
  let best = scores[0];
  for (const score of scores.slice(1)) {
    const isNear = best && score.points >= Math.max(ENOUGH, best.points - HEAD_START);
    // A plain title outranks what the body recalls of other letters.
    if (
      best &&
      isNear &&
      beats(score, best) &&
      (score.titled > best.titled || (score.isStated && (score.titled === best.titled || isOutcome(score))))
    )
      best = score;
  }
  return best;
}
