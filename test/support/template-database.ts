import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, executeStatement, getDatabaseUrl } from '../../dev/server/database';
import { migrateDatabase } from '../../server/migrate';
import { createLogger } from '../../server/platform/logger';

const createDatabaseName = () => `renolark_test_${randomBytes(6).toString('hex')}`;
const dropDatabase = (name) =>
  executeStatement(getDatabaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`);

/** Global setup: migrates one database that every test file copies. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const name = createDatabaseName();
  await createDatabaseIfMissing(getDatabaseUrl(name));
  await migrateDatabase(getDatabaseUrl(name), createLogger('silent'));
  process.env.TEMPLATE_DATABASE_NAME = name;
  return () => dropDatabase(name);
}

export async function createTestDatabase(templateName = process.env.TEMPLATE_DATABASE_NAME) {
  const name = createDatabaseName();
  await executeStatement(getDatabaseUrl('postgres'), `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
