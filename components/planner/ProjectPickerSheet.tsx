import type { ProjectDetail, RoomType } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROOM_ICONS } from '@/components/rooms/room-icons';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { useSyncWhileFocused } from '@/hooks/planner/useSyncWhileFocused';
import { usePlannerStore } from '@/stores/planner';
import { showSnackbar } from '@/stores/snackbar';
import { applyEdit } from '@/utils/planner/apply-edit';
import { buildProjectEdits } from '@/utils/planner/build-edits';
import type { Edit } from '@/utils/planner/edits';
import { projectFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './forms/FormSheet';
import { ProjectFields } from './forms/ProjectFields';
import type { ProjectTab } from './ProjectTabs';

interface ProjectPickerSheetProps extends PropsWithChildren {
  /** Prefills a new project. */
  roomType: RoomType;
  /** Returns the edits that add whatever `project` does not have yet. */
  buildAdditions(project: ProjectDetail): Edit[];
  /** The tab that the snackbar's action opens. */
  targetTab: ProjectTab;
  onAdded(): void;
  onClose(): void;
}

/** Picks or creates a project and adds to it. `children` are shown above the list of projects. */
export function ProjectPickerSheet({
  roomType,
  buildAdditions,
  targetTab,
  onAdded,
  onClose,
  children,
}: ProjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const projects = usePlannerStore((state) => state.projects);
  const [isCreating, setIsCreating] = useState(false);
  const form = useRecordForm(projectFormSchema, {
    name: t(`common.rooms.${roomType}`),
    roomType,
    budgetEur: '',
    usesTemplate: true,
  });
  const { limitError, trySubmitEdits } = useEditSubmission();
  useSyncWhileFocused();

  function addToProject(project: ProjectDetail, creationEdits: Edit[] = []): void {
    const edits = [...creationEdits, ...buildAdditions(project)];
    if (!trySubmitEdits(edits)) return;
    showSnackbar(
      t(edits.length > 0 ? 'planner.add.added' : 'planner.add.alreadyAdded', { name: project.name }),
      {
        label: t('planner.add.view'),
        onPress: () => router.push(`/project/${project.id}?tab=${targetTab}`),
      },
    );
    onAdded();
  }

  function addToNewProject(): void {
    const fields = form.parseAllFields();
    if (!fields) return;
    const { edits } = buildProjectEdits(fields);
    const now = new Date().toISOString();
    const [project] = edits.reduce<ProjectDetail[]>((preview, edit) => applyEdit(preview, edit, now), []);
    if (project) addToProject(project, edits);
  }

  return (
    <FormSheet
      title={t(isCreating ? 'planner.project.new' : 'planner.add.action')}
      isDirty={form.isDirty}
      error={limitError}
      submit={isCreating ? { label: t('planner.add.createAndAdd'), onPress: addToNewProject } : undefined}
      onClose={onClose}
    >
      {isCreating ? (
        <ProjectFields form={form} offersTemplate onSubmit={addToNewProject} />
      ) : (
        <>
          {children}
          <ListCard>
            {projects.map((project) => (
              <Row
                key={project.id}
                icon={ROOM_ICONS[project.roomType]}
                title={project.name}
                subtitle={t('planner.add.itemCount', {
                  room: t(`common.rooms.${project.roomType}`),
                  count: project.shoppingItems.length,
                })}
                onPress={() => addToProject(project)}
              />
            ))}
            <Row icon="add" title={t('planner.project.new')} onPress={() => setIsCreating(true)} />
          </ListCard>
        </>
      )}
    </FormSheet>
  );
}
