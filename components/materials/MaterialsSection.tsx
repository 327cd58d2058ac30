import { calculateTotal, type Makeover, type MaterialItem } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatWholeEuro } from '@/utils/format';
import { MaterialRow } from './MaterialRow';
import { RoomSizeRow } from './RoomSizeRow';

function TotalCard({ materials }: { materials: MaterialItem[] }): ReactElement {
  const { t } = useTranslation();
  const { totalEur, unpricedCount } = calculateTotal(
    materials.map(({ quantity, unitPriceEur }) => ({ quantity, priceEur: unitPriceEur })),
  );
  return (
    <Card isFeatured className="gap-1">
      <Text variant="kicker">{t('materials.total')}</Text>
      <Text variant="page" isTabular>
        {formatWholeEuro(totalEur)}
      </Text>
      <Text variant="detail" tone="ink-soft">
        {t('materials.totalNote')}
      </Text>
      {unpricedCount > 0 && (
        <Text variant="detail" tone="ink-soft">
          {t('materials.unpriced', { count: unpricedCount })}
        </Text>
      )}
    </Card>
  );
}

export function MaterialsSection({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const { materials, asbestosNote } = makeover;
  const mainItems = materials.filter((item) => !item.isCompanion);
  const companions = materials.filter((item) => item.isCompanion);
  const renderRow = (item: MaterialItem): ReactElement => (
    <MaterialRow key={item.id} item={item} room={makeover} />
  );
  return (
    <Section title={t('materials.title')}>
      {materials.length > 0 ? (
        <TotalCard materials={materials} />
      ) : (
        <Text tone="ink-soft">{t('materials.none')}</Text>
      )}
      {materials.some((item) => item.takeoff) && <RoomSizeRow makeover={makeover} />}
      {asbestosNote !== null && (
        <Banner tone="note" icon="information-circle-outline" message={asbestosNote} />
      )}
      {mainItems.length > 0 && <ListCard>{mainItems.map(renderRow)}</ListCard>}
      {companions.length > 0 && (
        <>
          <Text role="heading" aria-level={3} variant="crest" className="mt-3">
            {t('materials.companions')}
          </Text>
          <ListCard>{companions.map(renderRow)}</ListCard>
        </>
      )}
    </Section>
  );
}
