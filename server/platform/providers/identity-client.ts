export interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider vouches that the user owns the address. */
  email: string | null;
  nonce: string;
}

/** Every method rejects with `provider_unavailable` when the provider does not answer. */
export interface IdentityClient {
  /** Checks signature, issuer, audience and expiry, and rejects with `invalid_identity_token`. */
  verifyIdentityToken(identityToken: string): Promise<VerifiedIdentity>;
  /** Rejects when `authorizationCode` was not issued for `subject`. */
  fetchRefreshToken?(authorizationCode: string, subject: string): Promise<string>;
  revokeRefreshToken?(refreshToken: string): Promise<void>;
}
