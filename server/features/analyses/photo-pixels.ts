import type { ImageSize } from '../../platform/images/encode';
import { createCellGrid, findConnectedComponents, type CellGrid } from './cell-grid';

/** Packed 8-bit RGB pixels. */
interface RgbImage extends ImageSize {
  pixels: Buffer;
}

const CELL_EDGE_PX = 4;
/** A photo has noise and shading, so it rarely repeats one exact colour over this share of the image. */
const MIN_FRAME_COLOR_SHARE = 0.02;
const MIN_WHITE_CHANNEL = 232;
const MAX_BLACK_CHANNEL = 48;
const MAX_NEUTRAL_CHANNEL_SPREAD = 10;
/** Absorbs JPEG ringing around text and edges. */
const FRAME_CHANNEL_TOLERANCE = 6;
const MIN_FRAME_PIXELS_PER_CELL = CELL_EDGE_PX;

const unpackChannels = (color: number): number[] => [color >> 16, (color >> 8) & 0xff, color & 0xff];

function isWhiteOrBlack(color: number): boolean {
  const min = Math.min(...unpackChannels(color));
  const max = Math.max(...unpackChannels(color));
  return max - min <= MAX_NEUTRAL_CHANNEL_SPREAD && (min >= MIN_WHITE_CHANNEL || max <= MAX_BLACK_CHANNEL);
}

/** Returns the channels of each flat white or black that an app's background could be. */
function findFrameColors({ pixels, width, height }: RgbImage): number[][] {
  const pixelCountsByColor = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const color = pixels.readUIntBE(offset, 3);
    pixelCountsByColor.set(color, (pixelCountsByColor.get(color) ?? 0) + 1);
  }
  return [...pixelCountsByColor]
    .filter(
      ([color, pixelCount]) => pixelCount >= width * height * MIN_FRAME_COLOR_SHARE && isWhiteOrBlack(color),
    )
    .map(([color]) => unpackChannels(color));
}

function findFrameColoredCells(image: RgbImage, grid: CellGrid): number[] {
  const { pixels, width, height } = image;
  const frameColors = findFrameColors(image);
  const framePixelCounts = new Map<number, number>();
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    const matchesChannel = (value: number, channel: number): boolean =>
      Math.abs(pixels.readUInt8(pixelIndex * 3 + channel) - value) <= FRAME_CHANNEL_TOLERANCE;
    if (!frameColors.some((channels) => channels.every(matchesChannel))) continue;
    const cell = grid.getCell(pixelIndex);
    framePixelCounts.set(cell, (framePixelCounts.get(cell) ?? 0) + 1);
  }
  return grid.cells.filter((cell) => (framePixelCounts.get(cell) ?? 0) >= MIN_FRAME_PIXELS_PER_CELL);
}

/**
 * Returns the indexes of the pixels that make up a screenshot's main photo. The frame is the flat white or
 * black area that reaches the image's edge. The main photo is the largest area that remains, which leaves out
 * buttons, captions and other thumbnails. Working on cells keeps hairlines from joining areas.
 */
export function findPhotoPixels(image: RgbImage): number[] {
  const grid = createCellGrid(image, CELL_EDGE_PX);
  const frameCells = findConnectedComponents(findFrameColoredCells(image, grid), grid)
    .filter((component) => component.some(grid.isEdgeCell))
    .flat();
  // Dilated by one cell, because JPEG tints the frame where it meets the photo.
  const excludedCells = new Set([...frameCells, ...frameCells.flatMap(grid.getNeighbors)]);
  const contentCells = grid.cells.filter((cell) => !excludedCells.has(cell));
  const [largestComponent] = findConnectedComponents(contentCells, grid).sort((a, b) => b.length - a.length);
  const photoCells = new Set(largestComponent ?? grid.cells);
  return [...Array(image.width * image.height).keys()].filter((index) => photoCells.has(grid.getCell(index)));
}
