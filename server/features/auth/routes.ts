import { otpRequestSchema, otpVerifySchema, sessionSchema } from '@renolark/contract';
import type { ServerContext } from '../../platform/context';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import type { RateLimit } from '../../platform/rate-limiter';
import { readTokenHash } from './authentication';
import { consumeOtpCode, sendOtpCode } from './otp';
import { createSession, revokeSession } from './sessions';
import { findOrCreateUser } from './users';

const CODES_PER_ADDRESS: RateLimit = { name: 'codes_per_address', maxPerHour: 6 };

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  const { db, rateLimiter, settings } = context;
  const maxPerHour = settings.SIGN_INS_PER_CLIENT_PER_HOUR;

  api.post(
    '/auth/otp/request',
    { config: { isPublic: true }, schema: { body: otpRequestSchema, response: NO_CONTENT_RESPONSE } },
    async ({ body, ip }, reply) => {
      await rateLimiter.consume({ name: 'codes_per_client', maxPerHour }, ip);
      await rateLimiter.consume(CODES_PER_ADDRESS, body.email);
      await sendOtpCode(context, body.email);
      reply.status(204);
    },
  );

  api.post(
    '/auth/otp/verify',
    { config: { isPublic: true }, schema: { body: otpVerifySchema, response: { 200: sessionSchema } } },
    async ({ body, ip }) => {
      await rateLimiter.consume({ name: 'code_attempts_per_client', maxPerHour: maxPerHour * 2 }, ip);
      await consumeOtpCode(context, body.email, body.code);
      return createSession(db, await findOrCreateUser(db, body.email));
    },
  );

  api.post('/auth/sign-out', { schema: { response: NO_CONTENT_RESPONSE } }, async (request, reply) => {
    await revokeSession(db, readTokenHash(request));
    reply.status(204);
  });
}
