const { colors, fonts, radii, typeScale, COLUMN_WIDTH } = require('./lib/theme');

const mapTokens = (tokens, toValue) =>
  Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, toValue(token)]));
const px = (size) => `${size}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // With `media`, NativeWind throws on the web when the app's fixed light scheme is applied.
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: mapTokens(typeScale, (sizes) => sizes.map(px)),
    extend: {
      fontFamily: mapTokens(fonts, (family) => [family, 'system-ui', 'sans-serif']),
      borderRadius: mapTokens(radii, px),
      maxWidth: { column: px(COLUMN_WIDTH) },
    },
  },
};
