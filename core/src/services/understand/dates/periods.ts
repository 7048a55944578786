import { cue, lastCue } from '../../../utils/cue';
import type { DateFact } from '../../../utils/facts';
import type { Letter, Passage } from '../layout/letter';
import { sliceStrand, type Strand } from '../layout/strand';
import { findPeriods, type PrintedPeriod } from './parse-period';
import { isOtherPartys } from './parties';
import { PURPOSES } from './wording';

/** A printed period within which the holder must act. */
export interface ActionPeriod extends PrintedPeriod {
  passage: Passage;
  strand: Strand;
  /** What it runs from. `event` runs back from the hearing or appointment; `printed` from a date that follows it. */
  anchor: 'letter' | 'service' | 'event' | 'printed' | 'other';
  purpose: DateFact['purpose'];
  /** The longer period allowed when the letter came by mail. */
  ifMailed?: number;
}

const OPENS_PERIOD = cue(
  '(within|inside|in|have|has|granted|allowed|given|afforded|allow|give you|giving you|later than|no more than|not more than|up to|least|due|terminates?|ends?|expires?|is|by|not be made for) (a |the )?(period of |maximum of |next |full )?$',
);
const ANCHORS = {
  letter: cue(
    '(this|the|the present|our|its|today s) (date|letter|notice|decision|order|request|denial|refusal|email|message)',
    'today|above date|notice date|date of notice|oral decision',
  ),
  service: cue('service|served|mailing|mailed|receipt|receiv(e|ing)'),
};
/** Counting these from the letter's own date would give a day that is too late. */
const ANOTHER_START = cue(
  '(original|earlier|prior|previous|first|that) (notice|letter|request|order|decision)',
  'pronounced|date you (send|sign|file|submit)',
);
const RUNS_FROM =
  /^[\s,)]*(?:\([^)]*\)[\s,]*)?(?:[\w\s,]{0,40}? if [\w\s]{0,40}?mail\w*[\s,)]*)?(?:counted |counting |calculated |measured |reckoned |starting |running |(?:and|which|that) (?:runs? )?)?(?:of|from|after|follow(?:ing)?)\b/i;
const RUNS_BACK =
  /^[\s,)]*(?:before|prior to|in advance of|ahead of)\b[^.;]{0,40}\b(?:hearing|interview|appointment|trial|that date)/i;
const BY_MAIL = cue('(if|when|where) ~ (mail|mailed)', 'by mail', 'for mailing');
const ENDS_STATUS = cue('parole ~ (terminates?|terminated|ends?|expires?)');

/** Periods that are no deadline for the holder: standing rules, and the agency's own pace. */
const NO_DEADLINE = cue(
  '(you|respondent|he|she) (move|moves|change|changes)',
  '(change|changes|changing) (of|in|to|your) ~ address',
  '(such|the|a|any) (change|move)$|address change|new address|moving|ar-11|eoir-33',
  'if you (do|have) not (receive|received|hear|heard|get)',
  '(we|uscis|office|it|court|board) (will|should|usually|normally|generally|expects? to) (mail|send|issue|notify|decide|contact|schedule|make|take|resume|review)',
  'you (should|will) (receive|get|hear)',
  '(uscis|we) (had|has|have|does|do) not (made|make|decided?)',
  '(should|if) you (miss|fail to appear|do not appear)',
  '(not|never) (received?|filed|submitted) within ~ (was|were)',
  'been (pending|more than)|imprisonment|prison|barred|bar|ineligible for',
  '(arrival|arriving|coming|entry|entering) ~ (united states|country)',
);

const RECALLS = cue(
  '(were|was) (given|granted|allowed|afforded|advised|due (on|by|within|in|no later|not later|#)|required|issued|sent|notified|told)',
  '(gave|allowed|advised|notified|informed|afforded|asked) you',
  '(you|petitioner|applicant) (did not|failed to|had)',
);
const STILL_OPEN = cue('must|(you|petitioner|applicant|respondent) (now )?(may|have|has)');

const IMPERATIVE = '^(file|send|submit|respond|reply|pay|post|return|contact|mail|correct|resubmit|refile)';
const LOOKS_AHEAD = cue(
  'lapses|runs|ends|expires|closes|^do so|period is',
  'must|may|shall|should|can|please|will|have|has|need|needs|required|unless|if|to (appeal|respond|answer|avoid|contest)',
  '(is|are) (hereby |further |therefore )?(due|granted|permitted|allowed|given|afforded|ordered|directed)',
  '(orders|directs|^ordered) (that|the respondent|you)',
  IMPERATIVE,
);

const FROM_HERE = cue('^(from|of|after|following) (today|the date above|(the date of )?this)');

const BINDS = cue(
  'you|your|respondents?|applicants?|petitioner|party|parties|must|shall|should|please|due|deadline|appeals?|motions?|response',
  IMPERATIVE,
);

/** A decision also recites time limits that have run, in its history and its citations. */
export const setsADuty = ({ text, isProse }: Passage, end: number) =>
  lastCue({ past: RECALLS, open: STILL_OPEN }, text.slice(0, end).replace(/ that (?:you|your|a|the)\b.*/, '')) !==
    'past' &&
  !NO_DEADLINE.test(text) &&
  !/^See /.test(text) &&
  (!isProse || LOOKS_AHEAD.test(text) || FROM_HERE.test(text.slice(end)));

export function periodsOf(letter: Letter): ActionPeriod[] {
  const periods = letter.passages.flatMap((passage) => {
    const printed = findPeriods(passage.text);
    return printed.flatMap((period, i) => {
      const before = passage.text.slice(0, period.start);
      const after = passage.text.slice(period.end);
      if (!OPENS_PERIOD.test(before) && !RUNS_FROM.test(after) && !RUNS_BACK.test(after)) return [];
      if (!setsADuty(passage, period.end) || isOtherPartys({ labels: [before], passage }, letter)) return [];
      // "30 days (33 days if mailed) from the date of this letter" names its start once, after both.
      const last = printed.slice(i).findLast((other) => other.start - period.end < 60) ?? period;
      const anchor = anchorOf(RUNS_FROM.test(after) || RUNS_BACK.test(after) ? after : passage.text.slice(last.end));
      // "Assets that can be sold within one year" has no start, and nobody who must act.
      if (
        !RUNS_FROM.test(after) &&
        anchor === 'service' &&
        passage.isProse &&
        (passage.isSmallPrint || !BINDS.test(passage.text))
      )
        return [];
      // A period that runs from this very letter is a time limit, whatever its verb.
      const purpose =
        purposeOf(before, after) ??
        (anchor === 'letter' || (anchor === 'service' && RUNS_FROM.test(after) && /\bthis\b/.test(after))
          ? 'respond'
          : undefined);
      if (!purpose) return [];
      const strand = sliceStrand(passage, period.start, period.end);
      return { ...period, passage, strand, anchor, purpose };
    });
  });
  return periods.flatMap((period) =>
    isMailingAlternative(period, periods) ? [] : { ...period, ifMailed: mailedAmount(period, letter) },
  );
}

function purposeOf(before: string, after: string): DateFact['purpose'] {
  if (ENDS_STATUS.test(before)) return 'status-ends';
  const sentence = `${before} ${after}`;
  if (PURPOSES.appeal.test(before) || /^[^.;]{0,90}\bto (?:file an? )?(?:appeal|motion)/i.test(after)) return 'appeal';
  const purpose =
    lastCue(PURPOSES, before) ??
    (Object.keys(PURPOSES) as (keyof typeof PURPOSES)[]).find((id) => PURPOSES[id].test(after));
  return purpose ?? (/\b(?:must|have|has to|due|final decision|is allowed)\b/i.test(sentence) ? 'respond' : undefined);
}

function anchorOf(after: string): ActionPeriod['anchor'] {
  if (RUNS_BACK.test(after)) return 'event';
  const link = RUNS_FROM.exec(after);
  // With no start named, a period in a dated letter runs from that date at the earliest.
  if (!link) return /^[\s,)]*(?:before|prior to)\b/i.test(after) ? 'other' : 'service';
  const start = after.slice(link[0].length, link[0].length + 60).split(/[,;(]| to (?!you)| in which | or /)[0] ?? '';
  if (/^\s*(?:[A-Z][a-z]+\.? \d|\d)/.test(start)) return 'printed';
  if (ANOTHER_START.test(start)) return 'other';
  if (ANCHORS.service.test(start)) return 'service';
  return ANCHORS.letter.test(start) || /\bdate (?:at the top|above|shown|printed|on)/i.test(start) ? 'letter' : 'other';
}

const MAILING_DAYS = [3, 14];
const isLongerByMail = (longer: number, period: ActionPeriod) =>
  period.unit === 'days' && MAILING_DAYS.includes(longer - period.amount);

const isMailingAlternative = (period: ActionPeriod, periods: ActionPeriod[]) =>
  BY_MAIL.test(period.passage.text) &&
  periods.some(
    (other) => Math.abs(other.passage.index - period.passage.index) <= 1 && isLongerByMail(period.amount, other),
  );

/** "(33 if mailed)" has no unit of its own, so any number in this sentence or the next will do. */
function mailedAmount(period: ActionPeriod, letter: Letter): number | undefined {
  const texts = [period.passage.text.slice(period.end), letter.passages[period.passage.index + 1]?.text ?? ''];
  return texts
    .filter((text) => BY_MAIL.test(text))
    .flatMap((text) => text.match(/\b\d{2,3}\b/g) ?? [])
    .map(Number)
    .find((amount) => amount - period.amount === MAILING_DAYS[0]);
}
