import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { fillMakeoverForm, getSlider, pressButton } from './support/makeover-steps';

test('a new user signs in, subscribes, generates a makeover and opens a retailer link', async ({
  page,
  context,
  stack,
}) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Anna@Example.com ');
  await auditScreen(page, 'welcome');
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('anna@example.com', { exact: true })).toBeVisible();
  await auditScreen(page, 'code');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(stack.getLatestCode('anna@example.com'));

  await expect(page.getByText('Take a photo of a room to start')).toBeVisible();
  await auditScreen(page, 'home-locked');
  await pressButton(page, 'New makeover');
  await pressButton(page, 'Subscribe to Basic');
  await expect(page.getByRole('link', { name: /20 of 20 left/ })).toBeVisible();

  await pressButton(page, 'New makeover');
  await auditScreen(page, 'makeover-form-empty');
  await fillMakeoverForm(page);
  await auditScreen(page, 'makeover-form-filled');
  const resumeModel = stack.pauseModel();
  await pressButton(page, 'Generate');
  await expect(page.getByRole('heading', { name: 'Renovating your kitchen' })).toBeVisible();
  await auditScreen(page, 'makeover-progress');
  resumeModel();

  await expect(getSlider(page)).toBeVisible();
  await auditScreen(page, 'makeover-done');
  const openedPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Find Forest green cabinet paint at OBI' }).click();
  await expect(await openedPage).toHaveURL('https://www.obi.de/search/M%C3%B6bellack%20dunkelgr%C3%BCn/');
  await auditScreen(page, 'makeover-materials');
});
