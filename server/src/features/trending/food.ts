import {
  api,
  closeness,
  GOOD_MATCH,
  id,
  MIN_TAGS,
  toValues,
  type Page,
  type TrendingQuery,
} from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../../platform/db/database';
import { follows } from '../../platform/db/schema';
import { dishCards, venueCards } from '../../domain/cards/cards';
import { matchReaches } from '../../domain/cards/matches';
import { cityIdsIn, inScope, scopeOf, type Scope } from '../../domain/ranking/scope';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { chartOf, type Charted, type Position } from './chart';
import { viralDishes } from './viral';
import { weekOf, type Chart, type Contender } from './week';

/** Weights fade as time passes, so every page is ranked as of the first. */
const pageKey = z
  .tuple([z.int(), z.int(), id])
  .transform(([now, score, lastId]): { now: number; after: Position | null } => ({
    now,
    after: { score, id: lastId },
  }));

const followed = statement((db) =>
  db
    .select({ ids: sql<string[] | null>`json_agg(${follows.followeeId})` })
    .from(follows)
    .where(eq(follows.followerId, sql.placeholder('id'))),
);

async function peersOf({ db, viewer }: Reading): Promise<Set<string>> {
  const [row] = await followed(db).execute({ id: viewer.id });
  return new Set(row?.ids);
}

function tasteTest(reading: Reading): (contender: Contender) => boolean {
  const { taste } = reading.viewer;
  const values = taste && toValues(taste);
  const suitsVenue = matchReaches(reading, GOOD_MATCH);
  return ({ venueId, tags }) => {
    if (!tags) return suitsVenue(venueId);
    if (!values || tags.tagCount < MIN_TAGS) return false;
    return closeness(values, tags.tagSums, tags.tagCount) >= GOOD_MATCH;
  };
}

async function pageOfChart(
  reading: Reading,
  chart: Chart,
  scope: Scope | null,
  { cursor, limit, matchMyTaste, following }: TrendingQuery,
): Promise<Page<Charted>> {
  if (!scope) return { items: [], nextCursor: null };
  const { now, after } = readCursor(cursor, pageKey, { now: reading.now.getTime(), after: null });
  const peers = following ? await peersOf(reading) : null;
  const inReach = inScope(reading, scope);
  const suits = tasteTest(reading);
  const week = weekOf(reading.services);
  const charted = chartOf(
    peers
      ? [week.reviewedBy(peers, chart)]
      : cityIdsIn(reading, scope).flatMap((cityId) => week.inCity(cityId, chart)),
    {
      now,
      after,
      peers,
      size: limit + 1,
      admits: (contender) => (!matchMyTaste || suits(contender)) && inReach(contender.venueId),
    },
  );
  return cutPage(charted, limit, (last) => [now, last.score, last.id]);
}

function withReviewers<Card extends { id: string }>(
  cards: Card[],
  charted: Charted[],
): (Card & { recentReviewers: number })[] {
  const reviewers = new Map(charted.map((entry) => [entry.id, entry.reviewers]));
  return cards.map((card) => ({ ...card, recentReviewers: reviewers.get(card.id) ?? 0 }));
}

export const trendingPlaces = read(api.trendingPlaces, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  const { items, nextCursor } = await pageOfChart(reading, 'places', scope, query);
  const cards = await venueCards(
    reading,
    items.map((place) => place.id),
    scope?.origin,
  );
  return { items: withReviewers(cards, items), nextCursor };
});

export const trendingDishes = read(api.trendingDishes, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  const { items, nextCursor } = await pageOfChart(reading, 'dishes', scope, query);
  const cards = await dishCards(
    reading,
    items.map((dish) => dish.id),
    scope?.origin,
  );
  const viral = viralDishes(reading, ...items.map((dish) => dish.venueId));
  return {
    items: withReviewers(cards, items).map((card) => ({ ...card, viral: viral.has(card.id) })),
    nextCursor,
  };
});
