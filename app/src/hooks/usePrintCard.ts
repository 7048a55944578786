import { printPage } from '../services/print';
import { rightsCardPage } from '../utils/rightsCardPage';
import { useToast } from './useToast';
import { useWords } from './useWords';

export function usePrintCard() {
  const { core, words, language } = useWords();
  const toast = useToast();
  return () =>
    void printPage(rightsCardPage(language, core.rights.card.holder, words.help.card.fold)).catch(() =>
      toast(words.common.failed),
    );
}
