import { readFile } from 'node:fs/promises';
import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../../server/platform/database';
import { TEST_LOGINS } from '../shared/test-logins';
import { setAccountState, type AccountState } from './accounts';
import type { MailServer } from './mail-server';
import { modelBehaviourSchema } from './model/behaviour';
import { getPicturePath, SAMPLE_ROOMS } from './model/sample-rooms';
import type { ModelServer } from './model/server';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Serves the dev page and the routes that control the stand-ins. It must listen on loopback only. */
export async function buildControlServer(
  db: Database,
  mail: MailServer,
  model: ModelServer,
): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, methods: ['GET', 'POST', 'PUT'] });
  server.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.status(400).send({ code: 'invalid_request', message: z.prettifyError(error) });
  });

  server.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('dev-page.html', import.meta.url))),
  );
  server.get('/logins', () => Object.values(TEST_LOGINS));
  for (const room of SAMPLE_ROOMS) {
    server.get(`/photos/${room}.jpg`, async (_request, reply) =>
      reply.type('image/jpeg').send(await readFile(getPicturePath(room, 'before'))),
    );
  }

  server.get<{ Querystring: { to?: string } }>('/mail', ({ query }) => {
    const recipient = query.to?.trim().toLowerCase();
    return mail.inbox.filter(({ to }) => !recipient || to === recipient);
  });
  server.get('/model', () => model.behaviour);
  server.put('/model', ({ body }) => {
    model.behaviour = modelBehaviourSchema.parse(body);
    return model.behaviour;
  });
  server.post<{ Body: AccountState }>('/accounts', ({ body }) => setAccountState(db, body));
  return server;
}
