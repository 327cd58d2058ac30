import { z } from 'zod';
import { createProviders } from '../../../server/platform/providers';
import { parseSettings } from '../../../server/platform/settings';
import { providerFields } from '../../../server/platform/settings/provider-fields';
import { createApiClient } from '../api-client';
import { startMockAppStore } from './mock-app-store';
import { startMockPlayStore } from './mock-play-store';
import { startMockSignIn } from './mock-sign-in';

/** Starts loopback mocks of Apple's and Google's servers. */
export async function startProviderMocks() {
  const mocks = await Promise.all([startMockAppStore(), startMockPlayStore(), startMockSignIn()]);
  const [appStore, playStore, signIn] = mocks;
  const mergeField = (name) => Object.assign({}, ...mocks.map((mock) => mock[name]));
  return {
    appStore,
    playStore,
    signIn,
    /** Returns the production adapters, with every address pointing at the mocks. */
    createProviders: (overrides = {}) =>
      createProviders(
        parseSettings(z.object(providerFields), { ...mergeField('environment'), ...overrides }),
        mergeField('endpoints'),
      ),
    /** Signs in to `stack` as the app does. Returns the response, with an API client as `user` on success. */
    async signInWith(stack, provider, claims = {}, credentialFields = {}) {
      const { nonce } = (await stack.anonymous.post('/auth/nonce')).body;
      const { credential, refreshToken } = await signIn.issueCredential(provider, { nonce, ...claims });
      const { status, body } = await stack.anonymous.post(`/auth/${provider}`, {
        ...credential,
        ...credentialFields,
      });
      const user = body.token && { ...createApiClient(stack.url, body.token), ...body.user };
      return { status, body, user, credential, refreshToken };
    },
    endOutages: () => mocks.forEach((mock) => (mock.isDown = false)),
    stop: () => Promise.all(mocks.map((mock) => mock.stop())),
  };
}
