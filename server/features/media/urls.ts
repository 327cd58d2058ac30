import { idSchema } from '@renolark/contract';
import { ApiError } from '../../platform/api-error';
import type { Queryable } from '../../platform/database';
import type { Settings } from '../../platform/settings';
import { isMediaOwner } from './storage';

export function buildMediaUrl(settings: Settings, mediaId: string): string {
  return `${settings.PUBLIC_URL}/media/${mediaId}`;
}

/** Maps a URL from `POST /media` back to its id. The URL is only looked up, never fetched. */
export async function resolveOwnedMediaId(
  db: Queryable,
  settings: Settings,
  userId: string,
  url: string,
): Promise<string> {
  const mediaId = idSchema.safeParse(url.split('/').at(-1)).data;
  if (mediaId && url === buildMediaUrl(settings, mediaId) && (await isMediaOwner(db, userId, mediaId))) {
    return mediaId;
  }
  throw new ApiError('invalid_image_url', 'image URL must be one that POST /media returned to this user');
}
