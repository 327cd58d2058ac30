import { z } from 'zod';

export const MAX_UPLOAD_BYTES = 12 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PX = 2048;
export const PHOTO_ASPECT_RATIO = 4 / 3;

export const uploadedImageSchema = z.object({ url: z.string(), width: z.int(), height: z.int() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type MediaSize = z.infer<typeof mediaQuerySchema>['size'];

export function getThumbnailUrl(mediaUrl: string): string {
  return `${mediaUrl}?size=thumbnail`;
}
