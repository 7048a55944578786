import { DIGIT, numberOf } from './parse-date';

export interface PrintedTime {
  start: number;
  end: number;
  /** `HH:MM`. Missing when the text does not settle it, as with "1:30" and no AM or PM. */
  time?: string;
  zone?: string;
}

const HOUR = `(?<![0-9$/]|[0-9]:)(?<hour>[0-9] ?[0-9]|[01][Il]|[0-9][Oo]?|(?<![a-z])[OIl]${DIGIT}?)`;
const HALF = '(?<half>[ap]) ?\\.? ?m(?:\\.|(?![a-z])|(?=[ecmp][sd]?t\\b|at\\b))';
const CLOCKS = [
  `${HOUR} ?[:.;] ?(?<minute>${DIGIT} ?${DIGIT})(?::\\d\\d)? ?${HALF}`,
  `(?<![0-9:.])(?<hour>[0-9]{1,2})(?<minute>[0-5][0-9])? ?(?:o'clock )?${HALF}`,
  `(?:12(?::00)? )?(?<![a-z])(?<noon>noon)\\b`,
  `${HOUR} ?: ?(?<minute>[0-5]${DIGIT})(?![0-9])`,
  `(?<![0-9$#/-])(?<hour>[01][0-9]|2[0-3])(?<minute>[0-5][0-9]) ?(?:hours|hrs?)\\b`,
].map((source) => new RegExp(source, 'gi'));
/** "0830" alone is a time only where a time is due: a street number looks the same. */
const MILITARY =
  /^[ ,@_-]*(?:at|time:?)?[ _]*(?<clock>(?<hour>0[6-9]|1[0-8])(?<minute>[0-5][05]))(?![0-9/-]| ?(?!to\b|at\b|in\b|for\b|and\b|[ECMP][SD]?T\b)[A-Za-z])/;
const ZONE =
  /^[ ,(]{0,3}([ECMPHA][SD]?T\b|(?:[Ee]astern|[Cc]entral|[Mm]ountain|[Pp]acific|Hawaii|Alaska|Atlantic)(?: Standard| Daylight)?(?: [Tt]ime)?)/;
const FIRST_OFFICE_HOUR = 7;

export function findTimes(text: string): PrintedTime[] {
  const found: PrintedTime[] = [];
  for (const pattern of CLOCKS) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (!/\d|noon/i.test(match[0]) || found.some((other) => other.start < end && match.index < other.end)) continue;
      found.push({ start: match.index, end, time: timeOf(match.groups ?? {}), zone: zoneAfter(text, end) });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

/** A four-digit time at the start of text that follows a date or a "Time" label. */
export function militaryTimeAt(text: string): PrintedTime | undefined {
  const match = MILITARY.exec(text);
  if (!match?.groups) return undefined;
  const end = match[0].length;
  return { start: end - 4, end, time: timeOf(match.groups), zone: zoneAfter(text, end) };
}

function zoneAfter(text: string, end: number) {
  const zone = ZONE.exec(text.slice(end, end + 30))?.[1];
  return zone === 'AT' ? undefined : zone;
}

function timeOf({ hour = '', minute = '0', half, noon }: Record<string, string | undefined>): string | undefined {
  if (noon) return '12:00';
  const printed = numberOf(hour);
  // "1:30" could be a reading of "1:30 PM" or of "11:30".
  if (half ? printed < 1 || (printed > 12 && /a/i.test(half)) : printed < FIRST_OFFICE_HOUR) return undefined;
  const hours = half && printed <= 12 ? (printed % 12) + (/p/i.test(half) ? 12 : 0) : printed;
  if (hours > 23 || numberOf(minute) > 59) return undefined;
  return [hours, numberOf(minute)].map((part) => String(part).padStart(2, '0')).join(':');
}
