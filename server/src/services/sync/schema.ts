import { SYNC_LIMITS } from '@notice/core';
import { z } from 'zod';
import { MAX_PAGES } from '../reading/errors';

export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);

/** All that the server knows of a record. It never looks inside `body`, so the app could encrypt that itself. */
export const syncRecordSchema = z.object({
  kind: z.enum(['notices', 'messages', 'receipts', 'events']),
  id: idSchema,
  /** The notice that it is deleted with. */
  noticeId: idSchema.optional(),
  /** Milliseconds. Of two writes that did not know of each other the greater wins, or on a tie the first to arrive. */
  updatedAt: z.int().min(0),
  /** Null is a tombstone. */
  body: z.string().max(SYNC_LIMITS.bodyLength).nullable(),
});

export const incomingRecordSchema = syncRecordSchema.extend({
  /** A notice's pages, in order. Stored pages that it no longer lists are removed. */
  pageIds: z.array(idSchema).max(MAX_PAGES).optional(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type IncomingRecord = z.infer<typeof incomingRecordSchema>;
