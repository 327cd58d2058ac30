import { emailSchema } from '@renolark/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../api-error';
import { PROVIDER_TIMEOUT_MS } from './provider-request';

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  /** Google only: the Workspace domain that manages the account. */
  hd: z.string().optional(),
});

type IdentityClaims = z.infer<typeof claimsSchema>;

interface TokenVerifierOptions {
  keysUrl: string;
  issuer: string | string[];
  audience: string | string[];
}

/** jose caches the provider's keys and reloads them, rate-limited, when a token names an unknown one. */
export function createTokenVerifier({
  keysUrl,
  issuer,
  audience,
}: TokenVerifierOptions): (identityToken: string) => Promise<IdentityClaims> {
  const keySet = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });

  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new ApiError('provider_unavailable', `${keysUrl} returned no key set`);
    });

  return async (identityToken) => {
    try {
      const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['exp'] };
      return claimsSchema.parse((await jwtVerify(identityToken, getKey, options)).payload);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(
        'invalid_identity_token',
        'identityToken has an invalid signature or invalid claims',
      );
    }
  };
}
