import type { Day } from '../../../utils/calendar';
import { lastCue } from '../../../utils/cue';
import type { DateRole } from '../../../utils/facts';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { neighbours } from '../layout/neighbours';
import { isPrintStamp, SERVED } from './letter-date';
import type { Mention } from './mentions';
import { findDates } from './parse-date';
import * as wording from './wording';

/** `event` becomes a hearing, biometrics or an appointment once all of a letter's events are known. */
export type Role = Exclude<DateRole, 'hearing' | 'biometrics' | 'appointment' | 'other'> | 'event';

export interface Setting {
  letter: Letter;
  cues: KindCues;
  letterDate?: Day;
  today: Day;
}

const COLUMN_OF_AGE =
  /^(?:as )?(?:previous|original|former|old|new|amended|revised)[a-z]*(?: (?:noticed|scheduled|setting))?$/i;

export function roleOf(mention: Mention, previous: Role | undefined, hasTime: boolean, setting: Setting): Role {
  const { date, before, passage } = mention;
  const lead = leadOf(mention);
  const isExpected = hasTime && (setting.cues.event !== undefined || passage.isProse);
  if (isFormStamp(mention, setting.letter) || isPrintStamp(mention)) return 'history';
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
  if (wording.NO_DUTY.test(passage.text.slice(0, mention.start))) return 'history';
  if (lead === 'expiry' && (!passage.isProse || !isPast(date, setting))) return 'expiry';
  if ((hasTime || lead === 'event') && isCalledOff(mention, setting.letter)) return 'cancelled';
  if (lead === 'history' && (!hasTime || (!passage.isProse && (date ?? '') <= setting.today))) return 'history';
  if (
    isPast(
      date,
      setting,
      lead === 'deadline' || (lead === 'event' && setting.cues.event !== undefined) || isExpected,
    ) ||
    (wording.LEADS.history.test(before) && SERVED.test(before))
  )
    return 'history';
  if (lead === 'deadline' && setting.cues.needs === 'expiry') return 'expiry';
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
    const words = label.replace(/\b\d{1,2}(?::\d\d)? ?[ap]\.? ?m\.?(?: \w{2,8}(?: time)?)?(?=,? on\b)/i, '');
    const lead = lastCue(wording.LEADS, passage.isProse ? words.slice(-120) : words);
    if (lead) return lead;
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

/** An appointment that the letter names only to move it or call it off. */
function isCalledOff(mention: Mention, letter: Letter): boolean {
  const { passage, labels, before, after } = mention;
  if (wording.ONCE_SET_FOR.test(before)) return true;
  const around = (side: 'right' | 'above') =>
    passage.isProse ? [] : neighbours(letter, passage, side).map(({ text }) => text);
  if (around('right').some((text) => wording.ROW_CALLED_OFF.test(text) && !/:|\d/.test(text))) return true;
  // In a table of old and new, the column's heading can be some rows up.
  const headings = around('above').filter((text) => COLUMN_OF_AGE.test(text));
  const age = [...labels, ...headings]
    .map((label) => lastCue({ current: wording.CURRENT, former: wording.FORMER }, label))
    .find(Boolean);
  if (age) return age === 'former';
  if (wording.STAY_AWAY.test(before) && !/\bif\b/i.test(before)) return true;
  const rest = after.split(/\b(?:if|unless)\b/i)[0] ?? '';
  if (wording.CALLED_OFF.test(rest.replace(/^[^a-z]*(?:[ap]\.?m\b\.?)?/i, ''))) return true;
  const next = letter.passages[passage.index + 1];
  const isLastInSentence = mention.end + after.length === passage.text.length;
  return (
    isLastInSentence &&
    next?.paragraph === passage.paragraph &&
    wording.POINTS_BACK.test(next.text) &&
    wording.CALLED_OFF.test(next.text) &&
    !/\b(?:if|unless|may|replaces|supersedes|earlier|previous|prior)\b/i.test(next.text)
  );
}

/** The government's own deadline, as for its brief, is not the holder's. */
export function isOtherPartys({ labels, passage }: Pick<Mention, 'labels' | 'passage'>, letter: Letter): boolean {
  const subject = passage.isProse ? (labels[0] ?? '') : labels.join(' ');
  const governmentAppealed = letter.find(wording.GOVERNMENT_APPEALED).length > 0;
  if (governmentAppealed && wording.OPPOSING_PARTY.test(subject)) return false;
  if (governmentAppealed && wording.APPEALING_PARTY.test(subject)) return true;
  // "Pay the Department by" and "serve it on DHS by" name the government as the receiver.
  const actor = subject.replace(
    /\b(?:to|with|on|by|pay|at)\s+(?:the\s+)?(?:U\.?S\.?\s+)?(?:DHS|Department|government)[\w ]*/gi,
    '',
  );
  const firstParty = /\b(?:you|your|respondent|applicant|parties|party|DHS|government|department)/i.exec(actor);
  const opening = actor.slice(0, (firstParty?.index ?? 0) + 32).replace(/\b(?:to|on) (?:the )?respondent.*/i, '');
  return wording.PARTIES.other.test(opening) && !wording.PARTIES.holder.test(opening) && !/\byou\b/i.test(actor);
}
