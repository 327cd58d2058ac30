import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { addDays, addMonths } from 'date-fns';
import { expect, test } from 'vitest';
import { countMakeover, getSubscription, runRecheck, submitReceipt } from '../support/subscriptions';
import { startProviderStack } from './support/provider-stack';

const { stack, playStore, createSubscriber } = await startProviderStack();

test("a purchase token grants the plan until Play's expiry time", async () => {
  const { subscription, responseBody } = await createSubscriber(playStore, { plan: 'pro' });
  expect(responseBody).toMatchObject({
    plan: 'pro',
    status: 'active',
    provider: 'play_store',
    periodEnd: subscription.lineItem.expiryTime.toISOString(),
  });
});

test('a new purchase is acknowledged', async () => {
  const { subscription } = await createSubscriber(playStore);
  await expect.poll(() => subscription.acknowledgedProductId).toBe(STORE_PRODUCT_IDS.basic);
});

test.for([{ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }, { testPurchase: {} }, { lineItems: [] }])(
  'a subscription with %o grants nothing',
  async (fields) => {
    const { user, responseBody } = await createSubscriber(playStore, fields);
    expect(responseBody.code).toBe('invalid_receipt');
    expect((await getSubscription(user)).plan).toBe('none');
  },
);

test.for(['-unknown', '?copy=1', '#copy'])('a real token followed by "%s" is refused', async (suffix) => {
  const user = await stack.createUser({ plan: 'none' });
  const receipt = playStore.buySubscription(user).token + suffix;
  expect((await user.post('/subscription/receipt', { provider: 'play_store', receipt })).body.code).toBe(
    'invalid_receipt',
  );
});

test.for([
  ['CANCELED', { plan: 'basic', status: 'active', cancelAtPeriodEnd: true }],
  ['ON_HOLD', { plan: 'basic', status: 'past_due' }],
  ['PAUSED', { plan: 'none', status: 'expired' }],
  ['EXPIRED', { plan: 'none', status: 'expired' }],
])('a re-check applies the state %s', async ([state, expected]) => {
  const { user, subscription } = await createSubscriber(playStore);
  subscription.resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  await runRecheck(stack, user);
  expect(await getSubscription(user)).toMatchObject(expected);
});

test('a re-check during an outage keeps the plan', async () => {
  const { user, responseBody } = await createSubscriber(playStore);
  playStore.isDown = true;
  await runRecheck(stack, user);
  expect(await getSubscription(user)).toEqual(responseBody);
});

test('a new order starts a new usage counter', async () => {
  const { user, subscription } = await createSubscriber(playStore);
  await countMakeover(stack, user);
  Object.assign(subscription.lineItem, {
    latestSuccessfulOrderId: 'renewal',
    expiryTime: addMonths(new Date(), 2),
  });
  await runRecheck(stack, user);
  expect((await getSubscription(user)).makeoversUsed).toBe(0);
});

test('a grace period extends access without a new usage counter', async () => {
  const { user, subscription } = await createSubscriber(playStore);
  await countMakeover(stack, user);
  subscription.resource.subscriptionState = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
  subscription.lineItem.expiryTime = addDays(subscription.lineItem.expiryTime, 7);
  await runRecheck(stack, user);
  const periodEnd = subscription.lineItem.expiryTime.toISOString();
  expect(await getSubscription(user)).toMatchObject({ status: 'active', periodEnd, makeoversUsed: 1 });
});

test('subscribing again within the paid period keeps the usage counter', async () => {
  const { user, subscription } = await createSubscriber(playStore);
  await countMakeover(stack, user);
  const replacement = playStore.buySubscription(user, { linkedPurchaseToken: subscription.token });
  expect(await submitReceipt(user, replacement)).toMatchObject({ plan: 'basic', makeoversUsed: 1 });
});

test('a replaced token grants nothing, even while Play still reports it as active', async () => {
  const { user, subscription } = await createSubscriber(playStore, { plan: 'pro' });
  await submitReceipt(user, playStore.buySubscription(user, { linkedPurchaseToken: subscription.token }));
  expect((await submitReceipt(user, subscription)).plan).toBe('basic');
});

test('a deferred downgrade keeps the plan until the renewal', async () => {
  const { user, subscription } = await createSubscriber(playStore, { plan: 'pro' });
  subscription.lineItem.deferredItemReplacement = { productId: STORE_PRODUCT_IDS.basic };
  subscription.resource.lineItems.unshift({ productId: STORE_PRODUCT_IDS.basic });
  expect(await submitReceipt(user, subscription)).toMatchObject({ plan: 'pro', nextPlan: 'basic' });
});
