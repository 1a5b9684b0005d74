import { api, nameKey } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { recounting } from '../../domain/counters/recount';
import {
  addEntries,
  entriesOf,
  ownList,
  publicIdOf,
  storedList,
  type List,
  type NewEntry,
} from '../../domain/lists';
import { venuesNow } from '../../domain/lists/entries';
import { listCalled } from '../../domain/lists/by-name';
import { write, type Writing } from '../../http/endpoint';
import { lockRows } from '../../platform/db/locks';
import { ratings, venues } from '../../platform/db/schema';
import { newVote } from '../reviews/votes';
import { MAX_ENTRIES_READ, tooManyPlaces } from './place';

/** Votes without points, on the visible venues that the diner has not rated and does not own. */
async function addRatings(
  writing: Writing,
  given: { venueId: string; stars: number }[],
): Promise<number> {
  if (given.length === 0) return 0;
  const { db, viewer } = writing;
  const current = await venuesNow(
    db,
    given.map(({ venueId }) => venueId),
  );
  const starsAt = new Map(given.map(({ venueId, stars }) => [current.get(venueId)?.id, stars]));
  const ids = [...new Set([...current.values()].map(({ id }) => id))];
  await lockRows(db, venues, ids);
  const among = sql`any(${sql.param(ids)}::uuid[])`;
  const open = await db
    .select({ id: venues.id })
    .from(venues)
    .where(
      and(
        sql`${venues.id} = ${among}`,
        eq(venues.status, 'visible'),
        sql`${venues.ownerId} is distinct from ${viewer.id}`,
      ),
    );
  const votes = open.flatMap(({ id: venueId }) => {
    const stars = starsAt.get(venueId);
    return stars ? newVote(writing, { authorId: viewer.id, venueId, dishId: null }, stars) : [];
  });
  if (votes.length === 0) return 0;
  const scope = and(eq(ratings.authorId, viewer.id), sql`${ratings.venueId} = ${among}`);
  const added = await recounting(writing, [[ratings, scope]], () =>
    db.insert(ratings).values(votes).onConflictDoNothing().returning({ id: ratings.id }),
  );
  return added.length;
}

/** An export has no links to know its names by, so one that comes back is known by its words. */
async function withoutReturned(
  { db }: Writing,
  list: List,
  entries: NewEntry[],
): Promise<NewEntry[]> {
  const wordsOf = ({ name, address, note, lat }: NewEntry): string =>
    JSON.stringify([nameKey(name), address, note, lat?.toFixed(4)]);
  const existing = new Set((await entriesOf(db, list.id)).map(wordsOf));
  return entries.filter(
    (entry) => Boolean(entry.venueId ?? entry.identity) || !existing.has(wordsOf(entry)),
  );
}

export const importPlaces = write(api.importPlaces, async (writing, { params, body }) => {
  await ownList(writing, params.id);
  if (body.entries.flatMap(({ lists }) => lists).length > MAX_ENTRIES_READ) throw tooManyPlaces();
  const byName = new Map<string | null, NewEntry[]>();
  for (const entry of body.entries) {
    for (const name of new Set(entry.lists)) {
      const its = byName.get(name) ?? [];
      its.push(entry);
      byName.set(name, its);
    }
  }
  const lists: { id: string; name: string; added: number }[] = [];
  const totals = { added: 0, skipped: 0 };
  for (const [name, entries] of byName) {
    const list: List = await (name === null
      ? storedList(writing, params.id)
      : listCalled(writing, name));
    const { added } = await addEntries(
      writing,
      list,
      await withoutReturned(writing, list, entries),
    );
    lists.push({ id: publicIdOf(list), name: list.name, added });
    totals.added += added;
    totals.skipped += entries.length - added;
  }
  return { ...totals, lists, rated: await addRatings(writing, body.ratings) };
});
