import { sessionSchema, type Session } from '@renolark/contract';
import { fetchJson, sendRequest } from './http';

export async function requestOtpCode(email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/otp/request', data: { email } });
}

export function verifyOtpCode(email: string, code: string): Promise<Session> {
  return fetchJson(sessionSchema, { method: 'POST', url: '/auth/otp/verify', data: { email, code } });
}

export async function revokeToken(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/sign-out', data: {} });
}
