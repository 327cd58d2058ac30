import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/makeover-steps';

const getEmailField = (page) => page.getByRole('textbox', { name: 'E-mail address' });
const listStoredKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('signing in with Apple creates an account with the verified address', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Apple');
  await pressButton(page, 'Settings');

  await expect(page.getByText('apple@renolark.test')).toBeVisible();
  await expect(page.getByText('No plan', { exact: true })).toBeVisible();
  await auditScreen(page, 'settings-no-plan');
});

test('the legal pages open while signed out, and the typed address survives the visit', async ({ page }) => {
  await page.goto('/');
  await getEmailField(page).fill('anna@example.com');
  for (const [title, name] of [
    ['Terms of use', 'terms'],
    ['Privacy policy', 'privacy'],
  ]) {
    await page.getByRole('link', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByText('support@renolark.test')).toBeVisible();
    await auditScreen(page, name);
    await pressButton(page, 'Back');
  }
  await expect(getEmailField(page)).toHaveValue('anna@example.com');
});

test('signing out revokes the token and leaves nothing in storage', async ({ page, signIn }) => {
  const user = await signIn({ plan: 'basic', makeoversUsed: 6, analysesUsed: 18 });
  await page.goto('/');
  await pressButton(page, 'Settings');
  await expect(page.getByRole('link', { name: /14 of 20 left.*2 of 20 left/ })).toBeVisible();
  await auditScreen(page, 'settings');
  await pressButton(page, 'Sign out');
  await auditScreen(page, 'sign-out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getEmailField(page)).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
  await expect.poll(async () => (await user.get('/account')).status).toBe(401);
});

test('deleting the account offers to cancel an App Store plan first, and removes everything', async ({
  page,
  stack,
  signIn,
}) => {
  const user = await signIn({ plan: 'pro' });
  const mediaId = (await user.generateMakeover()).resultImageUrl.split('/').at(-1);
  await page.goto('/settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('Cancel your plan first')).toBeVisible();
  await auditScreen(page, 'delete-account');
  await pressButton(page, 'Cancel plan');
  await pressButton(page, 'Cancel subscription');
  await expect(page.getByText(/Your plan is already cancelled/)).toBeVisible();
  expect(String(await stack.listMediaFiles())).toContain(mediaId);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(getEmailField(page)).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
  await expect.poll(async () => String(await stack.listMediaFiles())).not.toContain(mediaId);
});
