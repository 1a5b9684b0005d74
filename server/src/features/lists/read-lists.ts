import { api, BEEN, id as anyId, WANT_TO_TRY, type PlaceList } from '@food/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { citiesOf, ownList, liveEntriesOn } from '../../domain/lists';
import { isShared, namedListCount, wantToTry } from '../../domain/lists/lists';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, LAST_ID, readCursor } from '../../http/paging';
import { pageLimit, sqlStatement } from '../../platform/db/database';
import { listEntries } from '../../platform/db/schema';
import { visitedBy } from './been';

const viewerId = sql`${sql.placeholder('viewerId')}::uuid`;
const liveEntries = sql`from list_entries where list_id = own.id and removed_at is null`;

/** Ids rise with time, so `key` puts Want to try first and then the newest. */
const listsBefore = sqlStatement<PlaceList & { key: string; holds: boolean; note: string }>(sql`
  select id, key, name, (select count(*)::int ${liveEntries}) as count,
    exists (select ${liveEntries} and venue_id = ${sql.placeholder('venueId')}) as holds,
    coalesce((select note ${liveEntries} and venue_id = ${sql.placeholder('venueId')}), '') as note,
    exists (select from list_links where list_id = own.id and token is not null) as shared
  from (
    select * from (
      select ${viewerId} as id, ${LAST_ID}::uuid as key, ${sql.placeholder('firstName')}::text as name
      union all
      select id, id, name from lists
      where author_id = ${viewerId} and id <> author_id and removed_at is null
    ) every_list
    where (key < ${sql.placeholder('before')}::uuid) is not false
    order by key desc limit ${pageLimit}
  ) own order by key desc`);

export const ownLists = read(api.ownLists, async ({ db, viewer }, { query }) => {
  const [before] = readCursor<[string | null]>(query.cursor, z.tuple([anyId]), [null]);
  const rows = await listsBefore(db, {
    viewerId: viewer.id,
    firstName: wantToTry(viewer.id).name,
    venueId: query.venueId ?? null,
    before,
    rows: query.limit + 1,
  });
  const page = cutPage(rows, query.limit, ({ key }) => [key]);
  const items = page.items.map((row) => (row.id === viewer.id ? { ...row, id: WANT_TO_TRY } : row));
  return { ...page, items };
});

function beenCount({ db, viewer }: Reading): Promise<number> {
  return db.$count(sql`(${visitedBy(viewer.id)}) visited`);
}

export const listCounts = read(api.listCounts, async (reading) => {
  const [wanted, been, lists] = await Promise.all([
    reading.db.$count(listEntries, liveEntriesOn(wantToTry(reading.viewer.id).id)),
    beenCount(reading),
    namedListCount(reading),
  ]);
  return { wantToTry: wanted, been, lists };
});

export const getList = read(api.getList, async (reading, { params: { id } }) => {
  const { db, viewer } = reading;
  if (id === BEEN) {
    const cities = await citiesOf(db, visitedBy(viewer.id));
    const count = cities.reduce((sum, city) => sum + city.count, 0);
    return { id, name: 'Been', count, shared: false, cities };
  }
  const list = await ownList(reading, id);
  const [count, shared, cities] = await Promise.all([
    db.$count(listEntries, liveEntriesOn(list.id)),
    isShared(db, list),
    citiesOf(db, sql`select venue_id from ${listEntries} where ${liveEntriesOn(list.id)}`),
  ]);
  return { id, name: list.name, count, shared, cities };
});
