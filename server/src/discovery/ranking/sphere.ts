import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '@food/core';

// Places are held as points on the unit sphere, where a distance needs no trigonometry but one asin.

export type Point = readonly [x: number, y: number, z: number];

/** Further than any two places are apart, so that what has no pin loses every tie. */
export const NO_DISTANCE = 100_000_000;

export const NOWHERE: Point = [NaN, NaN, NaN];

export function positionOf(place: { lat: number | null; lon: number | null }): Position | null {
  const { lat, lon } = place;
  return lat === null || lon === null ? null : { lat, lon };
}

export function pointOf(position: Position | null): Point {
  if (!position) return NOWHERE;
  const lat = position.lat * RADIANS_PER_DEGREE;
  const lon = position.lon * RADIANS_PER_DEGREE;
  return [Math.cos(lat) * Math.cos(lon), Math.cos(lat) * Math.sin(lon), Math.sin(lat)];
}

/** Whole metres along the great circle to the point that starts at `offset`. */
export function metersTo(from: Point, points: ArrayLike<number>, offset = 0): number {
  const x = from[0] - (points[offset] ?? NaN);
  const y = from[1] - (points[offset + 1] ?? NaN);
  const z = from[2] - (points[offset + 2] ?? NaN);
  const halfChord = Math.sqrt(x * x + y * y + z * z) / 2;
  if (Number.isNaN(halfChord)) return NO_DISTANCE;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, halfChord)));
}
