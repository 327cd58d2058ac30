import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSessionStore } from '@/stores/session';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homeHref = useSessionStore((state) => (state.session ? '/' : '/welcome'));
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ variant: 'main', label: t('common.goHome'), onPress: () => router.replace(homeHref) }}
      />
    </Screen>
  );
}
