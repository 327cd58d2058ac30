import { makeoverSummarySchema, type Makeover, type ProjectDetail } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { buildMaterialEdits, buildSafetyTaskEdits } from '@/utils/planner/build-edits';
import type { Edit } from '@/utils/planner/edits';
import { ProjectPickerSheet } from './ProjectPickerSheet';

export function AddMakeoverSheet({
  makeover,
  onClose,
}: {
  makeover: Makeover;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [includesMaterials, setIncludesMaterials] = useState(true);
  const { id, roomType, materials, safetyWarnings } = makeover;

  function buildAdditions(project: ProjectDetail): Edit[] {
    const fields = makeoverSummarySchema.parse(makeover);
    const attachment: Edit = { action: 'attach', kind: 'makeover', id, projectId: project.id, fields };
    return [
      ...(project.makeovers.some((attached) => attached.id === id) ? [] : [attachment]),
      ...(includesMaterials ? buildMaterialEdits(project, materials) : []),
      ...buildSafetyTaskEdits(project, safetyWarnings),
    ];
  }

  return (
    <ProjectPickerSheet
      roomType={roomType}
      buildAdditions={buildAdditions}
      targetTab={includesMaterials && materials.length > 0 ? 'shopping' : 'makeovers'}
      onAdded={onClose}
      onClose={onClose}
    >
      {materials.length > 0 && (
        <CheckboxField
          label={t('planner.add.withMaterials')}
          description={t('planner.add.materialCount', { count: materials.length })}
          isChecked={includesMaterials}
          onChange={setIncludesMaterials}
        />
      )}
      {safetyWarnings.length > 0 && (
        <Banner
          tone="brass"
          icon="shield-checkmark-outline"
          message={t('planner.add.safetyNote', { count: safetyWarnings.length })}
        />
      )}
    </ProjectPickerSheet>
  );
}
