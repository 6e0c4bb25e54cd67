export interface StoreEntitlement {
  isPro: boolean;
  expiresAt: string | null;
}

/** 'pending' awaits approval or payment, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** Every call rejects on a store error. A rejection never means "not Pro". */
export interface BillingService {
  /** The localised monthly price. */
  getProduct(): Promise<string>;
  subscribe(): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Fires when a purchase completes late. Returns the unsubscriber. */
  onEntitlementChanged(listener: () => void): () => void;
}
