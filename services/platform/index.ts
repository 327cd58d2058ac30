import { Platform } from 'react-native';
import { GOOGLE_CLIENT_IDS } from '@/config/environment';
import { storeBillingModule } from '@/modules/store-billing';
import { createAppStoreBilling } from './app-store-billing';
import { requestAppleCredential } from './apple-sign-in';
import { requestGoogleCredential } from './google-sign-in';
import type { PlatformServices } from './types';

const googleClientId = Platform.select(GOOGLE_CLIENT_IDS);

export const platformServices: PlatformServices = {
  billing: storeBillingModule && createAppStoreBilling(storeBillingModule),
  identityProviders: {
    apple: Platform.OS === 'ios' ? requestAppleCredential : undefined,
    google: googleClientId ? (nonce) => requestGoogleCredential(googleClientId, nonce) : undefined,
  },
};
