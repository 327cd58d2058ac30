import { describe, expect, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { queryClient } from '@/services/query-client';
import { editDraft, useDraftStore } from '@/stores/makeover-draft';
import { createGuide, createIdea } from './api/routes/catalogue';
import { createMakeover } from './api/routes/makeovers';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline } from './support/render-app';

const TRY_LABEL = 'Try this in my room';
const ROOM_SIZE = { lengthM: 4, widthM: 2, heightM: 2.5 };

async function openIdea(fields?) {
  const idea = createIdea(fields);
  api.records.ideas.push(idea);
  await renderApp(`/idea/${idea.id}`);
  await flushUpdates();
  return idea;
}

describe('ideas', () => {
  test('a room chip hides the ideas of other rooms', async () => {
    api.records.ideas.push(createIdea(), createIdea({ title: 'Sage fronts', roomType: 'kitchen' }));
    await renderApp('/ideas');
    await pressControl('Kitchen', 'checkbox');
    expect(screen.getByText('Sage fronts')).toBeOnTheScreen();
    expect(screen.queryByText('Green shower')).toBeNull();
  });

  test('the header links to inspiration analysis', async () => {
    await renderApp('/ideas');
    await pressControl('Analyse a picture');
    expect(screen).toHavePathname('/inspiration');
  });

  test('a failed list offers a reload', async () => {
    api.failRoute('GET /ideas', 'busy');
    await renderApp('/ideas');
    await screen.findByText("That didn't load");
    api.setRoute('GET /ideas', () => ({ items: [createIdea()], nextCursor: null }));
    await pressControl('Try again');
    expect(await screen.findByText('1 idea')).toBeOnTheScreen();
  });

  test('a trend shows its summary before its details have loaded', async () => {
    api.records.ideas.push(createIdea());
    api.setRoute('GET /ideas/:id', () => new Promise(() => {}));
    await renderApp('/');
    await pressControl(/Green shower/, 'link');
    expect(screen.getByText('Glossy green squares line the shower.')).toBeOnTheScreen();
  });

  test('an idea that needs a specialist shows a banner', async () => {
    await openIdea({ specialistNote: 'Use a stove fitter.' });
    expect(await screen.findByText('Use a stove fitter.')).toBeOnTheScreen();
  });

  test('a related guide opens from its row', async () => {
    api.records.guides.push(createGuide());
    await openIdea({ relatedGuides: api.records.guides });
    await pressControl(/Tile a floor/, 'link');
    expect(await screen.findByText('Notched trowel')).toBeOnTheScreen();
  });

  test('an unknown idea leads back to the list', async () => {
    await renderApp(`/idea/${createIdea().id}`);
    await pressControl('Browse ideas');
    expect(screen).toHavePathname('/ideas');
  });
});

describe(TRY_LABEL, () => {
  test('opens the form with the wish', async () => {
    const idea = await openIdea();
    await pressControl(TRY_LABEL);
    expect(await screen.findByDisplayValue(idea.wishText)).toBeOnTheScreen();
  });

  test('opens Plans without a plan', async () => {
    Object.assign(api.records.subscription, { plan: 'none', status: 'expired' });
    await openIdea();
    await pressControl(TRY_LABEL);
    expect(screen).toHavePathname('/plans');
  });

  test('is disabled offline', async () => {
    await openIdea();
    await setOnline(false);
    expect(screen.getByRole('button', { name: TRY_LABEL })).toBeDisabled();
  });

  test.each([
    ['bathroom', ROOM_SIZE],
    ['kitchen', null],
  ])('on a bathroom idea leaves a %s draft with the room size %j', async (roomType, expectedSize) => {
    await openIdea();
    act(() => editDraft({ roomType, roomSize: ROOM_SIZE }));
    await pressControl(TRY_LABEL);
    expect(useDraftStore.getState()).toMatchObject({ roomType: 'bathroom', roomSize: expectedSize });
  });

  test.each([
    ['Cancel', 'My own wish'],
    ['Replace wish', 'Tile the shower in glossy green squares.'],
  ])('over a typed wish asks first, and "%s" leaves "%s"', async (answer, expectedWish) => {
    await openIdea();
    act(() => editDraft({ wishText: 'My own wish' }));
    await pressControl(TRY_LABEL);
    await pressControl(answer);
    expect(useDraftStore.getState().wishText).toBe(expectedWish);
  });

  test("replaces another idea's unedited wish without asking", async () => {
    const secondIdea = createIdea({ wishText: 'Paint the bath mustard yellow.' });
    api.records.ideas.push(secondIdea);
    const { wishText } = await openIdea();
    act(() => editDraft({ wishText }));
    act(() => router.replace(`/idea/${secondIdea.id}`));
    await flushUpdates();
    await pressControl(TRY_LABEL);
    expect(useDraftStore.getState().wishText).toBe(secondIdea.wishText);
  });
});

describe('guides', () => {
  test('a room chip includes a guide that lists the room as additional', async () => {
    api.records.guides.push(createGuide({ additionalRoomTypes: ['kitchen'] }), createGuide());
    await renderApp('/guides');
    await pressControl('Kitchen', 'checkbox');
    expect(screen.getByText('1 guide')).toBeOnTheScreen();
  });

  test('a guide that requires a professional shows the banner, tools and steps', async () => {
    const safetyWarnings = [{ topic: 'electrical', text: 'Call an electrician.', emergency: false }];
    api.records.guides.push(createGuide({ proRequired: true, safetyWarnings }));
    await renderApp('/guides');
    await pressControl(/Needs a pro/, 'link');
    for (const text of ['This needs a licensed professional', 'Notched trowel', 'Roll on one even coat.'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a guide links to a new chat', async () => {
    const guide = createGuide();
    api.records.guides.push(guide);
    await renderApp(`/guide/${guide.id}`);
    await pressControl(/Stuck on a step/);
    expect(screen).toHavePathname('/chat/new');
  });

  test('a listed guide that was never opened is readable offline after a restart', async () => {
    const guide = createGuide();
    api.records.guides.push(guide);
    await renderApp('/guides');
    await screen.findByText('1 guide');
    await flushUpdates();
    screen.unmount();
    queryClient.clear();
    api.records.guides = [];
    onlineManager.setOnline(false);

    await renderApp(`/guide/${guide.id}`);

    expect(await screen.findByText('Roll on one even coat.')).toBeOnTheScreen();
  });

  test('a result reloads its guides after a failure', async () => {
    const makeover = createMakeover();
    const guide = createGuide({
      materialRules: [{ priceBookKey: 'floor_tiles', surface: null, roomType: null }],
    });
    api.records.makeovers.push(makeover);
    api.failRoute('GET /guides', 'busy');
    await renderApp(`/makeover/${makeover.id}`);
    await screen.findByText('Load guides');
    api.setRoute('GET /guides', () => ({ items: [guide], nextCursor: null }));
    await pressControl('Load guides');
    expect(await screen.findByRole('link', { name: /Tile a floor/ })).toBeOnTheScreen();
  });
});
