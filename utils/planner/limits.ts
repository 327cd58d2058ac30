import { MAX_PLANNER_RECORD_COUNTS, PLANNER_RECORD_KINDS, type ProjectDetail } from '@renolark/contract';
import type { Edit } from './edits';
import { listTasks } from './tasks';

/** `edits` must all belong to one project. */
export function exceedsRecordLimit(projects: ProjectDetail[], edits: Edit[]): boolean {
  const project = projects.find(({ id }) => id === edits[0]?.projectId);
  const existingCounts = {
    project: projects.length,
    phase: project?.phases.length ?? 0,
    task: project ? listTasks(project).length : 0,
    shoppingItem: project?.shoppingItems.length ?? 0,
  };
  return PLANNER_RECORD_KINDS.some((kind) => {
    const createdCount = edits.filter((edit) => edit.action === 'create' && edit.kind === kind).length;
    return createdCount > 0 && existingCounts[kind] + createdCount > MAX_PLANNER_RECORD_COUNTS[kind];
  });
}
