import type { RoomType, Takeoff } from '@renolark/contract';
import type { materialItems } from '../../db/schema/materials';
import { addCompanions, addSurfaceUse, type PlannedMaterial } from './companions';
import type { ModelMaterial } from './model-materials';
import type { PriceBook, PriceBookEntry } from './price-book';

export type MaterialRow = Omit<typeof materialItems.$inferSelect, 'id' | 'jobId' | 'position'>;

/** Merges entries with the same key and name, so that one product on two surfaces is rounded up once. */
function planMaterials(modelMaterials: ModelMaterial[], priceBook: PriceBook): PlannedMaterial[] {
  const materialsByProduct = new Map<string, PlannedMaterial>();
  for (const { priceBookKey, name, searchTerm, surface, sharePercent } of modelMaterials) {
    const entry = priceBook.entries.get(priceBookKey);
    if (!entry) continue;
    const productKey = `${entry.key} ${name.toLowerCase()}`;
    const uses = addSurfaceUse(materialsByProduct.get(productKey)?.uses ?? [], {
      surface: entry.surfaces.includes(surface) ? surface : (entry.surfaces[0] ?? surface),
      share: sharePercent === 0 ? 1 : sharePercent / 100,
      consumption: entry.consumption,
    });
    materialsByProduct.set(productKey, { entry, name, searchTerm, isCompanion: false, uses });
  }
  return [...materialsByProduct.values()];
}

function getStripLayout(entry: PriceBookEntry): Takeoff['stripLayout'] {
  if (entry.stripSpacingM === null || entry.stripPieceLengthM === null) return null;
  return {
    spacingM: entry.stripSpacingM,
    pieceLengthM: entry.stripPieceLengthM,
    trimAllowanceM: entry.stripTrimAllowanceM,
    extraStripCount: entry.extraStripCount,
  };
}

function createPriceBookRow({ entry, name, searchTerm, isCompanion, uses }: PlannedMaterial): MaterialRow {
  const { method, wastePercent, amountUnit, amountPerPack } = entry;
  return {
    name,
    searchTerm,
    isCompanion,
    category: entry.category,
    quantity: 1,
    unit: entry.unit,
    packSize: entry.packSize,
    unitPriceMinEur: entry.packPriceMinEur,
    unitPriceMaxEur: entry.packPriceMaxEur,
    priceBookKey: entry.key,
    takeoff: { method, uses, wastePercent, amountUnit, amountPerPack, stripLayout: getStripLayout(entry) },
  };
}

function createEstimatedRow(material: ModelMaterial): MaterialRow {
  const { name, searchTerm, category, unit } = material;
  const knownPrices = [material.unitPriceMinEur, material.unitPriceMaxEur].filter((price) => price > 0);
  return {
    name,
    searchTerm,
    isCompanion: false,
    category,
    quantity: Math.max(1, material.quantity),
    unit,
    packSize: null,
    unitPriceMinEur: knownPrices.length > 0 ? Math.min(...knownPrices) : null,
    unitPriceMaxEur: knownPrices.length > 0 ? Math.max(...knownPrices) : null,
    priceBookKey: null,
    takeoff: null,
  };
}

/** Converts a model's materials to a shopping list: price book items, other items, then companions. */
export function buildMaterialList(
  modelMaterials: ModelMaterial[],
  priceBook: PriceBook,
  roomType: RoomType,
): MaterialRow[] {
  const rows = addCompanions(planMaterials(modelMaterials, priceBook), priceBook, roomType).map(
    createPriceBookRow,
  );
  const estimatedRows = modelMaterials
    .filter(({ priceBookKey }) => !priceBook.entries.has(priceBookKey))
    .map(createEstimatedRow);
  return [
    ...rows.filter((row) => !row.isCompanion),
    ...estimatedRows,
    ...rows.filter((row) => row.isCompanion),
  ];
}
