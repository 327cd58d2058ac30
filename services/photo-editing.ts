import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { CropRectangle } from '@/utils/crop';
import { AppError } from '@/utils/errors';
import type { LocalImage } from '@/utils/local-image';
import { downloadImage } from './image-files';
import { uploadImage } from './media';

/** Wider than any model's input; more pixels would only lengthen the upload. */
const MAX_UPLOAD_WIDTH_PX = 1536;

/** Replaces an image that the device cannot decode with the JPEG that the server makes of it. */
export async function ensureDecodable(image: LocalImage): Promise<LocalImage> {
  if (image.width > 0) return image;
  const { url, width, height } = await uploadImage(image.uri);
  return { uri: await downloadImage(url), width, height };
}

/** Resolves to the local URI of a JPEG that is at most `MAX_UPLOAD_WIDTH_PX` wide. */
export async function cropImage(uri: string, rectangle: CropRectangle): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(uri).crop(rectangle);
    if (rectangle.width > MAX_UPLOAD_WIDTH_PX) context.resize({ width: MAX_UPLOAD_WIDTH_PX });
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch (error) {
    throw new AppError('corrupt_image', `crop failed: ${String(error)}`);
  }
}
