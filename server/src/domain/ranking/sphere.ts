import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '@food/core';

// Places are held as points on the unit sphere, where a distance needs no trigonometry but one asin.

export type Point = readonly [x: number, y: number, z: number];

/** Further than any two places are apart, so that what has no pin loses every tie. */
export const NO_DISTANCE = 100_000_000;

const NOWHERE: Point = [NaN, NaN, NaN];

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

function chordSquared(from: Point, points: ArrayLike<number>, offset: number): number {
  const x = from[0] - (points[offset] as number);
  const y = from[1] - (points[offset + 1] as number);
  const z = from[2] - (points[offset + 2] as number);
  return x * x + y * y + z * z;
}

/** Whole metres along the great circle to the point that starts at `offset`. */
export function metersTo(from: Point, points: ArrayLike<number>, offset = 0): number {
  const halfChord = Math.sqrt(chordSquared(from, points, offset)) / 2;
  if (Number.isNaN(halfChord)) return NO_DISTANCE;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, halfChord)));
}

/** True only where `metersTo` is above `meters`, and far cheaper: no arc is shorter than its chord. */
export function surelyBeyond(
  from: Point,
  points: Float64Array,
  offset: number,
  meters: number,
): boolean {
  const limit = (meters + 1) / EARTH_RADIUS_METERS;
  return chordSquared(from, points, offset) > limit * limit;
}
