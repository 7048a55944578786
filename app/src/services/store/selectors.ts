import { createSelector } from '@reduxjs/toolkit';
import { standingDates, whenOf } from '../../utils/noticeDates';
import { ONLY, type Notice, type NoticeStatus } from '../../utils/records';
import { remindersOf } from '../../utils/reminders';
import { findReplacements } from '../../utils/replacements';
import { timelineOf } from '../../utils/timeline';
import type { RootState } from './types';

const DEFAULT_LEAD_DAYS = [7, 1];

export const selectToday = (state: RootState) => state.session.today;
export const selectOnline = (state: RootState) => state.session.online;
export const selectLeadDays = (state: RootState) => state.settings[ONLY]?.leadDays ?? DEFAULT_LEAD_DAYS;
export const selectLock = (state: RootState) => state.lock[ONLY];
export const selectLocked = (state: RootState) => !!selectLock(state) && !state.session.unlocked;
export const selectReadingId = (state: RootState) => state.session.reading?.noticeId;

export const statusOf = (notice: Notice, readingId?: string): NoticeStatus =>
  notice.status === 'pending' && notice.id === readingId ? 'processing' : notice.status;

const newestFirst = <Item extends { createdAt: number }>(table: Record<string, Item>) =>
  Object.values(table).sort((a, b) => b.createdAt - a.createdAt);

export const selectNotices = createSelector([(state: RootState) => state.notices], (table) => newestFirst(table));
export const selectReceipts = createSelector([(state: RootState) => state.receipts], (table) => newestFirst(table));

/** From today on, the soonest first. */
export const selectUpcomingDates = createSelector([selectNotices, selectToday], (notices, today) =>
  notices
    .flatMap(standingDates)
    .filter(({ date }) => date.date >= today)
    .sort((a, b) => (whenOf(a.date) < whenOf(b.date) ? -1 : 1)),
);

export const selectReminders = createSelector([selectUpcomingDates, selectLeadDays], remindersOf);
export const selectReplacements = createSelector([selectUpcomingDates, selectNotices], findReplacements);

export const selectTimeline = createSelector(
  [selectNotices, (state: RootState) => state.events, selectToday],
  (notices, events, today) => timelineOf(notices, newestFirst(events), today),
);
