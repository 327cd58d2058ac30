import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  async function goHome(): Promise<void> {
    router.replace('/');
    await retry();
  }
  return (
    <View className="flex-1 bg-canvas">
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ variant: 'main', label: t('common.crash.action'), onPress: retry }}
      >
        <Button variant="text" label={t('common.goHome')} onPress={goHome} />
      </EmptyState>
    </View>
  );
}
