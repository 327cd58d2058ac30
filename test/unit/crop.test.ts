import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCropRectangle } from '@/utils/crop';

test('a portrait photo is cropped to its middle by default', () => {
  expect(calculateCropRectangle({ width: 3024, height: 4032 })).toEqual({
    originX: 0,
    originY: 882,
    width: 3024,
    height: 2268,
  });
});

test('a crop always lies inside the image', () => {
  const edge = fc.integer({ min: 1, max: 9000 });
  const offset = fc.double({ min: -9, max: 9, noNaN: true });
  const transforms = fc.record({
    scale: fc.double({ min: 1, max: 4, noNaN: true }),
    offsetX: offset,
    offsetY: offset,
  });
  const property = fc.property(edge, edge, transforms, (width, height, transform) => {
    const crop = calculateCropRectangle({ width, height }, transform);
    const margins = [
      crop.originX,
      crop.originY,
      width - crop.originX - crop.width,
      height - crop.originY - crop.height,
    ];
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
