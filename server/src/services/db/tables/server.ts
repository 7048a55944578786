import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const counters = pgTable(
  'counters',
  {
    /** A keyed hash: never the address, name or notice that is being counted. */
    key: text('key').primaryKey(),
    count: integer('count').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('counters_expiry').on(table.expiresAt)],
);

/** One row, which lets a server notice that it was given another data key than the database was written with. */
export const keyCheck = pgTable('key_check', {
  id: integer('id').primaryKey(),
  fingerprint: text('fingerprint').notNull(),
});
