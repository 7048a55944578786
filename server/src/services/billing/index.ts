import { and, desc, eq } from 'drizzle-orm';
import { ApiError } from '../../utils/errors';
import type { Account } from '../auth/schema';
import type { Db } from '../db';
import { subscriptions } from '../db/tables/billing';
import type { Purchase, StoreName, Subscription, Verifiers } from './types';

const MINUTE_MS = 60_000;

export type Billing = ReturnType<typeof createBilling>;

/** Whether the store may have news: a renewal, a refund, a failed payment or a cancellation. */
function needsCheck({ status, currentPeriodEnd, checkedAt }: Subscription, now: Date) {
  const age = now.getTime() - checkedAt.getTime();
  if (currentPeriodEnd > now) return age > 60 * MINUTE_MS;
  if (checkedAt < currentPeriodEnd) return true;
  return status !== 'canceled' && age > 5 * MINUTE_MS;
}

export function createBilling(db: Db, verifiers: Verifiers) {
  const isPurchase = (store: StoreName, purchaseId: string) =>
    and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));

  const subscriptionsOf = (userId: string) =>
    db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(desc(subscriptions.currentPeriodEnd));

  async function grant(userId: string, store: StoreName, purchase: Purchase) {
    const { purchaseId, status, currentPeriodEnd, replaces } = purchase;
    const news = { status, currentPeriodEnd, checkedAt: new Date() };
    const [saved] = await db
      .insert(subscriptions)
      .values({ store, purchaseId, userId, ...news })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.purchaseId],
        set: news,
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning();
    if (!saved) throw new ApiError(409, 'purchase-in-use', 'This purchase belongs to another account.');
    if (replaces) await db.delete(subscriptions).where(isPurchase(store, replaces));
    // If this fails, the next check finds the purchase unacknowledged and tries again.
    await purchase.acknowledge?.().catch(() => {});
  }

  /** The attempt is noted first, so a store that is down is not asked again on every request. */
  async function checkAgain({ userId, store, purchaseId }: Subscription) {
    await db.update(subscriptions).set({ checkedAt: new Date() }).where(isPurchase(store, purchaseId));
    const purchase = await verifiers[store]?.lookUp(purchaseId).catch(() => undefined);
    if (purchase) await grant(userId, store, purchase);
  }

  return {
    stores: Object.keys(verifiers) as StoreName[],

    async verify(userId: string, store: StoreName, receipt: string) {
      const verifier = verifiers[store];
      if (!verifier) throw new ApiError(400, 'store-off', 'This server takes no purchases from that store.');
      const purchase = await verifier.verify(receipt, userId).catch(() => {
        throw new ApiError(502, 'store-unreachable', 'The store did not answer. The plan is unchanged.');
      });
      if (!purchase) throw new ApiError(400, 'purchase-refused', 'The store does not confirm this purchase.');
      await grant(userId, store, purchase);
    },

    async withPlan({ id, username }: { id: string; username: string }): Promise<Account> {
      const known = await subscriptionsOf(id);
      const due = known.filter((subscription) => needsCheck(subscription, new Date()));
      await Promise.all(due.map(checkAgain));
      const [latest] = due.length ? await subscriptionsOf(id) : known;
      return {
        id,
        username,
        plan: latest && latest.currentPeriodEnd > new Date() ? 'plus' : 'free',
        planExpiresAt: latest?.currentPeriodEnd.toISOString() ?? null,
        subscriptionStatus: latest?.status ?? null,
      };
    },
  };
}
