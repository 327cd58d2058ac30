import type { MaterialItem, Room } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RetailerLinkButton } from './RetailerLinkButton';
import { TakeoffBreakdown } from './TakeoffBreakdown';

export function MaterialSheet({
  item,
  room,
  onClose,
}: {
  item: MaterialItem;
  room: Room;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={item.name} onClose={onClose}>
      <View className="gap-2">
        <Text variant="label" tone="ink-soft">
          {t('materials.arithmetic.title')}
        </Text>
        {item.takeoff ? (
          <TakeoffBreakdown item={item} takeoff={item.takeoff} room={room} />
        ) : (
          <Text>{t('materials.arithmetic.estimated')}</Text>
        )}
      </View>
      {item.retailerLinks.length > 0 && (
        <View className="gap-1">
          <Text variant="label" tone="ink-soft">
            {t('materials.shops')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {item.retailerLinks.map((link) => (
              <RetailerLinkButton key={link.retailerId} link={link} itemName={item.name} />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}
