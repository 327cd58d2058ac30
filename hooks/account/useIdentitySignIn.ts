import { IDENTITY_PROVIDERS, type IdentityProvider } from '@renolark/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { fetchIdentityProviders, requestSignInNonce, verifyIdentityCredential } from '@/services/auth';
import { startSession } from '@/stores/session';
import { usePlatformServices } from '../usePlatformServices';

/** The providers that both the device and the server support. Until the server answers, it is assumed to support all. */
export function useIdentityProviders(): IdentityProvider[] {
  const { identityProviders } = usePlatformServices();
  const { data: serverProviders = IDENTITY_PROVIDERS } = useQuery({
    queryKey: ['identity-providers'],
    queryFn: fetchIdentityProviders,
    persister: undefined,
  });
  return serverProviders.filter((provider) => identityProviders[provider]);
}

export function useIdentitySignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { identityProviders } = usePlatformServices();
  return useMutation({
    async mutationFn(provider) {
      const credential = await identityProviders[provider]?.(await requestSignInNonce());
      if (credential) await startSession(await verifyIdentityCredential(provider, credential));
    },
  });
}
