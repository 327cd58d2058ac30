import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Environment } from './environment';

export interface WorkerProcess {
  /** The current child process; a restart replaces it. */
  getChild(): ChildProcess;
  stop(): void;
}

const RESTART_DELAY_MS = 500;

/** Runs the worker in a child process, and restarts it whenever it exits. */
export async function startWorkerProcess(
  environment: Environment,
  { isSilent = false } = {},
): Promise<WorkerProcess> {
  const events = new EventEmitter();
  let restartTimer: NodeJS.Timeout | undefined;

  function forkWorker(): ChildProcess {
    return fork(new URL('worker.ts', import.meta.url), {
      env: { ...process.env, ...environment },
      execArgv: ['--import', 'tsx', '--max-old-space-size=256'],
      silent: isSilent,
    })
      .once('message', () => events.emit('ready'))
      .once('exit', scheduleRestart);
  }
  function scheduleRestart(): void {
    restartTimer = setTimeout(() => {
      child = forkWorker();
    }, RESTART_DELAY_MS);
  }

  let child = forkWorker();
  await once(events, 'ready');
  return {
    getChild: () => child,
    stop() {
      clearTimeout(restartTimer);
      child.off('exit', scheduleRestart).kill();
    },
  };
}
