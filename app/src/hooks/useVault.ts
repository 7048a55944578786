import { openVault } from '../services/store/lifecycle';
import { flush } from '../services/store/records';
import { useAppDispatch, useAppSelector } from './useStore';

export type { VaultProblem } from '../services/vault';

/** How safe the user's data is, and the remedies. */
export function useVault() {
  const dispatch = useAppDispatch();
  return {
    saveFailed: useAppSelector(({ session }) => session.saveFailed),
    damaged: useAppSelector(({ session }) => session.damaged > 0),
    mayBeCleared: useAppSelector(({ session }) => session.mayBeCleared),
    reopen: () => dispatch(openVault()),
    saveAgain: () => dispatch(flush()),
  };
}
