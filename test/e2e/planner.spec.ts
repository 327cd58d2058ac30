import { PHONE_VIEWPORT } from '../support/chromium';
import { fetchProject, seedProject } from '../support/planner-records';
import { storeSession } from '../support/web-server';
import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { fillMakeoverForm, generateSampleMakeover, getSlider, pressButton } from './support/makeover-steps';

const ONE_TASK = { phases: [{ name: 'Plan', tasks: [{ title: 'Measure' }] }] };

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);
const selectTab = (page, name) => page.getByRole('tab', { name }).click();
const getTotalCard = (page) => page.getByRole('group', { name: 'Estimated total' });
const getDragHandle = (page, name) => page.getByRole('img', { name: `Drag ${name} to reorder` });

async function openSecondDevice({ browser, webUrl }, user, options = {}) {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, baseURL: webUrl, ...options });
  await storeSession(page, webUrl, user.session);
  return page;
}

/** Presses `handle` until its card scales up. A press is ignored until the list has measured its cards. */
async function startDrag(page, handle) {
  const { width: restingWidth } = await handle.boundingBox();
  const getWidth = async () => (await handle.boundingBox()).width;
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect.poll(getWidth, { timeout: 2000 }).toBeGreaterThan(restingWidth);
  }).toPass();
}

/** The phases' names from top to bottom. Cards are positioned absolutely, so DOM order does not show this. */
function getVisiblePhaseOrder(page) {
  return page
    .getByRole('img', { name: /^Drag/ })
    .evaluateAll((handles) =>
      handles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((handle) => handle.ariaLabel.split(' ')[1]),
    );
}

test('check 6: the total leaves out and flags an item without a price', async ({ page, signIn }) => {
  const { id } = await seedProject(await signIn({ plan: 'none' }), {
    shoppingItems: [{ name: 'Grout', quantity: 2, priceEur: 10 }, { name: 'Mirror' }],
  });
  await page.goto(`/project/${id}`);
  await selectTab(page, 'Shopping');
  await expect(getTotalCard(page)).toContainText('€20.00');
  await expect(getTotalCard(page)).toContainText('1 item left out: price unknown');
  await expect(page.getByRole('button', { name: 'Mirror' })).toContainText('price unknown');
  await auditScreen(page, 'project-shopping');
});

test('check 7: a dragged phase keeps its position after a reload', async ({ page, signIn }) => {
  const user = await signIn({ plan: 'none' });
  const { id } = await seedProject(user, { phases: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });
  await page.goto(`/project/${id}`);
  await startDrag(page, getDragHandle(page, 'C'));
  const target = await getDragHandle(page, 'A').boundingBox();
  await page.mouse.move(target.x + 20, target.y, { steps: 20 });
  await expect.poll(() => getVisiblePhaseOrder(page)).toEqual(['C', 'A', 'B']);
  await page.mouse.up();

  await expect
    .poll(async () => (await fetchProject(user, id)).phases.map(({ name }) => name))
    .toEqual(['C', 'A', 'B']);
  await page.reload();
  await expect.poll(() => getVisiblePhaseOrder(page)).toEqual(['C', 'A', 'B']);
});

test('check 8: a task ticked offline shows as done on a second device', async ({
  page,
  context,
  browser,
  webUrl,
  signIn,
}) => {
  const user = await signIn({ plan: 'none' });
  const { id } = await seedProject(user, ONE_TASK);
  await page.goto(`/project/${id}`);
  await expect(getCheckbox(page, 'Measure')).toBeVisible();
  await context.setOffline(true);
  await getCheckbox(page, 'Measure').check();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await auditScreen(page, 'project-offline');

  await context.setOffline(false);
  await expect.poll(async () => (await fetchProject(user, id)).phases[0].tasks[0].done).toBe(true);
  const secondPage = await openSecondDevice({ browser, webUrl }, user);
  await secondPage.goto(`/project/${id}`);
  await expect(getCheckbox(secondPage, 'Measure')).toBeChecked();
  await secondPage.close();
});

test('starting without a connection opens the cached project with its queued edit', async ({
  page,
  stack,
  signIn,
}) => {
  const { id } = await seedProject(await signIn(), ONE_TASK);
  await page.goto(`/project/${id}`);
  await expect(getCheckbox(page, 'Measure')).toBeVisible();
  await page.route(`${stack.url}/**`, (route) => route.abort());
  await getCheckbox(page, 'Measure').check();
  await page.goto('/projects');
  await expect(page.getByRole('link', { name: 'Bathroom' })).toContainText('1 of 1 task done');
  await auditScreen(page, 'projects-unreachable');
});

test('a new project starts with the usual order of work and takes German numbers', async ({
  page,
  signIn,
}) => {
  await signIn({ plan: 'none' });
  await page.goto('/projects');
  await expect(page.getByText('Plan your first room')).toBeVisible();
  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Our bathroom');
  await page.getByRole('radio', { name: 'Bathroom' }).click();
  await fillField(page, 'Budget', '1.234,56');
  await auditScreen(page, 'project-new');
  await pressButton(page, 'Create project');
  await expect(getCheckbox(page, 'Measure the room')).toBeVisible();
  await auditScreen(page, 'project-phases');
  await expect(getCheckbox(page, 'Measure the room')).toBeInViewport();

  await selectTab(page, 'Shopping');
  await pressButton(page, 'Add item');
  await expect(page.getByRole('textbox', { name: 'Item name' })).toBeFocused();
  await fillField(page, 'Item name', 'Primer');
  await fillField(page, 'Quantity', '2,5');
  await fillField(page, 'Price each', '12,90');
  await auditScreen(page, 'project-item-form');
  await pressButton(page, 'Save');
  await expect(getTotalCard(page)).toContainText('€32.25');
  await expect(page.getByText('€1,202.31 left').filter({ visible: true })).toBeVisible();
});

test('Add to project attaches the makeover with its materials and a task for each warning', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  const { id } = await seedProject(user);
  const makeover = await generateSampleMakeover(user, {
    wishText: 'New tiles and add a socket by the mirror',
  });
  await page.goto(`/makeover/${makeover.id}`);
  await pressButton(page, 'Add to project');
  await auditScreen(page, 'add-to-project');
  await page.getByRole('button', { name: /^Bathroom/ }).click();
  await pressButton(page, 'Open project');
  await expect(
    page.getByRole('checkbox', { name: /^Book a professional: a registered electrician/ }),
  ).toBeVisible();

  await expect
    .poll(() => fetchProject(user, id))
    .toMatchObject({
      makeovers: [{ id: makeover.id }],
      shoppingItems: makeover.materials.map(({ name, quantity, unit, packSize }) => ({
        name,
        quantity,
        unit,
        packSize,
      })),
    });
});

test("a project's Makeovers tab follows a makeover from creation to deletion", async ({ page, signIn }) => {
  await signIn();
  await page.goto('/projects');
  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Our kitchen');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await pressButton(page, 'Create project');
  await selectTab(page, 'Makeovers');
  await pressButton(page, 'New makeover');
  await fillMakeoverForm(page);
  await pressButton(page, 'Generate');
  await expect(getSlider(page)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('link', { name: /^Kitchen/ }).click();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete makeover');
  await selectTab(page, 'Projects');
  await page.getByRole('link', { name: 'Our kitchen' }).click();
  await selectTab(page, 'Makeovers');
  await expect(page.getByText('No makeovers yet')).toBeVisible();
});

test('an item name with markup prints as typed', async ({ page, signIn }) => {
  const name = '<b>Grout</b> & more';
  const { id } = await seedProject(await signIn(), { shoppingItems: [{ name }] });
  await page.goto(`/project/${id}?tab=shopping`);
  await pressButton(page, 'Print or save as PDF');
  await expect(page.frameLocator('#print-frame').locator('tbody td').nth(1)).toHaveText(name);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a due date picked at 00:15 is the same day in Los Angeles', async ({
    page,
    browser,
    webUrl,
    signIn,
  }) => {
    const user = await signIn();
    const { id } = await seedProject(user, ONE_TASK);
    await page.clock.setSystemTime('2040-06-03T00:15:00+02:00');
    await page.goto(`/project/${id}`);
    await pressButton(page, 'Measure');
    await page.getByLabel('Due date').fill('2040-06-03');
    await auditScreen(page, 'project-task-form');
    await pressButton(page, 'Save');
    await expect
      .poll(async () => (await fetchProject(user, id)).phases[0].tasks[0].dueDate)
      .toBe('2040-06-03');

    const secondPage = await openSecondDevice({ browser, webUrl }, user, {
      timezoneId: 'America/Los_Angeles',
    });
    await secondPage.goto(`/project/${id}`);
    await expect(secondPage.getByText('Due 3 Jun 2040')).toBeVisible();
    await secondPage.close();
  });
});
