import { compose, type Facts } from '@notice/core';
import { useMemo } from 'react';
import { useAllowList } from './useAllowList';
import { useToday } from './useStore';
import { useWords } from './useWords';

/** The facts in the language in use. Composed on the device, so a change of language needs no connection. */
export function useExplanation(facts: Facts) {
  const { core, language } = useWords();
  const today = useToday();
  const allowList = useAllowList();
  return useMemo(() => compose(facts, core, { language, today, allowList }), [facts, core, language, today, allowList]);
}
