import { readFile } from 'node:fs/promises';
import { getThumbnailUrl, MAX_UPLOAD_BYTES } from '@renolark/contract';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { media } from '../../server/db/schema/media';
import { mediaFeature } from '../../server/features/media';
import { createImage, createJpeg } from '../support/images';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack();
const user = await stack.createUser();
const heic = await readFile('test/fixtures/red-above-blue.heic');
const jpeg = await createJpeg();
const png = await createImage().png().toBuffer();

const storeImage = async (contents) => sharp((await user.get(await user.uploadPhoto(contents))).body);
const truncate = (contents) => contents.subarray(0, Math.floor(contents.length * 0.9));
const padToSize = (contents, byteCount) => Buffer.concat([contents], byteCount);
const matchColour = (channels) => channels.map((value) => expect.closeTo(value, -1));

async function readPixel(image, left, top) {
  return [...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test('a HEIC is decoded whatever its file name says', async () => {
  const image = await storeImage(heic);
  expect(await readPixel(image, 120, 20)).toEqual(matchColour([255, 0, 0]));
  expect(await readPixel(image, 120, 300)).toEqual(matchColour([0, 0, 255]));
});

test('a rotated JPEG is stored upright', async () => {
  const rotated = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await (await storeImage(rotated)).metadata()).toMatchObject({ width: 240, height: 320 });
});

test('EXIF and GPS data are removed', async () => {
  const located = await createImage()
    .withExif({ IFD3: { GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await (await storeImage(located)).metadata()).exif).toBeUndefined();
});

test('Display P3 colours are converted to sRGB', async () => {
  const wideGamut = await createImage({ background: 'rgb(200, 40, 40)' })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  expect(await readPixel(await storeImage(wideGamut), 9, 9)).toEqual(matchColour([200, 40, 40]));
});

test('transparency becomes white', async () => {
  const transparent = await createImage({ background: 'black' }).ensureAlpha(0).png().toBuffer();
  expect(await readPixel(await storeImage(transparent), 9, 9)).toEqual([255, 255, 255]);
});

test('a large photo is stored at 2048 px with a 480 px thumbnail', async () => {
  const url = await user.uploadPhoto(await createJpeg({ width: 4000, height: 3000 }));
  const getWidth = async (imageUrl) => (await sharp((await user.get(imageUrl)).body).metadata()).width;
  expect([await getWidth(url), await getWidth(getThumbnailUrl(url))]).toEqual([2048, 480]);
});

test('a file of exactly 12 MB is accepted', async () => {
  expect((await user.upload(padToSize(jpeg, MAX_UPLOAD_BYTES))).status).toBe(201);
});

test.each([
  ['one byte over 12 MB', 'file_too_large', padToSize(jpeg, MAX_UPLOAD_BYTES + 1)],
  ['30 MB', 'file_too_large', padToSize(jpeg, 30 * 1024 * 1024)],
  [
    '66 megapixels',
    'too_many_pixels',
    await createImage({ width: 11_000, height: 6000 }).toColourspace('b-w').png().toBuffer(),
  ],
  ['a truncated JPEG', 'corrupt_image', truncate(jpeg)],
  ['a truncated PNG', 'corrupt_image', truncate(png)],
  ['a truncated HEIC', 'corrupt_image', truncate(heic)],
  ['an empty file', 'unsupported_image', Buffer.alloc(0)],
  [
    'an SVG',
    'unsupported_image',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a WebP', 'unsupported_image', await createImage().webp().toBuffer()],
  ['an AVIF', 'unsupported_image', await createImage().avif({ effort: 0 }).toBuffer()],
])('%s is refused with %s', async (_description, expectedCode, contents) => {
  expect((await user.upload(contents)).body.code).toBe(expectedCode);
});

test('a body that is not multipart is refused', async () => {
  expect((await user.post('/media', { file: 'photo' })).body.code).toBe('invalid_request');
});

test('an image is not found for another user or without a token', async () => {
  const url = await user.uploadPhoto();
  const otherUser = await stack.createUser();
  expect([(await otherUser.get(url)).status, (await stack.anonymous.get(url)).status]).toEqual([404, 404]);
});

test('maintenance deletes day-old uploads that no makeover uses', async () => {
  await user.uploadPhoto();
  const makeover = await user.generateMakeover();
  await stack.db.update(media).set({ createdAt: sql`now() - interval '25 hours'` });
  const keptUrls = [makeover.sourceImageUrl, makeover.resultImageUrl, await user.uploadPhoto()];

  await mediaFeature.runMaintenance(stack.context);

  const getStoredIds = async () => new Set((await stack.listMediaFiles()).map((name) => name.slice(0, 36)));
  await expect.poll(getStoredIds).toEqual(new Set(keptUrls.map((url) => url.slice(-36))));
});
