import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { settlePrices } from '../../domain/venues/prices';
import { write, type Writing } from '../../http/endpoint';
import { forbidden } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { venuePrices, venues } from '../../platform/db/schema';
import { lockVenue } from './stored-venue';

async function settled(writing: Writing, id: string): Promise<{ priceBand: number | null }> {
  await settlePrices(writing, [id]);
  return only(
    await writing.db.select({ priceBand: venues.priceBand }).from(venues).where(eq(venues.id, id)),
  );
}

export async function givePrice(
  writing: Writing,
  venueId: string,
  band: number,
): Promise<{ priceBand: number | null }> {
  const { db, viewer, now } = writing;
  const { id, ownerId } = await lockVenue(writing, venueId);
  if (ownerId === viewer.id) throw forbidden("Set your own place's price in Edit place.");
  const given = { band, createdAt: now };
  await db
    .insert(venuePrices)
    .values({ venueId: id, authorId: viewer.id, ...given })
    .onConflictDoUpdate({ target: [venuePrices.venueId, venuePrices.authorId], set: given });
  return settled(writing, id);
}

export const priceEndpoints = [
  write(api.givePrice, (writing, { params, body }) =>
    givePrice(writing, params.id, body.priceBand),
  ),

  write(api.withdrawPrice, async (writing, { params }) => {
    const { id } = await lockVenue(writing, params.id);
    await writing.db
      .delete(venuePrices)
      .where(and(eq(venuePrices.venueId, id), eq(venuePrices.authorId, writing.viewer.id)));
    return settled(writing, id);
  }),
];
