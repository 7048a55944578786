import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { records } from '../db/tables/sync';
import type { Ledger } from './ledger';

/** Counted for every row, so that tombstones cannot pile up without limit either. */
const ROW_BYTES = 200;

export const bodySize = sql<number>`coalesce(octet_length(${records.body}), 0)`;
const { kind, id, noticeId, updatedAt, change } = records;
/** A row without its body. */
const head = { kind, id, noticeId, updatedAt, change, size: bodySize };

export async function findRow(tx: Db, userId: string, record: { kind: string; id: string }) {
  const [row] = await tx
    .select(head)
    .from(records)
    .where(and(eq(records.userId, userId), eq(kind, record.kind), eq(id, record.id)));
  return row;
}

export const isNoticeDeleted = async (tx: Db, userId: string, id: string) =>
  (await findRow(tx, userId, { kind: 'notices', id }))?.size === 0;

export const livingChildren = (tx: Db, userId: string, parentId: string) =>
  tx
    .select(head)
    .from(records)
    .where(and(eq(records.userId, userId), eq(noticeId, parentId), isNotNull(records.body)));

type Row = Omit<typeof records.$inferSelect, 'userId' | 'change'>;

/** Writes the row as the user's next change. */
export async function writeRow(tx: Db, ledger: Ledger, { kind, id, ...row }: Row, replaced?: { size: number }) {
  const values = { noticeId: row.noticeId, updatedAt: row.updatedAt, body: row.body, change: ++ledger.lastChange };
  ledger.storedBytes += (row.body?.length ?? 0) - (replaced ? replaced.size : -ROW_BYTES);
  await tx
    .insert(records)
    .values({ userId: ledger.userId, kind, id, ...values })
    .onConflictDoUpdate({ target: [records.userId, records.kind, records.id], set: values });
}
