import type { Feature } from '../../platform/feature';
import { createJobTask } from '../jobs';
import { generateMakeover } from './generation';
import { registerMakeoverRoutes } from './routes';

export { listProjectMakeovers } from './queries';

export const makeoversFeature: Feature = {
  registerRoutes: registerMakeoverRoutes,
  createTasks: (context) => createJobTask(context, 'makeover', generateMakeover),
};
