import type { Billing, StoreTransaction } from '@/services/platform/types';
import { fetchSubscription } from '@/services/subscription';
import { useSessionStore } from '@/stores/session';
import { getDevProviderRef } from '../shared/receipt';
import { requestManageAction } from './ManageSheet';
import { applyPurchase, convertToStoreState, type StoreState } from './store-state';

async function fetchStoreState(): Promise<StoreState | null> {
  return convertToStoreState(await fetchSubscription());
}

function createTransaction(state: StoreState): StoreTransaction {
  const providerRef = getDevProviderRef(useSessionStore.getState().session?.user.id ?? '');
  return {
    receipt: { provider: 'app_store', receipt: JSON.stringify({ providerRef, ...state }) },
    finish: async () => undefined,
  };
}

export const devBilling: Billing = {
  provider: 'app_store',
  getOffers: async () => [
    { plan: 'basic', displayPrice: '€9.99' },
    { plan: 'pro', displayPrice: '€19.99' },
  ],
  async purchase(plan) {
    return {
      status: 'purchased',
      transaction: createTransaction(applyPurchase(await fetchStoreState(), plan)),
    };
  },
  async restore() {
    const state = await fetchStoreState();
    return state ? [createTransaction(state)] : [];
  },
  async manage() {
    const action = await requestManageAction();
    const state = await fetchStoreState();
    return action && state ? [createTransaction(action.apply(state))] : [];
  },
  getUnfinishedTransactions: async () => [],
  watchTransactions: () => () => undefined,
};
