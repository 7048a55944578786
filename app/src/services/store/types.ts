import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Tables } from '../../utils/records';
import type { explainNotice } from '../api';
import type { Authenticator } from '../lock/types';
import type { Scheduler } from '../scheduler/types';
import type { Vault } from '../vault';
import type { Saver } from './saver';
import type { Session } from './session';

/** What the app needs from the world. Tests pass their own. */
export interface Services {
  vault: Vault;
  scheduler: Scheduler;
  authenticator: Authenticator;
  explainNotice: typeof explainNotice;
  watchConnection(listener: (online: boolean) => void): void;
}

export type RootState = Tables & { session: Session };

type Extra = Services & { saver: Saver };
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, Extra, UnknownAction>;
