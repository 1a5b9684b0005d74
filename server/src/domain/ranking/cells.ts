import { DIMENSIONS, MAX_DISTANCE, percentAtDistance, TASTE_MAX, type Tags } from '@food/core';
import { codeOfValues } from '../counters/taste-code';
import { marksOfName } from '../name-index/marks';
import type { TastedDish } from './dish-table';

// Each dimension is cut into three bands, and so all tastes into 729 cells. The best dishes for a
// diner lie in the few cells around their taste, and the other cells need no look.

const BANDS = 3;
const CELLS = BANDS ** DIMENSIONS.length;

export function cellOf({ tagSums, tagCount }: Tags): number {
  return DIMENSIONS.reduce((cell, _, at) => {
    const band = Math.floor((BANDS * (tagSums[at] ?? 0)) / (TASTE_MAX * tagCount));
    return cell * BANDS + Math.min(band, BANDS - 1);
  }, 0);
}

/** How far a value lies outside a band, in thirds of a step. */
function gap(value: number, band: number): number {
  return Math.max(0, band * TASTE_MAX - value * BANDS, value * BANDS - (band + 1) * TASTE_MAX);
}

/** Every cell with the best match that a dish in it can have, the highest first. */
export function* cellsAround(
  values: readonly number[],
): Generator<[cell: number, ceiling: number]> {
  let gaps = [0];
  for (const value of values) {
    const nearer = gaps;
    gaps = [];
    for (const sofar of nearer) {
      for (let band = 0; band < BANDS; band += 1) gaps.push(sofar + gap(value, band));
    }
  }
  const keys = new Uint32Array(gaps).map((total, cell) => total * CELLS + cell).sort();
  for (const key of keys) yield [key % CELLS, percentAtDistance(Math.floor(key / CELLS), BANDS)];
}

function bitCount(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

const PERCENT_AT_STEPS = Uint8Array.from({ length: MAX_DISTANCE + 1 }, (_, steps) =>
  percentAtDistance(steps, 1),
);
const WORDS = 5;

/**
 * The dishes of one cell. Each has its venue's slot and its place in the menu. The taste codes of its
 * means rounded down and up, and its name's marks, rule most out without a look at their sums.
 */
export class Cell {
  size = 0;
  private words = new Int32Array(WORDS);

  add(slot: number, place: number, { tagSums, tagCount, name }: TastedDish): void {
    if (this.size * WORDS === this.words.length) {
      const larger = new Int32Array(Math.ceil(this.size * 1.25) * WORDS);
      larger.set(this.words);
      this.words = larger;
    }
    const means = Array.from(tagSums, (sum) => sum / tagCount);
    const codes = [Math.floor, Math.ceil].map((round) => codeOfValues(means.map(round)));
    this.words.set([slot, place, ...codes, marksOfName(name)], this.size * WORDS);
    this.size += 1;
  }

  removeVenue(slot: number): void {
    for (let at = this.size - 1; at >= 0; at -= 1) {
      if (this.slot(at) !== slot) continue;
      this.size -= 1;
      this.words.copyWithin(at * WORDS, this.size * WORDS, (this.size + 1) * WORDS);
    }
  }

  slot(at: number): number {
    return this.words[at * WORDS] ?? 0;
  }

  place(at: number): number {
    return this.words[at * WORDS + 1] ?? 0;
  }

  marks(at: number): number {
    return this.words[at * WORDS + 4] ?? 0;
  }

  /** No less than the dish's match, from the whole steps by which the taste with this code misses. */
  ceiling(at: number, code: number): number {
    const under = (this.words[at * WORDS + 2] ?? 0) & ~code;
    const over = code & ~(this.words[at * WORDS + 3] ?? 0);
    return PERCENT_AT_STEPS[bitCount(under | over)] ?? 0;
  }
}
