/** Trending looks back this far. */
export const TRENDING_WINDOW_MS = 168 * 3_600_000;

/** A dish is viral among this many of its city's top dishes, with at least that many authors. */
export const VIRAL_RANK = 10;
export const VIRAL_AUTHORS = 3;

/**
 * What a review weighs in Trending: 1 − age/168 h, here times the window so that sums stay whole
 * numbers and ties are exact. Zero outside the window.
 */
export function recencyWeight(writtenAt: number, now: number): number {
  return writtenAt > now ? 0 : Math.max(0, TRENDING_WINDOW_MS - (now - writtenAt));
}
