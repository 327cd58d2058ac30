import { z } from 'zod';
import { userSchema } from './auth';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const identityProviderListSchema = z.object({ providers: z.array(z.enum(IDENTITY_PROVIDERS)) });

export const signInNonceSchema = z.object({ nonce: z.string() });

export const identityCredentialSchema = z.object({
  identityToken: z.string().min(1).max(10_000),
  /** Apple only. The server trades it for the token that it revokes when the account is deleted. */
  authorizationCode: z.string().min(1).max(1000).optional(),
});
export type IdentityCredential = z.infer<typeof identityCredentialSchema>;

export const accountSchema = userSchema.extend({
  identities: z.array(
    z.object({
      provider: z.enum(IDENTITY_PROVIDERS),
      /** Whether deleting the account also revokes the app's access at the provider. */
      isRevocable: z.boolean(),
    }),
  ),
});
export type Account = z.infer<typeof accountSchema>;
