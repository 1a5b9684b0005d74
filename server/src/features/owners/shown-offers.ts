import { dayIn, EARLY_OFFER_HOURS, offerStatusAt, seesOffer, type Offer } from '@food/core';
import { sql } from 'drizzle-orm';
import type { offers } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import type { Reading } from '../../http/endpoint';

export type OfferRow = typeof offers.$inferSelect;
type OfferFacts = Omit<OfferRow, 'announceAt' | 'createdAt'>;
export type OfferJson = Omit<OfferFacts, 'startsAt' | 'endsAt'> &
  Pick<Offer, 'startsAt' | 'endsAt'>;

export function offerOf(row: OfferFacts, timeZone: string, now: Date): Offer {
  const { startsAt, endsAt } = row;
  const status = offerStatusAt(row, now);
  return {
    ...row,
    status,
    upcoming: status === 'live' && now < startsAt,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    firstDay: dayIn(timeZone, startsAt),
    lastDay: dayIn(timeZone, new Date(endsAt.getTime() - 1)),
  };
}

const now = sql`${sql.placeholder('now')}::timestamptz`;

/** For a select from `venues`: the offers that the viewer may see now. An unclaimed one is not searched. */
export const nearOffers = sql`case when venues.owner_id is not null
  and ${personVisible(sql.placeholder('viewerId'), sql`venues.owner_id`)} then
  (select json_agg(near order by near."startsAt", near.id) from (
    select id, venue_id as "venueId", title, text, starts_at as "startsAt", ends_at as "endsAt",
      min_match as "minMatch", offers.status
    from offers where venue_id = venues.id and offers.status = 'live' and ends_at > ${now}
      and starts_at <= ${now} + ${sql.raw(`interval '${EARLY_OFFER_HOURS} hours'`)}) near) end`;

/** Those of `nearOffers` whose audience includes the viewer. */
export function offersShown(
  { viewer, now }: Reading,
  venue: { nearOffers: OfferJson[] | null; timeZone: string },
  percent: number | null,
): Offer[] {
  return (venue.nearOffers ?? [])
    .map((row) => ({ ...row, startsAt: new Date(row.startsAt), endsAt: new Date(row.endsAt) }))
    .filter((row) => seesOffer({ tier: viewer.tier, percent }, row, now))
    .map((row) => offerOf(row, venue.timeZone, now));
}
