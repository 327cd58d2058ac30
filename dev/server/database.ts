import { userInfo } from 'node:os';
import { Client } from 'pg';
import { SettingsError } from '../../server/platform/settings';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/renolark_dev';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@localhost:5432/renolark_dev';
const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL or its default, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function describeFailure(
  { code, message }: NodeJS.ErrnoException,
  { host, username, pathname }: URL,
): string {
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `User "${username}" may not create databases: run "createdb -O ${username} ${pathname.slice(1)}" as a PostgreSQL administrator.`;
  }
  if (code?.startsWith('28') || message.includes('password')) {
    return `PostgreSQL refused the login of "${username}": set DATABASE_URL, such as ${EXAMPLE_DATABASE_URL}`;
  }
  return `No PostgreSQL server answers at ${host} (${code ?? message}): start one, or set DATABASE_URL.`;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      return executeStatement(getDatabaseUrl('postgres'), `CREATE DATABASE "${url.pathname.slice(1)}"`);
    });
  } catch (error) {
    throw new SettingsError(describeFailure(error as NodeJS.ErrnoException, url));
  }
}
