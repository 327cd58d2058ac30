import type { Feature } from '../../platform/feature';
import { registerCatalogueRoutes } from './routes';
import { seedCatalogue } from './seed';

export const catalogueFeature: Feature = {
  registerRoutes: registerCatalogueRoutes,
  seedContent: seedCatalogue,
};
