import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ProjectScreen } from '@/components/planner/ProjectScreen';
import { SyncBanners } from '@/components/planner/SyncBanners';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncWhileFocused } from '@/hooks/planner/useSyncWhileFocused';
import { submitEdits, syncPlanner, usePlannerStore } from '@/stores/planner';
import { showSnackbar } from '@/stores/snackbar';

/** Shown while the project is not on the device: it is loading, failed to load, or does not exist. */
function MissingProject({ hasAttemptedSync }: { hasAttemptedSync: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, isComplete, syncError } = usePlannerStore();
  const isConfirmedMissing = hasAttemptedSync && isComplete && syncError === null;
  return (
    <Screen header={<Header fallbackHref="/projects" />}>
      {isConfirmedMissing ? (
        <>
          <SyncBanners />
          <EmptyState
            icon="clipboard-outline"
            title={t('planner.notFound.title')}
            message={t('planner.notFound.message')}
            action={{ label: t('planner.notFound.action'), onPress: () => router.dismissTo('/projects') }}
          />
        </>
      ) : (
        <QueryState
          query={{ data: undefined, error: syncError, isPaused: isLoaded, refetch: syncPlanner }}
          skeleton={
            <>
              <Skeleton className="h-32" />
              <Skeleton className="h-12" />
              <Skeleton className="h-64" />
            </>
          }
        />
      )}
    </Screen>
  );
}

export default function ProjectRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = usePlannerStore((state) => state.projects.find((candidate) => candidate.id === id));
  const hasAttemptedSync = useSyncWhileFocused();
  const [isDeleted, setIsDeleted] = useState(false);

  function deleteProject(): void {
    setIsDeleted(true);
    submitEdits({ action: 'delete', kind: 'project', id, projectId: id });
    router.dismissTo('/projects');
    showSnackbar(t('planner.project.deleted'));
  }

  // The screen stays blank during its exit animation.
  if (isDeleted) return <Screen />;
  return project ? (
    <ProjectScreen project={project} onDelete={deleteProject} />
  ) : (
    <MissingProject hasAttemptedSync={hasAttemptedSync} />
  );
}
