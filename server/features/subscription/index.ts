import type { Feature } from '../../platform/feature';
import { recheckDueSubscriptions } from './rechecks';
import { deleteExpiredUsage } from './retained-usage';
import { registerSubscriptionRoutes } from './routes';
import { createStoreTasks } from './store-tasks';

export { assertAccess, getSubscription, incrementUsage } from './access';
export { releaseSubscriptions } from './purchases';

export const subscriptionFeature: Feature = {
  registerRoutes: registerSubscriptionRoutes,
  createTasks: createStoreTasks,
  async runMaintenance(context) {
    await deleteExpiredUsage(context.db);
    await recheckDueSubscriptions(context);
  },
};
