import { DIMENSIONS, percentAtDistance, TASTE_MAX, type Tags } from '@food/core';

// Each dimension is cut into three bands, and so all tastes into 729 cells. The best dishes for a
// diner lie in the few cells around their taste, and the other cells need no look.

const BANDS = 3;
const CELLS = BANDS ** DIMENSIONS.length;

/** A cell lists each dish as one number: its place in the menu times this, plus its venue's slot. */
export const MENU_STEP = 2 ** 26;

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
