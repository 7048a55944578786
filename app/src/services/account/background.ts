import { addListener, createAction, createSelector } from '@reduxjs/toolkit';
import { usesSync } from '../../utils/account';
import { SYNCED_KINDS, type RecordOf, type SyncedKind } from '../../utils/records';
import { call, setTokenSupplier, type Problem } from '../api';
import { selectOnline } from '../store/selectors';
import { sessionChanged } from '../store/session';
import type { AppThunk, RootState } from '../store/types';
import { watch } from '../store/watch';
import { syncAccount } from '../sync';
import { createRemote } from '../sync/remote';
import { verifyEntitlement } from './purchases';
import { inBackground, saveAccount, selectAccount, tokenOf } from './state';

/** Changes that come close together go in one sync. */
const SETTLE_MS = 500;
const FIRST_RETRY_MS = 3000;
/** How soon an open app hears of another device's changes, or of its plan's end. */
const POLL_MS = 5 * 60_000;

const DISK_TROUBLE: Problem = { kind: 'server', temporary: true };

export const syncRequested = createAction('account/syncRequested');

const refresh =
  (signal: AbortSignal): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState) => {
    if (!selectAccount(getState())) return undefined;
    const me = await call((api) => api.GET('/me'), { signal });
    if (!me.ok) {
      // With no connection at all, signing in again would not help.
      const unconfirmed = me.problem.kind !== 'cancelled' && me.problem.kind !== 'busy' && selectOnline(getState());
      if (unconfirmed) dispatch(sessionChanged({ needsSignIn: true }));
      return me.problem;
    }
    dispatch(sessionChanged({ needsSignIn: false }));
    await dispatch(saveAccount(me.value));
    if (!usesSync(selectAccount(getState()))) return undefined;
    return dispatch(
      syncAccount({ remote: createRemote(signal), owner: me.value.id, mayAdd: me.value.plan === 'plus' }),
    );
  };

const selectUserId = (state: RootState) => selectAccount(state)?.userId;
const selectPlan = (state: RootState) => selectAccount(state)?.plan;
/** Changes with every edit that is still to be sent. A free account's edits cause no request. */
const selectUnsent = createSelector(
  [
    selectAccount,
    (state: RootState) => state.tombstones,
    ...SYNCED_KINDS.map((kind) => (state: RootState) => state[kind]),
  ],
  (account, tombstones, ...tables) => {
    const edited = tables
      .flatMap((table) => Object.values<RecordOf<SyncedKind>>(table))
      .filter(({ unsynced }) => unsynced);
    return usesSync(account) && [...edited, ...Object.values(tombstones)].map(({ updatedAt }) => updatedAt).join();
  },
);

/** Keeps the plan and the records in step with the server, for as long as someone is signed in. */
export const startAccount = (): AppThunk => (dispatch, getState) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let again = false;
  let retryWait = FIRST_RETRY_MS;
  /** A busy server's Retry-After holds, whatever else happens. */
  let notBefore = 0;
  let entitlementCheckedFor: string | undefined;

  function runIn(wait: number) {
    clearTimeout(timer);
    timer = setTimeout(run, Math.max(wait, notBefore - Date.now()));
  }

  function wake() {
    if (!selectAccount(getState())) return;
    again = running;
    if (!running) runIn(SETTLE_MS);
  }

  async function run() {
    const userId = selectUserId(getState());
    if (!userId) return;
    if (!selectOnline(getState())) return void dispatch(sessionChanged({ sync: 'waiting' }));
    [running, again] = [true, false];
    dispatch(sessionChanged({ sync: 'working' }));
    const problem = await dispatch(inBackground((signal) => dispatch(refresh(signal)))).catch(() => DISK_TROUBLE);
    running = false;
    dispatch(sessionChanged({ sync: !problem ? 'done' : problem.code === 'account-full' ? 'full' : 'waiting' }));

    notBefore = Date.now() + (problem?.retryAfterMs ?? 0);
    if (problem?.temporary) runIn(retryWait);
    else if (again) runIn(SETTLE_MS);
    else if (selectPlan(getState()) === 'plus' && problem?.kind !== 'unauthorized') runIn(POLL_MS);
    retryWait = problem ? Math.min(2 * retryWait, POLL_MS) : FIRST_RETRY_MS;

    if (problem || entitlementCheckedFor === userId) return;
    entitlementCheckedFor = userId;
    await dispatch(verifyEntitlement);
  }

  setTokenSupplier(() => tokenOf(selectAccount(getState())));
  dispatch(watch([selectOnline, selectUserId, selectPlan, selectUnsent], wake));
  dispatch(addListener({ actionCreator: syncRequested, effect: wake }));
};
