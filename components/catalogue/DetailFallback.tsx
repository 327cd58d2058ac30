import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';

interface CollectionProps {
  collection: 'ideas' | 'guides';
}

/** Frames the loading, failed and not-found states of a detail screen, which have no cover to show. */
export function DetailFallback({ collection, children }: PropsWithChildren<CollectionProps>): ReactElement {
  return <Screen header={<Header fallbackHref={`/${collection}`} />}>{children}</Screen>;
}

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="aspect-[4/3] w-full" />
      <Skeleton className="h-9 w-3/4" />
      <Skeleton className="h-28" />
      <Skeleton className="h-28" />
    </>
  );
}

export function DetailNotFound({ collection }: CollectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t(`catalogue.${collection}.notFound`)}
      message={t('catalogue.notFoundMessage')}
      action={{
        label: t(`catalogue.${collection}.browse`),
        onPress: () => router.dismissTo(`/${collection}`),
      }}
    />
  );
}
