import type { IdeaSummary } from '@renolark/contract';
import { i18n } from '@/i18n';
import { formatNumber, formatWholeEuro } from '@/utils/format';

export function formatCostRange({ costMinEur, costMaxEur }: IdeaSummary): string {
  const [min, max] = [formatWholeEuro(costMinEur), formatWholeEuro(costMaxEur)];
  return min === max ? min : i18n.t('catalogue.idea.costRange', { min, max });
}

export function formatDuration(durationHours: number): string {
  return durationHours < 1
    ? i18n.t('catalogue.guide.minutes', { count: Math.ceil(durationHours * 60) })
    : i18n.t('catalogue.guide.hours', { count: durationHours, hours: formatNumber(durationHours, 2) });
}

/** Joins each number to its unit with a no-break space, so that "15 cm" never wraps. */
export function formatMeasures(text: string): string {
  return text.replace(/(\d) (mm|cm|m|ml|g|kg|K|kW|kWh|V|°C)\b/g, '$1\u00A0$2');
}
