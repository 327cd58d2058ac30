import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

interface TaskOptions {
  /** Replaces a pending task that has the same key. */
  key?: string;
  maxAttempts?: number;
  /** Tasks that are due start in `runAt` order. */
  runAt?: Date;
}

/** Enqueues a graphile-worker task. Inside a transaction, the task starts only after the commit. */
export async function enqueueTask(
  db: Queryable,
  taskName: string,
  payload: object,
  { key, maxAttempts, runAt }: TaskOptions = {},
): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null}, max_attempts => ${maxAttempts ?? null}, run_at => ${runAt ?? null}
    )`);
}
