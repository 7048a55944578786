import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../services/store';
import { selectOnline, selectToday } from '../services/store/selectors';

export type { AppStore } from '../services/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useOnline = () => useAppSelector(selectOnline);

/** Changes at midnight, also while the app is open. */
export const useToday = () => useAppSelector(selectToday);
