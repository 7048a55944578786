import { randomUUID } from 'expo-crypto';
import { saveRecord } from '../services/store/records';
import { selectTimeline } from '../services/store/selectors';
import type { TimelineEvent } from '../utils/records';
import { useDelete } from './useDelete';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';
import { useWords } from './useWords';

export type EventDraft = Pick<TimelineEvent, 'id' | 'createdAt'> & Partial<TimelineEvent>;

export const newEvent = (): EventDraft => ({ id: randomUUID(), createdAt: Date.now() });

export const useTimeline = () => useAppSelector(selectTimeline);

export function useEventActions() {
  const save = useSave();
  return {
    save: (event: Omit<TimelineEvent, 'updatedAt'>) => save(saveRecord('events', event)),
    remove: useDelete('events', useWords().words.device.timeline.deleteQuestion),
  };
}
