import {
  createdMakeoverSchema,
  createMakeoverSchema,
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  makeoverListQuerySchema,
  makeoverSchema,
  makeoverSummarySchema,
  reportRequestSchema,
  updateMakeoverSchema,
} from '@renolark/contract';
import type { ServerContext } from '../../platform/context';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import { parseWaitMs } from '../../platform/prefer-header';
import { deleteJob, readJobWhenChanged, reportJob, type JobRef } from '../jobs';
import { createMakeover, updateMakeover } from './commands';
import { createMakeoverReader, listMakeovers } from './queries';

function getJobRef({ userId, params }: { userId: string; params: { id: string } }): JobRef {
  return { id: params.id, userId, kind: 'makeover' };
}

export function registerMakeoverRoutes(api: Api, context: ServerContext): void {
  const readMakeover = createMakeoverReader(context);

  api.post(
    '/makeovers',
    {
      schema: {
        body: createMakeoverSchema,
        headers: idempotencyHeadersSchema,
        response: { 201: createdMakeoverSchema },
      },
    },
    async ({ userId, body, headers }, reply) => {
      const job = await createMakeover(context, userId, body, headers['idempotency-key']);
      return reply.status(201).send(job);
    },
  );

  api.get(
    '/makeovers',
    {
      schema: {
        querystring: makeoverListQuerySchema,
        response: { 200: createPageSchema(makeoverSummarySchema) },
      },
    },
    ({ userId, query }) => listMakeovers(context, userId, query),
  );

  api.get(
    '/makeovers/:id',
    {
      logLevel: 'warn',
      config: { isAuthenticatedByHandler: true },
      schema: { params: idParamsSchema, response: { 200: makeoverSchema } },
    },
    (request) => {
      const { id } = request.params;
      const waitMs = parseWaitMs(request.headers.prefer);
      if (waitMs === 0) return readMakeover(request, id);
      return readJobWhenChanged(api, id, waitMs, () => readMakeover(request, id));
    },
  );

  api.patch(
    '/makeovers/:id',
    { schema: { params: idParamsSchema, body: updateMakeoverSchema, response: { 200: makeoverSchema } } },
    async (request) => {
      await updateMakeover(context.db, getJobRef(request), request.body);
      return readMakeover(request, request.params.id);
    },
  );

  api.delete(
    '/makeovers/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteJob(context.db, getJobRef(request));
      reply.status(204);
    },
  );

  api.post(
    '/makeovers/:id/report',
    { schema: { params: idParamsSchema, body: reportRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await reportJob(context.db, getJobRef(request), request.body.reason);
      reply.status(204);
    },
  );
}
