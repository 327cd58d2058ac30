import { expect, test } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';
import { usePlannerStore } from '@/stores/planner';
import { createAnalysis } from './api/routes/analyses';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline } from './support/render-app';

async function openFilledForm() {
  await renderApp('/inspiration');
  await pressControl('Pick a screenshot');
}

async function openAnalysis(fields = {}) {
  const analysis = createAnalysis(fields);
  api.records.analyses = [analysis];
  await renderApp(`/inspiration/${analysis.id}`);
  return analysis;
}

test('a screenshot is analysed into colours and a cost range', async () => {
  await openFilledForm();
  await pressControl('Analyse');
  expect(await screen.findByText('Looking at the materials')).toBeOnTheScreen();
  api.records.analyses[0].status = 'done';
  await flushUpdates(2100);
  expect(await screen.findByText('#2F5D3A')).toBeOnTheScreen();
  expect(screen.getByText('€155 – €550')).toBeOnTheScreen();
  expect(screen.getByText('For a typical bathroom of 3 × 2 m.')).toBeOnTheScreen();
});

test('a second attempt reuses the upload and the idempotency key', async () => {
  api.failRoute('POST /analyses', 'busy');
  await openFilledForm();
  await pressControl('Analyse');
  await pressControl('Analyse');
  const [firstKey, secondKey] = api
    .getRequests('POST /analyses')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('Analyse without a screenshot asks for one', async () => {
  await renderApp('/inspiration');
  await pressControl('Analyse');
  expect(screen.getByText('Pick a screenshot first.')).toBeOnTheScreen();
});

test('a file over 12 MB is refused at the frame', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///large', width: 10, height: 10, fileSize: 13e6 }],
  });
  await openFilledForm();
  expect(await screen.findByText(/over 12 MB/)).toBeOnTheScreen();
});

test('denied photo access explains itself', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openFilledForm();
  expect(await screen.findByText("Renolark can't see your photos")).toBeOnTheScreen();
});

test('Analyse is disabled offline', async () => {
  await openFilledForm();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
});

test('without a plan, earlier analyses stay readable', async () => {
  api.records.subscription.plan = 'none';
  api.records.analyses = [createAnalysis()];
  await renderApp('/inspiration');
  expect(await screen.findByText('Calm grey bathroom')).toBeOnTheScreen();
  expect(screen).toHavePathname('/inspiration');
});

test('without a plan or earlier analyses, Plans opens', async () => {
  api.records.subscription.plan = 'none';
  await renderApp('/inspiration');
  await screen.findByRole('button', { name: 'Close' });
  expect(screen).toHavePathname('/plans');
});

test('the dock counts the ticked items', async () => {
  await openAnalysis();
  await pressControl('Select all');
  await pressControl('Round mirror', 'checkbox');
  expect(screen.getByRole('button', { name: 'Add 1 item to a project' })).toBeEnabled();
});

test('with nothing ticked, the dock adds every item', async () => {
  await openAnalysis();
  await pressControl('Add all items to a project');
  await pressControl(/New project/);
  await pressControl('Create and add');
  const [{ shoppingItems }] = usePlannerStore.getState().projects;
  expect(shoppingItems.map(({ name }) => name)).toEqual(['Grey floor tiles', 'Round mirror']);
});

test.each([
  ['timeout', 'That took too long'],
  ['refused_content', "We can't analyse this one"],
])('after %s, a retry of the same image replaces the failed analysis', async (errorCode, expectedTitle) => {
  const { imageUrl } = await openAnalysis({ status: 'failed', errorCode });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  await pressControl('Retry analysis');
  expect(await screen.findByText('Looking at the materials')).toBeOnTheScreen();
  expect(api.records.analyses).toMatchObject([{ status: 'generating', imageUrl }]);
});
