import {
  api,
  closeness,
  dishPercent,
  mapDimensions,
  meanTaste,
  MIN_TAGS,
  toValues,
  type Taste,
} from '@food/core';
import { eq } from 'drizzle-orm';
import { dishCards } from '../../domain/cards/cards';
import { read, write } from '../../http/endpoint';
import { declinedMoves } from '../../platform/db/schema';
import { latestRatings, type OwnRating } from './own-ratings';
import { isFavourite, proposeMoves, type RatedTaste } from './propose';

const MOST_EXAMPLES = 3;
const NOTHING = { taste: null, moves: [], favouriteCount: 0, examples: [] };

type KnownDish = OwnRating & RatedTaste & { dishId: string };

/** A dish tastes as the diner tagged it, or else as enough others did. */
function withKnownTaste(ratings: OwnRating[]): KnownDish[] {
  return ratings.flatMap(({ dishId, ...rating }) => {
    const values = rating.ownTags ?? (rating.tagCount >= MIN_TAGS && meanTaste([rating]));
    return dishId && values ? [{ ...rating, dishId, values }] : [];
  });
}

/** The favourites that the change brings closer. Those with a match to show come first. */
function bestExamples(favourites: KnownDish[], before: Taste, after: Taste): KnownDish[] {
  const gain = ({ values }: KnownDish): number =>
    closeness(toValues(after), values, 1) - closeness(toValues(before), values, 1);
  const matched = ({ tagCount }: KnownDish): number => Number(tagCount >= MIN_TAGS);
  return favourites
    .filter((dish) => gain(dish) > 0)
    .sort((a, b) => matched(b) - matched(a) || b.stars - a.stars || gain(b) - gain(a))
    .slice(0, MOST_EXAMPLES);
}

export const tasteSuggestion = read(api.tasteSuggestion, async (reading) => {
  const { db, viewer } = reading;
  const sliders = viewer.taste;
  if (!sliders) return NOTHING;
  const rated = withKnownTaste(await latestRatings(reading));
  const called = proposeMoves(toValues(sliders), rated);
  if (called.length === 0) return NOTHING;

  const declined = await db.select().from(declinedMoves).where(eq(declinedMoves.userId, viewer.id));
  const moves = called.filter(
    (move) =>
      !declined.some((no) => no.dimension === move.dimension && no.direction === move.direction),
  );
  if (moves.length === 0) return NOTHING;

  const taste = mapDimensions(
    (dimension) => moves.find((move) => move.dimension === dimension)?.to ?? sliders[dimension],
  );
  const favourites = rated.filter(isFavourite);
  const after = new Map(
    bestExamples(favourites, sliders, taste).map(({ dishId, tagSums, tagCount }) => [
      dishId,
      dishPercent(taste, tagSums, tagCount),
    ]),
  );
  const cards = await dishCards(reading, [...after.keys()]);
  const examples = cards.map((dish) => ({ dish, percentAfter: after.get(dish.id) ?? null }));
  return { taste, moves, favouriteCount: favourites.length, examples };
});

export const declineSuggestion = write(
  api.declineSuggestion,
  async ({ db, viewer, now }, { body }) => {
    await db
      .insert(declinedMoves)
      .values(body.moves.map((move) => ({ ...move, userId: viewer.id, createdAt: now })))
      .onConflictDoNothing();
    return {};
  },
);
