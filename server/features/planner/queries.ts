import {
  sortPhases,
  type Page,
  type Phase,
  type Project,
  type ProjectDetail,
  type ProjectSummary,
  type ShoppingItem,
  type Task,
} from '@renolark/contract';
import { and, eq } from 'drizzle-orm';
import { phases, projects, shoppingItems, tasks } from '../../db/schema/planner';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getOnlyRow, type Queryable } from '../../platform/database';
import {
  createPage,
  filterBeforeCursor,
  orderNewestFirst,
  PAGE_QUERY_LIMIT,
} from '../../platform/pagination';
import { listProjectMakeovers } from '../makeovers';
import { filterOwnedRecord, findSyncStateOrThrow, type RecordRef, type SyncState } from './tables';

/** Columns that the contract does not list are removed by the route's response schema. */
function convertRow<Row extends Omit<SyncState, 'projectId'>>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string; updatedAt: string } {
  const updatedAtMs = Math.max(row.createdAt.getTime(), ...Object.values(row.fieldTimestamps));
  return { ...row, createdAt: row.createdAt.toISOString(), updatedAt: new Date(updatedAtMs).toISOString() };
}

async function readProject(db: Queryable, userId: string, id: string): Promise<Project> {
  const [row] = await db
    .select()
    .from(projects)
    .where(filterOwnedRecord({ kind: 'project', id, userId }));
  if (!row) throw createNotFoundError('project', id);
  return convertRow(row);
}

async function listPhases(db: Queryable, project: Project): Promise<Phase[]> {
  const rows = await db
    .select()
    .from(phases)
    .where(eq(phases.projectId, project.id))
    .orderBy(phases.position, phases.sequence);
  return sortPhases(rows.map(convertRow), project.phaseOrder);
}

/** `ref` must identify an existing record. */
export async function readRecord(
  db: Queryable,
  ref: RecordRef,
): Promise<Project | Phase | Task | ShoppingItem> {
  switch (ref.kind) {
    case 'project':
      return readProject(db, ref.userId, ref.id);
    case 'phase': {
      const { projectId } = await findSyncStateOrThrow(db, ref);
      const siblings = await listPhases(db, await readProject(db, ref.userId, projectId));
      return getOnlyRow(siblings.filter(({ id }) => id === ref.id.toLowerCase()));
    }
    case 'task':
      return convertRow(getOnlyRow(await db.select().from(tasks).where(filterOwnedRecord(ref))));
    case 'shoppingItem':
      return convertRow(getOnlyRow(await db.select().from(shoppingItems).where(filterOwnedRecord(ref))));
  }
}

export async function readProjectDetail(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<ProjectDetail> {
  const { db } = context;
  // The revision is read first: a concurrent write then leaves it too low, and the client fetches again.
  const project = await readProject(db, userId, id);
  const [sortedPhases, taskRows, itemRows, makeovers] = await Promise.all([
    listPhases(db, project),
    db.select().from(tasks).where(eq(tasks.projectId, id)).orderBy(tasks.sequence),
    db.select().from(shoppingItems).where(eq(shoppingItems.projectId, id)).orderBy(shoppingItems.sequence),
    listProjectMakeovers(context, userId, [id]),
  ]);
  return {
    ...project,
    phases: sortedPhases.map((phase) => ({
      ...phase,
      tasks: taskRows.filter((row) => row.phaseId === phase.id).map(convertRow),
    })),
    shoppingItems: itemRows.map(convertRow),
    makeovers,
  };
}

export async function listProjects(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ProjectSummary>> {
  const rows = await context.db
    .select()
    .from(projects)
    .where(and(eq(projects.userId, userId), filterBeforeCursor(projects, cursor)))
    .orderBy(...orderNewestFirst(projects))
    .limit(PAGE_QUERY_LIMIT);
  const projectIds = rows.map((row) => row.id);
  const makeovers = await listProjectMakeovers(context, userId, projectIds);
  return createPage(
    rows.map((row) => ({
      ...convertRow(row),
      makeovers: makeovers.filter((makeover) => makeover.projectId === row.id),
    })),
  );
}
