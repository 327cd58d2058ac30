import { PHOTO_ASPECT_RATIO, type MediaSize } from '@renolark/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import sharp from 'sharp';
import { pictureRenditions, pictures } from '../../db/schema/catalogue';
import { createNotFoundError } from '../../platform/api-error';
import type { Queryable } from '../../platform/database';
import type { Settings } from '../../platform/settings';

const RENDITION_FORMATS: Record<MediaSize, { width: number; quality: number }> = {
  full: { width: 1024, quality: 85 },
  thumbnail: { width: 480, quality: 75 },
};

/** The public URL of the joined `pictures` row. */
export function selectPictureUrl(settings: Settings): SQL<string> {
  return sql<string>`${settings.PUBLIC_URL}::text || '/pictures/' || ${pictures.contentHash}`;
}

function encodeRendition(source: Buffer, size: MediaSize): Promise<Buffer> {
  const { width, quality } = RENDITION_FORMATS[size];
  return sharp(source)
    .autoOrient()
    .resize(width, Math.round(width / PHOTO_ASPECT_RATIO))
    .webp({ quality })
    .toBuffer();
}

async function createRendition(db: Queryable, contentHash: string, size: MediaSize): Promise<Buffer> {
  const [picture] = await db.select().from(pictures).where(eq(pictures.contentHash, contentHash)).limit(1);
  if (!picture) throw createNotFoundError('picture', contentHash);
  const rendition = { sourceHash: contentHash, contents: await encodeRendition(picture.contents, size) };
  await db
    .insert(pictureRenditions)
    .values({ pictureKey: picture.key, size, ...rendition })
    .onConflictDoUpdate({ target: [pictureRenditions.pictureKey, pictureRenditions.size], set: rendition });
  return rendition.contents;
}

/** Returns the picture as a 4:3 WebP without metadata, which is encoded and stored on the first request. */
export async function loadPictureRendition(
  db: Queryable,
  contentHash: string,
  size: MediaSize,
): Promise<Buffer> {
  const [rendition] = await db
    .select({ contents: pictureRenditions.contents })
    .from(pictureRenditions)
    .innerJoin(pictures, eq(pictures.key, pictureRenditions.pictureKey))
    .where(
      and(
        eq(pictures.contentHash, contentHash),
        eq(pictureRenditions.sourceHash, contentHash),
        eq(pictureRenditions.size, size),
      ),
    );
  return rendition?.contents ?? createRendition(db, contentHash, size);
}
