import * as z from 'zod';
import { MAX_MEAL_DISHES, MAX_PHOTOS, MAX_REVIEW_PHOTOS, TEXT_LIMITS } from '../limits';
import { textLength } from '../text';
import { dishRef } from './cards';
import { byId, id, line, prose, stars, tasteValues } from './fields';
import { newPost, photoList } from './posts';
import { review, reviewContent } from './reviews';
import { route } from './route';
import { earned } from './shapes';
import { priceBandValue } from './venue-changes';

const { min: FEWEST, max: MOST } = TEXT_LIMITS.review;

const words = prose({ min: 0, max: MOST })
  .refine(
    (text) => textLength(text) === 0 || textLength(text) >= FEWEST,
    `Write at least ${FEWEST} characters to make it a review, or leave the words out.`,
  )
  .overwrite((text) => (textLength(text) === 0 ? '' : text))
  .nullish()
  .describe(`None for a rating; ${FEWEST} to ${MOST} characters for a review`);

const replaces = reviewContent
  .nullish()
  .describe(
    'With `text`: your earlier review as you saw it. Any other is kept, with 409 `review_changed`.',
  );

const mealDish = z
  .object({
    dishId: id.nullish(),
    name: line(TEXT_LIMITS.name).nullish().describe('Without `dishId`. It is added if it is new'),
    stars,
    text: words,
    tasteTags: tasteValues.nullish().describe('As for a rating, or with `text` for a review'),
    photoPaths: photoList(MAX_REVIEW_PHOTOS)
      .optional()
      .describe("Its review's. Without `text`, they join the post"),
    replaces,
  })
  .refine(({ dishId, name }) => Boolean(dishId ?? name), 'Give each dish its id or its name.');
export type MealDish = z.output<typeof mealDish>;

const mealParts = z.object({
  venueId: newPost.shape.venueId,
  stars: stars.nullish().describe('For the place'),
  text: words,
  replaces,
  priceBand: priceBandValue.nullish(),
  dishes: z
    .array(mealDish, 'List the dishes.')
    .max(MAX_MEAL_DISHES, `A meal has at most ${MAX_MEAL_DISHES} dishes.`)
    .default([]),
  post: z
    .object({
      caption: newPost.shape.caption,
      photoPaths: photoList(MAX_PHOTOS).default([]),
      showStars: z.boolean().default(false).describe('Publishes the stars for the place with it'),
    })
    .nullish(),
  recommend: z.object({ note: prose(TEXT_LIMITS.note).optional() }).nullish(),
});
export type Meal = z.output<typeof mealParts>;

/** The post's own photos, then those of the dishes that have no review to hold them. */
export function postedPhotos({ post, dishes }: Meal): string[] {
  const loose = dishes.flatMap(({ text, photoPaths = [] }) => (text ? [] : photoPaths));
  return [...new Set([...(post?.photoPaths ?? []), ...loose])];
}

function problemOf(meal: Meal): [field: string, message: string] | null {
  const photos = postedPhotos(meal).length;
  if (!meal.stars && (meal.text || meal.post?.showStars)) {
    return ['stars', 'Give the place its stars.'];
  }
  if (!meal.stars && meal.dishes.length === 0 && !meal.post && !meal.recommend) {
    return ['stars', 'Give the place stars, or add a dish.'];
  }
  if (!meal.post && photos > 0) {
    return ['dishes', "A dish's photo needs a review or the meal's post to live in."];
  }
  if (meal.post && photos === 0) return ['post', 'Add at least one photo to post.'];
  return photos > MAX_PHOTOS ? ['post', `A post holds at most ${MAX_PHOTOS} photos.`] : null;
}

const newMeal = mealParts.superRefine(
  (meal, context) => {
    const problem = problemOf(meal);
    if (problem) context.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
  },
  { when: ({ issues }) => issues.length === 0 },
);

const loggedDish = dishRef.extend({
  stars: z.number(),
  matchBefore: z.number().nullable().describe("The viewer's match for it until now"),
  unlocked: z.boolean().describe('This meal gave it enough tags for a match'),
  taggedByMe: z.boolean(),
  reviewId: z.string().nullable().describe('Where the meal wrote or edited one'),
});
export type LoggedDish = z.output<typeof loggedDish>;

const loggedMeal = z.object({
  venueId: z.string(),
  stars: z.number().nullable(),
  reviewId: z.string().nullable(),
  dishes: z.array(loggedDish),
  postId: z.string().nullable(),
  recommended: z.boolean().describe('By this meal or before it'),
  held: z.boolean().describe('One of its reviews, or its post, is hidden until a moderator looks'),
  earned,
});
export type LoggedMeal = z.output<typeof loggedMeal>;

const ownVote = z.object({
  dishId: z.string().nullable().describe('Null for the venue itself'),
  stars: z.number(),
  tasteTags: tasteValues.nullable(),
  review: review.pick({ text: true, tasteTags: true, photoPaths: true, hidden: true }).nullable(),
});
export type OwnVote = z.output<typeof ownVote>;

export const mealsRoutes = {
  logMeal: route({
    method: 'POST',
    path: '/meals',
    summary:
      'Save the ratings, reviews, post and recommendation of a meal: all or none. ' +
      'A refusal about one dish names the field `dishes.<index>`.',
    body: newMeal,
    response: loggedMeal,
  }),
  ownVotes: route({
    method: 'GET',
    path: '/venues/:id/my-ratings',
    summary: 'Your stars, tags and reviews of a venue and its dishes',
    params: byId,
    response: z.object({ votes: z.array(ownVote) }),
  }),
};
