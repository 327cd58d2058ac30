// Plain JavaScript, because a worker thread loads this file directly, without the bundler.
import decode from 'heic-decode';

/**
 * @param {{ contents: Uint8Array, imageIndex: number }} request
 * @returns {Promise<{ width: number, height: number, pixels: Uint8ClampedArray }>} upright RGBA pixels
 */
export default async function decodeHeic({ contents, imageIndex }) {
  const images = await decode.all({ buffer: contents });
  try {
    const image = images[imageIndex];
    if (!image) throw new Error(`HEIC file has no image at index ${imageIndex}`);
    const { width, height, data } = await image.decode();
    // Shared memory reaches the main thread without a copy that would block its event loop.
    const pixels = new Uint8ClampedArray(new SharedArrayBuffer(data.length));
    pixels.set(data);
    return { width, height, pixels };
  } finally {
    images.dispose();
  }
}
