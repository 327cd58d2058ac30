import { and, eq, getTableColumns, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import type { ServerContext } from '../../platform/context';
import { addSecondsToNow } from '../../platform/database';
import { IS_OPEN, type Job } from './records';

const MAX_ATTEMPTS = 3;
const RENEWALS_PER_LEASE = 3;

export const IS_LEASE_EXPIRED = lt(jobs.leaseUntil, sql`now()`);
export const IS_CLAIMABLE = and(
  IS_OPEN,
  or(eq(jobs.status, 'queued'), IS_LEASE_EXPIRED),
  gt(jobs.deadlineAt, sql`now()`),
  lt(jobs.attempt, MAX_ATTEMPTS),
);

export interface Lease {
  job: Job;
  /** Aborts at the deadline, or when the job is deleted or claimed by another worker. */
  signal: AbortSignal;
  release(): void;
}

/** Matches the job row only while this attempt still owns it. */
export function filterCurrentAttempt(job: Job): SQL | undefined {
  return and(eq(jobs.id, job.id), eq(jobs.attempt, job.attempt), eq(jobs.status, 'generating'));
}

/** Claims the job and renews its lease until `release`. Resolves to null when it is not claimable. */
export async function acquireLease(
  { db, settings, logger }: ServerContext,
  jobId: string,
): Promise<Lease | null> {
  const leaseUntil = addSecondsToNow(settings.JOB_LEASE_SECONDS);
  const [claimed] = await db
    .update(jobs)
    .set({ status: 'generating', attempt: sql`${jobs.attempt} + 1`, leaseUntil })
    .where(and(eq(jobs.id, jobId), IS_CLAIMABLE))
    .returning({
      ...getTableColumns(jobs),
      remainingMs: sql`extract(epoch FROM ${jobs.deadlineAt} - now()) * 1000`.mapWith(Number),
    });
  if (!claimed) return null;

  const { remainingMs, ...job } = claimed;
  const controller = new AbortController();
  async function renewLease(): Promise<void> {
    try {
      const { rowCount } = await db.update(jobs).set({ leaseUntil }).where(filterCurrentAttempt(job));
      if (rowCount === 0) controller.abort();
    } catch (err) {
      logger.warn({ err, jobId }, 'lease renewal failed');
    }
  }
  const renewalTimer = setInterval(renewLease, (settings.JOB_LEASE_SECONDS * 1000) / RENEWALS_PER_LEASE);
  const deadlineTimer = setTimeout(() => controller.abort(), remainingMs);
  return {
    job,
    signal: controller.signal,
    release() {
      clearInterval(renewalTimer);
      clearTimeout(deadlineTimer);
      controller.abort();
    },
  };
}
