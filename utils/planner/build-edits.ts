import {
  convertMaterialToItem,
  type MaterialItem,
  type ProjectDetail,
  type ProjectFields,
  type RoomType,
  type SafetyWarning,
  type ShoppingItemFields,
  type Task,
} from '@renolark/contract';
import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import type { Edit } from './edits';
import { listTasks } from './tasks';

interface PhaseTemplate {
  name: string;
  tasks: { title: string; proRequired?: boolean }[];
}

/** The usual order of work for `roomType`. A rented kitchen has a reversible one of its own. */
export function getPhaseTemplates(roomType: RoomType, isRented = false): PhaseTemplate[] {
  const templateKey = roomType === 'kitchen' && isRented ? 'rented_kitchen' : roomType;
  return i18n.t(`planner.templates.${templateKey}`, { returnObjects: true });
}

export function buildPhaseCreation(projectId: string, name: string): Edit {
  return { action: 'create', kind: 'phase', id: randomUUID(), projectId, fields: { name } };
}

export function buildTaskCreation(
  projectId: string,
  task: Pick<Task, 'phaseId' | 'title'> & Partial<Pick<Task, 'dueDate' | 'proRequired' | 'sourceKey'>>,
): Edit {
  const fields = { done: false, dueDate: null, proRequired: false, sourceKey: null, ...task };
  return { action: 'create', kind: 'task', id: randomUUID(), projectId, fields };
}

export function buildItemCreation(
  projectId: string,
  item: Omit<ShoppingItemFields, 'bought'> & { sourceKey?: string },
): Edit {
  const fields = { bought: false, sourceKey: null, ...item };
  return { action: 'create', kind: 'shoppingItem', id: randomUUID(), projectId, fields };
}

export function buildTemplateEdits(projectId: string, roomType: RoomType, isRented = false): Edit[] {
  return getPhaseTemplates(roomType, isRented).flatMap(({ name, tasks }) => {
    const phaseEdit = buildPhaseCreation(projectId, name);
    return [
      phaseEdit,
      ...tasks.map((task) => buildTaskCreation(projectId, { ...task, phaseId: phaseEdit.id })),
    ];
  });
}

export function buildProjectEdits({
  usesTemplate,
  isRented,
  ...fields
}: Omit<ProjectFields, 'phaseOrder'> & { usesTemplate: boolean; isRented?: boolean }): {
  projectId: string;
  edits: Edit[];
} {
  const projectId = randomUUID();
  const creation: Edit = {
    action: 'create',
    kind: 'project',
    id: projectId,
    projectId,
    fields: { ...fields, phaseOrder: [] },
  };
  return {
    projectId,
    edits: [creation, ...(usesTemplate ? buildTemplateEdits(projectId, fields.roomType, isRented) : [])],
  };
}

export function buildProjectUpdate(projectId: string, fields: Partial<ProjectFields>): Edit {
  return { action: 'update', kind: 'project', id: projectId, projectId, fields };
}

/** Creates an item for each material that is not on the project's list yet. */
export function buildMaterialEdits(project: ProjectDetail, materials: MaterialItem[]): Edit[] {
  const existingKeys = new Set(project.shoppingItems.map((item) => item.sourceKey));
  return materials
    .filter((material) => material.quantity > 0)
    .map(convertMaterialToItem)
    .filter((item) => !existingKeys.has(item.sourceKey))
    .map((item) => buildItemCreation(project.id, item));
}

/** Updates the items whose material has a new quantity. Bought items and edited quantities are kept. */
export function buildQuantityEdits(
  project: ProjectDetail,
  previousMaterials: MaterialItem[],
  materials: MaterialItem[],
): Edit[] {
  const [previousItems, newItems] = [
    previousMaterials.map(convertMaterialToItem),
    materials.map(convertMaterialToItem),
  ];
  return project.shoppingItems.flatMap((item): Edit[] => {
    const previousQuantity = previousItems.find(({ sourceKey }) => sourceKey === item.sourceKey)?.quantity;
    const quantity = newItems.find(({ sourceKey }) => sourceKey === item.sourceKey)?.quantity;
    if (item.bought || item.quantity !== previousQuantity || item.quantity === quantity) return [];
    return [
      { action: 'update', kind: 'shoppingItem', id: item.id, projectId: project.id, fields: { quantity } },
    ];
  });
}

/** Creates a task in the first phase for each safety topic that the project has no task for yet. */
export function buildSafetyTaskEdits(project: ProjectDetail, warnings: SafetyWarning[]): Edit[] {
  const existingKeys = new Set(listTasks(project).map((task) => task.sourceKey));
  const newTasks = [...new Set(warnings.map((warning) => warning.topic))]
    .map((topic) => ({
      title: i18n.t(`planner.add.safetyTasks.${topic}`),
      proRequired: true,
      sourceKey: `safety:${topic}`,
    }))
    .filter((task) => !existingKeys.has(task.sourceKey));
  if (newTasks.length === 0) return [];

  const buildTaskEdits = (phaseId: string): Edit[] =>
    newTasks.map((task) => buildTaskCreation(project.id, { ...task, phaseId }));
  const [firstPhase] = project.phases;
  if (firstPhase) return buildTaskEdits(firstPhase.id);
  const phaseEdit = buildPhaseCreation(project.id, i18n.t('planner.add.safetyPhase'));
  return [phaseEdit, ...buildTaskEdits(phaseEdit.id)];
}
