import { ApiError } from '../api-error';

export const PROVIDER_TIMEOUT_MS = 5000;

interface ProviderRequest extends RequestInit {
  outageCode: 'store_unavailable' | 'provider_unavailable';
  /** Error statuses that are an answer about the resource, not an outage. */
  notFoundStatuses?: number[];
}

/**
 * Resolves to the JSON body (`{}` when it is empty), or to null for one of `notFoundStatuses`.
 * The error names only the host, because a URL's path can hold a purchase token.
 */
export async function sendProviderRequest(
  url: string,
  { outageCode, notFoundStatuses = [], ...init }: ProviderRequest,
): Promise<unknown> {
  const { host } = new URL(url);
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
    const body = await response.text();
    if (response.ok) return JSON.parse(body || '{}');
    if (notFoundStatuses.includes(response.status)) return null;
    throw new ApiError(outageCode, `${host} returned HTTP ${response.status}`);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(outageCode, `${host} sent no valid response`);
  }
}
