import { expect, test } from 'vitest';
import { estimateProgress } from '@/utils/progress';

test.each([
  [0, 0],
  [10, 0.45],
  [20, 0.9],
  [90, 0.97],
])('after %i of an estimated 20 seconds the progress is %d', (elapsedSeconds, expectedProgress) => {
  expect(estimateProgress(elapsedSeconds, 20)).toBeCloseTo(expectedProgress);
});
