import { expect, test } from 'vitest';
import { colors } from '@/config/tokens';

function getLuminance(hexColour) {
  const [red, green, blue] = hexColour.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrast = (foreground, surface) =>
  (getLuminance(colors[foreground]) + 0.05) / (getLuminance(colors[surface]) + 0.05);

const SURFACES = [
  'canvas',
  'panel',
  'raised',
  ...Object.keys(colors).filter((name) => name.endsWith('-wash')),
];

test.each(['ink', 'ink-soft', 'ink-faint', 'brass', 'caution', 'fault', 'ok', 'note'])(
  '%s text reaches a contrast of 4.5 on every surface',
  (tone) => {
    expect(SURFACES.filter((surface) => getContrast(tone, surface) < 4.5)).toEqual([]);
  },
);

test('control borders reach a contrast of 3', () => {
  expect(getContrast('edge', 'raised')).toBeGreaterThanOrEqual(3);
});
