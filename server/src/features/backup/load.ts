import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import { nameList, type Table } from './tables';

export async function insertRows(db: Db, { name, columns }: Table, lines: string[]): Promise<void> {
  const table = sql.identifier(name);
  await db.execute(sql`insert into ${table} (${nameList(columns)}) overriding system value
    select ${nameList(columns)}
    from jsonb_populate_recordset(null::${table}, ${`[${lines.join()}]`}::text::jsonb)`);
}

/** Tables refer to each other in circles, so no order of loading suits. Every key is checked after. */
export async function withoutForeignKeys(db: Db, load: () => Promise<void>): Promise<void> {
  const keys = await rowsOf<{ drop: string; add: string }>(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname,
          pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
  );
  for (const { drop } of keys) await db.execute(sql.raw(drop));
  await load();
  for (const { add } of keys) await db.execute(sql.raw(add));
}

/** Moves each numbered column's sequence past the rows that were loaded. */
export async function advanceSequences(db: Db): Promise<void> {
  const steps = await rowsOf<{ step: string }>(
    db,
    sql`select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as step
      from (
        select table_name, column_name,
          pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
        from information_schema.columns where table_schema = current_schema()
      ) numbered where sequence is not null`,
  );
  for (const { step } of steps) await db.execute(sql.raw(step));
}
