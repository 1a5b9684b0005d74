import * as z from 'zod';
import { MAX_REVIEW_PHOTOS, TEXT_LIMITS } from '../limits';
import { DIMENSIONS } from '../taste';
import { dishRef, venueRef } from './cards';
import {
  byHandle,
  byId,
  id,
  line,
  pageQuery,
  prose,
  queryFlag,
  queryNumber,
  stars,
  tasteValues,
} from './fields';
import { photoList } from './posts';
import { route } from './route';
import { done, earned, pageOf, person } from './shapes';

export const REVIEW_ORDERS = ['similar', 'helpful', 'newest', 'highest', 'lowest'] as const;
export type ReviewOrder = (typeof REVIEW_ORDERS)[number];

const helpfulness = z.object({
  helpfulCount: z.number(),
  foundHelpful: z.boolean().describe('By the viewer'),
});

export const review = z.object({
  ...helpfulness.shape,
  id: z.string(),
  author: person,
  similarity: z.number().nullable().describe("Of the author's taste to the viewer's"),
  venueId: z.string(),
  dish: dishRef.nullable().describe('Null for a review of the venue itself'),
  stars: z.number(),
  text: z.string(),
  tasteTags: tasteValues.nullable(),
  photoPaths: z.array(z.string()).describe('Not served while the review is hidden'),
  ownerReply: z.string().nullable(),
  replyHidden: z.boolean().describe('After reports; only the owner still sees it'),
  edited: z.boolean(),
  hidden: z.boolean().describe('After reports; only its author still sees it'),
  removed: z.boolean().describe('Hidden for good by a moderator; it can only be deleted'),
  createdAt: z.string(),
});
export type Review = z.output<typeof review>;

/** A review away from its venue's page. */
export const placedReview = review.extend({ venue: venueRef });

export const publishedReview = review.extend({
  earned,
  matchBefore: z.number().nullable().describe("The viewer's match for the dish until now"),
});
export type PublishedReview = z.output<typeof publishedReview>;

export const placedRating = z.object({
  id: z.string(),
  venue: venueRef,
  dish: dishRef.nullable(),
  stars: z.number(),
  createdAt: z.string(),
});
export type PlacedRating = z.output<typeof placedRating>;

const average = z.object({ avgRating: z.number().nullable(), ratingCount: z.number() });

export const reviewSummary = average.extend({
  venue: venueRef,
  dish: dishRef.nullable(),
  starCounts: z.array(z.number()).describe('The votes for one to five stars'),
  reviewCount: z.number(),
  alike: average.describe('Of the people who taste like the viewer; no average under three votes'),
  dishes: average.describe("Of the votes on all of a venue's dishes"),
  reviewedDishes: z.array(dishRef.extend({ reviewCount: z.number() })).describe('Of a venue'),
  myRating: z.number().nullable(),
  myTags: tasteValues.nullable().describe('With a review, or with stars alone'),
  myReview: review.nullable(),
  ownVenue: z.boolean().describe('Its owner replies, and cannot rate or review'),
});
export type ReviewSummary = z.output<typeof reviewSummary>;

const friendVisit = z.object({
  person,
  similarity: review.shape.similarity,
  stars: z.number().nullable().describe('For the place, from their review or else their post'),
  recommends: z.boolean(),
  dishes: z.array(dishRef).describe('Those that they reviewed or posted, newest first'),
});
export type FriendVisit = z.output<typeof friendVisit>;

const reviewText = prose(TEXT_LIMITS.review);

export const reviewContent = z.object({ text: z.string(), tasteTags: tasteValues.nullish() });
export type ReviewContent = z.output<typeof reviewContent>;

/** Stars are no part of it, since rating again changes them and loses nothing. */
export function sameContent(one: ReviewContent | null, other: ReviewContent | null): boolean {
  return (
    one?.text === other?.text &&
    DIMENSIONS.every((taste) => one?.tasteTags?.[taste] === other?.tasteTags?.[taste])
  );
}

const dishRatingBody = z.object({
  stars,
  tasteTags: tasteValues.nullish().describe('Left out, earlier tags stay. Null removes them.'),
});
export type RatingBody = z.output<typeof dishRatingBody>;

const dishReviewBody = z.object({
  stars,
  text: reviewText,
  tasteTags: tasteValues
    .nullish()
    .describe("Left out, an earlier review's go, and those sent with stars alone stay"),
  photoPaths: photoList(MAX_REVIEW_PHOTOS)
    .optional()
    .describe('Left out, an edit keeps its photos'),
  replaces: reviewContent
    .nullish()
    .describe(
      'Your earlier review as you last saw it, or null for none. Any other is kept, with 409 ' +
        '`review_changed`. Left out, any earlier review is replaced.',
    ),
});
const venueReviewBody = dishReviewBody
  .extend({
    dishName: line(TEXT_LIMITS.name)
      .optional()
      .describe("Reviews the venue's dish of this name instead, and adds it if it is new"),
  })
  .refine(({ tasteTags, dishName }) => !tasteTags || dishName !== undefined, {
    path: ['tasteTags'],
    error: 'Taste tags describe a dish. Choose one, or clear the tags.',
  });
export type ReviewBody = z.output<typeof venueReviewBody>;

const dishReviewsQuery = pageQuery.extend({
  sort: z
    .enum(REVIEW_ORDERS, 'Sort by similar, helpful, newest, highest or lowest.')
    .default('newest'),
  stars: queryNumber(stars).optional(),
  withPhotos: queryFlag.default(false),
  following: queryFlag.default(false).describe('Only by people whom the viewer follows'),
  q: line(TEXT_LIMITS.query)
    .default('')
    .describe("Words that must each be in the text or the dish's name"),
});
const venueReviewsQuery = dishReviewsQuery.extend({
  dishId: id.optional(),
  placeOnly: queryFlag.optional().describe('Leaves out the reviews of its dishes'),
});
export type ReviewsQuery = z.output<typeof venueReviewsQuery>;

const rating = {
  method: 'PUT',
  params: byId,
  response: average.extend({ stars: z.number(), earned }),
} as const;
const unrating = { method: 'DELETE', params: byId, response: average } as const;
const reviewing = { method: 'PUT', params: byId, response: publishedReview } as const;
const marking = { path: '/reviews/:id/helpful', params: byId, response: helpfulness } as const;
const listing = { method: 'GET', params: byId, response: pageOf(review) } as const;
const summary = { method: 'GET', params: byId, response: reviewSummary } as const;

const diaryQuery = pageQuery.extend({
  q: line(TEXT_LIMITS.query)
    .default('')
    .describe("Words that must each be in the place's or the dish's name, or in a review's text"),
});

export const reviewsRoutes = {
  rateVenue: route({
    ...rating,
    path: '/venues/:id/rating',
    summary: 'Rate a venue, or re-rate',
    body: z.object({ stars, tasteTags: z.null('Taste tags describe a dish.').optional() }),
  }),
  rateDish: route({
    ...rating,
    path: '/dishes/:id/rating',
    summary: 'Rate a dish, or re-rate, with or without taste tags',
    body: dishRatingBody,
  }),
  unrateVenue: route({
    ...unrating,
    path: '/venues/:id/rating',
    summary: 'Remove your rating of a venue; 409 `reviewed` while your review holds it',
  }),
  unrateDish: route({
    ...unrating,
    path: '/dishes/:id/rating',
    summary: 'Remove your rating of a dish; 409 `reviewed` while your review holds it',
  }),
  reviewVenue: route({
    ...reviewing,
    path: '/venues/:id/review',
    summary: 'Write or edit your review of a venue',
    body: venueReviewBody,
  }),
  reviewDish: route({
    ...reviewing,
    path: '/dishes/:id/review',
    summary: 'Write or edit your review of a dish',
    body: dishReviewBody,
  }),
  deleteReview: route({
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Delete your review, and reverse its points',
    params: byId,
    response: done,
  }),
  markHelpful: route({ ...marking, method: 'PUT', summary: "Mark another's review as helpful" }),
  unmarkHelpful: route({ ...marking, method: 'DELETE', summary: 'Take back your helpful mark' }),
  venueFriends: route({
    method: 'GET',
    path: '/venues/:id/friends',
    summary: 'The people you follow who reviewed, posted or recommend a venue, latest first',
    params: byId,
    query: pageQuery,
    response: pageOf(friendVisit),
  }),
  venueReviews: route({
    ...listing,
    path: '/venues/:id/reviews',
    summary: 'The reviews of a venue and its dishes',
    query: venueReviewsQuery,
  }),
  dishReviews: route({
    ...listing,
    path: '/dishes/:id/reviews',
    summary: 'The reviews of a dish',
    query: dishReviewsQuery,
  }),
  venueReviewSummary: route({
    ...summary,
    path: '/venues/:id/reviews/summary',
    summary: "A venue's averages and histogram, with your own rating and review",
  }),
  dishReviewSummary: route({
    ...summary,
    path: '/dishes/:id/reviews/summary',
    summary: "A dish's averages and histogram, with your own rating and review",
  }),
  dinerReviews: route({
    method: 'GET',
    path: '/users/:handle/reviews',
    summary: "A diner's reviews, newest first",
    params: byHandle,
    query: diaryQuery,
    response: pageOf(placedReview),
  }),
  ownRatings: route({
    method: 'GET',
    path: '/me/ratings',
    summary: 'Your ratings, with or without a review, newest first',
    query: diaryQuery,
    response: pageOf(placedRating),
  }),
};
