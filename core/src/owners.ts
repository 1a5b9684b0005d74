import { hasPerk, type Tier } from './points';

export const CLAIM_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const OFFER_STATUSES = ['draft', 'live', 'ended'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** How many of a venue's offers may run at one instant. */
export const MAX_LIVE_OFFERS = 2;
/** The head start of the `earlyOffers` perk. */
export const EARLY_OFFER_HOURS = 24;

export const STATISTICS_DAYS = 30;
/** The average match of fewer viewers than this could give away someone's dietary cap. */
export const MIN_VIEWERS = 5;

/** From `startsAt`, up to but not including `endsAt`. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

/** A live offer ends by itself. */
export function offerStatusAt(offer: Period & { status: OfferStatus }, now: Date): OfferStatus {
  return offer.status === 'live' && offer.endsAt <= now ? 'ended' : offer.status;
}

export function earlyStartOf({ startsAt }: Period): Date {
  return new Date(startsAt.getTime() - EARLY_OFFER_HOURS * 60 * 60 * 1000);
}

/** Whether a diner sees a live offer now. Without a taste they see those that ask for no match. */
export function seesOffer(
  diner: { tier: Tier; percent: number | null },
  offer: Period & { minMatch: number },
  now: Date,
): boolean {
  const opens = hasPerk(diner.tier, 'earlyOffers') ? earlyStartOf(offer) : offer.startsAt;
  return opens <= now && now < offer.endsAt && (diner.percent ?? 0) >= offer.minMatch;
}

/** The first instant from `now` on at which `wanted` would be one offer too many, if there is one. */
export function firstCrowding(wanted: Period, others: readonly Period[], now: Date): Date | null {
  const from = Math.max(now.getTime(), wanted.startsAt.getTime());
  // The number that run can only rise where one starts.
  const crowded = [from, ...others.map(({ startsAt }) => startsAt.getTime())]
    .filter((time) => time >= from && time < wanted.endsAt.getTime())
    .sort((one, other) => one - other)
    .map((time) => new Date(time))
    .find(
      (at) =>
        others.filter(({ startsAt, endsAt }) => startsAt <= at && at < endsAt).length >=
        MAX_LIVE_OFFERS,
    );
  return crowded ?? null;
}
