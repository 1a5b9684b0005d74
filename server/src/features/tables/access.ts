import type { SeatState } from '@food/core';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../../domain/people/people';
import type { Reading, Writing } from '../../http/endpoint';
import { forbidden, found, notFound } from '../../http/refusal';
import { lockRows } from '../../platform/db/locks';
import { cities, diningTables, tableSeats, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';

export type TableRow = typeof diningTables.$inferSelect;

export interface SeenTable {
  table: TableRow;
  host: Pick<typeof users.$inferSelect, keyof typeof personColumns>;
  city: typeof cities.$inferSelect | null;
  mySeat: SeatState | null;
  size: number;
}

/** The running tables that fit, newest first. One whose host the viewer may not see does not exist. */
export function runningTables(
  { db, viewer, now }: Reading,
  wanted: SQL | undefined,
  limit = 1,
): Promise<SeenTable[]> {
  return db
    .select({
      table: diningTables,
      host: personColumns,
      city: cities,
      mySeat: tableSeats.state,
      size: sql<number>`((select count(*) from table_guests where table_id = dining_tables.id)
        + (select count(*) from table_seats taken where taken.table_id = dining_tables.id
          and taken.state = 'seated' and ${personVisible(null, sql`taken.user_id`)}))::int`,
    })
    .from(diningTables)
    .innerJoin(users, eq(users.id, diningTables.hostId))
    .leftJoin(cities, eq(cities.id, diningTables.cityId))
    .leftJoin(
      tableSeats,
      and(eq(tableSeats.tableId, diningTables.id), eq(tableSeats.userId, viewer.id)),
    )
    .where(and(wanted, gt(diningTables.endsAt, now), personVisible(viewer.id, users.id)))
    .orderBy(sql`${diningTables.createdAt} desc, ${diningTables.id} desc`)
    .limit(limit);
}

/** `waiting` also lets in those who asked or are invited. */
type TableRole = 'waiting' | 'seated' | 'host';

export async function tableFor(
  reading: Reading,
  tableId: string,
  least: TableRole,
): Promise<SeenTable> {
  const [row] = await runningTables(reading, eq(diningTables.id, tableId));
  const seen = found(row, 'table');
  if (seen.mySeat === null) throw notFound('table');
  if (least === 'host' && seen.host.id !== reading.viewer.id) {
    throw forbidden('Only the host can do this.');
  }
  if (least === 'seated' && seen.mySeat !== 'seated') {
    throw forbidden('You are not seated at this table yet.');
  }
  return seen;
}

export async function lockTable(
  writing: Writing,
  tableId: string,
  least: TableRole,
): Promise<TableRow> {
  await lockRows(writing.db, diningTables, [tableId]);
  return (await tableFor(writing, tableId, least)).table;
}
