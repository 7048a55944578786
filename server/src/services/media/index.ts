import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { and, eq, lte } from 'drizzle-orm';
import { ApiError } from '../../utils/errors';
import type { UploadedFile } from '../../utils/uploads';
import type { Db } from '../db';
import { newKey, seal, unseal } from '../db/encryption';
import { looseObjects, pages } from '../db/tables/sync';
import { changeUserData } from '../sync/ledger';
import { isNoticeDeleted } from '../sync/rows';
import { dropPages, ofNotice } from './rows';
import type { ObjectStore } from './types';

/** An upload that has no row after this long was cut short. */
const UPLOAD_GRACE_MS = 3_600_000;
const REMOVAL_WAIT_MS = 3000;

export interface PagePlace {
  userId: string;
  noticeId: string;
  order: number;
}

export type Media = ReturnType<typeof createMedia>;

const placeOf = ({ userId, noticeId, order }: PagePlace) => `page/${userId}/${noticeId}/${order}`;

/** Plus users' pages: a row in the database, and an encrypted object in the store. */
export function createMedia(db: Db, store: ObjectStore, key: Buffer) {
  const unlist = (tx: Db, objectKey: string) => tx.delete(looseObjects).where(eq(looseObjects.objectKey, objectKey));

  /** Removes the objects of deleted pages. If the store is down they stay listed, and unreadable, for next time. */
  async function removeLoose() {
    const due = await db.select().from(looseObjects).where(lte(looseObjects.removeAfter, new Date()));
    for (const { objectKey } of due) {
      await store.remove(objectKey);
      await unlist(db, objectKey);
    }
  }

  return {
    async put(place: PagePlace, pageId: string, { bytes, mime }: UploadedFile) {
      const objectKey = randomUUID();
      const ownKey = newKey();
      await db.insert(looseObjects).values({ objectKey, removeAfter: new Date(Date.now() + UPLOAD_GRACE_MS) });
      await store.put(objectKey, seal(ownKey, bytes, objectKey));
      await changeUserData(db, place.userId, async (tx, ledger) => {
        if (await isNoticeDeleted(tx, place.userId, place.noticeId)) {
          throw new ApiError(410, 'notice-deleted', 'This notice was deleted.');
        }
        await dropPages(tx, ledger, place.noticeId, (page) => page.order === place.order);
        const sealedKey = seal(key, ownKey, placeOf(place));
        await tx.insert(pages).values({ ...place, pageId, objectKey, sealedKey, mime, size: bytes.length });
        await unlist(tx, objectKey);
        ledger.storedBytes += bytes.length;
      });
    },

    /** With `pageId`, a page that has since been replaced is not found. */
    async get(place: PagePlace, pageId?: string): Promise<UploadedFile | undefined> {
      const [page] = await db
        .select()
        .from(pages)
        .where(and(ofNotice(place.userId, place.noticeId), eq(pages.order, place.order)));
      if (!page || (pageId && pageId !== page.pageId)) return undefined;
      const sealed = await store.get(page.objectKey);
      const ownKey = unseal(key, page.sealedKey, placeOf(place));
      return sealed && { bytes: unseal(ownKey, sealed, page.objectKey), mime: page.mime };
    },

    list: (userId: string) =>
      db
        .select({ noticeId: pages.noticeId, order: pages.order, pageId: pages.pageId })
        .from(pages)
        .where(eq(pages.userId, userId)),

    removeLoose,

    /** For a request that deleted pages. It waits a moment for the store, and leaves the rest to the upkeep. */
    async removeLooseSoon() {
      await Promise.race([removeLoose().catch(() => {}), setTimeout(REMOVAL_WAIT_MS, undefined, { ref: false })]);
    },
  };
}
