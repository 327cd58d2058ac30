import { z } from 'zod';
import { idSchema } from './common';

export const retailerSchema = z.object({
  id: idSchema,
  name: z.string(),
  searchUrlTemplate: z.string(),
  categories: z.array(z.string()),
});
export type Retailer = z.infer<typeof retailerSchema>;

export const retailerLinkSchema = z.object({ retailerId: idSchema, name: z.string(), url: z.string() });
export type RetailerLink = z.infer<typeof retailerLinkSchema>;

export function buildSearchUrl(searchUrlTemplate: string, searchTerm: string): string {
  // encodeURIComponent throws on a lone surrogate.
  const encodedTerm = encodeURIComponent(searchTerm.replace(/[\uD800-\uDFFF]/gu, '').trim());
  return searchUrlTemplate.split('{q}').join(encodedTerm);
}
