import { describe, expect, test } from '@jest/globals';
import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { platformServices } from '@/services/platform';
import { createAppStoreBilling } from '@/services/platform/app-store-billing';
import { TEST_SESSION } from './api/routes/auth';
import { api } from './api/server';
import { createFakeStoreKit, createNativeTransaction } from './support/fake-store-kit';
import { flushUpdates, pressControl, renderApp, setOnline } from './support/render-app';

const NO_PLAN = { plan: 'none', status: 'expired' };
const RECEIPT_ROUTE = 'POST /subscription/receipt';

/** Opens Plans on the shipped billing adapter, over a fake native module. */
async function openPlans(subscription, storeKit = createFakeStoreKit()) {
  Object.assign(api.records.subscription, subscription);
  await renderApp('/plans', { services: { billing: createAppStoreBilling(storeKit) } });
  await flushUpdates();
  return storeKit;
}

describe('with StoreKit', () => {
  test("each plan shows the store's price", async () => {
    await openPlans(NO_PLAN);
    expect(await screen.findByRole('radio', { name: /Basic/, checked: true })).toHaveTextContent(/11,99 €/);
    expect(screen.getByRole('radio', { name: /Pro/, checked: false })).toHaveTextContent(/22,99 €/);
  });

  test('buying is disabled until prices that failed to load are reloaded', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.getProducts.mockResolvedValueOnce([]);
    await openPlans(NO_PLAN, storeKit);
    expect(await screen.findByRole('button', { name: 'Subscribe to Basic' })).toBeDisabled();
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Subscribe to Basic' })).toBeEnabled();
  });

  test('a purchase carries the user id, is finished once confirmed, and closes Plans', async () => {
    const storeKit = await openPlans(NO_PLAN);
    await pressControl('Subscribe to Basic');
    expect(storeKit.purchaseProduct).toHaveBeenCalledWith(STORE_PRODUCT_IDS.basic, TEST_SESSION.user.id);
    expect(storeKit.finishTransaction).toHaveBeenCalledWith('7');
    expect(await screen.findByText(/14 of 20 left/)).toBeOnTheScreen();
  });

  test('backing out of a purchase shows nothing', async () => {
    const storeKit = await openPlans(NO_PLAN);
    storeKit.purchaseProduct.mockResolvedValue({ status: 'cancelled' });
    await pressControl('Subscribe to Basic');
    expect(screen.getByRole('button', { name: 'Subscribe to Basic' })).toBeEnabled();
    expect(screen.queryByText(/(The|Your) purchase/)).toBeNull();
  });

  test('a declined purchase says so', async () => {
    const storeKit = await openPlans(NO_PLAN);
    storeKit.purchaseProduct.mockRejectedValue(new Error('purchaseNotAllowed'));
    await pressControl('Subscribe to Basic');
    expect(screen.getByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });

  test('a purchase that awaits approval starts the plan once approved', async () => {
    const storeKit = await openPlans(NO_PLAN);
    storeKit.purchaseProduct.mockResolvedValue({ status: 'pending' });
    await pressControl('Subscribe to Basic');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    storeKit.emitTransaction(createNativeTransaction({ plan: 'basic' }));
    await flushUpdates();
    expect(screen.getByText('Basic renews on 3 Jun 2030')).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });

  test('a paid purchase that the server cannot confirm stays unfinished', async () => {
    const storeKit = await openPlans(NO_PLAN);
    api.failRoute(RECEIPT_ROUTE, 'store_unavailable');
    await pressControl('Subscribe to Basic');
    expect(screen.getByText(/Don't buy again/)).toBeOnTheScreen();
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test('an unconfirmed purchase offers another check instead of another purchase', async () => {
    await openPlans(NO_PLAN);
    api.failRoute(RECEIPT_ROUTE, 'store_unavailable');
    await pressControl('Subscribe to Basic');
    expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe to Basic' })).toBeNull();
  });

  test('an unfinished purchase is sent at launch', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.getUnfinishedTransactions.mockResolvedValue([createNativeTransaction({ plan: 'pro' })]);
    await openPlans(NO_PLAN, storeKit);
    expect(await screen.findByText('Pro renews on 3 Jun 2030')).toBeOnTheScreen();
  });

  test('an unfinished purchase is sent when the connection returns', async () => {
    const storeKit = await openPlans(NO_PLAN);
    await setOnline(false);
    storeKit.getUnfinishedTransactions.mockResolvedValue([createNativeTransaction({ plan: 'pro' })]);
    await setOnline(true);
    expect(screen.getByText('Pro renews on 3 Jun 2030')).toBeOnTheScreen();
  });

  test("a restore sends the store account's subscription", async () => {
    const storeKit = await openPlans(NO_PLAN);
    storeKit.getEntitlements.mockResolvedValue([createNativeTransaction({ plan: 'pro' })]);
    await pressControl('Restore purchase');
    expect(await screen.findByText('Unlimited, best quality')).toBeOnTheScreen();
  });

  test('a restore that finds nothing says so', async () => {
    await openPlans(NO_PLAN);
    await pressControl('Restore purchase');
    expect(screen.getByText(/has no running Renolark plan/)).toBeOnTheScreen();
  });

  test("restoring another account's subscription names the cause", async () => {
    const storeKit = await openPlans(NO_PLAN);
    storeKit.getEntitlements.mockResolvedValue([createNativeTransaction({ plan: 'pro' })]);
    api.failRoute(RECEIPT_ROUTE, 'receipt_in_use');
    await pressControl('Restore purchase');
    expect(screen.getByText(/belongs to another Renolark account/)).toBeOnTheScreen();
  });

  test("a cancellation shows as soon as the store's sheet closes", async () => {
    const storeKit = await openPlans({});
    storeKit.getEntitlements.mockResolvedValue([createNativeTransaction({ cancelAtPeriodEnd: true })]);
    await pressControl('Cancel plan');
    expect(storeKit.showManageSheet).toHaveBeenCalled();
    expect(screen.getByText('Basic ends on 3 Jun 2030')).toBeOnTheScreen();
  });

  test('a plan billed by the other store cannot be bought a second time', async () => {
    await openPlans({ provider: 'play_store' });
    expect(screen.getByText(/go on in Google Play/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('in the shipped app without the native module', () => {
  test('Plans says that buying is not available', async () => {
    Object.assign(api.records.subscription, NO_PLAN);
    await renderApp('/plans', { services: platformServices });
    expect(await screen.findByText("Buying isn't available here")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  test("a plan bought elsewhere is cancelled on its store's page", async () => {
    await renderApp('/plans', { services: platformServices });
    await pressControl('Cancel plan');
    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });
});
