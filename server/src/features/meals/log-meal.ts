import {
  MIN_TAGS,
  postedPhotos,
  type Earned,
  type LoggedDish,
  type LoggedMeal,
  type Meal,
  type MealDish,
} from '@food/core';
import { and, eq, inArray } from 'drizzle-orm';
import { dishRefOf } from '../../domain/cards/cards';
import { addDishNamed } from '../../domain/dishes/add-dish';
import type { Writing } from '../../http/endpoint';
import { found, invalid, Refusal } from '../../http/refusal';
import { lockRows } from '../../platform/db/locks';
import { mediaUses, recommendations, venues } from '../../platform/db/schema';
import { givePrice } from '../places/prices';
import { publishPost } from '../posts/publish';
import { entryOf, recommend } from '../recommendations/writes';
import { ownVote } from '../reviews/own';
import { publishReview } from '../reviews/publish';
import { findTarget, voteKey, type TargetKind } from '../reviews/target';
import { openTarget, rate } from '../reviews/votes';

/** What one part of a meal made. */
interface Saved {
  id: string | null;
  earned: Earned | null;
  hidden?: boolean;
}

type Opinion = Omit<MealDish, 'dishId' | 'name'>;

/**
 * With words it is a review, which replaces no other unless the client has shown it.
 * Tags are optional in a meal, so without any the earlier ones stay.
 */
async function saveOpinion(
  writing: Writing,
  kind: TargetKind,
  id: string,
  { stars, text, tasteTags, photoPaths, replaces = null }: Opinion,
): Promise<Saved> {
  if (text) {
    const tags = tasteTags === undefined ? (replaces?.tasteTags ?? undefined) : tasteTags;
    return publishReview(writing, kind, id, { stars, text, tasteTags: tags, photoPaths, replaces });
  }
  return { id: null, earned: (await rate(writing, kind, id, { stars, tasteTags })).earned };
}

/** Names `field` in a refusal, so that a form can show it beside the part that it is about. */
async function naming<Result>(field: string, part: Promise<Result>): Promise<Result> {
  try {
    return await part;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, problem } = error;
    // A client sends its photos again when it hears of `photoPaths`.
    const { photoPaths } = problem.fields ?? {};
    const fields = { [field]: problem.message, ...(photoPaths && { photoPaths }) };
    throw new Refusal(status, { ...problem, fields });
  }
}

async function saveDish(
  writing: Writing,
  venueId: string,
  { dishId, name, ...opinion }: MealDish,
  others: LoggedDish[],
): Promise<[LoggedDish, Saved]> {
  const { db, viewer } = writing;
  const id = dishId ?? (await addDishNamed(writing, venueId, name ?? '')).id;
  const target = await findTarget(db, 'dish', id);
  if (target.venue.id !== venueId) {
    throw invalid({ dishes: "That dish is not on this place's menu." });
  }
  const before = dishRefOf(viewer, found(target.dish, 'dish'));
  if (others.some((other) => other.id === id)) {
    throw invalid({ dishes: `${before.name} is in this meal twice.` });
  }
  const saved = await saveOpinion(writing, 'dish', id, opinion);
  const after = dishRefOf(viewer, found((await findTarget(db, 'dish', id)).dish, 'dish'));
  const dish = {
    ...after,
    stars: opinion.stars,
    matchBefore: before.match.percent,
    unlocked: before.tagCount < MIN_TAGS && after.tagCount >= MIN_TAGS,
    taggedByMe: Boolean((await ownVote(db, voteKey(viewer.id, target)))?.tasteTags),
    reviewId: saved.id,
  };
  return [dish, saved];
}

/** A post whose photos all show one dish is about that dish. Any other pictures each of its dishes. */
async function savePost(writing: Writing, meal: Meal, dishes: LoggedDish[]): Promise<Saved | null> {
  const { venueId, post, stars } = meal;
  if (!post) return null;
  const photoPaths = postedPhotos(meal);
  const pictured = dishes.flatMap(({ id }, index) => {
    const paths = photoPaths.filter((path) => meal.dishes[index]?.photoPaths?.includes(path));
    return paths.length > 0 ? [{ id, paths }] : [];
  });
  const saved = await publishPost(writing, {
    venueId,
    dishId: pictured.find(({ paths }) => paths.length === photoPaths.length)?.id,
    caption: post.caption,
    photoPaths,
    ...(post.showStars && stars && { stars }),
  });
  for (const { id, paths } of pictured) {
    await writing.db
      .update(mediaUses)
      .set({ picturedDishId: id })
      .where(and(eq(mediaUses.postId, saved.id), inArray(mediaUses.path, paths)));
  }
  return saved;
}

function totalOf(credits: (Earned | null | undefined)[]): Earned | null {
  const given = credits.flatMap((credit) => credit ?? []);
  if (given.length === 0) return null;
  return {
    points: given.reduce((sum, { points }) => sum + points, 0),
    capped: given.some(({ capped }) => capped),
  };
}

export async function logMeal(writing: Writing, meal: Meal): Promise<LoggedMeal> {
  const { db, viewer } = writing;
  const { venueId, stars = null, text, replaces, priceBand } = meal;
  await lockRows(db, venues, [venueId]);
  await naming('venueId', openTarget(writing, 'venue', venueId));

  const place = stars
    ? await naming('text', saveOpinion(writing, 'venue', venueId, { stars, text, replaces }))
    : null;
  const parts = [place];
  const dishes: LoggedDish[] = [];
  for (const [index, given] of meal.dishes.entries()) {
    const [dish, saved] = await naming(
      `dishes.${index}`,
      saveDish(writing, venueId, given, dishes),
    );
    dishes.push(dish);
    parts.push(saved);
  }
  if (priceBand) await givePrice(writing, venueId, priceBand);
  const post = await naming('post', savePost(writing, meal, dishes));
  parts.push(post);
  const entry = meal.recommend && (await recommend(writing, venueId, meal.recommend.note));

  const ownEntry = entryOf(recommendations, viewer.id, venueId);
  return {
    venueId,
    stars,
    reviewId: place?.id ?? null,
    dishes,
    postId: post?.id ?? null,
    recommended: (await db.$count(recommendations, ownEntry)) > 0,
    held: parts.some((part) => part?.hidden),
    earned: totalOf([...parts, entry].map((part) => part?.earned)),
  };
}
