import type { MaterialItem } from '@renolark/contract';
import { i18n } from '@/i18n';
import { formatWholeEuro } from '@/utils/format';

/** "€120 – €480", one amount when both ends round to it, or "price unknown". */
export function formatCostRange({
  costMinEur,
  costMaxEur,
}: Pick<MaterialItem, 'costMinEur' | 'costMaxEur'>): string {
  if (costMinEur === null || !costMaxEur) return i18n.t('materials.priceUnknown');
  const min = formatWholeEuro(costMinEur);
  const max = formatWholeEuro(costMaxEur);
  return min === max ? min : i18n.t('inspiration.costRange', { min, max });
}
