import { API_URL } from '@/config/environment';

/**
 * Returns the address of a user's image on this app's API, or null for any other URL.
 * Rebuilding the address ensures that the bearer token is never sent to another host.
 */
export function resolvePrivateImageUrl(url: string): string | null {
  const mediaPath = /^https?:.*(\/media\/[0-9a-f-]{36}(?:\?size=\w+)?)$/.exec(url)?.[1];
  return mediaPath ? API_URL + mediaPath : null;
}
