import sharp, { type Sharp } from 'sharp';

// Each image is processed once, so libvips' operation cache would only retain memory.
sharp.cache(false);
// The default on glibc is one thread an image, which slows colour conversion and resizing.
sharp.concurrency(2);

export interface ImageSize {
  width: number;
  height: number;
}

export interface EncodedImage extends ImageSize {
  full: Buffer;
  thumbnail: Buffer;
}

const THUMBNAIL_EDGE_PX = 480;

const AI_EDITED_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description rdf:about="" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/" Iptc4xmpExt:DigitalSourceType="http://cv.iptc.org/newscodes/digitalsourcetype/compositeWithTrainedAlgorithmicMedia"/></rdf:RDF></x:xmpmeta>`;

/** Encodes an sRGB JPEG and its thumbnail. All source metadata is dropped; `xmp` is added when given. */
export async function encodeImage(source: Sharp, xmp?: string): Promise<EncodedImage> {
  const image = source.flatten({ background: 'white' }).toColourspace('srgb');
  if (xmp) image.withXmp(xmp);
  const [{ data: full, info }, thumbnail] = await Promise.all([
    image.clone().jpeg({ quality: 85, optimiseCoding: false }).toBuffer({ resolveWithObject: true }),
    image
      .clone()
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer(),
  ]);
  return { full, thumbnail, width: info.width, height: info.height };
}

/** Scales a model's output to `size` and labels it as AI-edited in its IPTC metadata. */
export function encodeGeneratedImage(contents: Buffer, size: ImageSize): Promise<EncodedImage> {
  const image = sharp(contents, { failOn: 'error', limitInputPixels: 4096 * 4096 });
  return encodeImage(image.resize({ ...size, fit: 'fill' }), AI_EDITED_XMP);
}

/** `fit: 'cover'` crops to exactly `size`; `fit: 'inside'` keeps the whole image. */
export function resizeToJpeg(contents: Buffer, size: ImageSize, fit: 'cover' | 'inside'): Promise<Buffer> {
  return sharp(contents)
    .resize({ ...size, fit, withoutEnlargement: fit === 'inside' })
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}
