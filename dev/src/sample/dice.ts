/** Seeded chance, so that generated content is the same each time. */
export interface Dice {
  /** From 0 up to, but not including, 1. */
  fraction: () => number;
  /** A whole number from 0 up to, but not including, `count`. */
  below: (count: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** Mulberry32. */
export function seededDice(seed: number): Dice {
  let state = seed;
  const fraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (count: number): number => Math.floor(fraction() * count);
  return {
    fraction,
    below,
    pick: (items) => {
      const item = items[below(items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
  };
}

/** How one taster might tag a dish: mostly as it is, sometimes a step off. */
export function tastedAs(dice: Dice, values: readonly number[]): number[] {
  return values.map((value) => Math.max(0, Math.min(5, value + dice.pick([-1, 0, 0, 0, 1]))));
}
