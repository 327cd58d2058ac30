import { idParamsSchema, type JobErrorCode, type JobKind, type SafetyWarning } from '@renolark/contract';
import { and, gt, sql } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { jobs } from '../../db/schema/jobs';
import type { ServerContext } from '../../platform/context';
import type { Transaction } from '../../platform/database';
import type { EncodedImage } from '../../platform/images/encode';
import { ModelError } from '../../platform/models/model-error';
import { lockUser } from '../auth';
import { deleteUnreferencedMedia, storeImage } from '../media';
import { incrementUsage } from '../subscription';
import { acquireLease, filterCurrentAttempt, type Lease } from './lease';
import { getTaskName, type Job } from './records';

interface JobOutput {
  safetyWarnings: SafetyWarning[];
  resultImage?: EncodedImage;
  /** Runs in the transaction that marks the job done and counts it. */
  saveDetails(tx: Transaction): Promise<void>;
}

/** Calls the models. It fails the job by throwing a `ModelError`. */
export type JobHandler = (context: ServerContext, job: Job, signal: AbortSignal) => Promise<JobOutput>;

type Outcome = 'done' | 'discarded' | 'interrupted' | JobErrorCode;

async function completeJob(context: ServerContext, job: Job, output: JobOutput): Promise<Outcome> {
  const resultMediaId = output.resultImage && (await storeImage(context, job.userId, output.resultImage));
  return context.db.transaction(async (tx) => {
    await lockUser(tx, job.userId);
    const { rowCount } = await tx
      .update(jobs)
      .set({ status: 'done', resultMediaId, safetyWarnings: output.safetyWarnings })
      .where(and(filterCurrentAttempt(job), gt(jobs.deadlineAt, sql`clock_timestamp()`)));
    if (rowCount === 0) {
      if (resultMediaId) await deleteUnreferencedMedia(tx, job.userId, [resultMediaId]);
      return 'discarded';
    }
    await output.saveDetails(tx);
    await incrementUsage(tx, job.userId, job.periodStart, job.kind);
    return 'done';
  });
}

async function runAttempt(
  context: ServerContext,
  { job, signal }: Lease,
  handler: JobHandler,
): Promise<Outcome> {
  try {
    return await completeJob(context, job, await handler(context, job, signal));
  } catch (err) {
    context.logger.warn({ err, jobId: job.id }, 'job attempt failed');
    const errorCode = err instanceof ModelError ? err.code : signal.aborted ? 'timeout' : null;
    // After a database or storage error the job stays open, and is retried when its lease expires.
    if (!errorCode) return 'interrupted';
    await context.db.update(jobs).set({ status: 'failed', errorCode }).where(filterCurrentAttempt(job));
    return errorCode;
  }
}

export function createJobTask(context: ServerContext, kind: JobKind, handler: JobHandler): TaskList {
  return {
    async [getTaskName(kind)](payload) {
      const lease = await acquireLease(context, idParamsSchema.parse(payload).id);
      if (!lease) return;
      const { id: jobId, attempt, createdAt } = lease.job;
      const startedAtMs = Date.now();
      const outcome = await runAttempt(context, lease, handler).finally(lease.release);
      const timings = { queuedMs: startedAtMs - createdAt.getTime(), durationMs: Date.now() - startedAtMs };
      context.logger.info({ jobId, kind, attempt, outcome, ...timings }, 'job attempt ended');
    },
  };
}
