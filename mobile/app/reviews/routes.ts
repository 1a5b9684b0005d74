import type { Routes } from '@/lib/navigation';

export interface ReviewsParams {
  Reviews: { venueId: string; dishId?: string; stars?: string; sort?: string };
  WriteReview:
    { venueId?: string; dishId?: string; dishName?: string; reviewId?: string } | undefined;
  /** `dishes` marks those that an invitation asks about. */
  Meal: { venueId?: string; dishes?: string } | undefined;
  DinerReviews: { handle: string };
  Points: undefined;
}

export const reviewsRoutes: Routes<ReviewsParams> = {
  Reviews: { path: 'venues/:venueId/reviews', load: () => import('./ReviewsScreen') },
  WriteReview: { path: 'review', gestures: true },
  Meal: { path: 'meal', load: () => import('./MealScreen') },
  DinerReviews: { path: 'diners/:handle/reviews', load: () => import('./DinerReviewsScreen') },
  Points: { path: 'points', load: () => import('./PointsScreen') },
};
