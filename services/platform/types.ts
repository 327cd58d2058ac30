import type { PaidPlan, StoreReceipt } from '@renolark/contract';

export interface Offer {
  plan: PaidPlan;
  /** The store's localised monthly price. */
  displayPrice: string;
}

export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Resolves to null when the user backs out. */
  purchase(plan: PaidPlan, userId: string): Promise<StoreReceipt | null>;
}

/** The device services that the entry point supplies. */
export interface PlatformServices {
  /** Null on a platform without a store binding. */
  billing: Billing | null;
}
