import { fill, formatDay } from '@notice/core';
import { MAX_SCHEDULED } from '../../utils/reminders';
import { onErrand } from '../lock/errand';
import { getPreferences, watchPreferences } from '../preferences';
import { changeRecord } from '../store/records';
import { selectReminders } from '../store/selectors';
import { sessionChanged } from '../store/session';
import type { AppThunk } from '../store/types';
import { watch } from '../store/watch';
import { loadWording } from '../words';

/** Makes the device's notifications match the records, so that no edit, deletion or sync can leave one behind. */
const reconcile: AppThunk<Promise<void>> = async (dispatch, getState, { scheduler }) => {
  if (getState().session.vault !== 'open') return;
  const notifications = await scheduler.permission();
  dispatch(sessionChanged({ notifications }));
  if (notifications === 'unsupported') return;

  const { words, core } = await loadWording(getPreferences().language);
  const { title, body } = words.device.reminders;
  const reminders = selectReminders(getState());
  const now = Date.now();
  const planned = reminders.map(({ keyDateId, fireAt, date }) => {
    // The text names the day and never counts down to it, so it is still true if it is delivered late.
    const text = { title, body: fill(body, { date: formatDay(date.date, core) }) };
    return { id: scheduler.idOf(keyDateId, fireAt, text), keyDateId, fireAt, text };
  });
  const coming = planned.filter(({ fireAt }) => fireAt.getTime() > now).slice(0, MAX_SCHEDULED);
  // One that is overdue and still waiting is being held back by the phone, and is left to arrive.
  const wanted = new Set([...planned.filter(({ fireAt }) => fireAt.getTime() <= now), ...coming].map(({ id }) => id));

  const scheduled = await scheduler.scheduled();
  for (const id of scheduled) if (!wanted.has(id)) await scheduler.cancel(id);
  await scheduler.dismissExcept(reminders.map(({ keyDateId }) => keyDateId));
  if (notifications !== 'granted') return;
  for (const { id, keyDateId, fireAt, text } of coming)
    if (!scheduled.includes(id)) await scheduler.schedule(keyDateId, fireAt, text);
};

/** If the device refuses, the user is told that reminders show only in the app. */
const plan: AppThunk<Promise<unknown>> = (dispatch, _, { vault }) =>
  vault
    .exclusively('reminders', () => dispatch(reconcile))
    .catch(() => dispatch(sessionChanged({ notifications: 'denied' })));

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
    // Android shows its question as another app.
    if (on && (await scheduler.permission()) !== 'granted') {
      await onErrand(scheduler.requestPermission);
      await dispatch(plan);
    }
    return saved;
  };

export const startReminders = (): AppThunk => (dispatch) => {
  dispatch(watch([selectReminders], plan));
  watchPreferences(() => void dispatch(plan));
};
