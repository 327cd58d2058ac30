import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from './logger';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener terminates the process.
  const logError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Uses the database clock, so that all processes agree on expiry times. */
export function addSecondsToNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
