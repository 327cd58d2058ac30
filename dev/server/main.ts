import { parseArgs } from 'node:util';
import { buildApi } from '../../server/app';
import { runMain, waitForShutdownSignal } from '../../server/entry/lifecycle';
import { migrateDatabase } from '../../server/migrate';
import { createServerContext } from '../../server/platform/context';
import { parseSettings, settingsSchema } from '../../server/platform/settings';
import { TEST_LOGINS } from '../shared/test-logins';
import { buildControlServer } from './control-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { createStandInEnvironment } from './environment';
import { startExpo } from './expo-process';
import { startMailServer } from './mail-server';
import { modelBehaviourSchema } from './model/behaviour';
import { startModelServer } from './model/server';
import { findFreePort, findLanAddress } from './network';
import { devProviders } from './providers';
import { seedTestLogins } from './samples';
import { startWorkerProcess } from './worker-process';

const DEFAULT_EXPO_PORT = 8081;

/** npm forwards SIGTERM only to the shell that runs its script, which exits without passing it on. */
function exitWithParentProcess(): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) process.exit();
  }, 200);
}

runMain(async () => {
  if (process.env.npm_lifecycle_event) exitWithParentProcess();
  const { values: flags } = parseArgs({
    options: { 'with-app': { type: 'boolean' }, lan: { type: 'boolean', default: false } },
  });
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const mail = await startMailServer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const model = await startModelServer();
  const environment = {
    ...createStandInEnvironment(mail.url, model.url),
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: flags.lan ? '0.0.0.0' : 'localhost',
    PUBLIC_URL: `http://${flags.lan ? findLanAddress() : 'localhost'}:${process.env.PORT || 3000}`,
  };
  const settings = parseSettings(settingsSchema, environment);
  const context = await createServerContext(settings, devProviders);
  await migrateDatabase(databaseUrl, context.logger);

  const [api, worker] = await Promise.all([buildApi(context), startWorkerProcess(environment)]);
  process.on('exit', worker.stop);
  model.behaviour = modelBehaviourSchema.parse({ delayMs: 0 });
  await seedTestLogins(
    api,
    context.db,
    settings.IMAGE_MODEL_URL === model.url && settings.LANGUAGE_MODEL_URL === model.url,
  );
  model.behaviour = modelBehaviourSchema.parse({});

  const devPort = Number(process.env.DEV_PORT || 3001);
  const devPageUrl = `http://localhost:${devPort}`;
  const controlServer = await buildControlServer(context.db, mail, model);
  await controlServer.listen({ host: 'localhost', port: devPort });
  await api.listen({ host: settings.HOST, port: settings.PORT });

  console.log('\nRenolark is running.\n');
  if (flags['with-app']) {
    const port = await findFreePort(DEFAULT_EXPO_PORT);
    const expo = startExpo({ port, apiUrl: settings.PUBLIC_URL, devPageUrl, isLan: flags.lan });
    // Expo reads the terminal in raw mode, so Ctrl-C reaches this process as Expo's exit.
    expo.once('exit', (exitCode) => process.exit(exitCode));
    process.on('exit', () => expo.kill());
    console.log(`  App       http://localhost:${port}`);
  }
  console.log(
    `  API       ${settings.PUBLIC_URL}\n  Dev page  ${devPageUrl}\n\nTest logins (each code is printed here):`,
  );
  for (const { email, label } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(24)}${label}`);

  await waitForShutdownSignal();
  process.exit();
});
