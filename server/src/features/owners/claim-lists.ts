import { api, type Claim, type Page } from '@food/core';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { personColumns, personOf } from '../../domain/people/people';
import { cities, claims, users, venues } from '../../platform/db/schema';
import { personVisible, venueVisible } from '../../platform/db/visibility';
import { venueRefs } from '../../domain/cards/cards';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { found } from '../../http/refusal';

/** A block does not keep a claim from a moderator, so only what is hidden from all is left out. */
async function listClaims(
  reading: Reading,
  condition: SQL,
  order: 'newest' | 'oldest',
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Claim>> {
  const { cursorTime, cursorId } = timeCursor(cursor, order);
  const [direction, beyond] = order === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  const rows = await reading.db
    .select({
      claim: claims,
      claimant: personColumns,
      venue: { id: venues.id, name: venues.name, address: venues.address, city: cities.name },
    })
    .from(claims)
    .innerJoin(users, eq(users.id, claims.userId))
    .innerJoin(venues, eq(venues.id, claims.venueId))
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(
      and(
        condition,
        personVisible(null, claims.userId),
        venueVisible(claims.venueId),
        sql`(${claims.createdAt}, ${claims.id}) ${beyond} (${cursorTime}, ${cursorId})`,
      ),
    )
    .orderBy(direction(claims.createdAt), direction(claims.id))
    .limit(limit + 1);
  const page = cutPage(rows, limit, ({ claim }) => timeKeyOf(claim));
  const venueIds = page.items.map(({ venue }) => venue.id);
  const refOf = await venueRefs(reading, venueIds);
  const items = page.items.map(({ claim, claimant, venue }) => ({
    ...claim,
    venue: { ...venue, ...refOf(venue) },
    claimant: personOf(claimant),
    createdAt: claim.createdAt.toISOString(),
    decidedAt: claim.decidedAt?.toISOString() ?? null,
  }));
  return { ...page, items };
}

export async function claimById(reading: Reading, id: string): Promise<Claim> {
  const { items } = await listClaims(reading, eq(claims.id, id), 'oldest', { limit: 1 });
  return found(items[0], 'claim');
}

export const claimListEndpoints = [
  read(api.ownClaims, (reading, { query }) =>
    listClaims(reading, eq(claims.userId, reading.viewer.id), 'newest', query),
  ),
  read(api.pendingClaims, (reading, { query }) =>
    listClaims(reading, sql`${claims.status} = 'pending'`, 'oldest', query),
  ),
];
