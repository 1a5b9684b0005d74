import { artPath, type ArtName } from '@food/core';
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

/** Serves each cuisine's picture, to the app and to pages alike. */
export const artFeature: Feature = {
  mount: (app) => {
    for (const [name, { body }] of Object.entries(DRAWINGS)) {
      let picture: Buffer | undefined;
      app.get(artPath(name as ArtName), { schema: { hide: true } }, async (_request, reply) => {
        picture ??= await paint(body);
        return reply
          .type('image/webp')
          .header('cache-control', `public, max-age=${CACHE_SECONDS}`)
          .send(picture);
      });
    }
  },
};
