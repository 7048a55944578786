import { localDay, type Day } from '@notice/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Progress } from '../api';
import type { Permission } from '../scheduler/types';
import type { VaultProblem } from '../vault';

/** What is true of this run of the app. None of it is saved. */
export interface Session {
  vault: 'opening' | 'open' | VaultProblem;
  /** How many records could not be read. */
  damaged: number;
  /** Some change is in memory only. */
  saveFailed: boolean;
  /** The browser would not promise to keep the data. */
  mayBeCleared: boolean;
  online: boolean;
  today: Day;
  /** The user has unlocked the app since they last left it. */
  unlocked: boolean;
  /** The app is in front, and not in the app switcher. */
  inFront: boolean;
  notifications?: Permission;
  /** The notice that is being explained. */
  reading?: { noticeId: string; progress?: Progress };
  /** The outbox is waiting to try again. */
  stalled: boolean;
  /** The server did not confirm the account's session. */
  needsSignIn?: boolean;
  sync?: 'working' | 'done' | 'waiting' | 'full';
}

const initialState = (): Session => ({
  vault: 'opening',
  damaged: 0,
  saveFailed: false,
  mayBeCleared: false,
  online: true,
  today: localDay(new Date()),
  unlocked: false,
  inFront: true,
  stalled: false,
});

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(session, { payload }: PayloadAction<Partial<Session>>) {
      Object.assign(session, payload);
    },
  },
});

export const sessionReducer = slice.reducer;
export const { sessionChanged } = slice.actions;

/** The app has come back to the front. */
export const appResumed = createAction('session/resumed');
