import { addNotice } from '../services/store/notices';
import { selectNotices, selectUpcomingDates } from '../services/store/selectors';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

/** The newest first. Their facts hold no crops or lines. */
export const useNotices = () => useAppSelector(selectNotices);

export const useUpcomingDates = () => useAppSelector(selectUpcomingDates);

/** Saves a notice, which is then explained as soon as it can be. Resolves to its id, unless it could not be saved. */
export function useAddNotice() {
  const save = useSave();
  return (source: Parameters<typeof addNotice>[0]) => save(addNotice(source));
}
