import applications from '../../../../data/forms.json';
import { type Cue, cue } from '../../../utils/cue';
import { minBy } from '../../../utils/lists';
import { KIND_CUES } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { isConditional } from '../statements';

const numberCue = (form: string) =>
  cue(/^\d/.test(form) ? `form ${form}` : form.toLowerCase().replace(/(\d)([a-z])$/, '$1 $2'));
const APPLICATIONS = Object.entries(applications).map(([form, { phrases }]) => ({
  form,
  number: numberCue(form),
  name: cue(...phrases),
}));
const NOTICE_FORMS = [...Object.values(KIND_CUES).flatMap(({ forms }) => forms), 'I-797C', 'I-797'].map((form) => ({
  form,
  number: numberCue(form),
}));
/** Forms that a letter names as the way to answer it, and not as its subject. */
const NEXT_STEP_FORMS = ['I-290B', 'N-336', 'I-693', 'I-864', 'AR-11', 'G-28'];
const ENCLOSED = cue('enclos(ed|ures?)|attach(ed|ments?)|see|copy of|with');

/** A reader gives 1765 for I765, but 1765 is more often a house number. */
const mentionsOf = (letter: Letter, number: Cue) =>
  letter
    .find(number)
    .filter(
      ({ passage: { text }, start, end }) =>
        !/^\d[\d ]/.test(text.slice(start)) ||
        /form ?$/i.test(text.slice(0, start)) ||
        /^ ?[-,] ?(?:appl|pet)/i.test(text.slice(end)),
    );

/** The form numbers that stand alone in a header or footer, and so are the letter's own. */
export const ownFormsOf = (letter: Letter): string[] =>
  NOTICE_FORMS.filter(({ number }) =>
    mentionsOf(letter, number).some(
      ({ passage }) => !passage.isProse && !passage.isItem && !ENCLOSED.test(passage.text),
    ),
  ).map(({ form }) => form);

/** The application that the letter is about: the first one named, preferring the header to the text. */
export function applicationOf(letter: Letter): string | undefined {
  // Further down, a letter speaks of applications that the holder could make.
  const opening = letter.passages.filter(({ isProse, text }) => isProse && /[a-z]/.test(text)).slice(0, 3);
  const named = APPLICATIONS.flatMap(({ form, number, name }) =>
    [...mentionsOf(letter, number), ...letter.find(name).map((hit) => ({ ...hit, start: hit.start + 100 }))]
      .filter(
        ({ passage }) =>
          !passage.isSmallPrint && !passage.isItem && !(passage.isProse && NEXT_STEP_FORMS.includes(form)),
      )
      .filter(({ passage }) => !passage.isProse || (opening.includes(passage) && !isConditional(passage.text)))
      .map(({ passage, start }) => ({ form, cost: passage.index * 1000 + start })),
  );
  return minBy(named, ({ cost }) => cost)?.form;
}
