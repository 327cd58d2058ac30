/** Apple's and Google's addresses and trust anchor. No setting can change them. */
export const PRODUCTION_ENDPOINTS = {
  /** SHA-256 of the public key (SPKI) of "Apple Root CA - G3", which also matches a reissued certificate. */
  appleRootKeyHash: '9b219d0fbff36a5fb32090571906bceea68617c833a3f61b81e962a8e64db8af',
  appStoreUrl: 'https://api.storekit.apple.com',
  appStoreSandboxUrl: 'https://api.storekit-sandbox.apple.com',
  appleSignInUrl: 'https://appleid.apple.com',
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  googleTokenUrl: 'https://oauth2.googleapis.com/token',
  playStoreUrl: 'https://androidpublisher.googleapis.com',
};

export type ProviderEndpoints = typeof PRODUCTION_ENDPOINTS;
