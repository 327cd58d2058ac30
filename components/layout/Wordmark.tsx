import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import logoMark from '@/assets/logo-mark.png';
import { Text } from '@/components/ui/Text';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Image source={logoMark} alt="" accessibilityLabel="" style={{ width: 28, height: 28 }} />
      <Text variant="section" tone="brass">
        {t('common.appName')}
      </Text>
    </View>
  );
}
