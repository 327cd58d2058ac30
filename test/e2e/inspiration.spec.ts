import { readFile } from 'node:fs/promises';
import { getPicturePath } from '../../dev/server/model/sample-rooms';
import { createPinScreenshot } from '../support/pin-screenshot';
import { seedProject } from '../support/planner-records';
import { auditScreen } from './support/audit';
import { expect, pickFile, test } from './support/fixtures';
import { pressButton } from './support/makeover-steps';

const PICTURE_PATH = getPicturePath('bathroom', 'after');

async function createAnalysis(user) {
  const imageUrl = await user.uploadPhoto(await readFile(PICTURE_PATH));
  return (await user.post('/analyses', { imageUrl })).body;
}

async function analyzeFile(page, file) {
  await page.goto('/inspiration');
  await pickFile(page, file, 'Pick a screenshot');
  await expect(page.getByRole('img', { name: 'Your screenshot' })).toBeVisible();
  await pressButton(page, 'Analyse');
}

test('check 5: two analysed items reach the Shopping tab and its total', async ({ page, signIn }) => {
  const user = await signIn();
  await seedProject(user, {
    name: 'Bathroom',
    shoppingItems: [{ name: 'Bucket', quantity: 1, priceEur: 5 }],
  });
  await page.goto(`/inspiration/${(await createAnalysis(user)).id}`);
  await page.getByRole('checkbox', { name: 'Round mirror' }).click();
  await page.getByRole('checkbox', { name: 'Oak shelves' }).click();
  await auditScreen(page, 'analysis-materials');

  await pressButton(page, 'Add 2 items to a project');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bathroom/ })
    .click();
  await page.getByRole('button', { name: /^View/ }).click();

  await expect(page.getByRole('tab', { name: 'Shopping', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Round mirror/ })).toContainText('€80.00');
  await expect(page.getByRole('button', { name: /^Oak shelves/ })).toContainText('€56.00');
  await expect(page.getByRole('group', { name: 'Estimated total' })).toContainText('€141.00');
});

test('the last analysis of a period shows a tall screenshot whole, and the next needs an upgrade', async ({
  page,
  signIn,
}) => {
  await signIn({ analysesUsed: 19 });
  await analyzeFile(page, {
    name: 'pin.png',
    mimeType: 'image/png',
    buffer: await createPinScreenshot(PICTURE_PATH),
  });

  await expect(page.getByText(/^#[0-9A-F]{6}$/)).toHaveCount(6);
  const screenshot = page.getByRole('img', { name: 'Your screenshot' });
  await expect(screenshot).toHaveCSS('object-fit', 'contain');
  await expect
    .poll(() => screenshot.evaluate((image) => image.naturalWidth / image.naturalHeight))
    .toBeCloseTo(1170 / 2532);

  await pressButton(page, 'Back');
  await expect(page.getByText(/^0 of 20 left/)).toBeVisible();
  await expect(page.getByRole('link', { name: /Green tiled bathroom/ })).toBeVisible();
  await auditScreen(page, 'inspiration');
  await pressButton(page, 'Analyse');
  await expect(page.getByRole('dialog')).toContainText("You've used this month's analyses");
});

test('a picture without a room is not counted, and a retry replaces it', async ({ page, signIn, stack }) => {
  const user = await signIn();
  stack.setModel({ mode: 'no_room' });
  await analyzeFile(page, 'test/fixtures/red-above-blue.heic');
  await expect(page.getByRole('alert')).toContainText("We couldn't find a room");
  await auditScreen(page, 'analysis-failed');
  expect((await user.get('/subscription')).body.analysesUsed).toBe(0);

  stack.setModel();
  await pressButton(page, 'Retry analysis');

  await expect(page.getByText('Estimated total')).toBeVisible();
  await expect.poll(async () => (await user.get('/analyses')).body.items).toMatchObject([{ status: 'done' }]);
});

test('a deleted analysis leaves the list and its image is not found', async ({ page, signIn }) => {
  const user = await signIn();
  const { imageUrl, title } = await createAnalysis(user);
  await page.goto('/');
  await page.getByRole('button', { name: 'Analyse a screenshot' }).click();
  await page.getByRole('link', { name: title }).click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete analysis');

  await expect(page.getByText('Analysis deleted')).toBeVisible();
  await expect(page.getByText("What you'll get")).toBeVisible();
  expect((await user.get(imageUrl)).status).toBe(404);
});
