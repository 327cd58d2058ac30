import type { Makeover, ProjectDetail } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { usePlannerStore } from '@/stores/planner';
import { buildMaterialEdits, buildSafetyTaskEdits } from '@/utils/planner/build-edits';
import { AddMakeoverSheet } from './AddMakeoverSheet';

function hasMissingRecords(project: ProjectDetail, { materials, safetyWarnings }: Makeover): boolean {
  return (
    buildMaterialEdits(project, materials).length > 0 ||
    buildSafetyTaskEdits(project, safetyWarnings).length > 0
  );
}

/** Adds the makeover to a project, and afterwards opens that project. */
export function AddToProjectButton({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The store also knows an attachment that is still queued, which makeover.projectId does not.
  const project = usePlannerStore(({ projects }) =>
    projects.find(({ makeovers }) => makeovers.some(({ id }) => id === makeover.id)),
  );
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {project && hasMissingRecords(project, makeover) && (
        <Button variant="text" icon="add" label={t('planner.add.remaining')} onPress={openSheet} />
      )}
      {project ? (
        <Button
          icon="clipboard-outline"
          label={t('planner.add.open')}
          onPress={() => router.push(`/project/${project.id}`)}
        />
      ) : (
        <Button icon="add" label={t('planner.add.action')} onPress={openSheet} />
      )}
      {isSheetOpen && <AddMakeoverSheet makeover={makeover} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
