import { earlyStartOf, explainVenue, seesOffer, tierFor } from '@food/core';
import { and, eq, lte, ne, notExists } from 'drizzle-orm';
import { tasteColumns, tasteProfileOf } from '../../http/viewer';
import {
  dishes,
  notifications,
  offers,
  recommendations,
  users,
  venues,
} from '../../platform/db/schema';
import { transact, type Transaction } from '../../platform/transact';
import { personVisible, venueVisible } from '../../platform/db/visibility';
import { notify } from '../../domain/notifications/notify';
import type { Services } from '../../platform/services';
import type { OfferRow } from './shown-offers';

/** Those who saved the venue, can see the offer now, and have not been told of it. */
async function untoldAudience({ db, now }: Transaction, offer: OfferRow): Promise<string[]> {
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
  if (!venue?.ownerId) return [];
  const menu = await db.select().from(dishes).where(eq(dishes.venueId, venue.id));
  const told = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.offerId, offer.id), eq(notifications.userId, users.id)));
  const savers = await db
    .select({ id: users.id, points: users.points, ...tasteColumns })
    .from(recommendations)
    .innerJoin(users, eq(users.id, recommendations.authorId))
    .where(
      and(
        eq(recommendations.venueId, venue.id),
        ne(users.id, venue.ownerId),
        personVisible(venue.ownerId, users.id),
        notExists(told),
      ),
    );
  return savers.flatMap((saver) => {
    const taste = tasteProfileOf(saver);
    const percent = taste && explainVenue(taste, venue, menu).percent;
    return seesOffer({ tier: tierFor(saver.points), percent }, offer, now) ? saver.id : [];
  });
}

/** Tells whoever can see a live offer by now, and notes when it opens to more. Hold its row. */
export async function announceOffer(transaction: Transaction, offer: OfferRow): Promise<void> {
  const { db, now } = transaction;
  const { id, venueId, title } = offer;
  const audience = await untoldAudience(transaction, offer);
  await notify(transaction, audience, { type: 'offer', venueId, offerId: id, detail: title });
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
