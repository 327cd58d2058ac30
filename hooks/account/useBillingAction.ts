import type { PaidPlan, StoreProvider } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import type { Billing } from '@/services/platform/types';
import { useSessionStore } from '@/stores/session';
import { getErrorCode } from '@/utils/errors';
import { refreshSubscription } from '../quota/useSubscription';
import { usePlatformServices } from '../usePlatformServices';
import { submitTransaction } from './submit-transaction';

export type BillingAction =
  { type: 'purchase'; plan: PaidPlan } | { type: 'restore' } | { type: 'manage'; provider: StoreProvider };

export type BillingOutcome =
  | 'dismissed'
  | 'subscribed'
  | 'changeScheduled'
  | 'pending'
  | 'declined'
  | 'unconfirmed'
  | 'restored'
  | 'nothingToRestore';

const MANAGEMENT_URLS: Record<StoreProvider, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

async function purchasePlan(billing: Billing, plan: PaidPlan, userId: string): Promise<BillingOutcome> {
  const result = await billing.purchase(plan, userId);
  if (result.status === 'cancelled') return 'dismissed';
  if (result.status !== 'purchased') return result.status;
  try {
    const subscription = await submitTransaction(result.transaction);
    if (subscription.nextPlan === plan) return 'changeScheduled';
    return subscription.plan === plan && subscription.status === 'active' ? 'subscribed' : 'unconfirmed';
  } catch (error) {
    if (getErrorCode(error) === 'receipt_in_use') throw error;
    // The store has charged the user, so this must not read as a purchase to repeat.
    return 'unconfirmed';
  }
}

async function restorePurchases(billing: Billing): Promise<BillingOutcome> {
  const transactions = await billing.restore();
  if (!transactions) return 'dismissed';
  const subscriptions = await Promise.all(transactions.map(submitTransaction));
  return subscriptions.some(({ plan }) => plan !== 'none') ? 'restored' : 'nothingToRestore';
}

async function manageSubscription(billing: Billing | null, provider: StoreProvider): Promise<BillingOutcome> {
  if (billing?.provider === provider) {
    const transactions = await billing.manage();
    await Promise.all(transactions.map(submitTransaction));
    if (transactions.length === 0) await refreshSubscription();
  } else {
    await Linking.openURL(MANAGEMENT_URLS[provider]);
  }
  return 'dismissed';
}

export function useBillingAction(): UseMutationResult<BillingOutcome, Error, BillingAction> {
  const { billing } = usePlatformServices();
  const userId = useSessionStore((state) => state.session?.user.id);
  return useMutation({
    mutationFn(action) {
      if (action.type === 'manage') return manageSubscription(billing, action.provider);
      if (!billing || !userId) throw new Error(`${action.type} requires a store binding and a session`);
      return action.type === 'purchase'
        ? purchasePlan(billing, action.plan, userId)
        : restorePurchases(billing);
    },
  });
}
