import type { StoreReceipt, SubscriptionPlan } from '../api/generated/api.schemas';

export type StorePlan = {
  plan: SubscriptionPlan;
  /** The renewal price as the store formats it, such as "€5.99". */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
};

export type BillingResult =
  { status: 'success'; receipts: StoreReceipt[] } | { status: 'cancelled' } | { status: 'pending' };

/** The phone's store. A method rejects if the store fails. See docs/subscriptions.md. */
export type Billing = {
  getPlans: () => Promise<StorePlan[]>;
  /** The store attaches `accountToken`, the user id, to the purchase. */
  buy: (plan: SubscriptionPlan, accountToken: string) => Promise<BillingResult>;
  /** Succeeds with the store account's purchases, possibly none. */
  restore: () => Promise<BillingResult>;
  /** The store keeps a paid purchase in this list, across launches, until `finishPurchase`. */
  listUnfinishedReceipts: () => Promise<StoreReceipt[]>;
  /** Called once the server has recorded the purchase. Idempotent. */
  finishPurchase: (receipt: StoreReceipt) => Promise<void>;
  /** Calls `listener` when a purchase completes outside `buy`, as a pending one does. */
  subscribeToPurchases: (listener: () => void) => () => void;
};
