import type { Photo } from '@food/core';
import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import { dishes, media, mediaUses, uploads, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { invalid } from '../../http/refusal';
import type { Writing } from '../../http/write';
import { isCarried, sweepMedia, sweepUploads } from './sweep';

type HolderColumn = Exclude<keyof typeof mediaUses.$inferSelect, 'path' | 'picturedDishId'>;

/** The record that carries media, such as `{ postId }` or `{ avatarOf: userId }`. */
export type Holder = { [Column in HolderColumn]: Record<Column, string> }[HolderColumn];

function heldBy(holder: Holder): SQL | undefined {
  const columns = Object.entries(holder) as [HolderColumn, string][];
  return and(...columns.map(([column, id]) => eq(mediaUses[column], id)));
}

/**
 * Lets go of a record's media, and gives the paths. Call it before deleting the record. Files that
 * no record carries at the commit are then removed.
 */
export async function detachMedia(transaction: Transaction, holder: Holder): Promise<string[]> {
  const { db, services, afterCommit } = transaction;
  const uses = await db.delete(mediaUses).where(heldBy(holder)).returning();
  const paths = uses.map(({ path }) => path);
  if (paths.length > 0) afterCommit.push(() => sweepMedia(services, paths));
  return paths;
}

/**
 * Makes `paths` all that an existing record carries. Each must be on the record already or be the
 * viewer's own upload; otherwise the request's `field` is refused. Gives the photos among them.
 */
export async function attachMedia(
  writing: Writing,
  holder: Holder,
  paths: string[],
  field: string,
): Promise<Photo[]> {
  const { db, viewer, now } = writing;
  const held = await detachMedia(writing, holder);
  if (paths.length === 0) return [];
  const purpose = 'claimId' in holder ? 'proof' : 'photo';
  const own = and(eq(media.ownerId, viewer.id), or(gt(media.expiresAt, now), isCarried));
  const rows = await db
    .update(media)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(media.path, paths),
        eq(media.purpose, purpose),
        or(own, inArray(media.path, held)),
      ),
    )
    .returning();
  if (rows.length < new Set(paths).size) {
    throw invalid({ [field]: `That ${purpose} is not among your uploads. Add it again.` });
  }
  await db.insert(mediaUses).values(rows.map(({ path }) => ({ path, ...holder })));
  return paths.flatMap((path) => {
    const look = rows.find((row) => row.path === path)?.look;
    return look ? { path, ...look } : [];
  });
}

/** For the purge, before the account is deleted: every file and unfinished upload of a person. */
export async function forgetMediaOf(transaction: Transaction, userId: string): Promise<void> {
  const { db, services, afterCommit } = transaction;
  const theirs = await db
    .update(media)
    .set({ ownerId: null })
    .where(eq(media.ownerId, userId))
    .returning({ path: media.path });
  await db.update(uploads).set({ ownerId: null }).where(eq(uploads.ownerId, userId));

  // Venues and dishes outlive the person who photographed them.
  const paths = theirs.map(({ path }) => path);
  const isTheirs = sql`any(${sql.param(paths)})`;
  const holders = (column: 'venueId' | 'dishId'): SQL =>
    sql`(select ${mediaUses[column]} from ${mediaUses} where ${mediaUses.path} = ${isTheirs})`;
  const others = sql`array(select path from unnest(${venues.photoPaths}) with ordinality kept(path, place)
    where not path = ${isTheirs} order by place)`;
  await db
    .update(venues)
    .set({ photoPaths: others })
    .where(inArray(venues.id, holders('venueId')));
  await db
    .update(dishes)
    .set({ photoPath: null })
    .where(inArray(dishes.id, holders('dishId')));

  afterCommit.push(
    () => sweepMedia(services, paths),
    () => sweepUploads(services, undefined),
  );
}
