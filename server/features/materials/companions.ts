import type { RoomType, SurfaceUse } from '@renolark/contract';
import type { PriceBook, PriceBookEntry } from './price-book';

export interface PlannedMaterial {
  entry: PriceBookEntry;
  name: string;
  searchTerm: string;
  isCompanion: boolean;
  uses: SurfaceUse[];
}

/** Keeps one use per surface: shares add up to at most 1, and consumption is averaged by share. */
export function addSurfaceUse(uses: SurfaceUse[], newUse: SurfaceUse): SurfaceUse[] {
  const existingUse = uses.find(({ surface }) => surface === newUse.surface);
  if (!existingUse) return [...uses, newUse];
  const totalShare = existingUse.share + newUse.share;
  const consumption =
    (existingUse.consumption * existingUse.share + newUse.consumption * newUse.share) / totalShare;
  const mergedUse = { surface: newUse.surface, share: Math.min(1, totalShare), consumption };
  return uses.map((use) => (use === existingUse ? mergedUse : use));
}

function collectCompanionUses(
  materials: PlannedMaterial[],
  priceBook: PriceBook,
  roomType: RoomType,
): Map<PriceBookEntry, SurfaceUse[]> {
  const usesByEntry = new Map<PriceBookEntry, SurfaceUse[]>();
  for (const material of materials) {
    const rules = priceBook.companions.filter(
      (rule) => rule.materialKey === material.entry.key && (rule.roomType ?? roomType) === roomType,
    );
    for (const rule of rules) {
      const entry = priceBook.entries.get(rule.companionKey);
      const matchingUses = material.uses.filter(
        ({ surface }) => rule.materialSurfaces?.includes(surface) ?? true,
      );
      if (!entry || matchingUses.length === 0) continue;
      const consumption = rule.consumption ?? entry.consumption;
      const coverage = rule.surface ? [{ surface: rule.surface, share: 1 }] : matchingUses;
      const uses = coverage.map(({ surface, share }) => ({ surface, share, consumption }));
      usesByEntry.set(entry, uses.reduce(addSurfaceUse, usesByEntry.get(entry) ?? []));
    }
  }
  return usesByEntry;
}

/** Appends each required companion once. A companion that the model already named keeps that name. */
export function addCompanions(
  materials: PlannedMaterial[],
  priceBook: PriceBook,
  roomType: RoomType,
): PlannedMaterial[] {
  const usesByEntry = collectCompanionUses(materials, priceBook, roomType);
  const companions = [...usesByEntry].map(([entry, requiredUses]): PlannedMaterial => {
    const namedMaterials = materials.filter((material) => material.entry === entry);
    const namedUses = namedMaterials.flatMap((material) => material.uses).reduce(addSurfaceUse, []);
    const findUse = (uses: SurfaceUse[], { surface }: SurfaceUse) =>
      uses.find((use) => use.surface === surface);
    const uses = [
      ...requiredUses.map((use) => ({
        ...use,
        share: Math.max(use.share, findUse(namedUses, use)?.share ?? 0),
      })),
      ...namedUses.filter((use) => !findUse(requiredUses, use)),
    ];
    const { name, searchTerm } = namedMaterials[0] ?? entry;
    return { entry, name, searchTerm, isCompanion: true, uses };
  });
  return [...materials.filter(({ entry }) => !usesByEntry.has(entry)), ...companions];
}
