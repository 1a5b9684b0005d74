import { api } from '@food/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { write, type Reading, type Writing } from '../../http/endpoint';
import { conflict, found } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { diningTables, tableVotes, venues } from '../../platform/db/schema';
import { itemVisible, venueVisible } from '../../platform/db/visibility';
import { lockTable } from './access';
import { retract, tellEveryone } from './news';

const VOTES_EACH = 20;

export interface Tally {
  id: string;
  name: string;
  count: number;
  mine: boolean;
}

/** The votes for each place, by its id. */
export async function talliesOf(
  { db, viewer }: Reading,
  tableId: string,
): Promise<Map<string, Tally>> {
  const rows = await db
    .select({
      id: venues.id,
      name: venues.name,
      count: sql<number>`count(*)::int`,
      mine: sql<boolean>`bool_or(${tableVotes.authorId} = ${viewer.id})`,
    })
    .from(tableVotes)
    .innerJoin(venues, eq(venues.id, tableVotes.venueId))
    .where(and(eq(tableVotes.tableId, tableId), itemVisible(null, tableVotes)))
    .groupBy(venues.id);
  return new Map(rows.map((row) => [row.id, row]));
}

async function requireInBusiness({ db }: Writing, venueId: string): Promise<void> {
  const [row] = await db
    .select({ name: venues.name, closedDown: venues.closedDown })
    .from(venues)
    .where(and(eq(venues.id, venueId), venueVisible(venues.id)));
  const { name, closedDown } = found(row, 'place');
  if (closedDown) throw conflict('closed_down', `${name} has closed down.`);
}

export const voteForPlace = write(api.voteForPlace, async (writing, { params }) => {
  const { db, viewer, now } = writing;
  const { id: tableId, venueId } = params;
  await lockTable(writing, tableId, 'seated');
  await requireInBusiness(writing, venueId);
  const own = and(eq(tableVotes.tableId, tableId), eq(tableVotes.authorId, viewer.id));
  if ((await db.$count(tableVotes, and(own, ne(tableVotes.venueId, venueId)))) >= VOTES_EACH) {
    throw conflict('vote_limit', `You have used your ${VOTES_EACH} votes. Take one back first.`);
  }
  await db
    .insert(tableVotes)
    .values({ tableId, authorId: viewer.id, venueId, createdAt: now })
    .onConflictDoNothing();
  return {};
});

export const withdrawVote = write(api.withdrawVote, async (writing, { params }) => {
  await lockTable(writing, params.id, 'seated');
  const { tableId, authorId, venueId } = tableVotes;
  await writing.db
    .delete(tableVotes)
    .where(
      and(eq(tableId, params.id), eq(authorId, writing.viewer.id), eq(venueId, params.venueId)),
    );
  return {};
});

export const choosePlace = write(api.choosePlace, async (writing, { params, body }) => {
  const { db, viewer, now } = writing;
  const before = await lockTable(writing, params.id, 'host');
  await requireInBusiness(writing, body.venueId);
  if (before.venueId === body.venueId) return {};
  const table = only(
    await db
      .update(diningTables)
      .set({ venueId: body.venueId, chosenAt: now, mealOffered: false })
      .where(eq(diningTables.id, params.id))
      .returning(),
  );
  await retract(writing, table.id, ['meal']);
  await tellEveryone(writing, table, 'chosen', viewer.id);
  return {};
});
