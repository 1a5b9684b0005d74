import { gunzipSync, gzipSync } from 'node:zlib';
import { streetTileAt, type Position } from '@food/core';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { fromVectorTileJs } from '@maplibre/vt-pbf';
import { and, eq, sql } from 'drizzle-orm';
import Pbf from 'pbf';
import { statement, type Db } from '../../../platform/db/database';
import { streetTiles } from '../../../platform/db/schema';
import { BUILT_LAYERS, squareAt, SQUARES_ACROSS } from './squares';
import type { CutTile } from './tile-writer';

function featuresOf(tile: VectorTile, name: string): VectorTileFeature[] {
  const layer = tile.layers[name];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function builtSquares(tile: VectorTile): Set<number> {
  const squares = new Set<number>();
  for (const feature of BUILT_LAYERS.flatMap((layer) => featuresOf(tile, layer))) {
    for (const { x, y } of feature.loadGeometry().flat()) {
      const square = squareAt(x / feature.extent, y / feature.extent);
      if (square !== null) squares.add(square);
    }
  }
  return squares;
}

/** Whether a feature lies well inside the part of a tile that an extract covers. */
function isSurrounded(feature: VectorTileFeature, squares: Set<number>): boolean {
  const [left = 0, top = 0] = feature.bbox();
  const steps = [-1, 0, 1].map((step) => step / SQUARES_ACROSS);
  return steps.every((across) =>
    steps.every((down) => {
      const square = squareAt(left / feature.extent + across, top / feature.extent + down);
      return square === null || squares.has(square);
    }),
  );
}

/** A new tile, with what the old one showed beyond the new extract's edge. */
function overlay(fresh: VectorTile, squares: Set<number>, old: VectorTile): Uint8Array {
  const layers = Object.entries({ ...old.layers, ...fresh.layers }).map(([name, layer]) => {
    const features = featuresOf(fresh, name);
    const ids = new Set(features.map(({ id }) => id));
    for (const feature of featuresOf(old, name)) {
      if (!ids.has(feature.id) && !isSurrounded(feature, squares)) features.push(feature);
    }
    const feature = (index: number): VectorTileFeature => features[index] as VectorTileFeature;
    const { version, extent } = layer;
    return [name, { name, version, extent, length: features.length, feature }] as const;
  });
  return fromVectorTileJs({ layers: Object.fromEntries(layers) });
}

const decode = (bytes: Uint8Array): VectorTile => new VectorTile(new Pbf(bytes));

const isTile = and(
  eq(streetTiles.x, sql.placeholder('x')),
  eq(streetTiles.y, sql.placeholder('y')),
);
const tileBytes = statement((db) =>
  db.select({ gzipped: streetTiles.gzipped }).from(streetTiles).where(isTile),
);
const tileSquares = statement((db) =>
  db
    .select({ squares: streetTiles.squares, sample: streetTiles.sample })
    .from(streetTiles)
    .where(isTile),
);

export async function gzippedTile(db: Db, x: number, y: number): Promise<Uint8Array | null> {
  const [tile] = await tileBytes(db).execute({ x, y });
  return tile?.gzipped ?? null;
}

export async function storeTile(db: Db, tile: CutTile): Promise<void> {
  const { x, y, gzipped, squares } = tile;
  await db
    .delete(streetTiles)
    .where(and(eq(streetTiles.x, x), eq(streetTiles.y, y), streetTiles.sample));
  let content = { gzipped, squares };
  const old = squares.length < SQUARES_ACROSS ** 2 ? await gzippedTile(db, x, y) : null;
  if (old) {
    if (Buffer.compare(old, gzipped) === 0) return;
    const merged = overlay(decode(gunzipSync(gzipped)), new Set(squares), decode(gunzipSync(old)));
    content = { gzipped: gzipSync(merged), squares: [...builtSquares(decode(merged))] };
  }
  // As base64, since the embedded database takes seconds to spell out a city's tiles in hexadecimal.
  await db.execute(sql`insert into street_tiles (x, y, gzipped, squares)
    values (${x}, ${y}, decode(${Buffer.from(content.gzipped).toString('base64')}, 'base64'),
      ${sql.param(content.squares)}::smallint[])
    on conflict (x, y) do update set gzipped = excluded.gzipped, squares = excluded.squares`);
}

export async function coverageAt(
  db: Db,
  position: Position,
): Promise<{ streets: boolean; madeUp: boolean }> {
  const { x, y } = streetTileAt(position);
  const [tile] = await tileSquares(db).execute({ x: Math.floor(x), y: Math.floor(y) });
  const square = squareAt(x % 1, y % 1);
  const streets = tile?.squares.some((built) => built === square) ?? false;
  return { streets, madeUp: tile?.sample ?? false };
}
