import { api, pathOf, type ReviewSummary } from '@food/core';
import { useRead, type Read } from '@/lib/api';
import { usePending, type PendingItem } from '@/lib/outbox';

/** A dish, or without one the venue itself. */
export type TargetIds = { venueId: string; dishId?: string } | { venueId?: string; dishId: string };
export type Target = TargetIds & { name: string };

const VENUE_ROUTES = {
  rate: api.rateVenue,
  unrate: api.unrateVenue,
  review: api.reviewVenue,
  list: api.venueReviews,
  summary: api.venueReviewSummary,
};

const DISH_ROUTES = {
  rate: api.rateDish,
  unrate: api.unrateDish,
  review: api.reviewDish,
  list: api.dishReviews,
  summary: api.dishReviewSummary,
};

export function routesOf({ dishId }: TargetIds): typeof VENUE_ROUTES | typeof DISH_ROUTES {
  return dishId ? DISH_ROUTES : VENUE_ROUTES;
}

export function paramsOf({ venueId, dishId }: TargetIds): { id: string } {
  return { id: dishId ?? venueId ?? '' };
}

export function useSummary(target: TargetIds): Read<ReviewSummary> {
  return useRead(routesOf(target).summary, { params: paramsOf(target) });
}

/** The diner's latest rating or review of the target that the server does not have yet. */
export function useUnsentVerdict(
  target: TargetIds,
  kind: 'rate' | 'review',
): PendingItem | undefined {
  const path = pathOf(routesOf(target)[kind], paramsOf(target));
  return usePending().findLast((item) => item.path === path);
}

/** The diner's stars, counting a rating or a removal that waits to be sent. */
export function useOwnStars(target: TargetIds, summary: ReviewSummary | undefined): number | null {
  const unsent = useUnsentVerdict(target, 'rate');
  if (!unsent) return summary?.myRating ?? null;
  return unsent.method === 'DELETE' ? null : (unsent.body as { stars: number }).stars;
}
