import { useState } from 'react';
import { findProvider, verifyReceipt, type PurchaseFailure } from '../services/account/purchases';
import type { Offer, Receipt } from '../services/billing';
import { useLoaded } from './useLoaded';
import { useAppDispatch } from './useStore';

async function loadShop() {
  const provider = await findProvider();
  return { provider, offers: (await provider?.getOffers()) ?? [] };
}

export function useCheckout() {
  const dispatch = useAppDispatch();
  const [load, setLoad] = useState(() => loadShop);
  const { value: shop, failed } = useLoaded(load);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<PurchaseFailure>();

  async function redeem(fromStore: Promise<Receipt | undefined> | undefined, withoutReceipt?: PurchaseFailure) {
    setBusy(true);
    setFailure(undefined);
    try {
      const receipt = await fromStore;
      setFailure(receipt ? await dispatch(verifyReceipt(receipt)) : withoutReceipt);
    } catch {
      setFailure('failed');
    }
    setBusy(false);
  }

  const offers: Offer[] | 'loading' | 'failed' = shop?.offers ?? (failed ? 'failed' : 'loading');
  return {
    offers,
    busy,
    failure,
    // A new function is a new load.
    reload: () => setLoad(() => () => loadShop()),
    purchase: (offerId: string) => redeem(shop?.provider?.purchase(offerId)),
    restore: () => redeem(shop?.provider?.restore(), 'nothingToRestore'),
  };
}
