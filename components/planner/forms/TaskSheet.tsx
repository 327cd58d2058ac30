import type { Task } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useInitialFocus } from '@/hooks/planner/useInitialFocus';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { buildTaskCreation } from '@/utils/planner/build-edits';
import { taskFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './FormSheet';

interface TaskSheetProps {
  projectId: string;
  phaseId: string;
  /** Omitted for a new task. */
  task?: Task;
  onClose(): void;
}

export function TaskSheet({ projectId, phaseId, task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(taskFormSchema, {
    title: task?.title ?? '',
    dueDate: task?.dueDate ?? '',
    proRequired: task?.proRequired ?? false,
  });
  const { limitError, trySubmitEdits } = useEditSubmission();
  const titleInputRef = useInitialFocus(!task && !form.isDirty);

  function createTask(): void {
    const fields = form.parseAllFields();
    if (fields && trySubmitEdits([buildTaskCreation(projectId, { ...fields, phaseId })])) onClose();
  }

  function updateTask(id: string): void {
    const fields = form.parseChangedFields();
    if (fields && trySubmitEdits([{ action: 'update', kind: 'task', id, projectId, fields }])) onClose();
  }

  function deleteTask(id: string): void {
    if (trySubmitEdits([{ action: 'delete', kind: 'task', id, projectId }])) onClose();
  }

  const saveTask = task ? () => updateTask(task.id) : createTask;
  return (
    <FormSheet
      title={t(task ? 'planner.task.edit' : 'planner.task.new')}
      isDirty={form.isDirty}
      error={limitError}
      submit={{ label: t('common.save'), onPress: saveTask }}
      deletion={
        task && {
          label: t('planner.task.delete'),
          recordName: task.title,
          onConfirm: () => deleteTask(task.id),
        }
      }
      onClose={onClose}
    >
      <Field
        ref={titleInputRef}
        label={t('planner.task.title')}
        returnKeyType="done"
        onSubmitEditing={saveTask}
        {...form.getTextFieldProps('title')}
      />
      <DateField
        label={t('planner.task.dueDate')}
        placeholder={t('planner.task.pickDate')}
        clearLabel={t('planner.task.clearDate')}
        value={form.values.dueDate}
        onChange={(dueDate) => form.setValues({ dueDate })}
        error={form.getError('dueDate')}
      />
      <CheckboxField
        label={t('planner.task.needsProfessional')}
        isChecked={form.values.proRequired}
        onChange={(proRequired) => form.setValues({ proRequired })}
      />
    </FormSheet>
  );
}
