import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { ONLY } from '../../utils/records';
import { saveSingle, writeRecords } from '../store/records';
import { selectLock } from '../store/selectors';
import { sessionChanged } from '../store/session';
import type { AppThunk } from '../store/types';
import { watch } from '../store/watch';
import { isLeavingOnErrand } from './errand';

const MAX_FAILURES = 5;
const WAIT_MS = 30_000;
/** Whoever comes back from the camera after this long may not be who left. */
const LONGEST_ERRAND_MS = 5 * 60_000;

export type Attempt = 'passed' | 'failed' | 'cancelled' | 'waiting';

const hashOf = (salt: string, pin: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);

/** A wait that seems longer than it can be comes from a clock that was set back, and is over. */
export function waitLeft(waitUntil = 0) {
  const left = waitUntil - Date.now();
  return left > 0 && left <= WAIT_MS ? left : 0;
}

const attempt =
  (check: () => Promise<Exclude<Attempt, 'waiting'>>): AppThunk<Promise<Attempt>> =>
  async (dispatch, getState) => {
    if (waitLeft(selectLock(getState())?.waitUntil)) return 'waiting';
    const outcome = await check().catch(() => 'cancelled' as const);
    const lock = selectLock(getState());
    if (!lock || outcome === 'cancelled') return outcome;

    if (outcome === 'passed') dispatch(sessionChanged({ unlocked: true }));
    const failures = outcome === 'passed' ? 0 : lock.failures + 1;
    const waitUntil = failures >= MAX_FAILURES ? Date.now() + WAIT_MS : undefined;
    // Saved before a failure is shown, so that closing the app does not take it back.
    if (failures !== lock.failures) await dispatch(saveSingle('lock', { pin: lock.pin, failures, waitUntil }));
    return outcome;
  };

export const unlockWithDevice =
  (prompt: string): AppThunk<Promise<Attempt>> =>
  (dispatch, _, { authenticator }) =>
    // Taking the passcode off a phone needs that passcode, so whoever did it has already passed.
    dispatch(
      attempt(async () => ((await authenticator.isAvailable()) ? authenticator.authenticate(prompt) : 'passed')),
    );

export const unlockWithPin =
  (typed: string): AppThunk<Promise<Attempt>> =>
  (dispatch, getState) => {
    const pin = selectLock(getState())?.pin;
    return dispatch(attempt(async () => (pin && (await hashOf(pin.salt, typed)) === pin.hash ? 'passed' : 'failed')));
  };

/** The device's unlock is tried once before anything depends on it. */
export const confirmDeviceUnlock =
  (prompt: string): AppThunk<Promise<Attempt | 'unavailable'>> =>
  async (_, __, { authenticator }) =>
    (await authenticator.isAvailable()) ? authenticator.authenticate(prompt) : 'unavailable';

/** With no PIN, the device's own unlock is used. */
export const turnLockOn =
  (typed?: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const salt = randomUUID();
    const pin = typed === undefined ? undefined : { salt, hash: await hashOf(salt, typed) };
    dispatch(sessionChanged({ unlocked: true }));
    return dispatch(saveSingle('lock', { pin, failures: 0 }));
  };

export const turnLockOff = () => writeRecords({ drop: [{ kind: 'lock', id: ONLY }] });

const shield: AppThunk<Promise<void>> = (_, getState, { authenticator }) =>
  authenticator.setShielded(!!selectLock(getState()));

/** Locks when the app goes to the background. "Inactive" only hides it: iOS says that for its own prompts too. */
export const startLock = (): AppThunk => (dispatch) => {
  let leftOnErrandAt: number | undefined;
  AppState.addEventListener('change', (state) => {
    if (state === 'background' && isLeavingOnErrand()) leftOnErrandAt ??= Date.now();
    const stayedAway = leftOnErrandAt !== undefined && Date.now() - leftOnErrandAt > LONGEST_ERRAND_MS;
    const left = state === 'background' && leftOnErrandAt === undefined;
    if (state === 'active') leftOnErrandAt = undefined;
    dispatch(sessionChanged({ inFront: state === 'active', ...((left || stayedAway) && { unlocked: false }) }));
  });
  dispatch(watch([(state) => !!selectLock(state)], shield));
};
