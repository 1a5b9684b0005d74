import { STREET_ZOOM, streetTileAt } from '@food/core';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import type { Geometry } from 'geojson';
import { remembered } from '../collections';
import { boundsOf, isRing, isWhole, linesOf, ringsOf, type Path, type Point } from '../osm/shapes';
import { AREA_LAYERS, type MapLayer } from './layers';
import { EXTENT, TileWriter, type CutTile } from './tile-writer';

export interface Drawable extends MapLayer {
  /** Unique among ways and relations together. */
  id: number;
  outer: Path[];
  inner: Path[];
}

/** How far past its edge a tile is drawn, in its own units. */
const BUFFER = 128;
const CUT = { extent: EXTENT, buffer: BUFFER, maxZoom: STREET_ZOOM, clip: true };
/** Water or woods across more tiles than this wait until it is known which tiles have roads. */
const MAX_TILES_AT_ONCE = 4;

function holds(ring: Point[], [lon, lat]: Point): boolean {
  let inside = false;
  ring.reduce(([fromLon, fromLat], to) => {
    const [toLon, toLat] = to;
    const crossing = fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
    if (fromLat > lat !== toLat > lat && lon < crossing) inside = !inside;
    return to;
  });
  return inside;
}

function geometryOf({ layer, outer, inner }: Drawable): Geometry {
  if (!AREA_LAYERS.has(layer))
    return { type: 'MultiLineString', coordinates: outer.flatMap(linesOf) };
  const holes = ringsOf(inner);
  const polygons = ringsOf(outer).map((ring) => [
    ring,
    ...holes.filter(([corner]) => corner && holds(ring, corner)),
  ]);
  return { type: 'MultiPolygon', coordinates: polygons };
}

/** The columns and rows of the first and the last tile that a shape may touch. */
function tilesUnder({ outer }: Drawable): {
  left: number;
  top: number;
  right: number;
  bottom: number;
} {
  const [west, south, east, north] = boundsOf(outer.flat().filter((point) => point !== null));
  const first = streetTileAt({ lat: north, lon: west });
  const last = streetTileAt({ lat: south, lon: east });
  return {
    left: Math.floor(first.x),
    top: Math.floor(first.y),
    right: Math.floor(last.x),
    bottom: Math.floor(last.y),
  };
}

/** Cuts shapes into street tiles as they come, so that only the tiles' bytes are kept. */
export class TileCutter {
  private readonly tiles = new Map<number, TileWriter>();
  private readonly wide: Drawable[] = [];

  add(drawable: Drawable): void {
    if (this.addUncut(drawable)) return;
    const { left, top, right, bottom } = tilesUnder(drawable);
    if (drawable.layer !== 'road' && (right - left + 1) * (bottom - top + 1) > MAX_TILES_AT_ONCE) {
      this.wide.push(drawable);
      return;
    }
    const tiles: TileWriter[] = [];
    for (let x = left; x <= right; x++)
      for (let y = top; y <= bottom; y++) tiles.push(this.tile(x, y));
    cutInto(tiles, drawable);
  }

  /** The tiles that have a road. */
  finish(): CutTile[] {
    const tiles = [...this.tiles.values()].filter((tile) => tile.has('road'));
    this.tiles.clear();
    for (const drawable of this.wide.splice(0)) {
      const { left, top, right, bottom } = tilesUnder(drawable);
      const under = tiles.filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom);
      cutInto(under, drawable);
    }
    return tiles.map((tile) => tile.finish());
  }

  private tile(x: number, y: number): TileWriter {
    return remembered(this.tiles, x * 2 ** STREET_ZOOM + y, () => new TileWriter(x, y));
  }

  /** Nearly every shape is one way inside one tile, which needs no joining and no clipping. */
  private addUncut(drawable: Drawable): boolean {
    const [path] = drawable.outer;
    if (!path || drawable.outer.length + drawable.inner.length > 1 || !isWhole(path)) return false;
    const isArea = AREA_LAYERS.has(drawable.layer);
    if (isArea ? !isRing(path) : path.length < 2) return false;
    const points: Point[] = [];
    let tile: TileWriter | undefined;
    for (const [lon, lat] of path) {
      const { x, y } = streetTileAt({ lat, lon });
      tile ??= this.tile(Math.floor(x), Math.floor(y));
      if (Math.floor(x) !== tile.x || Math.floor(y) !== tile.y) return false;
      points.push([Math.round((x - tile.x) * EXTENT), Math.round((y - tile.y) * EXTENT)]);
    }
    tile?.add(drawable, [isArea && !isClockwise(points) ? points.reverse() : points]);
    return true;
  }
}

/** As an outer ring must be, in a tile's units, which run downward. */
function isClockwise(ring: Point[]): boolean {
  let area = 0;
  ring.reduce((from, to) => {
    area += from[0] * to[1] - to[0] * from[1];
    return to;
  });
  return area > 0;
}

function cutInto(tiles: TileWriter[], drawable: Drawable): void {
  if (tiles.length === 0) return;
  const geometry = geometryOf(drawable);
  for (const tile of tiles) {
    for (const feature of geoJSONToTile(geometry, STREET_ZOOM, tile.x, tile.y, CUT).features) {
      if (feature.type !== 1) tile.add(drawable, feature.geometry);
    }
  }
}
