import { api, fromValues, id, toValues, type Page } from '@food/core';
import { z } from 'zod';
import { read } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { dishCards, venueCards } from '../../domain/cards/cards';
import { EVERYWHERE, type Scope } from '../../domain/ranking/areas';
import { rankingIndex } from '../../domain/ranking/live';
import { rankDishes, rankVenues } from '../../domain/ranking/rank';
import type { Rank } from '../../domain/ranking/shortlist';
import { palateOf } from '../../domain/ranking/traits';
import { scopeOf } from '../../domain/ranking/scope';

const NOTHING = { items: [], nextCursor: null };

const rankKey = z
  .tuple([z.int(), z.int(), id])
  .transform(([percent, meters, rowId]): Rank => ({ percent, meters, id: rowId }));

/** The ids of one page of a ranking. */
function pageOfIds(
  { cursor, limit }: { cursor?: string; limit: number },
  rank: (window: { after: Rank | null; size: number }) => Rank[],
): Page<string> {
  const ranks = rank({ after: readCursor<Rank | null>(cursor, rankKey, null), size: limit + 1 });
  const page = cutPage(ranks, limit, (last) => [last.percent, last.meters, last.id]);
  return { items: page.items.map((item) => item.id), nextCursor: page.nextCursor };
}

export const forYou = read(api.forYou, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  if (!scope) return NOTHING;
  const { taste } = reading.viewer;
  const { kind, dietary, tastedOnly } = query;
  const index = rankingIndex(reading.services);
  const { items, nextCursor } = pageOfIds(query, (window) =>
    rankVenues(index, taste && palateOf(taste), { scope, kind, dietary, tastedOnly, ...window }),
  );
  return { items: await venueCards(reading, items, scope.origin), nextCursor };
});

export const dishesForYou = read(api.dishesForYou, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  const { taste } = reading.viewer;
  if (!scope || !taste) return NOTHING;
  const index = rankingIndex(reading.services);
  const { items, nextCursor } = pageOfIds(query, (window) =>
    rankDishes(index, toValues(taste), {
      scope,
      kind: query.kind,
      dietary: query.dietary,
      ...window,
    }),
  );
  return { items: await dishCards(reading, items, scope.origin), nextCursor };
});

export const previewTaste = read(api.previewTaste, async (reading, { query }) => {
  const values = toValues(query);
  const index = rankingIndex(reading.services);
  const scope = scopeOf(reading, query);
  const { dietary = [] } = query;
  const bestIn = (within: Scope): Rank | undefined => {
    const ranking = { scope: within, after: null, size: 1 };
    const [suitable] = rankDishes(index, values, { ...ranking, dietary });
    return suitable ?? rankDishes(index, values, ranking)[0];
  };
  const near = scope ? bestIn(scope) : undefined;
  const best = near ?? bestIn(EVERYWHERE);
  const taste = { cuisines: [], ...reading.viewer.taste, ...fromValues(values), dietary };
  const trying = { ...reading, viewer: { ...reading.viewer, taste } };
  const [dish] = await dishCards(trying, best ? [best.id] : [], near && scope?.origin);
  return { dish: dish ?? null, inReach: near !== undefined };
});
