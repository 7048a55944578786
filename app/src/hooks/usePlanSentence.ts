import { fill, formatDay, localDay } from '@notice/core';
import { useAccount } from './useAccount';
import { useWords } from './useWords';

export function usePlanSentence() {
  const { words, core } = useWords();
  const { plan } = words.account;
  const { account, isPlus } = useAccount();
  if (!account?.planExpiresAt) return plan.free;
  const standing = isPlus
    ? fill(plan.plus, { date: formatDay(localDay(new Date(account.planExpiresAt)), core) })
    : plan.ended;
  return account.subscriptionStatus === 'past_due' ? `${standing}\n${plan.pastDue}` : standing;
}
