import type { MediaSize } from '@renolark/contract';
import { and, eq } from 'drizzle-orm';
import { media } from '../../db/schema/media';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getOnlyRow, type Queryable } from '../../platform/database';
import type { FileStore } from '../../platform/files/file-store';
import type { EncodedImage } from '../../platform/images/encode';
import { lockUserOrThrow } from '../auth';

const MEDIA_SIZES: MediaSize[] = ['full', 'thumbnail'];

const getFileKey = (mediaId: string, size: MediaSize): string => `${mediaId}-${size}.jpg`;

export async function isMediaOwner(db: Queryable, userId: string, mediaId: string): Promise<boolean> {
  return (await db.$count(media, and(eq(media.id, mediaId), eq(media.userId, userId)))) > 0;
}

export async function deleteImageFiles(files: FileStore, mediaId: string): Promise<void> {
  await Promise.all(MEDIA_SIZES.map((size) => files.delete(getFileKey(mediaId, size))));
}

/** Commits the row before writing the files, so that a crash leaves no file that cleanup cannot find. */
export async function storeImage(
  { db, files }: ServerContext,
  userId: string,
  image: EncodedImage,
): Promise<string> {
  const { id } = await db.transaction(async (tx) => {
    await lockUserOrThrow(tx, userId);
    return getOnlyRow(await tx.insert(media).values({ userId }).returning({ id: media.id }));
  });
  await Promise.all(MEDIA_SIZES.map((size) => files.put(getFileKey(id, size), image[size])));
  if (!(await isMediaOwner(db, userId, id))) {
    await deleteImageFiles(files, id);
    throw new ApiError('unauthorized', 'account was deleted while the image was written');
  }
  return id;
}

export async function readImage(files: FileStore, mediaId: string, size: MediaSize): Promise<Buffer> {
  const contents = await files.get(getFileKey(mediaId, size));
  if (!contents) throw createNotFoundError('media', mediaId);
  return contents;
}
