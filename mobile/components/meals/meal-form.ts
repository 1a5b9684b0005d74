import {
  MAX_PHOTOS,
  MAX_REVIEW_PHOTOS,
  sameContent,
  TEXT_LIMITS,
  textLength,
  type Api,
  type OwnVote,
  type PointKind,
  type ReviewContent,
  type Sent,
  type Taste,
} from '@food/core';
import { wholeTags } from '@/components/reviews/whole-tags';
import { t } from '@/lib/i18n';

/** What a diner says of the place or of one dish. */
export interface Opinion {
  /** 0 until a star is chosen. */
  stars: number;
  text: string;
  /** The earlier review that they chose to write over. */
  replaces: ReviewContent | null;
}

export interface DishValues extends Opinion {
  /** Without one, the dish is found by its name, or comes to exist with the meal. */
  id?: string;
  name: string;
  tasteTags: Partial<Taste>;
  /** Its name among the draft's photos. */
  photo?: string;
}

export interface MealValues extends Opinion {
  venue: { id: string; name: string } | null;
  dishes: DishValues[];
  priceBand: number | null;
  post: boolean;
  caption: string;
  showStars: boolean;
  recommend: boolean;
  note: string;
}

export const NO_OPINION: Opinion = { stars: 0, text: '', replaces: null };

export const BLANK_MEAL: MealValues = {
  ...NO_OPINION,
  venue: null,
  dishes: [],
  priceBand: null,
  post: false,
  caption: '',
  showStars: false,
  recommend: false,
  note: '',
};

/** The diner's earlier vote on a dish, or with `null` on the place. */
export type VoteFinder = (dishId: string | null | undefined) => OwnVote | undefined;

/** For a meal that was begun at the wrong place: its dishes come along by name. */
export function movedElsewhere(meal: MealValues): MealValues {
  const dishes = meal.dishes.map((dish) => ({ ...dish, id: undefined, replaces: null }));
  return { ...meal, dishes, replaces: null };
}

export function hasWords({ text }: Opinion): boolean {
  return textLength(text) > 0;
}

export function hasTooFewWords(opinion: Opinion): boolean {
  return hasWords(opinion) && textLength(opinion.text) < TEXT_LIMITS.review.min;
}

export function withoutFewWords(meal: MealValues): MealValues {
  const cut = <Part extends Opinion>(part: Part): Part =>
    hasTooFewWords(part) ? { ...part, text: '' } : part;
  return { ...cut(meal), dishes: meal.dishes.map(cut) };
}

/** An earlier review that these words would replace, and that the diner has not chosen to. */
export function unseenReview(opinion: Opinion, vote: OwnVote | undefined): OwnVote['review'] {
  const earlier = vote?.review ?? null;
  return hasWords(opinion) && !sameContent(opinion.replaces, earlier) ? earlier : null;
}

export function isPosted({ post, dishes }: MealValues): boolean {
  return post && dishes.some(({ photo }) => photo);
}

/** A photo can be reported only with the review or the post that holds it. */
export function photoIsHomeless(dish: DishValues, meal: MealValues): boolean {
  return dish.photo !== undefined && !hasWords(dish) && !meal.post;
}

function opinionProblem(opinion: Opinion, vote: OwnVote | undefined): string | undefined {
  const { max } = TEXT_LIMITS.review;
  if (textLength(opinion.text) > max) return t('meal.problem.tooLong', { max });
  return unseenReview(opinion, vote) ? t('meal.problem.unseen') : undefined;
}

function dishProblem(dish: DishValues, meal: MealValues, vote?: OwnVote): string | undefined {
  if (dish.stars === 0) return t('meal.problem.stars');
  if (Object.keys(dish.tasteTags).length > 0 && !wholeTags(dish.tasteTags))
    return t('meal.problem.tags');
  if (photoIsHomeless(dish, meal)) return t('meal.problem.photo');
  const full = (vote?.review?.photoPaths.length ?? 0) >= MAX_REVIEW_PHOTOS;
  if (dish.photo && hasWords(dish) && full) {
    return t('meal.problem.reviewFull', { max: MAX_REVIEW_PHOTOS });
  }
  return opinionProblem(dish, vote);
}

/** What keeps the meal from being saved, under the names that the server gives its fields. */
export function problemsOf(meal: MealValues, voteOn: VoteFinder): Record<string, string> {
  const needsStars = meal.stars === 0 && (hasWords(meal) || meal.dishes.length === 0);
  const crowded = meal.post && photosToPost(meal).length > MAX_PHOTOS;
  const problems = [
    ['text', needsStars ? t('meal.problem.placeStars') : opinionProblem(meal, voteOn(null))],
    ...meal.dishes.map((dish, at) => [`dishes.${at}`, dishProblem(dish, meal, voteOn(dish.id))]),
    ['post', crowded ? t('meal.post.most', { max: MAX_PHOTOS }) : undefined],
  ];
  return Object.fromEntries(problems.filter(([, problem]) => problem)) as Record<string, string>;
}

/** In the dishes' order. Where they do not all fit, a review's photo gives way to one that has no other home. */
export function photosToPost({ dishes }: MealValues): string[] {
  const pictured = dishes.filter(({ photo }) => photo);
  let room = MAX_PHOTOS - pictured.filter((dish) => !hasWords(dish)).length;
  return pictured.flatMap((dish) => (!hasWords(dish) || room-- > 0 ? (dish.photo ?? []) : []));
}

export function bodyOf(
  venueId: string,
  meal: MealValues,
  voteOn: VoteFinder,
): Sent<Api['logMeal']>['body'] {
  const words = (opinion: Opinion): Partial<Opinion> =>
    hasWords(opinion) ? { text: opinion.text, replaces: opinion.replaces } : {};
  const dishes = meal.dishes.map((dish) => {
    const kept = (hasWords(dish) && voteOn(dish.id)?.review?.photoPaths) || [];
    return {
      ...(dish.id ? { dishId: dish.id } : { name: dish.name }),
      stars: dish.stars,
      ...words(dish),
      tasteTags: wholeTags(dish.tasteTags),
      photoPaths: dish.photo ? [...kept, dish.photo] : undefined,
    };
  });
  const showStars = meal.showStars && meal.stars > 0;
  return {
    venueId,
    stars: meal.stars || undefined,
    ...words(meal),
    priceBand: meal.priceBand ?? undefined,
    dishes,
    post: isPosted(meal)
      ? { caption: meal.caption, photoPaths: photosToPost(meal), showStars }
      : undefined,
    // Without a note, one that the diner wrote earlier stays.
    recommend: meal.recommend ? { note: meal.note.trim() || undefined } : undefined,
  };
}

export function earningsOf(meal: MealValues, voteOn: VoteFinder): PointKind[] {
  const earned = (opinion: Opinion, vote: OwnVote | undefined): PointKind[] => {
    if (opinion.stars === 0) return [];
    if (hasWords(opinion) && !hasTooFewWords(opinion)) return vote?.review ? [] : ['review'];
    return vote ? [] : ['rating'];
  };
  return [
    ...earned(meal, voteOn(null)),
    ...meal.dishes.flatMap((dish) => earned(dish, voteOn(dish.id))),
    ...(isPosted(meal) ? (['post'] as const) : []),
    ...(meal.recommend ? (['recommendation'] as const) : []),
  ];
}
