import { hkdfSync } from 'node:crypto';
import { IDENTITY_PROVIDERS } from '@renolark/contract';
import type { TaskList } from 'graphile-worker';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { Transaction } from '../../platform/database';
import type { IdentityClient } from '../../platform/providers/identity-client';
import { enqueueTask } from '../../platform/task-queue';

const REVOKE_TOKEN_TASK = 'revoke_refresh_token';

const revocationSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  encryptedRefreshToken: z.string(),
});

function deriveEncryptionKey(secretKey: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secretKey, '', 'refresh token encryption', 32));
}

/** Resolves to undefined when the exchange fails: the token is needed only for revocation, not to sign in. */
export async function fetchEncryptedRefreshToken(
  { settings, logger }: ServerContext,
  client: IdentityClient,
  authorizationCode: string | undefined,
  subject: string,
): Promise<string | undefined> {
  if (!authorizationCode || !client.fetchRefreshToken) return undefined;
  try {
    const refreshToken = await client.fetchRefreshToken(authorizationCode, subject);
    return await new CompactEncrypt(Buffer.from(refreshToken))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(deriveEncryptionKey(settings.SECRET_KEY));
  } catch (err) {
    logger.warn({ err }, 'authorization code exchange failed');
    return undefined;
  }
}

export function enqueueRevocation(
  tx: Transaction,
  revocation: z.infer<typeof revocationSchema>,
): Promise<void> {
  return enqueueTask(tx, REVOKE_TOKEN_TASK, revocation);
}

export function createRevocationTask({ settings, providers }: ServerContext): TaskList {
  return {
    async [REVOKE_TOKEN_TASK](payload) {
      const { provider, encryptedRefreshToken } = revocationSchema.parse(payload);
      const client = providers.identityClients[provider];
      if (!client) throw new Error(`provider ${provider} is not configured for the worker`);
      const { plaintext } = await compactDecrypt(
        encryptedRefreshToken,
        deriveEncryptionKey(settings.SECRET_KEY),
      );
      await client.revokeRefreshToken?.(new TextDecoder().decode(plaintext));
    },
  };
}
