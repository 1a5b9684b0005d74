import { DIMENSIONS, FAVOURITE_STARS, LOW_STARS, type SliderMove } from '@food/core';
import { mean, risesWith } from './statistics';

export interface RatedTaste {
  stars: number;
  values: readonly number[];
}

const ENOUGH_DISHES = 10;
const ENOUGH_FAVOURITES = 5;
/** In slider steps. A smaller one is within what tags differ by. */
const SMALLEST_MOVE = 1.5;
const AGREEING_SHARE = 0.8;
/** High, since six sliders are tested anew after every rating. */
const CONVINCING_T = 3.5;

export function isFavourite({ stars }: Pick<RatedTaste, 'stars'>): boolean {
  return stars >= FAVOURITE_STARS;
}

function stepsFrom(value: number, { values }: RatedTaste, at: number): number {
  return Math.abs((values[at] ?? 0) - value);
}

/** Nearly every dish is a favourite close to the new value, or a disappointment nearer the old. */
function dishesAgree(rated: readonly RatedTaste[], at: number, { from, to }: SliderMove): boolean {
  const agreeing = rated.filter((dish) => {
    const [before, after] = [stepsFrom(from, dish, at), stepsFrom(to, dish, at)];
    return isFavourite(dish)
      ? after <= 1 && after < before
      : dish.stars <= LOW_STARS && before < after;
  });
  return agreeing.length >= Math.max(ENOUGH_DISHES, AGREEING_SHARE * rated.length);
}

/** The dishes that the move brings closer got more stars than the other five sliders explain. */
function starsFollow(
  rated: readonly RatedTaste[],
  at: number,
  { from, to }: SliderMove,
  sliders: readonly number[],
): boolean {
  const stars = rated.map((dish) => dish.stars);
  const gains = rated.map((dish) => stepsFrom(from, dish, at) - stepsFrom(to, dish, at));
  const elsewhere = rated.map((dish) =>
    mean(sliders.map((value, other) => (other === at ? 0 : stepsFrom(value, dish, other)))),
  );
  return risesWith(stars, gains, elsewhere) >= CONVINCING_T;
}

/**
 * Moves each slider to the favourites' average, where the ratings bear that out. The average alone
 * would not do: it follows what restaurants serve as much as what the diner likes.
 */
export function proposeMoves(
  sliders: readonly number[],
  rated: readonly RatedTaste[],
): SliderMove[] {
  const favourites = rated.filter(isFavourite);
  if (rated.length < ENOUGH_DISHES || favourites.length < ENOUGH_FAVOURITES) return [];
  return DIMENSIONS.flatMap((dimension, at) => {
    const from = sliders[at] ?? 0;
    const average = mean(favourites.map(({ values }) => values[at] ?? 0));
    if (Math.abs(average - from) < SMALLEST_MOVE) return [];
    const direction = average > from ? 'more' : 'less';
    const move: SliderMove = { dimension, direction, from, to: Math.round(average), average };
    return dishesAgree(rated, at, move) || starsFollow(rated, at, move, sliders) ? [move] : [];
  });
}
