import type { TasteProfile } from '@food/core';
import { byMatch, type VenueScorer } from '../ranking';

/** More than a full table's matches add up to. */
const LOWEST_WEIGHT = 10_000;

/** More than any score of `forEveryone`. */
export const ABOVE_ANY_SCORE = 101 * LOWEST_WEIGHT;

/** By the lowest match, then by the sum, which orders as the mean does and stays whole. */
export function forEveryone(tastes: readonly TasteProfile[]): VenueScorer {
  const scorers = tastes.map((taste) => byMatch(taste).venue);
  return (venue, floor) => {
    const least = Math.floor(floor / LOWEST_WEIGHT);
    let lowest = 100;
    let sum = 0;
    for (const scorer of scorers) {
      const percent = scorer(venue, least);
      if (percent < least) return percent * LOWEST_WEIGHT;
      lowest = Math.min(lowest, percent);
      sum += percent;
    }
    return lowest * LOWEST_WEIGHT + sum;
  };
}
