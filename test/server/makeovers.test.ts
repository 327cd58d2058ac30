import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack();

const findMaterial = (makeover, key) => makeover.materials.find(({ priceBookKey }) => priceBookKey === key);

test('a start answers with the id and the status queued', async () => {
  const user = await stack.createUser();
  expect((await user.startMakeover()).body).toEqual({ id: expect.any(String), status: 'queued' });
});

test('the result is labelled as AI-edited in its IPTC metadata', async () => {
  const user = await stack.createUser();
  const { body } = await user.get((await user.generateMakeover()).resultImageUrl);
  expect(String((await sharp(body).metadata()).xmp)).toContain('compositeWithTrainedAlgorithmicMedia');
});

test('a material links only to shops that sell its category', async () => {
  const makeover = await (await stack.createUser()).generateMakeover();
  const shopNames = findMaterial(makeover, 'grout').retailerLinks.map(({ name }) => name);
  expect(shopNames).toEqual(['OBI', 'Hornbach', 'Bauhaus', 'toom', 'Hagebau']);
});

test.each([
  ['9 characters after trimming', '  123456789  '],
  ['501 characters', 'x'.repeat(501)],
  ['a NUL character', 'Paint the walls \0 green'],
])('a wish with %s is refused', async (_description, wishText) => {
  const { body } = await (await stack.createUser()).startMakeover({ wishText });
  expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining('wishText') });
});

test("the wish's warnings show while the makeover is running", async () => {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover({ wishText: 'remove the wall between kitchen and living room' }))
    .body;
  const { body } = await user.get(`/makeovers/${id}`);
  resumeModel();
  expect(body).toMatchObject({ resultImageUrl: null, safetyWarnings: [{ topic: 'load_bearing' }] });
});

test("the model's safety flag adds a warning", async () => {
  stack.setModel({ safetyTopics: ['gas'] });
  expect((await (await stack.createUser()).generateMakeover()).safetyWarnings).toMatchObject([
    { topic: 'gas' },
  ]);
});

test('a new room size recalculates the amounts and uses no quota', async () => {
  const user = await stack.createUser();
  const { id } = await user.generateMakeover();
  await user.patch(`/makeovers/${id}`, { roomSize: { lengthM: 4, widthM: 3, heightM: 2.5 } });
  expect(findMaterial((await user.get(`/makeovers/${id}`)).body, 'floor_tiles').quantity).toBe(10);
  expect((await user.get('/subscription')).body.makeoversUsed).toBe(1);
});

test('deleting one of two makeovers of a photo leaves the other whole', async () => {
  const user = await stack.createUser();
  const first = await user.generateMakeover();
  const second = await user.generateMakeover({ sourceImageUrl: first.sourceImageUrl });
  await user.delete(`/makeovers/${first.id}`);
  const responses = await Promise.all(
    [first.resultImageUrl, second.sourceImageUrl, second.resultImageUrl].map((url) => user.get(url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 200, 200]);
});

test('deleting a makeover removes its files', async () => {
  const user = await stack.createUser();
  const { id, sourceImageUrl, resultImageUrl } = await user.generateMakeover();
  await user.delete(`/makeovers/${id}`);
  const isMakeoverFile = (name) => `${sourceImageUrl} ${resultImageUrl}`.includes(name.slice(0, 36));
  await expect.poll(async () => (await stack.listMediaFiles()).filter(isMakeoverFile)).toEqual([]);
});

test("another user's photo is refused as a source", async () => {
  const sourceImageUrl = await (await stack.createUser()).uploadPhoto();
  expect((await (await stack.createUser()).startMakeover({ sourceImageUrl })).body.code).toBe(
    'invalid_image_url',
  );
});

test('a source on another host is refused even with a valid media id', async () => {
  const user = await stack.createUser();
  const sourceImageUrl = (await user.uploadPhoto()).replace(stack.url, stack.model.url);
  expect((await user.startMakeover({ sourceImageUrl })).body.code).toBe('invalid_image_url');
});

test('an unknown project is refused and leaves no makeover', async () => {
  const user = await stack.createUser();
  expect((await user.startMakeover({ projectId: randomUUID() })).status).toBe(404);
  expect((await user.get('/makeovers')).body.items).toEqual([]);
});

test('held polls use no database connection while they wait', async () => {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  const polls = Array.from({ length: 20 }, () => user.waitForMakeover(id));
  const pool = stack.db.$client;
  const getUsage = () => ({
    heldPolls: stack.api.jobEvents.listenerCount(id),
    busyConnections: pool.totalCount - pool.idleCount,
  });
  await expect.poll(getUsage).toEqual({ heldPolls: 20, busyConnections: 0 });
  resumeModel();
  await Promise.all(polls);
});

test('the list pages through every makeover, newest first', async () => {
  stack.setModel({ mode: 'fail' });
  const user = await stack.createUser();
  const sourceImageUrl = await user.uploadPhoto();
  const expectedIds = [];
  while (expectedIds.length < 32) expectedIds.unshift((await user.generateMakeover({ sourceImageUrl })).id);

  const firstPage = (await user.get('/makeovers')).body;
  const secondPage = (await user.get(`/makeovers?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
});
