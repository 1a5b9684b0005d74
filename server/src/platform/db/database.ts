import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect, type PgDatabase, type PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or an open transaction, on either driver. */
export type Db = PgDatabase<PgQueryResultHKT>;

export const CASING = { casing: 'snake_case' } as const;

export interface Connection {
  db: Db;
  /** From now on, a query fails once the database has been silent for this long. */
  limitSilence?: (milliseconds: number) => void;
  close: () => Promise<void>;
}

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** The row of a statement that always gives one, such as an insert. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}

let statementCount = 0;

function nextName(): string {
  statementCount += 1;
  return `statement_${statementCount}`;
}

/** A Drizzle query with placeholders that is built once here and planned once by PostgreSQL. */
export function statement<Prepared>(
  build: (db: Db) => { prepare: (name: string) => Prepared },
): (db: Db) => Prepared {
  const name = nextName();
  const built = new WeakMap<Db, Prepared>();
  return (db) => {
    const prepared = built.get(db) ?? build(db).prepare(name);
    built.set(db, prepared);
    return prepared;
  };
}

/**
 * The limit of a prepared page, from the value `rows`. The subselect hides it from PostgreSQL, which
 * would plan afresh on every call for a parameter. For a constant it would expect a list of average
 * length, and sort all of a long one; this way it walks the index that is in order.
 * (Drizzle's `limit` prints any SQL, though its type takes only a placeholder.)
 */
export const pageLimit = sql`(select ${sql.placeholder('rows')}::int)` as unknown as Placeholder;

const dialect = new PgDialect(CASING);

/** The same for plain SQL. Times come back as PostgreSQL's text. */
export function sqlStatement<Row>(
  query: SQL,
): (db: Db, values?: Record<string, unknown>) => Promise<Row[]> {
  const name = nextName();
  const compiled = dialect.sqlToQuery(query);
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(compiled, undefined, name, false);
    return ((await prepared.execute(values)) as { rows: Row[] }).rows;
  };
}

/** The SQLSTATE and constraint behind a failed query, which Drizzle wraps. */
export function sqlFault(error: unknown): { code?: string; constraint?: string } {
  const cause: unknown = error instanceof Error ? (error.cause ?? error) : null;
  return typeof cause === 'object' && cause !== null ? cause : {};
}
