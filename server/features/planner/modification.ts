import type { PlannerUpdateRequest } from '@renolark/contract';
import { plannerTombstones } from '../../db/schema/planner';
import type { Transaction } from '../../platform/database';
import {
  clampTimestampMs,
  filterOwnedRecord,
  findSyncState,
  findSyncStateOrThrow,
  incrementRevision,
  selectExistingRetailerId,
  TABLES,
  type RecordRef,
} from './tables';

/** Applies last-write-wins to each field. Of two equal timestamps, the later request wins. */
export async function updateRecord(
  tx: Transaction,
  ref: RecordRef,
  { updatedAt, ...changes }: PlannerUpdateRequest,
): Promise<void> {
  const { projectId, createdAt, fieldTimestamps } = await findSyncStateOrThrow(tx, ref);
  const timestampMs = clampTimestampMs(updatedAt);
  const winningValues: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(changes)) {
    if (timestampMs < (fieldTimestamps[field] ?? createdAt.getTime())) continue;
    winningValues[field] = value;
    fieldTimestamps[field] = timestampMs;
  }
  if (Object.keys(winningValues).length === 0) return;
  if (typeof winningValues.retailerId === 'string')
    winningValues.retailerId = selectExistingRetailerId(winningValues.retailerId);

  await tx
    .update(TABLES[ref.kind])
    .set({ ...winningValues, fieldTimestamps })
    .where(filterOwnedRecord(ref));
  await incrementRevision(tx, projectId);
}

/**
 * Resolves to false for an id that is neither stored nor already deleted.
 * Such an id gets a tombstone too, so that the deletion also wins over a creation that it overtook.
 */
export async function deleteRecord(tx: Transaction, ref: RecordRef): Promise<boolean> {
  const { rowCount: newTombstoneCount } = await tx
    .insert(plannerTombstones)
    .values({ userId: ref.userId, id: ref.id })
    .onConflictDoNothing();
  const state = await findSyncState(tx, ref);
  if (!state) return newTombstoneCount === 0;
  await incrementRevision(tx, state.projectId);
  await tx.delete(TABLES[ref.kind]).where(filterOwnedRecord(ref));
  return true;
}
