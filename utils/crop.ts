import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import type { Size } from './local-image';

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** Offsets are the image centre's distance from the window centre, as fractions of the window's size. */
export interface ZoomTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

const ASPECT_RATIO_TOLERANCE = 0.01;
const CENTRED: ZoomTransform = { scale: 1, offsetX: 0, offsetY: 0 };

export function hasPhotoAspectRatio({ width, height }: Size): boolean {
  return Math.abs(width / height - PHOTO_ASPECT_RATIO) < ASPECT_RATIO_TOLERANCE;
}

/** Returns the smallest size with the image's aspect ratio that covers `window`. */
export function scaleToCover(image: Size, window: Size): Size {
  const scale = Math.max(window.width / image.width, window.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

function calculateOrigin(imageLength: number, cropLength: number, offset: number): number {
  const origin = Math.round((imageLength - cropLength) / 2 - offset * cropLength);
  return Math.min(Math.max(origin, 0), imageLength - cropLength);
}

/** Returns the image pixels that a 4:3 window shows under `transform`. */
export function calculateCropRectangle(image: Size, transform: ZoomTransform = CENTRED): CropRectangle {
  const visibleWidth = Math.min(image.width, image.height * PHOTO_ASPECT_RATIO) / transform.scale;
  const width = Math.max(1, Math.round(visibleWidth));
  const height = Math.max(1, Math.round(visibleWidth / PHOTO_ASPECT_RATIO));
  return {
    originX: calculateOrigin(image.width, width, transform.offsetX),
    originY: calculateOrigin(image.height, height, transform.offsetY),
    width,
    height,
  };
}
