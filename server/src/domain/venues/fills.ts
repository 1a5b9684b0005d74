import type { FillableFact } from '@food/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { lockRows } from '../../platform/db/locks';
import { venueFills, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';

const AS_BEFORE: Record<FillableFact, PgUpdateSetSource<typeof venues>> = {
  cuisines: {
    cuisines: venues.cuisineGuess,
    cuisinesGuessed: sql`cardinality(${venues.cuisineGuess}) > 0`,
  },
  pin: { lat: null, lon: null, pinRough: false },
  hours: { hours: null },
};

/** Takes away the facts that a diner filled in, except those that someone has stated since. */
export async function withdrawFills({ db }: Transaction, userId: string): Promise<void> {
  const fills = await db.delete(venueFills).where(eq(venueFills.authorId, userId)).returning();
  const ids = [...new Set(fills.map(({ venueId }) => venueId))];
  if (ids.length === 0) return;
  await lockRows(db, venues, ids);
  for (const [fact, before] of Object.entries(AS_BEFORE)) {
    const filled = fills.filter((fill) => fill.fact === fact).map(({ venueId }) => venueId);
    await db
      .update(venues)
      .set({ ...before, factSources: sql`${venues.factSources} - ${fact}::text` })
      .where(
        and(inArray(venues.id, filled), sql`${venues.factSources} ->> ${fact}::text = 'diner'`),
      );
  }
}
