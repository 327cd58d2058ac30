import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { jobs } from '../../server/db/schema/jobs';
import { jobReports } from '../../server/db/schema/reports';
import { createJpeg } from '../support/images';
import { stubModelAnswer } from './support/model-answers';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack();

const ASYNC_HEADERS = { prefer: 'respond-async' };
const MIRROR = {
  name: 'Round mirror',
  searchTerm: 'Spiegel rund',
  priceBookKey: 'none',
  surface: 'floor',
  sharePercent: 0,
  category: 'decor',
  quantity: 2,
  unit: 'piece',
  unitPriceMinEur: 45,
  unitPriceMaxEur: 150,
};
const FLOOR_TILES = { ...MIRROR, name: 'Grey floor tiles', priceBookKey: 'floor_tiles', sharePercent: 100 };

function stubFindings(fields = {}) {
  const findings = { verdict: 'allowed', roomType: 'bathroom', title: 'Calm bathroom', description: '' };
  return stubModelAnswer(stack, { ...findings, safetyTopics: [], materials: [MIRROR], ...fields });
}

async function postAnalysis(user, { image = undefined, headers = {} } = {}) {
  return user.post('/analyses', { imageUrl: await user.uploadPhoto(image) }, headers);
}

async function analyzeWithFindings(fields) {
  stubFindings(fields);
  return (await postAnalysis(await stack.createUser())).body;
}

const getUsedCount = async (user) => (await user.get('/subscription')).body.analysesUsed;

test('the cost range is the sum of the item ranges', async () => {
  const analysis = await analyzeWithFindings({
    materials: [
      { ...MIRROR, name: 'Oak shelf', quantity: 3, unitPriceMinEur: 18, unitPriceMaxEur: 48 },
      MIRROR,
    ],
  });
  expect(analysis).toMatchObject({
    status: 'done',
    materials: [
      { quantity: 3, costMinEur: 54, costMaxEur: 144 },
      { quantity: 2, costMinEur: 90, costMaxEur: 300 },
    ],
    costMinEur: 144,
    costMaxEur: 444,
  });
});

test('an item without a price is left out of the cost range', async () => {
  const unpricedItem = { ...MIRROR, name: 'Antique stool', unitPriceMinEur: 0, unitPriceMaxEur: 0 };
  const analysis = await analyzeWithFindings({ materials: [MIRROR, unpricedItem] });
  expect(analysis).toMatchObject({ costMinEur: 90, costMaxEur: 300, materials: [{}, { costMinEur: null }] });
});

test('quantities follow the typical size of the detected room type', async () => {
  const analysis = await analyzeWithFindings({ roomType: 'living_room', materials: [FLOOR_TILES] });
  expect(analysis.materials[0].quantity).toBe(16);
});

test('a link is built from the German search term', async () => {
  const analysis = await analyzeWithFindings({});
  expect(analysis.materials[0].productUrl).toBe('https://www.ikea.com/de/de/search/?q=Spiegel%20rund');
});

test("warnings join the rules with the model's flag", async () => {
  const analysis = await analyzeWithFindings({
    materials: [{ ...MIRROR, name: 'Recessed downlights' }],
    safetyTopics: ['water_main'],
  });
  expect(analysis.safetyWarnings.map(({ topic }) => topic)).toEqual(['electrical', 'water_main']);
});

test('colours come from the pixels', async () => {
  const image = await createJpeg({ background: '#808080' });
  expect((await postAnalysis(await stack.createUser(), { image })).body.colors).toEqual(['#808080']);
});

test('a tall screenshot reaches the model uncropped', async () => {
  const requestBodies = stubFindings();
  await postAnalysis(await stack.createUser(), { image: await createJpeg({ width: 500, height: 2000 }) });
  const base64 = requestBodies[0].messages[1].content[1].image_url.url.split(',')[1];
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({ width: 320, height: 1280 });
});

test('an analysis counts against its own quota', async () => {
  const user = await stack.createUser({ makeoversUsed: 20 });
  await postAnalysis(user);
  expect((await user.get('/subscription')).body).toMatchObject({ analysesUsed: 1, makeoversUsed: 20 });
});

test.each([
  [{ plan: 'none' }, 'plan_required'],
  [{ status: 'past_due' }, 'payment_failed'],
  [{ analysesUsed: 20 }, 'quota_exceeded'],
])('an account with %o is denied with %s', async (accountState, expectedCode) => {
  const response = await postAnalysis(await stack.createUser(accountState));
  expect(response).toMatchObject({ status: 402, body: { code: expectedCode } });
});

test('Pro has no quota', async () => {
  const user = await stack.createUser({ plan: 'pro', analysesUsed: 500 });
  expect((await postAnalysis(user)).body.status).toBe('done');
});

test('at 19 used, one of 20 simultaneous requests is admitted', async () => {
  const user = await stack.createUser({ analysesUsed: 19 });
  const imageUrl = await user.uploadPhoto();
  const responses = await Promise.all(Array.from({ length: 20 }, () => user.post('/analyses', { imageUrl })));
  expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(await getUsedCount(user)).toBe(20);
});

test.each([
  ['fail', 'model_error'],
  ['refuse', 'refused_content'],
  ['no_room', 'no_room'],
])('model mode %s fails with %s and is not counted', async (mode, errorCode) => {
  const user = await stack.createUser();
  stack.setModel({ mode });
  expect((await postAnalysis(user)).body).toMatchObject({ status: 'failed', errorCode });
  expect(await getUsedCount(user)).toBe(0);
});

test('an answer without materials is a failure', async () => {
  expect(await analyzeWithFindings({ materials: [] })).toMatchObject({ errorCode: 'model_error' });
});

test('a waiting request ends with a timeout at the deadline, which is not counted', async () => {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const response = postAnalysis(user);
  const expireDeadline = () =>
    stack.db
      .update(jobs)
      .set({ deadlineAt: new Date(0) })
      .where(eq(jobs.userId, user.id));
  await expect.poll(async () => (await expireDeadline()).rowCount).toBe(1);
  expect((await response).body).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  resumeModel();
  expect(await getUsedCount(user)).toBe(0);
});

test('an asynchronous start answers generating, and a held poll delivers the result', async () => {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const { body: started } = await postAnalysis(user, { headers: ASYNC_HEADERS });
  resumeModel();
  expect(started.status).toBe('generating');
  await expect
    .poll(async () => (await user.get(`/analyses/${started.id}`, { prefer: 'wait=2' })).body.status)
    .toBe('done');
});

test('the job outlives a dropped connection', async () => {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const controller = new AbortController();
  const request = fetch(`${stack.url}/analyses`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.session.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ imageUrl: await user.uploadPhoto() }),
    signal: controller.signal,
  });
  const listAnalyses = async () => (await user.get('/analyses')).body.items;
  await expect.poll(listAnalyses).toHaveLength(1);
  controller.abort();
  await expect(request).rejects.toThrow();
  resumeModel();
  await expect.poll(listAnalyses).toMatchObject([{ status: 'done' }]);
});

test('a repeated idempotency key returns the same analysis', async () => {
  const user = await stack.createUser();
  const headers = { 'idempotency-key': 'first-attempt' };
  const { body: first } = await postAnalysis(user, { headers });
  expect((await postAnalysis(user, { headers })).body).toEqual(first);
  expect(await getUsedCount(user)).toBe(1);
});

test('the list holds analyses only, newest first', async () => {
  const user = await stack.createUser();
  const { body: older } = await postAnalysis(user);
  await user.generateMakeover();
  const { body: newer } = await postAnalysis(user);
  expect((await user.get('/analyses')).body.items.map(({ id }) => id)).toEqual([newer.id, older.id]);
});

test('deletion removes the analysis and its image', async () => {
  const user = await stack.createUser();
  const { id, imageUrl } = (await postAnalysis(user)).body;
  await user.delete(`/analyses/${id}`);
  expect((await user.get(`/analyses/${id}`)).status).toBe(404);
  expect((await user.get(imageUrl)).status).toBe(404);
});

test('a report is stored for the operator', async () => {
  const user = await stack.createUser();
  const { id } = (await postAnalysis(user)).body;
  await user.post(`/analyses/${id}/report`, { reason: 'inaccurate' });
  expect(await stack.db.select().from(jobReports)).toMatchObject([{ jobId: id, reason: 'inaccurate' }]);
});

test("another user's analysis is not found", async () => {
  const { id } = (await postAnalysis(await stack.createUser())).body;
  const otherUser = await stack.createUser();
  const responses = await Promise.all([
    otherUser.get(`/analyses/${id}`),
    otherUser.delete(`/analyses/${id}`),
    otherUser.post(`/analyses/${id}/report`, { reason: 'other' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("another user's image cannot be analysed", async () => {
  const imageUrl = await (await stack.createUser()).uploadPhoto();
  const response = await (await stack.createUser()).post('/analyses', { imageUrl });
  expect(response.body.code).toBe('invalid_image_url');
});
