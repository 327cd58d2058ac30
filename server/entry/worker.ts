import { startWorker } from '../worker';
import { createProductionContext, runMain, waitForShutdownSignal } from './lifecycle';

runMain(async () => {
  const context = await createProductionContext();
  const worker = await startWorker(context);
  context.logger.info('worker started');
  const signal = await Promise.race([waitForShutdownSignal(), worker.exited]);
  if (!signal) throw new Error('queue runner exited without a shutdown signal');
  context.logger.info({ signal }, 'shutting down');
  await worker.stop();
  await context.close();
});
