const path = require('node:path');
const { colors, fonts, radii, typeScale } = require('./config/tokens');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

module.exports = {
  content: [path.join(__dirname, 'app/**/*.tsx'), path.join(__dirname, 'components/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight, letterSpacing }) => [
      `${fontSize}px`,
      { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
    ]),
    fontFamily: mapValues(fonts, (family) => [family]),
  },
};
