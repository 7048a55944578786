import { localDay } from '@notice/core';
import { AppState } from 'react-native';
import { VaultError } from '../vault';
import { flush } from './records';
import { appResumed, sessionChanged } from './session';
import { recordsLoaded, recordsWritten, tablesOf } from './tables';
import type { AppThunk } from './types';
import { watch } from './watch';

const CLOCK_CHECK_MS = 60_000;

export const openVault =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { saver }) => {
    dispatch(sessionChanged({ vault: 'opening' }));
    try {
      const damaged = await saver.load((tables) => dispatch(recordsLoaded(tables)));
      dispatch(sessionChanged({ vault: 'open', damaged: damaged.length, saveFailed: false }));
    } catch (error) {
      dispatch(sessionChanged({ vault: error instanceof VaultError ? error.problem : 'unreadable' }));
    }
  };

/** Destroys everything on this device, and opens an empty vault. Resolves to whether it is gone. */
export const eraseDevice =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { vault, saver }) => {
    await saver.close();
    const erased = await vault.erase().then(
      () => true,
      () => false,
    );
    if (erased) dispatch(recordsLoaded(tablesOf([])));
    await dispatch(openVault());
    return erased;
  };

const followOtherTabs =
  (): AppThunk =>
  (dispatch, _, { vault, saver }) =>
    vault.onNews((news) => {
      const reopen = () => dispatch(openVault());
      if (news === 'erased') return void reopen();
      for (const address of news) saver.refresh(address, (changes) => dispatch(recordsWritten(changes))).catch(reopen);
    });

const askToKeep: AppThunk<Promise<void>> = async (dispatch, getState, { vault }) => {
  // Some browsers ask the user, so this waits until there is something to lose.
  if (Object.keys(getState().notices).length) dispatch(sessionChanged({ mayBeCleared: !(await vault.askToKeep()) }));
};

/** Opens the vault, and keeps the session in step with the clock, the network and the other tabs. */
export const startSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { vault, watchConnection }) => {
    const readClock = () => dispatch(sessionChanged({ today: localDay(new Date()) }));
    setInterval(readClock, CLOCK_CHECK_MS);
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') return void dispatch(flush());
      readClock();
      dispatch(appResumed());
      // A phone withholds the key while its screen is locked.
      if (getState().session.vault === 'unreadable') void dispatch(openVault());
    });
    watchConnection((online) => dispatch(sessionChanged({ online })));
    dispatch(followOtherTabs());
    dispatch(watch([(state) => Object.keys(state.notices).length > 0], askToKeep));

    await dispatch(openVault());
    if (getState().session.vault === 'open') await vault.sweep().catch(() => undefined);
  };
