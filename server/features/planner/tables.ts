import type { PlannerRecordKind } from '@renolark/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { retailers } from '../../db/schema/materials';
import { phases, projects, shoppingItems, tasks } from '../../db/schema/planner';
import { createNotFoundError } from '../../platform/api-error';
import type { Database, Queryable, Transaction } from '../../platform/database';
import { lockUserOrThrow } from '../auth';

export const TABLES = { project: projects, phase: phases, task: tasks, shoppingItem: shoppingItems };

export interface RecordRef {
  kind: PlannerRecordKind;
  id: string;
  userId: string;
}

export interface SyncState {
  projectId: string;
  createdAt: Date;
  fieldTimestamps: Record<string, number>;
}

export function filterOwnedRecord({ kind, id, userId }: RecordRef): SQL | undefined {
  return and(eq(TABLES[kind].id, id), eq(TABLES[kind].userId, userId));
}

export async function findSyncState(db: Queryable, ref: RecordRef): Promise<SyncState | undefined> {
  const table = TABLES[ref.kind];
  const [state] = await db
    .select({
      projectId: 'projectId' in table ? table.projectId : table.id,
      createdAt: table.createdAt,
      fieldTimestamps: table.fieldTimestamps,
    })
    .from(table)
    .where(filterOwnedRecord(ref));
  return state;
}

export async function findSyncStateOrThrow(db: Queryable, ref: RecordRef): Promise<SyncState> {
  const state = await findSyncState(db, ref);
  if (!state) throw createNotFoundError(ref.kind, ref.id);
  return state;
}

/** Serialises one user's writes, so that limits, tombstones and field timestamps are checked without races. */
export function runLockedWrite<Result>(
  db: Database,
  userId: string,
  write: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockUserOrThrow(tx, userId);
    return write(tx);
  });
}

export async function incrementRevision(tx: Transaction, projectId: string): Promise<void> {
  await tx
    .update(projects)
    .set({ revision: sql`${projects.revision} + 1` })
    .where(eq(projects.id, projectId));
}

/** A future timestamp counts as now, so that a device with a fast clock cannot win every later conflict. */
export function clampTimestampMs(updatedAt: string): number {
  return Math.max(0, Math.min(Date.parse(updatedAt), Date.now()));
}

/** Evaluates to NULL for a retailer that was removed while the edit was queued. */
export function selectExistingRetailerId(retailerId: string | null): SQL {
  return sql`(SELECT id FROM ${retailers} WHERE id = ${retailerId})`;
}
