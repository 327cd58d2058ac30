import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { hashToken } from './sessions';

/** Returns an empty string when the request has no bearer token. */
export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Rejects requests without a valid token on every route that does not set `config.isPublic`. */
export function requireAuthentication(api: Api, { db }: ServerContext): void {
  const sessionQuery = db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('find_session');

  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request) => {
    const { isPublic, isHiddenWithoutToken } = request.routeOptions.config;
    if (request.is404 || isPublic) return;
    const [session] = await sessionQuery.execute({ tokenHash: hashToken(readBearerToken(request)) });
    if (!session && isHiddenWithoutToken) throw new ApiError('not_found', 'resource does not exist');
    if (!session) throw new ApiError('unauthorized', 'Authorization header must hold a valid bearer token');
    request.userId = session.userId;
  });
}
