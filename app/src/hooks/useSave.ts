import type { AppThunk } from '../services/store';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Dispatches a thunk that saves something, and tells the user if it could not. */
export function useSave() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { notSaved } = useWords().words.common;
  return async <Outcome>(thunk: AppThunk<Promise<Outcome>>) => {
    const outcome = await dispatch(thunk);
    if (!outcome) toast(notSaved);
    return outcome;
  };
}
