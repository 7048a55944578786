import { call } from '../api';
import { billingProvider, type Receipt } from '../billing';
import type { AppThunk } from '../store/types';
import { saveAccount, selectAccount } from './state';

/** Undefined when this build and this server have no store in common. Rejects when the server cannot be asked. */
export async function findProvider() {
  const reply = await call((api) => api.GET('/billing/stores'));
  if (!reply.ok) throw new Error(reply.problem.kind);
  return billingProvider(reply.value.stores);
}

export type PurchaseFailure = 'failed' | 'otherAccount' | 'nothingToRestore';

/** The plan changes only on the server's word. */
export const verifyReceipt =
  (receipt: Receipt): AppThunk<Promise<PurchaseFailure | undefined>> =>
  async (dispatch, getState) => {
    const reply = await call((api) => api.POST('/billing/verify', { body: receipt }));
    if (!reply.ok) return reply.problem.code === 'purchase-in-use' ? 'otherAccount' : 'failed';
    if (selectAccount(getState())?.userId === reply.value.id) await dispatch(saveAccount(reply.value));
    return reply.value.plan === 'plus' ? undefined : 'nothingToRestore';
  };

/** Picks up a renewal, or a purchase that was paid for but never reached the server. */
export const verifyEntitlement: AppThunk<Promise<void>> = async (dispatch) => {
  const receipt = await findProvider()
    .then((provider) => provider?.currentEntitlement())
    .catch(() => undefined);
  if (receipt) await dispatch(verifyReceipt(receipt));
};
