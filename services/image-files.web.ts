import { AppError } from '@/utils/errors';
import { sendRequest } from './http';
import { resolvePrivateImageUrl } from './media-urls';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const objectUrlsByMediaUrl = new Map<string, Promise<string>>();

export async function createFilePart(localUri: string): Promise<Blob> {
  return (await fetch(localUri)).blob();
}

async function fetchObjectUrl(url: string): Promise<string> {
  return URL.createObjectURL(
    (await sendRequest({ url, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS })) as Blob,
  );
}

/** Resolves to an object URL of one of the user's images, which is kept in memory until sign-out. */
export async function downloadImage(mediaUrl: string): Promise<string> {
  const url = resolvePrivateImageUrl(mediaUrl);
  if (!url) throw new AppError('invalid_image_url', `${mediaUrl} is not a media URL`);
  const objectUrl = objectUrlsByMediaUrl.get(mediaUrl) ?? fetchObjectUrl(url);
  objectUrlsByMediaUrl.set(mediaUrl, objectUrl);
  objectUrl.catch(() => objectUrlsByMediaUrl.delete(mediaUrl));
  return objectUrl;
}

export async function cacheUploadedImage(mediaUrl: string, localUri: string): Promise<void> {
  objectUrlsByMediaUrl.set(mediaUrl, Promise.resolve(localUri));
}

export function prefetchImage(mediaUrl: string): void {
  downloadImage(mediaUrl).catch(() => undefined);
}

export async function shareImage(mediaUrl: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await downloadImage(mediaUrl);
  link.download = 'renolark-makeover.jpg';
  link.click();
}

export async function clearImageFiles(): Promise<void> {
  for (const objectUrl of objectUrlsByMediaUrl.values()) objectUrl.then(URL.revokeObjectURL, () => undefined);
  objectUrlsByMediaUrl.clear();
}
