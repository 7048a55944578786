import { addListener } from '@reduxjs/toolkit';
import { appResumed } from './session';
import type { AppDispatch, AppThunk, RootState } from './types';

const listen = addListener.withTypes<RootState, AppDispatch>();

/** Runs `job` whenever the vault opens, the app comes to the front or one of the selected values changes. */
export const watch =
  (selectors: ((state: RootState) => unknown)[], job: AppThunk<unknown>): AppThunk =>
  (dispatch) =>
    void dispatch(
      listen({
        predicate: (action, now, before) =>
          now.session.vault === 'open' &&
          (before.session.vault !== 'open' ||
            appResumed.match(action) ||
            selectors.some((select) => select(now) !== select(before))),
        effect: async () => void (await dispatch(job)),
      }),
    );
