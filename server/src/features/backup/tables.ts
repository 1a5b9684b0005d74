import { getTableName, sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import { jobRuns, uploads, venueChanges } from '../../platform/db/schema';

/** These describe one running installation. The app begins an upload again when it is gone. */
const TRANSIENT: string[] = [venueChanges, jobRuns, uploads].map(getTableName);

export interface Table {
  name: string;
  /** Those that hold data, and not a value that the database computes. */
  columns: string[];
}

/** From the database's own catalogue, so that it is right for any version of the schema. */
export function allTables(db: Db): Promise<Table[]> {
  return rowsOf<Table>(
    db,
    sql`select relname as name, json_agg(attname order by attnum) as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`,
  );
}

export async function lastingTables(db: Db): Promise<Table[]> {
  return (await allTables(db)).filter(({ name }) => !TRANSIENT.includes(name));
}

export function nameList(names: string[]): SQL {
  return sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
}
