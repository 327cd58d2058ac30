import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { buildProjectEdits } from '@/utils/planner/build-edits';
import { projectFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './FormSheet';
import { ProjectFields } from './ProjectFields';

export function NewProjectSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(projectFormSchema, {
    name: '',
    roomType: null,
    budgetEur: '',
    usesTemplate: true,
  });
  const { limitError, trySubmitEdits } = useEditSubmission();

  function createProject(): void {
    const fields = form.parseAllFields();
    if (!fields) return;
    const { projectId, edits } = buildProjectEdits(fields);
    if (!trySubmitEdits(edits)) return;
    onClose();
    router.push(`/project/${projectId}`);
  }

  return (
    <FormSheet
      title={t('planner.project.new')}
      isDirty={form.isDirty}
      error={limitError}
      submit={{ label: t('planner.project.create'), onPress: createProject }}
      onClose={onClose}
    >
      <ProjectFields form={form} offersTemplate onSubmit={createProject} />
    </FormSheet>
  );
}
