import { sql } from 'drizzle-orm';

/** For a select from `venues`: its address, or else the closest one that is known. */
export const shownAddress = sql<string>`coalesce(nullif(venues.address, ''), 'Near ' || venues.near_address, '')`;
