import sharp from 'sharp';
import { expect, test } from 'vitest';
import { extractPalette } from '../../server/features/analyses/palette';
import { encodeImage } from '../../server/platform/images/encode';

const SAND = '#D2B48C';
const BLUE = '#4682B4';
const GREEN = '#2F5D3A';
const MAX_CHANNEL_ERROR = 8;

const drawRectangle = (fill, x, y, width, height, radius = 0) =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

/** Draws a photo of three horizontal stripes. */
const drawPhoto = (x, y, width, height) =>
  [SAND, BLUE, GREEN]
    .map((fill, index) => drawRectangle(fill, x, y + (index * height) / 3, width, height / 3))
    .join('');

async function measureScreenshot(background, shapes, { width = 390, height = 844 } = {}) {
  const svg = `<svg width="${width}" height="${height}">${drawRectangle(background, 0, 0, width, height)}${shapes.join('')}</svg>`;
  return extractPalette((await encodeImage(sharp(Buffer.from(svg)))).full);
}

/** Replaces each measured colour with the expected one that it equals up to JPEG and quantisation error. */
function expectColors(actualColors, expectedColors) {
  const parseChannels = (hex) => [...Buffer.from(hex.slice(1), 'hex')];
  const isClose = (a, b) =>
    parseChannels(a).every((value, index) => Math.abs(value - parseChannels(b)[index]) <= MAX_CHANNEL_ERROR);
  const snappedColors = actualColors.map(
    (actual) => expectedColors.find((expected) => isClose(actual, expected)) ?? actual,
  );
  expect(snappedColors).toEqual(expectedColors);
}

test('a photo without a frame gives its colours from light to dark', async () => {
  expectColors(await measureScreenshot(SAND, [drawPhoto(0, 0, 390, 844)]), [SAND, BLUE, GREEN]);
});

test.each(['#FFFFFF', '#F2F2F7', '#000000', '#1C1C1E'])('a %s frame is not a swatch', async (background) => {
  expectColors(await measureScreenshot(background, [drawPhoto(13, 101, 364, 420)]), [SAND, BLUE, GREEN]);
});

test('a black bar above and a white panel below are both frame', async () => {
  const shapes = [drawRectangle('black', 0, 0, 390, 150), drawPhoto(0, 150, 390, 390)];
  expectColors(await measureScreenshot('white', shapes), [SAND, BLUE, GREEN]);
});

test("the app's button and other thumbnails are not swatches", async () => {
  const button = drawRectangle('#E60023', 95, 500, 200, 56, 28);
  const thumbnails = [
    drawRectangle('purple', 12, 600, 177, 244),
    drawRectangle('orange', 201, 600, 177, 244),
  ];
  expectColors(await measureScreenshot('white', [drawPhoto(12, 60, 366, 420), button, ...thumbnails]), [
    SAND,
    BLUE,
    GREEN,
  ]);
});

test('a small photo on a desktop page is found', async () => {
  const shapes = [drawRectangle('white', 300, 100, 680, 600), drawPhoto(300, 100, 300, 450)];
  expectColors(await measureScreenshot('#EFEFEF', shapes, { width: 1280, height: 800 }), [SAND, BLUE, GREEN]);
});

test('a white object inside the photo is a swatch', async () => {
  const shapes = [drawRectangle(GREEN, 12, 100, 366, 420), drawRectangle('white', 100, 200, 190, 200)];
  expectColors(await measureScreenshot('white', shapes), ['#FFFFFF', GREEN]);
});

test('an image that is all white gives white', async () => {
  expect(await measureScreenshot('white', [])).toEqual(['#FFFFFF']);
});

test.each([
  { width: 1, height: 1 },
  { width: 2, height: 2000 },
  { width: 2000, height: 2 },
])('an image of %o gives its colour', async (size) => {
  expectColors(await measureScreenshot(BLUE, [], size), [BLUE]);
});
