import type { PaidPlan, Subscription } from '@renolark/contract';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import type { DevPurchase } from '../shared/receipt';

export type StoreState = Omit<DevPurchase, 'providerRef' | 'stateAt'>;

/** The dev store keeps no records: it starts from the server's, so it works for any account on any device. */
export function convertToStoreState(subscription: Subscription): StoreState | null {
  const { plan, nextPlan, status, periodStart, periodEnd, cancelAtPeriodEnd } = subscription;
  if (plan === 'none' || !periodStart || !periodEnd) return null;
  return {
    plan,
    nextPlan,
    status,
    cancelAtPeriodEnd,
    periodStart: new Date(periodStart),
    periodEnd: new Date(periodEnd),
  };
}

function startPeriod(plan: PaidPlan, periodStart: Date): StoreState {
  const periodEnd = addMonths(periodStart, 1);
  return { plan, nextPlan: null, status: 'active', periodStart, periodEnd, cancelAtPeriodEnd: false };
}

/** As in the App Store, an upgrade starts a period at once and a downgrade waits for the renewal. */
export function applyPurchase(state: StoreState | null, plan: PaidPlan): StoreState {
  if (!state || (state.plan === 'basic' && plan === 'pro')) return startPeriod(plan, new Date());
  return {
    ...state,
    status: 'active',
    nextPlan: plan === state.plan ? null : plan,
    cancelAtPeriodEnd: false,
  };
}

export interface ManageAction {
  label: string;
  apply(state: StoreState): StoreState;
}

export const MANAGE_ACTIONS: ManageAction[] = [
  {
    label: 'Cancel subscription',
    apply: (state) => ({
      ...state,
      status: state.status === 'past_due' ? 'expired' : state.status,
      nextPlan: null,
      cancelAtPeriodEnd: true,
    }),
  },
  { label: 'Resume subscription', apply: (state) => ({ ...state, cancelAtPeriodEnd: false }) },
  {
    label: 'Renew now',
    apply: ({ plan, nextPlan, periodEnd }) => startPeriod(nextPlan ?? plan, max([periodEnd, new Date()])),
  },
  {
    label: 'Fail the payment',
    apply: (state) => ({ ...state, status: 'past_due', cancelAtPeriodEnd: false }),
  },
];
