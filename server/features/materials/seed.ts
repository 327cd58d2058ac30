import { priceBook, priceBookCompanions, retailers } from '../../db/schema/materials';
import type { Transaction } from '../../platform/database';
import { seedCollection } from '../../platform/starting-content';

type CompanionRow = typeof priceBookCompanions.$inferInsert;

/** Skips a companion whose price book entries the editor has deleted. */
async function insertCompanions(tx: Transaction, rows: CompanionRow[]): Promise<void> {
  const keys = new Set((await tx.select({ key: priceBook.key }).from(priceBook)).map(({ key }) => key));
  const validRows = rows.filter((row) => keys.has(row.materialKey) && keys.has(row.companionKey));
  if (validRows.length > 0) await tx.insert(priceBookCompanions).values(validRows).onConflictDoNothing();
}

export async function seedMaterialContent(tx: Transaction): Promise<void> {
  await seedCollection<typeof retailers.$inferInsert>(
    tx,
    'retailers',
    (row) => row.name,
    (rows) => tx.insert(retailers).values(rows).onConflictDoNothing(),
  );
  await seedCollection<typeof priceBook.$inferInsert>(
    tx,
    'price-book',
    (row) => row.key,
    (rows) => tx.insert(priceBook).values(rows).onConflictDoNothing(),
  );
  await seedCollection<CompanionRow>(
    tx,
    'price-book-companions',
    (row) => `${row.materialKey} ${row.companionKey}`,
    (rows) => insertCompanions(tx, rows),
  );
}
