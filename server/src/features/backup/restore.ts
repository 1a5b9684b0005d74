import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { rowsOf, type Db } from '../../platform/db/database';
import { MIGRATIONS } from '../../platform/db/migrations';
import type { MediaStore } from '../../platform/storage/store';
import type { Services } from '../../platform/services';
import { damaged, END, MANIFEST, manifestShape, readArchive, type Entry } from './archive';
import type { Totals } from './backup';
import { advanceSequences, insertRows, withoutForeignKeys } from './load';
import { allTables, lastingTables, nameList } from './tables';

async function refuseUnlessEmpty(db: Db, media: MediaStore): Promise<void> {
  const names = (await lastingTables(db)).map(({ name }) => name);
  await db.execute(sql`lock table ${nameList(names)}`);
  for (const name of names) {
    const rows = await rowsOf(db, sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) {
      throw new Error(`The database is not empty (it has ${name}). Restore into a new one.`);
    }
  }
  for await (const key of media.list()) {
    throw new Error(`The media store is not empty (it has ${key}). Restore into a new one.`);
  }
}

/** How many of our migrations had run when the backup was made. */
function migrationsRun(file: string, first: Entry | undefined, known: MigrationMeta[]): number {
  if (first?.name !== MANIFEST) throw damaged(file);
  const { data } = manifestShape.safeParse(JSON.parse(first.bytes.toString()));
  if (!data) throw damaged(file);
  if (data.migrations.some((time, index) => known[index]?.folderMillis !== time)) {
    throw new Error(`${file} is from a newer version of Food Discovery. Upgrade first.`);
  }
  return data.migrations.length;
}

async function apply(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await db.execute(sql.raw(statement));
  }
}

/** Takes the empty database back to the schema that these migrations make. */
async function rewindTo(db: Db, migrations: MigrationMeta[]): Promise<void> {
  const names = (await allTables(db)).map(({ name }) => name);
  await db.execute(sql`drop table ${nameList(names)} cascade`);
  await apply(db, migrations);
}

/**
 * Loads a backup into an empty community, wholly or not at all. An older backup is loaded into the
 * schema of its day, and the later migrations then run over its rows.
 */
export async function restore(
  { db: database, media }: Services,
  file: string,
  migrations = readMigrationFiles(MIGRATIONS),
): Promise<Totals> {
  const entries = readArchive(file);
  const stored: string[] = [];
  let rows = 0;

  async function loadEntries(db: Db): Promise<void> {
    const tables = await lastingTables(db);
    let last = '';
    for await (const { name, bytes } of entries) {
      const table = tables.find((candidate) => name.startsWith(`tables/${candidate.name}/`));
      if (table) {
        const lines = bytes.toString().trimEnd().split('\n');
        await insertRows(db, table, lines);
        rows += lines.length;
      } else if (name.startsWith('media/')) {
        const key = name.slice('media/'.length);
        await media.put(key, bytes);
        stored.push(key);
      } else if (name !== END) throw damaged(file);
      last = name;
    }
    if (last !== END) throw damaged(file);
  }

  await database.transaction(async (db) => {
    await refuseUnlessEmpty(db, media);
    try {
      const first = await entries.next();
      const run = migrationsRun(file, first.done ? undefined : first.value, migrations);
      if (run < migrations.length) await rewindTo(db, migrations.slice(0, run));
      await withoutForeignKeys(db, () => loadEntries(db));
      await advanceSequences(db);
      await apply(db, migrations.slice(run));
    } catch (error) {
      await media.remove(stored);
      throw error;
    }
  });
  await database.execute(sql`analyze`);
  return { rows, files: stored.length };
}
