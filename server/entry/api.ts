import { buildApi } from '../app';
import { createProductionContext, runMain, waitForShutdownSignal } from './lifecycle';

runMain(async () => {
  const context = await createProductionContext();
  const api = await buildApi(context);
  await api.listen({ host: context.settings.HOST, port: context.settings.PORT });
  context.logger.info({ signal: await waitForShutdownSignal() }, 'shutting down');
  await api.close();
  await context.close();
});
