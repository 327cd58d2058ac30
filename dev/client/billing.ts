import { addMonths } from 'date-fns/addMonths';
import type { Billing } from '@/services/platform/types';
import type { DevPurchase } from '../shared/receipt';

export const devBilling: Billing = {
  getOffers: async () => [
    { plan: 'basic', displayPrice: '€9.99' },
    { plan: 'pro', displayPrice: '€19.99' },
  ],
  async purchase(plan, userId) {
    const now = new Date();
    const purchase: DevPurchase = {
      providerRef: `dev-${userId}`,
      plan,
      status: 'active',
      periodStart: now,
      periodEnd: addMonths(now, 1),
      cancelAtPeriodEnd: false,
      nextPlan: null,
      stateAt: now,
    };
    return { provider: 'app_store', receipt: JSON.stringify(purchase) };
  },
};
