import { createPageSchema, retailerSchema } from '@renolark/contract';
import type { Feature } from '../../platform/feature';
import { listRetailers } from './retailers';
import { seedMaterialContent } from './seed';

export { listMaterialItems, saveMaterialItems } from './items';
export { buildMaterialList, type MaterialRow } from './material-list';
export { buildMaterialsPrompt, createModelMaterialsSchema, type ModelMaterial } from './model-materials';
export { loadPriceBook, type PriceBook } from './price-book';
export { buildRetailerLinks, listRetailers } from './retailers';

export const materialsFeature: Feature = {
  registerRoutes(api, { db }) {
    api.get('/retailers', { schema: { response: { 200: createPageSchema(retailerSchema) } } }, async () => ({
      items: await listRetailers(db),
      nextCursor: null,
    }));
  },
  seedContent: seedMaterialContent,
};
