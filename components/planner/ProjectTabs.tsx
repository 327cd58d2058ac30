import type { MakeoverSummary, ProjectDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { MakeoverGrid } from '@/components/makeover/MakeoverGrid';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useIncrementalRows } from '@/hooks/planner/useIncrementalRows';
import { listTasks } from '@/utils/planner/tasks';
import { PhaseList } from './phases/PhaseList';
import type { ProjectDialog } from './ProjectDialogs';
import { ProjectProgress } from './ProjectProgress';
import { ShoppingList } from './shopping/ShoppingList';
import { SyncBanners } from './SyncBanners';
import { SyncTag } from './SyncTag';

export const PROJECT_TABS = ['phases', 'shopping', 'makeovers'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

const SEGMENTS_CHILD_INDEX = 1;

function SummaryCard({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1 pt-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="kicker">{t(`common.rooms.${project.roomType}`)}</Text>
        <SyncTag projectId={project.id} />
      </View>
      <ProjectProgress project={project} />
    </Card>
  );
}

function AttachedMakeovers({ makeovers }: { makeovers: MakeoverSummary[] }): ReactElement {
  const { t } = useTranslation();
  if (makeovers.length > 0) return <MakeoverGrid makeovers={makeovers} />;
  return (
    <EmptyState
      icon="images-outline"
      title={t('planner.makeovers.empty.title')}
      message={t('planner.makeovers.empty.message')}
    />
  );
}

interface ProjectTabsProps {
  project: ProjectDetail;
  tab: ProjectTab;
  onSelectTab(tab: ProjectTab): void;
  onOpenDialog(dialog: ProjectDialog): void;
}

/** The scrolling part of a project: its summary, the pinned segments and the selected tab. */
export function ProjectTabs({ project, tab, onSelectTab, onOpenDialog }: ProjectTabsProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const rowCount =
    tab === 'shopping' ? project.shoppingItems.length : project.phases.length + listTasks(project).length;
  const { rowLimit, resetRowLimit, scrollViewProps } = useIncrementalRows(rowCount);

  function selectTab(selectedTab: ProjectTab): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    resetRowLimit();
    onSelectTab(selectedTab);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      stickyHeaderIndices={[SEGMENTS_CHILD_INDEX]}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      <View className="gap-3 px-5 pb-1 pt-2">
        <SyncBanners />
        <SummaryCard project={project} />
      </View>
      <View>
        <View className="bg-canvas px-5 py-2">
          <Segments
            options={PROJECT_TABS.map((value) => ({ value, label: t(`planner.tabs.${value}`) }))}
            selectedValue={tab}
            onSelect={selectTab}
          />
        </View>
      </View>
      <View className="grow px-5 pb-6 pt-1">
        {tab === 'phases' && (
          <PhaseList
            project={project}
            rowLimit={rowLimit}
            scrollRef={scrollRef}
            onOpenDialog={onOpenDialog}
          />
        )}
        {tab === 'shopping' && (
          <ShoppingList project={project} rowLimit={rowLimit} onOpenDialog={onOpenDialog} />
        )}
        {tab === 'makeovers' && <AttachedMakeovers makeovers={project.makeovers} />}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
