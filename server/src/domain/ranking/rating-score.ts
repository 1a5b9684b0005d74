import { ratingStats } from '@food/core';

const VOTES_TOLD_APART = 10_000;

/** Orders by the average to four decimals, then by the number of votes. Without any it is 0. */
export function ratingScore(starCounts: number[]): number {
  const { avgRating, ratingCount } = ratingStats(starCounts);
  const votes = Math.min(ratingCount, VOTES_TOLD_APART - 1);
  return Math.round((avgRating ?? 0) * 10_000) * VOTES_TOLD_APART + votes;
}
