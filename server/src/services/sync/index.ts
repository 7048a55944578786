import { SYNC_LIMITS } from '@notice/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import { ApiError } from '../../utils/errors';
import type { Db } from '../db';
import { seal, unseal } from '../db/encryption';
import { users } from '../db/tables/accounts';
import { records } from '../db/tables/sync';
import { dropPages } from '../media/rows';
import { changeUserData, type Ledger } from './ledger';
import { bodySize, findRow, isNoticeDeleted, livingChildren, writeRow } from './rows';
import type { IncomingRecord, SyncRecord } from './schema';

export type Sync = ReturnType<typeof createSync>;

interface Sender {
  /** The sender's cursor. */
  since: number;
  /** Without it, records that the server does not know are passed over. */
  mayAdd: boolean;
}

const placeOf = (userId: string, { kind, id }: { kind: string; id: string }) => `record/${userId}/${kind}/${id}`;

export function createSync(db: Db, key: Buffer) {
  /** Resolves to whether the record was stored as sent and no other changed, so that the sender has nothing to learn. */
  async function merge(tx: Db, ledger: Ledger, record: IncomingRecord, { since, mayAdd }: Sender) {
    const { userId } = ledger;
    const stored = await findRow(tx, userId, record);
    if (!stored && !mayAdd) return false;
    // A write from a device that has already seen the stored version is the later one, whatever its clock says.
    if (stored && stored.change > since && stored.updatedAt >= record.updatedAt) return false;
    const updatedAt = Math.max(record.updatedAt, (stored?.updatedAt ?? -1) + 1);

    const noticeId = record.kind === 'notices' ? null : (record.noticeId ?? null);
    const orphan = noticeId !== null && (await isNoticeDeleted(tx, userId, noticeId));
    const body = record.body === null || orphan ? null : seal(key, Buffer.from(record.body), placeOf(userId, record));
    await writeRow(tx, ledger, { ...record, noticeId, updatedAt, body }, stored);

    const asSent = updatedAt === record.updatedAt && (!orphan || record.body === null);
    if (record.kind !== 'notices') return asSent;

    const pageIds = body ? record.pageIds : [];
    if (pageIds) await dropPages(tx, ledger, record.id, (page) => pageIds[page.order - 1] !== page.pageId);
    const children = body ? [] : await livingChildren(tx, userId, record.id);
    for (const child of children) await writeRow(tx, ledger, { ...child, body: null }, child);
    return asSent && !children.length;
  }

  /** The number of the last change that fits in one reply. */
  async function endOfPage(userId: string, since: number) {
    const sizes = await db
      .select({ change: records.change, size: bodySize })
      .from(records)
      .where(and(eq(records.userId, userId), gt(records.change, since)))
      .orderBy(records.change)
      .limit(SYNC_LIMITS.recordsPerCall);
    let total = 0;
    return (sizes.find(({ size }) => (total += size) >= SYNC_LIMITS.lengthPerCall) ?? sizes.at(-1))?.change ?? since;
  }

  return {
    /** The records that changed after the cursor `since`. */
    async pull(userId: string, since: number) {
      const [{ lastChange } = { lastChange: 0 }] = await db.select().from(users).where(eq(users.id, userId));
      if (since > lastChange) throw new ApiError(409, 'cursor-unknown', 'Start again from 0 and send every record.');
      const cursor = await endOfPage(userId, since);
      const rows = await db
        .select()
        .from(records)
        .where(and(eq(records.userId, userId), gt(records.change, since), lte(records.change, cursor)))
        .orderBy(records.change);
      const changed = rows.map((row) => ({
        kind: row.kind as SyncRecord['kind'],
        id: row.id,
        noticeId: row.noticeId ?? undefined,
        updatedAt: row.updatedAt,
        body: row.body && unseal(key, row.body, placeOf(userId, row)).toString(),
      }));
      return { records: changed, cursor, more: cursor < lastChange };
    },

    /**
     * Stores all of the records or none. A sender that had seen every change gets a cursor past its own, so that it
     * does not download them again; any other keeps `since`.
     */
    push: (userId: string, incoming: IncomingRecord[], sender: Sender) =>
      changeUserData(db, userId, async (tx, ledger) => {
        let inStep = sender.since === ledger.lastChange;
        for (const record of incoming) inStep = (await merge(tx, ledger, record, sender)) && inStep;
        return { cursor: inStep ? ledger.lastChange : sender.since };
      }),
  };
}
