import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/db/database';
import { listEntries } from '../../platform/db/schema';
import { joinNotes, type Entry } from './entries';

/** Makes one entry of two for the same place. `kept` holds its position and takes in the other's note. */
export async function foldEntries(db: Db, kept: Entry, other: Entry): Promise<void> {
  await db.delete(listEntries).where(eq(listEntries.id, other.id));
  if (other.removedAt) return;
  await db
    .update(listEntries)
    .set({
      note: joinNotes(kept.note, other.note),
      noteCopied: kept.noteCopied || other.noteCopied,
      sourceId: kept.sourceId ?? other.sourceId,
      importKey: kept.importKey ?? other.importKey,
    })
    .where(eq(listEntries.id, kept.id));
}

/** Every list that held the twin holds the venue that stays, once. Lock the lists' authors first. */
export async function moveEntries(db: Db, twinId: string, intoId: string): Promise<void> {
  const twins = alias(listEntries, 'twins');
  const pairs = await db
    .select({ own: listEntries, twin: twins })
    .from(listEntries)
    .innerJoin(twins, and(eq(twins.listId, listEntries.listId), eq(twins.venueId, twinId)))
    .where(eq(listEntries.venueId, intoId));
  for (const { own, twin } of pairs) {
    await (own.removedAt ? foldEntries(db, twin, own) : foldEntries(db, own, twin));
  }
  await db.update(listEntries).set({ venueId: intoId }).where(eq(listEntries.venueId, twinId));
}
