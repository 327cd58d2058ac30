import type { PhaseDetail, ProjectDetail } from '@renolark/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/planner/useToday';
import { movePhase, submitEdits } from '@/stores/planner';
import { playHaptic } from '@/utils/haptics';
import { buildTemplateEdits } from '@/utils/planner/build-edits';
import type { ProjectDialog } from '../ProjectDialogs';
import { PhaseCard } from './PhaseCard';

const CARD_GAP = 12;
/** The default of 5 cancels a fast drag, which moves further than that before its first frame. */
const DRAG_ACTIVATION_FAIL_OFFSET = 200;

interface MountedCard {
  id: string;
  phase: PhaseDetail;
  mountedTaskCount: number;
}

/** Selects the leading cards that fit in `rowLimit`. A card's header and each of its visible tasks count as a row. */
function selectMountedCards(phases: PhaseDetail[], collapsedIds: string[], rowLimit: number): MountedCard[] {
  const cards: MountedCard[] = [];
  let remainingRowCount = rowLimit;
  for (const phase of phases) {
    if (remainingRowCount <= 0) break;
    const mountedTaskCount = collapsedIds.includes(phase.id)
      ? 0
      : Math.min(phase.tasks.length, remainingRowCount);
    cards.push({ id: phase.id, phase, mountedTaskCount });
    remainingRowCount -= mountedTaskCount + 1;
  }
  return cards;
}

interface PhaseListProps {
  project: ProjectDetail;
  rowLimit: number;
  /** Scrolled automatically while a card is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onOpenDialog(dialog: ProjectDialog): void;
}

export function PhaseList({ project, rowLimit, scrollRef, onOpenDialog }: PhaseListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { phases } = project;
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const areAllCollapsed = phases.every(({ id }) => collapsedIds.includes(id));
  const toggleCollapsed = useCallback((id: string) => {
    setCollapsedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }, []);

  if (phases.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={t('planner.phase.empty.title')}
        message={t('planner.phase.empty.message')}
        action={{
          label: t('planner.phase.empty.action'),
          onPress: () => submitEdits(...buildTemplateEdits(project.id, project.roomType)),
        }}
      />
    );
  }

  return (
    <>
      <View className="-mt-2 flex-row items-center justify-between gap-3">
        <Text variant="detail" tone="ink-faint">
          {t('planner.phase.count', { count: phases.length })}
        </Text>
        <Button
          variant="text"
          className="-mr-2"
          label={t(areAllCollapsed ? 'planner.phase.expandAll' : 'planner.phase.collapseAll')}
          onPress={() => setCollapsedIds(areAllCollapsed ? [] : phases.map(({ id }) => id))}
        />
      </View>
      <Sortable.Grid
        data={selectMountedCards(phases, collapsedIds, rowLimit)}
        rowGap={CARD_GAP}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={DRAG_ACTIVATION_FAIL_OFFSET}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragStart={() => playHaptic('tap')}
        onDragEnd={({ key, toIndex }) => movePhase(project.id, key, toIndex)}
        renderItem={({ item: { phase, mountedTaskCount } }) => (
          <PhaseCard
            phase={phase}
            phaseCount={phases.length}
            mountedTaskCount={mountedTaskCount}
            isCollapsed={collapsedIds.includes(phase.id)}
            today={today}
            onToggleCollapsed={toggleCollapsed}
            onOpenDialog={onOpenDialog}
          />
        )}
      />
    </>
  );
}
