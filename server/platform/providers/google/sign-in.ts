import type { ProviderEndpoints } from '../endpoints';
import type { IdentityClient } from '../identity-client';
import { createTokenVerifier } from '../identity-token';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const GMAIL_ADDRESS_PATTERN = /@(gmail|googlemail)\.com$/;

export function createGoogleIdentityClient(
  clientIds: string[],
  { googleKeysUrl }: ProviderEndpoints,
): IdentityClient {
  const verifyToken = createTokenVerifier({
    keysUrl: googleKeysUrl,
    issuer: GOOGLE_ISSUERS,
    audience: clientIds,
  });
  return {
    async verifyIdentityToken(identityToken) {
      const claims = await verifyToken(identityToken);
      // For a mailbox elsewhere, email_verified means only that the user owned it at some time.
      const isHostedByGoogle = Boolean(claims.hd) || GMAIL_ADDRESS_PATTERN.test(claims.email ?? '');
      const email = claims.email_verified && isHostedByGoogle ? claims.email : null;
      return { subject: claims.sub, nonce: claims.nonce, email };
    },
  };
}
