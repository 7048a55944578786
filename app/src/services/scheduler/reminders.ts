import { changeRecord } from '../store/records';
import { sessionChanged } from '../store/session';
import type { AppThunk } from '../store/types';

export const setReminder =
  (noticeId: string, dateId: string, on: boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { scheduler }) => {
    const saved = await dispatch(
      changeRecord('notices', noticeId, ({ reminders }) => ({
        reminders: [
          ...reminders.filter((other) => other.dateId !== dateId),
          ...(on ? [{ dateId, since: Date.now() }] : []),
        ],
      })),
    );
    if (on) dispatch(sessionChanged({ notifications: await scheduler.requestPermission() }));
    return saved;
  };
