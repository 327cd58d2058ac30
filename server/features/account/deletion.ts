import { idParamsSchema } from '@renolark/contract';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { users } from '../../db/schema/auth';
import { jobs } from '../../db/schema/jobs';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database';
import { enqueueTask } from '../../platform/task-queue';
import { lockUser, revokeAllSessions } from '../auth';
import { unlinkIdentities } from '../identity';
import { deleteUnreferencedMedia } from '../media';
import { releaseSubscriptions } from '../subscription';

const PURGE_ACCOUNT_TASK = 'purge_account';

/** Ends all access and frees the address, identities and receipts at once. A task then purges the data. */
export async function deleteAccount({ db, settings }: ServerContext, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    if (!(await lockUser(tx, userId))) return;
    await revokeAllSessions(tx, userId);
    await unlinkIdentities(tx, userId);
    await releaseSubscriptions(tx, settings.SECRET_KEY, userId);
    await tx
      .update(users)
      .set({ email: null, deletedAt: sql`now()` })
      .where(eq(users.id, userId));
    await enqueueTask(tx, PURGE_ACCOUNT_TASK, { id: userId });
  });
}

/** Idempotent. The media rows go before the cascade from `users`, which would lose track of their files. */
async function purgeAccount(db: Database, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(jobs).where(eq(jobs.userId, userId));
    await deleteUnreferencedMedia(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}

export function createPurgeTask({ db }: ServerContext): TaskList {
  return { [PURGE_ACCOUNT_TASK]: (payload) => purgeAccount(db, idParamsSchema.parse(payload).id) };
}

/** Purges the accounts whose task was lost, or is still locked by a worker that crashed. */
export async function purgeDeletedAccounts({ db }: ServerContext): Promise<void> {
  const deletedUsers = await db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));
  for (const { id } of deletedUsers) await purgeAccount(db, id);
}
