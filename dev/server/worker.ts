import { runMain } from '../../server/entry/lifecycle';
import { createServerContext } from '../../server/platform/context';
import { parseSettings, settingsSchema } from '../../server/platform/settings';
import { startWorker } from '../../server/worker';
import { devProviders } from './providers';

runMain(async () => {
  process.on('disconnect', () => process.exit());
  const worker = await startWorker(
    await createServerContext(parseSettings(settingsSchema, process.env), devProviders),
  );
  process.send?.('ready');
  await worker.exited;
  throw new Error('queue runner exited');
});
