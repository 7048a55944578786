import { withAddedDate, withEditedDate, withoutDate, type DateEntry, type Facts } from '@notice/core';
import { randomUUID } from 'expo-crypto';
import { useConfirm } from './useConfirm';
import { useNoticeActions } from './useNotice';
import { useWords } from './useWords';

/** Each resolves to whether the change was saved. */
export function useDateEditing(noticeId: string, facts: Facts) {
  const { explanation } = useWords().words;
  const { editFacts } = useNoticeActions(noticeId);
  const confirm = useConfirm();
  return {
    add: (entry: DateEntry) => editFacts(withAddedDate(facts, randomUUID(), entry)),
    change: (dateId: string, entry: DateEntry) => editFacts(withEditedDate(facts, dateId, entry)),
    remove: async (dateId: string) =>
      (await confirm({
        title: explanation.removeDateQuestion,
        confirmLabel: explanation.removeDate,
        destructive: true,
      })) && editFacts(withoutDate(facts, dateId)),
  };
}
