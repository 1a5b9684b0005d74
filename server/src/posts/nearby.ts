import { api, PAGE_SIZE, RADIANS_PER_DEGREE, type Position } from '@food/core';
import { and, desc, inArray, sql, type SQL } from 'drizzle-orm';
import { venues } from '../db/schema';
import { venueVisible } from '../db/visibility';
import { venueCards } from '../discovery/cards';
import { cityIdsIn, inScope, originOf, scopeOf } from '../discovery/scope';
import { read } from '../http/endpoint';

/** Rises with the distance, which is all that an order needs. Null without a pin, and so last. */
function remoteness({ lat, lon }: Position): SQL {
  const [sine, cosine] = [Math.sin, Math.cos].map((of) => of(lat * RADIANS_PER_DEGREE).toFixed(17));
  return sql`1 - ${sine} * sind(${venues.lat})
    - ${cosine} * cosd(${venues.lat}) * cosd(${venues.lon} - ${lon})`;
}

/** Someone who posts is at the table, so here the distance leads and not the match. */
export const nearbyVenues = read(api.nearbyVenues, async (reading, { query }) => {
  const scope = scopeOf(reading, query);
  if (!scope) return { venues: [] };
  const origin = originOf(query);
  const rows = await reading.db
    .select({ id: venues.id })
    .from(venues)
    .where(and(inArray(venues.cityId, cityIdsIn(reading, scope)), venueVisible(venues.id)))
    .orderBy(origin ? remoteness(origin) : desc(venues.reviewCount), venues.id)
    .limit(PAGE_SIZE);
  const ids = rows.map(({ id }) => id).filter(inScope(reading, scope));
  return { venues: await venueCards(reading, ids, origin) };
});
