import { calculateLineTotal, calculateTotal } from '@renolark/contract';
import { expect, test } from 'vitest';

test.each([
  [2.5, 12.9, 32.25],
  [3, 0.1, 0.3],
  [0.5, 2.01, 1.01],
])('%d at %d is %d', (quantity, priceEur, expectedTotal) => {
  expect(calculateLineTotal(quantity, priceEur)).toBe(expectedTotal);
});

test('a line without a price is counted and left out', () => {
  expect(
    calculateTotal([
      { quantity: 2, priceEur: 10 },
      { quantity: 1, priceEur: null },
    ]),
  ).toEqual({ totalEur: 20, unpricedCount: 1 });
});
