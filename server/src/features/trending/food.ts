import { api, GOOD_MATCH, id, type Page, type TrendingQuery } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../../platform/db/database';
import { follows } from '../../platform/db/schema';
import { dishCards, venueCards } from '../../domain/cards/cards';
import {
  allOf,
  citiesIn,
  keeps,
  matchAtLeast,
  rankingIndex,
  scopeOf,
  suggestable,
  type Scope,
} from '../../domain/ranking';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { chartOf, type Charted, type ChartKey } from './chart';
import { viralDishes } from './viral';
import { weekOf, type Chart } from './week';

/** Weights fade as time passes, so every page is ranked as of the first. */
const pageKey = z
  .tuple([z.int(), z.int(), id])
  .transform(([now, score, lastId]): { now: number; after: ChartKey | null } => ({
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

/** A test for whether a place or a dish may be in this viewer's chart. */
function admission(
  { services, viewer }: Reading,
  scope: Scope,
  chart: Chart,
  matchMyTaste: boolean,
): (entry: Charted) => boolean {
  const suits = matchAtLeast(viewer.taste, GOOD_MATCH)[chart === 'places' ? 'venues' : 'dishes'];
  const filter = allOf(suggestable(viewer), matchMyTaste && suits);
  return ({ id, venueId }) =>
    keeps(rankingIndex(services), { scope, filter }, venueId, chart === 'dishes' ? id : null);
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
  const week = weekOf(reading.services);
  const charted = chartOf(
    citiesIn(reading, scope).flatMap((city) => week.inCity(city.id, chart)),
    {
      now,
      after,
      peers,
      size: limit + 1,
      admits: admission(reading, scope, chart, matchMyTaste),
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
