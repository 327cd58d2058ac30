import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { createAppleSigner } from '../support/providers/apple-signer';
import { APPLE_STATUSES } from '../support/providers/mock-app-store';
import { countMakeover, endPeriod, getSubscription, submitReceipt } from '../support/subscriptions';
import { startProviderStack } from './support/provider-stack';

const { stack, appStore, createProviders, createSubscriber } = await startProviderStack();

const postNotification = (notification) =>
  stack.anonymous.post('/subscription/app-store-notifications', notification);
const notifyServer = async (subscription, fields?) =>
  postNotification(await subscription.createNotification(fields));

describe('receipts', () => {
  test('a receipt grants the plan and dates that Apple signed', async () => {
    const { subscription, responseBody } = await createSubscriber(appStore, { plan: 'pro' });
    expect(responseBody).toEqual({
      plan: 'pro',
      nextPlan: null,
      status: 'active',
      provider: 'app_store',
      periodStart: new Date(subscription.transaction.purchaseDate).toISOString(),
      periodEnd: new Date(subscription.transaction.expiresDate).toISOString(),
      cancelAtPeriodEnd: false,
      makeoversUsed: 0,
      analysesUsed: 0,
    });
  });

  test.for([
    { bundleId: 'com.example.other' },
    { productId: 'other_product' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
  ])('a transaction with %o grants nothing', async (fields) => {
    const { user, responseBody } = await createSubscriber(appStore, fields);
    expect(responseBody.code).toBe('invalid_receipt');
    expect((await getSubscription(user)).plan).toBe('none');
  });

  test("a real subscription's transaction that Apple did not sign is refused", async () => {
    const user = await stack.createUser({ plan: 'none' });
    const receipt = await (await createAppleSigner()).signPayload(appStore.buySubscription(user).transaction);
    const { body } = await user.post('/subscription/receipt', { provider: 'app_store', receipt });
    expect(body.code).toBe('invalid_receipt');
  });

  test('with ALLOW_TEST_PURCHASES, a sandbox purchase is accepted and marked', async () => {
    const client = createProviders({ ALLOW_TEST_PURCHASES: 'true' }).storeClients.app_store;
    const { receipt } = await appStore.buySubscription(null, { environment: 'Sandbox' }).createReceipt();
    expect(await client.verifyReceipt(receipt)).toMatchObject({ plan: 'basic', isTestPurchase: true });
  });

  test('a receipt replayed after a refund grants nothing', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    const oldReceipt = await subscription.createReceipt();
    subscription.status = APPLE_STATUSES.revoked;
    subscription.transaction.revocationDate = Date.now();
    expect((await user.post('/subscription/receipt', oldReceipt)).body).toMatchObject({
      plan: 'none',
      status: 'expired',
    });
  });

  test('a restore keeps the usage counter', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    await countMakeover(stack, user);
    expect((await submitReceipt(user, subscription)).makeoversUsed).toBe(1);
  });

  test('an upgrade applies at once and keeps the usage counter', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    await countMakeover(stack, user);
    subscription.recordPayment('pro', Date.now());
    expect(await submitReceipt(user, subscription)).toMatchObject({ plan: 'pro', makeoversUsed: 1 });
  });

  test('an outage is reported as store_unavailable', async () => {
    appStore.isDown = true;
    expect((await createSubscriber(appStore)).responseBody.code).toBe('store_unavailable');
  });
});

describe('notifications', () => {
  test('a purchase reaches its buyer even if the app never sends the receipt', async () => {
    const user = await stack.createUser({ plan: 'none' });
    expect((await notifyServer(appStore.buySubscription(user))).status).toBe(200);
    expect((await getSubscription(user)).plan).toBe('basic');
  });

  test('a notification for an unknown buyer is accepted, so that Apple does not retry it', async () => {
    expect((await notifyServer(appStore.buySubscription({ id: crypto.randomUUID() }))).status).toBe(200);
  });

  test.for([{ bundleId: 'com.example.other' }, { appAppleId: 999 }, { environment: 'Sandbox' }])(
    'a notification with %o changes nothing',
    async (fields) => {
      const user = await stack.createUser({ plan: 'none' });
      expect((await notifyServer(appStore.buySubscription(user), fields)).status).toBe(400);
      expect((await getSubscription(user)).plan).toBe('none');
    },
  );

  test('a renewal starts a new usage counter', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    await countMakeover(stack, user);
    subscription.recordPayment('basic');
    await notifyServer(subscription);
    const periodEnd = new Date(subscription.transaction.expiresDate).toISOString();
    expect(await getSubscription(user)).toMatchObject({ makeoversUsed: 0, periodEnd });
  });

  test('a late notification about an earlier period changes nothing', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    const lateNotification = await subscription.createNotification({ status: APPLE_STATUSES.revoked });
    subscription.recordPayment('basic');
    const expected = await submitReceipt(user, subscription);
    await postNotification(lateNotification);
    expect(await getSubscription(user)).toEqual(expected);
  });

  test('cancelling keeps the plan active', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    subscription.renewalInfo.autoRenewStatus = 0;
    await notifyServer(subscription);
    expect(await getSubscription(user)).toMatchObject({
      plan: 'basic',
      status: 'active',
      cancelAtPeriodEnd: true,
    });
  });

  test('a downgrade keeps the plan until the renewal', async () => {
    const { user, subscription } = await createSubscriber(appStore, { plan: 'pro' });
    subscription.renewalInfo.autoRenewProductId = STORE_PRODUCT_IDS.basic;
    await notifyServer(subscription);
    expect(await getSubscription(user)).toMatchObject({ plan: 'pro', nextPlan: 'basic' });
  });

  test('the renewal after a downgrade starts a new usage counter', async () => {
    const { user, subscription } = await createSubscriber(appStore, { plan: 'pro' });
    await countMakeover(stack, user);
    subscription.recordPayment('basic');
    await notifyServer(subscription);
    expect(await getSubscription(user)).toMatchObject({ plan: 'basic', nextPlan: null, makeoversUsed: 0 });
  });

  test('a billing retry locks the AI features', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    subscription.status = APPLE_STATUSES.billingRetry;
    subscription.transaction.expiresDate = Date.now();
    await notifyServer(subscription);
    expect((await user.startMakeover()).body.code).toBe('payment_failed');
  });

  test('a grace period extends access without a new usage counter', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    await countMakeover(stack, user);
    const graceEnd = addDays(new Date(), 16);
    subscription.status = APPLE_STATUSES.gracePeriod;
    subscription.transaction.expiresDate = Date.now();
    subscription.renewalInfo.gracePeriodExpiresDate = graceEnd.getTime();
    await notifyServer(subscription);
    expect(await getSubscription(user)).toMatchObject({
      status: 'active',
      periodEnd: graceEnd.toISOString(),
      makeoversUsed: 1,
    });
  });

  test('a renewal whose notification was lost shows when the app reads the subscription', async () => {
    const { user, subscription } = await createSubscriber(appStore);
    await endPeriod(stack, user);
    subscription.recordPayment('basic', Date.now());
    expect(await getSubscription(user)).toMatchObject({ plan: 'basic', status: 'active' });
  });
});
