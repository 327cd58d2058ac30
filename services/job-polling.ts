import { POLL_INTERVAL_SECONDS, type JobStatus } from '@renolark/contract';
import type { z } from 'zod';
import { fetchJson } from './http';

const POLL_INTERVAL_MS = POLL_INTERVAL_SECONDS * 1000;
const POLL_TIMEOUT_MS = 8000;

/** A held poll. It settles as soon as the status changes, and otherwise no earlier than the poll interval. */
export async function pollJob<Job extends { status: JobStatus }>(
  schema: z.ZodType<Job>,
  url: string,
  knownStatus: JobStatus,
  signal: AbortSignal,
): Promise<Job> {
  const intervalEndMs = Date.now() + POLL_INTERVAL_MS;
  const waitForIntervalEnd = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, Math.min(POLL_INTERVAL_MS, intervalEndMs - Date.now())));
  try {
    const headers = { Prefer: `wait=${POLL_INTERVAL_SECONDS}` };
    const job = await fetchJson(schema, { url, headers, timeout: POLL_TIMEOUT_MS, signal });
    if (job.status === knownStatus) await waitForIntervalEnd();
    return job;
  } catch (error) {
    await waitForIntervalEnd();
    throw error;
  }
}
