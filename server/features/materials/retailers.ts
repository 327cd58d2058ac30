import { buildSearchUrl, type MaterialCategory, type Retailer, type RetailerLink } from '@renolark/contract';
import { retailers } from '../../db/schema/materials';
import type { Queryable } from '../../platform/database';

export function listRetailers(db: Queryable): Promise<Retailer[]> {
  return db.select().from(retailers).orderBy(retailers.position, retailers.name);
}

/** Returns a search link for each retailer that sells `category`, the preferred retailer first. */
export function buildRetailerLinks(
  allRetailers: Retailer[],
  category: MaterialCategory,
  searchTerm: string,
): RetailerLink[] {
  // Several shops take the term as a path segment, where a slash or dots would change the route.
  const words = searchTerm.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  return allRetailers
    .filter((retailer) => retailer.categories.includes(category))
    .map(({ id, name, searchUrlTemplate }) => ({
      retailerId: id,
      name,
      url: buildSearchUrl(searchUrlTemplate, words.join(' ')),
    }));
}
