import type { Scheduler } from './types';

/** A closed page cannot be woken without a push service, so in a browser reminders show in the app. */
export const createScheduler = (): Scheduler => ({
  idOf: (keyDateId) => keyDateId,
  schedule: async () => {},
  cancel: async () => {},
  scheduled: async () => [],
  dismissExcept: async () => {},
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
});
