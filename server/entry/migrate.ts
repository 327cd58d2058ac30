import { migrateDatabase } from '../migrate';
import { createLogger } from '../platform/logger';
import { databaseSettingsSchema, parseSettings } from '../platform/settings';
import { runMain } from './lifecycle';

runMain(async () => {
  const settings = parseSettings(databaseSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL, logger);
  logger.info('database is up to date');
});
