import { PAID_PLANS, STORE_PRODUCT_IDS } from '@renolark/contract';
import type { NativeTransaction, StoreBillingModule } from '@/modules/store-billing';
import { AppError } from '@/utils/errors';
import type { Billing, StoreTransaction } from './types';

function throwStoreError(error: unknown): never {
  throw new AppError('store_unavailable', `StoreKit call failed: ${String(error)}`);
}

export function createAppStoreBilling(nativeModule: StoreBillingModule): Billing {
  function convertTransaction({ transactionId, jws }: NativeTransaction): StoreTransaction {
    return {
      receipt: { provider: 'app_store', receipt: jws },
      finish: () => nativeModule.finishTransaction(transactionId),
    };
  }

  async function getEntitlements(): Promise<StoreTransaction[]> {
    return (await nativeModule.getEntitlements()).map(convertTransaction);
  }

  return {
    provider: 'app_store',
    async getOffers() {
      const products = await nativeModule
        .getProducts(Object.values(STORE_PRODUCT_IDS))
        .catch(throwStoreError);
      return PAID_PLANS.map((plan) => {
        const product = products.find(({ productId }) => productId === STORE_PRODUCT_IDS[plan]);
        if (!product) throw new AppError('store_unavailable', `${STORE_PRODUCT_IDS[plan]} is not on sale`);
        return { plan, displayPrice: product.displayPrice };
      });
    },
    async purchase(plan, userId) {
      try {
        const result = await nativeModule.purchaseProduct(STORE_PRODUCT_IDS[plan], userId);
        return result.status === 'purchased'
          ? { status: 'purchased', transaction: convertTransaction(result) }
          : result;
      } catch {
        return { status: 'declined' };
      }
    },
    async restore() {
      const isSynced = await nativeModule.syncPurchases().catch(throwStoreError);
      return isSynced ? getEntitlements() : null;
    },
    async manage() {
      await nativeModule.showManageSheet().catch(throwStoreError);
      return getEntitlements();
    },
    async getUnfinishedTransactions() {
      return (await nativeModule.getUnfinishedTransactions()).map(convertTransaction);
    },
    watchTransactions(listener) {
      const subscription = nativeModule.addListener('onTransaction', (transaction) =>
        listener(convertTransaction(transaction)),
      );
      return () => subscription.remove();
    },
  };
}
