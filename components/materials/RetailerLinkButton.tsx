import type { RetailerLink } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openExternalUrl } from '@/utils/navigation';

interface RetailerLinkButtonProps {
  link: Pick<RetailerLink, 'name' | 'url'>;
  itemName: string;
}

export function RetailerLinkButton({ link, itemName }: RetailerLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      aria-label={t('materials.findAt', { item: itemName, shop: link.name })}
      onPress={() => openExternalUrl(link.url)}
      className="min-h-11 justify-center rounded-full"
    >
      <View className="min-h-9 flex-row items-center gap-1 rounded-full bg-raised px-3">
        <Text variant="label" tone="brass">
          {link.name}
        </Text>
        <Icon name="open-outline" size={16} tone="brass" />
      </View>
    </Touchable>
  );
}
