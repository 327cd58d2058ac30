import {
  identityProviderListSchema,
  sessionSchema,
  signInNonceSchema,
  type IdentityCredential,
  type IdentityProvider,
  type Session,
} from '@renolark/contract';
import { fetchJson, sendRequest } from './http';

export async function requestOtpCode(email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/otp/request', data: { email } });
}

export function verifyOtpCode(email: string, code: string): Promise<Session> {
  return fetchJson(sessionSchema, { method: 'POST', url: '/auth/otp/verify', data: { email, code } });
}

export async function fetchIdentityProviders(): Promise<IdentityProvider[]> {
  return (await fetchJson(identityProviderListSchema, { url: '/auth/providers' })).providers;
}

export async function requestSignInNonce(): Promise<string> {
  return (await fetchJson(signInNonceSchema, { method: 'POST', url: '/auth/nonce', data: {} })).nonce;
}

export function verifyIdentityCredential(
  provider: IdentityProvider,
  credential: IdentityCredential,
): Promise<Session> {
  return fetchJson(sessionSchema, { method: 'POST', url: `/auth/${provider}`, data: credential });
}

export async function revokeToken(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/sign-out', data: {} });
}
