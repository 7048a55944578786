import { type Facts, needsAction } from '@notice/core';

/** The questions that fit this letter, the most useful first. They are keys of the chat words. */
export function suggestedQuestions({ kind, dates, evidence }: Facts) {
  if (kind === 'suspected-scam') return ['real', 'next', 'findLawyer'] as const;
  const role = dates.find(needsAction)?.role;
  if (!role) return ['next', 'when', 'real', 'findLawyer'] as const;
  if (role !== 'deadline') return ['when', 'where', 'bring', 'miss', 'next', 'findLawyer'] as const;
  return ['when', ...(evidence.length ? (['send'] as const) : []), 'miss', 'next', 'findLawyer'] as const;
}
