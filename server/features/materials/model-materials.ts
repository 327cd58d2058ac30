import { MATERIAL_CATEGORIES, materialCategorySchema, surfaceSchema } from '@renolark/contract';
import { z } from 'zod';
import { createModelTextSchema } from '../../platform/models/model-text';
import type { PriceBook } from './price-book';

const NO_PRICE_BOOK_KEY = 'none';

const modelMaterialSchema = z.object({
  name: createModelTextSchema(1, 80),
  searchTerm: createModelTextSchema(1, 60),
  priceBookKey: z.string(),
  surface: surfaceSchema,
  sharePercent: z.int().min(0).max(100),
  category: materialCategorySchema,
  quantity: z.int().min(0).max(500),
  unit: z.enum(['piece', 'set', 'square_metre', 'metre']),
  unitPriceMinEur: z.int().min(0).max(50_000),
  unitPriceMaxEur: z.int().min(0).max(50_000),
});

export type ModelMaterial = z.infer<typeof modelMaterialSchema>;

/** The schema of the `materials` field of a model answer. */
export function createModelMaterialsSchema({ entries }: PriceBook): z.ZodArray<z.ZodType<ModelMaterial>> {
  const priceBookKey = z.enum([NO_PRICE_BOOK_KEY, ...entries.keys()]);
  return z.array(modelMaterialSchema.extend({ priceBookKey })).max(20);
}

/** Describes the `materials` field, because some servers never show the schema to the model. */
export function buildMaterialsPrompt({ entries }: PriceBook): string {
  const entryLines = [...entries.values()].map(
    ({ key, name, surfaces }) => `${key}: ${name} (${surfaces.join(', ')})`,
  );
  return `materials: one entry for each product and surface. Leave out tools, labour and fitting supplies such as adhesive, grout, primer, tape and underlay: they are added automatically. Fields of an entry:
- name: a short English product name with its colour or finish, such as "Sage green wall paint".
- searchTerm: one to three German words that find it in a German shop, with no amounts.
- priceBookKey: its key in the price book below, or "${NO_PRICE_BOOK_KEY}" for anything else, such as a mirror.
- surface, sharePercent: for a price book item, one of the surfaces listed with it and the percentage of that surface that it covers. "walls" is all walls together. Never calculate amounts. Otherwise "floor" and 0.
- category: one of ${MATERIAL_CATEGORIES.join(', ')}.
- quantity, unit (piece, set, square_metre or metre), unitPriceMinEur, unitPriceMaxEur: for an item outside the price book, the count and the usual German shop price range of one unit in whole euros, or 0 when unknown. Otherwise 0, "piece", 0 and 0.

Price book:
${entryLines.join('\n')}`;
}
