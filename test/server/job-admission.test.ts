import { eq } from 'drizzle-orm';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { jobs } from '../../server/db/schema/jobs';
import { createApiClient } from '../support/api-client';
import { startApiProcess } from '../support/server-process';
import { startTestStack } from './support/test-stack';

// Without a worker, every admitted job stays open.
const stack = await startTestStack({ hasWorker: false, overrides: { MAX_OPEN_JOBS: '5' } });
afterEach(() => stack.db.delete(jobs));

const countOutcomes = (responses) =>
  responses.reduce(
    (counts, { body }) => ({
      ...counts,
      [body.code ?? 'admitted']: (counts[body.code ?? 'admitted'] ?? 0) + 1,
    }),
    {},
  );

test('one of 50 simultaneous starts at 19 used is admitted across two API processes', async () => {
  const user = await stack.createUser({ makeoversUsed: 19 });
  const secondApi = await startApiProcess(stack.environment);
  onTestFinished(secondApi.stop);
  const clients = [user, createApiClient(secondApi.url, user.session.token)];
  const sourceImageUrl = await user.uploadPhoto();

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => clients[index % 2].startMakeover({ sourceImageUrl })),
  );

  expect(countOutcomes(responses)).toEqual({ admitted: 1, quota_exceeded: 49 });
});

test('simultaneous starts with one idempotency key all return one makeover', async () => {
  const user = await stack.createUser({ makeoversUsed: 19 });
  const sourceImageUrl = await user.uploadPhoto();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => user.startMakeover({ sourceImageUrl }, { 'idempotency-key': 'tap' })),
  );
  const { items } = (await user.get('/makeovers')).body;
  expect([...new Set(responses.map(({ body }) => body.id))]).toEqual(items.map(({ id }) => id));
});

test.each([
  [{ plan: 'none' }, 'plan_required'],
  [{ periodEnd: '2020-01-01' }, 'plan_required'],
  [{ status: 'past_due' }, 'payment_failed'],
  [{ makeoversUsed: 20 }, 'quota_exceeded'],
  [{ analysesUsed: 20 }, 'admitted'],
  [{ plan: 'pro', makeoversUsed: 500 }, 'admitted'],
])('an account with %o gets %s', async (state, expectedOutcome) => {
  const response = await (await stack.createUser(state)).startMakeover();
  expect(countOutcomes([response])).toEqual({ [expectedOutcome]: 1 });
});

test('a user runs at most three jobs at once', async () => {
  const user = await stack.createUser({ plan: 'pro' });
  const responses = await Promise.all(Array.from({ length: 4 }, () => user.startMakeover()));
  expect(countOutcomes(responses)).toEqual({ admitted: 3, too_many_running_jobs: 1 });
});

test('starts beyond MAX_OPEN_JOBS get busy', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => stack.createUser()));
  const responses = await Promise.all(users.map((user) => user.startMakeover()));
  expect(countOutcomes(responses)).toEqual({ admitted: 5, busy: 3 });
});

test('deleting makeovers does not lift the limit of 60 starts an hour', async () => {
  const user = await stack.createUser({ plan: 'pro' });
  const sourceImageUrl = await user.uploadPhoto();
  await user.startMakeover({ sourceImageUrl });
  for (let startCount = 1; startCount < 60; startCount += 1) {
    await user.delete(`/makeovers/${(await user.startMakeover({ sourceImageUrl })).body.id}`);
  }
  expect((await user.startMakeover({ sourceImageUrl })).body.code).toBe('too_many_starts');
});

test('an overdue makeover times out with no worker alive', async () => {
  const user = await stack.createUser();
  const { id } = (await user.startMakeover()).body;
  await stack.db
    .update(jobs)
    .set({ deadlineAt: new Date(0) })
    .where(eq(jobs.id, id));
  expect((await user.get(`/makeovers/${id}`)).body).toMatchObject({ status: 'failed', errorCode: 'timeout' });
});

test('an overdue makeover no longer reserves quota', async () => {
  const user = await stack.createUser({ makeoversUsed: 19 });
  await user.startMakeover();
  await stack.db.update(jobs).set({ deadlineAt: new Date(0) });
  expect((await user.startMakeover()).status).toBe(201);
});
