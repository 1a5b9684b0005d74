import { DIMENSIONS, FAVOURITE_STARS, LOW_STARS, TASTE_MAX, type SliderMove } from '@food/core';
import { guideDishes } from '../../domain/dish-guide';
import { mean, risesWith } from './statistics';

export interface RatedTaste {
  stars: number;
  values: readonly number[];
}

const ENOUGH_DISHES = 10;
const ENOUGH_FAVOURITES = 5;
/** In slider steps. A smaller one is within what tags differ by. */
const SMALLEST_MOVE = 2;
const AGREEING_SHARE = 0.8;
/** Whoever rates kindly has many favourites that taste as most dishes do. */
const AGREEING_SHARE_IF_ORDINARY = 0.95;
/** High, since six sliders are tested anew after every rating. */
const CONVINCING_T = 3.3;
/** Student's t needs about this much more, over its degrees of freedom, to be as sure. */
const SMALL_SAMPLE_MARGIN = 4;
const VALUES = Array.from({ length: TASTE_MAX + 1 }, (_, value) => value);

/** One slider, with what the diner rated. */
interface Evidence {
  rated: readonly RatedTaste[];
  sliders: readonly number[];
  at: number;
  from: number;
  /** Of the favourites. */
  average: number;
}

let ordinaryTaste: number[] | undefined;

function isOrdinary(at: number, value: number): boolean {
  ordinaryTaste ??= DIMENSIONS.map((dimension) =>
    mean(
      guideDishes().flatMap(({ course, taste }) => (course === 'drink' ? [] : taste[dimension])),
    ),
  );
  return Math.abs(value - (ordinaryTaste[at] ?? 0)) <= 1;
}

export function isFavourite({ stars }: Pick<RatedTaste, 'stars'>): boolean {
  return stars >= FAVOURITE_STARS;
}

function stepsFrom(value: number, { values }: RatedTaste, at: number): number {
  return Math.abs((values[at] ?? 0) - value);
}

/** The favourites' average, if nearly every dish is a favourite close to it or a disappointment far from it. */
function agreedValue({ rated, at, from, average }: Evidence): number | undefined {
  const to = Math.round(average);
  const agreeing = rated.filter((dish) => {
    const [before, after] = [stepsFrom(from, dish, at), stepsFrom(to, dish, at)];
    return isFavourite(dish)
      ? after <= 1 && after <= before
      : dish.stars <= LOW_STARS && before < after;
  });
  const share = isOrdinary(at, to) ? AGREEING_SHARE_IF_ORDINARY : AGREEING_SHARE;
  const enough = agreeing.length >= Math.max(ENOUGH_DISHES, share * rated.length);
  return enough && Math.abs(to - from) >= SMALLEST_MOVE ? to : undefined;
}

/**
 * A value such that the dishes it brings closer got more stars than the other five sliders explain.
 * Of several, the nearest to the favourites, which must lie that way too.
 */
function explainingValue({ rated, sliders, at, from, average }: Evidence): number | undefined {
  const stars = rated.map((dish) => dish.stars);
  const elsewhere = rated.map((dish) =>
    mean(sliders.map((value, other) => (other === at ? 0 : stepsFrom(value, dish, other)))),
  );
  const convincing = CONVINCING_T * (1 + SMALL_SAMPLE_MARGIN / (rated.length - 3));
  const explains = (to: number): boolean => {
    const gains = rated.map((dish) => stepsFrom(from, dish, at) - stepsFrom(to, dish, at));
    return risesWith(stars, gains, elsewhere) >= convincing;
  };
  const lean = Math.sign(Math.round(average) - from);
  return VALUES.filter((to) => (to - from) * lean >= SMALLEST_MOVE)
    .sort((one, other) => Math.abs(one - average) - Math.abs(other - average))
    .find(explains);
}

/**
 * Moves sliders toward the favourites, where the ratings bear that out. The favourites' average
 * alone would not do: it follows what restaurants serve as much as what the diner likes.
 */
export function proposeMoves(
  sliders: readonly number[],
  rated: readonly RatedTaste[],
): SliderMove[] {
  const favourites = rated.filter(isFavourite);
  if (rated.length < ENOUGH_DISHES || favourites.length < ENOUGH_FAVOURITES) return [];
  return DIMENSIONS.flatMap((dimension, at): SliderMove[] => {
    const from = sliders[at] ?? 0;
    const average = mean(favourites.map(({ values }) => values[at] ?? 0));
    const evidence = { rated, sliders, at, from, average };
    const to = agreedValue(evidence) ?? explainingValue(evidence);
    if (to === undefined) return [];
    return [{ dimension, direction: to > from ? 'more' : 'less', from, to, average }];
  });
}
