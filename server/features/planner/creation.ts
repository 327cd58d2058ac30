import {
  MAX_PLANNER_RECORD_COUNTS,
  type CreatePhaseRequest,
  type CreateProjectRequest,
  type CreateShoppingItemRequest,
  type CreateTaskRequest,
  type PlannerRecordKind,
} from '@renolark/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { phases, plannerTombstones, projects, shoppingItems, tasks } from '../../db/schema/planner';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Transaction } from '../../platform/database';
import {
  clampTimestampMs,
  findSyncState,
  findSyncStateOrThrow,
  incrementRevision,
  selectExistingRetailerId,
  TABLES,
  type RecordRef,
} from './tables';

type NewRow = (typeof TABLES)[PlannerRecordKind]['$inferInsert'];

/** Does nothing when the record exists. `siblingFilter` selects the rows that count towards the limit. */
async function insertOnce(
  tx: Transaction,
  ref: RecordRef,
  siblingFilter: SQL,
  values: object & { updatedAt: string; projectId?: string },
): Promise<string> {
  const { kind, id, userId } = ref;
  if (await findSyncState(tx, ref)) return id;
  const tombstoneFilter = and(eq(plannerTombstones.userId, userId), eq(plannerTombstones.id, id));
  if ((await tx.$count(plannerTombstones, tombstoneFilter)) > 0) throw createNotFoundError(kind, id);
  const maxCount = MAX_PLANNER_RECORD_COUNTS[kind];
  if ((await tx.$count(TABLES[kind], siblingFilter)) >= maxCount)
    throw new ApiError('limit_exceeded', `${kind} count is limited to ${maxCount}`);

  const { updatedAt, ...columns } = values;
  const row = { ...columns, userId, createdAt: new Date(clampTimestampMs(updatedAt)) } as NewRow;
  const { rowCount } = await tx.insert(TABLES[kind]).values(row).onConflictDoNothing();
  // The id belongs to another user's record.
  if (rowCount === 0) throw createNotFoundError(kind, id);
  if (values.projectId) await incrementRevision(tx, values.projectId);
  return id;
}

async function findIdBySourceKey(
  tx: Transaction,
  table: typeof tasks | typeof shoppingItems,
  projectId: string,
  sourceKey: string | null,
): Promise<string | undefined> {
  if (sourceKey === null) return undefined;
  const [row] = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.projectId, projectId), eq(table.sourceKey, sourceKey)));
  return row?.id;
}

// Each function below resolves to the stored record's id, which is another one for a known `sourceKey`.

export function createProject(tx: Transaction, userId: string, body: CreateProjectRequest): Promise<string> {
  return insertOnce(tx, { kind: 'project', id: body.id, userId }, eq(projects.userId, userId), body);
}

export async function createPhase(
  tx: Transaction,
  userId: string,
  body: CreatePhaseRequest,
): Promise<string> {
  const { projectId } = await findSyncStateOrThrow(tx, { kind: 'project', id: body.projectId, userId });
  return insertOnce(tx, { kind: 'phase', id: body.id, userId }, eq(phases.projectId, projectId), body);
}

export async function createTask(tx: Transaction, userId: string, body: CreateTaskRequest): Promise<string> {
  const { projectId } = await findSyncStateOrThrow(tx, { kind: 'phase', id: body.phaseId, userId });
  const existingId = await findIdBySourceKey(tx, tasks, projectId, body.sourceKey);
  if (existingId) return existingId;
  const values = { ...body, projectId };
  return insertOnce(tx, { kind: 'task', id: body.id, userId }, eq(tasks.projectId, projectId), values);
}

export async function createShoppingItem(
  tx: Transaction,
  userId: string,
  body: CreateShoppingItemRequest,
): Promise<string> {
  const { projectId } = await findSyncStateOrThrow(tx, { kind: 'project', id: body.projectId, userId });
  const existingId = await findIdBySourceKey(tx, shoppingItems, projectId, body.sourceKey);
  if (existingId) return existingId;
  const ref: RecordRef = { kind: 'shoppingItem', id: body.id, userId };
  const values = { ...body, retailerId: selectExistingRetailerId(body.retailerId) };
  return insertOnce(tx, ref, eq(shoppingItems.projectId, projectId), values);
}
