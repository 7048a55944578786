import { selectAllowList } from '../services/content';
import { useAppSelector } from './useStore';

export const useAllowList = () => useAppSelector(selectAllowList);
