import { requireOptionalNativeModule } from 'expo';
import type { BillingProvider, Receipt } from './types';

export type { BillingProvider, Offer, Receipt } from './types';

/** Grants Plus at once, for nothing. The server remembers the purchase, so there is none to restore. */
const localProvider: BillingProvider = {
  getOffers: async () => [{ id: 'test', period: 'month' }],
  purchase: async (offerId) => ({ store: 'local', receipt: offerId }),
  restore: async () => undefined,
  currentEntitlement: async () => undefined,
};

/** The native module that speaks to StoreKit or Play Billing, in a build that has one. */
type StoreBridge = BillingProvider & { store: Receipt['store'] };

/** A way to buy that the server can also verify, so nobody pays for what cannot be granted. */
export function billingProvider(serverStores: Receipt['store'][]): BillingProvider | undefined {
  const bridge = requireOptionalNativeModule<StoreBridge>('StoreBilling');
  if (bridge && serverStores.includes(bridge.store)) return bridge;
  return serverStores.includes('local') ? localProvider : undefined;
}
