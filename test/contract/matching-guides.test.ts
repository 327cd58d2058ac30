import { findMatchingGuides } from '@renolark/contract';
import { expect, test } from 'vitest';

const createGuide = (title, ...rules) => ({
  title,
  materialRules: rules.map((rule) => ({ surface: null, roomType: null, ...rule })),
});

const createMaterial = (priceBookKey, ...surfaces) => ({
  priceBookKey,
  takeoff: { uses: surfaces.map((surface) => ({ surface })) },
});

const GUIDES = [
  createGuide('paint', { priceBookKey: 'wall_paint' }, { priceBookKey: 'bathroom_paint' }),
  createGuide('wall', { priceBookKey: 'wall_tiles', surface: 'walls' }),
  createGuide('splashback', { priceBookKey: 'wall_tiles', surface: 'splashback' }),
  createGuide('floor', { priceBookKey: 'floor_tiles', roomType: 'kitchen' }),
];

const findTitles = (materials, roomType = 'kitchen') =>
  findMatchingGuides(GUIDES, { materials, roomType }).map(({ title }) => title);

test('a rule without a surface or room type matches any', () => {
  expect(findTitles([createMaterial('wall_paint', 'ceiling')], 'other')).toEqual(['paint']);
});

test('a rule with a surface matches only that surface', () => {
  expect(findTitles([createMaterial('wall_tiles', 'splashback')])).toEqual(['splashback']);
});

test('a material on two surfaces matches the guide of each', () => {
  expect(findTitles([createMaterial('wall_tiles', 'walls', 'splashback')])).toEqual(['wall', 'splashback']);
});

test('a rule with a room type does not match another room', () => {
  expect(findTitles([createMaterial('floor_tiles', 'floor')], 'terrace')).toEqual([]);
});

test('a guide that matches two materials is listed once', () => {
  const materials = [createMaterial('wall_paint', 'walls'), createMaterial('bathroom_paint', 'ceiling')];
  expect(findTitles(materials)).toEqual(['paint']);
});

test('guides follow the order of the materials', () => {
  const materials = [createMaterial('floor_tiles', 'floor'), createMaterial('wall_paint', 'walls')];
  expect(findTitles(materials)).toEqual(['floor', 'paint']);
});

test('a material outside the price book matches nothing', () => {
  expect(findTitles([{ priceBookKey: null, takeoff: null }])).toEqual([]);
});
