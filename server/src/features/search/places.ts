import { api, id, type Answer } from '@food/core';
import { z } from 'zod';
import { dishCards, venueCards } from '../../domain/cards/cards';
import { originOf } from '../../domain/ranking/scope';
import { read } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { bestResults, type Result } from './best';
import { PLACE_KINDS } from '../../domain/name-index/lexemes';
import { Standings } from './standings';

const resultKey = z
  .tuple([z.int(), z.int(), z.int(), id])
  .transform(([group, percent, meters, rowId]): Result => ({ group, percent, meters, id: rowId }));

export const searchPlaces = read(api.search, async (reading, { query }) => {
  const { q, type, cityId = null, cuisine, minMatch, limit } = query;
  const wanted = { q, kinds: type ? [type] : PLACE_KINDS, cityId, cuisine };
  const origin = originOf(query);
  const results = await bestResults(
    reading.db,
    wanted,
    new Standings(reading.services, reading.viewer.taste, wanted, origin, minMatch),
    { after: readCursor<Result | null>(query.cursor, resultKey, null), size: limit + 1 },
  );
  const page = cutPage(results, limit, (last) => [last.group, last.percent, last.meters, last.id]);

  const ids = page.items.map((result) => result.id);
  const dishes = type === 'venue' ? [] : await dishCards(reading, ids, origin);
  const venueIds = ids.filter((each) => !dishes.some((dish) => dish.id === each));
  const venues = await venueCards(reading, venueIds, origin);
  const cards: Answer<typeof api.search>['items'] = [
    ...venues.map((card) => ({ ...card, type: 'venue' as const })),
    ...dishes.map((card) => ({ ...card, type: 'dish' as const })),
  ];
  return {
    ...page,
    items: cards.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id)),
  };
});
