import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { jobs } from '../../server/db/schema/jobs';
import { subscriptions } from '../../server/db/schema/subscription';
import { createLogger } from '../../server/platform/logger';
import { startTestStack } from './support/test-stack';

const logEntries = [];
const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
const stack = await startTestStack({ logger });

const getUsedCount = async (user) => (await user.get('/subscription')).body.makeoversUsed;
const getAttemptOutcome = (id) => logEntries.find(({ jobId, outcome }) => jobId === id && outcome)?.outcome;
const isImageRequest = ({ url }) => url === '/v1/images/edits';
const createCompletion = (content, finishReason = 'stop') => ({
  choices: [{ finish_reason: finishReason, message: { content } }],
});

async function startPausedMakeover(user) {
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  await expect.poll(async () => (await user.get(`/makeovers/${id}`)).body.status).toBe('generating');
  return { id, resumeModel };
}

test.each([
  ['fail', 'model_error'],
  ['refuse', 'refused_content'],
  ['no_room', 'no_room'],
])('a model in mode %s fails the makeover with %s, uncounted', async (mode, errorCode) => {
  stack.setModel({ mode });
  const user = await stack.createUser();
  expect(await user.generateMakeover()).toMatchObject({ status: 'failed', errorCode, resultImageUrl: null });
  expect(await getUsedCount(user)).toBe(0);
});

test('a model that never answers fails the makeover at the deadline, uncounted', async () => {
  stack.context.settings.JOB_DEADLINE_SECONDS = 1;
  onTestFinished(() => void (stack.context.settings.JOB_DEADLINE_SECONDS = 90));
  stack.setModel({ mode: 'timeout' });
  const user = await stack.createUser();
  expect((await user.generateMakeover()).errorCode).toBe('timeout');
  expect(await getUsedCount(user)).toBe(0);
});

test('a picture that arrives after the deadline is not counted and leaves no file', async () => {
  const user = await stack.createUser();
  const { id, resumeModel } = await startPausedMakeover(user);
  const filesBefore = await stack.listMediaFiles();
  await stack.db
    .update(jobs)
    .set({ deadlineAt: new Date(0) })
    .where(eq(jobs.id, id));

  resumeModel();

  await expect.poll(() => getAttemptOutcome(id)).toBeDefined();
  await expect.poll(stack.listMediaFiles).toEqual(filesBefore);
  expect((await user.waitForMakeover(id)).errorCode).toBe('timeout');
  expect(await getUsedCount(user)).toBe(0);
});

test('a makeover that is deleted while running is not counted', async () => {
  const user = await stack.createUser();
  const { id, resumeModel } = await startPausedMakeover(user);
  await user.delete(`/makeovers/${id}`);
  resumeModel();
  await expect.poll(() => getAttemptOutcome(id)).toBeDefined();
  expect(await getUsedCount(user)).toBe(0);
});

test('deleting a finished makeover refunds nothing', async () => {
  const user = await stack.createUser();
  await user.delete(`/makeovers/${(await user.generateMakeover()).id}`);
  expect(await getUsedCount(user)).toBe(1);
});

test('a makeover that finishes after a renewal is not charged to the new period', async () => {
  const user = await stack.createUser();
  const { id, resumeModel } = await startPausedMakeover(user);
  await stack.db
    .update(subscriptions)
    .set({ periodStart: new Date() })
    .where(eq(subscriptions.userId, user.id));
  resumeModel();
  expect((await user.waitForMakeover(id)).status).toBe('done');
  expect(await getUsedCount(user)).toBe(0);
});

test.each([
  ['a 429', (reply) => reply.status(429).send()],
  ['a 503', (reply) => reply.status(503).send()],
  ['a dropped connection', (reply) => reply.hijack().raw.destroy()],
])('%s on each model route is retried', async (_description, sendFault) => {
  const faultedUrls = new Set();
  stack.model.intercept = ({ url }, reply) => {
    if (!faultedUrls.has(url)) sendFault(reply);
    faultedUrls.add(url);
  };
  expect((await (await stack.createUser()).generateMakeover()).status).toBe('done');
});

test.each([
  ['HTML', false, '<html>Bad gateway</html>'],
  ['prose', false, createCompletion('Sure! Here is your plan.')],
  ['JSON of another shape', false, createCompletion('{"verdict":"maybe"}')],
  ['a cut-off answer', false, createCompletion('{}', 'length')],
  ['no image', true, { data: [] }],
  ['bytes that are no image', true, { data: [{ b64_json: 'bm90IGFuIGltYWdl' }] }],
])('%s from a model fails the makeover cleanly', async (_description, isImageFault, body) => {
  stack.model.intercept = (request, reply) => isImageRequest(request) === isImageFault && reply.send(body);
  expect((await (await stack.createUser()).generateMakeover()).errorCode).toBe('model_error');
});

test("the image server's own refusal is refused_content", async () => {
  stack.model.intercept = (request, reply) =>
    isImageRequest(request) && reply.status(400).send({ error: { code: 'moderation_blocked' } });
  expect((await (await stack.createUser()).generateMakeover()).errorCode).toBe('refused_content');
});
