import { addDays, type Day, daysBetween } from '../../../utils/calendar';
import { cue } from '../../../utils/cue';
import { minBy } from '../../../utils/lists';
import type { Letter } from '../layout/letter';
import type { Mention } from './mentions';
import { timeFor } from './times';

const OWN_DATE = cue(
  '(notice|letter|decision|order|rfe|issue|mailing) date$',
  'date of (this |the )?(notice|letter|decision|order|issue|issuance)( and (mailing|service))?$',
  '^date (issued|mailed|sent|ordered)$',
);
const ISSUED = cue(
  '^(letter )?(issued|mailed|sent|dated|entered|decided|signed|ordered|printed|prepared|written|retrieved)( and (personally )?(served|mailed))?( on)?$',
  '^from ~ ~ sent$',
);
const PLAIN = cue('^(today s )?date$', '(a|no|file) ~ # date$');
/** On a tight page, "Date:" is taken for the end of the line above it. */
const GLUED_LABEL = /^.{35,} Date ?: ?$/;
const DECIDED = cue(
  '(this|oral) (decision|order) ~ (entered|issued|rendered|dated)( on)?$',
  '(came before the court|so ordered|done and ordered|signed) ~ (on|this)( the)?$',
  '^(dated|ordered) this$',
);
export const SERVED = cue(
  '(date of|date) (service|served|mailing)$',
  '(served|sent a copy|mailed a copy|handed|given by hand) ~ (on|date)( the)?$',
  '^served( on)?$',
);

/** A post-dated letter is possible; one from next month is an appointment. */
const DAYS_AHEAD = 10;
const LONG_AGO = 3 * 365;
const HEAD_OF_PAGE = 0.3;
/** The rank of a date that stands alone at the head of the letter. */
const DATELINE = 2;

/** A browser prints the day and time in the page's top margin. */
export const isPrintStamp = ({ passage }: Mention) =>
  passage.depth < 0.01 && /^\d\d?\/\d\d?\/\d{2,4} ?[,.] ?\d\d?:\d\d/.test(passage.text);

/** The letter's own date, against which other dates are past or future and from which periods run. */
export function letterDateOf(letter: Letter, mentions: Mention[], today: Day): Mention | undefined {
  const firstPage = mentions[0]?.passage.page;
  // An email's header gives the time that it was sent.
  const isEmail = letter.passages.slice(0, 5).some(({ text }) => /^From:/.test(text));
  const isTimed = (mention: Mention) => !isEmail && timeFor(mention, letter) !== undefined;
  const latest = mentions.reduce((last, { date = '' }) => (date > last && date <= today ? date : last), '');
  const rankOf = (mention: Mention): number => {
    const { labels, passage, before, after, date } = mention;
    const [label = ''] = labels;
    const isAtHead = passage.page === firstPage && passage.depth < HEAD_OF_PAGE;
    if (labels.slice(0, 2).some((text) => OWN_DATE.test(text)) && !passage.isProse && isOwnLabel(labels)) return 0;
    if (date && date > addDays(today, DAYS_AHEAD)) return Infinity;
    // A year written by hand beside a signature is easily misread.
    if (date && latest && daysBetween(date, latest) > LONG_AGO && !isAtHead) return Infinity;
    if (!passage.isProse && labels.slice(0, 2).some((text) => BIRTH.test(text)) && !PLAIN.test(label)) return Infinity;
    if (labels.some((text) => ISSUED.test(text)) && isOwnLabel(labels)) return isAtHead ? 1 : 3;
    if ((labels.some((text) => PLAIN.test(text)) || GLUED_LABEL.test(label)) && isOwnLabel(labels) && !isTimed(mention))
      return isAtHead ? 1 : 3;
    // A dateline stands alone, or before the next field's label.
    const isBare = !/[a-z]{2}/i.test(
      before + after.replace(/^\W*\d\d?:\d\d ?[AP]M\b/, '').replace(/^\s*[A-Z][\w .#]{0,24}:.*/, ''),
    );
    if (isAtHead && isBare && !isTimed(mention) && !NAMES_ANOTHER_DATE.test(label)) return DATELINE;
    if (DECIDED.test(before)) return 4;
    return labels.some((text) => SERVED.test(text)) ? 5 : Infinity;
  };
  const ranked = mentions.map((mention) => ({ mention, rank: rankOf(mention) })).filter(({ rank }) => rank < Infinity);
  const best = minBy(ranked, ({ rank }) => rank);
  if (best?.rank !== DATELINE || !/^[A-Z][a-z]+(?: \w+)?$/.test(best.mention.labels[0] ?? '')) return best?.mention;
  // In a row of dates under labels that are not known, the letter's own is the latest: it tells of the others.
  const bare = ranked.filter(({ rank }) => rank === DATELINE).map(({ mention }) => mention);
  return minBy(bare, ({ date }) => (date && date <= today ? daysBetween(date, today) : Number.MAX_VALUE));
}

const BIRTH = cue('birth|born|dob');
export const NAMES_ANOTHER_DATE = cue(
  'birth|born|dob|received|receipt date|priority|filed|filing|entry|arrival|admission|admit|valid|expir(es|y|ation)|due|deadline',
  '(hearing|interview|appointment|approval|report|ceremony|visa|passport) (date|issued)',
  'date (and|of) (time|hearing|interview|appointment)',
  'charging document|reported|next|paid|last|postmark|by$',
);

/** A neighbouring cell's label is not this date's when a nearer label already names another date. */
const isOwnLabel = ([nearest = '']: string[]) => !NAMES_ANOTHER_DATE.test(nearest) || OWN_DATE.test(nearest);
