import { z } from 'zod';

// The rules of follow-up questions that the app and the server both apply.

export const FREE_QUESTIONS_A_DAY = 20;
export const QUESTION_LIMIT_CODE = 'question-limit';

/** Removing a short secret can make a question a little longer than the 1,000 characters that its field takes. */
export const questionSchema = z.string().trim().min(1).max(2000);

export const REPLY_KINDS = [
  'answer',
  'no-prediction',
  'no-case-status',
  'no-credentials',
  'see-attorney',
  'not-in-notice',
] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

/** A reply streams as pieces of text, and ends with its kind and links. */
export const replyEventSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ kind: z.enum(REPLY_KINDS), links: z.array(z.object({ title: z.string(), url: z.string() })) }),
]);
export type ReplyEvent = z.infer<typeof replyEventSchema>;
