import { createColor, getPalette, type Color } from 'colorthief';
import sharp from 'sharp';
import { findPhotoPixels } from './photo-pixels';

const MAX_SWATCH_COUNT = 6;
const SHADES_PER_HUE = 7;
const HUE_SECTOR_DEGREES = 60;
const MAX_NEUTRAL_CHROMA = 0.025;
const SAMPLE_STRIDE = 7;
const SAMPLE_EDGE_PX = 320;
/** More than the one row of blended pixels that lies between two surfaces. */
const MIN_SWATCH_SHARE = 0.01;
const MIN_SWATCH_DISTANCE = 0.025;
/** Light and shade on one surface differ mostly in lightness, so lightness counts less than chroma and hue. */
const LIGHTNESS_WEIGHT = 0.3;

/** A distance in OKLab. */
function calculateColorDistance(first: Color, second: Color): number {
  const a = first.oklch();
  const b = second.oklch();
  const hueDifference = 2 * Math.sqrt(a.c * b.c) * Math.sin(((a.h - b.h) * Math.PI) / 360);
  return Math.hypot((a.l - b.l) * LIGHTNESS_WEIGHT, a.c - b.c, hueDifference);
}

/** Starts with the most frequent colour, then prefers the unlike, so that an accent beats a third beige. */
function selectSwatches(candidates: Color[]): Color[] {
  const swatches = candidates.slice(0, 1);
  const measureNovelty = (color: Color): number =>
    Math.min(...swatches.map((swatch) => calculateColorDistance(swatch, color)));
  const calculateScore = (color: Color): number => measureNovelty(color) ** 3 * color.population;
  while (swatches.length < MAX_SWATCH_COUNT) {
    const [nextSwatch] = candidates
      .filter((color) => measureNovelty(color) >= MIN_SWATCH_DISTANCE)
      .sort((a, b) => calculateScore(b) - calculateScore(a));
    if (!nextSwatch) break;
    swatches.push(nextSwatch);
  }
  return swatches;
}

async function samplePhotoColors(jpeg: Buffer): Promise<Color[]> {
  const { data: pixels, info } = await sharp(jpeg)
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'inside', kernel: 'nearest', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return findPhotoPixels({ pixels, width: info.width, height: info.height })
    .filter((_, index) => index % SAMPLE_STRIDE === 0)
    .map((pixelIndex) => pixelIndex * 3)
    .map((offset) =>
      createColor(pixels.readUInt8(offset), pixels.readUInt8(offset + 1), pixels.readUInt8(offset + 2), 1),
    );
}

/** Median cut over all pixels would average a green cabinet and a brown floor into one muddy colour. */
function groupByHue(samples: Color[]): Color[][] {
  const groupsBySector = new Map<number | 'neutral', Color[]>();
  for (const sample of samples) {
    const { c: chroma, h: hue } = sample.oklch();
    const sector = chroma < MAX_NEUTRAL_CHROMA ? 'neutral' : Math.floor(hue / HUE_SECTOR_DEGREES);
    const group = groupsBySector.get(sector) ?? [];
    group.push(sample);
    groupsBySector.set(sector, group);
  }
  return [...groupsBySector.values()];
}

async function quantizeColors(samples: Color[]): Promise<Color[]> {
  const pixels = Buffer.from(samples.flatMap((sample) => sample.array()));
  const png = await sharp(pixels, { raw: { width: samples.length, height: 1, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return (
    (await getPalette(png, {
      colorCount: SHADES_PER_HUE,
      colorSpace: 'rgb',
      quality: 1,
      ignoreWhite: false,
    })) ?? []
  );
}

/** Measures the visibly different colours of a screenshot's main photo, from light to dark. */
export async function extractPalette(jpeg: Buffer): Promise<string[]> {
  const samples = await samplePhotoColors(jpeg);
  const minPopulation = samples.length * MIN_SWATCH_SHARE;
  const hueGroups = groupByHue(samples).filter((group) => group.length >= minPopulation);
  const candidates = (await Promise.all(hueGroups.map(quantizeColors)))
    .flat()
    .filter((color) => color.population >= minPopulation)
    .sort((a, b) => b.population - a.population);
  return selectSwatches(candidates)
    .sort((a, b) => b.oklch().l - a.oklch().l)
    .map((swatch) => swatch.hex().toUpperCase());
}
