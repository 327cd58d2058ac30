import type {
  IdentityCredential,
  IdentityProvider,
  PaidPlan,
  StoreProvider,
  StoreReceipt,
} from '@renolark/contract';

export interface Offer {
  plan: PaidPlan;
  /** The store's localised monthly price. */
  displayPrice: string;
}

export interface StoreTransaction {
  receipt: StoreReceipt;
  /** Until this is called, the store lists the transaction as unfinished. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'cancelled' | 'pending' | 'declined' };

export interface Billing {
  provider: StoreProvider;
  getOffers(): Promise<Offer[]>;
  purchase(plan: PaidPlan, userId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's running subscriptions, or to null when the user cancels. */
  restore(): Promise<StoreTransaction[] | null>;
  /** Opens the store's subscription settings, and resolves to the running subscriptions when they close. */
  manage(): Promise<StoreTransaction[]>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Reports renewals and purchases that complete later. Returns a function that unsubscribes. */
  watchTransactions(listener: (transaction: StoreTransaction) => void): () => void;
}

/** Shows the provider's sign-in, and resolves to null when the user cancels. */
export type RequestCredential = (nonce: string) => Promise<IdentityCredential | null>;

/** The device services that the entry point supplies. */
export interface PlatformServices {
  /** Null on a platform without a store binding. */
  billing: Billing | null;
  /** Holds only the providers whose sign-in can work on this platform. */
  identityProviders: Partial<Record<IdentityProvider, RequestCredential>>;
}
