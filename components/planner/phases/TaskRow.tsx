import type { Task } from '@renolark/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { submitEdits } from '@/stores/planner';
import { formatDate } from '@/utils/format';
import { isOverdue } from '@/utils/planner/tasks';
import type { ProjectDialog } from '../ProjectDialogs';
import { SyncBadge } from '../SyncTag';

function TaskNote({
  icon,
  text,
  isWarning,
}: {
  icon: IconName;
  text: string;
  isWarning: boolean;
}): ReactElement {
  const tone = isWarning ? 'caution' : 'ink-faint';
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="fine" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

interface TaskRowProps {
  task: Task;
  projectId: string;
  today: string;
  onOpenDialog(dialog: ProjectDialog): void;
}

export const TaskRow = memo(function TaskRow({
  task,
  projectId,
  today,
  onOpenDialog,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, phaseId, title, done, dueDate, proRequired } = task;
  const isTaskOverdue = isOverdue(task, today);
  return (
    <View className="flex-row items-start">
      <View>
        <Checkbox
          label={title}
          isChecked={done}
          onChange={(isChecked) =>
            submitEdits({ action: 'update', kind: 'task', id, projectId, fields: { done: isChecked } })
          }
        />
        <SyncBadge recordId={id} />
      </View>
      <Touchable
        onPress={() => onOpenDialog({ type: 'taskForm', phaseId, task })}
        className="min-h-11 flex-1 rounded-field py-2.5 pl-1 pr-2"
      >
        <Text tone={done ? 'ink-faint' : 'ink'} className={done ? 'line-through' : 'no-underline'}>
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {dueDate !== null && (
            <TaskNote
              icon={isTaskOverdue ? 'time-outline' : 'calendar-outline'}
              text={t(isTaskOverdue ? 'planner.task.overdue' : 'planner.task.due', {
                date: formatDate(dueDate),
              })}
              isWarning={isTaskOverdue}
            />
          )}
          {proRequired && (
            <TaskNote icon="construct-outline" text={t('planner.task.professional')} isWarning={!done} />
          )}
        </View>
      </Touchable>
    </View>
  );
});
