import { startAccount } from './account';
import { explainNotice } from './api';
import { sweepPlainCopies } from './capture';
import { startChat } from './chat/queue';
import { startContent } from './content';
import { sweepHandedFiles } from './handover';
import { startLock } from './lock';
import { authenticator } from './lock/authenticator';
import { watchConnection } from './network';
import { keepForOffline } from './offline';
import { startOutbox } from './outbox';
import { createScheduler } from './scheduler';
import { startReminders } from './scheduler/reminders';
import { createStore, type AppThunk, type Services } from './store';
import { startSession } from './store/lifecycle';
import { createVault } from './vault';
import { createPlatform } from './vault/platform';

/** What runs for as long as the app does. The session comes last: it opens the vault, which wakes the others. */
const JOBS: (() => AppThunk<unknown>)[] = [
  startLock,
  startOutbox,
  startReminders,
  startChat,
  startAccount,
  startContent,
  startSession,
];

/** Builds the services and the store, and sets them going. */
export function startApp(overrides: Partial<Services> = {}) {
  const store = createStore({
    vault: createVault(createPlatform()),
    scheduler: createScheduler(),
    authenticator,
    explainNotice,
    watchConnection,
    ...overrides,
  });
  sweepPlainCopies();
  sweepHandedFiles();
  keepForOffline();
  for (const job of JOBS) store.dispatch(job());
  return store;
}
