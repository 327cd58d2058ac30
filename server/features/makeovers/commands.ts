import type { CreateMakeoverRequest, UpdateMakeoverRequest } from '@renolark/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import { makeovers } from '../../db/schema/makeovers';
import { projects } from '../../db/schema/planner';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database, Transaction } from '../../platform/database';
import { admitJob, filterOwnedJob, type AdmittedJob, type JobRef } from '../jobs';
import { checkSafety } from '../safety';

/** The row lock prevents the project from being deleted before the transaction ends. */
async function assertProjectOwner(tx: Transaction, userId: string, projectId: string): Promise<void> {
  const rows = await tx
    .select({ id: projects.id })
    .from(projects)
    .where(and(eq(projects.id, projectId), eq(projects.userId, userId)))
    .for('key share');
  if (rows.length === 0) throw createNotFoundError('project', projectId);
}

export async function createMakeover(
  context: ServerContext,
  userId: string,
  { sourceImageUrl, ...details }: CreateMakeoverRequest,
  idempotencyKey: string | undefined,
): Promise<AdmittedJob> {
  const { safetyWarnings } = await checkSafety(context.db, { userText: details.wishText });
  return admitJob(context, {
    userId,
    kind: 'makeover',
    imageUrl: sourceImageUrl,
    idempotencyKey,
    safetyWarnings,
    async insertDetails(tx, id, plan) {
      if (details.projectId) await assertProjectOwner(tx, userId, details.projectId);
      await tx.insert(makeovers).values({ id, ...details, quality: plan === 'pro' ? 'high' : 'standard' });
    },
  });
}

/** Changes nothing when `ref` matches no makeover. */
export async function updateMakeover(
  db: Database,
  ref: JobRef,
  changes: UpdateMakeoverRequest,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db.transaction(async (tx) => {
    if (changes.projectId) await assertProjectOwner(tx, ref.userId, changes.projectId);
    const ownedIds = tx.select({ id: jobs.id }).from(jobs).where(filterOwnedJob(ref));
    await tx.update(makeovers).set(changes).where(inArray(makeovers.id, ownedIds));
  });
}
