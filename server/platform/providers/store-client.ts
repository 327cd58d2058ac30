import type { PaidPlan, SubscriptionStatus } from '@renolark/contract';

/** The state of one subscription, as its store reports it. */
export interface VerifiedPurchase {
  /** The store's identifier of the subscription, constant across renewals. */
  providerRef: string;
  /** The store's identifier of the latest payment. */
  paymentRef: string;
  plan: PaidPlan;
  nextPlan: PaidPlan | null;
  status: SubscriptionStatus;
  periodStart: Date;
  periodEnd: Date;
  cancelAtPeriodEnd: boolean;
  isTestPurchase: boolean;
  /** When the store reported this state. An older state never replaces a newer one. */
  stateAt: Date;
  /** The user id that the app attached to the purchase. */
  buyerId?: string;
  /** The `providerRef` of the subscription that this one replaces. */
  replacedRef?: string | null;
  needsAcknowledgement?: boolean;
}

export type PurchaseRef = Pick<VerifiedPurchase, 'providerRef' | 'isTestPurchase'>;

/** Every method rejects with `store_unavailable` when the store does not answer. */
export interface StoreClient {
  /** Resolves to the subscription's current state. Rejects with `invalid_receipt` unless the store vouches for it. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
  /** Like `verifyReceipt`, but resolves to null for a notification that concerns none of our plans. */
  verifyNotification?(signedPayload: string): Promise<VerifiedPurchase | null>;
  /** Resolves to null when the store has no paid subscription to one of our plans under that reference. */
  fetchPurchase?(ref: PurchaseRef): Promise<VerifiedPurchase | null>;
  acknowledgePurchase?(providerRef: string, plan: PaidPlan): Promise<void>;
  cancelSubscription?(providerRef: string): Promise<void>;
}
