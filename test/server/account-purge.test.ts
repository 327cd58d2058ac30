import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startWorkerProcess } from '../../dev/server/worker-process';
import { media } from '../../server/db/schema/media';
import { enqueueTask } from '../../server/platform/task-queue';
import { startWorker } from '../../server/worker';
import { createFilledAccount } from '../support/filled-account';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false });

const queryRows = async (query) => (await stack.db.execute(query)).rows;

async function startWorkerForTest() {
  const worker = await startWorker(stack.context);
  onTestFinished(() => worker.stop());
}

/** Counts the rows of every table in the catalog, except the hourly rate limits, whose keys are HMACs. */
async function countRowsByTable() {
  const tables = await queryRows(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const rowCounts = {};
  for (const { tablename } of tables)
    rowCounts[tablename] = await stack.db.$count(sql`${sql.identifier(tablename)}`);
  return rowCounts;
}

/** Lists `users` and every table that references it, directly or not. */
async function listUserTables() {
  const rows = await queryRows(sql`
    WITH RECURSIVE user_tables(id) AS (
      SELECT 'users'::regclass::oid
      UNION SELECT conrelid FROM pg_constraint JOIN user_tables ON confrelid = user_tables.id
    ) SELECT id::regclass::text AS name FROM user_tables`);
  return rows.map(({ name }) => name);
}

async function takeSnapshot() {
  return { rowCounts: await countRowsByTable(), fileNames: await stack.listMediaFiles() };
}

const waitForEmptyQueue = () => expect.poll(() => stack.db.$count(sql`graphile_worker.jobs`)).toBe(0);

test("an account deleted during a makeover leaves no row and no file, and another user's stay", async () => {
  await startWorkerForTest();
  await (await stack.createUser()).generateMakeover();
  const expected = await takeSnapshot();

  const user = await createFilledAccount(stack);
  const rowCounts = await countRowsByTable();
  const unfilledTables = (await listUserTables()).filter(
    (name) => rowCounts[name] === expected.rowCounts[name],
  );
  expect(unfilledTables, 'tables that createFilledAccount must fill').toEqual([]);
  const resumeModel = stack.pauseModel();
  const { id } = (await user.startMakeover()).body;
  await expect.poll(async () => (await user.get(`/makeovers/${id}`)).body.status).toBe('generating');

  await user.delete('/account');
  await expect.poll(countRowsByTable).toEqual(expected.rowCounts);
  resumeModel();
  await waitForEmptyQueue();

  expect(await takeSnapshot()).toEqual(expected);
});

test('a purge whose worker is killed is completed by the hourly maintenance', async () => {
  const expected = await takeSnapshot();
  const user = await stack.createUser();
  await user.uploadPhoto();
  await user.delete('/account');

  await stack.db.transaction(async (tx) => {
    // This lock blocks the purge in the middle of its transaction.
    await tx.select().from(media).where(eq(media.userId, user.id)).for('update');
    const workerProcess = await startWorkerProcess(stack.environment, { isSilent: true });
    onTestFinished(workerProcess.stop);
    const blockedQueries = sql`SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => queryRows(blockedQueries)).not.toEqual([]);
    workerProcess.getChild().kill('SIGKILL');
    workerProcess.stop();
  });
  await startWorkerForTest();
  await enqueueTask(stack.db, 'run_maintenance', {});

  await expect.poll(takeSnapshot).toEqual(expected);
});
