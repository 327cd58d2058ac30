import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { OpenSettingsButton } from './OpenSettingsButton';

export function LibraryDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <Text variant="crest" className="text-center">
        {t('photo.libraryDenied.title')}
      </Text>
      <Text variant="detail" tone="ink-soft" className="text-center">
        {t('photo.libraryDenied.message')}
      </Text>
      <OpenSettingsButton />
    </View>
  );
}
