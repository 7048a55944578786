import { cue } from '../../../utils/cue';
import type { Facts, Quote } from '../../../utils/facts';
import { minBy } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';
import { neighbour } from '../layout/neighbours';
import { statementsOf } from '../statements';

const STREET =
  /\b\d{1,5} (?:[A-Z0-9][\w.'-]* ){1,4}?(?:St|Street|Ave|Avenue|Blvd|Boulevard|Rd|Road|Dr|Drive|Plaza|Pkwy|Parkway|Way|Lane|Ln|Pike|Place|Square|Broadway|Highway|Hwy|Freeway|Circle|Center)\b/i;
const TO_ZIP_CODE = /^.{0,90}?\b[A-Z]{2},? ?\d{5}(?:-\d{4})?/;
const NAMES_PLACE = cue(
  'place|location|where|(office|center|court|reporting|interview|appointment) address|come to|application support|support center|courtroom|^(office|at)$',
  '(appear|hearing|report|held|come) ~ at$',
);
const LEADS_TO_PLACE = cue(
  '(appear|come|report|held|hearing|interview|ceremony|check in|administered|sitting|located|present|deliver|surrender)',
);
const OTHERS_ADDRESS = cue('mail|send|write|residing|live|reside');
const MEDIA = {
  video: cue('(by|via|over|through) (the )?(video|webex|internet)', 'internet based', '^(medium )?(video|webex)$'),
  phone: cue('(held|conducted|hearing|interview) (by|over the) (tele)?phone', 'telephonic (hearing|interview)'),
  'in-person': cue('in person'),
};
const ADDRESS_LINES = 3;

/** Where to go: a street address that a label or the sentence itself gives as the place. */
export function placeOf(letter: Letter): Quote | undefined {
  for (const passage of letter.passages) {
    const street = passage.isSmallPrint ? null : STREET.exec(passage.text);
    if (!street) continue;
    const before = passage.text.slice(0, street.index);
    const rest = passage.text.slice(street.index);
    if (passage.isProse) {
      if (
        !LEADS_TO_PLACE.test(before) ||
        OTHERS_ADDRESS.test(before) ||
        /cancel|called off|shut|closed/i.test(passage.text)
      )
        continue;
      return { text: TO_ZIP_CODE.exec(rest)?.[0] ?? street[0], page: passage.page };
    }
    if (labelsOf(letter, passage, before).some((label) => NAMES_PLACE.test(label))) {
      return { text: withLinesBelow(letter, passage, before.includes(':') ? rest : passage.text), page: passage.page };
    }
  }
  return undefined;
}

function labelsOf(letter: Letter, passage: Passage, before: string): string[] {
  // The building's name can stand between the label and the street.
  const places = [neighbour(letter, passage, 'left')];
  for (let line: Passage | undefined = passage, row = 0; line && !line.isProse && row < ADDRESS_LINES; row++) {
    line = neighbour(letter, line, 'above');
    places.push(line, line && !line.isProse ? neighbour(letter, line, 'left') : undefined);
  }
  return [
    before,
    ...places.flatMap((place) => (place && (!place.isProse || place.text.endsWith(':')) ? place.text : [])),
  ];
}

function withLinesBelow(letter: Letter, first: Passage, text: string): string {
  let address = text;
  let line = neighbour(letter, first, 'below');
  for (let count = 1; line && !line.isProse && count < ADDRESS_LINES && !TO_ZIP_CODE.test(address); count++) {
    address += `, ${line.text}`;
    line = neighbour(letter, line, 'below');
  }
  return TO_ZIP_CODE.exec(address)?.[0] ?? text;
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
