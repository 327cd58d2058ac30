import { endPeriod } from '../support/subscriptions';
import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import {
  fillMakeoverForm,
  getRoomPhoto,
  getSlider,
  getWishField,
  pressButton,
} from './support/makeover-steps';

test('check 9: a cancelled plan works until its period ends, and is locked afterwards', async ({
  page,
  stack,
  signIn,
}) => {
  const user = await signIn({ plan: 'basic', periodEnd: '2099-06-03T12:00:00Z' });
  await page.goto('/');
  await page.getByRole('link', { name: /20 of 20 left/ }).click();
  await expect(page.getByText('Basic renews on 3 Jun 2099')).toBeVisible();
  await auditScreen(page, 'plans-active');
  await pressButton(page, 'Cancel plan');
  await pressButton(page, 'Cancel subscription');
  await expect(page.getByText('Basic ends on 3 Jun 2099')).toBeVisible();
  await auditScreen(page, 'plans-cancelled');

  await pressButton(page, 'Close');
  await pressButton(page, 'New makeover');
  await fillMakeoverForm(page);
  await pressButton(page, 'Generate');
  await expect(getSlider(page)).toBeVisible();

  await endPeriod(stack, user);
  await page.reload();
  await expect(getSlider(page)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('With a plan, see your own room renovated')).toBeVisible();
  await pressButton(page, 'New makeover');
  await expect(page.getByText(/Your plan ended on/)).toBeVisible();
  await auditScreen(page, 'plans-ended');
  expect((await user.startMakeover()).body.code).toBe('plan_required');
});

test('a failed payment locks the AI features until a payment succeeds', async ({ page, signIn }) => {
  const user = await signIn({ plan: 'basic', makeoversUsed: 12 });
  await page.goto('/plans');
  await pressButton(page, 'Manage');
  await pressButton(page, 'Fail the payment');
  await expect(page.getByRole('alert')).toContainText('Payment failed');
  expect((await user.startMakeover()).body.code).toBe('payment_failed');

  await pressButton(page, 'Close');
  await pressButton(page, 'New makeover');
  await expect(page.getByRole('alert')).toContainText('Payment failed');
  await auditScreen(page, 'plans-payment-failed');
  await pressButton(page, 'Update payment method');
  await pressButton(page, 'Renew now');
  await expect(page.getByText(/Basic renews on/)).toBeVisible();

  await pressButton(page, 'Close');
  await expect(page.getByRole('link', { name: /20 of 20 left/ })).toBeVisible();
  expect((await user.generateMakeover()).status).toBe('done');
});

test('an upgrade from the upgrade sheet returns to the form with its draft', async ({ page, signIn }) => {
  const user = await signIn({ plan: 'basic', makeoversUsed: 19 });
  await page.goto('/makeover/new');
  await fillMakeoverForm(page, 'Oak shelves and brass handles');
  await user.generateMakeover();
  await pressButton(page, 'Generate');
  await pressButton(page, 'See Pro');
  await expect(page.getByRole('radio', { name: /^Pro/ })).toBeChecked();
  await auditScreen(page, 'plans-upgrade');
  await pressButton(page, 'Upgrade to Pro');

  await expect(page.getByText('Unlimited with Pro.')).toBeVisible();
  await expect(getWishField(page)).toHaveValue('Oak shelves and brass handles');
  await expect(getRoomPhoto(page)).toBeVisible();
});

test('a downgrade takes effect at the renewal', async ({ page, signIn }) => {
  await signIn({ plan: 'pro', periodEnd: '2099-06-03T12:00:00Z' });
  await page.goto('/plans');
  await page.getByRole('radio', { name: /^Basic/ }).click();
  await pressButton(page, 'Switch to Basic');
  await expect(page.getByText('Pro changes to Basic on 3 Jun 2099')).toBeVisible();
  await auditScreen(page, 'plans-downgrade');

  await pressButton(page, 'Manage');
  await pressButton(page, 'Renew now');
  await expect(page.getByText('Basic renews on 3 Jul 2099')).toBeVisible();
});

test('buying is disabled offline', async ({ page, context, signIn }) => {
  await signIn({ plan: 'none' });
  await page.goto('/plans');
  await expect(page.getByRole('button', { name: 'Subscribe to Basic' })).toBeEnabled();
  await auditScreen(page, 'plans');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Subscribe to Basic' })).toBeDisabled();
  await auditScreen(page, 'plans-offline');
});
