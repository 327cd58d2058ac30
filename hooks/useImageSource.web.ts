import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { downloadImage } from '@/services/image-files';
import { resolvePrivateImageUrl } from '@/services/media-urls';

/** An `<img>` cannot send a bearer token, so a user's image is downloaded first. `url` must not change. */
export function useImageSource(url: string, onDownloadError: () => void): ImageSource | null {
  const isPrivate = resolvePrivateImageUrl(url) !== null;
  const [source, setSource] = useState<ImageSource | null>(isPrivate ? null : { uri: url });
  const handleError = useEffectEvent(onDownloadError);
  useEffect(() => {
    if (isPrivate)
      downloadImage(url).then(
        (uri) => setSource({ uri }),
        () => handleError(),
      );
  }, [url, isPrivate]);
  return source;
}
