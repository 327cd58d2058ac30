import type { PaidPlan, SubscriptionStatus } from '@renolark/contract';

export interface VerifiedPurchase {
  /** The store's identifier of the subscription, constant across renewals. */
  providerRef: string;
  plan: PaidPlan;
  status: SubscriptionStatus;
  periodStart: Date;
  periodEnd: Date;
  cancelAtPeriodEnd: boolean;
  /** When the store reported this state. An older state never replaces a newer one. */
  stateAt: Date;
}

export interface ReceiptVerifier {
  /** Rejects with an `ApiError` unless the store vouches for `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}
