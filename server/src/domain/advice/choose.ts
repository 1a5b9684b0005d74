import {
  DIMENSIONS,
  hasConflict,
  TASTE_MAX,
  type DietaryFlag,
  type Taste,
  type TypicalDish,
} from '@food/core';
import { dishDiet } from '../diet/state';
import type { IndexedVenue } from '../ranking';
import { hasWholeMenu, listedAt, servedAt, type Served } from './served';

/** Who the advice is for: one diner, or everyone at a table. No dish conflicts with any need. */
export interface Diners {
  tastes: readonly Taste[];
  needs: readonly DietaryFlag[];
}

// Costs are in slider steps: one step on one dimension costs 1.

/** One wide gap spoils a dish more than several small ones, and too much heat most of all. */
const GAP_POWER = 1.5;
const TOO_HOT = 1.5;
const PER_DOUBT = 2;
const BY_COURSE = { main: 0, sweet: 0.5, starter: 1.5, drink: 3, side: Infinity };

/** The most that the six gaps may add up to for a dish to be called close. */
const CLOSE_STEPS = 7;
const CLOSE_GAP = 2;

function gapCost(taste: Taste, dish: Taste): number {
  let cost = 0;
  for (const dimension of DIMENSIONS) {
    const gap = dish[dimension] - taste[dimension];
    cost += Math.abs(gap) ** GAP_POWER * (dimension === 'spicy' && gap > 0 ? TOO_HOT : 1);
  }
  return cost;
}

export function isClose(taste: Taste, dish: Taste): boolean {
  const gaps = DIMENSIONS.map((dimension) => Math.abs(dish[dimension] - taste[dimension]));
  return Math.max(...gaps) <= CLOSE_GAP && gaps.reduce((sum, gap) => sum + gap) <= CLOSE_STEPS;
}

/**
 * How far these dishes as a whole lean the diner's way: the steps by which they lie beyond the
 * middle of each scale on the diner's side, weighted by how far out the diner is.
 */
export function leaning(taste: Taste, dishes: readonly Served[]): number {
  const middle = TASTE_MAX / 2;
  let total = 0;
  for (const dish of dishes) {
    for (const each of DIMENSIONS) total += (taste[each] - middle) * (dish.taste[each] - middle);
  }
  return total / middle / dishes.length;
}

/** The dishes that are worth advising, less any that conflicts with a need. */
export function reasonsToGo(served: readonly Served[], needs: Diners['needs']): Served[] {
  return served.filter((each) => each.reasonToGo && !hasConflict(dishDiet(needs, each)));
}

export interface Choice {
  served: Served;
  cost: number;
}

/** The dishes in the order in which one diner should consider them. */
export function choicesFor(taste: Taste, dishes: readonly Served[]): Choice[] {
  return dishes
    .map((served) => ({
      served,
      cost: gapCost(taste, served.taste) + PER_DOUBT * served.doubt + BY_COURSE[served.dish.course],
    }))
    .sort((one, other) => one.cost - other.cost);
}

/** The dish as an answer holds it, with its state for the needs of whoever reads it. */
export function typicalDishOf(served: Served, needs: Diners['needs']): TypicalDish {
  const { name, about, taste } = served;
  return { name, about, taste, ...dishDiet(needs, served) };
}

/** What an untasted venue probably serves and does not list yet, the best for the diner first. */
export function typicalDishes(venue: IndexedVenue, taste: Taste, needs: Diners['needs']): Served[] {
  if (venue.menu.tastedCount > 0 || venue.closedDown || hasWholeMenu(venue)) return [];
  const listed = new Set(listedAt(venue).map(({ dish }) => dish));
  const unlisted = reasonsToGo(servedAt(venue), needs).filter(({ dish }) => !listed.has(dish));
  return choicesFor(taste, unlisted).map(({ served }) => served);
}
