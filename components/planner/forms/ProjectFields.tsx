import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomPicker } from '@/components/rooms/RoomPicker';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { Field } from '@/components/ui/Field';
import type { RecordForm } from '@/hooks/planner/useRecordForm';
import { getPhaseTemplates } from '@/utils/planner/build-edits';
import type { projectFormSchema } from '@/utils/planner/form-schemas';

interface ProjectFieldsProps {
  form: RecordForm<typeof projectFormSchema>;
  offersTemplate: boolean;
  onSubmit(): void;
}

export function ProjectFields({ form, offersTemplate, onSubmit }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { roomType, usesTemplate, isRented = false } = form.values;
  const phaseNames = roomType && getPhaseTemplates(roomType, isRented).map((phase) => phase.name);
  return (
    <>
      <Field
        label={t('planner.project.name')}
        placeholder={t('planner.project.namePlaceholder')}
        returnKeyType="done"
        {...form.getTextFieldProps('name')}
      />
      <RoomPicker
        selectedRoom={roomType}
        onSelect={(selectedRoom) => form.setValues({ roomType: selectedRoom })}
        error={form.getError('roomType')}
      />
      <Field
        label={t('planner.project.budget')}
        hint={t('planner.form.optional')}
        inputMode="decimal"
        onSubmitEditing={onSubmit}
        {...form.getTextFieldProps('budgetEur')}
      />
      {offersTemplate && (
        <CheckboxField
          label={t('planner.project.useTemplate')}
          description={phaseNames?.join(' · ') ?? t('planner.project.templatePrompt')}
          isChecked={usesTemplate}
          onChange={(isChecked) => form.setValues({ usesTemplate: isChecked })}
        />
      )}
      {usesTemplate && roomType === 'kitchen' && (
        <CheckboxField
          label={t('planner.project.isRented')}
          isChecked={isRented}
          onChange={(isChecked) => form.setValues({ isRented: isChecked })}
        />
      )}
    </>
  );
}
