import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { sendProviderRequest } from '../provider-request';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface ServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
}

/** Returns a function that resolves to an access token for the Play API, cached until shortly before it expires. */
export function createAccessTokenSource(
  { clientEmail, privateKey }: ServiceAccount,
  tokenUrl: string,
): () => Promise<string> {
  let cachedToken = { value: '', expiresAtMs: 0 };
  return async () => {
    if (Date.now() < cachedToken.expiresAtMs) return cachedToken.value;
    const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = tokenResponseSchema.parse(
      await sendProviderRequest(tokenUrl, {
        method: 'POST',
        body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
        outageCode: 'store_unavailable',
      }),
    );
    const lifetimeMs = (response.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
    cachedToken = { value: response.access_token, expiresAtMs: Date.now() + lifetimeMs };
    return cachedToken.value;
  };
}
