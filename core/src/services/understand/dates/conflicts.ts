import { cue, lastCue } from '../../../utils/cue';
import type { Doubt } from '../../../utils/facts';
import { unique } from '../../../utils/lists';
import type { KindCues } from '../kind/cues';
import type { Letter } from '../layout/letter';
import { isConditional, statementsOf } from '../statements';
import { laterCallOff, refusesARequest } from './called-off';
import { spotAround } from './gaps';
import type { Mention } from './mentions';
import type { FoundDate } from './printed';
import { CALLS_FOR, CALLS_IT_OFF, CALLS_SOMETHING_OFF, CURRENT, EVENTS } from './wording';

const ANNOUNCES_ANOTHER = cue(
  '(instead|new (date|appointment|time)|now) ~ (as follows|below)',
  '(following|below) ~ instead',
);
const SETS_SEVERAL = cue(
  '(two|two separate) (appointments|hearings|visits)|both (appointments|hearings|visits) are (mandatory|required)',
  '(attend|keep|appear at|appear for|come to) both',
  '(for|at|to) each appointment',
);
const STANDS = cue('remains?|stands|unchanged|still|not (changed|affected)');
/** How many passages above a date the words that announce it can stand. */
const HEADING_REACH = 3;

/** Signs that a hearing or appointment that was found is not the one that holds. */
export function conflictsAmong(
  events: FoundDate[],
  cancelled: FoundDate | undefined,
  { letter, mentions, cues }: { letter: Letter; mentions: Mention[]; cues: KindCues },
): Doubt[] {
  // Two days for one hearing: one of them was moved, and the letter's words did not say which.
  const areBothSet =
    events.length === 2 && statementsOf(letter, SETS_SEVERAL).some(({ passage }) => !passage.isSmallPrint);
  if (unique(events.map(({ role }) => role)).length < events.length && !areBothSet)
    return [{ reason: 'date-conflict', spot: events[1]?.spot }];
  const isNew = ({ date, labels, passage }: Mention) =>
    events.some((event) => event.date === date) &&
    [
      ...labels,
      ...letter.passages.slice(Math.max(0, passage.index - HEADING_REACH), passage.index).map(({ text }) => text),
    ].some((text) => CURRENT.test(text));
  const isBesideCallOff = ({ date, passage }: Mention) =>
    date === events[0]?.date && CALLS_SOMETHING_OFF.test(passage.text) && !isConditional(passage.text);
  // A refused request changes nothing, so the date that seems called off may be the one that holds.
  if (cancelled && events.length && refusesARequest(letter)) return [{ reason: 'date-conflict', spot: cancelled.spot }];
  const mayBeCalledOff =
    cues.callsOff ||
    mentions.some(isBesideCallOff) ||
    (!cancelled &&
      letter.find(CALLS_IT_OFF).some(({ passage }) => !passage.isSmallPrint && !isConditional(passage.text))) ||
    (cues.needs !== 'event' &&
      mentions.some((mention) => mention.date === events[0]?.date && laterCallOff(mention, letter)));
  if (
    mayBeCalledOff &&
    events.length &&
    !(cues.callsOff && cues.event ? cancelled : cancelled?.time) &&
    !mentions.some(isNew)
  )
    return [{ reason: 'date-role-unknown', spot: events[0]?.spot }];
  // The only date stands before the words that promise a new one, so it is the old one.
  const promise = letter.find(ANNOUNCES_ANOTHER).find(({ passage }) => !passage.isSmallPrint)?.passage;
  const isAfterPromise = ({ date, passage }: Mention) =>
    passage.index >= (promise?.index ?? 0) && events.some((event) => event.date === date);
  if (promise && events.length && !mentions.some(isAfterPromise))
    return [{ reason: 'date-missing', spot: spotAround(promise) }];
  // A kind that calls nobody in more likely recalls a hearing than sets one.
  const isCalledFor = (event: FoundDate) =>
    event.time &&
    mentions.some(
      ({ date, passage, labels }) =>
        date === event.date &&
        (!passage.isProse
          ? lastCue(EVENTS, labels.join(' '))
          : CALLS_FOR.test(passage.text) || STANDS.test(passage.text)),
    );
  const recalled = cues.event ? undefined : events.find((event) => !isCalledFor(event));
  if (recalled) return [{ reason: 'date-role-unknown', spot: recalled.spot }];
  return [];
}
