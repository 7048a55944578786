import { bareFacts } from '@notice/core';
import { act, configure, render } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { startApp } from '../../src/services/app';
import { updatePreferences } from '../../src/services/preferences';
import { resetStorage } from './files';
import { keychain } from './keychain';
import { resetNotifications } from './notifications';

// The real store, vault and scheduler on a phone that is held in memory. Importing this gives every test a new phone
// and a fake clock, which stands at TODAY, at noon.

export const TODAY = '2027-03-01';

let appStateListeners = [];

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  resetStorage();
  resetNotifications();
  keychain.clear();
  updatePreferences({ language: 'en', disclaimerAccepted: true });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.push(listener);
    return { remove: () => (appStateListeners = appStateListeners.filter((other) => other !== listener)) };
  });
});

afterEach(() => jest.clearAllTimers());

/** Lets `ms` pass, and everything that can run, run. */
export const settle = (ms = 0) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
    await new Promise(setImmediate);
  });

export async function moveApp(...states) {
  for (const state of states) {
    act(() => appStateListeners.forEach((listener) => listener(state)));
    await settle();
  }
}

/** Starts the app. Starting it again is a restart: the files and the keychain stay. */
export async function startTestApp({ online = true, ...services } = {}) {
  appStateListeners = [];
  // Clearing the last run's timers also sets the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  let report;
  const doubles = {
    explainNotice: jest.fn(async () => ({ ok: true, value: { facts: bareFacts('uscis-receipt') } })),
    authenticator: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => 'cancelled'),
      setShielded: jest.fn(async () => {}),
    },
    watchConnection: (listener) => (report = listener)(online),
    ...services,
  };
  const store = startApp(doubles);
  await settle();

  return {
    ...doubles,
    store,
    state: store.getState,
    /** Dispatches, and waits for whatever that sets going. */
    async run(thunk) {
      const outcome = await act(async () => store.dispatch(thunk));
      await settle();
      return outcome;
    },
    async setOnline(connected) {
      act(() => void report(connected));
      await settle();
    },
  };
}

/** Draws the whole app, opened at a path such as `/receipts`. */
export async function renderApp({ store }, path = '/') {
  const { App } = require('../../src/components/App');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`notice-explainer://${path}`);
  const view = render(<App store={store} />);
  await settle();
  await settle(1000);
  return view;
}
