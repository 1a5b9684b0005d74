import { api, nameKey, type Review, type ReviewBody, type ReviewSummary } from '@food/core';
import { useRead, type Read } from '@/lib/api';
import { resourceOf, usePending, type PendingItem } from '@/lib/outbox';

/** A dish, or without one the venue itself. */
export type TargetIds = { venueId: string; dishId?: string } | { venueId?: string; dishId: string };
export type Target = TargetIds & { name: string };
/** With `dishName`, a dish that comes to exist with its review. */
export type ReviewTarget = TargetIds & { dishName?: string };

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

export function draftKeyOf(target: ReviewTarget): string {
  const { dishName } = target;
  return `review:${paramsOf(target).id}${dishName ? `:${nameKey(dishName)}` : ''}`;
}

interface UnsentWrites {
  rating: PendingItem | undefined;
  review: PendingItem | undefined;
  /** The later of the two. */
  vote: PendingItem | undefined;
}

/** The diner's latest rating and review of the target that the server does not have yet. */
export function useUnsentWrites(target: ReviewTarget): UnsentWrites {
  const { dishName } = target;
  const input = { params: paramsOf(target), body: { dishName } };
  const { rate, review } = routesOf(target);
  const [rated, reviewed] = [rate, review].map((route) => resourceOf(route, input));
  const items = usePending().filter(
    ({ state, resource }) => state !== 'refused' && [rated, reviewed].includes(resource),
  );
  return {
    rating: items.findLast(({ resource }) => resource === rated),
    review: items.findLast(({ resource }) => resource === reviewed),
    vote: items.findLast(({ state }) => state === 'waiting'),
  };
}

export function useUnsentDeletion(
  review: Pick<Review, 'id'> | null | undefined,
): PendingItem | undefined {
  const wanted = review && resourceOf(api.deleteReview, { params: { id: review.id } });
  return usePending('reviewDeletion').findLast(({ resource }) => resource === wanted);
}

/** The diner's stars, counting a rating, a review or a removal that waits to be sent. */
export function useOwnStars(
  target: ReviewTarget,
  stored: number | null | undefined,
): number | null {
  const { vote } = useUnsentWrites(target);
  if (!vote) return stored ?? null;
  return vote.kind === 'ratingRemoval' ? null : (vote.body as ReviewBody).stars;
}
