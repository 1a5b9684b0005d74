import { api, type SeatState } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { visibleDiner } from '../../domain/people/people';
import { unseat } from '../../domain/tables/seats';
import { read, write, type Reading, type Writing } from '../../http/endpoint';
import { conflict, forbidden, found, notFound } from '../../http/refusal';
import { lockRows } from '../../platform/db/locks';
import { diningTables, follows, notifications, tableGuests, users } from '../../platform/db/schema';
import { lockTable, runningTables, type SeenTable, type TableRow } from './access';
import { tell } from './news';
import { isBarred, isSeated, seatsAt, setSeat, type Seat } from './seating';
import { summaryOf } from './view';

/** Across a block, a link looks like one that was renewed. */
async function tableByCode(reading: Reading, code: string): Promise<[SeenTable, Seat[]]> {
  const [row] = await runningTables(reading, eq(diningTables.inviteCode, code));
  const seen = found(row, 'table');
  const seats = await seatsAt(reading, seen.table.id, reading.viewer.id);
  if (isBarred(seats)) throw notFound('table');
  return [seen, seats];
}

export const previewTable = read(api.previewTable, async (reading, { query }) => {
  const [seen] = await tableByCode(reading, query.inviteCode);
  return summaryOf(seen);
});

async function accept(writing: Writing, table: TableRow, seats: Seat[]): Promise<void> {
  const { id } = writing.viewer;
  await setSeat(writing, table.id, seats, id, 'seated');
  await tell(writing, table, 'joined', id, [table.hostId]);
}

export const askToJoin = write(api.askToJoin, async (writing, { body }) => {
  const { db, viewer } = writing;
  const [unlocked] = await tableByCode(writing, body.inviteCode);
  await lockRows(db, diningTables, [unlocked.table.id]);
  const [{ table, mySeat }, seats] = await tableByCode(writing, body.inviteCode);
  if (mySeat === 'invited') await accept(writing, table, seats);
  if (mySeat === null) {
    await setSeat(writing, table.id, seats, viewer.id, 'asked');
    await tell(writing, table, 'asked', viewer.id, [table.hostId]);
  }
  const [after] = await tableByCode(writing, body.inviteCode);
  return summaryOf(after);
});

async function invite(
  writing: Writing,
  table: TableRow,
  seats: Seat[],
  userId: string,
): Promise<void> {
  const follow = and(eq(follows.followerId, userId), eq(follows.followeeId, table.hostId));
  if ((await writing.db.$count(follows, follow)) === 0) {
    throw forbidden('You can invite only your followers. Send others the link.');
  }
  if (isBarred(seats)) throw conflict('not_invited', 'They cannot be invited to this table.');
  await setSeat(writing, table.id, seats, userId, 'invited');
  await tell(writing, table, 'invited', table.hostId, [userId]);
}

async function admit(
  writing: Writing,
  table: TableRow,
  seats: Seat[],
  userId: string,
): Promise<void> {
  await setSeat(writing, table.id, seats, userId, 'seated');
  await writing.db
    .delete(notifications)
    .where(and(eq(notifications.tableId, table.id), eq(notifications.actorId, userId)));
  await tell(writing, table, 'admitted', table.hostId, [userId]);
}

export const giveSeat = write(api.giveSeat, async (writing, { params }) => {
  const { db, viewer } = writing;
  const { id } = await visibleDiner(db, viewer.id, params.handle);
  // A block locks its two people, and so comes wholly before or after this.
  await lockRows(db, users, [id]);
  const own = id === viewer.id;
  const table = await lockTable(writing, params.id, own ? 'waiting' : 'host');
  const seats = await seatsAt(writing, table.id, id);
  const before = seats.find(({ userId }) => userId === id)?.state;
  let state: SeatState = 'seated';
  if (before === 'asked') {
    if (own) throw forbidden('The host has yet to admit you.');
    await admit(writing, table, seats, id);
  } else if (before === 'invited' && own) {
    await accept(writing, table, seats);
  } else if (before !== 'seated') {
    state = 'invited';
    if (!before) await invite(writing, table, seats, id);
  }
  return { state };
});

/** The host's guests and invitations go with them. With nobody left, the table ends. */
async function handOver(writing: Writing, table: TableRow): Promise<void> {
  const { db } = writing;
  const seats = await seatsAt(writing, table.id, table.hostId);
  const next = seats.find(
    (seat) => isSeated(seat) && !seat.withdrawn && seat.userId !== table.hostId,
  );
  const itself = eq(diningTables.id, table.id);
  if (!next) {
    await db.delete(diningTables).where(itself);
    return;
  }
  // Nobody may sit before the host, who would be the one to go after a block.
  const leaving = seats.filter(
    (seat, at) => seat.state === 'invited' || (isSeated(seat) && at < seats.indexOf(next)),
  );
  await unseat(
    writing,
    table.id,
    leaving.map(({ userId }) => userId),
  );
  await db.delete(tableGuests).where(eq(tableGuests.tableId, table.id));
  await db.update(diningTables).set({ hostId: next.userId }).where(itself);
  await tell(writing, table, 'hosting', null, [next.userId]);
}

export const removeSeat = write(api.removeSeat, async (writing, { params }) => {
  const { id } = await visibleDiner(writing.db, writing.viewer.id, params.handle);
  const table = await lockTable(writing, params.id, id === writing.viewer.id ? 'waiting' : 'host');
  if (id === table.hostId) await handOver(writing, table);
  else await unseat(writing, table.id, [id]);
  return {};
});
