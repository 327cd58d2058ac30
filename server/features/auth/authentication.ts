import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { hashToken } from './sessions';

/** Matches the unexpired session of a prepared query's `tokenHash` placeholder. */
export const IS_CURRENT_SESSION = sql`${sessions.tokenHash} = ${sql.placeholder('tokenHash')} AND ${sessions.expiresAt} > now()`;

/** Without a bearer token, returns a hash that matches no session. */
export function readTokenHash(request: FastifyRequest): string {
  return hashToken(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Authorization header must hold a valid bearer token');
}

/** Rejects requests without a valid token on every route whose `config` does not opt out. */
export function requireAuthentication(api: Api, { db }: ServerContext): void {
  const sessionQuery = db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(IS_CURRENT_SESSION)
    .prepare('find_session');

  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request) => {
    const { isPublic, isHiddenWithoutToken, isAuthenticatedByHandler } = request.routeOptions.config;
    if (request.is404 || isPublic || isAuthenticatedByHandler) return;
    const [session] = await sessionQuery.execute({ tokenHash: readTokenHash(request) });
    if (!session && isHiddenWithoutToken) throw new ApiError('not_found', 'resource does not exist');
    if (!session) throw createUnauthorizedError();
    request.userId = session.userId;
  });
}
