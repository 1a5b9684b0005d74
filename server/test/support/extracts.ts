import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { STREET_ZOOM, streetTileAt } from '@food/core';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { encodePbf } from './pbf';

export const node = (id, { lat, lon }, tags = undefined) => ({ type: 'node', id, lat, lon, tags });
export const way = (id, refs, tags = undefined) => ({ type: 'way', id, refs, tags });

/** A road with a node at each position; the nodes take the ids that follow the road's own. */
export function road(id, name, positions) {
  const nodes = positions.map((position, index) => node(id + index, position));
  return [
    ...nodes,
    way(
      id,
      nodes.map((point) => point.id),
      { highway: 'residential', name },
    ),
  ];
}

/** Imports elements, or a file of the given bytes, and resolves to what the command printed. */
export async function importExtract(community, content) {
  const path = join(community.services.settings.dataDir, `${randomUUID()}.osm.pbf`);
  await writeFile(path, Array.isArray(content) ? encodePbf(content) : content);
  return (await community.admin('import-osm', path)).join('\n');
}

/** The features of one layer in the street tile at a position. */
export async function tileFeatures(community, position, layerName) {
  const { x, y } = streetTileAt(position);
  const response = await community.app.inject(
    `/v1/map/tiles/${STREET_ZOOM}/${Math.floor(x)}/${Math.floor(y)}`,
  );
  if (response.statusCode === 204) return [];
  const layer = new VectorTile(new Pbf(gunzipSync(response.rawPayload))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}
