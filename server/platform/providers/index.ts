import type { StoreProvider } from '@renolark/contract';
import type { Settings } from '../settings';
import type { ReceiptVerifier } from './receipt-verifier';

/** The adapters for Apple and Google. A provider without an adapter grants nothing. */
export interface Providers {
  receiptVerifiers: Partial<Record<StoreProvider, ReceiptVerifier>>;
}

export function createProviders(_settings: Settings): Providers {
  return { receiptVerifiers: {} };
}
