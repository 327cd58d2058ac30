import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/shared/test-logins';
import { settingsSchema } from '../../server/platform/settings';
import { createApiClient } from '../support/api-client';
import { startApiProcess, startNodeProcess } from '../support/server-process';
import { createTestDatabase } from '../support/template-database';
import { startTestStack } from './support/test-stack';

const runFile = promisify(execFile);
await runFile('npm', ['run', 'build', '-w', 'server']);

// The stack supplies the database, the SMTP server and the model server; requests go to the built API.
const stack = await startTestStack({ hasWorker: false });
const builtApi = await startApiProcess(stack.environment, ['server/dist/api.js']);
const anonymous = createApiClient(builtApi.url);
afterAll(builtApi.stop);

async function signIn(email) {
  await anonymous.post('/auth/otp/request', { email });
  const code = stack.getLatestCode(email);
  const { token } = (await anonymous.post('/auth/otp/verify', { email, code })).body;
  return { ...createApiClient(builtApi.url, token), code, token };
}

test("a test login's address is an ordinary account without a plan", async () => {
  const user = await signIn(TEST_LOGINS.pro.email);
  expect((await user.get('/subscription')).body.plan).toBe('none');
});

test.each([
  ['GET', '/mail'],
  ['PUT', '/model'],
  ['POST', '/accounts'],
])('the dev route %s %s does not exist', async (method, path) => {
  expect((await anonymous.request(method, path)).status).toBe(404);
});

test('a receipt that the dev server accepts grants nothing', async () => {
  const user = await signIn('receipt@example.com');
  const now = new Date();
  const purchase = {
    providerRef: 'dev-1',
    plan: 'pro',
    status: 'active',
    periodStart: now,
    periodEnd: '2099-01-01',
    cancelAtPeriodEnd: false,
    stateAt: now,
  };
  const payload = { provider: 'app_store', receipt: JSON.stringify(purchase) };

  await user.post('/subscription/receipt', payload);

  expect((await user.get('/subscription')).body.plan).toBe('none');
  expect(
    (await createApiClient(stack.url, user.token).post('/subscription/receipt', payload)).body.plan,
  ).toBe('pro');
});

test('the bundles contain nothing from dev/ or test/', async () => {
  for (const name of ['api', 'worker', 'migrate']) {
    const { sources } = JSON.parse(await readFile(`server/dist/${name}.js.map`, 'utf8'));
    expect(sources.filter((path) => /\/(dev|test)\//.test(path))).toEqual([]);
  }
});

test('the log has request ids and no address, code, token or wish', async () => {
  const user = await signIn('private@example.com');
  await user.startMakeover({ wishText: 'A confidential wish' });
  await expect.poll(builtApi.getOutput).toMatch(/"reqId":"[\w-]{36}","method":"POST","route":"\/makeovers"/);
  expect(builtApi.getOutput()).not.toMatch(
    new RegExp(`private@|confidential|\\b${user.code}\\b|${user.token}`),
  );
});

test('the worker finishes its running job before it exits on SIGTERM', async () => {
  const worker = await startNodeProcess(['server/dist/worker.js'], stack.environment, /worker started/);
  const user = await stack.createUser();
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  await expect.poll(async () => (await user.get(`/makeovers/${id}`)).body.status).toBe('generating');

  const exitCode = worker.stop();
  await expect.poll(worker.getOutput).toContain('shutting down');
  resumeModel();

  expect(await exitCode).toBe(0);
  expect((await user.get(`/makeovers/${id}`)).body.status).toBe('done');
});

test('three simultaneous migrations of an empty database all succeed', async () => {
  const database = await createTestDatabase('template0');
  const migrate = () =>
    runFile(process.execPath, ['server/dist/migrate.js'], { env: { DATABASE_URL: database.url } });
  const results = await Promise.allSettled([migrate(), migrate(), migrate()]).finally(database.drop);
  expect(results.map(({ reason }) => reason)).toEqual([undefined, undefined, undefined]);
});

test('invalid settings stop start-up with one list that names them', async () => {
  const env = { ...stack.environment, SMTP_URL: '', PORT: 'eighty', S3_ACCESS_KEY_ID: 'key' };
  const { code, stderr } = await runFile(process.execPath, ['server/dist/api.js'], { env }).catch(
    (error) => error,
  );
  expect(code).toBe(1);
  expect(stderr.match(/(?<=^ {2})\w+/gm)).toEqual([
    'PORT',
    'SMTP_URL',
    'S3_BUCKET_URL',
    'S3_SECRET_ACCESS_KEY',
  ]);
});

test('.env.example names every setting', async () => {
  const exampleNames = (await readFile('.env.example', 'utf8')).match(/\b[A-Z][A-Z0-9_]+(?==)/g);
  expect(exampleNames).toEqual(expect.arrayContaining(Object.keys(settingsSchema.shape)));
});
