import { RADIANS_PER_DEGREE, type Position } from './geo';

/** Street tiles are cut at this one zoom, and the map enlarges them. */
export const STREET_ZOOM = 14;

export const STREET_LAYERS = ['green', 'water', 'waterline', 'building', 'road'] as const;
export type StreetLayer = (typeof STREET_LAYERS)[number];
export type RoadClass = 'main' | 'street' | 'path';

const TILES_ACROSS = 2 ** STREET_ZOOM;

/** A position in Web Mercator street tiles: the whole parts name its tile. */
export function streetTileAt({ lat, lon }: Position): { x: number; y: number } {
  const scale = (share: number): number => Math.max(0, Math.min(1 - 1e-12, share)) * TILES_ACROSS;
  const north = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  return { x: scale((lon + 180) / 360), y: scale((1 - north) / 2) };
}
