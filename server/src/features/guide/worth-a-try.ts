import { api } from '@food/core';
import { typicalDishOf, worthATry } from '../../domain/advice';
import { venueCards } from '../../domain/cards/cards';
import {
  allOf,
  chosenFilters,
  compareRanks,
  pageOfIds,
  rankingIndex,
  scopeOf,
  suggestableAtHome,
} from '../../domain/ranking';
import { read } from '../../http/endpoint';

export const placesToTry = read(api.worthATry, async (reading, { query }) => {
  const { services, viewer, now } = reading;
  const { taste } = viewer;
  const scope = scopeOf(reading, query);
  if (!scope || !taste) return { items: [], nextCursor: null };
  const chosen = await chosenFilters(reading, query, scope.origin);
  const suggestions = worthATry(rankingIndex(services), {
    scope,
    filter: allOf(await suggestableAtHome(reading), chosen.venues),
    tastes: [taste],
    needs: [...new Set([...taste.dietary, ...(query.dietary ?? [])])],
    liked: taste.cuisines,
    at: query.openAt && query.openAt !== 'now' ? new Date(query.openAt) : now,
  });
  const { items: ids, nextCursor } = pageOfIds(query, ({ after, size }) =>
    suggestions.filter((each) => !after || compareRanks(after, each) < 0).slice(0, size),
  );
  const cards = await venueCards(reading, ids, scope.origin);
  const items = cards.flatMap((card) => {
    const advice = suggestions.find(({ id }) => id === card.id);
    if (!advice) return [];
    const typicalDishes = advice.askFor.map((each) => typicalDishOf(each, taste.dietary));
    const askFor = typicalDishes.map(({ name }) => name);
    return { ...card, askFor, typicalDishes, close: advice.close };
  });
  return { items, nextCursor };
});
