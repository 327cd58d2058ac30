import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { ProviderEndpoints } from '../endpoints';
import type { IdentityClient } from '../identity-client';
import { createTokenVerifier } from '../identity-token';
import { sendProviderRequest } from '../provider-request';

const APPLE_ISSUER = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

interface AppleSignInOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function createAppleIdentityClient(
  { bundleId, teamId, keyId, privateKey }: AppleSignInOptions,
  { appleSignInUrl }: ProviderEndpoints,
): IdentityClient {
  const verifyToken = createTokenVerifier({
    keysUrl: `${appleSignInUrl}/auth/keys`,
    issuer: APPLE_ISSUER,
    audience: bundleId,
  });

  async function postForm(path: string, fields: Record<string, string>): Promise<unknown> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    return sendProviderRequest(appleSignInUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      outageCode: 'provider_unavailable',
    });
  }

  return {
    async verifyIdentityToken(identityToken) {
      const claims = await verifyToken(identityToken);
      return { subject: claims.sub, nonce: claims.nonce, email: claims.email_verified ? claims.email : null };
    },
    async fetchRefreshToken(authorizationCode, subject) {
      const tokens = tokenResponseSchema.parse(
        await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode }),
      );
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new ApiError('invalid_identity_token', 'authorizationCode was issued for another subject');
      }
      return tokens.refresh_token;
    },
    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
