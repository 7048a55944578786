import { syncRequested } from '../services/account';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSyncStatus() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.sync ?? 'working');
  return { status, syncNow: () => void dispatch(syncRequested()) };
}
