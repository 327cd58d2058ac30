import type { Feature } from '../../platform/feature';
import { createJobTask } from '../jobs';
import { generateAnalysis } from './generation';
import { registerAnalysisRoutes } from './routes';

export const analysesFeature: Feature = {
  registerRoutes: registerAnalysisRoutes,
  createTasks: (context) => createJobTask(context, 'analysis', generateAnalysis),
};
