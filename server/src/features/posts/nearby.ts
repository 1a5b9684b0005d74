import { api, PAGE_SIZE } from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement } from '../../platform/db/database';
import { venueVisible } from '../../platform/db/visibility';
import { venueCards } from '../../domain/cards/cards';
import {
  BY_DISTANCE,
  IN_BUSINESS,
  rankingIndex,
  rankVenues,
  originOf,
  scopeOf,
} from '../../domain/ranking';
import { read } from '../../http/endpoint';

const mostReviewed = sqlStatement<{ id: string }>(sql`select id from venues
  where city_id = ${sql.placeholder('cityId')} and ${venueVisible(sql`id`)} and not closed_down
  order by review_count desc nulls last, id limit ${sql.raw(String(PAGE_SIZE))}`);

/** Someone who posts is at the table, so here the distance leads and not the match. */
export const nearbyVenues = read(api.nearbyVenues, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  if (!scope) return { venues: [] };
  const origin = originOf(query);
  const rows = origin
    ? rankVenues(rankingIndex(reading.services), {
        scope,
        scorer: BY_DISTANCE.venue,
        filter: IN_BUSINESS,
        after: null,
        size: PAGE_SIZE,
      })
    : await mostReviewed(reading.db, { cityId: query.cityId ?? reading.viewer.homeCityId });
  const ids = rows.map(({ id }) => id);
  return { venues: await venueCards(reading, ids, origin) };
});
