import { calculateLineTotal, calculateQuantity, type MaterialItem, type Room } from '@renolark/contract';
import { eq } from 'drizzle-orm';
import { materialItems } from '../../db/schema/materials';
import type { Queryable } from '../../platform/database';
import type { MaterialRow } from './material-list';
import { buildRetailerLinks, listRetailers } from './retailers';

type Prices = Pick<MaterialItem, 'unitPriceEur' | 'costMinEur' | 'costMaxEur'>;

/** The typical price is one third of the way up the price range. */
function calculatePrices(
  { unitPriceMinEur: min, unitPriceMaxEur: max }: MaterialRow,
  quantity: number,
): Prices {
  if (min === null || max === null) return { unitPriceEur: null, costMinEur: null, costMaxEur: null };
  // Half-euro steps avoid a precision that an estimate does not have.
  const typicalPrice = Math.round((min + (max - min) / 3) * 2) / 2;
  return {
    unitPriceEur: Math.min(max, Math.max(min, typicalPrice)),
    costMinEur: calculateLineTotal(quantity, min),
    costMaxEur: calculateLineTotal(quantity, max),
  };
}

export async function saveMaterialItems(db: Queryable, jobId: string, rows: MaterialRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.insert(materialItems).values(rows.map((row, position) => ({ ...row, jobId, position })));
}

/** Quantities follow `room` and links follow the current retailer rows; neither is stored. */
export async function listMaterialItems(db: Queryable, jobId: string, room: Room): Promise<MaterialItem[]> {
  const rows = await db
    .select()
    .from(materialItems)
    .where(eq(materialItems.jobId, jobId))
    .orderBy(materialItems.position);
  const retailers = await listRetailers(db);
  return rows.map((row) => {
    const quantity = calculateQuantity(row, room);
    const retailerLinks = buildRetailerLinks(retailers, row.category, row.searchTerm);
    return {
      ...row,
      ...calculatePrices(row, quantity),
      quantity,
      retailerLinks,
      retailerId: retailerLinks[0]?.retailerId ?? null,
      productUrl: retailerLinks[0]?.url ?? null,
    };
  });
}
