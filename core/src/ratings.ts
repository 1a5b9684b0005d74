/** The mean and number of the votes for one to five stars. */
export function ratingStats(starCounts: readonly number[]): {
  avgRating: number | null;
  ratingCount: number;
} {
  const ratingCount = starCounts.reduce((total, count) => total + count, 0);
  const starSum = starCounts.reduce((total, count, index) => total + count * (index + 1), 0);
  return { avgRating: ratingCount === 0 ? null : starSum / ratingCount, ratingCount };
}

/** The average of "people who taste like you" shows from this many votes up. */
export const MIN_ALIKE_VOTES = 3;

/** From these stars up, a place or a dish is one of the diner's favourites. */
export const FAVOURITE_STARS = 4;
/** Up to these stars it was a disappointment, and a place leaves the diner's For You. */
export const LOW_STARS = 2;
