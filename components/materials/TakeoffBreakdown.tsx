import {
  calculateTakeoff,
  type MaterialItem,
  type Room,
  type Takeoff,
  type TakeoffLine,
} from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatQuantity } from '@/utils/format';

function BreakdownRow({
  title,
  formula,
  value,
}: {
  title: string;
  formula?: string;
  value: string;
}): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 py-3">
      <View className="shrink">
        <Text variant="label">{title}</Text>
        {formula !== undefined && (
          <Text variant="detail" tone="ink-soft">
            {formula}
          </Text>
        )}
      </View>
      <Text variant="label" isTabular className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}

export function TakeoffBreakdown({
  item,
  takeoff,
  room,
}: {
  item: MaterialItem;
  takeoff: Takeoff;
  room: Room;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'materials.arithmetic' });
  const { method, amountUnit: unit, wastePercent } = takeoff;
  const { lines, amountWithWaste } = calculateTakeoff(takeoff, room);
  const formatAmount = (amount: number): string => `${formatNumber(amount, 2)} ${unit}`;

  function formatTitle({ surface, share }: TakeoffLine): string {
    const name = t(`surfaces.${surface}`);
    return share === 1 ? name : t('share', { surface: name, percent: Math.round(share * 100) });
  }

  function formatFormula({ measure, consumption }: TakeoffLine): string | undefined {
    const measureText = t(`measures.${method}`, { measure: formatNumber(measure, 2) });
    if (consumption === 1) return method === 'area' ? undefined : measureText;
    return `${measureText} × ${t(`rates.${method}`, { consumption: formatNumber(consumption), unit })}`;
  }

  return (
    <ListCard>
      {lines.map((line) => (
        <BreakdownRow
          key={line.surface}
          title={formatTitle(line)}
          formula={formatFormula(line)}
          value={formatAmount(line.amount)}
        />
      ))}
      {wastePercent > 0 && (
        <BreakdownRow title={t('waste', { percent: wastePercent })} value={formatAmount(amountWithWaste)} />
      )}
      <BreakdownRow title={t('packs')} value={formatQuantity(item)} />
    </ListCard>
  );
}
