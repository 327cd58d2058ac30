import { createPageSchema, retailerSchema, type Retailer } from '@renolark/contract';
import { fetchJson } from './http';

const retailerPageSchema = createPageSchema(retailerSchema);

export async function fetchRetailers(): Promise<Retailer[]> {
  return (await fetchJson(retailerPageSchema, { url: '/retailers' })).items;
}
