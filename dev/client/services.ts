import type { IdentityProvider } from '@renolark/contract';
import type { PlatformServices, RequestCredential } from '@/services/platform/types';
import type { DevIdentity } from '../shared/identity-token';
import { devBilling } from './billing';

/** Signs in at once, as apple@renolark.test or google@renolark.test. */
function createDevSignIn(provider: IdentityProvider): RequestCredential {
  return async (nonce) => {
    const identity: DevIdentity = { subject: `dev-${provider}`, email: `${provider}@renolark.test`, nonce };
    return { identityToken: JSON.stringify(identity) };
  };
}

export const devServices: PlatformServices = {
  billing: devBilling,
  identityProviders: { apple: createDevSignIn('apple'), google: createDevSignIn('google') },
};
