import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { api, STREET_ZOOM } from '@food/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { read } from '../../../http/endpoint';
import { found } from '../../../http/refusal';
import type { Services } from '../../../platform/services';
import { coverageAt, gzippedTile } from './stored-tiles';

const DAY_SECONDS = 86_400;

const column = z.coerce
  .number()
  .int()
  .min(0)
  .lt(2 ** STREET_ZOOM);
const tileAddress = z.object({ z: z.literal(String(STREET_ZOOM)), x: column, y: column });
const glyphAddress = z.object({ font: z.string(), range: z.string().regex(/^\d{1,6}-\d{1,6}$/) });

/** Noto Sans for a range of characters. The map draws those that it lacks with the device's font. */
async function glyphs(range: string): Promise<Buffer> {
  const manifest = createRequire(import.meta.url).resolve('smp-noto-glyphs/package.json');
  const folder = join(dirname(manifest), 'fixtures', 'glyphs');
  const file = (await readdir(folder)).find((name) => name === `${range}.pbf`);
  return file ? readFile(join(folder, file)) : Buffer.alloc(0);
}

export const mapCoverage = read(api.mapCoverage, ({ db }, { query }) => coverageAt(db, query));

/** Both are public data, and map libraries fetch them without the diner's token. */
export function mountMap(app: FastifyInstance, { db }: Services): void {
  const cached = {
    'cache-control': `public, max-age=${DAY_SECONDS}`,
    'cross-origin-resource-policy': 'cross-origin',
  };
  const tileSummary = `A Mapbox vector tile of streets at zoom ${STREET_ZOOM}; 204 where there are none`;
  app.get(
    '/v1/map/tiles/:z/:x/:y',
    { schema: { summary: tileSummary, security: [] } },
    async (request, reply) => {
      const { x, y } = found(tileAddress.safeParse(request.params).data, 'tile');
      const tile = await gzippedTile(db, x, y);
      if (!tile) return reply.code(204).send();
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .headers({ ...cached, 'content-encoding': 'gzip' })
        .send(tile);
    },
  );
  app.get(
    '/v1/map/glyphs/:font/:range',
    { schema: { summary: "Glyphs for the map's street names", security: [] } },
    async (request, reply) => {
      const { range } = found(glyphAddress.safeParse(request.params).data, 'font');
      return reply
        .type('application/x-protobuf')
        .headers(cached)
        .send(await glyphs(range));
    },
  );
}
