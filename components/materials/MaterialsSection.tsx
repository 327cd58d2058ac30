import { calculateTotal, type Makeover, type MaterialItem } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatEuro, formatWholeEuro } from '@/utils/format';
import { MaterialLists } from './MaterialLists';
import { MaterialRow } from './MaterialRow';
import { RoomSizeRow } from './RoomSizeRow';
import { TotalCard } from './TotalCard';

export function MaterialsSection({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const { materials, asbestosNote } = makeover;
  const { totalEur, unpricedCount } = calculateTotal(
    materials.map(({ quantity, unitPriceEur }) => ({ quantity, priceEur: unitPriceEur })),
  );
  const formatUnitPrice = ({ unitPriceEur }: MaterialItem): string =>
    unitPriceEur === null
      ? t('materials.priceUnknown')
      : t('materials.unitPrice', { price: formatEuro(unitPriceEur) });
  const renderRow = (item: MaterialItem): ReactElement => (
    <MaterialRow key={item.id} item={item} room={makeover} priceText={formatUnitPrice(item)} />
  );
  return (
    <Section title={t('materials.title')}>
      {materials.length > 0 ? (
        <TotalCard total={formatWholeEuro(totalEur)} unpricedCount={unpricedCount} />
      ) : (
        <Text tone="ink-soft">{t('materials.none')}</Text>
      )}
      {materials.some((item) => item.takeoff) && <RoomSizeRow makeover={makeover} />}
      <MaterialLists materials={materials} asbestosNote={asbestosNote} renderRow={renderRow} />
    </Section>
  );
}
