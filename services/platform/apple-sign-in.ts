import { identityCredentialSchema, type IdentityCredential } from '@renolark/contract';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AppError } from '@/utils/errors';

export async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    // The module passes the nonce on unhashed, so the token's claim equals it.
    return identityCredentialSchema.parse(
      await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] }),
    );
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw new AppError('invalid_identity_token', `Apple sign-in failed: ${String(error)}`);
  }
}
