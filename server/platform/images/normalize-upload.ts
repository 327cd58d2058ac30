import { MAX_IMAGE_EDGE_PX } from '@renolark/contract';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../api-error';
import { encodeImage, type EncodedImage } from './encode';
import { convertHeicToJpeg } from './heic';

const MAX_MEGAPIXELS = 65;
/** A baseline JPEG is downscaled while it is decoded, so its memory use stays low. */
const MAX_BASELINE_JPEG_MEGAPIXELS = 210;
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1))/s;

function createUnsupportedError(): ApiError {
  return new ApiError('unsupported_image', 'file must be a JPEG, PNG or HEIC image');
}

function validateMetadata({ format, compression, isProgressive, width, height }: Metadata): void {
  if (format === 'heif' && compression !== 'hevc') throw createUnsupportedError();
  const maxMegapixels = format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * 1e6) {
    throw new ApiError(
      'too_many_pixels',
      `image is ${width}x${height}; the limit is ${maxMegapixels} megapixels`,
    );
  }
}

/** Converts an upload to an upright sRGB JPEG without metadata. The format is judged by content alone. */
export async function normalizeUpload(contents: Buffer): Promise<EncodedImage> {
  if (!SIGNATURE_PATTERN.test(contents.toString('latin1', 0, 12))) throw createUnsupportedError();
  try {
    const metadata = await sharp(contents, { limitInputPixels: false }).metadata();
    validateMetadata(metadata);
    const decodable = metadata.format === 'heif' ? await convertHeicToJpeg(contents, metadata) : contents;
    return await encodeImage(
      sharp(decodable, { failOn: 'error' })
        .autoOrient()
        .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true }),
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('corrupt_image', 'image file is truncated or corrupt');
  }
}
