import { DIMENSIONS, TASTE_MAX, toValues, type Taste } from './taste';

/** A dish shows a match from this many tagged reviews up. */
export const MIN_TAGS = 3;
/** The weight of a venue's dishes, 0.7, in tenths so that the sums stay whole. */
export const DISH_WEIGHT_TENTHS = 7;
export const CUISINE_BONUS = 30;
export const ESTIMATE_LIKED = 100;
export const ESTIMATE_OTHER = 40;
export const DIETARY_CAP = 50;
/** What "Match my taste" asks of a place, a dish or a person. */
export const GOOD_MATCH = 70;
/** The similarity from which two diners "taste alike". */
export const ALIKE_SIMILARITY = 80;
/** The largest distance between two tastes. */
export const MAX_DISTANCE = DIMENSIONS.length * TASTE_MAX;

/** A fraction rounded half up without leaving the integers: floats miss exact halves. */
export function roundHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** The percentage for a distance that was summed over `count` tags. */
function percentAtDistance(distance: number, count: number): number {
  return roundHalfUp(100 * (MAX_DISTANCE * count - distance), MAX_DISTANCE * count);
}

/**
 * How close six values are to the mean of `count` tags. The sums start at `offset`, so that the
 * ranking can score a whole menu's array in place.
 */
export function closeness(
  values: ArrayLike<number>,
  sums: ArrayLike<number>,
  count: number,
  offset = 0,
): number {
  let distance = 0;
  for (let index = 0; index < DIMENSIONS.length; index += 1) {
    distance += Math.abs((values[index] ?? 0) * count - (sums[offset + index] ?? 0));
  }
  return percentAtDistance(distance, count);
}

/** A dish's match, or `null` while it has too few tags. */
export function dishPercent(
  taste: Taste,
  tagSums: ArrayLike<number>,
  tagCount: number,
): number | null {
  return tagCount < MIN_TAGS ? null : closeness(toValues(taste), tagSums, tagCount);
}

export function similarity(one: Taste, other: Taste): number {
  return closeness(toValues(one), toValues(other), 1);
}

/**
 * A venue's match from the sum of its `dishCount` rounded dish matches. With no such dish it is an
 * estimate from the cuisine alone.
 */
export function venuePercent(
  dishPercentSum: number,
  dishCount: number,
  likedCuisine: boolean,
  lacksDietaryFlag: boolean,
): number {
  const estimate = likedCuisine ? ESTIMATE_LIKED : ESTIMATE_OTHER;
  const percent =
    dishCount === 0
      ? estimate
      : roundHalfUp(DISH_WEIGHT_TENTHS * dishPercentSum, 10 * dishCount) +
        (likedCuisine ? CUISINE_BONUS : 0);
  return lacksDietaryFlag ? Math.min(percent, DIETARY_CAP) : percent;
}
