import { artCoverPath, artPath, colors, type ArtName } from '@food/core';
import sharp from 'sharp';
import type { Feature } from '../../http/feature';
import { DRAWINGS } from './drawings';

const SIDE = 216;
const CACHE_SECONDS = 30 * 24 * 60 * 60;

/** Pixels, since phones' own SVG decoders draw some paths wrongly. */
function paint(body: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 32 32">${body}</svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 90 }).toBuffer();
}

function paintCover(body: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <linearGradient id="ground" x2="1" y2="1">
      <stop stop-color="${colors.mint}"/><stop offset="1" stop-color="${colors.peach}"/>
    </linearGradient>
    <rect width="1200" height="630" fill="url(#ground)"/>
    <rect x="380" y="95" width="440" height="440" rx="96" fill="${colors.card}"/>
    <svg x="440" y="155" width="320" height="320" viewBox="0 0 32 32">${body}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const FORMS = [
  { pathOf: artPath, type: 'image/webp', draw: paint },
  { pathOf: artCoverPath, type: 'image/png', draw: paintCover },
];

/** Serves each cuisine's picture, to the app and to pages alike. */
export const artFeature: Feature = {
  mount: (app) => {
    for (const [name, { body }] of Object.entries(DRAWINGS)) {
      for (const { pathOf, type, draw } of FORMS) {
        let picture: Buffer | undefined;
        app.get(pathOf(name as ArtName), { schema: { hide: true } }, async (_request, reply) => {
          picture ??= await draw(body);
          return reply
            .type(type)
            .header('cache-control', `public, max-age=${CACHE_SECONDS}`)
            .header('cross-origin-resource-policy', 'cross-origin')
            .send(picture);
        });
      }
    }
  },
};
