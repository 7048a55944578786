import { addDays, type DateFact } from '@notice/core';

const MAX_LINE_BYTES = 75;

const compact = (text: string) => text.replace(/[-:]/g, '');
const escapeText = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');

/** RFC 5545 counts a line in bytes, and a character must not be cut in two. */
function foldLine(line: string): string {
  let folded = '';
  let length = 0;
  for (const character of line) {
    const size = new TextEncoder().encode(character).length;
    const overflows = length + size > MAX_LINE_BYTES;
    folded += overflows ? `\r\n ${character}` : character;
    length = overflows ? 1 + size : length + size;
  }
  return folded;
}

interface CalendarEvent {
  uid: string;
  date: Pick<DateFact, 'date' | 'time'>;
  title: string;
  leadDays: number[];
  now: Date;
}

/** An iCalendar file. The time has no zone, so every calendar shows it as the letter prints it. */
export function calendarFile({ uid, date: { date, time }, title, leadDays, now }: CalendarEvent): string {
  const when = time
    ? [`DTSTART:${compact(date)}T${compact(time)}00`, 'DURATION:PT1H']
    : [`DTSTART;VALUE=DATE:${compact(date)}`, `DTEND;VALUE=DATE:${compact(addDays(date, 1))}`];
  const [hour = 0, minute = 0] = time?.split(':').map(Number) ?? [];
  const alarms = leadDays.flatMap((lead) => {
    const minutesAfterNine = (lead * 24 + hour - 9) * 60 + minute;
    return [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escapeText(title)}`,
      `TRIGGER:-PT${minutesAfterNine}M`,
      'END:VALARM',
    ];
  });
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Calendar//EN',
    'BEGIN:VEVENT',
    `UID:${escapeText(uid)}`,
    `DTSTAMP:${compact(now.toISOString()).slice(0, 15)}Z`,
    ...when,
    `SUMMARY:${escapeText(title)}`,
    'CLASS:PRIVATE',
    ...alarms,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
