import type { Feature } from '../../platform/feature';
import { registerChatRoutes } from './routes';

export const chatFeature: Feature = { registerRoutes: registerChatRoutes };
