import { subMonths } from 'date-fns';
import { expect, test } from 'vitest';
import { APPLE_STATUSES } from '../support/providers/mock-app-store';
import { countMakeover, endPeriod, getSubscription, submitReceipt } from '../support/subscriptions';
import { startProviderStack } from './support/provider-stack';

const { stack, appStore, playStore, createSubscriber } = await startProviderStack();

const createUserWithoutPlan = () => stack.createUser({ plan: 'none' });

test.for([
  ['App Store', appStore],
  ['Play', playStore],
])("another user's %s receipt is refused before its buyer has sent it", async ([, store]) => {
  const subscription = store.buySubscription(await createUserWithoutPlan());
  const otherUser = await createUserWithoutPlan();
  expect((await submitReceipt(otherUser, subscription)).code).toBe('receipt_in_use');
  expect((await getSubscription(otherUser)).plan).toBe('none');
});

test('a receipt that names no buyer goes to exactly one of the users who send it at once', async () => {
  const subscription = appStore.buySubscription(null);
  const users = await Promise.all(Array.from({ length: 8 }, createUserWithoutPlan));
  await Promise.all(users.map((user) => submitReceipt(user, subscription)));
  const subscriptions = await Promise.all(users.map(getSubscription));
  expect(subscriptions.filter(({ plan }) => plan === 'basic')).toHaveLength(1);
});

test('a receipt stays bound to its account after that account buys another subscription', async () => {
  const { user, subscription } = await createSubscriber(appStore, { appAccountToken: undefined });
  await submitReceipt(user, playStore.buySubscription(user, { plan: 'pro' }));
  expect((await submitReceipt(await createUserWithoutPlan(), subscription)).code).toBe('receipt_in_use');
});

test('a user who pays with an Apple Account that another user subscribed with gets the plan', async () => {
  const { user: firstUser, subscription } = await createSubscriber(appStore);
  await endPeriod(stack, firstUser);
  const buyer = await createUserWithoutPlan();
  subscription.recordPayment('basic', Date.now());
  subscription.transaction.appAccountToken = buyer.id;
  expect((await submitReceipt(buyer, subscription)).plan).toBe('basic');
  expect((await getSubscription(firstUser)).plan).toBe('none');
});

test('an expired receipt does not replace a running plan', async () => {
  const { user, responseBody } = await createSubscriber(playStore);
  const oldSubscription = appStore.buySubscription(user);
  oldSubscription.recordPayment('pro', subMonths(new Date(), 3).getTime());
  oldSubscription.status = APPLE_STATUSES.expired;
  expect(await submitReceipt(user, oldSubscription)).toEqual(responseBody);
});

test('of two running subscriptions, the higher plan applies', async () => {
  const { user } = await createSubscriber(appStore, { plan: 'pro' });
  expect((await submitReceipt(user, playStore.buySubscription(user))).plan).toBe('pro');
});

test('a state that the store signed earlier does not replace a newer one', async () => {
  const { user, subscription, responseBody } = await createSubscriber(appStore);
  subscription.status = APPLE_STATUSES.billingRetry;
  subscription.transaction.signedDate = subscription.renewalInfo.signedDate = Date.now() - 3_600_000;
  expect(await submitReceipt(user, subscription)).toEqual(responseBody);
});

test("a deleted account's running subscription can be restored, with its usage", async () => {
  const { user, subscription } = await createSubscriber(appStore);
  await countMakeover(stack, user);
  await user.delete('/account');
  const newUser = await stack.createUser({ email: user.email, plan: 'none' });
  expect(await submitReceipt(newUser, subscription)).toMatchObject({ plan: 'basic', makeoversUsed: 1 });
});

test("a restored subscription's renewal stays with the account that restored it", async () => {
  const { user, subscription } = await createSubscriber(appStore);
  await user.delete('/account');
  await submitReceipt(await createUserWithoutPlan(), subscription);
  subscription.recordPayment('basic');
  expect((await submitReceipt(await createUserWithoutPlan(), subscription)).code).toBe('receipt_in_use');
});

test.for([
  ['active', 0, { plan: 'none', status: 'expired' }],
  ['past_due', 59, { plan: 'basic', status: 'past_due' }],
  ['past_due', 61, { plan: 'none', status: 'expired' }],
])(
  'without news from the store, a plan that is %s and ended %i days ago reads as %o',
  async ([status, elapsedDays, expected]) => {
    const user = await stack.createUser({ status });
    await endPeriod(stack, user, elapsedDays);
    appStore.isDown = true;
    expect(await getSubscription(user)).toMatchObject(expected);
  },
);

test.for(['app_store', 'play_store'])('a configured %s refuses a dev receipt', async (provider) => {
  const user = await stack.createUser();
  const receipt = JSON.stringify({ ...(await getSubscription(user)), providerRef: 'dev', plan: 'pro' });
  expect((await user.post('/subscription/receipt', { provider, receipt })).body.code).toBe('invalid_receipt');
});
