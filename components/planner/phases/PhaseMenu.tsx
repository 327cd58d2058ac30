import type { PhaseDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { movePhase } from '@/stores/planner';
import type { ProjectDialog } from '../ProjectDialogs';

interface PhaseMenuProps {
  phase: PhaseDetail;
  phaseCount: number;
  onOpenDialog(dialog: ProjectDialog): void;
}

export function PhaseMenu({ phase, phaseCount, onOpenDialog }: PhaseMenuProps): ReactElement {
  const { t } = useTranslation();
  const { id, projectId, name, position } = phase;
  const items: MenuItem[] = [];
  if (position > 0)
    items.push({
      label: t('planner.phase.moveUp'),
      icon: 'arrow-up',
      onPress: () => movePhase(projectId, id, position - 1),
    });
  if (position < phaseCount - 1)
    items.push({
      label: t('planner.phase.moveDown'),
      icon: 'arrow-down',
      onPress: () => movePhase(projectId, id, position + 1),
    });
  items.push(
    {
      label: t('planner.phase.rename'),
      icon: 'create-outline',
      onPress: () => onOpenDialog({ type: 'phaseForm', phase }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onOpenDialog({ type: 'phaseDeletion', phase }),
    },
  );
  return <OverflowMenu label={t('planner.phase.actions', { name })} items={items} surface="none" />;
}
