import { lastCue } from '../../../utils/cue';
import type { Letter } from '../layout/letter';
import { headingCells, neighbours } from '../layout/neighbours';
import { isConditional, statementsOf } from '../statements';
import type { Mention } from './mentions';
import { findDates } from './parse-date';
import * as wording from './wording';

const COLUMN_OF_AGE =
  /^(?:as )?(?:previous|original|former|old|new|now|amended|revised)[a-z]*(?: (?:noticed|scheduled|setting))?$|^(?:from|to)$/i;

const NO_CHANGE_OF_DAY = /cancellation of removal|released (?:on|under|from custody)/gi;

/** An appointment that the letter names only to move it or call it off. */
export function isCalledOff(mention: Mention, letter: Letter): boolean {
  const { passage, before } = mention;
  const [rest, sequel] = [restOf(mention), sequelOf(mention, letter)];
  const isKept = passage.isProse && (wording.KEPT_BEFORE.test(before) || wording.KEPT_AFTER.test(rest));
  if (isKept && !wording.CALLED_OFF.test(passage.text) && !wording.STAY_AWAY.test(before)) return false;
  if ([rest, sequel].some(saysToStayAway) && !wording.CURRENT.test(before)) return true;
  if (wording.ONCE_SET_FOR.test(before) || isRowCalledOff(mention, letter)) return true;
  const age = ageOf(mention, letter);
  // A refused request leaves the original date standing.
  if (age) return age === 'former' && !refusesARequest(letter);
  if (wording.STAY_AWAY.test(before) && !/\bif\b/i.test(before) && !/video|webex|phone/i.test(rest)) return true;
  return wording.CALLED_OFF.test(rest.replace(/^[^a-z]*(?:[ap]\.?m\b\.?)?/i, '')) || callsItOff(sequel);
}

/** What the sentence goes on to say of the date, up to any condition. */
function restOf({ passage, before, after, end }: Mention): string {
  const whole = passage.text.slice(end);
  // The verb can come after another date: "4 March, which was set on 2 January, is vacated", "… and … are vacated".
  const isOneOfTwo =
    /\band\b/.test(after) &&
    !/\b(?:is|are|will|must|shall|been)\b/.test(before + after) &&
    /\b(?:are|have been)\b/.test(whole);
  return (isOneOfTwo || /, ?which\b[^,]*$/.test(after) ? whole : after).split(/\b(?:if|unless)\b/i)[0] ?? '';
}

/** The next sentence of the paragraph, if no other date comes between. */
function sequelOf({ passage, after, end }: Mention, letter: Letter): string {
  const next = letter.passages[passage.index + 1];
  return end + after.length === passage.text.length && next?.paragraph === passage.paragraph ? next.text : '';
}

const saysToStayAway = (text: string) =>
  wording.STAY_AWAY_THAT_DAY.test(text) && !isConditional(text) && !findDates(text).length;

const callsItOff = (sequel: string) =>
  wording.POINTS_BACK.test(sequel) &&
  wording.CALLED_OFF.test(sequel) &&
  !/\b(?:if|unless|may|replaces|supersedes|earlier|previous|prior|(?:after|by|before|from|until) that)\b/i.test(sequel);

const isRowCalledOff = ({ passage }: Mention, letter: Letter) =>
  !passage.isProse &&
  neighbours(letter, passage, 'right').some(({ text }) => wording.ROW_CALLED_OFF.test(text) && !/:|\d/.test(text));

function ageOf({ passage, labels }: Mention, letter: Letter) {
  // In a table of old and new, the heading of the row or column can be some cells away.
  const headings = headingCells(letter, passage)
    .map(({ text }) => text)
    .filter((text) => COLUMN_OF_AGE.test(text));
  return [...labels, ...headings]
    .map((label) => lastCue({ current: wording.CURRENT, former: wording.FORMER }, label.replace(NO_CHANGE_OF_DAY, '')))
    .find(Boolean);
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
