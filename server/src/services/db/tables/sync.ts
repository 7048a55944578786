import { bigint, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { ownerColumn } from './accounts';

export const records = pgTable(
  'records',
  {
    userId: ownerColumn(),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    /** The notice that this record is deleted with. */
    noticeId: text('notice_id'),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    change: bigint('change', { mode: 'number' }).notNull(),
    /** Encrypted. Null is a tombstone. */
    body: bytes('body'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    uniqueIndex('records_change').on(table.userId, table.change),
    index('records_notice').on(table.userId, table.noticeId),
  ],
);

export const pages = pgTable(
  'pages',
  {
    userId: ownerColumn(),
    noticeId: text('notice_id').notNull(),
    order: integer('page_order').notNull(),
    /** The app's name for this photo. A retaken page has a new one. */
    pageId: text('page_id').notNull(),
    objectKey: text('object_key').notNull(),
    /** The object's own key, encrypted. Without this row the object can never be opened. */
    sealedKey: bytes('sealed_key').notNull(),
    mime: text('mime').notNull(),
    size: integer('size').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.noticeId, table.order] })],
);

/** Stored objects that no page refers to. Listing them lets a removal finish after a crash or an outage. */
export const looseObjects = pgTable('loose_objects', {
  objectKey: text('object_key').primaryKey(),
  removeAfter: instant('remove_after').notNull(),
});
