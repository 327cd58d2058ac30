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
  try {
    const response = await client.request({
      ...config,
      headers: { ...getAuthorizationHeaders(), ...config.headers },
    });
    const serverTimeMs = Number(response.headers['server-time']);
    if (serverTimeMs) recordServerTime(serverTimeMs);
    return response.data;
  } catch (error) {
    const appError = convertToAppError(error);
    // A late 401 for an earlier token must not end the current session.
    if (appError.code === 'unauthorized' && requestCredentials === credentials) credentials?.onUnauthorized();
    throw appError;
  }
}

export async function fetchJson<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
  return schema.parse(await sendRequest(config));
}
