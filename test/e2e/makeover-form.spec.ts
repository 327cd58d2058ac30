import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createImage } from '../support/images';
import { auditScreen } from './support/audit';
import { expect, pickFile, test } from './support/fixtures';
import {
  fillMakeoverForm,
  getRoomPhoto,
  getSlider,
  getWishField,
  pressButton,
} from './support/makeover-steps';

const HEIC_PATH = fileURLToPath(new URL('../fixtures/red-above-blue.heic', import.meta.url));

test('check 1: the last makeover of a period leads to the upgrade sheet', async ({ page, signIn }) => {
  await signIn({ makeoversUsed: 19 });
  await page.goto('/makeover/new');
  await fillMakeoverForm(page);
  await pressButton(page, 'Generate');
  await expect(getSlider(page)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('link', { name: / 0 of 20 left/ })).toBeVisible();

  await pressButton(page, 'New makeover');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'See Pro' })).toBeVisible();
  await auditScreen(page, 'upgrade-sheet');
});

test('check 2: New makeover opens Plans without a plan', async ({ page, signIn }) => {
  await signIn({ plan: 'none' });
  await page.goto('/');
  await pressButton(page, 'New makeover');
  await expect(page).toHaveURL('/plans');
});

test('Generate marks every gap in an empty form', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/makeover/new');
  await pressButton(page, 'Generate');
  await expect(page.getByRole('alert')).toContainText([
    'Add a photo',
    'Choose which room',
    'at least 10 characters',
  ]);
  await auditScreen(page, 'makeover-form-gaps');
});

test('a file over 12 MB is refused at the frame', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/makeover/new');
  await pickFile(page, {
    name: 'large.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(12 * 1024 * 1024 + 1),
  });
  await expect(page.getByRole('alert')).toContainText('over 12 MB');
});

test('a HEIC photo that the browser cannot decode is cropped from the server copy', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/makeover/new');
  await pickFile(page, HEIC_PATH);
  await pressButton(page, 'Use this photo');
  await expect(page).toHaveURL('/makeover/new');
  await expect(getRoomPhoto(page)).toHaveJSProperty('naturalHeight', 180);
});

test('the crop keeps the part of the photo that was dragged into the window', async ({ page, signIn }) => {
  const user = await signIn();
  const buffer = await createImage({ width: 400, height: 300, background: 'red' })
    .extend({ bottom: 600, background: 'blue' })
    .jpeg()
    .toBuffer();
  await page.goto('/makeover/new');
  await pickFile(page, { name: 'tall.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await page.mouse.move(195, 120);
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 10 });
  await page.mouse.up();
  await auditScreen(page, 'crop');
  await pressButton(page, 'Use this photo');
  await page.getByRole('radio', { name: 'Other' }).click();
  await pressButton(page, 'Warm white walls');
  await pressButton(page, 'Generate');
  await expect(getSlider(page)).toBeVisible();

  const [makeover] = (await user.get('/makeovers')).body.items;
  const [red, , blue] = (await sharp((await user.get(makeover.sourceImageUrl)).body).stats()).channels;
  expect(red.mean).toBeGreaterThan(245);
  expect(blue.mean).toBeLessThan(10);
});

test('the camera puts its photo into the form', async ({ page, context, signIn }) => {
  await context.grantPermissions(['camera']);
  await signIn();
  await page.goto('/makeover/new');
  await pressButton(page, 'Use camera');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await auditScreen(page, 'camera');
  await pressButton(page, 'Take photo');
  await expect(getRoomPhoto(page)).toBeVisible();
});

test('a denied camera offers the library', async ({ page, context, signIn }) => {
  await context.grantPermissions([]);
  await signIn();
  await page.goto('/makeover/camera');
  await expect(page.getByRole('heading', { name: "Renolark can't use the camera" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pick from library' })).toBeVisible();
  await auditScreen(page, 'camera-denied');
});

test('going offline disables Generate and keeps the form', async ({ page, context, signIn }) => {
  const longestWish = 'Paint every wall a warm white and lay an oak floor. '.repeat(10).slice(0, 500);
  await signIn();
  await page.goto('/makeover/new');
  await fillMakeoverForm(page, longestWish);
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
  await expect(getWishField(page)).toHaveValue(longestWish);
  await auditScreen(page, 'makeover-form-offline');
});

test('a lost reply followed by a second tap makes one makeover', async ({ page, signIn, stack }) => {
  const user = await signIn();
  await page.goto('/makeover/new');
  await fillMakeoverForm(page);
  await page.route(`${stack.url}/makeovers`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Generate');
  await expect(page.getByRole('alert')).toContainText("couldn't reach Renolark");
  await auditScreen(page, 'makeover-form-failed');

  await pressButton(page, 'Generate');

  await expect(getSlider(page)).toBeVisible();
  expect((await user.get('/makeovers')).body.items).toHaveLength(1);
});
