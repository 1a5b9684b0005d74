import { RADIANS_PER_DEGREE, type Position } from './geo';

/** Street tiles are cut at this one zoom, and the map enlarges them. */
export const STREET_ZOOM = 14;

export const STREET_LAYERS = ['green', 'water', 'waterline', 'building', 'road'] as const;
export type StreetLayer = (typeof STREET_LAYERS)[number];
export type RoadClass = 'main' | 'street' | 'path';

const TILES_ACROSS = 2 ** STREET_ZOOM;

/** The Web Mercator street tile that holds a position. */
export function streetTileOf({ lat, lon }: Position): { x: number; y: number } {
  const column = (share: number): number =>
    Math.max(0, Math.min(TILES_ACROSS - 1, Math.floor(share * TILES_ACROSS)));
  const north = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  return { x: column((lon + 180) / 360), y: column((1 - north) / 2) };
}
