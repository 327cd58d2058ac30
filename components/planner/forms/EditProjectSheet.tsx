import type { Project } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { buildProjectUpdate } from '@/utils/planner/build-edits';
import { projectFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './FormSheet';
import { ProjectFields } from './ProjectFields';

export function EditProjectSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(projectFormSchema, {
    name: project.name,
    roomType: project.roomType,
    budgetEur: project.budgetEur?.toFixed(2) ?? '',
    usesTemplate: false,
  });
  const { limitError, trySubmitEdits } = useEditSubmission();

  function saveProject(): void {
    const fields = form.parseChangedFields();
    if (fields && trySubmitEdits([buildProjectUpdate(project.id, fields)])) onClose();
  }

  return (
    <FormSheet
      title={t('planner.project.edit')}
      isDirty={form.isDirty}
      error={limitError}
      submit={{ label: t('common.save'), onPress: saveProject }}
      onClose={onClose}
    >
      <ProjectFields form={form} offersTemplate={false} onSubmit={saveProject} />
    </FormSheet>
  );
}
