import { closeness, DIMENSIONS, MAX_DISTANCE, percentAtDistance, type Tags } from '@food/core';
import { codeOfValues } from '../../figures/taste-code';

export type TastedDish = Tags & { id: string };

const COUNT = DIMENSIONS.length;
const ID = COUNT + 1;
const ID_WORDS = 4;
const STRIDE = ID + ID_WORDS;

const PERCENT_AT_STEPS = Uint8Array.from({ length: MAX_DISTANCE + 1 }, (_, steps) =>
  percentAtDistance(steps, 1),
);

function bitCount(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Rows of six sums, a tag count and a 16-byte id, in one typed array. */
export class DishTable {
  readonly capacity: number;
  length = 0;
  private readonly cells: Int32Array;
  private readonly bytes: Buffer;
  /** For each row, the taste codes of its means rounded down and rounded up. */
  private readonly boxes: Int32Array;

  constructor(capacity: number) {
    this.capacity = capacity;
    this.cells = new Int32Array(capacity * STRIDE);
    this.bytes = Buffer.from(this.cells.buffer);
    this.boxes = new Int32Array(capacity * 2);
  }

  /** Takes `count` more rows, and gives the first. */
  claim(count: number): number {
    this.length += count;
    return this.length - count;
  }

  write(row: number, { id, tagSums, tagCount }: TastedDish): void {
    this.cells.set(tagSums, row * STRIDE);
    this.cells[row * STRIDE + COUNT] = tagCount;
    this.bytes.write(id.replaceAll('-', ''), (row * STRIDE + ID) * 4, 'hex');
    const means = Array.from(tagSums, (sum) => sum / tagCount);
    this.boxes[row * 2] = codeOfValues(means.map(Math.floor));
    this.boxes[row * 2 + 1] = codeOfValues(means.map(Math.ceil));
  }

  /** Appends another table's rows, and gives the first. */
  adopt(other: DishTable, start: number, count: number): number {
    const row = this.claim(count);
    this.cells.set(other.cells.subarray(start * STRIDE, (start + count) * STRIDE), row * STRIDE);
    this.boxes.set(other.boxes.subarray(start * 2, (start + count) * 2), row * 2);
    return row;
  }

  /** No less than `percent`, from the whole steps by which the taste with this code misses. */
  ceiling(row: number, code: number): number {
    const under = (this.boxes[row * 2] ?? 0) & ~code;
    const over = code & ~(this.boxes[row * 2 + 1] ?? 0);
    return PERCENT_AT_STEPS[bitCount(under | over)] ?? 0;
  }

  percent(row: number, values: readonly number[]): number {
    return closeness(values, this.cells, this.cells[row * STRIDE + COUNT] ?? 0, row * STRIDE);
  }

  tags(row: number): Tags {
    const start = row * STRIDE;
    return {
      tagSums: this.cells.subarray(start, start + COUNT),
      tagCount: this.cells[start + COUNT] ?? 0,
    };
  }

  id(row: number): string {
    const start = (row * STRIDE + ID) * 4;
    const hex = this.bytes.toString('hex', start, start + ID_WORDS * 4);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }
}
