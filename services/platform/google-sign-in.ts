import { identityCredentialSchema, type IdentityCredential } from '@renolark/contract';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { GOOGLE_REDIRECT_URI } from '@/config/environment';
import { AppError } from '@/utils/errors';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE in the system browser. */
export async function requestGoogleCredential(
  clientId: string,
  nonce: string,
): Promise<IdentityCredential | null> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  // Google reports the Cancel button of its own page as access_denied.
  if (!('params' in result) || result.params.error === 'access_denied') return null;
  const { code } = result.params;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new AppError('invalid_identity_token', `Google authorization failed: ${result.error?.code}`);
  }
  try {
    const extraParams = { code_verifier: request.codeVerifier };
    const { idToken } = await exchangeCodeAsync({ ...client, code, extraParams }, GOOGLE_ENDPOINTS);
    return identityCredentialSchema.parse({ identityToken: idToken });
  } catch (error) {
    throw new AppError('provider_unavailable', `Google code exchange failed: ${String(error)}`);
  }
}
