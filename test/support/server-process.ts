import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../../dev/server/network';

/** Runs Node with `args`, and resolves once its output matches `readyPattern`. */
export async function startNodeProcess(args, environment, readyPattern) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: 'info' },
  });
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (readyPattern.test(String(chunk))) resolve();
      });
    }
    child.once('close', () => reject(new Error(`process exited before it was ready:\n${output}`)));
  });
  return {
    pid: child.pid,
    getOutput: () => output,
    /** Sends SIGTERM and resolves to the exit code. */
    async stop() {
      child.kill();
      return (await exited)[0];
    },
  };
}

export async function startApiProcess(environment, args = ['--import', 'tsx', 'server/entry/api.ts']) {
  const port = await findFreePort();
  const apiProcess = await startNodeProcess(
    args,
    { ...environment, HOST: '127.0.0.1', PORT: port },
    /listening/,
  );
  return { ...apiProcess, url: `http://127.0.0.1:${port}` };
}
