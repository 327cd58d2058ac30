import {
  analysisSchema,
  analysisSummarySchema,
  createAnalysisSchema,
  createPageSchema,
  cursorQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  isJobOpen,
  POLL_INTERVAL_SECONDS,
  reportRequestSchema,
  type Analysis,
} from '@renolark/contract';
import { analyses } from '../../db/schema/analyses';
import type { ServerContext } from '../../platform/context';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import { parseWaitMs, prefersAsyncResponse } from '../../platform/prefer-header';
import { admitJob, deleteJob, readJobWhenChanged, reportJob, type JobRef } from '../jobs';
import { listAnalyses, readAnalysis } from './queries';

const createJobRef = (userId: string, id: string): JobRef => ({ id, userId, kind: 'analysis' });

export function registerAnalysisRoutes(api: Api, context: ServerContext): void {
  /** Rereads at least once per poll interval, which times out an overdue job even with no worker alive. */
  async function waitForAnalysis(ref: JobRef, maxWaitMs: number): Promise<Analysis> {
    const endTimeMs = Date.now() + maxWaitMs;
    const readRecord = (): Promise<Analysis> => readAnalysis(context, ref);
    let analysis = await readRecord();
    while (isJobOpen(analysis.status) && Date.now() < endTimeMs) {
      const waitMs = Math.min(endTimeMs - Date.now(), POLL_INTERVAL_SECONDS * 1000);
      analysis = await readJobWhenChanged(api, ref.id, waitMs, readRecord);
    }
    return analysis;
  }

  api.post(
    '/analyses',
    {
      schema: {
        description: 'Answers when the analysis is done or failed, or at once with `Prefer: respond-async`.',
        body: createAnalysisSchema,
        headers: idempotencyHeadersSchema,
        response: { 201: analysisSchema },
      },
    },
    async ({ userId, body, headers }, reply) => {
      const job = await admitJob(context, {
        userId,
        kind: 'analysis',
        imageUrl: body.imageUrl,
        idempotencyKey: headers['idempotency-key'],
        async insertDetails(tx, id) {
          await tx.insert(analyses).values({ id });
        },
      });
      const maxWaitMs = prefersAsyncResponse(headers.prefer) ? 0 : Infinity;
      return reply.status(201).send(await waitForAnalysis(createJobRef(userId, job.id), maxWaitMs));
    },
  );

  api.get(
    '/analyses',
    {
      schema: { querystring: cursorQuerySchema, response: { 200: createPageSchema(analysisSummarySchema) } },
    },
    ({ userId, query }) => listAnalyses(context, userId, query.cursor),
  );

  api.get(
    '/analyses/:id',
    { logLevel: 'warn', schema: { params: idParamsSchema, response: { 200: analysisSchema } } },
    ({ userId, params, headers }) =>
      waitForAnalysis(createJobRef(userId, params.id), parseWaitMs(headers.prefer)),
  );

  api.delete(
    '/analyses/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params }, reply) => {
      await deleteJob(context.db, createJobRef(userId, params.id));
      reply.status(204);
    },
  );

  api.post(
    '/analyses/:id/report',
    { schema: { params: idParamsSchema, body: reportRequestSchema, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params, body }, reply) => {
      await reportJob(context.db, createJobRef(userId, params.id), body.reason);
      reply.status(204);
    },
  );
}
