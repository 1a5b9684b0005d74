import { api, PAGE_SIZE } from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement } from '../../platform/db/database';
import { venueVisible } from '../../platform/db/visibility';
import { venueCards } from '../../domain/cards/cards';
import { rankingIndex } from '../../domain/ranking/live';
import { rankVenues } from '../../domain/ranking/rank';
import { originOf, scopeOf } from '../../domain/ranking/scope';
import { read } from '../../http/endpoint';

const mostReviewed = sqlStatement<{ id: string }>(sql`select id from venues
  where city_id = ${sql.placeholder('cityId')} and ${venueVisible(sql`id`)}
  order by review_count desc nulls last, id limit ${sql.raw(String(PAGE_SIZE))}`);

/** Someone who posts is at the table, so here the distance leads and not the match. */
export const nearbyVenues = read(api.nearbyVenues, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  if (!scope) return { venues: [] };
  const origin = originOf(query);
  const rows = origin
    ? rankVenues(rankingIndex(reading.services), null, { scope, after: null, size: PAGE_SIZE })
    : await mostReviewed(reading.db, { cityId: scope.cityId });
  const ids = rows.map(({ id }) => id);
  return { venues: await venueCards(reading, ids, origin) };
});
