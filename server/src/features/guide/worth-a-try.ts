import { api, type Page, type PlaceFilters, type PlaceToTry, type TasteProfile } from '@food/core';
import { typicalDishOf, worthATry, type TryRequest } from '../../domain/advice';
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
import { read, type Reading } from '../../http/endpoint';

interface Outing extends Pick<TryRequest, 'scope' | 'filter' | 'at'> {
  tastes: TasteProfile[];
}

/** For one diner or a table. A filter's time stands in for the outing's. */
export async function pageToTry(
  reading: Reading,
  query: PlaceFilters & { cursor?: string; limit: number },
  outing: Outing,
): Promise<Page<PlaceToTry>> {
  const { scope, tastes } = outing;
  const needs = [...new Set(tastes.flatMap(({ dietary }) => dietary))];
  const suggestions = worthATry(rankingIndex(reading.services), {
    ...outing,
    needs: [...new Set([...needs, ...(query.dietary ?? [])])],
    liked: tastes.flatMap(({ cuisines }) => cuisines),
    at: query.openAt && query.openAt !== 'now' ? new Date(query.openAt) : outing.at,
  });
  const { items: ids, nextCursor } = pageOfIds(query, ({ after, size }) =>
    suggestions.filter((each) => !after || compareRanks(after, each) < 0).slice(0, size),
  );
  const cards = await venueCards(reading, ids, scope.origin);
  const items = cards.flatMap((card) => {
    const advice = suggestions.find(({ id }) => id === card.id);
    if (!advice) return [];
    const typicalDishes = advice.askFor.map((each) => typicalDishOf(each, needs));
    const askFor = typicalDishes.map(({ name }) => name);
    return { ...card, askFor, typicalDishes, close: advice.close };
  });
  return { items, nextCursor };
}

export const placesToTry = read(api.worthATry, async (reading, { query }) => {
  const { taste } = reading.viewer;
  const scope = scopeOf(reading, query);
  if (!scope || !taste) return { items: [], nextCursor: null };
  const chosen = await chosenFilters(reading, query, scope.origin);
  const filter = allOf(await suggestableAtHome(reading), chosen.venues);
  return pageToTry(reading, query, { scope, filter, tastes: [taste], at: reading.now });
});
