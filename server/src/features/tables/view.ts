import { api, DIETARY_FLAGS, type DiningTable, type TableSummary } from '@food/core';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { venueCards, venueRefs } from '../../domain/cards/cards';
import { personColumns, personOf } from '../../domain/people/people';
import { IN_BUSINESS, rankingIndex, rankVenues } from '../../domain/ranking';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { diningTables, tableSeats, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { pinOf } from '../places/pin';
import { runningTables, tableFor, type SeenTable } from './access';
import { partyOf, tastesOf } from './party';
import { byVotes, scopeOfTable } from './places';
import { talliesOf } from './votes';

export function summaryOf({ table, host, ...rest }: SeenTable): TableSummary {
  const { id, name, at } = table;
  return { ...rest, id, name, at: at && at.toISOString(), host: personOf(host) };
}

async function waitingAt({ db, viewer }: Reading, id: string): Promise<DiningTable['waiting']> {
  const rows = await db
    .select({ ...personColumns, state: tableSeats.state })
    .from(tableSeats)
    .innerJoin(users, eq(users.id, tableSeats.userId))
    .where(
      and(
        eq(tableSeats.tableId, id),
        ne(tableSeats.state, 'seated'),
        personVisible(viewer.id, users.id),
      ),
    )
    .orderBy(tableSeats.turn);
  return rows.map((row) => ({ person: personOf(row), state: row.state }));
}

async function votesAt(
  reading: Reading,
  seen: SeenTable,
  party: DiningTable['people'],
): Promise<DiningTable['votes']> {
  const tallies = await talliesOf(reading, seen.table.id);
  const refOf = await venueRefs(reading, [...tallies.keys()]);
  return rankVenues(rankingIndex(reading.services), {
    ...byVotes(reading, seen, party, tallies),
    filter: IN_BUSINESS,
    after: null,
    size: tallies.size,
  })
    .flatMap(({ id }) => tallies.get(id) ?? [])
    .map((tally) => ({ ...tally, venue: refOf(tally) }));
}

export async function loadTable(reading: Reading, tableId: string): Promise<DiningTable> {
  const seen = await tableFor(reading, tableId, 'waiting');
  const { table } = seen;
  const outside: DiningTable = {
    ...summaryOf(seen),
    spot: null,
    endsAt: table.endsAt.toISOString(),
    inviteCode: null,
    people: [],
    needs: [],
    waiting: [],
    votes: [],
    chosen: null,
  };
  if (seen.mySeat !== 'seated') return outside;
  const people = await partyOf(reading, table);
  const needs = tastesOf(people).flatMap(({ dietary }) => dietary);
  const chosenIds = table.venueId ? [table.venueId] : [];
  const [chosen = null] = await venueCards(reading, chosenIds, scopeOfTable(seen).origin);
  return {
    ...outside,
    inviteCode: table.inviteCode,
    spot: pinOf(table),
    people,
    needs: DIETARY_FLAGS.filter((flag) => needs.includes(flag)),
    waiting: table.hostId === reading.viewer.id ? await waitingAt(reading, table.id) : [],
    votes: await votesAt(reading, seen, people),
    chosen,
  };
}

export const getTable = read(api.getTable, (reading, { params }) => loadTable(reading, params.id));

export const ownTables = read(api.ownTables, async (reading, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor);
  const older = sql`(${diningTables.createdAt}, ${diningTables.id}) < (${cursorTime}, ${cursorId})`;
  const own = and(isNotNull(tableSeats.state), older);
  const rows = await runningTables(reading, own, query.limit + 1);
  const page = cutPage(rows, query.limit, ({ table }) => timeKeyOf(table));
  return { ...page, items: page.items.map(summaryOf) };
});
