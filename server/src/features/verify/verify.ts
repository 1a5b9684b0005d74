import { getTableName, sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import { pointEvents, users } from '../../platform/db/schema';
import { assignments, countsQuery, storedValues } from '../../domain/counters/recount';
import { copyTaste, staleTasteCodes } from '../../domain/counters/taste-code';
import { counters, type Counter } from '../../domain/counters/definitions';

const balances: Counter = {
  source: pointEvents,
  counted: sql`true`,
  key: pointEvents.userId,
  target: users,
  columns: [{ column: users.points, terms: [sql`sum(${pointEvents.points})`] }],
};

const allCounters = [...counters, balances];

async function differencesIn(db: Db, counter: Counter): Promise<string[]> {
  const { target, columns } = counter;
  const numbers = columns.flatMap(storedValues);
  const stored = sql`array[${sql.join(numbers, sql`, `)}]`;
  const counted = sql`coalesce(counts.values, array_fill(0, array[${numbers.length}::int]))`;
  const rows = await rowsOf<{ id: string; stored: number[]; counted: number[] }>(
    db,
    sql`select ${target.id} as id, ${stored} as stored, ${counted} as counted from ${target}
      left join (${countsQuery(counter, sql`true`)}) counts on counts.key = ${target.id}
      where ${stored} <> ${counted}`,
  );
  const names = columns.map(({ column }) => column.name).join(', ');
  return rows.map(
    (row) =>
      `${getTableName(target)} ${row.id} (${names}): stored ${row.stored.join()}, counted ${row.counted.join()}`,
  );
}

/** A line for each counter or balance that a recount contradicts, all from one snapshot. */
export function findDifferences(db: Db): Promise<string[]> {
  return db.transaction(
    async (snapshot) => {
      const lines: string[][] = [];
      for (const counter of allCounters) lines.push(await differencesIn(snapshot, counter));
      lines.push(await staleTasteCodes(snapshot));
      return lines.flat();
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Fills in the counters of rows that were loaded in bulk, and are still at zero. */
export async function countFromScratch(db: Db): Promise<void> {
  await copyTaste(db);
  for (const counter of allCounters) {
    const values = assignments(counter.columns, (_, index) =>
      sql.raw(`counts.values[${index + 1}]`),
    );
    await db.execute(sql`update ${counter.target} set ${values}
      from (${countsQuery(counter, sql`true`)}) counts where counts.key = ${counter.target.id}`);
  }
}
