import type { Position } from '@food/core';
import { append } from '../collections';

/** Longitude, then latitude, as in GeoJSON. */
export type Point = [number, number];

/** A way's points, with null for each that lies outside the extract. */
export type Path = (Point | null)[];

/** A path in a quarter of the memory, for keeping. */
export function pack(path: Path): Float64Array {
  return Float64Array.from(path.flatMap((point) => point ?? [NaN, NaN]));
}

export function unpack(packed: Float64Array): Path {
  return Array.from({ length: packed.length / 2 }, (_, index): Point | null => {
    const lon = packed[index * 2] ?? NaN;
    return Number.isNaN(lon) ? null : [lon, packed[index * 2 + 1] ?? NaN];
  });
}

export function isWhole(path: Path): path is Point[] {
  return !path.includes(null);
}

export function isRing(points: Point[]): boolean {
  const [first, last] = [points[0], points.at(-1)];
  return points.length > 3 && first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

/** A path's stretches: it breaks where a node lies outside the extract. */
export function linesOf(path: Path): Point[][] {
  const stretches: Point[][] = [[]];
  for (const point of path) {
    if (point) stretches.at(-1)?.push(point);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** The closed rings that some paths form end to end; what does not close is left out. */
export function ringsOf(paths: Path[]): Point[][] {
  const unused = new Set(paths.filter(isWhole).filter((path) => path.length > 1));
  const byEnd = new Map<string, Point[][]>();
  for (const path of unused)
    for (const end of [path[0], path.at(-1)]) append(byEnd, String(end), path);
  const rings: Point[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isRing(ring)) {
      const end = String(ring.at(-1));
      const next = byEnd.get(end)?.find((path) => unused.has(path));
      if (!next) break;
      unused.delete(next);
      ring.push(...(String(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

/** The middle of whatever the extract holds of a shape. */
export function centreOf(path: Path): Position | null {
  const points = path.filter((point) => point !== null);
  return points.length > 0 ? middleOf(points) : null;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: Iterable<Point>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function middleOf(points: Point[]): Position {
  const [west, south, east, north] = boundsOf(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
