import { afterRereading } from './noticeDates';
import type { Notice } from './records';

const hasEditedDate = ({ facts }: Notice) => !!facts?.dates.some(({ userEdited }) => userEdited);

/**
 * When two devices change one notice, the later change wins. But a date that the user corrected must not go back to
 * the misread one: this gives the fields that carry it over, if the winner lacks them.
 */
export function rescueEditedDates(winner: Notice, loser: Notice): Partial<Notice> | undefined {
  if (!winner.facts || hasEditedDate(winner) || !hasEditedDate(loser)) return undefined;
  const rescued = afterRereading(loser, winner.facts);
  const marks = afterRereading(winner, rescued.facts);
  const reminders = new Map([...rescued.reminders, ...marks.reminders].map((reminder) => [reminder.dateId, reminder]));
  return { ...marks, reminders: [...reminders.values()] };
}
