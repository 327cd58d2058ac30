import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/utils/navigation';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows a close button instead of a back arrow. */
  isModal?: boolean;
  /** The owning tab, for a screen that was opened by a direct link. */
  fallbackHref?: Href;
}

/** The header of a pushed screen. `children` are its actions. */
export function Header({ title, isModal, fallbackHref, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5 py-1" style={{ marginTop: top }}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => goBack(fallbackHref)}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="crest" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}
