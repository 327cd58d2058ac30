import { calculateTotal, type ProjectDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/planner/useToday';
import { formatEuro, formatWholeEuro } from '@/utils/format';
import { countDoneTasks, isOverdue, listTasks } from '@/utils/planner/tasks';

const LINE_CLASSES = 'min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1';

function TaskProgress({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = listTasks(project);
  const doneCount = countDoneTasks(tasks);
  const overdueCount = tasks.filter((task) => isOverdue(task, today)).length;
  const progress = tasks.length > 0 ? doneCount / tasks.length : 0;
  const label =
    tasks.length > 0
      ? t('planner.progress.tasks', { doneCount, count: tasks.length })
      : t('planner.progress.noTasks');
  return (
    <View className="gap-1.5">
      <View className={LINE_CLASSES}>
        <Text variant="label" isTabular>
          {label}
        </Text>
        {overdueCount > 0 && (
          <Tag
            tone="caution"
            icon="time-outline"
            label={t('planner.progress.overdue', { count: overdueCount })}
          />
        )}
      </View>
      <ProgressBar label={label} progress={progress} tone={progress === 1 ? 'ok' : 'brass'} />
    </View>
  );
}

function BudgetBalance({ remainingEur }: { remainingEur: number }): ReactElement {
  const { t } = useTranslation();
  const amount = formatEuro(Math.abs(remainingEur));
  return remainingEur < 0 ? (
    <Tag tone="caution" icon="warning-outline" label={t('planner.progress.over', { amount })} />
  ) : (
    <Tag tone="ok" label={t('planner.progress.left', { amount })} />
  );
}

function BudgetLine({ project: { shoppingItems, budgetEur } }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const { totalEur } = calculateTotal(shoppingItems);
  const total = formatEuro(totalEur);
  const formatBudget = Number.isInteger(budgetEur) ? formatWholeEuro : formatEuro;
  return (
    <View className={LINE_CLASSES}>
      <Text variant="detail" tone="ink-soft" isTabular className="shrink">
        {budgetEur === null
          ? t('planner.progress.total', { total })
          : t('planner.progress.totalOfBudget', { total, budget: formatBudget(budgetEur) })}
      </Text>
      {budgetEur !== null && <BudgetBalance remainingEur={budgetEur - totalEur} />}
    </View>
  );
}

export function ProjectProgress({ project }: { project: ProjectDetail }): ReactElement {
  return (
    <View className="gap-3">
      <TaskProgress project={project} />
      <BudgetLine project={project} />
    </View>
  );
}
