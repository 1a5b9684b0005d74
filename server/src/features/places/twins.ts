import { distanceMeters, DUPLICATE_METERS, fold } from '@food/core';
import { and, eq, or, sql } from 'drizzle-orm';
import { conflict } from '../../http/refusal';
import type { Db } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import { cheapest } from './collections';
import { pinOf, type MaybePinned } from './pin';

type Located = MaybePinned & { cityId: string; pinRough: boolean };

/** How far a pin on the right street may be from the door. */
const ROUGH_METERS = 1500;

/** How far apart two venues of one name are, or Infinity if they are different places. */
function twinDistance(one: Located, other: Located): number {
  const [from, to] = [pinOf(one), pinOf(other)];
  if (!from || !to) return one.cityId === other.cityId ? ROUGH_METERS + 1 : Infinity;
  const distance = distanceMeters(from, to);
  const reach = one.pinRough || other.pinRough ? ROUGH_METERS : DUPLICATE_METERS;
  return distance <= reach ? distance : Infinity;
}

const wordsOf = (name: string): string => fold(name).split(' ').sort().join(' ');

/**
 * Refuses a venue whose name, or its words in another order, is listed close by. The diner can say
 * that theirs is a `differentPlace`, but not beside one that the moderators have hidden.
 */
export async function refuseTwin(
  db: Db,
  venue: Located & { name: string; nameKey: string },
  differentPlace: boolean,
): Promise<void> {
  // Two diners who add one name at once take turns, so the second sees the first's venue.
  const letters = Array.from(venue.nameKey).sort().join('');
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${letters}, 0))`);
  const { id, name, nameKey, lat, lon, pinRough, address, cityId, status, mergedInto } = venues;
  const anagram = sql`length(${nameKey}) = length(${venue.nameKey}::text)
    and translate(${nameKey}, ${venue.nameKey}::text, '') = ''`;
  const candidates = await db
    .select({
      id,
      name,
      nameKey,
      lat,
      lon,
      pinRough,
      address,
      cityId,
      status,
      mergedInto,
      city: cities.name,
    })
    .from(venues)
    .innerJoin(cities, eq(cities.id, cityId))
    .where(or(eq(nameKey, venue.nameKey), and(eq(cityId, venue.cityId), anagram)));
  const namesakes = candidates.filter(
    (other) => other.nameKey === venue.nameKey || wordsOf(other.name) === wordsOf(venue.name),
  );
  const nearest = (hidden: boolean): (typeof namesakes)[number] | null =>
    cheapest(
      namesakes.filter((other) => (other.status === 'hidden' && !other.mergedInto) === hidden),
      (other) => twinDistance(venue, other),
    );
  const twin = differentPlace ? null : nearest(false);
  if (twin) {
    const where = [twin.address, twin.city].filter(Boolean).join(', ');
    const message = `${twin.name} (${where}) is already listed.`;
    throw conflict('already_listed', message, { venueId: twin.mergedInto ?? twin.id });
  }
  if (nearest(true)) {
    throw conflict(
      'listing_hidden',
      'A place of this name here was reported and is hidden, so it cannot be added again.',
    );
  }
}
