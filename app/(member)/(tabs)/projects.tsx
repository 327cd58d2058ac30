import type { ProjectDetail } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { TabHeader } from '@/components/layout/TabHeader';
import { NewProjectSheet } from '@/components/planner/forms/NewProjectSheet';
import { ProjectCard } from '@/components/planner/ProjectCard';
import { SyncBanners } from '@/components/planner/SyncBanners';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncWhileFocused } from '@/hooks/planner/useSyncWhileFocused';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { syncPlanner, usePlannerStore } from '@/stores/planner';

function renderCard({ item }: { item: ProjectDetail }): ReactElement {
  return (
    <View className="pb-3">
      <ProjectCard project={item} />
    </View>
  );
}

function EmptyProjectList(): ReactElement {
  const { t } = useTranslation();
  const { projects, isLoaded, isComplete, syncError } = usePlannerStore();
  return (
    <QueryState
      query={{
        data: isComplete ? projects : undefined,
        error: syncError,
        isPaused: isLoaded,
        refetch: syncPlanner,
      }}
      skeleton={
        <>
          <Skeleton className="h-48" />
          <Skeleton className="h-48" />
        </>
      }
    >
      {() => (
        <EmptyState
          icon="clipboard-outline"
          title={t('planner.empty.title')}
          message={t('planner.empty.message')}
        />
      )}
    </QueryState>
  );
}

export default function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const projects = usePlannerStore((state) => state.projects);
  const hasContent = usePlannerStore((state) => state.isComplete || state.projects.length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tabBarClearance = useTabBarClearance();
  useSyncWhileFocused();
  return (
    <View className="flex-1 bg-canvas">
      <TabHeader title={t('planner.title')} />
      <FlatList
        data={projects}
        renderItem={renderCard}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow px-5"
        ListHeaderComponent={
          <View className="gap-3 pb-4 pt-2">
            <Button icon="add" label={t('planner.project.new')} onPress={() => setIsSheetOpen(true)} />
            {hasContent && <SyncBanners />}
          </View>
        }
        ListEmptyComponent={EmptyProjectList}
        ListFooterComponent={<View style={{ height: tabBarClearance }} />}
      />
      {isSheetOpen && <NewProjectSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
