import type { MaterialItem, Room } from '@renolark/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatQuantity } from '@/utils/format';
import { MaterialSheet } from './MaterialSheet';
import { RetailerLinkButton } from './RetailerLinkButton';

interface MaterialRowProps {
  item: MaterialItem;
  room: Room;
  priceText: string;
  /** A control before the name, such as a checkbox. */
  leading?: ReactNode;
}

export function MaterialRow({ item, room, priceText, leading }: MaterialRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [preferredLink] = item.retailerLinks;
  return (
    <View className={`flex-row items-center pr-3 ${leading ? 'pl-1' : 'pl-4'}`}>
      {leading}
      <Touchable onPress={() => setIsSheetOpen(true)} className="flex-1 gap-0.5 rounded-card py-3 pr-2">
        <Text variant="item">{item.name}</Text>
        <View className="flex-row items-center gap-1">
          <Text variant="detail" tone="ink-soft" className="shrink">
            {formatQuantity(item)}
          </Text>
          <Icon name="information-circle-outline" size={16} tone="ink-faint" />
        </View>
        <Text variant="detail" tone="ink-faint" isTabular>
          {priceText}
        </Text>
      </Touchable>
      {preferredLink && <RetailerLinkButton link={preferredLink} itemName={item.name} />}
      {isSheetOpen && <MaterialSheet item={item} room={room} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
