import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as QueueLogger, runMigrations } from 'graphile-worker';
import { features } from './features';
import { createDatabase, createPool } from './platform/database';
import type { Logger } from './platform/logger';
import { resolveServerPath } from './platform/paths';

/** Applies pending migrations and inserts new starting content. Safe to run from several processes. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  // One connection, so that the advisory lock covers every statement below.
  const pool = createPool(databaseUrl, 1, logger);
  try {
    const db = createDatabase(pool);
    await db.execute(sql`SELECT pg_advisory_lock(hashtext('renolark_migrations'))`);
    await runMigrations({
      pgPool: pool,
      logger: new QueueLogger(() => (_level, message) => logger.debug(message)),
    });
    await migrate(db, { migrationsFolder: resolveServerPath('db/migrations') });
    await db.transaction(async (tx) => {
      for (const feature of features) await feature.seedContent?.(tx);
    });
  } finally {
    await pool.end();
  }
}
