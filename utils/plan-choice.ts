import type { PaidPlan, StoreProvider, Subscription } from '@renolark/contract';

export type PlanChoice =
  | 'subscribe'
  | 'upgrade'
  | 'downgrade'
  | 'undoDowngrade'
  | 'resume'
  | 'fixPayment'
  | 'current'
  | 'scheduled'
  | 'unavailable';

/** Returns what choosing `plan` would do. `deviceStore` is the store that this device can buy from. */
export function getPlanChoice(
  subscription: Subscription,
  plan: PaidPlan,
  deviceStore: StoreProvider | undefined,
): PlanChoice {
  if (subscription.plan === 'none') return deviceStore ? 'subscribe' : 'unavailable';
  if (subscription.status === 'past_due') return 'fixPayment';
  // Buying from a second store would bill the user twice.
  if (subscription.provider !== deviceStore) return 'unavailable';
  if (plan === subscription.nextPlan) return 'scheduled';
  if (plan !== subscription.plan) return plan === 'pro' ? 'upgrade' : 'downgrade';
  if (subscription.cancelAtPeriodEnd) return 'resume';
  return subscription.nextPlan ? 'undoDowngrade' : 'current';
}
