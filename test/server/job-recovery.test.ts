import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startWorkerProcess } from '../../dev/server/worker-process';
import { jobs } from '../../server/db/schema/jobs';
import { createApiClient } from '../support/api-client';
import { startApiProcess } from '../support/server-process';
import { startDatabaseProxy } from './support/database-proxy';
import { startTestStack } from './support/test-stack';

const LEASE_MS = 1500;

const stack = await startTestStack({
  hasWorker: false,
  overrides: { JOB_LEASE_SECONDS: String(LEASE_MS / 1000) },
});
const proxy = await startDatabaseProxy(stack.environment.DATABASE_URL);
const proxiedEnvironment = { ...stack.environment, DATABASE_URL: proxy.url };
const worker = await startWorkerProcess(proxiedEnvironment, { isSilent: true });
afterAll(() => {
  worker.stop();
  proxy.stop();
});

/** Runs `disrupt` while the worker waits for the model, and resolves to the final state. */
async function generateDuring(disrupt) {
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  await expect.poll(async () => (await user.get(`/makeovers/${id}`)).body.status).toBe('generating');
  await disrupt(resumeModel);
  resumeModel();
  const { status } = await user.waitForMakeover(id);
  const [{ attempt }] = await stack.db.select().from(jobs).where(eq(jobs.id, id));
  return { status, attempt, usedCount: (await user.get('/subscription')).body.makeoversUsed };
}

test('a model that takes several leases is waited for, and counted once', async () => {
  expect(await generateDuring(() => sleep(LEASE_MS * 3))).toEqual({
    status: 'done',
    attempt: 1,
    usedCount: 1,
  });
});

test('a job whose worker is killed is finished by the next, and counted once', async () => {
  expect(await generateDuring(() => worker.getChild().kill('SIGKILL'))).toEqual({
    status: 'done',
    attempt: 2,
    usedCount: 1,
  });
});

test('a job whose result arrives during a database outage ends done, and is counted once', async () => {
  const outcome = await generateDuring(async (resumeModel) => {
    proxy.setReachable(false);
    resumeModel();
    await sleep(LEASE_MS * 1.5);
    proxy.setReachable(true);
  });
  expect(outcome).toMatchObject({ status: 'done', usedCount: 1 });
});

test('the API reports a database outage and recovers from it', async () => {
  const apiProcess = await startApiProcess(proxiedEnvironment);
  onTestFinished(apiProcess.stop);
  const getHealthStatus = async () => (await createApiClient(apiProcess.url).get('/health')).status;
  proxy.setReachable(false);
  expect(await getHealthStatus()).toBe(503);
  proxy.setReachable(true);
  await expect.poll(getHealthStatus).toBe(200);
});
