import { expect, test } from 'vitest';
import { getPlanChoice } from '@/utils/plan-choice';

const ACTIVE = { status: 'active', provider: 'app_store', cancelAtPeriodEnd: false, nextPlan: null };

test.for([
  ['basic', { plan: 'none', provider: 'play_store' }, 'subscribe'],
  ['basic', { plan: 'basic' }, 'current'],
  ['pro', { plan: 'basic' }, 'upgrade'],
  ['basic', { plan: 'pro' }, 'downgrade'],
  ['basic', { plan: 'pro', nextPlan: 'basic' }, 'scheduled'],
  ['pro', { plan: 'pro', nextPlan: 'basic' }, 'undoDowngrade'],
  ['basic', { plan: 'basic', cancelAtPeriodEnd: true }, 'resume'],
  ['pro', { plan: 'basic', status: 'past_due' }, 'fixPayment'],
  ['pro', { plan: 'basic', provider: 'play_store' }, 'unavailable'],
])('on iOS, choosing %s with %o is "%s"', ([plan, subscription, expected]) => {
  expect(getPlanChoice({ ...ACTIVE, ...subscription }, plan, 'app_store')).toBe(expected);
});
