import { existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import type { MediaStore } from '../../platform/storage/store';
import type { Services } from '../../platform/services';
import { END, FORMAT, MANIFEST, writeArchive, type Entry, type Manifest } from './archive';
import { announceBackup } from '../../platform/db/backup-lock';
import { lastingTables, nameList, type Table } from './tables';

const ROWS_PER_ENTRY = 2000;

export interface Totals {
  rows: number;
  files: number;
}

async function manifestEntry(db: Db, now: Date): Promise<Entry> {
  const applied = await rowsOf<{ time: number }>(
    db,
    sql`select created_at as time from drizzle.__drizzle_migrations order by created_at`,
  );
  const manifest: Manifest = {
    format: FORMAT,
    createdAt: now.toISOString(),
    migrations: applied.map(({ time }) => time),
  };
  return { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
}

async function* batchesOf(db: Db, { name, columns }: Table): AsyncGenerator<string[]> {
  await db.execute(sql`declare backup_rows no scroll cursor for
    select to_jsonb(backup_row)::text as line
    from (select ${nameList(columns)} from ${sql.identifier(name)}) backup_row`);
  for (;;) {
    const rows = await rowsOf<{ line: string }>(
      db,
      sql.raw(`fetch ${ROWS_PER_ENTRY} from backup_rows`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await db.execute(sql`close backup_rows`);
}

async function* mediaEntries(media: MediaStore): AsyncGenerator<Entry> {
  for await (const key of media.list()) {
    const file = key.startsWith('uploads/') ? null : await media.read(key);
    if (file) yield { name: `media/${key}`, bytes: await buffer(file) };
  }
}

/** One snapshot of the data, and every file that it names. Servers on PostgreSQL can carry on. */
export async function backUp({ db, media, clock }: Services, file: string): Promise<Totals> {
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  const totals = { rows: 0, files: 0 };
  await writeArchive(file, (add) =>
    db.transaction(
      async (snapshot) => {
        await announceBackup(snapshot);
        await add(await manifestEntry(snapshot, clock()));
        for (const table of await lastingTables(snapshot)) {
          for await (const lines of batchesOf(snapshot, table)) {
            const bytes = Buffer.from(`${lines.join('\n')}\n`);
            await add({ name: `tables/${table.name}/${totals.rows}.jsonl`, bytes });
            totals.rows += lines.length;
          }
        }
        for await (const entry of mediaEntries(media)) {
          await add(entry);
          totals.files += 1;
        }
        await add({ name: END, bytes: Buffer.alloc(0) });
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    ),
  );
  return totals;
}
