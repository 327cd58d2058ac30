import sharp from 'sharp';

export function createImage({ width = 320, height = 240, background = 'tan' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const createJpeg = (options?) => createImage(options).jpeg().toBuffer();
