import type { ImageSource } from 'expo-image';
import { getAuthorizationHeaders } from '@/services/http';
import { resolvePrivateImageUrl } from '@/services/media-urls';

/** `_onDownloadError` is for the web version; here the image view downloads the file and reports errors. */
export function useImageSource(url: string, _onDownloadError: () => void): ImageSource | null {
  const privateUrl = resolvePrivateImageUrl(url);
  return privateUrl ? { uri: privateUrl, cacheKey: url, headers: getAuthorizationHeaders() } : { uri: url };
}
