import {
  hasConflict,
  type ListCity,
  type Page,
  type Recommendation,
  type RecommendationsQuery,
} from '@food/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { sqlStatement, statement } from '../../platform/db/database';
import { dishes, ratings, recommendations } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { dishRefColumns, dishRefOf, venueCards } from '../../domain/cards/cards';
import { arrange, citiesOf, isFiltered, measuredFrom } from '../../domain/lists';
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
  { sort, shared, ...rest }: RecommendationsQuery,
): Promise<Page<Entry>> {
  const { db, viewer } = reading;
  const query = { ...rest, sort: sort === 'order' ? undefined : sort };
  const whose = { authorId, viewerId: viewer.id, shared };
  if (query.sort || isFiltered(query)) {
    return arrange(reading, await entriesAfter(db, { ...whose, after: START, rows: null }), query);
  }
  const [after] = readCursor(query.cursor, z.tuple([z.int()]), [START]);
  const entries = await entriesAfter(db, { ...whose, after, rows: query.limit + 1 });
  return cutPage(entries, query.limit, ({ position }) => [position]);
}

export async function listRecommendations(
  reading: Reading,
  authorId: string,
  query: RecommendationsQuery,
): Promise<Page<Recommendation>> {
  const { items: entries, nextCursor } = await pageOfEntries(reading, authorId, query);
  const venueIds = entries.map(({ venueId }) => venueId);
  const [cards, votes] = await Promise.all([
    venueCards(reading, venueIds, measuredFrom(reading, query), { dietary: query.dietary }),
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

export function recommendedCities({ db }: Reading, authorId: string): Promise<ListCity[]> {
  return citiesOf(db, sql`select venue_id from ${recommendations} where author_id = ${authorId}`);
}
