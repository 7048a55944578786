import { DEFAULT_ALLOW_LIST, RIGHTS_VERSION, rightsRevisionSchema, type AllowList, type Language } from '@notice/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { call } from '../api';
import type { AppThunk, RootState } from '../store';
import { selectOnline } from '../store/selectors';
import { watch } from '../store/watch';
import { ANONYMOUS, keep } from './cache';

const sourcesSchema = z.object({ hosts: z.array(z.string()) });
const revisionsSchema = z.record(z.string(), z.array(rightsRevisionSchema));

/** The maintainer's list once it has been fetched, and the bundled one until then. */
export const selectAllowList = createSelector(
  (state: RootState) => state.cache.sources?.value,
  (value): AllowList => sourcesSchema.safeParse(value).data?.hosts ?? DEFAULT_ALLOW_LIST,
);

/** By language. */
export const selectRightsRevisions = createSelector(
  (state: RootState) => state.cache.rights?.value,
  (value) => revisionsSchema.safeParse(value).data ?? {},
);

const refreshAllowList: AppThunk<Promise<void>> = async (dispatch, getState) => {
  if (!selectOnline(getState())) return;
  const reply = await call((api) => api.GET('/content/sources', { headers: ANONYMOUS }));
  const sources = reply.ok && sourcesSchema.safeParse(reply.value).data;
  if (sources) await dispatch(keep('sources', sources));
};

export const refreshRights =
  (language: Language): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const query = { language, newerThan: RIGHTS_VERSION };
    const reply = await call((api) => api.GET('/content/rights', { params: { query }, headers: ANONYMOUS }));
    const fetched = reply.ok && revisionsSchema.safeParse({ [language]: reply.value?.sections }).data;
    if (fetched) await dispatch(keep('rights', { ...selectRightsRevisions(getState()), ...fetched }));
  };

export const startContent = (): AppThunk => (dispatch) => dispatch(watch([selectOnline], refreshAllowList));
