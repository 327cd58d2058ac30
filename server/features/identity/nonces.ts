import { randomBytes } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInNonces } from '../../db/schema/identity';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { addSecondsToNow } from '../../platform/database';
import { computeHmac } from '../../platform/hashing';

const NONCE_LIFETIME_SECONDS = 15 * 60;

export async function issueNonce({ db, settings }: ServerContext): Promise<string> {
  const nonce = randomBytes(32).toString('base64url');
  await db.insert(signInNonces).values({
    nonceHash: computeHmac(settings.SECRET_KEY, nonce),
    expiresAt: addSecondsToNow(NONCE_LIFETIME_SECONDS),
  });
  return nonce;
}

export async function consumeNonce({ db, settings }: ServerContext, nonce: string): Promise<void> {
  const nonceHash = computeHmac(settings.SECRET_KEY, nonce);
  const { rowCount } = await db
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonceHash, nonceHash), gt(signInNonces.expiresAt, sql`now()`)));
  if (rowCount === 0) {
    throw new ApiError('invalid_identity_token', 'nonce is expired, already used or was never issued');
  }
}

export async function deleteExpiredNonces({ db }: ServerContext): Promise<void> {
  await db.delete(signInNonces).where(lt(signInNonces.expiresAt, sql`now()`));
}
