import { DIMENSIONS, MAX_DISTANCE, TASTE_MAX, type Tags } from '@food/core';

// A match falls linearly with each dimension's distance, and a slider has six positions. So 36
// bytes a venue tell how well it can possibly score, without a look at its dishes.

const STEPS = TASTE_MAX + 1;
export const BOUND_BYTES = DIMENSIONS.length * STEPS;
/** Distances are rounded down to this fraction of a step, which makes five steps 255. */
const UNITS_PER_STEP = 51;
const PERCENT_PER_UNIT = 100 / (MAX_DISTANCE * UNITS_PER_STEP);
/** Each dish's match may be rounded up by a half; the rest covers float error. */
const ROUNDING = 0.500001;

/** For each dimension and slider value, the dishes' mean distance. */
export function writeBounds(dishes: readonly Tags[], means: Uint8Array, slot: number): void {
  for (let cell = 0; cell < BOUND_BYTES; cell += 1) {
    const dimension = Math.floor(cell / STEPS);
    let total = 0;
    for (const { tagSums, tagCount } of dishes) {
      total += Math.abs((cell % STEPS) - (tagSums[dimension] ?? 0) / tagCount);
    }
    means[slot * BOUND_BYTES + cell] = Math.floor((total / (dishes.length || 1)) * UNITS_PER_STEP);
  }
}

/** The mean of the venue's rounded dish matches is not above this. */
export function ceilingOf(table: Uint8Array, slot: number, values: readonly number[]): number {
  const start = slot * BOUND_BYTES;
  let units = 0;
  for (let dimension = 0; dimension < DIMENSIONS.length; dimension += 1) {
    units += table[start + dimension * STEPS + (values[dimension] ?? 0)] ?? 0;
  }
  return 100 - units * PERCENT_PER_UNIT + ROUNDING;
}
