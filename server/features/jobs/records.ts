import type { JobKind, ReportReason } from '@renolark/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import { jobReports } from '../../db/schema/reports';
import { createNotFoundError } from '../../platform/api-error';
import type { Database, Queryable } from '../../platform/database';
import { enqueueTask } from '../../platform/task-queue';
import { lockUserOrThrow } from '../auth';
import { deleteUnreferencedMedia } from '../media';

export type Job = typeof jobs.$inferSelect;
export type JobRef = Pick<Job, 'id' | 'userId' | 'kind'>;

// Literal statuses let the planner use the partial index jobs_open_index.
export const IS_OPEN = sql`${jobs.status} IN ('queued', 'generating')`;
export const IS_OVERDUE = sql<boolean>`(${IS_OPEN} AND ${jobs.deadlineAt} <= now())`;

export const getTaskName = (kind: JobKind): string => `run_${kind}`;

export function filterOwnedJob({ id, userId, kind }: JobRef): SQL | undefined {
  return and(eq(jobs.id, id), eq(jobs.userId, userId), eq(jobs.kind, kind));
}

/** The queue never retries: the lease on the job row decides when another attempt starts. */
export function enqueueJob(db: Queryable, { id, kind, createdAt }: Job): Promise<void> {
  return enqueueTask(db, getTaskName(kind), { id }, { key: id, maxAttempts: 1, runAt: createdAt });
}

/** A timeout is written, never just derived, so that the job cannot finish and be charged afterwards. */
export async function timeOutOverdueJobs(db: Queryable, filter: SQL | undefined): Promise<void> {
  await db.update(jobs).set({ status: 'failed', errorCode: 'timeout' }).where(and(filter, IS_OVERDUE));
}

export async function deleteJob(db: Database, ref: JobRef): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUserOrThrow(tx, ref.userId);
    const [job] = await tx.delete(jobs).where(filterOwnedJob(ref)).returning();
    if (!job) throw createNotFoundError(ref.kind, ref.id);
    const mediaIds = [job.sourceMediaId, job.resultMediaId].filter((mediaId) => mediaId !== null);
    await deleteUnreferencedMedia(tx, ref.userId, mediaIds);
  });
}

export async function reportJob(db: Database, ref: JobRef, reason: ReportReason): Promise<void> {
  if ((await db.$count(jobs, filterOwnedJob(ref))) === 0) throw createNotFoundError(ref.kind, ref.id);
  await db
    .insert(jobReports)
    .values({ jobId: ref.id, reason })
    .onConflictDoUpdate({ target: jobReports.jobId, set: { reason } });
}
