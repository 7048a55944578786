export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, with its currency. A test purchase has none. */
  price?: string;
}

/** The store's proof of a purchase: a signed transaction or a purchase token. Only the server decides what it is worth. */
export interface Receipt {
  store: 'app-store' | 'google-play' | 'local';
  receipt: string;
}

/** A call rejects when the store cannot be reached. */
export interface BillingProvider {
  getOffers(): Promise<Offer[]>;
  /** Undefined when the user backs out. */
  purchase(offerId: string): Promise<Receipt | undefined>;
  /** May ask the user to sign in to their store. */
  restore(): Promise<Receipt | undefined>;
  /** What the store already knows on this device. It never shows anything. */
  currentEntitlement(): Promise<Receipt | undefined>;
}
