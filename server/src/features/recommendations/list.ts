import {
  hasConflict,
  type Answer,
  type api,
  type Page,
  type Recommendation,
  type RecommendationsQuery,
} from '@food/core';
import { and, asc, count, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { sqlStatement, statement } from '../../platform/db/database';
import { cities, dishes, ratings, recommendations, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { dishRefColumns, dishRefOf, venueCards } from '../../domain/cards/cards';
import { venueMatcher } from '../../domain/cards/matches';
import { originOf } from '../../domain/ranking';
import { voteCounted } from '../../domain/counters/definitions';
import type { Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';

interface Entry extends Pick<Recommendation, 'id' | 'rank' | 'note' | 'saved'> {
  venueId: string;
  position: number;
}

const { placeholder } = sql;
const START = Number.MIN_SAFE_INTEGER;

const isSaved = sql`exists (select from recommendations own
  where own.author_id = ${placeholder('viewerId')} and own.venue_id = entry.venue_id)`;

/** Numbering streams along the index, so a page reads no further than its last entry. */
const entriesAfter = sqlStatement<Entry>(sql`
  select id, rank::int, note, venue_id as "venueId", position::float8, ${isSaved} as saved
  from (
    select id, note, venue_id, position, row_number() over (order by position) as rank
    from ${recommendations}
    where author_id = ${placeholder('authorId')} and ${venueVisible(recommendations.venueId)}
    order by position
  ) entry
  where entry.position > ${placeholder('after')}
    and (${placeholder('cityId')}::text is null
      or (select city_id from venues where id = entry.venue_id) = ${placeholder('cityId')})
    and (not ${placeholder('shared')} or ${isSaved})
  order by entry.position
  limit ${placeholder('rows')}`);

/** A dish that the author disliked is no tip, even as the only one that they rated. */
const TIP_STARS = 3;

/** Best first; of equals, the one rated last. */
const votesAt = statement((db) =>
  db
    .select({ venueId: ratings.venueId, stars: ratings.stars, dish: dishRefColumns })
    .from(ratings)
    .leftJoin(dishes, eq(dishes.id, ratings.dishId))
    .where(
      and(
        eq(ratings.authorId, placeholder('authorId')),
        sql`${ratings.venueId} = any(${placeholder('venueIds')})`,
        voteCounted,
      ),
    )
    .orderBy(desc(ratings.stars), desc(ratings.createdAt), desc(ratings.id)),
);

async function pageOfEntries(
  reading: Reading,
  authorId: string,
  { sort, cityId, shared, cursor, limit }: RecommendationsQuery,
): Promise<Page<Entry>> {
  const { db, viewer } = reading;
  const filter = { authorId, viewerId: viewer.id, cityId: cityId ?? null, shared };
  if (sort === 'order') {
    const [after] = readCursor(cursor, z.tuple([z.int()]), [START]);
    const entries = await entriesAfter(db, { ...filter, after, rows: limit + 1 });
    return cutPage(entries, limit, ({ position }) => [position]);
  }

  const [below, after] = readCursor(cursor, z.tuple([z.int(), z.int()]), [Infinity, START]);
  const entries = await entriesAfter(db, { ...filter, after: START, rows: null });
  const matchOf = venueMatcher(reading);
  const ranked = entries
    .map((entry) => ({ ...entry, percent: matchOf(entry.venueId) ?? 0 }))
    .filter(({ percent, position }) => percent < below || (percent === below && position > after))
    .sort((one, other) => other.percent - one.percent || one.position - other.position);
  return cutPage(ranked, limit, ({ percent, position }) => [percent, position]);
}

export async function listRecommendations(
  reading: Reading,
  authorId: string,
  query: RecommendationsQuery,
): Promise<Page<Recommendation>> {
  const { items: entries, nextCursor } = await pageOfEntries(reading, authorId, query);
  const venueIds = entries.map(({ venueId }) => venueId);
  const [cards, votes] = await Promise.all([
    venueCards(reading, venueIds, originOf(query)),
    votesAt(reading.db).execute({ authorId, venueIds }),
  ]);
  const items = entries.flatMap((entry) => {
    const venue = cards.find(({ id }) => id === entry.venueId);
    if (!venue) return [];
    const here = votes.filter(({ venueId }) => venueId === venue.id);
    const tips = here.flatMap(({ dish, stars }) =>
      dish && stars >= TIP_STARS ? { ...dishRefOf(reading.viewer, dish), stars } : [],
    );
    return {
      ...entry,
      venue,
      stars: here.find(({ dish }) => dish === null)?.stars ?? null,
      topDish: tips.find((dish) => !hasConflict(dish)) ?? null,
    };
  });
  return { items, nextCursor };
}

export function recommendedCities(
  { db }: Reading,
  authorId: string,
): Promise<Answer<typeof api.recommendedCities>['cities']> {
  return db
    .select({ id: cities.id, name: cities.name, country: cities.country, count: count() })
    .from(recommendations)
    .innerJoin(venues, eq(venues.id, recommendations.venueId))
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(eq(recommendations.authorId, authorId), venueVisible(venues.id)))
    .groupBy(cities.id)
    .orderBy(desc(count()), asc(cities.name), asc(cities.id));
}
