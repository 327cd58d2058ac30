import type { Makeover } from '@renolark/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMakeover } from '@/hooks/makeover/useMakeover';
import { useOutcomeHaptic } from '@/hooks/useOutcomeHaptic';
import { getErrorCode } from '@/utils/errors';

interface MakeoverLoaderProps {
  children(makeover: Makeover, hasPollFailed: boolean): ReactElement;
}

/** Loads the makeover of the route's `id`, and renders a screen of its own until there is one. */
export function MakeoverLoader({ children }: MakeoverLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMakeover(id);
  useOutcomeHaptic(query.data?.status);
  if (query.data && getErrorCode(query.error) !== 'not_found') return children(query.data, query.isError);
  return (
    <Screen header={<Header title={t('makeover.untitled')} />}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton className="aspect-[4/3] w-full" />
            <Skeleton className="h-24" />
          </>
        }
        notFound={
          <EmptyState
            icon="images-outline"
            title={t('makeover.notFound.title')}
            message={t('makeover.notFound.message')}
            action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
