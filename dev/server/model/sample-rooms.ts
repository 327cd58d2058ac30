import { fileURLToPath } from 'node:url';
import type { RoomType } from '@renolark/contract';
import sharp from 'sharp';
import sampleMaterials from './sample-materials.json' with { type: 'json' };

export type SampleRoom = Exclude<RoomType, 'other'>;
export const SAMPLE_ROOMS: SampleRoom[] = ['bathroom', 'kitchen', 'living_room', 'terrace'];

const CAPTION_MARGIN_PX = 16;
const picturesByRoomAndSize = new Map<string, Promise<string>>();

const resolvePicturePath = (fileName: string): string =>
  fileURLToPath(new URL(`../pictures/${fileName}`, import.meta.url));

export function getPicturePath(room: SampleRoom, state: 'before' | 'after'): string {
  return resolvePicturePath(`${room.replace('_', '-')}-${state}.jpg`);
}

export function getSampleMaterials(room: SampleRoom): object[] {
  const defaults = {
    priceBookKey: 'none',
    surface: 'floor',
    sharePercent: 0,
    quantity: 1,
    unit: 'piece',
    unitPriceMinEur: 0,
    unitPriceMaxEur: 0,
  };
  return sampleMaterials[room].map((material) => ({ ...defaults, ...material }));
}

async function renderCaptionedPicture(room: SampleRoom, size: string): Promise<string> {
  const [width = 0, height = 0] = size.split('x').map(Number);
  const captionPath = resolvePicturePath('caption.png');
  const caption = await sharp(captionPath).metadata();
  const png = await sharp(getPicturePath(room, 'after'))
    .resize(width, height)
    .composite([
      {
        input: captionPath,
        left: width - caption.width - CAPTION_MARGIN_PX,
        top: height - caption.height - CAPTION_MARGIN_PX,
      },
    ])
    .removeAlpha()
    .png({ compressionLevel: 2 })
    .toBuffer();
  return png.toString('base64');
}

/** Returns the room's captioned "after" picture as a base64 PNG of `size` (WIDTHxHEIGHT). */
export function getResultPicture(room: SampleRoom, size: string): Promise<string> {
  const cacheKey = `${room} ${size}`;
  const picture = picturesByRoomAndSize.get(cacheKey) ?? renderCaptionedPicture(room, size);
  picturesByRoomAndSize.set(cacheKey, picture);
  return picture;
}
