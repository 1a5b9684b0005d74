import {
  DIETARY_FLAGS,
  dietOf,
  isConfirmed,
  NOTHING_SAID,
  type DietaryFlag,
  type DietFacts,
  type DietState,
  type DishDiet,
} from '@food/core';
import { usuallyContains } from './contains';

export interface NamedFacts {
  name: string;
  dietFacts: DietFacts;
}

/** A dish's state for each need. One that is on no menu has only its name. */
export function dishDiet(
  needs: readonly DietaryFlag[],
  { name, dietFacts = NOTHING_SAID }: Pick<NamedFacts, 'name'> & Partial<NamedFacts>,
): DishDiet {
  return dietOf(needs, needs.length === 0 ? [] : usuallyContains(name), dietFacts);
}

/** The needs that a dish conflicts with and is confirmed for: a bit for each of `DIETARY_FLAGS`. */
export function dietMasks(dish: NamedFacts): { conflicts: number; confirmed: number } {
  const { diet } = dishDiet(DIETARY_FLAGS, dish);
  const maskOf = (holds: (state: DietState | undefined) => boolean): number =>
    DIETARY_FLAGS.reduce((mask, need, bit) => (holds(diet[need]) ? mask | (1 << bit) : mask), 0);
  return { conflicts: maskOf((state) => state === 'conflict'), confirmed: maskOf(isConfirmed) };
}
