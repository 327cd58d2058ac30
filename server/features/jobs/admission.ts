import type { JobKind, Plan, SafetyWarning } from '@renolark/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { addSecondsToNow, getOnlyRow, type Transaction } from '../../platform/database';
import type { RateLimit } from '../../platform/rate-limiter';
import { lockUserOrThrow } from '../auth';
import { resolveOwnedMediaId } from '../media';
import { assertAccess, getSubscription } from '../subscription';
import { enqueueJob, IS_OPEN, IS_OVERDUE, timeOutOverdueJobs, type Job } from './records';

const MAX_OPEN_JOBS_PER_USER = 3;
const STARTS_PER_USER: RateLimit = {
  name: 'job_starts_per_user',
  maxPerHour: 60,
  errorCode: 'too_many_starts',
};

export type AdmittedJob = Pick<Job, 'id' | 'status'>;

interface JobRequest {
  userId: string;
  kind: JobKind;
  imageUrl: string;
  idempotencyKey: string | undefined;
  safetyWarnings?: SafetyWarning[];
  /** Inserts the row of the kind's detail table. */
  insertDetails(tx: Transaction, jobId: string, plan: Plan): Promise<void>;
}

async function findEarlierJob(tx: Transaction, request: JobRequest): Promise<AdmittedJob | undefined> {
  const { userId, kind, idempotencyKey } = request;
  if (!idempotencyKey) return undefined;
  const [job] = await tx
    .select({ id: jobs.id, status: jobs.status })
    .from(jobs)
    .where(and(eq(jobs.userId, userId), eq(jobs.kind, kind), eq(jobs.idempotencyKey, idempotencyKey)));
  return job;
}

/** Counts the job that `tx` inserted too. Its lock serialises all admissions, so call it late. */
async function assertWithinCapacity(tx: Transaction, maxOpenJobs: number): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('renolark_job_capacity'))`);
  if ((await tx.$count(jobs, and(IS_OPEN, not(IS_OVERDUE)))) > maxOpenJobs) {
    throw new ApiError('busy', `server is at its limit of ${maxOpenJobs} open jobs`, 20);
  }
}

/** Checks plan, quota and limits under the user lock, then stores and enqueues the job atomically. */
export function admitJob(
  { db, settings, rateLimiter }: ServerContext,
  request: JobRequest,
): Promise<AdmittedJob> {
  const { userId, kind, idempotencyKey, safetyWarnings } = request;
  return db.transaction(async (tx) => {
    await lockUserOrThrow(tx, userId);
    const earlierJob = await findEarlierJob(tx, request);
    if (earlierJob) return earlierJob;

    await timeOutOverdueJobs(tx, eq(jobs.userId, userId));
    const openJobs = await tx
      .select({ kind: jobs.kind })
      .from(jobs)
      .where(and(eq(jobs.userId, userId), IS_OPEN));
    const subscription = await getSubscription(tx, userId);
    assertAccess(subscription, kind, openJobs.filter((job) => job.kind === kind).length);
    const sourceMediaId = await resolveOwnedMediaId(tx, settings, userId, request.imageUrl);
    if (openJobs.length >= MAX_OPEN_JOBS_PER_USER) {
      throw new ApiError(
        'too_many_running_jobs',
        `a user can run at most ${MAX_OPEN_JOBS_PER_USER} jobs at once`,
        20,
      );
    }

    const job = getOnlyRow(
      await tx
        .insert(jobs)
        .values({
          userId,
          kind,
          sourceMediaId,
          idempotencyKey,
          safetyWarnings,
          periodStart: sql`${subscription.periodStart}`,
          leaseUntil: addSecondsToNow(settings.JOB_LEASE_SECONDS),
          deadlineAt: addSecondsToNow(settings.JOB_DEADLINE_SECONDS),
        })
        .returning(),
    );
    await request.insertDetails(tx, job.id, subscription.plan);
    await enqueueJob(tx, job);
    await assertWithinCapacity(tx, settings.MAX_OPEN_JOBS);
    // Last, so that a request rejected above does not count as a start.
    await rateLimiter.consume(STARTS_PER_USER, userId);
    return job;
  });
}
