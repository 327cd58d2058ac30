import { Logger as QueueLogger, run, type Runner, type TaskList } from 'graphile-worker';
import { features } from './features';
import { startJobSweeper } from './features/jobs';
import type { ServerContext } from './platform/context';
import { createPool } from './platform/database';

export interface Worker {
  /** Settles when the queue runner exits, whether or not `stop` was called. */
  exited: Promise<void>;
  /** Waits for running tasks to finish. */
  stop(): Promise<void>;
}

const QUEUE_POOL_SIZE = 4;

function createTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {
    async run_maintenance() {
      for (const feature of features) {
        await feature
          .runMaintenance?.(context)
          .catch((err) => context.logger.error({ err }, 'maintenance failed'));
      }
    },
  };
  return Object.assign(taskList, ...features.map((feature) => feature.createTasks?.(context)));
}

export async function startWorker(context: ServerContext): Promise<Worker> {
  const { settings, logger } = context;
  const pgPool = createPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, logger);
  const runner: Runner = await run({
    pgPool,
    concurrency: settings.WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    crontab: '17 * * * * run_maintenance ?max=1',
    // graphile-worker's messages embed raw error text, so only the filtered error is logged.
    logger: new QueueLogger((scope) => (level, _message, meta) => {
      if (level === 'error') logger.error({ task: scope.taskIdentifier, err: meta?.error }, 'queue error');
    }),
  });
  const stopSweeper = startJobSweeper(context);
  return {
    exited: runner.promise,
    async stop() {
      await runner.stop();
      await stopSweeper();
      // The runner does not await its last completions, and end() would strand those that wait for a
      // connection. The pool serves in order, so they have one once this query has.
      await pgPool.query('SELECT 1').finally(() => pgPool.end());
    },
  };
}
