import type { Day } from '@notice/core';
import { dayOf, standingDates, type NoticeDate } from './noticeDates';
import type { Notice, TimelineEvent } from './records';

export type TimelineItem = { key: string; day: Day } & (
  | { type: 'today' }
  | { type: 'notice'; notice: Notice }
  | ({ type: 'date' } & NoticeDate)
  | { type: 'event'; event: TimelineEvent }
);

/** The latest first, so that what is still to come is at the top. Empty when there is nothing but today. */
export function timelineOf(notices: Notice[], events: TimelineEvent[], today: Day): TimelineItem[] {
  const own = notices.filter(({ sample }) => !sample);
  if (!own.length && !events.length) return [];
  const items: TimelineItem[] = [
    ...own.flatMap(standingDates).map((standing) => ({
      type: 'date' as const,
      key: `${standing.notice.id}/${standing.date.id}`,
      day: standing.date.date,
      ...standing,
    })),
    { type: 'today', key: 'today', day: today },
    ...events.map((event) => ({ type: 'event' as const, key: event.id, day: event.date, event })),
    ...own.map((notice) => ({ type: 'notice' as const, key: notice.id, day: dayOf(notice), notice })),
  ];
  return items.sort((a, b) => (a.day === b.day ? 0 : a.day < b.day ? 1 : -1));
}
