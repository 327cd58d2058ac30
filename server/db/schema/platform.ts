import { bigint, integer, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';

/** Column names, types and order are fixed by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Records each starting content row that was ever inserted, so that it is never inserted again. */
export const seededRows = pgTable(
  'seeded_rows',
  { collection: text().notNull(), key: text().notNull() },
  (table) => [primaryKey({ columns: [table.collection, table.key] })],
);
