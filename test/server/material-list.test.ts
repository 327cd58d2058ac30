import { calculateQuantity, TYPICAL_ROOM_SIZES } from '@renolark/contract';
import { expect, test } from 'vitest';
import { buildMaterialList, loadPriceBook } from '../../server/features/materials';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false });
const priceBook = await loadPriceBook(stack.db);

function createMaterial(priceBookKey, surface, fields = {}) {
  return {
    priceBookKey,
    surface,
    name: priceBookKey,
    searchTerm: 'Suchwort',
    sharePercent: 100,
    category: 'decor',
    quantity: 0,
    unit: 'piece',
    unitPriceMinEur: 0,
    unitPriceMaxEur: 0,
    ...fields,
  };
}

function getPackCounts(materials, roomType, roomSize = TYPICAL_ROOM_SIZES[roomType]) {
  const rows = buildMaterialList(materials, priceBook, roomType);
  return Object.fromEntries(
    rows.map((row) => [row.priceBookKey, calculateQuantity(row, { roomType, roomSize })]),
  );
}

const TILED_ROOM = [createMaterial('wall_tiles', 'walls'), createMaterial('floor_tiles', 'floor')];

test('a fully tiled 3 x 2 m bathroom', () => {
  expect(getPackCounts(TILED_ROOM, 'bathroom')).toMatchObject({
    wall_tiles: 18,
    floor_tiles: 5,
    tile_adhesive: 5,
    grout: 2,
    waterproofing: 4,
    silicone: 3,
  });
});

test('a 4 x 3.5 m wooden deck', () => {
  expect(getPackCounts([createMaterial('wood_decking', 'floor')], 'terrace')).toMatchObject({
    wood_decking: 27,
    deck_joists: 9,
    deck_screws: 3,
    deck_oil: 1,
  });
});

test('wallpaper for a 4 x 5 x 2.9 m room is counted in strips', () => {
  const roomSize = { lengthM: 5, widthM: 4, heightM: 2.9 };
  expect(getPackCounts([createMaterial('wallpaper', 'walls')], 'living_room', roomSize).wallpaper).toBe(12);
});

test('slat panels on a wall taller than a panel share one panel for the offcuts', () => {
  expect(getPackCounts([createMaterial('slat_panels', 'feature_wall')], 'living_room').slat_panels).toBe(8);
});

test('a kitchen gets no waterproofing', () => {
  expect(getPackCounts(TILED_ROOM, 'kitchen')).not.toHaveProperty('waterproofing');
});

test('a tiled splashback in a bathroom does not waterproof the shower', () => {
  expect(getPackCounts([createMaterial('wall_tiles', 'splashback')], 'bathroom')).not.toHaveProperty(
    'waterproofing',
  );
});

test('a companion that the model also names appears once, under that name', () => {
  const rows = buildMaterialList(
    [...TILED_ROOM, createMaterial('grout', 'walls', { name: 'Grey grout' })],
    priceBook,
    'bathroom',
  );
  expect(rows.filter((row) => row.priceBookKey === 'grout')).toMatchObject([{ name: 'Grey grout' }]);
});

test('naming a companion does not change its amount', () => {
  expect(
    getPackCounts([...TILED_ROOM, createMaterial('tile_adhesive', 'walls')], 'bathroom').tile_adhesive,
  ).toBe(5);
});

test('one paint on two surfaces is rounded up once', () => {
  const paintUses = [createMaterial('wall_paint', 'walls'), createMaterial('wall_paint', 'ceiling')];
  expect(getPackCounts(paintUses, 'bathroom').wall_paint).toBe(2);
});

test('flooring that the model puts on a wall is measured on the floor', () => {
  expect(getPackCounts([createMaterial('laminate', 'walls')], 'living_room').laminate).toBe(10);
});

test("an item outside the price book keeps the model's count and estimate", () => {
  const mirror = createMaterial('none', 'floor', { quantity: 2, unitPriceMinEur: 40, unitPriceMaxEur: 90 });
  expect(buildMaterialList([mirror], priceBook, 'bathroom')).toMatchObject([
    { quantity: 2, unitPriceMinEur: 40, unitPriceMaxEur: 90, takeoff: null },
  ]);
});
