import { setTimeout as sleep } from 'node:timers/promises';
import { and, inArray } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database';
import { IS_CLAIMABLE, IS_LEASE_EXPIRED } from './lease';
import { enqueueJob, IS_OVERDUE, timeOutOverdueJobs } from './records';

const SWEEPS_PER_LEASE = 5;

/** Idempotent, so that every worker can run it without a leader. */
async function sweepJobs(db: Database): Promise<void> {
  const overdueIds = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(IS_OVERDUE)
    .for('update', { skipLocked: true });
  await timeOutOverdueJobs(db, inArray(jobs.id, overdueIds));

  const abandonedJobs = await db.select().from(jobs).where(and(IS_CLAIMABLE, IS_LEASE_EXPIRED));
  for (const job of abandonedJobs) await enqueueJob(db, job);
}

/** Times out overdue jobs and re-enqueues those whose worker died. Returns a function that stops it. */
export function startJobSweeper({ db, settings, logger }: ServerContext): () => Promise<void> {
  const intervalMs = (settings.JOB_LEASE_SECONDS * 1000) / SWEEPS_PER_LEASE;
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await sweepJobs(db).catch((err) => logger.warn({ err }, 'job sweep failed'));
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
  const loop = runLoop();
  return () => {
    controller.abort();
    return loop;
  };
}
