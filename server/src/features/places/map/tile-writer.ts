import { gzipSync } from 'node:zlib';
import type { StreetLayer } from '@food/core';
import Pbf from 'pbf';
import { remembered } from '../collections';
import type { Point } from '../osm/shapes';
import { AREA_LAYERS, type MapLayer } from './layers';
import { BUILT_LAYERS, squareAt } from './squares';

// Field numbers and commands are those of the Mapbox vector tile specification, version 2.

export interface CutTile {
  x: number;
  y: number;
  gzipped: Uint8Array;
  /** Its squares that hold a road or a building. */
  squares: number[];
}

/** The units along a tile's side. */
export const EXTENT = 8192;
const KEYS = ['class', 'name'];
const TYPE = { line: 2, area: 3 };
const COMMAND = { moveTo: 1, lineTo: 2, close: 7 };

const command = (id: number, count: number): number => count * 8 + id;

function writeParts({ parts, closed }: { parts: Point[][]; closed: boolean }, pbf: Pbf): void {
  let [x, y] = [0, 0];
  for (const part of parts) {
    const count = part.length - Number(closed);
    for (let index = 0; index < count; index++) {
      const [toX, toY] = part[index] ?? [x, y];
      if (index === 0) pbf.writeVarint(command(COMMAND.moveTo, 1));
      if (index === 1) pbf.writeVarint(command(COMMAND.lineTo, count - 1));
      pbf.writeSVarint(toX - x);
      pbf.writeSVarint(toY - y);
      x = toX;
      y = toY;
    }
    if (closed) pbf.writeVarint(command(COMMAND.close, 1));
  }
}

/** A tile that is written a feature at a time. The libraries want all its features as objects. */
export class TileWriter {
  private readonly layers = new Map<StreetLayer, { pbf: Pbf; values: Map<string, number> }>();
  private readonly squares = new Set<number>();

  constructor(
    readonly x: number,
    readonly y: number,
  ) {}

  has(layer: StreetLayer): boolean {
    return this.layers.has(layer);
  }

  /** `parts` are lines or closed rings, in the tile's units. */
  add({ id, layer, roadClass, name }: MapLayer & { id: number }, parts: Point[][]): void {
    const { pbf, values } = remembered(this.layers, layer, () => ({
      pbf: new Pbf(),
      values: new Map<string, number>(),
    }));
    const tags: number[] = [];
    [roadClass, name].forEach((value, key) => {
      if (value)
        tags.push(
          key,
          remembered(values, value, () => values.size),
        );
    });
    const closed = AREA_LAYERS.has(layer);
    const writeFeature = (): void => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, tags);
      pbf.writeVarintField(3, closed ? TYPE.area : TYPE.line);
      pbf.writeMessage(4, writeParts, { parts, closed });
    };
    pbf.writeMessage(2, writeFeature, null);
    if (!BUILT_LAYERS.includes(layer)) return;
    for (const part of parts) {
      for (const [x, y] of part) {
        const square = squareAt(x / EXTENT, y / EXTENT);
        if (square !== null) this.squares.add(square);
      }
    }
  }

  finish(): CutTile {
    const tile = new Pbf();
    for (const [name, { pbf, values }] of this.layers) {
      pbf.writeVarintField(15, 2);
      pbf.writeStringField(1, name);
      pbf.writeVarintField(5, EXTENT);
      for (const key of KEYS) pbf.writeStringField(3, key);
      for (const value of values.keys())
        pbf.writeMessage(4, () => pbf.writeStringField(1, value), null);
      tile.writeBytesField(3, pbf.finish());
    }
    this.layers.clear();
    // A copy, since zlib's result is a view of a larger buffer.
    const gzipped = new Uint8Array(gzipSync(tile.finish()));
    return { x: this.x, y: this.y, gzipped, squares: [...this.squares] };
  }
}
