import type { PhaseDetail } from '@renolark/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countDoneTasks } from '@/utils/planner/tasks';
import type { ProjectDialog } from '../ProjectDialogs';
import { PhaseMenu } from './PhaseMenu';
import { TaskRow } from './TaskRow';

function DoneCount({ phase: { tasks } }: { phase: PhaseDetail }): ReactElement {
  const { t } = useTranslation();
  const doneCount = countDoneTasks(tasks);
  const isFinished = doneCount > 0 && doneCount === tasks.length;
  return (
    <View className="flex-row items-center gap-1">
      {isFinished && <Icon name="checkmark-circle" size={14} tone="ok" />}
      <Text variant="fine" tone={isFinished ? 'ok' : 'ink-faint'} isTabular>
        {tasks.length > 0
          ? t('planner.phase.doneCount', { doneCount, taskCount: tasks.length })
          : t('planner.progress.noTasks')}
      </Text>
    </View>
  );
}

interface PhaseCardProps {
  phase: PhaseDetail;
  phaseCount: number;
  mountedTaskCount: number;
  isCollapsed: boolean;
  today: string;
  onToggleCollapsed(phaseId: string): void;
  onOpenDialog(dialog: ProjectDialog): void;
}

export const PhaseCard = memo(function PhaseCard({
  phase,
  phaseCount,
  mountedTaskCount,
  isCollapsed,
  today,
  onToggleCollapsed,
  onOpenDialog,
}: PhaseCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, projectId, name, tasks } = phase;
  return (
    <View className="rounded-card border border-groove bg-panel">
      <View className="flex-row items-center px-1.5">
        <Sortable.Handle>
          <View
            role="img"
            aria-label={t('planner.phase.drag', { name })}
            className="h-14 w-11 items-center justify-center web:cursor-grab"
          >
            <Icon name="reorder-two-outline" size={24} tone="ink-faint" />
          </View>
        </Sortable.Handle>
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={() => onToggleCollapsed(id)}
          className="min-h-16 flex-1 flex-row items-center gap-2 rounded-field py-2 pl-1 pr-2"
        >
          <View className="flex-1">
            <Text variant="crest">{name}</Text>
            <DoneCount phase={phase} />
          </View>
          <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={16} tone="ink-faint" />
        </Touchable>
        <PhaseMenu phase={phase} phaseCount={phaseCount} onOpenDialog={onOpenDialog} />
      </View>
      {!isCollapsed && (
        <View className="border-t border-groove px-1.5 py-1">
          {tasks.slice(0, mountedTaskCount).map((task) => (
            <TaskRow
              key={task.id}
              task={task}
              projectId={projectId}
              today={today}
              onOpenDialog={onOpenDialog}
            />
          ))}
          <Touchable
            aria-label={t('planner.task.addTo', { name })}
            onPress={() => onOpenDialog({ type: 'taskForm', phaseId: id })}
            className="min-h-11 flex-row items-center gap-1 rounded-field"
          >
            <View className="w-11 items-center">
              <Icon name="add" tone="brass" />
            </View>
            <Text variant="label" tone="brass">
              {t('planner.task.add')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
});
