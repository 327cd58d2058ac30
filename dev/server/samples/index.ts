import { eq } from 'drizzle-orm';
import { users } from '../../../server/db/schema/auth';
import type { Database } from '../../../server/platform/database';
import type { Api } from '../../../server/platform/feature';
import { TEST_LOGINS } from '../../shared/test-logins';
import { setAccountState } from '../accounts';
import { createSampleAnalysis } from './analysis';
import { createSampleChat } from './chat';
import { createSampleClient } from './client';
import { createSampleMakeovers } from './makeovers';
import { createSampleProject } from './project';

/** Creates the test logins unless they exist. The Pro login's records need the model stand-in. */
export async function seedTestLogins(api: Api, db: Database, usesModelStandIn: boolean): Promise<void> {
  if ((await db.$count(users, eq(users.email, TEST_LOGINS.pro.email))) > 0) return;
  await setAccountState(db, { email: TEST_LOGINS.noPlan.email, plan: 'none' });
  await setAccountState(db, { email: TEST_LOGINS.basic.email, plan: 'basic', makeoversUsed: 19 });
  await setAccountState(db, { email: TEST_LOGINS.pastDue.email, plan: 'basic', status: 'past_due' });
  const { token } = await setAccountState(db, { email: TEST_LOGINS.pro.email, plan: 'pro' });
  if (!usesModelStandIn) return;

  const client = createSampleClient(api, token);
  await createSampleProject(client, await createSampleMakeovers(client));
  await createSampleAnalysis(client);
  await createSampleChat(client);
}
