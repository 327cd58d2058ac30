import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { ModelError } from './model-error';

export interface ModelEndpoint {
  /** Server address without the `/v1` suffix. */
  url: string;
  model?: string;
  apiKey?: string;
}

interface ModelRequest<Result> {
  endpoint: ModelEndpoint;
  path: string;
  /** A string is sent as JSON. */
  body: FormData | string;
  signal: AbortSignal;
  readResponse(response: Response): Promise<Result>;
}

const RETRYABLE_STATUSES = [429, 503];
const MAX_ATTEMPTS = 8;
const INITIAL_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 8000;

export function parseModelJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const fieldPaths = error instanceof z.ZodError ? error.issues.map(({ path }) => path.join('.')) : null;
    const reason = fieldPaths ? `has invalid fields: ${fieldPaths.join(', ')}` : 'is not JSON';
    throw new ModelError('model_error', `model response ${reason}`);
  }
}

/** POSTs to a model server. Retries connection errors, 429 and 503 until `signal` aborts. */
export async function sendModelRequest<Result>(request: ModelRequest<Result>): Promise<Result> {
  const { endpoint, path, body, signal, readResponse } = request;
  const headers = new Headers();
  if (endpoint.apiKey) headers.set('authorization', `Bearer ${endpoint.apiKey}`);
  if (typeof body === 'string') headers.set('content-type', 'application/json');
  // Without `redirect` and `window`, fetch retains a second copy of the body for a possible redirect.
  const options: RequestInit = { method: 'POST', headers, body, signal, redirect: 'error', window: null };

  for (let attempt = 1; ; attempt += 1) {
    let delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attempt - 1), MAX_BACKOFF_MS);
    try {
      const response = await fetch(endpoint.url + path, options);
      if (response.ok) return await readResponse(response);
      const errorBody = await response.text();
      if (!RETRYABLE_STATUSES.includes(response.status)) {
        const code = errorBody.includes('"moderation_blocked"') ? 'refused_content' : 'model_error';
        throw new ModelError(code, `${path} returned HTTP ${response.status}`);
      }
      delayMs = Math.max(delayMs, Number(response.headers.get('retry-after')) * 1000 || 0);
    } catch (error) {
      // fetch reports a refused or dropped connection as a TypeError.
      if (!(error instanceof TypeError)) throw error;
    }
    if (attempt === MAX_ATTEMPTS) {
      throw new ModelError('model_error', `${path} was unavailable in ${MAX_ATTEMPTS} attempts`);
    }
    await sleep(delayMs, undefined, { signal });
  }
}
