import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { saveRecord } from '../services/store/records';
import { selectReceipts } from '../services/store/selectors';
import type { Receipt } from '../utils/records';
import { useDelete } from './useDelete';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';
import { useToast } from './useToast';
import { useWords } from './useWords';

export type ReceiptDraft = Pick<Receipt, 'id' | 'createdAt' | 'value' | 'label'>;

export const newReceipt = (value = '', label = ''): ReceiptDraft => ({
  id: randomUUID(),
  createdAt: Date.now(),
  value,
  label,
});

export function useReceipts() {
  const { common, device } = useWords().words;
  const receipts = useAppSelector(selectReceipts);
  const save = useSave();
  const toast = useToast();
  const remove = useDelete('receipts', device.receipts.deleteQuestion);
  const has = (value: string, besidesId?: string) =>
    receipts.some((other) => other.value === value && other.id !== besidesId);

  return {
    receipts,
    has,
    save: (receipt: ReceiptDraft) => save(saveRecord('receipts', receipt)),
    /** Saves a number found on a letter. */
    keep: async (value: string, label?: string) => has(value) || save(saveRecord('receipts', newReceipt(value, label))),
    remove: ({ id, value }: Receipt) => remove(id, value),
    async copy({ value }: Receipt) {
      toast((await setStringAsync(value).catch(() => false)) ? device.receipts.copied : common.failed);
    },
  };
}
