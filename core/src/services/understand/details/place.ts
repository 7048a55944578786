import { cue } from '../../../utils/cue';
import type { Facts, Quote } from '../../../utils/facts';
import { minBy } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';
import { neighbour, neighbours } from '../layout/neighbours';
import { statementsOf } from '../statements';

// The number is no part of a time, a date or a room's name, and the street's words have capitals.
const STREET =
  /(?<![\w:/-]|(?:room|suite|floor|window) )\d[\dO]{0,4} (?![AP]\.?M\b)(?:[A-Z0-9][\w.'-]* ){1,4}?(?:St|Stree?t|Ave|Avenue|Blvd|B[o0]ulevard|Rd|Road|Dr|Drive|Plaza|Pkwy|Parkway|Way|Lane|Ln|Pike|Place|Square|Broadway|Highway|Hwy|Freeway|Circle|Center)\b/gi;
const TO_ZIP_CODE = /^.{0,90}?\b[A-Z]{2},? ?\d{5}(?:-\d{4})?/;
const ROOM = /^[, ]+(?:court ?room|room|suite|floor|window) ?\w+/i;
const NAMES_PLACE = cue(
  'place|location|where|venue|(office|center|court|reporting|interview|appointment|following) address|come to|application support|support center|courtroom|^(office|field office)$|^at',
);
const LEADS_TO_PLACE = cue(
  '(appear|come|report|held|hearing|interview|ceremony|check in|administered|sitting|located|present|deliver|surrender|immigration (judge|court|officer)|courtroom)',
);
const OTHERS_ADDRESS = cue('mail|send|write|residing|live|reside');
const NO_LONGER_THE_PLACE = cue('cancell?ed|called off|shut|closed');
const AT_THE_SENDERS = cue(
  '(appear|come|report|return|yourself|held) ~ (this office|address (shown )?(above|in the letterhead)|above address)',
);
const NAMES_A_PAPER = cue('notice|letter|form');
const OFFICE_NAME = cue('(field|asylum|sub) office$|immigration court$|removal operations$');
const MEDIA = {
  video: cue('(by|via|over|through) (the )?(video|webex|internet)', 'internet based', '^(medium )?(video|webex)$'),
  phone: cue('(held|conducted|hearing|interview) (by|over the) (tele)?phone', 'telephonic (hearing|interview)'),
  'in-person': cue('in person'),
};
const ADDRESS_LINES = 3;

const streetIn = ({ text, isSmallPrint }: Passage) =>
  isSmallPrint ? undefined : [...text.matchAll(STREET)].find(([street]) => !/ [a-z]+ /.test(street));

/** Where to go: a street address that a label or the sentence itself gives as the place. */
export function placeOf(letter: Letter): Quote | undefined {
  const addresses = letter.passages.flatMap((passage) => {
    const street = streetIn(passage);
    return street ? [{ passage, street: street[0], before: passage.text.slice(0, street.index) }] : [];
  });
  const isSenders = ({ passage }: Address) =>
    passage.depth < 0.2 && OFFICE_NAME.test(neighbour(letter, passage, 'above')?.text ?? '');
  const isAtSenders = letter
    .find(AT_THE_SENDERS)
    .some(({ passage, between }) => !passage.isSmallPrint && !NAMES_A_PAPER.test(between));
  const address =
    addresses.find((one) => isThePlace(one, letter)) ?? (isAtSenders ? addresses.find(isSenders) : undefined);
  return address && { text: inFull(address, letter), page: address.passage.page };
}

interface Address {
  passage: Passage;
  street: string;
  before: string;
}

function isThePlace({ passage, before }: Address, letter: Letter): boolean {
  const leadsThere = (text: string) => LEADS_TO_PLACE.test(text) && !OTHERS_ADDRESS.test(text);
  if (NO_LONGER_THE_PLACE.test(passage.text)) return false;
  if (before.split(' ').length > 4 && (passage.isProse || / at $/.test(before))) return leadsThere(before);
  const previous = letter.passages[passage.index - 1]?.text ?? '';
  if (/\b(?:at|address):?$/i.test(previous) && leadsThere(previous)) return true;
  return labelsOf(letter, passage, before).some((label) => NAMES_PLACE.test(label));
}

function labelsOf(letter: Letter, passage: Passage, before: string): string[] {
  // The building's name can stand between the label and the street.
  const lines = [neighbour(letter, passage, 'above'), ...neighbours(letter, passage, 'above', ADDRESS_LINES)];
  const places = [
    letter.passages[passage.index - 1],
    ...[passage, ...lines].map((line) => line && neighbour(letter, line, 'left')),
  ];
  return [
    before,
    ...[...lines, ...places].flatMap((place) =>
      place && (!place.isProse || place.text.endsWith(':')) ? place.text : [],
    ),
  ];
}

/** From the building's name, if one stands just before the street, to the ZIP code or the room. */
function inFull({ passage, street, before }: Address, letter: Letter): string {
  const building = /(?:[A-Z][\w.]* |& )*[A-Z][\w.]*[,.] ?$/.exec(before)?.[0] ?? '';
  const rest = passage.text.slice(before.length);
  const below = passage.isProse ? [] : neighbours(letter, passage, 'below', ADDRESS_LINES - 1);
  const lines = [rest, ...below.map(({ text }) => text)].map((line) => line.replace(/[,.]$/, ''));
  return (
    building + (TO_ZIP_CODE.exec(lines.join(', '))?.[0] ?? street + (ROOM.exec(rest.slice(street.length))?.[0] ?? ''))
  );
}

/** In person, by video or by phone: whichever the letter states first. */
export function mediumOf(letter: Letter): Facts['medium'] {
  const stated = (Object.keys(MEDIA) as (keyof typeof MEDIA)[]).flatMap((medium) =>
    statementsOf(letter, MEDIA[medium])
      .filter(({ passage }) => !passage.isSmallPrint && !/\bserv(?:ed|ice)\b|\bor\b/i.test(passage.text))
      .map(({ passage }) => ({ medium, passage })),
  );
  return minBy(stated, ({ passage }) => passage.index)?.medium;
}
