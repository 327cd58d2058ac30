import { expect, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { editDraft, useDraftStore } from '@/stores/makeover-draft';
import { submitEdits, usePlannerStore } from '@/stores/planner';
import { createMakeover, createMediaUrl } from './api/routes/makeovers';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, typeText } from './support/render-app';

async function openMakeover(fields?) {
  const makeover = createMakeover(fields);
  api.records.makeovers.push(makeover);
  await renderApp(`/makeover/${makeover.id}`);
  return makeover;
}

test('polling replaces the progress with the slider', async () => {
  const makeover = await openMakeover({ status: 'generating', resultImageUrl: null });
  expect(await screen.findByText('Renovating your bathroom')).toBeOnTheScreen();
  Object.assign(makeover, { status: 'done', resultImageUrl: createMediaUrl() });
  await flushUpdates(2100);
  expect(await screen.findByRole('slider', { name: 'Before and after' })).toBeOnTheScreen();
});

test('a poll that returns early and unchanged waits out the two seconds', async () => {
  await openMakeover({ status: 'generating', resultImageUrl: null });
  await flushUpdates(5000);
  const polls = api.getRequests('GET /makeovers/:id').filter(({ headers }) => headers.Prefer === 'wait=2');
  expect(polls).toHaveLength(3);
});

test('failed polls are not shown as a failed makeover', async () => {
  await openMakeover({ status: 'generating', resultImageUrl: null });
  api.failRoute('GET /makeovers/:id', 'internal_error');
  await flushUpdates(9000);
  expect(screen.getByText(/the work carries on/)).toBeOnTheScreen();
});

test.each([
  ['timeout', 'That took too long', 'Edit photo or wish'],
  ['refused_content', "We can't make this one", 'Change my wish'],
  ['no_room', "We couldn't find a room", 'Use another photo'],
])('a %s failure names its cause and the next step', async (errorCode, title, action) => {
  await openMakeover({ status: 'failed', resultImageUrl: null, errorCode });
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText("This one wasn't counted")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('a retailer link opens in the in-app browser', async () => {
  await openMakeover();
  await pressControl('Find Grey floor tiles at OBI', 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.obi.de/search/Bodenfliesen/', expect.anything());
});

test('a new room size changes the amounts before the server answers', async () => {
  api.setRoute('PATCH /makeovers/:id', () => new Promise(() => undefined));
  await openMakeover();
  await pressControl(/3 × 2 × 2.5 m/);
  await typeText('Length (m)', '4,5');
  await pressControl('Update amounts');
  expect(await screen.findByText('7 boxes of 1.44 m²')).toBeOnTheScreen();
});

test('a room size that the server does not save is reverted with an error', async () => {
  api.failRoute('PATCH /makeovers/:id', 'internal_error');
  await openMakeover();
  await pressControl(/3 × 2 × 2.5 m/);
  await typeText('Length (m)', '4,5');
  await pressControl('Update amounts');
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('5 boxes of 1.44 m²')).toBeOnTheScreen();
});

test('Share downloads the result with the token and shares the file', async () => {
  const { resultImageUrl } = await openMakeover();
  await pressControl('Share');
  const [url, destination, { headers }] = File.downloadFileAsync.mock.calls[0];
  expect([url, headers]).toEqual([resultImageUrl, { Authorization: 'Bearer test-token' }]);
  expect(shareAsync).toHaveBeenCalledWith(destination.uri, expect.anything());
});

test('Report sends the chosen reason', async () => {
  await openMakeover();
  await pressControl('More actions');
  await pressControl('Report', 'menuitem');
  await pressControl("It's offensive");
  expect(api.getRequests('POST /makeovers/:id/report')[0].body).toEqual({ reason: 'offensive' });
});

test('deleting returns to Home without the card', async () => {
  await openMakeover();
  await pressControl('Delete');
  await pressControl('Delete makeover');
  expect(await screen.findByText('Take a photo of a room to start')).toBeOnTheScreen();
});

test('Regenerate asks before it replaces a wish that was typed for another makeover', async () => {
  await openMakeover();
  editDraft({ wishText: 'A half-written wish' });
  await pressControl('Regenerate with changes');
  await pressControl('Cancel');
  expect(useDraftStore.getState().wishText).toBe('A half-written wish');
});

test.each([
  ['an untouched item', {}, 7],
  ['a bought item', { bought: true }, 5],
  ['an item whose quantity was edited', { quantity: 6 }, 6],
])(
  'after a new room size, %s on the shopping list has the right quantity',
  async (_description, fields, expectedQuantity) => {
    const makeover = await openMakeover();
    api.setRoute('PATCH /makeovers/:id', () => ({
      ...makeover,
      materials: [{ ...makeover.materials[0], quantity: 7 }],
    }));
    for (const name of ['Add to project', 'New project', 'Create and add']) await pressControl(name);
    const getProject = () => usePlannerStore.getState().projects[0];
    const { id } = getProject().shoppingItems[0];
    act(() =>
      submitEdits({ action: 'update', kind: 'shoppingItem', id, projectId: getProject().id, fields }),
    );

    await pressControl(/3 × 2 × 2.5 m/);
    await typeText('Length (m)', '4,5');
    await pressControl('Update amounts');

    expect(getProject().shoppingItems[0].quantity).toBe(expectedQuantity);
  },
);
