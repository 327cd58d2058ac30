import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setAccountState } from '../../dev/server/accounts';
import { createStandInEnvironment } from '../../dev/server/environment';
import { startMailServer } from '../../dev/server/mail-server';
import { modelBehaviourSchema } from '../../dev/server/model/behaviour';
import { startModelServer } from '../../dev/server/model/server';
import { findFreePort } from '../../dev/server/network';
import { devProviders } from '../../dev/server/providers';
import { buildApi } from '../../server/app';
import { createServerContext } from '../../server/platform/context';
import { parseSettings, settingsSchema } from '../../server/platform/settings';
import { startWorker } from '../../server/worker';
import { createApiClient } from './api-client';
import { createTestDatabase } from './template-database';

/** Starts the real API and worker in this process, on a database of their own, with the stand-ins. */
export async function startStack({
  overrides = {},
  providers = devProviders,
  hasWorker = true,
  logger = undefined,
} = {}) {
  const [database, mail, model, mediaDirectory] = await Promise.all([
    createTestDatabase(),
    startMailServer(),
    startModelServer(),
    mkdtemp(join(tmpdir(), 'renolark-media-')),
  ]);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...createStandInEnvironment(mail.url, model.url),
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: url,
    MEDIA_DIR: mediaDirectory,
    WORKER_CONCURRENCY: '8',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...overrides,
  };
  const context = await createServerContext(parseSettings(settingsSchema, environment), providers, logger);
  const api = await buildApi(context);
  await api.listen({ host: '127.0.0.1', port });
  const worker = hasWorker ? await startWorker(context) : undefined;

  function setModel(behaviour = {}) {
    model.behaviour = modelBehaviourSchema.parse({ delayMs: 0, ...behaviour });
    model.intercept = undefined;
  }
  setModel();

  return {
    url,
    environment,
    context,
    db: context.db,
    api,
    mail,
    model,
    /** Resets the model stand-in to instant success, and then applies `behaviour`. */
    setModel,
    /** Holds every model request until the returned function is called. */
    pauseModel() {
      let resumeModel;
      const resumed = new Promise((resolve) => (resumeModel = resolve));
      model.intercept = () => resumed;
      return resumeModel;
    },
    anonymous: createApiClient(url),
    /** Returns an API client for a new account. `state` is the body of the dev route POST /accounts. */
    async createUser(state = {}) {
      const session = await setAccountState(context.db, {
        email: `${randomUUID().slice(0, 8)}@example.com`,
        plan: 'basic',
        ...state,
      });
      return { ...createApiClient(url, session.token), ...session.user, session };
    },
    getLatestCode: (email) => mail.inbox.find(({ to }) => to === email)?.text.match(/\d{6}/)[0],
    listMediaFiles: () => readdir(mediaDirectory),
    async stop() {
      api.server.closeAllConnections();
      await Promise.all([api.close(), worker?.stop()]);
      await Promise.all([context.close(), mail.stop(), model.stop()]);
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
