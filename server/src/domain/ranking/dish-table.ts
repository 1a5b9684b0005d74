import { closeness, DIMENSIONS, type Tags } from '@food/core';

export type TastedDish = Tags & { id: string; name: string };

const COUNT = DIMENSIONS.length;
const ID = COUNT + 1;
const ID_WORDS = 4;
const STRIDE = ID + ID_WORDS;

/** Rows of six sums, a tag count and a 16-byte id, in one typed array. */
export class DishTable {
  readonly capacity: number;
  length = 0;
  private readonly words: Int32Array;
  private readonly bytes: Buffer;

  constructor(capacity: number) {
    this.capacity = capacity;
    this.words = new Int32Array(capacity * STRIDE);
    this.bytes = Buffer.from(this.words.buffer);
  }

  /** Takes `count` more rows, and gives the first. */
  claim(count: number): number {
    this.length += count;
    return this.length - count;
  }

  write(row: number, { id, tagSums, tagCount }: TastedDish): void {
    this.words.set(tagSums, row * STRIDE);
    this.words[row * STRIDE + COUNT] = tagCount;
    this.bytes.write(id.replaceAll('-', ''), (row * STRIDE + ID) * 4, 'hex');
  }

  /** Appends another table's rows, and gives the first. */
  adopt(other: DishTable, start: number, count: number): number {
    const row = this.claim(count);
    this.words.set(other.words.subarray(start * STRIDE, (start + count) * STRIDE), row * STRIDE);
    return row;
  }

  percent(row: number, values: readonly number[]): number {
    return closeness(values, this.words, this.words[row * STRIDE + COUNT] ?? 0, row * STRIDE);
  }

  tags(row: number): Tags {
    const start = row * STRIDE;
    return {
      tagSums: this.words.subarray(start, start + COUNT),
      tagCount: this.words[start + COUNT] ?? 0,
    };
  }

  id(row: number): string {
    const start = (row * STRIDE + ID) * 4;
    const hex = this.bytes.toString('hex', start, start + ID_WORDS * 4);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }
}
