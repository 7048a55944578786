import type { Detail, Explanation, KeyDate } from '@notice/core';

const isMeeting = ({ kind }: KeyDate) => kind !== 'deadline' && kind !== 'other';

/** Where each date and detail of an explanation stands, on the screen and when it is read aloud. */
export function arrange({ keyDates, details, dateNote }: Explanation, retiredDateIds: string[]) {
  const standing = keyDates.filter(({ id }) => !retiredDateIds.includes(id));
  const meetings = standing.filter(isMeeting);
  // A hearing must not sink out of sight because papers are due before it.
  const leadDates = standing.length
    ? standing.filter((date, index) => index === 0 || isMeeting(date))
    : keyDates.slice(0, 1);
  // With two meetings, we cannot tell which one the place is for.
  const meeting = meetings.length === 1 ? meetings[0] : undefined;

  const named = (...ids: string[]) => details.filter(({ id }) => ids.includes(id));
  const placed = {
    subject: named('application'),
    findings: named('outcome', 'scamSigns'),
    venue: meeting ? named('medium', 'place') : [],
    besideDates: dateNote ? named('periods', 'cancelled') : named('periods'),
    reason: named('reason'),
  };
  const taken = Object.values(placed).flat();
  return {
    ...placed,
    rest: details.filter((detail) => !taken.includes(detail)),
    leadDates,
    otherDates: keyDates.filter((date) => !leadDates.includes(date)),
    venueOf: (date: KeyDate) => (date === meeting ? placed.venue : []),
  };
}

/** Such a list loses the letter's "or" and "if": "one ID, such as a passport or green card" names both. */
export const namesItems = ({ id }: Detail) => id === 'bring' || id === 'evidence';
