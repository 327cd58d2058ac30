import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { hashToken } from './sessions';

function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Authorization header must hold a valid bearer token');
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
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
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const [session] = await sessionQuery.execute({ tokenHash: hashToken(readBearerToken(request)) });
    if (!session) throw createUnauthorizedError();
    request.userId = session.userId;
  });
}
