import { sortPhases, type Phase, type ProjectDetail, type ShoppingItem, type Task } from '@renolark/contract';
import type { Edit, EditOf } from './edits';
import { listTasks } from './tasks';

function mergeById<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: NoInfer<Partial<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

function removeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Every other phase keeps its identity, so that its card does not render again. */
function changePhaseOfTask(
  project: ProjectDetail,
  taskId: string,
  changeTasks: (tasks: Task[]) => Task[],
): ProjectDetail {
  const phases = project.phases.map((phase) =>
    phase.tasks.some(({ id }) => id === taskId) ? { ...phase, tasks: changeTasks(phase.tasks) } : phase,
  );
  return { ...project, phases };
}

function applyCreation(project: ProjectDetail, edit: EditOf<'create'>, updatedAt: string): ProjectDetail {
  const { id, projectId } = edit;
  switch (edit.kind) {
    case 'project':
      return project;
    case 'phase': {
      const phase = { ...edit.fields, id, projectId, updatedAt, position: project.phases.length, tasks: [] };
      return { ...project, phases: sortPhases([...project.phases, phase], project.phaseOrder) };
    }
    case 'task': {
      const task = { ...edit.fields, id, updatedAt };
      const phases = project.phases.map((phase) =>
        phase.id === task.phaseId ? { ...phase, tasks: [...phase.tasks, task] } : phase,
      );
      return { ...project, phases };
    }
    case 'shoppingItem':
      return {
        ...project,
        shoppingItems: [...project.shoppingItems, { ...edit.fields, id, projectId, updatedAt }],
      };
  }
}

function applyUpdate(project: ProjectDetail, edit: EditOf<'update'>, updatedAt: string): ProjectDetail {
  const { id } = edit;
  switch (edit.kind) {
    case 'project': {
      const updated = { ...project, ...edit.fields, updatedAt };
      return { ...updated, phases: sortPhases(updated.phases, updated.phaseOrder) };
    }
    case 'phase':
      return { ...project, phases: mergeById(project.phases, id, { ...edit.fields, updatedAt }) };
    case 'task':
      return changePhaseOfTask(project, id, (tasks) => mergeById(tasks, id, { ...edit.fields, updatedAt }));
    case 'shoppingItem':
      return {
        ...project,
        shoppingItems: mergeById(project.shoppingItems, id, { ...edit.fields, updatedAt }),
      };
  }
}

function applyDeletion(project: ProjectDetail, { kind, id }: EditOf<'delete'>): ProjectDetail | null {
  switch (kind) {
    case 'project':
      return null;
    case 'phase':
      return { ...project, phases: sortPhases(removeById(project.phases, id), project.phaseOrder) };
    case 'task':
      return changePhaseOfTask(project, id, (tasks) => removeById(tasks, id));
    case 'shoppingItem':
      return { ...project, shoppingItems: removeById(project.shoppingItems, id) };
  }
}

/** A makeover belongs to one project, so attaching it also removes it from any other. */
function applyAttachment(project: ProjectDetail, { id, projectId, fields }: EditOf<'attach'>): ProjectDetail {
  const otherMakeovers = removeById(project.makeovers, id);
  if (project.id === projectId)
    return { ...project, makeovers: [{ ...fields, projectId }, ...otherMakeovers] };
  return otherMakeovers.length < project.makeovers.length
    ? { ...project, makeovers: otherMakeovers }
    : project;
}

export function findEditedRecord(
  projects: ProjectDetail[],
  { kind, id, projectId }: Edit,
): ProjectDetail | Phase | Task | ShoppingItem | undefined {
  const project = projects.find((candidate) => candidate.id === projectId);
  const hasEditedId = (record: { id: string }): boolean => record.id === id;
  switch (kind) {
    case 'project':
    case 'makeover':
      return project;
    case 'phase':
      return project?.phases.find(hasEditedId);
    case 'task':
      return project && listTasks(project).find(hasEditedId);
    case 'shoppingItem':
      return project?.shoppingItems.find(hasEditedId);
  }
}

/** Idempotent. An edit of a missing record, or a creation under a missing parent, changes nothing. */
export function applyEdit(projects: ProjectDetail[], edit: Edit, updatedAt: string): ProjectDetail[] {
  if (edit.action === 'attach') return projects.map((project) => applyAttachment(project, edit));
  if (edit.action === 'create' && findEditedRecord(projects, edit)) return projects;
  if (edit.action === 'create' && edit.kind === 'project') {
    const contents = { phases: [], shoppingItems: [], makeovers: [] };
    return [
      { ...edit.fields, ...contents, id: edit.id, createdAt: updatedAt, updatedAt, revision: 0 },
      ...projects,
    ];
  }
  return projects.flatMap((project) => {
    if (project.id !== edit.projectId) return project;
    if (edit.action === 'create') return applyCreation(project, edit, updatedAt);
    if (edit.action === 'update') return applyUpdate(project, edit, updatedAt);
    return applyDeletion(project, edit) ?? [];
  });
}
