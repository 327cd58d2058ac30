import type { Account, IdentityCredential, IdentityProvider, Session, User } from '@renolark/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../db/schema/auth';
import { identities } from '../../db/schema/identity';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database';
import type { VerifiedIdentity } from '../../platform/providers/identity-client';
import { createSession, findOrCreateUser, lockUser } from '../auth';
import { consumeNonce } from './nonces';
import { enqueueRevocation, fetchEncryptedRefreshToken } from './refresh-tokens';

const USER_COLUMNS = { id: users.id, email: users.email };

/** Returns the identity's user, else the user with its verified address, else a new user. */
async function resolveUser(
  tx: Transaction,
  provider: IdentityProvider,
  { subject, email }: VerifiedIdentity,
): Promise<User> {
  // Serialises first sign-ins, which would otherwise create one user each.
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  const [linkedUser] = await tx
    .select(USER_COLUMNS)
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (linkedUser && (await lockUser(tx, linkedUser.id))) return linkedUser;
  if (email) return findOrCreateUser(tx, email);
  return getOnlyRow(await tx.insert(users).values({ email: null }).returning(USER_COLUMNS));
}

export async function signInWithIdentity(
  context: ServerContext,
  provider: IdentityProvider,
  { identityToken, authorizationCode }: IdentityCredential,
): Promise<Session> {
  const client = context.providers.identityClients[provider];
  if (!client) throw new ApiError('invalid_identity_token', `provider ${provider} is not configured`);
  const identity = await client.verifyIdentityToken(identityToken);
  const { subject, nonce } = identity;
  await consumeNonce(context, nonce);
  const encryptedRefreshToken = await fetchEncryptedRefreshToken(context, client, authorizationCode, subject);

  return context.db.transaction(async (tx) => {
    const user = await resolveUser(tx, provider, identity);
    // An undefined encryptedRefreshToken leaves the stored one unchanged.
    const link = { userId: user.id, encryptedRefreshToken };
    await tx
      .insert(identities)
      .values({ provider, subject, ...link })
      .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: link });
    return createSession(tx, user);
  });
}

export function listIdentities(db: Queryable, userId: string): Promise<Account['identities']> {
  return db
    .select({
      provider: identities.provider,
      isRevocable: isNotNull(identities.encryptedRefreshToken).mapWith(Boolean),
    })
    .from(identities)
    .where(eq(identities.userId, userId))
    .orderBy(identities.provider);
}

/** Frees the user's identities for a new account, and enqueues the revocation of their refresh tokens. */
export async function unlinkIdentities(tx: Transaction, userId: string): Promise<void> {
  const unlinked = await tx.delete(identities).where(eq(identities.userId, userId)).returning();
  for (const { provider, encryptedRefreshToken } of unlinked) {
    if (encryptedRefreshToken) await enqueueRevocation(tx, { provider, encryptedRefreshToken });
  }
}
