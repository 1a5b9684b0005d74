// Draws the icons and the splash picture in assets/ from the app's mark and colours.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK } from '../lib/mark';
import { colors } from '../lib/theme';

interface Picture {
  pixels: number;
  /** How much of the side the mark takes. */
  scale: number;
  /** The green ground's corner radius, as a part of the side. Without one, there is no ground. */
  corner?: number;
  monochrome?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 0.8, corner: 0 },
  // Android may mask all but the middle 61% of an adaptive icon.
  'adaptive-icon': { pixels: 1024, scale: 0.56 },
  'adaptive-icon-monochrome': { pixels: 1024, scale: 0.56, monochrome: true },
  splash: { pixels: 1024, scale: 0.72 },
  favicon: { pixels: 96, scale: 0.9, corner: 0.24 },
};

function svgOf({ pixels, scale, corner, monochrome }: Picture): string {
  const side = MARK.size;
  const margin = (side * (1 - scale)) / 2;
  const ground =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${corner * side}" fill="url(#green)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <linearGradient id="green" x2="1" y2="1">
      <stop stop-color="${colors.brand}"/><stop offset="1" stop-color="${colors['brand-deep']}"/>
    </linearGradient>
    ${ground}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${MARK.bowl}" fill="${colors.white}"/>
      <path d="${MARK.heart}" fill="${monochrome ? colors.white : colors.peach}"/>
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(svgOf(picture)));
  // The App Store refuses an icon with an alpha channel.
  if (picture.corner === 0) image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
