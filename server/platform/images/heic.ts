import { MAX_IMAGE_EDGE_PX } from '@renolark/contract';
import { Piscina } from 'piscina';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../api-error';
import { resolveServerPath } from '../paths';

interface DecodedImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

const MAX_QUEUED_DECODES = 16;

// Each thread can reach about 0.9 GB on a 65 MP file.
const decoderPool = new Piscina<{ contents: Buffer; imageIndex: number }, DecodedImage>({
  filename: resolveServerPath('threads/decode-heic.mjs'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

/** libheif decodes a truncated file without an error, so the top-level box sizes are checked instead. */
function hasCompleteBoxes(contents: Buffer): boolean {
  const missingTypes = new Set(['meta', 'mdat']);
  let offset = 0;
  while (offset + 8 <= contents.length) {
    const type = contents.toString('latin1', offset + 4, offset + 8);
    let size = contents.readUInt32BE(offset);
    if (size === 0) size = contents.length - offset;
    if (size === 1 && offset + 16 <= contents.length) size = Number(contents.readBigUInt64BE(offset + 8));
    if (size < 8 || offset + size > contents.length) {
      // Some phones append a trailer that is not a box.
      return missingTypes.size === 0 && type !== 'mdat';
    }
    missingTypes.delete(type);
    offset += size;
  }
  return missingTypes.size === 0;
}

/** Inserts an APP2 ICC_PROFILE segment after the JPEG start-of-image marker. */
function embedIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  header.writeUInt16BE(profile.length + header.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

/** Returns an upright JPEG that carries the source's colour profile, which the decoder drops. */
export async function convertHeicToJpeg(contents: Buffer, metadata: Metadata): Promise<Buffer> {
  if (!hasCompleteBoxes(contents)) throw new ApiError('corrupt_image', 'HEIC file is truncated');
  if (decoderPool.queueSize >= MAX_QUEUED_DECODES) {
    throw new ApiError('busy', `HEIC decode queue is at its limit of ${MAX_QUEUED_DECODES} files`, 5);
  }
  const { width, height, pixels } = await decoderPool.run({
    contents,
    imageIndex: metadata.pagePrimary ?? 0,
  });
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return metadata.icc ? embedIccProfile(jpeg, metadata.icc) : jpeg;
}
