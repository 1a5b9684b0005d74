import {
  CUISINES,
  DIETARY_FLAGS,
  toValues,
  type Cuisine,
  type DietaryFlag,
  type TasteProfile,
} from '@food/core';

// A venue's traits are bits: two words of cuisines, and one of dietary flags and these.

export const CAFE = 1 << 8;
export const TASTED = 1 << 9;
export const HIDDEN = 1 << 10;

function bitsOf<Name>(names: readonly Name[], chosen: readonly Name[], from = 0): number {
  let bits = 0;
  for (const name of chosen) {
    const bit = names.indexOf(name) - from;
    if (bit >= 0 && bit < 32) bits |= 1 << bit;
  }
  return bits;
}

export interface Traits {
  lowCuisines: number;
  highCuisines: number;
  dietary: number;
}

export function traitsOf(holder: {
  cuisines: readonly Cuisine[];
  dietary: readonly DietaryFlag[];
}): Traits {
  return {
    lowCuisines: bitsOf(CUISINES, holder.cuisines),
    highCuisines: bitsOf(CUISINES, holder.cuisines, 32),
    dietary: bitsOf(DIETARY_FLAGS, holder.dietary),
  };
}

export function dietaryFlagsIn(bits: number): DietaryFlag[] {
  return DIETARY_FLAGS.filter((_, bit) => (bits & (1 << bit)) !== 0);
}

/** A diner's taste in the form that the index compares. */
export interface Palate extends Traits {
  values: number[];
}

export function palateOf(taste: TasteProfile): Palate {
  return { values: toValues(taste), ...traitsOf(taste) };
}
