import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error';
import type { Feature } from '../../platform/feature';

const routeOptions = {
  config: { isPublic: true },
  logLevel: 'warn',
  schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
} as const;

export const healthFeature: Feature = {
  registerRoutes(api, { db }) {
    api.get('/health/live', routeOptions, async () => ({ status: 'ok' as const }));

    api.get('/health', routeOptions, async (request) => {
      await db.execute(sql`SELECT 1`).catch((err) => {
        request.log.warn({ err }, 'health check failed');
        throw new ApiError('busy', 'database is unreachable');
      });
      return { status: 'ok' as const };
    });
  },
};
