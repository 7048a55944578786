import { fill } from '../../../utils/fill';
import type { KeyDate } from '../../compose';
import type { Letter, Parts } from '../letter';

const MOST_DATES = 4;

function describe(keyDate: KeyDate, letter: Letter): string {
  const { label, dateInWords: date, timeInWords: time, userEdited, passed } = keyDate;
  const words = letter.say.date;
  const printed = letter.quoted(keyDate.originalText);
  return [
    time ? fill(words.lineWithTime, { label, date, time }) : fill(words.line, { label, date }),
    userEdited && words.edited,
    ...keyDate.notes,
    printed && fill(words.printed, { printed }),
    passed && (keyDate.kind === 'other' ? passed.label : words.passed),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The date that matters most, if there is one to act on. */
export const keyDate = (letter: Letter): Parts =>
  letter.explanation.keyDates
    .filter(({ kind }) => kind !== 'other')
    .slice(0, 1)
    .map((date) => describe(date, letter));

/** Never "there is no deadline": only that we found none. */
export function allDates(letter: Letter): Parts {
  const { explanation, facts, say } = letter;
  if (explanation.keyDates.length)
    return explanation.keyDates.slice(0, MOST_DATES).map((date) => describe(date, letter));
  if (facts.dateToBeSet) return [say.date.toBeSet];
  return [say.date.notFound, letter.quote(facts.periods.map(({ quote }) => quote))];
}

export function endDates(letter: Letter): Parts {
  const ends = letter.explanation.keyDates.filter(({ kind }) => kind === 'other').slice(0, MOST_DATES);
  return ends.length ? ends.map((date) => describe(date, letter)) : [letter.say.date.noExpiry, ...keyDate(letter)];
}
