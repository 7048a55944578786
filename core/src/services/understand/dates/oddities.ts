import { daysBetween } from '../../../utils/calendar';
import { cue } from '../../../utils/cue';
import { type Doubt, isEvent } from '../../../utils/facts';
import { isConditional } from '../statements';
import type { Mention } from './mentions';
import type { FoundDate } from './printed';
import type { Setting } from './roles';
import { TO_BE_SET } from './wording';

// Cues can be misled by wording that they do not know. These checks ask whether the answer as a whole is a usual one.

const DEMANDS = cue(
  'must|shall|(is|are|remains?|still|response|payment) due|^(due|deadline)|deadline is|required|need to|no later than|on or before|please',
);

const REPORTS = cue('(states|stated|said|provided) that');
const LONGEST_APPEAL_DAYS = 100;
const LIFTS_A_DEADLINE = cue('(vacating|lifting) ~ deadlines?');
const MORE_TIME = cue('(motion|request) (for|to) (an )?(extension|extend|more time)');

export function oddities(
  dates: FoundDate[],
  { letter, mentions, cues, letterDate, today }: Setting & { mentions: Mention[] },
): Doubt[] {
  const deadlines = dates.filter(({ role }) => role === 'deadline');
  const wordsOf = ({ date }: FoundDate) =>
    mentions.filter((mention) => mention.date === date).map(({ labels, after }) => `${labels.join(' ')} ${after}`);
  const isAboutMoreTime = letter.find(MORE_TIME).some(({ passage }) => !passage.isProse);
  const odd = [
    // Without the letter's own date, a day that has passed may be only part of its story.
    ...(letterDate ? [] : [...dates.filter(isEvent), ...deadlines].filter(({ date }) => date < today)),
    // The letter says that its date is still to be set.
    ...(letter.find(TO_BE_SET).some(({ passage }) => !passage.isSmallPrint)
      ? dates.filter(isEvent).filter(({ date }) => date <= today)
      : []),
    // A receipt or an approval seldom sets a deadline, and says so plainly when it does.
    ...(cues.periods || cues.needs
      ? []
      : deadlines.filter(
          (date) =>
            !date.sum &&
            !wordsOf(date).some((words) => DEMANDS.test(words) && !isConditional(words) && !REPORTS.test(words)),
        )),
    // USCIS calls people in by a letter of its own, and a record of entry has one end.
    ...(!cues.event && cues.senders.includes('uscis') ? dates.filter(({ role }) => role === 'biometrics') : []),
    ...(cues.needs === 'expiry' ? dates.filter(({ role }) => role === 'expiry').slice(1) : []),
    // An order of removal that gives a day to leave by may be one of voluntary departure.
    ...(cues.needs === 'appeal' ? deadlines.filter(({ purpose }) => purpose === 'depart') : []),
    // No time to appeal is this long.
    ...deadlines.filter(
      ({ purpose, date, sum }) =>
        purpose === 'appeal' && !sum && daysBetween(letterDate ?? today, date) > LONGEST_APPEAL_DAYS,
    ),
    ...(letter.find(LIFTS_A_DEADLINE).some(({ passage }) => !passage.isProse) ? deadlines : []),
    // Only a court sets one day after another to answer by. Elsewhere, one of the two has been replaced.
    ...(cues.periods && (!cues.senders.includes('court') || isAboutMoreTime)
      ? deadlines
          .filter(({ purpose, sum }) => !sum && purpose !== 'pay' && purpose !== 'status-ends' && purpose !== 'depart')
          .slice(1)
      : []),
    // A printed day was set aside as old, and only a sum took its place.
    ...(cues.needs === 'deadline' && deadlines.every(({ sum }) => sum)
      ? dates.filter(
          (date) => date.role === 'cancelled' && !date.time && wordsOf(date).some((words) => DEMANDS.test(words)),
        )
      : []),
  ];
  return odd.slice(0, 1).map(({ spot }) => ({ reason: 'date-role-unknown', spot }));
}
