import { STREET_ZOOM, streetTileAt, type StreetLayer } from '@food/core';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import { append } from '../collections';
import type { Drawable, Extract } from '../osm/extract';
import { boundsOf, type Point, type Shapes } from '../osm/shapes';
import { AREA_LAYERS } from './layers';

export interface CutTile {
  x: number;
  y: number;
  /** A Mapbox vector tile. */
  bytes: Uint8Array;
}

const EXTENT = 8192;
const CUT = { extent: EXTENT, buffer: 128, maxZoom: STREET_ZOOM, clip: true };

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

function geometryOf({ layer, outline }: Drawable, shapes: Shapes): Geometry {
  const members = outline.type === 'relation' ? outline.members : [];
  const ways = (inner: boolean): number[] =>
    members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
      .map(({ ref }) => ref);
  const outer = outline.type === 'way' ? [outline.id] : ways(false);
  if (!AREA_LAYERS.has(layer)) {
    const lines = outer.flatMap((id) => shapes.lines(id)).filter((line) => line.length > 1);
    return { type: 'MultiLineString', coordinates: lines };
  }
  const holes = shapes.rings(ways(true));
  const polygons = shapes
    .rings(outer)
    .map((ring) => [ring, ...holes.filter(([corner]) => corner && holds(ring, corner))]);
  return { type: 'MultiPolygon', coordinates: polygons };
}

function featureOf(drawable: Drawable, shapes: Shapes): Feature {
  const { roadClass, name, outline } = drawable;
  return {
    type: 'Feature',
    // Ways and relations are numbered apart.
    id: outline.id * 2 + (outline.type === 'way' ? 0 : 1),
    properties: { ...(roadClass && { class: roadClass }), ...(name && { name }) },
    geometry: geometryOf(drawable, shapes),
  };
}

/** Cuts an extract into street tiles, holding the coordinates of one tile at a time. */
export function* cutTiles({ drawables, shapes }: Extract): Generator<CutTile> {
  const byTile = new Map<string, Drawable[]>();
  const withRoads = new Map<string, { x: number; y: number }>();
  for (const drawable of drawables) {
    const points = shapes.points(drawable.outline);
    if (points.length === 0) continue;
    const [west, south, east, north] = boundsOf(points);
    const first = streetTileAt({ lat: north, lon: west });
    const last = streetTileAt({ lat: south, lon: east });
    for (let x = Math.floor(first.x); x <= last.x; x++) {
      for (let y = Math.floor(first.y); y <= last.y; y++) {
        append(byTile, `${x}/${y}`, drawable);
        if (drawable.layer === 'road') withRoads.set(`${x}/${y}`, { x, y });
      }
    }
  }
  for (const [key, tile] of withRoads) {
    const layers = new Map<StreetLayer, Feature[]>();
    for (const drawable of byTile.get(key) ?? []) {
      append(layers, drawable.layer, featureOf(drawable, shapes));
    }
    const cut = [...layers].map(([layer, features]) => {
      const collection = { type: 'FeatureCollection', features } as const;
      return [layer, geoJSONToTile(collection, STREET_ZOOM, tile.x, tile.y, CUT)] as const;
    });
    if (!cut.some(([layer, { features }]) => layer === 'road' && features.length > 0)) continue;
    yield {
      ...tile,
      bytes: fromGeojsonVt(Object.fromEntries(cut), { version: 2, extent: EXTENT }),
    };
  }
}
