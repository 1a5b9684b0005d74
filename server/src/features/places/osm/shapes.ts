import type { Position } from '@food/core';
import { append } from '../collections';
import type { OsmElement } from './pbf';

/** Longitude, then latitude, as in GeoJSON. */
export type Point = [number, number];

/** A growing list of numbers outside the garbage-collected heap. */
class Column {
  private values = new Float64Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new Float64Array(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  at(index: number): number {
    return this.values[index] ?? NaN;
  }
}

/** Finds the order in which an id was added. Extracts are nearly always sorted, but need not be. */
class IdColumn extends Column {
  private sorted = true;
  private order: Uint32Array | null = null;

  override push(id: number): void {
    if (id < this.at(this.length - 1)) this.sorted = false;
    super.push(id);
  }

  indexOf(id: number): number | null {
    if (!this.sorted) {
      this.order ??= Uint32Array.from({ length: this.length }, (_, index) => index).sort(
        (a, b) => this.at(a) - this.at(b),
      );
    }
    for (let low = 0, high = this.length - 1; low <= high;) {
      const middle = (low + high) >>> 1;
      const index = this.order?.[middle] ?? middle;
      if (this.at(index) === id) return index;
      if (this.at(index) < id) low = middle + 1;
      else high = middle - 1;
    }
    return null;
  }
}

/** What a shape is drawn from: a way keeps only its id, since `Shapes` holds its nodes. */
export type Outline = Exclude<OsmElement, { type: 'way' }> | { type: 'way'; id: number };

/** The coordinates of a whole extract. Ask for shapes only once everything has been added. */
export class Shapes {
  private readonly nodeIds = new IdColumn();
  private readonly lons = new Column();
  private readonly lats = new Column();
  private readonly wayIds = new IdColumn();
  private readonly wayEnds = new Column();
  private readonly refs = new Column();

  add(element: OsmElement): void {
    if (element.type === 'node') {
      this.nodeIds.push(element.id);
      this.lons.push(element.lon);
      this.lats.push(element.lat);
    } else if (element.type === 'way') {
      for (const ref of element.refs) this.refs.push(ref);
      this.wayIds.push(element.id);
      this.wayEnds.push(this.refs.length);
    }
  }

  /** The middle of whatever the extract holds of a shape. */
  centre(outline: Outline): Position | null {
    const points = this.points(outline);
    return points.length > 0 ? middleOf(points) : null;
  }

  points(outline: Outline): Point[] {
    if (outline.type === 'node') return [[outline.lon, outline.lat]];
    if (outline.type === 'way') return this.lines(outline.id).flat();
    return outline.members.flatMap(({ type, ref }) => {
      if (type === 'way') return this.lines(ref).flat();
      const point = type === 'node' ? this.point(ref) : null;
      return point ? [point] : [];
    });
  }

  /** A way's stretches: it breaks where a node lies outside the extract. */
  lines(wayId: number): Point[][] {
    const stretches: Point[][] = [[]];
    for (const ref of this.nodesOf(wayId)) {
      const point = this.point(ref);
      if (point) stretches.at(-1)?.push(point);
      else stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 0);
  }

  /** The closed rings that some ways form end to end; what does not close is left out. */
  rings(wayIds: number[]): Point[][] {
    const unused = new Set(wayIds.map((id) => this.nodesOf(id)).filter((way) => way.length > 1));
    const byEnd = new Map<number | undefined, number[][]>();
    for (const way of unused) for (const end of [way[0], way.at(-1)]) append(byEnd, end, way);
    const rings: Point[][] = [];
    for (const first of unused) {
      unused.delete(first);
      const ring = [...first];
      while (ring[0] !== ring.at(-1)) {
        const next = byEnd.get(ring.at(-1))?.find((way) => unused.has(way));
        if (!next) break;
        unused.delete(next);
        ring.push(...(next[0] === ring.at(-1) ? next : next.toReversed()).slice(1));
      }
      const points = ring.map((ref) => this.point(ref)).filter((point) => point !== null);
      if (ring[0] === ring.at(-1) && points.length === ring.length) rings.push(points);
    }
    return rings;
  }

  private point(nodeId: number): Point | null {
    const index = this.nodeIds.indexOf(nodeId);
    return index === null ? null : [this.lons.at(index), this.lats.at(index)];
  }

  private nodesOf(wayId: number): number[] {
    const index = this.wayIds.indexOf(wayId);
    if (index === null) return [];
    const nodes: number[] = [];
    const end = this.wayEnds.at(index);
    for (let at = index && this.wayEnds.at(index - 1); at < end; at++) nodes.push(this.refs.at(at));
    return nodes;
  }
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
