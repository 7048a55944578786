import { cue } from '../../../utils/cue';
import type { Letter, Passage } from '../layout/letter';
import { neighbour, type Side, valuePlaces } from '../layout/neighbours';
import { sliceStrand, type Strand } from '../layout/strand';
import type { Mention } from './mentions';
import { findDates } from './parse-date';
import { findTimes, militaryTimeAt, type PrintedTime } from './parse-time';

export interface FoundTime extends PrintedTime {
  strand: Strand;
}

const TIME_LABEL = cue(
  '^((new|appointment|interview|hearing|report|reporting|arrival|start|ceremony|check in|local) )*(time|hour)',
  '^at$',
);
const OFFICE_HOURS = cue(
  'mon(day)? (through |to |thru )?fri(day)?',
  '(office|business|window|lobby) hours',
  'hours of operation',
  'open',
);
const ANNOUNCES_TIME = cue('(begins?|starts?|time is|report|appear|arrive|be there|come) ~ (at|by)?');
const TIME_CHANGES = /^.*\b(?:chang|mov|resched)\w*,? from \d[\d: .apm]*? to (?=\d\d?:)/i;
/** What can stand between a time and its day: "Eastern time on", "master calendar session on". */
const LEADS_TO_ITS_DAY =
  /^[\s,]*(?:\w+ (?:time )?)?(?:on)?(?: the)?[\s,]*$|^ (?:[a-z]+ ){0,2}(?:session|docket|group) (?:on|of) $/i;
/** How many passages from its date a time can stand in a table. */
const NEARBY = 8;

/** The time of day that goes with a date: in its sentence, in a cell beside or under it, or in the next sentence. */
export function timeFor(mention: Mention, letter: Letter): FoundTime | undefined {
  const { passage, start, end, before, after } = mention;
  const oldTime = TIME_CHANGES.exec(after)?.[0] ?? '';
  if (oldTime) return firstTime(sliceStrand(passage, end + oldTime.length, end + after.length), true);
  const following = firstTime(sliceStrand(passage, end, end + after.length), true);
  if (following && !/\b(?:has been|is|was) (?:re|mov|chang|cancel)/.test(after.slice(0, following.start)))
    return following;

  // "At 9:00 AM on June 1": but a time straight after the date before belongs to that one.
  const lead = sliceStrand(passage, start - before.length, start);
  const preceding = findTimes(lead.text).at(-1);
  if (preceding && LEADS_TO_ITS_DAY.test(lead.text.slice(preceding.end))) return found(lead, preceding);

  return passage.isProse ? timeInNextSentence(mention, letter) : timeInTable(mention, letter);
}

const found = (strand: Strand, time: PrintedTime): FoundTime => ({
  ...time,
  strand: sliceStrand(strand, time.start, time.end),
});

function firstTime(strand: Strand, isDue: boolean): FoundTime | undefined {
  const time = findTimes(strand.text)[0] ?? (isDue ? militaryTimeAt(strand.text) : undefined);
  return time && !OFFICE_HOURS.test(strand.text.slice(0, time.end + 25)) ? found(strand, time) : undefined;
}

const hasNoDate = (passage: Passage | undefined): passage is Passage =>
  passage !== undefined && !findDates(passage.text).length;

function timeInNextSentence({ passage, after, end }: Mention, letter: Letter): FoundTime | undefined {
  const next = letter.passages[passage.index + 1];
  if (end + after.length < passage.text.length || !hasNoDate(next)) return undefined;
  if (!next.isProse)
    return /^\W*(?:at|time)\b/i.test(next.text) || after.length < 8
      ? (labelledTime(next, letter) ?? firstTime(next, false))
      : undefined;
  return next.paragraph === passage.paragraph && ANNOUNCES_TIME.test(next.text) ? firstTime(next, false) : undefined;
}

function labelledTime(label: Passage, letter: Letter): FoundTime | undefined {
  if (!TIME_LABEL.test(label.text) && !/^at ?:/i.test(label.text)) return undefined;
  const own = sliceStrand(label, label.text.search(/:|\d/) + 1 - (/^[^:]*\d/.test(label.text) ? 1 : 0));
  return [own, ...valuePlaces(letter, label).filter(hasNoDate)].map((place) => firstTime(place, true)).find(Boolean);
}

/** A time above a date is that date's, unless it has another beside or over it. */
function isUnderItsTime(passage: Passage, letter: Letter): boolean {
  const time = neighbour(letter, passage, 'above');
  const others =
    time && /^\d/.test(time.text)
      ? (['above', 'left'] as const).map((side) => neighbour(letter, time, side))
      : [passage];
  return others.every((other) => !other || other.isProse || hasNoDate(other));
}

function timeInTable({ passage, labels }: Mention, letter: Letter): FoundTime | undefined {
  const nearestOn = (side: Side) => {
    const next = neighbour(letter, passage, side);
    // The cell next to a date can be the time's label, with the time one step further on.
    const place = next && /^(?:at|time|@)\W*$/i.test(next.text) ? neighbour(letter, next, 'right') : next;
    return hasNoDate(place) && !place.isProse ? firstTime(place, place !== next) : undefined;
  };
  const adjacent =
    nearestOn('right') ?? nearestOn('below') ?? (isUnderItsTime(passage, letter) ? nearestOn('above') : undefined);
  if (adjacent) return adjacent;

  // The notice date in a header must not take the time from a table further down.
  const isNear = (other: Passage) =>
    other.page === passage.page && Math.abs(other.box.y - passage.box.y) < 3.6 * passage.box.height;
  if (!labels.length) return undefined;
  return letter.passages
    .slice(Math.max(0, passage.index - NEARBY), passage.index + NEARBY)
    .filter((other) => isNear(other) && !other.isProse && hasNoDate(other))
    .sort((a, b) => Math.abs(a.box.y - passage.box.y) - Math.abs(b.box.y - passage.box.y))
    .map((label) => labelledTime(label, letter))
    .find(Boolean);
}

const SIDE_TIME = cue(
  'arriv(e|al)|doors?|check in|hours|before|after|between|until|by|call(ed)?|closes?|late|registration|seated|sent|printed',
);

/** A time of day that no date claims, and that is not about arriving early: its date was hidden. */
export function orphanTime(letter: Letter, mentions: Mention[]): FoundTime | undefined {
  const claimed = mentions.map((mention) => timeFor(mention, letter)?.time);
  return letter.passages
    .filter(
      (passage) =>
        !passage.isSmallPrint &&
        hasNoDate(passage) &&
        !SIDE_TIME.test(passage.text) &&
        findTimes(passage.text).length === 1,
    )
    .map((passage) => firstTime(passage, false))
    .find((found) => found?.time !== undefined && !claimed.includes(found.time));
}

/** Every time of day outside the small print. */
export function looseTimes(letter: Letter): FoundTime[] {
  return letter.passages.flatMap((passage) => (passage.isSmallPrint ? [] : (firstTime(passage, false) ?? [])));
}
