import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorCode, getErrorMessage } from '@/utils/errors';
import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch(): unknown };
  skeleton: ReactNode;
  /** Shown when the server answers `not_found`, even if older data is cached. */
  notFound?: ReactNode;
  children?(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, offline, failed or not-found state. */
export function QueryState<Data>({ query, skeleton, notFound, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (notFound && getErrorCode(query.error) === 'not_found') return notFound;
  if (query.data !== undefined) return children?.(query.data);
  if (!isOnline && (query.isPaused || query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.loadFailed')}
        message={t('common.offlineUnsaved')}
      />
    );
  }
  if (query.error) {
    const action = { label: t('common.reload'), onPress: query.refetch };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
