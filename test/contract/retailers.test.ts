import { buildSearchUrl } from '@renolark/contract';
import { expect, test } from 'vitest';

test.each([
  ['Fugenmörtel grau', 'Fugenm%C3%B6rtel%20grau'],
  ['a&b=#c/$&', 'a%26b%3D%23c%2F%24%26'],
  ['tile\uD800', 'tile'],
])('%j is encoded as %s', (searchTerm, expectedQuery) => {
  expect(buildSearchUrl('https://shop.example/s?q={q}', searchTerm)).toBe(
    `https://shop.example/s?q=${expectedQuery}`,
  );
});
