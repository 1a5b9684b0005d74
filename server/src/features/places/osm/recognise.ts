import { distanceMeters, type Position } from '@food/core';
import { and, gt, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import { venues } from '../../../platform/db/schema';
import { append, cheapest } from '../collections';
import { pinOf } from '../pin';
import type { VenueRow } from '../stored-venue';
import { isSameBusiness, type Business } from './same-business';
import { boundsOf } from './shapes';
import { SAME_ENTRY_METERS, type FormerVenue, type Mapped, type VenueEntry } from './venue-entries';

export interface Recognised {
  fresh: VenueEntry[];
  /** By the stored venue's id: its entry, or null where the map says that it is no more. */
  known: Map<string, VenueEntry | null>;
}

type Stored = Pick<
  VenueRow,
  'id' | 'nameKey' | 'imported' | 'lat' | 'lon' | 'geoSourceId' | 'closedDown'
> &
  Business;

/** How far mappers may move a venue that keeps its id and its name. */
const MOVED_METERS = 2000;
const MARGIN_DEGREES = 0.1;
const ROWS_PER_READ = 5000;

async function venuesAround(db: Db, places: Position[]): Promise<Stored[]> {
  const [west, south, east, north] = boundsOf(places.map(({ lat, lon }) => [lon, lat]));
  const within = (axis: 'lat' | 'lon', from: number, to: number): SQL =>
    sql`coalesce((${venues.imported} ->> ${axis}::text)::float8, ${venues[axis]})
      between ${from - MARGIN_DEGREES} and ${to + MARGIN_DEGREES}`;
  const around = and(not(venues.sample), within('lat', south, north), within('lon', west, east));
  const {
    id,
    name,
    nameKey,
    otherNames,
    imported,
    lat,
    lon,
    geoSourceId,
    closedDown,
    phone,
    website,
  } = venues;
  const cuisines = sql<
    Stored['cuisines']
  >`case when not ${venues.cuisinesGuessed} then to_json(${venues.cuisines}) else '[]' end`;
  const stored: Stored[] = [];
  for (let after: string | undefined; ; after = stored.at(-1)?.id) {
    const rows = await db
      .select({
        id,
        name,
        nameKey,
        otherNames,
        imported,
        lat,
        lon,
        geoSourceId,
        closedDown,
        phone,
        website,
        cuisines,
      })
      .from(venues)
      .where(and(around, after ? gt(id, after) : undefined))
      .orderBy(id)
      .limit(ROWS_PER_READ);
    stored.push(...rows);
    if (rows.length < ROWS_PER_READ) return stored;
  }
}

function metersFrom(mapped: Position, venue: Stored): number {
  const position = venue.imported ?? pinOf(venue);
  return position ? distanceMeters(mapped, position) : Infinity;
}

/** The stored venues, by their map object and by their names. */
class StoredVenues {
  private readonly byId = new Map<string | null, Stored[]>();
  private readonly byName = new Map<string, Stored[]>();

  constructor(stored: Stored[]) {
    // An open venue is preferred to its closed forerunner.
    for (const venue of stored.sort(
      (one, other) => Number(one.closedDown) - Number(other.closedDown),
    )) {
      append(this.byId, venue.geoSourceId, venue);
      for (const key of new Set([venue.nameKey, venue.imported?.nameKey ?? venue.nameKey])) {
        append(this.byName, key, venue);
      }
    }
  }

  /** An id alone proves nothing, since some tools number each extract from 1. */
  onObject(mapped: Mapped): Stored[] {
    return (this.byId.get(mapped.geoSourceId) ?? []).filter((venue) => {
      const sameName = venue.imported?.nameKey === mapped.nameKey;
      return metersFrom(mapped, venue) <= (sameName ? MOVED_METERS : SAME_ENTRY_METERS);
    });
  }

  namesake(mapped: Mapped): Stored | null {
    return cheapest(this.byName.get(mapped.nameKey) ?? [], (venue) => {
      const meters = metersFrom(mapped, venue);
      return meters <= SAME_ENTRY_METERS ? meters : Infinity;
    });
  }
}

/** Pairs an extract's entries with the stored venues. One that the extract omits is left alone. */
export async function recognise(
  db: Db,
  entries: VenueEntry[],
  former: FormerVenue[],
): Promise<Recognised> {
  const places = [...entries, ...former];
  const stored = new StoredVenues(places.length > 0 ? await venuesAround(db, places) : []);
  const known: Recognised['known'] = new Map();
  const pair = (find: (entry: VenueEntry) => Stored | null | undefined) => (entry: VenueEntry) => {
    const venue = find(entry);
    if (!venue || known.has(venue.id)) return true;
    known.set(venue.id, entry);
    return false;
  };
  // Surest first, so that a renamed object cannot take the venue that another still names.
  const fresh = entries
    .filter(
      pair((entry) =>
        stored.onObject(entry).find(({ imported }) => imported?.nameKey === entry.nameKey),
      ),
    )
    .filter(pair((entry) => stored.namesake(entry)))
    .filter(pair((entry) => stored.onObject(entry).find((venue) => isSameBusiness(venue, entry))));

  const close = (venue: Stored | null): void => {
    if (venue && !known.has(venue.id)) known.set(venue.id, null);
  };
  for (const entry of entries) stored.onObject(entry).forEach(close);
  for (const object of former) {
    // A restaurant that is now tagged as a bar or a shop of the same name has not closed.
    const ended = (venue: Stored): boolean =>
      object.closed || (!!object.name && !isSameBusiness(venue, object));
    stored.onObject(object).filter(ended).forEach(close);
    if (object.closed) close(stored.namesake(object));
  }
  return { fresh, known };
}
