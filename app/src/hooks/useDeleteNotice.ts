import { useDelete } from './useDelete';
import { useWords } from './useWords';

export function useDeleteNotice() {
  const { deleteQuestion, deleteWarning } = useWords().words.explanation;
  const remove = useDelete('notices', deleteQuestion);
  return (id: string) => remove(id, deleteWarning);
}
