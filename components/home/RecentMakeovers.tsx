import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyMakeoverGrid, MakeoverGrid, MakeoverGridSkeleton } from '@/components/makeover/MakeoverGrid';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Section } from '@/components/ui/Section';
import { useMakeoverList } from '@/hooks/makeover/useMakeoverList';

const RECENT_COUNT = 4;

export function RecentMakeovers(): ReactElement {
  const { t } = useTranslation();
  const list = useMakeoverList();
  const seeAllAction = { label: t('home.seeAll'), onPress: () => router.push('/makeovers') };
  return (
    <Section title={t('home.recent')} action={list.data?.length ? seeAllAction : undefined}>
      <RefreshErrorBanner query={list} />
      <QueryState query={list} skeleton={<MakeoverGridSkeleton />}>
        {(makeovers) =>
          makeovers.length > 0 ? (
            <MakeoverGrid makeovers={makeovers.slice(0, RECENT_COUNT)} />
          ) : (
            <EmptyMakeoverGrid />
          )
        }
      </QueryState>
    </Section>
  );
}
