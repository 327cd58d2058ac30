import type { IdentityProvider, StoreProvider } from '@renolark/contract';
import type { Settings } from '../settings';
import { createAppStoreClient } from './apple/app-store';
import { createAppleIdentityClient } from './apple/sign-in';
import { PRODUCTION_ENDPOINTS, type ProviderEndpoints } from './endpoints';
import { createPlayStoreClient } from './google/play-store';
import { createGoogleIdentityClient } from './google/sign-in';
import type { IdentityClient } from './identity-client';
import type { StoreClient } from './store-client';

/** The adapters for Apple and Google. A provider without an adapter grants nothing. */
export interface Providers {
  storeClients: Partial<Record<StoreProvider, StoreClient>>;
  identityClients: Partial<Record<IdentityProvider, IdentityClient>>;
}

function configureAppStore(settings: Settings, endpoints: ProviderEndpoints): StoreClient | undefined {
  const {
    APP_BUNDLE_ID: bundleId,
    APP_STORE_APP_ID: appId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKey,
    ALLOW_TEST_PURCHASES: allowsTestPurchases,
  } = settings;
  if (!appId || !issuerId || !keyId || !privateKey) return undefined;
  return createAppStoreClient(
    { bundleId, appId, issuerId, keyId, privateKey, allowsTestPurchases },
    endpoints,
  );
}

function configurePlayStore(settings: Settings, endpoints: ProviderEndpoints): StoreClient | undefined {
  const {
    APP_BUNDLE_ID: packageName,
    PLAY_STORE_CLIENT_EMAIL: clientEmail,
    PLAY_STORE_PRIVATE_KEY: privateKey,
    ALLOW_TEST_PURCHASES: allowsTestPurchases,
  } = settings;
  if (!clientEmail || !privateKey) return undefined;
  return createPlayStoreClient({ packageName, clientEmail, privateKey, allowsTestPurchases }, endpoints);
}

function configureAppleSignIn(settings: Settings, endpoints: ProviderEndpoints): IdentityClient | undefined {
  const {
    APP_BUNDLE_ID: bundleId,
    APPLE_SIGN_IN_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
  } = settings;
  if (!teamId || !keyId || !privateKey) return undefined;
  return createAppleIdentityClient({ bundleId, teamId, keyId, privateKey }, endpoints);
}

export function createProviders(
  settings: Settings,
  endpoints: ProviderEndpoints = PRODUCTION_ENDPOINTS,
): Providers {
  return {
    storeClients: {
      app_store: configureAppStore(settings, endpoints),
      play_store: configurePlayStore(settings, endpoints),
    },
    identityClients: {
      apple: configureAppleSignIn(settings, endpoints),
      google: settings.GOOGLE_CLIENT_IDS && createGoogleIdentityClient(settings.GOOGLE_CLIENT_IDS, endpoints),
    },
  };
}
