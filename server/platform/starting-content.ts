import { readFile } from 'node:fs/promises';
import { seededRows } from '../db/schema/platform';
import type { Transaction } from './database';
import { resolveServerPath } from './paths';

type InsertRows<Row> = (rows: Row[]) => PromiseLike<unknown>;

/** Reads `db/content/<collection>.json`. Table constraints validate the rows when they are inserted. */
export async function readCollection<Row>(collection: string): Promise<Row[]> {
  return JSON.parse(await readFile(resolveServerPath(`db/content/${collection}.json`), 'utf8'));
}

/** Calls `insertRows` with the rows that were never seeded, so an edited or deleted row is left alone. */
export async function seedRows<Row>(
  tx: Transaction,
  collection: string,
  rows: Row[],
  getKey: (row: Row) => string,
  insertRows: InsertRows<Row>,
): Promise<void> {
  const recordedRows = await tx
    .insert(seededRows)
    .values(rows.map((row) => ({ collection, key: getKey(row) })))
    .onConflictDoNothing()
    .returning({ key: seededRows.key });
  const newKeys = new Set(recordedRows.map(({ key }) => key));
  if (newKeys.size > 0) await insertRows(rows.filter((row) => newKeys.has(getKey(row))));
}

export async function seedCollection<Row>(
  tx: Transaction,
  collection: string,
  getKey: (row: Row) => string,
  insertRows: InsertRows<Row>,
): Promise<void> {
  await seedRows(tx, collection, await readCollection<Row>(collection), getKey, insertRows);
}
