import type { Explanation, KeyDate } from '@notice/core';

type Headings = Record<'keyDate' | 'meaning' | 'why' | 'next' | 'otherDates', string>;

const dateAloud = ({ label, dateInWords, timeInWords, passed, notes }: KeyDate) => [
  label,
  dateInWords,
  timeInWords,
  passed?.label,
  passed?.advice,
  ...notes,
];

/** What a voice says for an explanation, in the order of the screen. English quotes are left out. */
export function spokenExplanation(explanation: Explanation, headings: Headings): string[] {
  const { warning, keyDates, details } = explanation;
  const [first, ...others] = keyDates;
  return [
    explanation.title,
    explanation.sender,
    ...(warning ? [warning.text, ...warning.reasons.map(({ text }) => text)] : []),
    ...(first ? [headings.keyDate, ...dateAloud(first)] : []),
    explanation.dateNote,
    explanation.attorneyReason,
    headings.meaning,
    explanation.summary,
    headings.why,
    explanation.whyItMatters,
    headings.next,
    ...explanation.nextSteps,
    ...(others.length ? [headings.otherDates, ...others.flatMap(dateAloud)] : []),
    ...details.flatMap(({ label, values }) => {
      const own = values.filter(({ quoted }) => !quoted).map(({ text }) => text);
      return own.length ? [label, ...own] : [];
    }),
  ].filter((passage) => passage !== undefined);
}
