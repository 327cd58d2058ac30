import { lt, sql } from 'drizzle-orm';
import { otpCodes, sessions } from '../../db/schema/auth';
import { rateLimits } from '../../db/schema/platform';
import type { Feature } from '../../platform/feature';
import { registerAuthRoutes } from './routes';

export {
  createUnauthorizedError,
  IS_CURRENT_SESSION,
  readTokenHash,
  requireAuthentication,
} from './authentication';
export { createSession, revokeAllSessions } from './sessions';
export { findOrCreateUser, lockUser, lockUserOrThrow } from './users';

export const authFeature: Feature = {
  registerRoutes: registerAuthRoutes,
  async runMaintenance({ db }) {
    await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
    await db.delete(otpCodes).where(lt(otpCodes.expiresAt, sql`now()`));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
