import type { Phase, PhaseDetail, ProjectDetail, ShoppingItem, Task } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { submitEdits } from '@/stores/planner';
import { EditProjectSheet } from './forms/EditProjectSheet';
import { ItemSheet } from './forms/ItemSheet';
import { PhaseSheet } from './forms/PhaseSheet';
import { TaskSheet } from './forms/TaskSheet';

/** The one sheet or dialog that is open over a project. A form without a record creates one. */
export type ProjectDialog =
  | { type: 'projectForm' }
  | { type: 'projectDeletion' }
  | { type: 'phaseForm'; phase?: Phase }
  | { type: 'phaseDeletion'; phase: PhaseDetail }
  | { type: 'taskForm'; phaseId: string; task?: Task }
  | { type: 'itemForm'; item?: ShoppingItem };

interface ProjectDialogsProps {
  project: ProjectDetail;
  dialog: ProjectDialog;
  onDeleteProject(): void;
  onClose(): void;
}

export function ProjectDialogs({
  project,
  dialog,
  onDeleteProject,
  onClose,
}: ProjectDialogsProps): ReactElement {
  const { t } = useTranslation();
  const projectId = project.id;

  function deletePhase(id: string): void {
    submitEdits({ action: 'delete', kind: 'phase', id, projectId });
    onClose();
  }

  switch (dialog.type) {
    case 'projectForm':
      return <EditProjectSheet project={project} onClose={onClose} />;
    case 'phaseForm':
      return <PhaseSheet projectId={projectId} phase={dialog.phase} onClose={onClose} />;
    case 'taskForm':
      return (
        <TaskSheet projectId={projectId} phaseId={dialog.phaseId} task={dialog.task} onClose={onClose} />
      );
    case 'itemForm':
      return <ItemSheet projectId={projectId} item={dialog.item} onClose={onClose} />;
    case 'projectDeletion':
      return (
        <ConfirmDialog
          title={t('planner.form.deleteQuestion', { name: project.name })}
          message={t('planner.project.deleteMessage')}
          confirm={{ label: t('planner.project.delete'), onPress: onDeleteProject }}
          onCancel={onClose}
        />
      );
    case 'phaseDeletion':
      return (
        <ConfirmDialog
          title={t('planner.form.deleteQuestion', { name: dialog.phase.name })}
          message={t('planner.phase.deleteMessage', { count: dialog.phase.tasks.length })}
          confirm={{ label: t('planner.phase.delete'), onPress: () => deletePhase(dialog.phase.id) }}
          onCancel={onClose}
        />
      );
  }
}
