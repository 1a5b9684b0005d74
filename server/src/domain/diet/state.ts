import { dietOf, NOTHING_SAID, type DietaryFlag, type DietFacts, type DishDiet } from '@food/core';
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
