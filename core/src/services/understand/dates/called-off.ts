import { lastCue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';
import { neighbours, rowOf } from '../layout/neighbours';
import { isConditional, statementsOf } from '../statements';
import type { Mention } from './mentions';
import { findDates } from './parse-date';
import * as wording from './wording';

const COLUMN_OF_AGE =
  /^(?:as )?(?:previous|original|former|old|new|now|amended|revised)[a-z]*(?: (?:noticed|scheduled|setting))?$/i;

/** An appointment that the letter names only to move it or call it off. */
export function isCalledOff(mention: Mention, letter: Letter): boolean {
  const { passage, labels, before, after } = mention;
  // "The hearing of 4 March, which was set on 2 January, is vacated": the verb comes after the next date.
  const onward = /, ?which\b[^,]*$/.test(after) ? passage.text.slice(mention.end) : after;
  const rest = onward.split(/\b(?:if|unless)\b/i)[0] ?? '';
  if (
    passage.isProse &&
    (wording.KEPT_BEFORE.test(before) || wording.KEPT_AFTER.test(rest)) &&
    !wording.CALLED_OFF.test(passage.text) &&
    !wording.STAY_AWAY.test(before)
  )
    return false;
  const next = letter.passages[passage.index + 1];
  const isLastInSentence = mention.end + after.length === passage.text.length;
  const sequel = isLastInSentence && next?.paragraph === passage.paragraph ? next.text : '';
  if (
    [rest, sequel].some(
      (text) => wording.STAY_AWAY_THAT_DAY.test(text) && !isConditional(text) && !findDates(text).length,
    ) &&
    !wording.CURRENT.test(before)
  )
    return true;
  if (wording.ONCE_SET_FOR.test(before)) return true;
  const around = (side: 'right' | 'above') =>
    passage.isProse ? [] : neighbours(letter, passage, side).map(({ text }) => text);
  if (around('right').some((text) => wording.ROW_CALLED_OFF.test(text) && !/:|\d/.test(text))) return true;
  // In a table of old and new, the heading of the row or column can be some cells away.
  const headings = [
    ...around('above'),
    ...(passage.isProse ? [] : rowOf(letter, passage).map(({ text }) => text)),
  ].filter((text) => COLUMN_OF_AGE.test(text));
  const age = [...labels, ...headings]
    .map((label) => lastCue({ current: wording.CURRENT, former: wording.FORMER }, label))
    .find(Boolean);
  // A refused request leaves the original date standing.
  if (age) return age === 'former' && !refusesARequest(letter);
  if (wording.STAY_AWAY.test(before) && !/\bif\b/i.test(before)) return true;
  if (wording.CALLED_OFF.test(rest.replace(/^[^a-z]*(?:[ap]\.?m\b\.?)?/i, ''))) return true;
  return (
    wording.POINTS_BACK.test(sequel) &&
    wording.CALLED_OFF.test(sequel) &&
    !/\b(?:if|unless|may|replaces|supersedes|earlier|previous|prior)\b/i.test(sequel)
  );
}

/** A later sentence that calls something off and gives no date of its own. */
export const laterCallOff = ({ passage }: Mention, letter: Letter) =>
  letter.passages
    .slice(passage.index + 1)
    .find(
      ({ text, isSmallPrint }) =>
        !isSmallPrint &&
        wording.CALLS_SOMETHING_OFF.test(text) &&
        !isConditional(text) &&
        (wording.NAMED_ABOVE.test(text) || !findDates(text).length),
    );

export const refusesARequest = (letter: Letter) =>
  statementsOf(letter, wording.REQUEST_REFUSED).some(({ passage }) => !passage.isSmallPrint);

/** A date that a party asked for holds only if the request was granted. */
export function answerToRequest({ labels }: Mention, letter: Letter): 'granted' | 'refused' | 'unknown' | undefined {
  if (!wording.ASKED_FOR.test(labels[0] ?? '')) return undefined;
  const isGranted = statementsOf(letter, wording.REQUEST_GRANTED).length > 0;
  return isGranted === refusesARequest(letter) ? 'unknown' : isGranted ? 'granted' : 'refused';
}
