import { sql } from 'drizzle-orm';
import { citiesIn, indexedVenues, inScope, type Scope } from '../../domain/ranking';
import { rowsOf } from '../../platform/db/database';
import { posts, reviews } from '../../platform/db/schema';
import type { Context } from '../../platform/services';

const BATCH = 100;

async function localsAmong(context: Context, scope: Scope, ids: string[]): Promise<Set<string>> {
  const cityIds = citiesIn(context, scope).map(({ id }) => id);
  const visits = [reviews, posts].map(
    (table) => sql`select author_id, venue_id from ${table}
      where author_id = any(${sql.param(ids)}::uuid[]) and status = 'visible'`,
  );
  const rows = await rowsOf<{ authorId: string; venueId: string }>(
    context.db,
    sql`select author_id as "authorId", venue_id as "venueId"
      from (${sql.join(visits, sql` union `)}) visits join venues on venues.id = venue_id
      where venues.status = 'visible' and city_id = any(${sql.param(cityIds)}::text[])`,
  );
  const venueOf = await indexedVenues(context, [...new Set(rows.map(({ venueId }) => venueId))]);
  const inside = rows.filter(({ venueId }) => {
    const venue = venueOf(venueId);
    return venue && inScope(scope, venue);
  });
  return new Set(inside.map(({ authorId }) => authorId));
}

/** The first `count` of these people who have reviewed or posted in the scope. */
export async function firstLocals<Person extends { id: string }>(
  context: Context,
  scope: Scope | null,
  people: Person[],
  count: number,
): Promise<Person[]> {
  const found: Person[] = [];
  // Batches double, so that a quiet town takes few queries and a busy one reads few rows.
  for (let start = 0; scope && start < people.length && found.length < count;) {
    const batch = people.slice(start, 2 * start + BATCH);
    const locals = await localsAmong(
      context,
      scope,
      batch.map(({ id }) => id),
    );
    found.push(...batch.filter(({ id }) => locals.has(id)));
    start += batch.length;
  }
  return found.slice(0, count);
}
