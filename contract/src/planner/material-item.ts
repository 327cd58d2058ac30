import type { MaterialItem } from '../materials';
import type { ShoppingItemFields } from './fields';

export function convertMaterialToItem(material: MaterialItem): ShoppingItemFields & { sourceKey: string } {
  const { id, name, quantity, unit, packSize, unitPriceEur, retailerId, productUrl } = material;
  return {
    name,
    quantity,
    unit,
    packSize,
    priceEur: unitPriceEur,
    retailerId,
    url: productUrl,
    bought: false,
    sourceKey: `material:${id}`,
  };
}
