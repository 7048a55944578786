import { dial } from '../services/links/dial';
import { useToast } from './useToast';
import { useWords } from './useWords';

export function useDial() {
  const { callFailed } = useWords().words.help;
  const toast = useToast();
  return (phone: string) => void dial(phone).catch(() => toast(callFailed));
}
