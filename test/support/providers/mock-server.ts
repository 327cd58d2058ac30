import { generateKeyPairSync } from 'node:crypto';
import { fastify } from 'fastify';

export const BUNDLE_ID = 'com.renolark.app';

export function generateKeys(keyType) {
  const keys = generateKeyPairSync(keyType, { namedCurve: 'P-256', modulusLength: 2048 });
  return { ...keys, privatePem: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

/** Starts a loopback server with the routes that `registerRoutes` adds. It answers 503 while `isDown` is set. */
export async function startMockServer(registerRoutes) {
  const server = fastify({ forceCloseConnections: true });
  const mock = { url: '', isDown: false, stop: () => server.close() };
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  server.addHook('onRequest', async (_request, reply) =>
    mock.isDown ? reply.status(503).send() : undefined,
  );
  registerRoutes(server);
  mock.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return mock;
}
