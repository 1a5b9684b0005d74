// The design tokens. Tailwind's classes are made from them, and code reads them where a class cannot go.

// By its path, so that Tailwind's configuration does not load the rest of the package.
export { colors, type ColorName } from '@food/core/src/colors';

/** Each weight is a family of its own, since Android cannot pick a weight of a loaded font. */
export const fonts = {
  heading: 'Epilogue_700Bold',
  body: 'BeVietnamPro_400Regular',
  strong: 'BeVietnamPro_600SemiBold',
} as const;

/** Font size and line height. */
export const typeScale = {
  xs: [12, 17],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  '2xl': [26, 32],
  '4xl': [36, 42],
} as const;

export const radii = { tag: 12, control: 16, card: 20, sheet: 24 } as const;

/** For `style`: NativeWind's shadow classes become Android's elevation, which looks much harder. */
export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(25, 28, 28, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(25, 28, 28, 0.16)' },
} as const;

export const GUTTER = 16;

/** On a wider window, the app keeps to a column of this width. */
export const COLUMN_WIDTH = 560;
