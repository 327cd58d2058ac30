import { expect, test } from 'vitest';
import { appendPhrase } from '@/utils/wish';

test.each([
  ['', 'Oak floor'],
  ['Green walls, ', 'Green walls, oak floor'],
  ['Green walls.', 'Green walls. Oak floor'],
])('a suggestion after "%s" gives "%s"', (wishText, expectedText) => {
  expect(appendPhrase(wishText, 'Oak floor')).toBe(expectedText);
});
