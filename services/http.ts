import { errorSchema } from '@renolark/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { API_URL } from '@/config/environment';
import { AppError } from '@/utils/errors';
import { recordServerTime } from './server-clock';

interface Credentials {
  token: string;
  onUnauthorized(): void;
}

const DEFAULT_TIMEOUT_MS = 12_000;

const client = create({ baseURL: API_URL, timeout: DEFAULT_TIMEOUT_MS });
let credentials: Credentials | null = null;

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

function convertToAppError(error: unknown): AppError {
  if (!isAxiosError(error) || !error.response)
    return new AppError('network', `request failed: ${String(error)}`);
  const body = errorSchema.safeParse(error.response.data).data;
  return new AppError(body?.code ?? 'internal_error', body?.message ?? `HTTP ${error.response.status}`);
}

/** Resolves to the unparsed response body, and rejects with an `AppError`. */
export async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
  const requestCredentials = credentials;
  const headers = { ...getAuthorizationHeaders(), ...config.headers };
  const response = await client.request({ ...config, headers }).catch(convertToAppError);
  // A response for an earlier session must neither be cached nor end the current session.
  if (requestCredentials && requestCredentials.token !== credentials?.token) {
    throw new AppError('unauthorized', 'session ended while the request was in flight');
  }
  if (response instanceof AppError) {
    if (response.code === 'unauthorized') credentials?.onUnauthorized();
    throw response;
  }
  const serverTimeMs = Number(response.headers['server-time']);
  if (serverTimeMs) recordServerTime(serverTimeMs);
  return response.data;
}

export async function fetchJson<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
  return schema.parse(await sendRequest(config));
}
