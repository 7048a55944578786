import { attorneySchema, STATES, type State } from '@notice/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { call } from '../api';
import { ANONYMOUS, keep } from '../content/cache';
import type { AppThunk, RootState } from '../store';

const listSchema = z.object({ attorneys: z.array(attorneySchema), savedOn: z.iso.date() });
const directorySchema = z.object({ lastState: z.enum(STATES).optional(), lists: z.record(z.string(), listSchema) });

export const selectDirectory = createSelector(
  (state: RootState) => state.cache.directory?.value,
  (value): z.infer<typeof directorySchema> => directorySchema.safeParse(value).data ?? { lists: {} },
);

/** The server learns only the state: the other filters run on the device, so they also work offline. */
export const refreshDirectory =
  (state: State): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const reply = await call((api) => api.GET('/attorneys', { params: { query: { state } }, headers: ANONYMOUS }));
    const list = reply.ok && listSchema.safeParse({ ...reply.value, savedOn: getState().session.today }).data;
    if (!list) return false;
    const { lists } = selectDirectory(getState());
    await dispatch(keep('directory', { lastState: state, lists: { ...lists, [state]: list } }));
    return true;
  };
