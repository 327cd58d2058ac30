import { jest } from '@jest/globals';
import { STORE_PRODUCT_IDS } from '@renolark/contract';

/** The in-memory API applies a receipt's JSON to the subscription. */
export const createNativeTransaction = (fields) => ({
  transactionId: '7',
  jws: JSON.stringify({ status: 'active', ...fields }),
});

/** A stand-in for the Swift module in modules/store-billing. */
export function createFakeStoreKit() {
  const listeners = new Set();
  return {
    getProducts: jest.fn(async () => [
      { productId: STORE_PRODUCT_IDS.pro, displayPrice: '22,99 €' },
      { productId: STORE_PRODUCT_IDS.basic, displayPrice: '11,99 €' },
    ]),
    purchaseProduct: jest.fn(async () => ({
      status: 'purchased',
      ...createNativeTransaction({ plan: 'basic' }),
    })),
    syncPurchases: jest.fn(async () => true),
    getEntitlements: jest.fn(async () => []),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => undefined),
    showManageSheet: jest.fn(async () => undefined),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitTransaction: (transaction) => listeners.forEach((listener) => listener(transaction)),
  };
}
