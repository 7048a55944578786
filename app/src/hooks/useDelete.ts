import { deleteRecord } from '../services/store/records';
import type { SyncedKind } from '../utils/records';
import { useConfirm } from './useConfirm';
import { useSave } from './useSave';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Asks, and then deletes. Resolves to whether the record is gone. */
export function useDelete(kind: SyncedKind, title: string) {
  const { common, device } = useWords().words;
  const confirm = useConfirm();
  const save = useSave();
  const toast = useToast();
  return async (id: string, message?: string) => {
    if (!(await confirm({ title, message, confirmLabel: common.delete, destructive: true }))) return false;
    const deleted = await save(deleteRecord(kind, id));
    if (deleted) toast(device.notices.deleted);
    return deleted;
  };
}
