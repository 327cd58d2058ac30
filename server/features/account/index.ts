import type { Feature } from '../../platform/feature';
import { createPurgeTask, purgeDeletedAccounts } from './deletion';
import { registerAccountRoutes } from './routes';

export const accountFeature: Feature = {
  registerRoutes: registerAccountRoutes,
  createTasks: createPurgeTask,
  runMaintenance: purgeDeletedAccounts,
};
