import type { Day } from '../../../utils/calendar';
import { lastCue } from '../../../utils/cue';
import type { DateRole } from '../../../utils/facts';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { answerToRequest, isCalledOff, laterCallOff } from './called-off';
import { isPrintStamp, SERVED } from './letter-date';
import type { Mention } from './mentions';
import { findDates } from './parse-date';
import { isOtherPartys } from './parties';
import * as wording from './wording';

/** `event` becomes a hearing, biometrics or an appointment once all of a letter's events are known. */
export type Role = Exclude<DateRole, 'hearing' | 'biometrics' | 'appointment' | 'other'> | 'event';

export interface Setting {
  letter: Letter;
  cues: KindCues;
  letterDate?: Day;
  today: Day;
}

export function roleOf(mention: Mention, previous: Role | undefined, hasTime: boolean, setting: Setting): Role {
  const { date, before, passage } = mention;
  const lead = hasTime && wording.FOR_AN_EVENT.test(mention.after) ? 'event' : leadOf(mention);
  const isExpected = hasTime && (setting.cues.event !== undefined || passage.isProse);
  if (isFormStamp(mention, setting.letter) || wording.VISIT_MADE.test(before) || isPrintStamp(mention))
    return 'history';
  if (previous === 'valid-from' && /^\W*(?:to|through|thru|until)?\W*$/i.test(before)) {
    const isValidity = !passage.isProse || (wording.VALIDITY.test(passage.text) && !isPast(date, setting));
    return isValidity ? 'expiry' : 'history';
  }
  if (
    lead === 'valid-from' ||
    (/\bfrom\W*$/i.test(before) && /^\W*(?:to|through|until)\W*$/i.test(mention.after) && !setting.cues.event)
  ) {
    return 'valid-from';
  }
  if (wording.NO_DUTY.test(passage.text.slice(0, mention.start) || mention.labels.join(' '))) return 'history';
  if (!hasTime && wording.BEGINS.test(before || mention.labels.join(' '))) return 'history';
  const answer = answerToRequest(mention, setting.letter);
  if (answer && answer !== 'granted') return answer === 'refused' ? 'history' : 'unknown';
  // "A hearing was set for 4 March, with evidence due by 18 February."
  if (
    previous === 'cancelled' &&
    lead === 'deadline' &&
    /, ?with\b/.test(before) &&
    !wording.CURRENT.test(before) &&
    laterCallOff(mention, setting.letter)
  )
    return 'cancelled';
  if (lead === 'expiry' && (!passage.isProse || !isPast(date, setting))) return 'expiry';
  if ((hasTime || lead === 'event') && isCalledOff(mention, setting.letter)) return 'cancelled';
  if (lead === 'history' && (!hasTime || (!passage.isProse && (date ?? '') <= setting.today))) return 'history';
  if (
    isPast(
      date,
      setting,
      isExpected ||
        ((lead === 'deadline' || (lead === 'event' && setting.cues.event !== undefined)) &&
          !wording.TELLS_THE_PAST.test(passage.text.slice(0, mention.start))),
    ) ||
    (wording.LEADS.history.test(before) && SERVED.test(before))
  )
    return 'history';
  const endsValidity =
    /^until$/i.test(mention.labels[0] ?? '') && setting.letter.find(wording.LEADS['valid-from']).length > 0;
  if (lead === 'deadline' && (setting.cues.needs === 'expiry' || endsValidity)) return 'expiry';
  if (lead === 'deadline')
    return isOtherPartys(mention, setting.letter)
      ? 'history'
      : isCalledOff(mention, setting.letter)
        ? 'cancelled'
        : 'deadline';
  if (isExpected || lead === 'event') return 'event';
  if (isCalledOff(mention, setting.letter)) return 'cancelled';
  const onward = `${mention.after} ${setting.letter.passages[passage.index + 1]?.text ?? ''}`;
  if (wording.TRAILS_A_DEADLINE.test(mention.after) || (wording.BY_THEN.test(onward) && !findDates(onward).length))
    return 'deadline';
  return !setting.cues.event && wording.RECITES.test(passage.text) ? 'history' : 'unknown';
}

/** What the nearest telling label, or the words leading up to the date, call it. */
export function leadOf({ labels, passage }: Mention) {
  for (const label of labels) {
    // "By 4:00 PM on" leads up to a deadline just as "by" does.
    const words = label
      .replace(/notice to appear/gi, 'paper')
      .replace(/\b\d{1,2}(?::\d\d)? ?[ap]\.? ?m\.?(?: \w{2,8}(?: time)?)?(?=,? on\b)/i, '');
    const lead = lastCue(wording.LEADS, passage.isProse ? words.slice(-120) : words);
    if (lead) return lead === 'expiry' && wording.TIME_RUNS_OUT.test(words) ? 'deadline' : lead;
  }
  return undefined;
}

function isPast(date: Day | undefined, { letterDate, today }: Setting, isCalledFor = false): boolean {
  if (!date) return false;
  return letterDate ? date <= letterDate : !isCalledFor && date <= today;
}

function isFormStamp({ before, passage, labels }: Mention, letter: Letter): boolean {
  if (passage.isProse) return wording.FORM_STAMP.test(before) && /OMB|\bRev\b|edition/i.test(before);
  const lines = letter.passages.slice(Math.max(0, passage.index - 3), passage.index);
  return (
    wording.FORM_STAMP.test(before) ||
    (/expir|^date/i.test(labels[0] ?? '') &&
      [...lines, passage].some(({ text }) => /\b[O0]MB|MB ?(?:No|Control|#)/i.test(text)))
  );
}
