import { expect, test } from 'vitest';
import { getItemLink, retargetSearchUrl } from '@/utils/planner/item-link';

const OBI = { id: 'obi', name: 'OBI', searchUrlTemplate: 'https://www.obi.de/search/{q}/' };
const HORNBACH = { id: 'hornbach', name: 'Hornbach', searchUrlTemplate: 'https://www.hornbach.de/s/{q}' };
const RETAILERS = [OBI, HORNBACH];

test("an item without a URL links to its retailer's search for the encoded name", () => {
  const link = getItemLink({ name: 'Mörtel & Kelle', url: null, retailerId: 'hornbach' }, RETAILERS);
  expect(link).toEqual({ name: 'Hornbach', url: 'https://www.hornbach.de/s/M%C3%B6rtel%20%26%20Kelle' });
});

test('an item without a retailer links to the first one that sells building supplies', () => {
  const retailers = [
    { ...OBI, categories: ['furniture'] },
    { ...HORNBACH, categories: ['building_supplies'] },
  ];
  expect(getItemLink({ name: 'Grout', url: null, retailerId: null }, retailers).name).toBe('Hornbach');
});

test.each([
  ['https://hornbach.de/p/1', 'Hornbach'],
  ['https://obi.de.example.com/p/1', 'Link'],
])('the link %s is labelled %s', (url, expectedName) => {
  expect(getItemLink({ name: 'Grout', url, retailerId: 'obi' }, RETAILERS)).toEqual({
    name: expectedName,
    url,
  });
});

test('choosing another shop keeps the search term', () => {
  const url = retargetSearchUrl('https://www.obi.de/search/Fugenm%C3%B6rtel/', RETAILERS, HORNBACH);
  expect(url).toBe('https://www.hornbach.de/s/Fugenm%C3%B6rtel');
});

test('choosing another shop keeps a product link', () => {
  expect(retargetSearchUrl('https://www.obi.de/p/1', RETAILERS, HORNBACH)).toBe('https://www.obi.de/p/1');
});
