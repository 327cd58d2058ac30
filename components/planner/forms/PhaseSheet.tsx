import type { Phase } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useInitialFocus } from '@/hooks/planner/useInitialFocus';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { showSnackbar } from '@/stores/snackbar';
import { buildPhaseCreation } from '@/utils/planner/build-edits';
import { phaseFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './FormSheet';

interface PhaseSheetProps {
  projectId: string;
  /** Omitted for a new phase. */
  phase?: Phase;
  onClose(): void;
}

export function PhaseSheet({ projectId, phase, onClose }: PhaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(phaseFormSchema, { name: phase?.name ?? '' });
  const { limitError, trySubmitEdits } = useEditSubmission();
  const nameInputRef = useInitialFocus(true);

  function createPhase(): void {
    const fields = form.parseAllFields();
    if (!fields || !trySubmitEdits([buildPhaseCreation(projectId, fields.name)])) return;
    onClose();
    showSnackbar(t('planner.phase.added'));
  }

  function updatePhase(id: string): void {
    const fields = form.parseChangedFields();
    if (fields && trySubmitEdits([{ action: 'update', kind: 'phase', id, projectId, fields }])) onClose();
  }

  const savePhase = phase ? () => updatePhase(phase.id) : createPhase;
  return (
    <FormSheet
      title={t(phase ? 'planner.phase.renameTitle' : 'planner.phase.new')}
      isDirty={form.isDirty}
      error={limitError}
      submit={{ label: t('common.save'), onPress: savePhase }}
      onClose={onClose}
    >
      <Field
        ref={nameInputRef}
        label={t('planner.phase.name')}
        placeholder={t('planner.phase.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={savePhase}
        {...form.getTextFieldProps('name')}
      />
    </FormSheet>
  );
}
