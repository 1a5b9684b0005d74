import { api, fromValues, toValues } from '@food/core';
import { dishCards, venueCards } from '../../domain/cards/cards';
import {
  allOf,
  byMatch,
  chosenFilters,
  everywhere,
  pageOfIds,
  rankDishes,
  rankingIndex,
  rankVenues,
  scopeOf,
  scorersFor,
  suggestableAtHome,
  TASTED,
  type Filter,
  type Rank,
  type Scope,
} from '../../domain/ranking';
import { read } from '../../http/endpoint';

const NOTHING = { items: [], nextCursor: null };

export const forYou = read(api.forYou, async (reading, { query }) => {
  const { services, viewer } = reading;
  const scope = scopeOf(reading, query);
  if (!scope) return NOTHING;
  const chosen = await chosenFilters(reading, query, scope.origin);
  const filter = allOf(await suggestableAtHome(reading), query.tastedOnly && TASTED, chosen.venues);
  const scorer = scorersFor(query.sort ?? 'match', viewer.taste).venue;
  const { items, nextCursor } = pageOfIds(query, (window) =>
    rankVenues(rankingIndex(services), { scope, scorer, filter, ...window }),
  );
  const cards = await venueCards(reading, items, scope.origin, { dietary: query.dietary });
  return { items: cards, nextCursor };
});

export const dishesForYou = read(api.dishesForYou, async (reading, { query }) => {
  const { services, viewer } = reading;
  const scope = scopeOf(reading, query);
  if (!scope || !viewer.taste) return NOTHING;
  const chosen = await chosenFilters(reading, query, scope.origin);
  const filter = allOf(await suggestableAtHome(reading), TASTED, chosen.dishes);
  const scorer = scorersFor(query.sort ?? 'match', viewer.taste).dish;
  const { items, nextCursor } = pageOfIds(query, (window) =>
    rankDishes(rankingIndex(services), { scope, scorer, filter, ...window }),
  );
  return { items: await dishCards(reading, items, scope.origin), nextCursor };
});

export const previewTaste = read(api.previewTaste, async (reading, { query }) => {
  const { dietary = [] } = query;
  const taste = { cuisines: [], ...reading.viewer.taste, ...fromValues(toValues(query)), dietary };
  const trying = { ...reading, viewer: { ...reading.viewer, taste } };
  const suggested = await suggestableAtHome(trying);
  const listsNeeds: Filter = {
    venue: (venue) => dietary.every((need) => venue.dietary.includes(need)),
  };
  const bestOf = (scope: Scope, only?: Filter): Rank | undefined =>
    rankDishes(rankingIndex(reading.services), {
      scope,
      scorer: byMatch(taste).dish,
      filter: allOf(suggested, TASTED, only),
      after: null,
      size: 1,
    })[0];
  const bestIn = (scope: Scope): Rank | undefined => bestOf(scope, listsNeeds) ?? bestOf(scope);
  const scope = scopeOf(reading, query);
  const near = scope ? bestIn(scope) : undefined;
  const best = near ?? bestIn(everywhere());
  const [dish] = await dishCards(trying, best ? [best.id] : [], near && scope?.origin);
  return { dish: dish ?? null, inReach: near !== undefined };
});
