import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { backupIsRunning } from '../../platform/db/backup-lock';
import { media, mediaUses, uploads } from '../../platform/db/schema';
import type { Services } from '../../platform/services';
import { keysOfMedia, keysOfUpload } from './files';

const BATCH = 200;

export const isCarried = sql`exists (select from ${mediaUses} where ${eq(mediaUses.path, media.path)})`;

/** Takes the owner from media that no record carries and none is waiting for. */
async function disownUnused({ db, clock }: Services, among: SQL | undefined): Promise<void> {
  const overdue = or(isNull(media.expiresAt), lte(media.expiresAt, clock()));
  const unused = and(among, overdue, sql`not ${isCarried}`);
  await db.transaction(async (transaction) => {
    // Locked first, so that the update sees a record that attached one of them in the meantime.
    await transaction.select({ path: media.path }).from(media).where(unused).for('update');
    await transaction.update(media).set({ ownerId: null }).where(unused);
  });
}

/** Removes the files, and then the rows, of media that is unused or has lost its owner. */
export async function sweepMedia(services: Services, paths?: string[]): Promise<void> {
  const { db } = services;
  const among = paths && sql`${media.path} = any(${sql.param(paths)})`;
  await disownUnused(services, among);
  for (;;) {
    const rows = await db
      .select()
      .from(media)
      .where(and(among, isNull(media.ownerId)))
      .limit(BATCH);
    if (rows.length === 0 || (await backupIsRunning(db))) return;
    await services.media.remove(rows.flatMap(keysOfMedia));
    await db.delete(media).where(
      inArray(
        media.path,
        rows.map(({ path }) => path),
      ),
    );
  }
}

/** Removes the uploads that meet `condition`, and those that have lost their owner. */
export async function sweepUploads(services: Services, condition: SQL | undefined): Promise<void> {
  const { db } = services;
  if (condition) await db.update(uploads).set({ ownerId: null }).where(condition);
  for (;;) {
    const rows = await db.select().from(uploads).where(isNull(uploads.ownerId)).limit(BATCH);
    if (rows.length === 0 || (await backupIsRunning(db))) return;
    await services.media.remove(rows.flatMap(keysOfUpload));
    await db.delete(uploads).where(
      inArray(
        uploads.id,
        rows.map(({ id }) => id),
      ),
    );
  }
}
