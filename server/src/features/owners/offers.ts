import {
  api,
  dayAfter,
  dayIn,
  firstCrowding,
  id as anId,
  MAX_LIVE_OFFERS,
  offerStatusAt,
  startOfDayIn,
  type Offer,
  type OfferBody,
  type Period,
} from '@food/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { and, desc, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { newId } from '../../platform/db/columns';
import { only } from '../../platform/db/database';
import { offers } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { refuseSlurs } from '../../domain/moderation/screening';
import { read, write, type Reading, type Writing } from '../../http/endpoint';
import { cutPage, LAST_ID, readCursor } from '../../http/paging';
import { conflict, found, invalid } from '../../http/refusal';
import { announceOffer } from './announce';
import { ownedVenue, type ZonedVenue } from './owned';
import { offerOf, type OfferRow } from './shown-offers';

/** A bound without a time is a day at the venue, and the last day runs to its end. */
function periodOf({ startsAt, endsAt }: OfferBody, timeZone: string): Period {
  return {
    startsAt: startsAt.includes('T') ? new Date(startsAt) : startOfDayIn(timeZone, startsAt),
    endsAt: endsAt.includes('T') ? new Date(endsAt) : startOfDayIn(timeZone, dayAfter(endsAt)),
  };
}

async function assertMayRun(
  { db, now }: Writing,
  venue: ZonedVenue,
  id: string,
  period: Period,
): Promise<void> {
  if (period.endsAt <= now) throw invalid({ endsAt: 'That end has passed. Choose a later one.' });
  const others = await db
    .select()
    .from(offers)
    .where(
      and(
        eq(offers.venueId, venue.id),
        eq(offers.status, 'live'),
        gt(offers.endsAt, now),
        ne(offers.id, id),
      ),
    );
  const crowded = firstCrowding(period, others, now);
  if (!crowded) return;
  const day = format(parseISO(dayIn(venue.timeZone, crowded)), 'd MMMM');
  throw conflict(
    'too_many_offers',
    `${MAX_LIVE_OFFERS} offers already run on ${day}. End one, or choose other days.`,
  );
}

async function saveOffer(
  writing: Writing,
  venue: ZonedVenue,
  id: string,
  body: OfferBody,
): Promise<Offer> {
  const { db, now } = writing;
  refuseSlurs({ title: body.title, text: body.text });
  const period = periodOf(body, venue.timeZone);
  if (period.endsAt <= period.startsAt) throw invalid({ endsAt: 'End the offer after it starts.' });
  if (body.status === 'live') await assertMayRun(writing, venue, id, period);
  const content = { ...body, ...period, announceAt: null };
  const offer = only(
    await db
      .insert(offers)
      .values({ ...content, id, venueId: venue.id, createdAt: now })
      .onConflictDoUpdate({ target: offers.id, set: content })
      .returning(),
  );
  if (offer.status === 'live') await announceOffer(writing, offer);
  return offerOf(offer, venue.timeZone, now);
}

async function ownedOffer(reading: Reading, id: string): Promise<[OfferRow, ZonedVenue]> {
  const [row] = await reading.db.select().from(offers).where(eq(offers.id, id));
  const offer = found(row, 'offer');
  return [offer, await ownedVenue(reading, offer.venueId)];
}

/** For venues that lose their owner. The offers were that person's words, so none is kept. */
export async function endOffersOf({ db }: Transaction, venueIds: string[]): Promise<void> {
  await db.delete(offers).where(inArray(offers.venueId, venueIds));
}

const pageKey = z.tuple([z.boolean(), anId]);

const venueOffers = read(api.venueOffers, async (reading, { params, query }) => {
  const { db, now } = reading;
  const venue = await ownedVenue(reading, params.id);
  const [wasOpen, lastId] = readCursor(query.cursor, pageKey, [true, LAST_ID]);
  const open = sql`(${offers.status} = 'draft'
    or (${offers.status} = 'live' and ${gt(offers.endsAt, now)}))`;
  const rows = await db
    .select()
    .from(offers)
    .where(
      and(eq(offers.venueId, venue.id), sql`(${open}, ${offers.id}) < (${wasOpen}, ${lastId})`),
    )
    .orderBy(desc(open), desc(offers.id))
    .limit(query.limit + 1);
  const items = rows.map((row) => offerOf(row, venue.timeZone, now));
  return cutPage(items, query.limit, ({ status, id }) => [status !== 'ended', id]);
});

export const offerEndpoints = [
  venueOffers,

  read(api.getOffer, async (reading, { params }) => {
    const [offer, venue] = await ownedOffer(reading, params.id);
    return offerOf(offer, venue.timeZone, reading.now);
  }),

  write(api.createOffer, async (writing, { params, body }) =>
    saveOffer(writing, await ownedVenue(writing, params.id), newId(), body),
  ),

  write(api.editOffer, async (writing, { params, body }) => {
    const [offer, venue] = await ownedOffer(writing, params.id);
    if (offerStatusAt(offer, writing.now) === 'ended') {
      throw conflict('offer_ended', 'This offer has ended. Create a new one.');
    }
    return saveOffer(writing, venue, offer.id, body);
  }),

  write(api.endOffer, async (writing, { params }) => {
    const { db, now } = writing;
    const [offer, venue] = await ownedOffer(writing, params.id);
    const running = offer.startsAt < now && now < offer.endsAt;
    const ending = { status: 'ended', announceAt: null, ...(running && { endsAt: now }) } as const;
    await db.update(offers).set(ending).where(eq(offers.id, offer.id));
    return offerOf({ ...offer, ...ending }, venue.timeZone, now);
  }),

  write(api.deleteOffer, async (writing, { params }) => {
    await ownedOffer(writing, params.id);
    await writing.db.delete(offers).where(eq(offers.id, params.id));
    return {};
  }),
];
