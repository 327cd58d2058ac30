import type { Feature } from '../../platform/feature';
import { deleteExpiredNonces } from './nonces';
import { createRevocationTask } from './refresh-tokens';
import { registerIdentityRoutes } from './routes';

export { listIdentities, unlinkIdentities } from './identities';

export const identityFeature: Feature = {
  registerRoutes: registerIdentityRoutes,
  createTasks: createRevocationTask,
  runMaintenance: deleteExpiredNonces,
};
