import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorBanner } from './Banner';

interface RefreshErrorBannerProps {
  query: { isRefetchError: boolean; error: Error | null; refetch(): unknown };
}

/** Goes above saved content whose refresh failed. Offline, the strip already explains the failure. */
export function RefreshErrorBanner({ query }: RefreshErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError) return null;
  return <ErrorBanner error={query.error} action={{ label: t('common.reload'), onPress: query.refetch }} />;
}
