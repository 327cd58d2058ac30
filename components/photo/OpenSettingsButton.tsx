import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === 'web') {
    return (
      <Text variant="detail" tone="ink-faint" className="mt-2 max-w-72 text-center">
        {t('photo.browserSettings')}
      </Text>
    );
  }
  return <Button variant="text" label={t('photo.openSettings')} onPress={() => Linking.openSettings()} />;
}
