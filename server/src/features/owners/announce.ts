import { setImmediate as yieldTurn } from 'node:timers/promises';
import { earlyStartOf, matchOfVenue, MIN_TAGS, seesOffer, tierFor } from '@food/core';
import { and, eq, gte, lte, ne, sql } from 'drizzle-orm';
import { tasteColumns, tasteProfileOf } from '../../http/viewer';
import { dishes, notifications, offers, users, venues } from '../../platform/db/schema';
import { transact, type Transaction } from '../../platform/transact';
import { personVisible, venueVisible } from '../../platform/db/visibility';
import { saversOf } from '../../domain/lists/saves';
import { notify } from '../../domain/notifications/notify';
import type { Services } from '../../platform/services';
import type { OfferRow } from './shown-offers';

/** Other requests get their turn after this many savers are matched. */
const SAVERS_PER_TURN = 50;

/** Those who saved the venue and can see the offer now. */
async function audienceOf({ db, now }: Transaction, offer: OfferRow): Promise<Set<string>> {
  const audience = new Set<string>();
  const [venue] = await db
    .select()
    .from(venues)
    .where(
      and(
        eq(venues.id, offer.venueId),
        venueVisible(venues.id),
        personVisible(null, venues.ownerId),
      ),
    );
  if (!venue?.ownerId) return audience;
  const tasted = await db
    .select({ tagSums: dishes.tagSums, tagCount: dishes.tagCount })
    .from(dishes)
    .where(
      and(
        eq(dishes.venueId, venue.id),
        eq(dishes.status, 'visible'),
        eq(dishes.offMenu, false),
        gte(dishes.tagCount, MIN_TAGS),
      ),
    );
  const savers = await db
    .select({ id: users.id, points: users.points, ...tasteColumns })
    .from(users)
    .where(
      and(
        sql`${users.id} in (select author_id from ${saversOf(venue.id)} saver)`,
        ne(users.id, venue.ownerId),
        personVisible(venue.ownerId, users.id),
      ),
    );
  for (const [index, saver] of savers.entries()) {
    if (index > 0 && index % SAVERS_PER_TURN === 0) await yieldTurn();
    const { percent } = matchOfVenue(tasteProfileOf(saver), venue, tasted).match;
    if (seesOffer({ tier: tierFor(saver.points), percent }, offer, now)) audience.add(saver.id);
  }
  return audience;
}

/**
 * Leaves word of a live offer, as it reads now, with exactly those who can see it, and notes when
 * it opens to more. Hold its row.
 */
export async function announceOffer(transaction: Transaction, offer: OfferRow): Promise<void> {
  const { db, now } = transaction;
  const { id, venueId, title } = offer;
  const audience = await audienceOf(transaction, offer);
  const itsWord = eq(notifications.offerId, id);
  await db
    .delete(notifications)
    .where(and(itsWord, sql`${notifications.userId} <> all(${sql.param([...audience])}::uuid[])`));
  const told = await db
    .update(notifications)
    .set({ detail: title })
    .where(itsWord)
    .returning({ userId: notifications.userId });
  for (const { userId } of told) audience.delete(userId);
  await notify(transaction, [...audience], { type: 'offer', venueId, offerId: id, detail: title });
  const announceAt = [earlyStartOf(offer), offer.startsAt].find((time) => time > now) ?? null;
  await db.update(offers).set({ announceAt }).where(eq(offers.id, id));
}

export async function announceDueOffers(services: Services): Promise<void> {
  const isDue = lte(offers.announceAt, services.clock());
  for (const { id } of await services.db.select({ id: offers.id }).from(offers).where(isDue)) {
    await transact(services, async (transaction) => {
      const stillDue = and(eq(offers.id, id), isDue);
      const [offer] = await transaction.db.select().from(offers).where(stillDue).for('update');
      if (offer) await announceOffer(transaction, offer);
    }).catch(services.logFault);
  }
}
