import { z } from 'zod';
import { idSchema } from './common';
import { retailerLinkSchema } from './retailers';
import type { Room } from './rooms';
import { calculateTakeoff, takeoffSchema } from './takeoff';

export const MATERIAL_CATEGORIES = [
  'paint',
  'wall_covering',
  'tiles',
  'flooring',
  'building_supplies',
  'outdoor',
  'sanitary',
  'kitchen',
  'furniture',
  'lighting',
  'decor',
  'plants',
  'tools',
] as const;
export const materialCategorySchema = z.enum(MATERIAL_CATEGORIES);
export type MaterialCategory = z.infer<typeof materialCategorySchema>;

export const SALES_UNITS = [
  'piece',
  'set',
  'pack',
  'box',
  'bag',
  'tin',
  'tub',
  'roll',
  'cartridge',
  'board',
  'panel',
  'kit',
  'square_metre',
  'metre',
] as const;
export const salesUnitSchema = z.enum(SALES_UNITS);
export type SalesUnit = z.infer<typeof salesUnitSchema>;

export const materialItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: materialCategorySchema,
  quantity: z.number(),
  unit: salesUnitSchema,
  /** Contents of one `unit`, such as "1.44 m²". */
  packSize: z.string().nullable(),
  unitPriceEur: z.number().nullable(),
  /** Cost range of the whole `quantity`. */
  costMinEur: z.number().nullable(),
  costMaxEur: z.number().nullable(),
  retailerId: idSchema.nullable(),
  productUrl: z.string().nullable(),
  /** Every retailer that sells the category; the first is `retailerId`. */
  retailerLinks: z.array(retailerLinkSchema),
  isCompanion: z.boolean(),
  priceBookKey: z.string().nullable(),
  /** Null for an item outside the price book, whose quantity does not depend on the room size. */
  takeoff: takeoffSchema.nullable(),
});
export type MaterialItem = z.infer<typeof materialItemSchema>;

export function calculateQuantity(item: Pick<MaterialItem, 'quantity' | 'takeoff'>, room: Room): number {
  return item.takeoff ? calculateTakeoff(item.takeoff, room).packCount : item.quantity;
}
