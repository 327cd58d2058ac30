import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import {
  fillMakeoverForm,
  generateSampleMakeover,
  getSlider,
  getWishField,
  pressButton,
} from './support/makeover-steps';

async function getHandleCentreX(page) {
  const { x, width } = await getSlider(page).boundingBox();
  return Math.round(x + width / 2);
}

test('check 3: a failed makeover offers a retry and is not counted', async ({ page, signIn, stack }) => {
  const user = await signIn({ plan: 'pro' });
  stack.setModel({ mode: 'fail' });
  await page.goto('/makeover/new');
  await fillMakeoverForm(page);
  await pressButton(page, 'Generate');

  await expect(page.getByText("This one wasn't counted")).toBeVisible();
  await auditScreen(page, 'makeover-failed');
  expect((await user.get('/subscription')).body.makeoversUsed).toBe(0);

  stack.setModel();
  await pressButton(page, 'Retry makeover');
  await expect(getSlider(page)).toBeVisible();
});

test('check 4: removing a wall shows the load-bearing banner in the form and the result', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/makeover/new');
  await fillMakeoverForm(page, 'remove the wall between kitchen and living room');
  await expect(page.getByRole('alert')).toContainText('Load-bearing');
  await auditScreen(page, 'makeover-form-warning');

  await pressButton(page, 'Generate');

  await expect(getSlider(page)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('structural engineer');
  await auditScreen(page, 'makeover-done-warning');
});

test('check 11: a deleted makeover leaves Home and its image is not found', async ({ page, signIn }) => {
  const user = await signIn();
  const makeover = await generateSampleMakeover(user);
  await page.goto('/');
  await page.getByRole('link', { name: /^Bathroom \d/ }).click();
  await pressButton(page, 'Delete');
  await auditScreen(page, 'makeover-delete');

  await pressButton(page, 'Delete makeover');

  await expect(page.getByText('Take a photo of a room to start')).toBeVisible();
  expect((await user.get(makeover.resultImageUrl)).status).toBe(404);
});

test('the slider follows a drag', async ({ page, signIn }) => {
  const { id } = await generateSampleMakeover(await signIn());
  await page.goto(`/makeover/${id}`);
  await expect.poll(() => getHandleCentreX(page)).toBe(195);
  await page.mouse.move(250, 150);
  await page.mouse.down();
  await page.mouse.move(90, 150, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => getHandleCentreX(page)).toBe(90);
});

test('an arrow key steps the slider by 10%', async ({ page, signIn }) => {
  const { id } = await generateSampleMakeover(await signIn());
  await page.goto(`/makeover/${id}/compare`);
  await getSlider(page).press('ArrowRight');
  await expect.poll(() => getHandleCentreX(page)).toBe(234);
  await auditScreen(page, 'compare');
});

test('a double tap zooms the full-screen comparison', async ({ page, signIn }) => {
  const { id } = await generateSampleMakeover(await signIn());
  await page.goto(`/makeover/${id}/compare`);
  const resultImage = page.getByRole('img', { name: /made by AI/ });
  await expect(resultImage).toBeVisible();
  await page.mouse.dblclick(260, 400, { delay: 30 });
  await expect.poll(async () => (await resultImage.boundingBox()).width).toBeCloseTo(390 * 2.5);
  await auditScreen(page, 'compare-zoomed');
});

test('Share downloads the result in a browser', async ({ page, signIn }) => {
  const { id } = await generateSampleMakeover(await signIn());
  await page.goto(`/makeover/${id}`);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  expect((await download).suggestedFilename()).toBe('renolark-makeover.jpg');
});

test('a new room size changes the amounts and survives a reload', async ({ page, signIn }) => {
  const user = await signIn();
  const { id } = await generateSampleMakeover(user, { wishText: 'Green and ivory new tiles everywhere' });
  await page.goto(`/makeover/${id}`);
  await page.getByRole('button', { name: /3 × 2 × 2.5 m/ }).click();
  await page.getByRole('textbox', { name: 'Length (m)' }).fill('4,5');
  await auditScreen(page, 'room-size');
  await pressButton(page, 'Update amounts');
  await expect.poll(async () => (await user.get(`/makeovers/${id}`)).body.roomSize.lengthM).toBe(4.5);
  await page.reload();

  await page.getByRole('button', { name: /Terrazzo-look floor tiles 7 boxes of 1.44 m²/ }).click();
  await expect(page.getByRole('dialog')).toContainText('With 10% spare9.9 m²');
  await auditScreen(page, 'material-arithmetic');
});

test('Regenerate with changes reuses the photo, wish and room size', async ({ page, signIn }) => {
  const user = await signIn();
  const roomSize = { lengthM: 6, widthM: 4, heightM: 2.7 };
  const first = await generateSampleMakeover(user, {
    roomType: 'living_room',
    wishText: 'Sage green walls, keep the sofa',
    roomSize,
  });
  await page.goto(`/makeover/${first.id}`);
  await pressButton(page, 'Regenerate with changes');
  await getWishField(page).press('End');
  await getWishField(page).pressSequentially(', darker floor');
  await pressButton(page, 'Generate');
  await expect(getSlider(page)).toBeVisible();

  const [second, keptFirst] = (await user.get('/makeovers')).body.items;
  expect(keptFirst.id).toBe(first.id);
  expect((await user.get(`/makeovers/${second.id}`)).body).toMatchObject({
    wishText: 'Sage green walls, keep the sofa, darker floor',
    sourceImageUrl: first.sourceImageUrl,
    roomSize,
  });
});

test('a result that finished while offline appears on reconnection', async ({
  page,
  context,
  signIn,
  stack,
}) => {
  const user = await signIn();
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  await page.goto(`/makeover/${id}`);
  await expect(page.getByRole('heading', { name: 'Renovating your bathroom' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('the work carries on')).toBeVisible();
  await auditScreen(page, 'makeover-progress-offline');
  resumeModel();
  await user.waitForMakeover(id);

  await context.setOffline(false);

  await expect(getSlider(page)).toBeVisible();
});

test('All makeovers filters by room', async ({ page, signIn, stack }) => {
  const user = await signIn({ makeoversUsed: 3 });
  for (const roomType of ['bathroom', 'kitchen', 'living_room'])
    await generateSampleMakeover(user, { roomType });
  stack.setModel({ mode: 'refuse' });
  await generateSampleMakeover(user, { roomType: 'terrace' });
  await page.goto('/');
  await expect(page.getByRole('link', { name: /^Failed Terrace/ })).toBeVisible();
  await auditScreen(page, 'home');
  await page.goto('/makeovers');
  await expect(page.getByRole('link')).toHaveCount(4);
  await auditScreen(page, 'makeovers');

  await page.getByRole('checkbox', { name: 'Kitchen' }).click();

  await expect(page.getByRole('link')).toHaveText([/Kitchen/]);
});

test('an unknown makeover id says that it no longer exists', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/makeover/unknown');
  await expect(page.getByRole('heading', { name: 'This makeover no longer exists' })).toBeVisible();
  await auditScreen(page, 'makeover-not-found');
});
