import { calculateTakeoff, ROOM_TYPES, surfaceSchema } from '@renolark/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function createTakeoff({ surface = 'floor', share = 1, consumption = 1, wastePercent = 0, amountPerPack }) {
  return {
    method: 'area',
    uses: [{ surface, share, consumption }],
    wastePercent,
    amountPerPack,
    stripLayout: null,
  };
}

const createRoom = (lengthM, widthM, heightM = 2.5, roomType = 'terrace') => ({
  roomType,
  roomSize: { lengthM, widthM, heightM },
});

test('two coats on 42 m² of wall at 11 m²/l are 7.64 l in 4 tins', () => {
  const paint = createTakeoff({ surface: 'walls', share: 42 / 48, consumption: 2 / 11, amountPerPack: 2.5 });
  expect(calculateTakeoff(paint, createRoom(4, 4, 3))).toMatchObject({
    amountWithWaste: expect.closeTo(7.64),
    packCount: 4,
  });
});

test('4 mm of levelling compound on 20 m² is 128 kg in 6 bags', () => {
  const compound = createTakeoff({ consumption: 4 * 1.6, amountPerPack: 25 });
  expect(calculateTakeoff(compound, createRoom(5, 4))).toMatchObject({ amountWithWaste: 128, packCount: 6 });
});

test.each([
  [0, 5],
  [10, 5],
  [15, 6],
])('100 m² with %i%% waste in boxes of 22.45 is %i boxes', (wastePercent, expectedCount) => {
  expect(
    calculateTakeoff(createTakeoff({ wastePercent, amountPerPack: 22.45 }), createRoom(10, 10)).packCount,
  ).toBe(expectedCount);
});

test('25 m² plus 10% in 2.5 m² packs is 11 packs', () => {
  expect(
    calculateTakeoff(createTakeoff({ wastePercent: 10, amountPerPack: 2.5 }), createRoom(5, 5)).packCount,
  ).toBe(11);
});

test('the pack count equals the result of integer arithmetic', () => {
  const decimetres = fc.integer({ min: 5, max: 300 });
  const property = fc.property(
    decimetres,
    decimetres,
    fc.constantFrom(0, 5, 10, 15),
    fc.constantFrom(50, 110, 144, 250),
    (length, width, wastePercent, packArea) => {
      const takeoff = createTakeoff({ wastePercent, amountPerPack: packArea / 100 });
      const expectedCount = Math.ceil((length * width * (100 + wastePercent)) / (100 * packArea));
      expect(calculateTakeoff(takeoff, createRoom(length / 10, width / 10)).packCount).toBe(expectedCount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each(ROOM_TYPES)('every surface of the smallest %s has a positive area', (roomType) => {
  for (const surface of surfaceSchema.options) {
    expect(
      calculateTakeoff(createTakeoff({ surface, amountPerPack: 1 }), createRoom(0.5, 0.5, 1, roomType))
        .amountWithWaste,
    ).toBeGreaterThan(0);
  }
});
