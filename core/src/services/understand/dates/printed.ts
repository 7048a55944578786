import { daysBetween, partsOfDay } from '../../../utils/calendar';
import { lastCue } from '../../../utils/cue';
import type { DateFact, DateRole, Doubt } from '../../../utils/facts';
import { unique } from '../../../utils/lists';
import { headingCells } from '../layout/neighbours';
import { joinStrands, spotOf } from '../layout/strand';
import { spotAround } from './gaps';
import type { Mention } from './mentions';
import { asPrinted, findDates } from './parse-date';
import { findTimes, militaryTimeAt } from './parse-time';
import { leadOf, roleOf, type Setting } from './roles';
import { type Placed, settleRoles } from './settle';
import { timeFor } from './times';
import type { Verify } from './verify';
import { EVENTS, PURPOSES, VISIT_MADE } from './wording';

export type FoundDate = Omit<DateFact, 'id'>;

export interface Findings {
  dates: FoundDate[];
  doubts: Doubt[];
}

/** Courts do set hearings years ahead. Past these, a year was probably misread. */
const FURTHEST_DAYS: Partial<Record<DateRole, number>> = {
  hearing: 6 * 366,
  appointment: 800,
  biometrics: 300,
  deadline: 800,
  expiry: 11 * 366,
};

/** A letter can be stamped or sent a few days after its date. */
const DAYS_TO_SERVE = 3;

export const datesIn = (text: string) => findDates(text).map(({ date }) => date);
const timesIn = (text: string) => [...findTimes(text), militaryTimeAt(text)].map((found) => found?.time);

/** Gives each printed date its role, and checks those that will be shown. A date that fails a check is left out. */
export async function printedDates(
  mentions: Mention[],
  letterDate: Mention | undefined,
  setting: Setting,
  verify: Verify,
): Promise<Findings> {
  const placed: Placed[] = [];
  for (const mention of mentions) {
    const time = timeFor(mention, setting.letter);
    const last = placed.at(-1);
    const previous = last?.mention.passage === mention.passage ? last.role : undefined;
    const role = mention === letterDate ? 'notice' : roleOf(mention, previous, time !== undefined, setting);
    placed.push({ mention, role, time });
  }
  settleRoles(placed, setting);
  const eventDays = unique(placed.filter(({ role }) => role === 'event').map(({ mention }) => mention.date));
  const checked = await Promise.all(
    placed.map((one) => check(one, finalRole(one, eventDays.length, setting), setting, verify)),
  );
  return { dates: checked.flatMap(({ dates }) => dates), doubts: checked.flatMap(({ doubts }) => doubts) };
}

function finalRole({ mention, role }: Placed, eventCount: number, { cues, letter }: Setting): DateRole {
  if (role !== 'event') return role;
  const headings = eventCount > 1 ? headingCells(letter, mention.passage) : [];
  const named = [...mention.labels, mention.after, ...headings.map(({ text }) => text)]
    .map((text) => lastCue(EVENTS, text))
    .find(Boolean);
  if (cues.event && eventCount === 1 && !cues.beats.includes('uscis-biometrics')) return cues.event;
  // A cancellation can be of any appointment: its opening words say of which.
  const opening = letter.passages.filter(({ isSmallPrint }) => !isSmallPrint).map(({ text }) => lastCue(EVENTS, text));
  return (
    named ??
    (eventCount === 1 && (cues.event ?? 'appointment') === 'appointment' ? opening.find(Boolean) : undefined) ??
    cues.event ??
    'appointment'
  );
}

async function check({ mention, time }: Placed, role: DateRole, setting: Setting, verify: Verify): Promise<Findings> {
  const { date, strand, weekday, passage } = mention;
  const beside = time && spotOf(time.strand).page === passage.page ? joinStrands([strand, time.strand]) : strand;
  const spot = spotOf(beside);
  const doubted = (reason: Doubt['reason']): Findings => ({
    dates: [],
    doubts: [{ reason, spot: spotAround(beside) }],
  });
  const furthest = FURTHEST_DAYS[role];
  if (!date) return furthest ? doubted('date-unreadable') : { dates: [], doubts: [] };

  const fact: FoundDate = { role, date, printed: asPrinted(strand.text), spot };
  if (!furthest) {
    const dates = [role === 'cancelled' ? { ...fact, time: time?.time } : fact];
    if (
      role === 'unknown' &&
      !passage.isSmallPrint &&
      daysBetween(setting.letterDate ?? setting.today, date) > DAYS_TO_SERVE
    )
      return { ...doubted('date-role-unknown'), dates };
    // An appointment or due date in a table cannot lie before the letter's own date: one of the two was misread.
    const isImpossible =
      role === 'history' &&
      time &&
      !passage.isProse &&
      leadOf(mention) === 'event' &&
      !VISIT_MADE.test(mention.before) &&
      setting.cues.needs === 'event';
    return isImpossible ? { ...doubted('date-conflict'), dates } : { dates, doubts: [] };
  }

  const [isDayRight, isTimeRight] = await Promise.all([
    verify(strand, date, datesIn),
    role !== 'expiry' && time?.time !== undefined && verify(time.strand, time.time, timesIn),
  ]);
  if (!isDayRight) return doubted('date-unreadable');
  const isTooFar = daysBetween(setting.letterDate ?? setting.today, date) > furthest;
  if (isTooFar || (weekday !== undefined && weekday !== partsOfDay(date).weekday)) return doubted('date-conflict');

  if (role === 'deadline') fact.purpose = [...mention.labels, mention.after].map(purposeIn).find(Boolean);
  if (isTimeRight) return { dates: [{ ...fact, time: time?.time, zone: time?.zone }], doubts: [] };
  return { dates: [fact], doubts: time && role !== 'expiry' ? doubted('time-unreadable').doubts : [] };
}

const purposeIn = (text: string) =>
  PURPOSES.appeal.test(text) && !/\bbrief/i.test(text) ? 'appeal' : lastCue(PURPOSES, text);
