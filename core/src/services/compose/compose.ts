import glossary from '../../../data/glossary.json';
import type { Day } from '../../utils/calendar';
import type { Facts } from '../../utils/facts';
import { fill } from '../../utils/fill';
import type { Agency } from '../../utils/kinds';
import type { Language } from '../../utils/languages';
import { unique } from '../../utils/lists';
import { type AllowList, linksFor } from '../links';
import type { Words } from '../words';
import { CATALOGUE, type KindEntry, wordsFor } from './catalogue';
import { detailsOf } from './details';
import type { Explanation } from './explanation';
import { formatDay } from './format';
import { dateNoteOf, isToActOn, keyDatesOf } from './key-dates';
import { isRenamedScam, isUncertain, warningOf } from './warning';

export interface Reader {
  language: Language;
  today: Day;
  allowList?: AllowList;
}

const TERMS: Record<string, { term: string } | undefined> = glossary;

/** Puts a letter's facts into the reader's language. Every sentence comes from the catalogue, or is quoted. */
export function compose(facts: Facts, words: Words, { language, today, allowList }: Reader): Explanation {
  const entry = CATALOGUE[facts.kind];
  const { title, summary, why, action, next } = words.kinds[facts.kind];
  const { steps, senders, attorney, notes } = words.explanation;
  const agency = agencyOf(facts);
  const reason = entry.attorney ?? concernOf(facts, agency);
  // Our step asks for it, and a court prints it without saying what it is.
  const needsANumber = entry.steps.includes('courtStatus') && facts.aNumbers.length > 0;
  return {
    noticeType: facts.kind,
    agency,
    language,
    title,
    sender: agency === 'other' || isRenamedScam(facts) ? undefined : fill(notes.sender, { sender: senders[agency] }),
    summary,
    whyItMatters: why,
    nextSteps: [action, ...entry.steps.map((step) => steps[step]), next],
    keyDates: keyDatesOf(facts, words, today),
    dateNote: dateNoteOf(facts, words),
    confidence: facts.confidence,
    uncertain: isUncertain(facts),
    warning: warningOf(facts, words),
    attorneyFlag: reason !== undefined,
    attorneyReason: reason && attorney[reason],
    details: detailsOf(facts, words),
    terms: unique([...facts.terms, ...(needsANumber ? ['a-number'] : [])]).flatMap((id) => {
      const [term, meaning] = [TERMS[id]?.term, wordsFor(words.glossary, id)];
      return term && meaning ? { term, meaning } : [];
    }),
    receiptNumbers: facts.kind === 'suspected-scam' ? [] : facts.receiptNumbers,
    sourceLinks: linksFor(entry.links, words, allowList),
    disclaimer: notes.disclaimer,
    factsAsOf: entry.asOf,
    factsNote: fill(notes.factsAsOf, { date: formatDay(entry.asOf, words, { weekday: false }) }),
  };
}

/** A few kinds come from more than one agency; their letterhead says which. */
function agencyOf({ kind, sender }: Facts): Agency {
  const isFromCourt = sender === 'court' && (kind === 'asylum-annual-fee' || kind === 'fear-decision');
  return kind === 'unknown-notice' || isFromCourt ? sender : CATALOGUE[kind].agency;
}

/** Why this letter calls for an attorney, where its kind alone does not. */
function concernOf(facts: Facts, agency: Agency): KindEntry['attorney'] {
  if (agency === 'enforcement') return 'ice';
  if (agency === 'court') return 'court';
  // Interview results that set a deadline are a request for evidence.
  if (facts.kind === 'uscis-naturalization-results' && facts.dates.some(({ role }) => role === 'deadline'))
    return 'answer';
  if (facts.kind !== 'unknown-notice') return undefined;
  if (facts.mentionsRemoval) return 'removal';
  return facts.dates.some(isToActOn) || facts.periods.length ? 'unknown' : undefined;
}

/** The sentences that the product says in its own voice. Quotes from the letter are not among them. */
export const ownSentencesOf = (explanation: Explanation): string[] =>
  [
    explanation.title,
    explanation.summary,
    explanation.whyItMatters,
    ...explanation.nextSteps,
    explanation.attorneyReason,
    explanation.dateNote,
    ...explanation.keyDates.flatMap(({ label, notes, passed }) => [label, ...notes, passed?.advice]),
    ...explanation.details.flatMap(({ values }) => values.filter(({ quoted }) => !quoted).map(({ text }) => text)),
    ...explanation.terms.map(({ meaning }) => meaning),
  ].filter((sentence) => sentence !== undefined);
