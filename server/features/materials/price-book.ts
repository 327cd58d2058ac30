import { priceBook, priceBookCompanions } from '../../db/schema/materials';
import type { Queryable } from '../../platform/database';

export type PriceBookEntry = typeof priceBook.$inferSelect;

export interface PriceBook {
  entries: Map<string, PriceBookEntry>;
  companions: (typeof priceBookCompanions.$inferSelect)[];
}

export async function loadPriceBook(db: Queryable): Promise<PriceBook> {
  const entries = await db.select().from(priceBook).orderBy(priceBook.key);
  const companions = await db.select().from(priceBookCompanions).orderBy(priceBookCompanions.companionKey);
  return { entries: new Map(entries.map((entry) => [entry.key, entry])), companions };
}
