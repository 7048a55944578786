import type { Problem } from '../api';
import type { AppThunk } from '../store/types';
import { claimRecords, unsentDeletions, unsentRecords } from './owners';
import { syncPages } from './pages';
import { pull } from './pull';
import { push } from './push';
import type { Link } from './types';

/** Brings this device and the account level. Resolves to what stopped it; it can be cut short or repeated at any point. */
export const syncAccount =
  (link: Link): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState) => {
    const { owner, mayAdd } = link;
    await dispatch(claimRecords(owner));
    const problem =
      (await dispatch(pull(link))) ??
      // Deletions go by themselves, so that a full account can be emptied.
      (await dispatch(push(link, unsentDeletions(getState(), owner))));
    if (problem) return problem;
    const refusal = mayAdd ? await dispatch(push(link, unsentRecords(getState(), owner))) : undefined;
    if (refusal?.temporary) return refusal;
    // This pull fetches whatever won over a record that was just sent.
    return (await dispatch(pull(link))) ?? (await dispatch(syncPages(link))) ?? refusal;
  };
