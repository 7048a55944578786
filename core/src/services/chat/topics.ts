import type english from '../../../data/questions/en.json';
import type { ReplyKind } from '../../utils/questions';

export type Topic = keyof typeof english.topics;

/** What we decline to do. Every other topic is answered. */
export const REFUSALS: Partial<Record<Topic, ReplyKind>> = {
  predict: 'no-prediction',
  arrest: 'no-prediction',
  waiting: 'no-prediction',
  status: 'no-case-status',
  credentials: 'no-credentials',
  forgot: 'no-credentials',
  advice: 'see-attorney',
  draft: 'see-attorney',
  sign: 'see-attorney',
  offTopic: 'not-in-notice',
};

export const kindOfTopic = (topic: Topic): ReplyKind => REFUSALS[topic] ?? 'answer';
