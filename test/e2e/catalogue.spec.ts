import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { generateSampleMakeover, getWishField, pressButton } from './support/makeover-steps';

const getLink = (page, name) => page.getByRole('link', { name });
const getChip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getListItems = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

async function findByTitle(user, collection, title) {
  return (await user.get(`/${collection}`)).body.items.find((item) => item.title === title);
}

/** Scrolls a virtualised list until it renders `locator`. */
async function scrollToItem(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('check 10: a guide that requires a professional shows its banner, tools and steps', async ({
  page,
  signIn,
}) => {
  await signIn({ plan: 'none' });
  await page.goto('/guides');
  await expect(page.getByText('25 guides')).toBeVisible();
  await auditScreen(page, 'guides');

  await getChip(page, 'Hard').click();
  await getLink(page, /Have a wall opened up.*Needs a pro/).click();

  await expect(page.getByRole('alert')).toContainText('This needs a licensed professional');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(getListItems(page, 'Tools').getByText('Stepladder')).toBeVisible();
  await expect(getListItems(page, 'Step by step')).toHaveCount(10);
  await auditScreen(page, 'guide-professional');
});

test('ideas are filtered by room and tag together', async ({ page, signIn }) => {
  await signIn({ plan: 'none' });
  await page.goto('/ideas');
  await expect(page.getByText('104 ideas')).toBeVisible();
  await auditScreen(page, 'ideas');

  await getChip(page, 'Kitchen').click();
  await getChip(page, 'Lighting').click();

  await expect(getLink(page, /€/)).toHaveText([/Three globes over the island/, /Light under the cupboards/]);
});

test('filters without a match can be cleared', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ideas');
  await getChip(page, 'Kitchen').click();
  await getChip(page, 'Greenery').click();
  await auditScreen(page, 'ideas-no-match');

  await pressButton(page, 'Clear filters');

  await expect(page.getByText('104 ideas')).toBeVisible();
});

test('the filter and scroll position survive a visit to an idea', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ideas');
  await getChip(page, 'Kitchen').click();
  await scrollToItem(page, getLink(page, /Terrazzo worktop/));
  await getLink(page, /Terrazzo worktop/).click();
  await expect(page.getByText('Typical cost')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getChip(page, 'Kitchen')).toBeChecked();
  await expect(getLink(page, /Terrazzo worktop/)).toBeInViewport();
});

test('a trend on Home leads to a prefilled makeover form', async ({ page, signIn }) => {
  const user = await signIn();
  const [{ id }] = (await user.get('/ideas/trending')).body.items;
  const { body: idea } = await user.get(`/ideas/${id}`);
  await page.goto('/');
  await getLink(page, idea.title).click();
  await expect(page.getByText('Typical cost')).toBeVisible();
  await auditScreen(page, 'idea');

  await pressButton(page, 'Try this in my room');

  await expect(page.getByRole('radio', { name: 'Bathroom' })).toBeChecked();
  await expect(getWishField(page)).toHaveValue(idea.wishText);
});

test('a result with wall tiles links to "Tile a wall"', async ({ page, signIn }) => {
  const makeover = await generateSampleMakeover(await signIn());
  await page.goto(`/makeover/${makeover.id}`);

  await getLink(page, /Tile a wall/).click();

  await expect(getHeading(page, 'Tile a wall')).toBeVisible();
});

test('a guide that was opened once is readable offline after a restart', async ({
  page,
  context,
  signIn,
  stack,
}) => {
  const guide = await findByTitle(await signIn(), 'guides', 'Paint a room');
  await page.goto(`/guide/${guide.id}`);
  await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.includes(id)), guide.id);

  // The web bundle itself needs the network, so the API is cut off before the reload and the rest after it.
  await page.route(`${stack.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(getHeading(page, 'Paint a room')).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getListItems(page, 'Step by step')).toHaveCount(guide.steps.length);
  await auditScreen(page, 'guide-offline');
});

test('a missing picture shows the placeholder', async ({ page, signIn }) => {
  const idea = await findByTitle(await signIn(), 'ideas', 'Oak slat wall');
  await page.route(`${idea.imageUrl}*`, (route) => route.fulfill({ status: 404 }));

  await page.goto('/ideas');

  await expect(
    getLink(page, /Oak slat wall/).getByRole('img', { name: 'Picture unavailable' }),
  ).toBeVisible();
  await auditScreen(page, 'ideas-missing-picture');
});
