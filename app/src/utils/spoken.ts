import type { Detail, Explanation, KeyDate } from '@notice/core';
import { arrange, namesItems } from './arrangement';

type Phrases = Record<'keyDate' | 'meaning' | 'why' | 'next' | 'otherDates' | 'retired' | 'itemsNamed', string>;

/** What a voice says for an explanation, in the order of the screen. English quotes are left out. */
export function spokenExplanation(explanation: Explanation, retiredDateIds: string[], phrases: Phrases): string[] {
  const { warning } = explanation;
  const parts = arrange(explanation, retiredDateIds);

  function detailAloud(detail: Detail) {
    const own = detail.values.filter(({ quoted }) => !quoted).map(({ text }) => text);
    return own.length ? [detail.label, namesItems(detail) ? phrases.itemsNamed : undefined, ...own] : [];
  }

  function dateAloud(date: KeyDate) {
    const when = [date.label, date.dateInWords, date.timeInWords];
    if (retiredDateIds.includes(date.id)) return [phrases.retired, ...when];
    return [
      ...when,
      date.passed?.label,
      date.passed?.advice,
      ...date.notes,
      ...parts.venueOf(date).flatMap(detailAloud),
    ];
  }

  return [
    explanation.title,
    ...parts.subject.flatMap(detailAloud),
    explanation.sender,
    ...(warning ? [warning.text, ...warning.reasons.map(({ text }) => text)] : []),
    phrases.meaning,
    explanation.summary,
    ...parts.findings.flatMap(detailAloud),
    ...(parts.leadDates.length ? [phrases.keyDate, ...parts.leadDates.flatMap(dateAloud)] : []),
    explanation.dateNote,
    ...parts.besideDates.flatMap(detailAloud),
    explanation.attorneyReason,
    phrases.why,
    explanation.whyItMatters,
    phrases.next,
    ...explanation.nextSteps,
    ...(parts.otherDates.length ? [phrases.otherDates, ...parts.otherDates.flatMap(dateAloud)] : []),
    ...parts.rest.flatMap(detailAloud),
  ].filter((passage) => passage !== undefined);
}
