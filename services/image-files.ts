import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { AppError } from '@/utils/errors';
import { getAuthorizationHeaders } from './http';
import { resolvePrivateImageUrl } from './media-urls';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** The cache directories into which this module and the Expo modules write users' images and printouts. */
const USER_CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'Camera',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** The name and type are constant: a picked asset may have neither, and the server judges the content. */
export async function createFilePart(localUri: string): Promise<Blob> {
  if (!new File(localUri).exists) throw new AppError('corrupt_image', `${localUri} does not exist`);
  // React Native's FormData streams a file that is described by this object.
  return { uri: localUri, name: 'photo', type: 'application/octet-stream' } as unknown as Blob;
}

/** Resolves to a local URI of one of the user's images. */
export async function downloadImage(mediaUrl: string): Promise<string> {
  const url = resolvePrivateImageUrl(mediaUrl);
  if (!url) throw new AppError('invalid_image_url', `${mediaUrl} is not a media URL`);
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const destination = new File(directory, `renolark-${url.slice(-12)}.jpg`);
  try {
    return (
      await File.downloadFileAsync(url, destination, { headers: getAuthorizationHeaders(), idempotent: true })
    ).uri;
  } catch (error) {
    throw new AppError('network', `download failed: ${String(error)}`);
  }
}

/** Stores the file that `mediaUrl` was uploaded from. If that fails, the image is downloaded when shown. */
export async function cacheUploadedImage(mediaUrl: string, localUri: string): Promise<void> {
  await Image.writeToCacheAsync(localUri, mediaUrl).catch(() => undefined);
}

/** Starts downloading one of the user's images into the cache. A failure is left to the image view. */
export function prefetchImage(mediaUrl: string): void {
  const url = resolvePrivateImageUrl(mediaUrl);
  if (url) void Image.prefetch(url, { cachePolicy: 'disk', headers: getAuthorizationHeaders() });
}

export async function shareImage(mediaUrl: string): Promise<void> {
  await shareAsync(await downloadImage(mediaUrl), { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}

export async function clearImageFiles(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of USER_CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
