import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect } from 'vitest';
import { startProviderMocks } from '../../support/providers';
import { submitReceipt } from '../../support/subscriptions';
import { startTestStack } from './test-stack';

/** Starts a stack for the calling test file whose production adapters talk to mocks of Apple and Google. */
export async function startProviderStack() {
  const mocks = await startProviderMocks();
  afterAll(mocks.stop);
  beforeEach(mocks.endOutages);
  const stack = await startTestStack({ providers: mocks.createProviders() });
  return {
    ...mocks,
    stack,
    /** Creates a user who has bought a plan in the mock `store` and sent its receipt. */
    async createSubscriber(store, fields = {}) {
      const user = await stack.createUser({ plan: 'none' });
      const subscription = store.buySubscription(user, fields);
      return { user, subscription, responseBody: await submitReceipt(user, subscription) };
    },
    /** Waits until a task has failed once, ends the outage, and makes the retry due at once. */
    async retryAfterOutage() {
      const failedTasks = sql`SELECT 1 FROM graphile_worker.jobs WHERE last_error IS NOT NULL`;
      await expect.poll(async () => (await stack.db.execute(failedTasks)).rowCount).toBeGreaterThan(0);
      mocks.endOutages();
      await stack.db.execute(sql`
        SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
    },
  };
}
