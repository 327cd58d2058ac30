import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { downloadImage } from '@/services/image-files';
import { findLocalCopy, resolvePrivateImageUrl } from '@/services/media-urls';

/** An `<img>` cannot send a bearer token, so a user's image is downloaded first. `url` must not change. */
export function useImageSource(url: string, onDownloadError: () => void): ImageSource | null {
  const directUri = resolvePrivateImageUrl(url) ? findLocalCopy(url) : url;
  const [source, setSource] = useState<ImageSource | null>(directUri ? { uri: directUri } : null);
  const handleError = useEffectEvent(onDownloadError);
  useEffect(() => {
    if (directUri) return;

    downloadImage(url).then(
      (uri) => setSource({ uri }),
      () => handleError(),
    );
  }, [url, directUri]);
  return source;
}
