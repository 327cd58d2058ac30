import { EventEmitter } from 'node:events';
import { isJobOpen, type JobStatus } from '@renolark/contract';
import { Client } from 'pg';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';

declare module 'fastify' {
  interface FastifyInstance {
    /** Emits a job's id when its status changes or it is deleted. */
    jobEvents: EventEmitter;
  }
}

const RECONNECT_DELAY_MS = 1000;

/** Relays the `job_changed` trigger over one LISTEN connection that all held polls of the process share. */
export function registerJobEvents(api: Api, { settings, logger }: ServerContext): void {
  const jobEvents = new EventEmitter().setMaxListeners(0);
  let client: Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function connectListener(): Promise<void> {
    const newClient = new Client({ connectionString: settings.DATABASE_URL, keepAlive: true });
    client = newClient;
    newClient.on('notification', ({ payload = '' }) => jobEvents.emit(payload));
    newClient.on('error', (err) => logger.warn({ err }, 'job listener disconnected'));
    newClient.once('end', () => {
      if (client === newClient) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query('LISTEN job_changed');
    } catch (err) {
      logger.warn({ err }, 'job listener failed to connect');
      await newClient.end();
    }
  }

  api.decorate('jobEvents', jobEvents);
  api.addHook('onReady', connectListener);
  api.addHook('onClose', async () => {
    clearTimeout(reconnectTimer);
    const closingClient = client;
    client = undefined;
    await closingClient?.end();
  });
}

/** Returns `readJob()` at once for a finished job, or else after its next change or after `waitMs`. */
export async function readJobWhenChanged<JobRecord extends { status: JobStatus }>(
  { jobEvents }: Api,
  jobId: string,
  waitMs: number,
  readJob: () => Promise<JobRecord>,
): Promise<JobRecord> {
  let stopWaiting = (): void => undefined;
  const changed = new Promise<void>((resolve) => {
    stopWaiting = resolve;
  });
  // Subscribing before the first read ensures that no change is missed.
  jobEvents.once(jobId, stopWaiting);
  const timer = setTimeout(stopWaiting, waitMs);
  try {
    const record = await readJob();
    if (!isJobOpen(record.status)) return record;
    await changed;
    return await readJob();
  } finally {
    clearTimeout(timer);
    jobEvents.off(jobId, stopWaiting);
  }
}
