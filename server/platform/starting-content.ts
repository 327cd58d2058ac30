import { readFile } from 'node:fs/promises';
import { seededRows } from '../db/schema/platform';
import type { Transaction } from './database';
import { resolveServerPath } from './paths';

/**
 * Reads `db/content/<collection>.json` and calls `insertRows` with the rows that were never seeded.
 * A row that the editor changed or deleted is therefore left alone. Table constraints validate the rows.
 */
export async function seedCollection<Row>(
  tx: Transaction,
  collection: string,
  getKey: (row: Row) => string,
  insertRows: (rows: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  const rows: Row[] = JSON.parse(await readFile(resolveServerPath(`db/content/${collection}.json`), 'utf8'));
  const recordedRows = await tx
    .insert(seededRows)
    .values(rows.map((row) => ({ collection, key: getKey(row) })))
    .onConflictDoNothing()
    .returning({ key: seededRows.key });
  const newKeys = new Set(recordedRows.map(({ key }) => key));
  if (newKeys.size > 0) await insertRows(rows.filter((row) => newKeys.has(getKey(row))));
}
