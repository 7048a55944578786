import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db';
import { looseObjects, pages } from '../db/tables/sync';
import type { Ledger } from '../sync/ledger';

type Page = typeof pages.$inferSelect;

export const ofNotice = (userId: string, noticeId: string) =>
  and(eq(pages.userId, userId), eq(pages.noticeId, noticeId));

/** Deletes the chosen pages of a notice, and lists their objects for removal. */
export async function dropPages(tx: Db, ledger: Ledger, noticeId: string, choose: (page: Page) => boolean) {
  const inNotice = ofNotice(ledger.userId, noticeId);
  const chosen = (await tx.select().from(pages).where(inNotice)).filter(choose);
  if (!chosen.length) return;
  const keys = chosen.map((page) => page.objectKey);
  await tx.delete(pages).where(and(inNotice, inArray(pages.objectKey, keys)));
  await tx.insert(looseObjects).values(keys.map((objectKey) => ({ objectKey, removeAfter: new Date() })));
  for (const page of chosen) ledger.storedBytes -= page.size;
}

export async function dropAllPages(tx: Db, ledger: Ledger) {
  const notices = await tx.selectDistinct({ id: pages.noticeId }).from(pages).where(eq(pages.userId, ledger.userId));
  for (const { id } of notices) await dropPages(tx, ledger, id, () => true);
}
