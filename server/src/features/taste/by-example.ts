import {
  api,
  EXAMPLE_ROUNDS,
  fromValues,
  MOST_EXAMPLE_PAIRS,
  toValues,
  type Answer,
  type Cuisine,
  type DietaryFlag,
  type ExampleAnswer,
  type ExamplePick,
} from '@food/core';
import { read } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import { lessons, likelyTastes, meanOf } from './belief';
import { wellKnownDishes, type KnownDish } from './well-known';

const MOST_CUISINES = 5;
const PARTNER_SEARCHES = 3;

interface Pair {
  first: KnownDish;
  second: KnownDish;
}

function dishNamed(name: string): KnownDish {
  const dish = wellKnownDishes().find((each) => each.name === name);
  if (!dish)
    throw invalid({ answers: 'One of those dishes is not among the examples. Start again.' });
  return dish;
}

/**
 * A pair that teaches much, of two cuisines so that their pictures differ. Trying all pairs would
 * take too long, so each dish in turn keeps its place while the best partner for it is found.
 */
function nextPair(tastes: (readonly number[])[], dishes: KnownDish[]): Pair | null {
  const learnt = lessons(
    tastes,
    dishes.map(({ taste }) => toValues(taste)),
  );
  let pair: Pair | null = null;
  let held = 0;
  for (let search = 0; search < PARTNER_SEARCHES; search += 1) {
    const first = dishes[held];
    const [best] = dishes
      .flatMap((second, at) =>
        second.cuisine === first?.cuisine ? [] : [{ second, at, worth: learnt(held, at) }],
      )
      .sort((one, other) => other.worth - one.worth);
    if (!first || !best) break;
    pair = { first, second: best.second };
    held = best.at;
  }
  return pair;
}

/** The cuisines of the chosen dishes, most chosen first. "Neither" counts against both. */
function chosenCuisines(choices: (Pair & { pick: ExamplePick })[]): Cuisine[] {
  const votes = new Map<Cuisine, number>();
  for (const choice of choices) {
    for (const side of ['first', 'second'] as const) {
      const { cuisine } = choice[side];
      const vote = Number([side, 'both'].includes(choice.pick)) - Number(choice.pick === 'neither');
      votes.set(cuisine, (votes.get(cuisine) ?? 0) + vote);
    }
  }
  return [...votes]
    .filter(([, count]) => count > 0)
    .sort(([, one], [, other]) => other - one)
    .slice(0, MOST_CUISINES)
    .map(([cuisine]) => cuisine);
}

export function exampleStep(
  answers: readonly ExampleAnswer[],
  needs: readonly DietaryFlag[],
): Answer<typeof api.tasteByExample> {
  const choices = answers.flatMap(([first, second, pick]) =>
    pick === 'skip' ? [] : [{ first: dishNamed(first), second: dishNamed(second), pick }],
  );
  const tastes = likelyTastes(
    choices.map(({ first, second, pick }) => ({
      first: toValues(first.taste),
      second: toValues(second.taste),
      pick,
    })),
  );
  const shown = new Set(answers.flatMap(([first, second]) => [first, second]));
  const unseen = wellKnownDishes(needs).filter(({ name }) => !shown.has(name));
  const finished = choices.length >= EXAMPLE_ROUNDS || answers.length >= MOST_EXAMPLE_PAIRS;
  return {
    pair: finished ? null : nextPair(tastes, unseen),
    asked: answers.length,
    answered: choices.length,
    taste: fromValues(meanOf(tastes).map(Math.round)),
    cuisines: chosenCuisines(choices),
  };
}

export const tasteByExample = read(api.tasteByExample, (_, { query }) =>
  Promise.resolve(exampleStep(query.answers ?? [], query.dietary ?? [])),
);
