import {
  IDENTITY_PROVIDERS,
  identityCredentialSchema,
  identityProviderListSchema,
  sessionSchema,
  signInNonceSchema,
} from '@renolark/contract';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import { signInWithIdentity } from './identities';
import { issueNonce } from './nonces';

export function registerIdentityRoutes(api: Api, context: ServerContext): void {
  const { providers, rateLimiter, settings } = context;
  const maxPerHour = settings.SIGN_INS_PER_CLIENT_PER_HOUR;
  const config = { isPublic: true };

  api.get('/auth/providers', { config, schema: { response: { 200: identityProviderListSchema } } }, () => ({
    providers: IDENTITY_PROVIDERS.filter((provider) => providers.identityClients[provider]),
  }));

  api.post('/auth/nonce', { config, schema: { response: { 200: signInNonceSchema } } }, async ({ ip }) => {
    await rateLimiter.consume({ name: 'nonces_per_client', maxPerHour }, ip);
    return { nonce: await issueNonce(context) };
  });

  for (const provider of IDENTITY_PROVIDERS) {
    api.post(
      `/auth/${provider}`,
      { config, schema: { body: identityCredentialSchema, response: { 200: sessionSchema } } },
      async ({ body, ip }) => {
        await rateLimiter.consume({ name: 'identity_tokens_per_client', maxPerHour }, ip);
        return signInWithIdentity(context, provider, body);
      },
    );
  }
}
