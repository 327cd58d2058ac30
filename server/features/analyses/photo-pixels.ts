import type { ImageSize } from '../../platform/images/encode';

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

const createRange = (length: number): number[] => Array.from({ length }, (_, index) => index);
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

/** Splits `cells`, which are row-major indexes, into groups that are connected horizontally or vertically. */
function findConnectedComponents(cells: number[], columnCount: number): number[][] {
  const unvisitedCells = new Set(cells);
  const components: number[][] = [];
  for (const startCell of unvisitedCells) {
    unvisitedCells.delete(startCell);
    const component = [startCell];
    for (const cell of component) {
      const neighbors = [cell - columnCount, cell + columnCount];
      if (cell % columnCount > 0) neighbors.push(cell - 1);
      if (cell % columnCount < columnCount - 1) neighbors.push(cell + 1);
      for (const neighbor of neighbors) if (unvisitedCells.delete(neighbor)) component.push(neighbor);
    }
    components.push(component);
  }
  return components;
}

/**
 * Returns the indexes of the pixels that make up a screenshot's main photo. The frame is the flat white or
 * black area that reaches the image's edge. The main photo is the largest area that remains, which leaves out
 * buttons, captions and other thumbnails. Working on cells keeps hairlines from joining or splitting areas.
 */
export function findPhotoPixels(image: RgbImage): number[] {
  const { pixels, width, height } = image;
  const columnCount = Math.ceil(width / CELL_EDGE_PX);
  const cellCount = columnCount * Math.ceil(height / CELL_EDGE_PX);
  const getCell = (pixelIndex: number): number =>
    Math.floor(pixelIndex / width / CELL_EDGE_PX) * columnCount +
    Math.floor((pixelIndex % width) / CELL_EDGE_PX);
  const isEdgeCell = (cell: number): boolean =>
    cell < columnCount ||
    cell >= cellCount - columnCount ||
    [0, columnCount - 1].includes(cell % columnCount);

  const frameColors = findFrameColors(image);
  const framePixelCounts = new Map<number, number>();
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    const hasFrameColor = frameColors.some((channels) =>
      channels.every(
        (value, channel) =>
          Math.abs(pixels.readUInt8(pixelIndex * 3 + channel) - value) <= FRAME_CHANNEL_TOLERANCE,
      ),
    );
    const cell = getCell(pixelIndex);
    if (hasFrameColor) framePixelCounts.set(cell, (framePixelCounts.get(cell) ?? 0) + 1);
  }

  const allCells = createRange(cellCount);
  const frameColoredCells = allCells.filter(
    (cell) => (framePixelCounts.get(cell) ?? 0) >= MIN_FRAME_PIXELS_PER_CELL,
  );
  const frameCells = new Set(
    findConnectedComponents(frameColoredCells, columnCount)
      .filter((component) => component.some(isEdgeCell))
      .flat(),
  );
  const contentCells = allCells.filter((cell) => !frameCells.has(cell));
  const [largestComponent] = findConnectedComponents(contentCells, columnCount).sort(
    (a, b) => b.length - a.length,
  );
  const photoCells = new Set(largestComponent ?? allCells);
  return createRange(width * height).filter((pixelIndex) => photoCells.has(getCell(pixelIndex)));
}
