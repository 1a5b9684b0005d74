import {
  api,
  nameKey,
  type Meal,
  type RatingBody,
  type Review,
  type ReviewBody,
  type ReviewSummary,
  type Taste,
} from '@food/core';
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
  /** The latest that sets or removes tags. */
  tagging: PendingItem | undefined;
}

/** What a meal says of the target. */
function partOfMeal(meal: Meal, target: ReviewTarget): Pick<Meal, 'text'> | undefined {
  const { venueId, dishId, dishName } = target;
  if (dishId) return meal.dishes.find((dish) => dish.dishId === dishId);
  if (meal.venueId !== venueId) return undefined;
  if (!dishName) return meal.stars ? meal : undefined;
  return meal.dishes.find(({ name }) => name && nameKey(name) === nameKey(dishName));
}

/** The diner's latest rating and review of the target that the server does not have yet. */
export function useUnsentWrites(target: ReviewTarget): UnsentWrites {
  const { dishName } = target;
  const input = { params: paramsOf(target), body: { dishName } };
  const { rate, review } = routesOf(target);
  const [rated, reviewed] = [rate, review].map((route) => resourceOf(route, input));
  const items = usePending().flatMap((item): PendingItem[] => {
    const { kind, state, resource } = item;
    const part = kind === 'meal' && state === 'waiting' && partOfMeal(item.body as Meal, target);
    if (part) return [{ ...item, body: part, resource: part.text ? reviewed : rated }];
    return state !== 'refused' && [rated, reviewed].includes(resource) ? [item] : [];
  });
  return {
    rating: items.findLast(({ resource }) => resource === rated),
    review: items.findLast(({ resource }) => resource === reviewed),
    vote: items.findLast(({ state }) => state === 'waiting'),
    tagging: items.findLast(
      ({ kind, state, body }) =>
        state === 'waiting' &&
        (kind === 'ratingRemoval' || (body as RatingBody).tasteTags !== undefined),
    ),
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

/** The diner's tags of a dish, in the same way. */
export function useOwnTags(target: ReviewTarget, stored: Taste | null | undefined): Taste | null {
  const { tagging } = useUnsentWrites(target);
  return (tagging ? (tagging.body as RatingBody | undefined)?.tasteTags : stored) ?? null;
}
