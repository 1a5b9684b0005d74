import { getTableName, sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import { pointEvents, users } from '../../platform/db/schema';
import { assignments, sharesOf, storedCells } from '../../domain/counters/recount';
import { copyTaste, staleTasteCodes } from '../../domain/counters/taste-code';
import { tallies, type Tally } from '../../domain/counters/definitions';

const balances: Tally = {
  source: pointEvents,
  counted: sql`true`,
  key: pointEvents.userId,
  target: users,
  figures: [{ column: users.points, terms: [sql`sum(${pointEvents.points})`] }],
};

const allTallies = [...tallies, balances];

async function differencesIn(db: Db, tally: Tally): Promise<string[]> {
  const { target, figures } = tally;
  const cells = figures.flatMap(storedCells);
  const stored = sql`array[${sql.join(cells, sql`, `)}]`;
  const counted = sql`coalesce(shares.values, array_fill(0, array[${cells.length}::int]))`;
  const rows = await rowsOf<{ id: string; stored: number[]; counted: number[] }>(
    db,
    sql`select ${target.id} as id, ${stored} as stored, ${counted} as counted from ${target}
      left join (${sharesOf(tally, sql`true`)}) shares on shares.key = ${target.id}
      where ${stored} <> ${counted}`,
  );
  const names = figures.map(({ column }) => column.name).join(', ');
  return rows.map(
    (row) =>
      `${getTableName(target)} ${row.id} (${names}): stored ${row.stored.join()}, counted ${row.counted.join()}`,
  );
}

/** A line for each stored figure or balance that a recount contradicts, all from one snapshot. */
export function findDifferences(db: Db): Promise<string[]> {
  return db.transaction(
    async (snapshot) => {
      const lines: string[][] = [];
      for (const tally of allTallies) lines.push(await differencesIn(snapshot, tally));
      lines.push(await staleTasteCodes(snapshot));
      return lines.flat();
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Counts the figures of rows that were loaded in bulk, and whose figures are still zero. */
export async function countFromScratch(db: Db): Promise<void> {
  await copyTaste(db);
  for (const tally of allTallies) {
    const values = assignments(tally.figures, (_, place) => sql.raw(`shares.values[${place + 1}]`));
    await db.execute(sql`update ${tally.target} set ${values}
      from (${sharesOf(tally, sql`true`)}) shares where shares.key = ${tally.target.id}`);
  }
}
