import type { subscriptions } from '../db/tables/billing';

export type Subscription = typeof subscriptions.$inferSelect;
export type StoreName = Subscription['store'];

/** What a store says of a purchase now. */
export interface Purchase extends Pick<Subscription, 'purchaseId' | 'status' | 'currentPeriodEnd'> {
  /** An earlier purchase that this one takes the place of. */
  replaces?: string;
  /** Tells the store that Plus was granted. */
  acknowledge?: () => Promise<void>;
}

/** Both calls resolve to undefined when the store refuses, and reject when it cannot be asked. */
export interface Verifier {
  /** Checks the proof that the phone got from its store. */
  verify(receipt: string, userId: string): Promise<Purchase | undefined>;
  lookUp(purchaseId: string): Promise<Purchase | undefined>;
}

export type Verifiers = Partial<Record<StoreName, Verifier>>;

/** Two calls to a store must fit in the 10 seconds that the app waits. */
export const STORE_TIMEOUT_MS = 4000;
