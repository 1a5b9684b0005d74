import { MAX_TABLE_SIZE, type SeatState } from '@food/core';
import { eq, not, sql } from 'drizzle-orm';
import { unseat } from '../../domain/tables/seats';
import type { Writing } from '../../http/endpoint';
import { conflict } from '../../http/refusal';
import { tableGuests, tableSeats } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import type { Context } from '../../platform/services';

const MOST_WAITING = 30;

export interface Seat {
  userId: string;
  state: SeatState;
  /** Suspended, or being deleted. */
  withdrawn: boolean;
  /** A block stands between them and the person in question. */
  barred: boolean;
}

/** A table's seats in turn, as they bear on one person. */
export function seatsAt({ db }: Context, tableId: string, personId: string): Promise<Seat[]> {
  return db
    .select({
      userId: tableSeats.userId,
      state: tableSeats.state,
      withdrawn: sql<boolean>`${not(personVisible(null, tableSeats.userId))}`,
      barred: sql<boolean>`exists (select from blocks where (blocker_id, blocked_id)
        in ((${personId}::uuid, table_seats.user_id), (table_seats.user_id, ${personId}::uuid)))`,
    })
    .from(tableSeats)
    .where(eq(tableSeats.tableId, tableId))
    .orderBy(tableSeats.turn);
}

export const isSeated = ({ state }: Seat): boolean => state === 'seated';

export function isBarred(seats: Seat[]): boolean {
  return seats.some((seat) => seat.barred && isSeated(seat));
}

/** Someone who is withdrawn keeps their chair only until it is needed. */
export async function requireRoom(writing: Writing, tableId: string, seats: Seat[]): Promise<void> {
  const guests = await writing.db.$count(tableGuests, eq(tableGuests.tableId, tableId));
  const seated = seats.filter(isSeated);
  if (guests + seated.length < MAX_TABLE_SIZE) return;
  const gone = seated.findLast(({ withdrawn }) => withdrawn);
  if (!gone) throw conflict('table_full', `This table is full. It seats ${MAX_TABLE_SIZE}.`);
  await unseat(writing, tableId, [gone.userId]);
}

/** Brings a person who is not barred one step nearer to a locked table. */
export async function setSeat(
  writing: Writing,
  tableId: string,
  seats: Seat[],
  userId: string,
  state: SeatState,
): Promise<void> {
  const { db, now } = writing;
  if (state === 'seated') {
    await requireRoom(writing, tableId, seats);
    await unseat(
      writing,
      tableId,
      seats.filter(({ barred }) => barred).map((seat) => seat.userId),
    );
  } else if (seats.filter((seat) => !isSeated(seat) && !seat.withdrawn).length >= MOST_WAITING) {
    throw conflict('too_many_waiting', 'Too many people are waiting for this table.');
  }
  const turn = sql`(select max(turn) + 1 from table_seats taken where taken.table_id = ${tableId})`;
  await db
    .insert(tableSeats)
    .values({ tableId, userId, state, turn, createdAt: now })
    .onConflictDoUpdate({ target: [tableSeats.tableId, tableSeats.userId], set: { state, turn } });
}
