import { cue, squash } from '../../../utils/cue';
import { occursWithSlips } from '../../../utils/near-match';
import { findDates } from '../dates/parse-date';
import type { Letter, Passage } from '../layout/letter';
import { neighbour, valuePlaces } from '../layout/neighbours';

export interface Heading {
  letters: string;
  /** 1 for the letter's own title or "Notice Type"; less for a line that may head only a section. */
  weight: number;
}

export interface Title {
  /** Squashed pieces that must appear in this order. */
  pieces: string[];
  joined: string;
  isWhole: boolean;
}

const TYPE_LABEL =
  /^(?:notice ?type|type ?of ?(?:notice|hearing)|(?:kind ?of ?hearing|hearing ?type|proceeding ?type)|(?:reason ?for|purpose ?of)(?: ?(?:appointment|visit)|$)|(?:outcome|result|disposition)(?= ?:|$)|subject(?! ?(?:id|to))|re(?= ?:)|type(?= ?:|$)) ?:? ?/i;
/** "Receipt: IOE0912345678" is a label and its value. */
const NUMBERED_FIELD = /^\w+ ?: ?[A-Z]{0,3}[\dO -]{8,}$/;
const TITLE_WITH_REMARK = /^[A-Z]\w+(?: (?:[A-Z]\w+|for|of|to))+(?= ?[:(–—]| - )/;
const LISTS_OTHER_PAPERS = cue(
  '^(enclosures?|encl|enclosed|attachments?|cc|see|document|(a )?cop(y|ies) of|bring)',
  '^(if|what|how|why|when|this is not|not a)',
);

/** Spells out a title's choices: `notice of (denial|decision)` gives two titles. */
export function titleOf(phrase: string): Title[] {
  const choice = /\(([^()]*)\)/.exec(phrase);
  if (!choice)
    return [{ pieces: phrase.split('~').map(squash), joined: squash(phrase), isWhole: phrase.startsWith('=') }];
  return (choice[1] ?? '').split('|').flatMap((option) => titleOf(phrase.replace(choice[0], option)));
}

export function headingsOf(letter: Letter): Heading[] {
  const firstPage = letter.passages[0]?.page;
  const bodyStart = letter.passages.find(({ isProse, text }) => isProse && text.length > 90)?.index ?? Infinity;
  return letter.passages.flatMap((passage) => {
    if (passage.isProse && passage.index < bodyStart && !passage.text.endsWith('.'))
      return (TITLE_WITH_REMARK.exec(passage.text) ?? []).map((title) => ({ letters: squash(title), weight: 0.8 }));
    if (passage.isProse || LISTS_OTHER_PAPERS.test(passage.text)) return [];
    const label = TYPE_LABEL.exec(passage.text)?.[0];
    if (label !== undefined) {
      const isInline = label.length < passage.text.length;
      const places = isInline
        ? [passage]
        : valuePlaces(letter, passage).filter(({ text }, i) => i === 0 || /^\w+ed$/i.test(text));
      return places
        .flatMap((place) => [place.text, ...wrapped(letter, place)])
        .map((text) => ({ letters: squash(text.slice(isInline ? label.length : 0)), weight: 1 }));
    }
    const isAtTop = passage.page === firstPage && passage.index < bodyStart;
    const weight = (isAtTop ? 0.8 : 0.4) + (standsOut(passage) ? 0.2 : 0);
    // Tables print their labels small: "Receipt" there heads a number, not the letter.
    if (
      (passage.isItem && !passage.isTicked) ||
      labelsADate(letter, passage) ||
      // A line that begins with a day is an entry in the case's history.
      findDates(passage.text)[0]?.start === 0 ||
      (!passage.text.includes(' ') && (passage.size < 0.9 || !standsOut(passage)))
    )
      return [];
    // "Denial - Form I-485" holds a title of its own before the dash.
    const parts = NUMBERED_FIELD.test(passage.text) ? [] : passage.text.split(/ ?[|:(–—] ?| - /);
    return [passage.text, ...(parts.length > 1 ? parts : []), ...wrapped(letter, passage)].map((text) => ({
      letters: squash(text),
      weight,
    }));
  });
}

/** The heading with the line under it, if it can run on into that line. */
function wrapped(letter: Letter, passage: Passage): string[] {
  const below = neighbour(letter, passage, 'below');
  return below &&
    !below.isProse &&
    !LISTS_OTHER_PAPERS.test(below.text) &&
    Math.abs(below.size / passage.size - 1) < 0.3
    ? [`${passage.text} ${below.text}`]
    : [];
}

/** A field's label, over or before a bare date, tells what happened on that day. */
function labelsADate(letter: Letter, passage: Passage): boolean {
  if (/^[A-Z][a-z]+ [a-z]+: ?$/.test(passage.text.slice(0, findDates(passage.text)[0]?.start ?? 0))) return true;
  if (passage.size > 0.9 || !neighbour(letter, passage, 'left')) return false;
  const below = neighbour(letter, passage, 'below')?.text ?? '';
  return findDates(below).some(({ start, end }) => end - start === below.length);
}

const standsOut = ({ size, text }: Passage) => size > 1.12 || text === text.toUpperCase();

/** How well the best heading shows one of the titles, from 0 to 1. */
export function titleStrength(titles: Title[], headings: Heading[]): number {
  let best = 0;
  for (const heading of headings) {
    if (heading.weight <= best) continue;
    for (const title of titles) best = Math.max(best, heading.weight * likeness(title, heading.letters));
  }
  return best;
}

function likeness({ pieces, joined, isWhole }: Title, letters: string): number {
  const { length } = joined;
  const slips = Math.floor(length / 11);
  if (letters.length < length - slips || (isWhole && letters.length > length + slips)) return 0;
  let from = 0;
  if (pieces.every((piece) => (from = letters.indexOf(piece, from) + 1))) return 1;
  return slips && occursWithSlips(joined, letters, slips) ? 0.8 : 0;
}
