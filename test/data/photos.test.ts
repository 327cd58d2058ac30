import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_IMAGE_EDGE_PX } from '@renolark/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestStack } from '../server/support/test-stack';

const photoDirectory = join(process.env.DATA_DIRECTORY, 'photos');
const stack = await startTestStack({ hasWorker: false });
const user = await stack.createUser();

const sourcesTable = await readFile(join(photoDirectory, 'SOURCES.md'), 'utf8');
const photos = [...sourcesTable.matchAll(/^\| (\S+) \| (\d+) x (\d+) \| ([^|]+)/gm)].map(
  ([, fileName, width, height, notes]) => ({
    fileName,
    width: Number(width),
    height: Number(height),
    isRefused: notes.includes('REFUSED'),
  }),
);

const uploadFile = async (fileName) => user.upload(await readFile(join(photoDirectory, fileName)), fileName);
const loadStoredImage = async (fileName) =>
  sharp((await user.get((await uploadFile(fileName)).body.url)).body);
const getSmallPixels = (image) => image.resize(40, 60, { fit: 'fill' }).raw().toBuffer();

async function getMeanDifference(firstImage, secondImage) {
  const [first, second] = await Promise.all([firstImage, secondImage].map(getSmallPixels));
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

test.each(photos.filter((photo) => !photo.isRefused))(
  '$fileName is stored upright, in sRGB, without EXIF',
  async ({ fileName, width, height }) => {
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
    const metadata = await (await loadStoredImage(fileName)).metadata();
    expect(metadata).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    });
    expect(metadata.exif).toBeUndefined();
  },
);

test.each(photos.filter((photo) => photo.isRefused))(
  '$fileName is refused for its pixel count',
  async ({ fileName }) => {
    expect((await uploadFile(fileName)).body.code).toBe('too_many_pixels');
  },
);

test.each([2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i gives the same pixels as orientation 1',
  async (orientation) => {
    const images = await Promise.all(['Portrait_1.jpg', `Portrait_${orientation}.jpg`].map(loadStoredImage));
    expect(await getMeanDifference(...images)).toBeLessThan(3);
  },
);

test.each(['alpha-layer-1-fill.png', 'RGBA_16__29x100.png', 'L_16__29x100.png', 'p3.png'])(
  '%s looks as it does on a white page',
  async (fileName) => {
    const srgbPng = await sharp(join(photoDirectory, fileName)).toColourspace('srgb').png().toBuffer();
    const expectedImage = sharp(srgbPng).flatten({ background: 'white' });
    expect(await getMeanDifference(await loadStoredImage(fileName), expectedImage)).toBeLessThan(6);
  },
);
