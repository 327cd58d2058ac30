import type { Feature } from '../../platform/feature';
import { createMediaTasks, deleteAbandonedMedia } from './deletion';
import { registerMediaRoutes } from './routes';

export { deleteUnreferencedMedia } from './deletion';
export { buildMediaUrl, resolveOwnedMediaId } from './urls';
export { readImage, storeImage } from './storage';

export const mediaFeature: Feature = {
  registerRoutes: registerMediaRoutes,
  createTasks: createMediaTasks,
  runMaintenance: deleteAbandonedMedia,
};
