import { hash, randomBytes } from 'node:crypto';
import type { Session, User } from '@renolark/contract';
import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/auth';
import { addSecondsToNow, type Queryable } from '../../platform/database';

const SESSION_LIFETIME_SECONDS = 90 * 24 * 3600;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function createSession(db: Queryable, user: User): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS),
  });
  return { token, user };
}

export async function revokeSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeAllSessions(db: Queryable, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
