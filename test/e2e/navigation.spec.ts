import { randomUUID } from 'node:crypto';
import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/makeover-steps';

test('every pushed screen opens from its address and goes back to its tab', async ({ page, signIn }) => {
  const user = await signIn();
  const createRecord = async (path, fields) => (await user.post(path, fields)).body.id;
  const getFirstId = async (path) => (await user.get(path)).body.items[0].id;
  const makeover = await user.generateMakeover();
  const project = { id: randomUUID(), name: 'Hall', roomType: 'other', updatedAt: new Date() };
  const expectedParentsByPath = {
    '/makeovers': '/',
    '/makeover/new': '/',
    '/makeover/camera': '/makeover/new',
    [`/makeover/${makeover.id}`]: '/',
    [`/makeover/${makeover.id}/compare`]: `/makeover/${makeover.id}`,
    '/inspiration': '/',
    [`/inspiration/${await createRecord('/analyses', { imageUrl: makeover.sourceImageUrl })}`]:
      '/inspiration',
    [`/idea/${await getFirstId('/ideas')}`]: '/ideas',
    [`/guide/${await getFirstId('/guides')}`]: '/guides',
    [`/chat/${await createRecord('/chats', {})}`]: '/chats',
    [`/project/${await createRecord('/projects', project)}`]: '/projects',
    '/plans': '/',
    '/settings': '/',
    '/legal/terms': '/',
  };

  for (const [path, expectedParent] of Object.entries(expectedParentsByPath)) {
    await page.goto(path);
    await expect(page.getByRole('main')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
    await expect(page, path).toHaveURL(expectedParent);
  }
});

test("the browser's Back button returns through screens and tabs", async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Guides' }).click();
  await page.getByRole('link', { name: /Tile a wall/ }).click();
  await expect(page).toHaveURL(/\/guide\//);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Guides', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an unknown address leads to Home', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/no/such/page');
  await expect(page.getByRole('heading', { name: "This page doesn't exist" })).toBeVisible();
  await auditScreen(page, 'not-found');
  await pressButton(page, 'Go to Home');
  await expect(page.getByRole('button', { name: 'New makeover' })).toBeVisible();
});

test('the keyboard cannot reach a tab that is not showing', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Projects' }).press('Space');
  await page.getByRole('button', { name: 'New project' }).press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('Escape closes a sheet and returns the focus to its opener', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/projects');
  const opener = page.getByRole('button', { name: 'New project' });
  await opener.press('Enter');
  await page.getByRole('dialog').getByRole('textbox', { name: 'Project name' }).press('Escape');
  await expect(opener).toBeFocused();
});

test('dragging a sheet down closes it', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/projects');
  await pressButton(page, 'New project');
  await page.getByRole('heading', { name: 'New project' }).hover();
  await page.mouse.down();
  await page.mouse.move(150, 800, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
