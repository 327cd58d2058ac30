import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { features } from './features';
import { requireAuthentication } from './features/auth';
import { registerJobEvents } from './features/jobs';
import type { ServerContext } from './platform/context';
import { handleError } from './platform/error-handler';
import type { Api } from './platform/feature';
import { registerOpenApi } from './platform/openapi';

export async function buildApi(context: ServerContext): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ code: 'not_found', message: 'route does not exist' }),
  );
  api.addHook('onSend', (_request, reply, _payload, done) => {
    // The app corrects its clock by server-time, so a cacheable response must not carry it.
    if (!reply.hasHeader('cache-control'))
      reply.header('cache-control', 'no-store').header('server-time', Date.now());
    done();
  });
  // The route pattern is logged instead of the URL, which can contain user input.
  api.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'request');
  });

  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Any origin is allowed, because requests carry a bearer token and never a cookie.
  await api.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'server-time'],
    maxAge: 7200,
  });
  await registerOpenApi(api);

  requireAuthentication(api, context);
  registerJobEvents(api, context);
  for (const feature of features) feature.registerRoutes?.(api, context);
  return api;
}
