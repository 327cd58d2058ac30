/** Apple's and Google's addresses and trust anchor. No setting can change them. */
export const PRODUCTION_ENDPOINTS = {
  /** SHA-256 of the certificate "Apple Root CA - G3". */
  appleRootFingerprint: '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  appStoreUrl: 'https://api.storekit.apple.com',
  appStoreSandboxUrl: 'https://api.storekit-sandbox.apple.com',
  appleSignInUrl: 'https://appleid.apple.com',
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  googleTokenUrl: 'https://oauth2.googleapis.com/token',
  playStoreUrl: 'https://androidpublisher.googleapis.com',
};

export type ProviderEndpoints = typeof PRODUCTION_ENDPOINTS;
