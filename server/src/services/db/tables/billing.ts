import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumn } from './accounts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text('store', { enum: ['app-store', 'google-play', 'local'] }).notNull(),
    /** The store's lasting name for the purchase. As the key, it ties one purchase to one account. */
    purchaseId: text('purchase_id').notNull(),
    userId: ownerColumn(),
    status: text('status', { enum: ['active', 'past_due', 'canceled'] }).notNull(),
    /** Plus lasts until then. A refund moves it into the past. */
    currentPeriodEnd: instant('current_period_end').notNull(),
    checkedAt: instant('checked_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.purchaseId] }), index('subscriptions_user').on(table.userId)],
);
