import type { Feature } from '../../platform/feature';
import { registerPlannerRoutes } from './routes';

export const plannerFeature: Feature = { registerRoutes: registerPlannerRoutes };
