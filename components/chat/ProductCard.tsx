import type { ChatProduct, MaterialCategory } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RetailerLinkButton } from '@/components/materials/RetailerLinkButton';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatEuro } from '@/utils/format';

const CATEGORY_ICONS: Record<MaterialCategory, IconName> = {
  paint: 'color-fill-outline',
  wall_covering: 'albums-outline',
  tiles: 'grid-outline',
  flooring: 'layers-outline',
  building_supplies: 'cube-outline',
  outdoor: 'sunny-outline',
  sanitary: 'water-outline',
  kitchen: 'restaurant-outline',
  furniture: 'bed-outline',
  lighting: 'bulb-outline',
  decor: 'flower-outline',
  plants: 'leaf-outline',
  tools: 'hammer-outline',
};

/** Keeps an amount such as "25 kg" on one line. */
const joinAmountsToUnits = (text: string): string => text.replace(/(\d) (?=\S{1,2}(?: |$))/g, '$1\u00A0');

export function ProductCard({ product }: { product: ChatProduct }): ReactElement {
  const { t } = useTranslation();
  const { name, category, priceEur, retailerName, url } = product;
  return (
    <View
      role="listitem"
      className="flex-row items-center gap-3 rounded-card border border-groove bg-panel p-3"
    >
      <IconTile icon={CATEGORY_ICONS[category]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{joinAmountsToUnits(name)}</Text>
        <Text variant="detail" tone="ink-soft" isTabular>
          {t('chat.estimatedPrice', { price: formatEuro(priceEur) })}
        </Text>
      </View>
      {retailerName !== null && url !== null && (
        <RetailerLinkButton link={{ name: retailerName, url }} itemName={name} />
      )}
    </View>
  );
}
