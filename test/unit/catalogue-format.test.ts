import { expect, test } from 'vitest';
import { formatCostRange, formatDuration, formatMeasures } from '@/components/catalogue/format';

test.each([
  [750, 1600, '€750 – €1,600'],
  [80, 80, '€80'],
])('formatCostRange formats %d to %d as %s', (costMinEur, costMaxEur, expected) => {
  expect(formatCostRange({ costMinEur, costMaxEur })).toBe(expected);
});

test.each([
  [0.5, '30 minutes'],
  [1, '1 hour'],
  [2.5, '2.5 hours'],
])('formatDuration formats %d as %s', (durationHours, expected) => {
  expect(formatDuration(durationHours)).toBe(expected);
});

test.each([
  ['15 cm over 6 m² at 20 °C', '15\u00A0cm over 6\u00A0m² at 20\u00A0°C'],
  ['24 more and 3 grey tiles', '24 more and 3 grey tiles'],
])('formatMeasures joins only the units in "%s"', (text, expected) => {
  expect(formatMeasures(text)).toBe(expected);
});
