import { isDeepStrictEqual } from 'node:util';
import { VENUE_FACTS, type FactSources, type VenueFact } from '@food/core';
import type { VenueRow } from '../stored-venue';
import type { VenueEntry } from './venue-entries';

/** The columns that an import writes. */
// prettier-ignore
export const IMPORTED_COLUMNS = [
  'name', 'nameKey', 'otherNames', 'kind', 'lat', 'lon', 'address', 'nearAddress', 'cityId',
  'geoSourceId', 'imported', 'cuisines', 'cuisinesGuessed', 'cuisineGuess', 'foods', 'dietary',
  'dietarySource', 'dietaryOnly', 'hours', 'phone', 'website', 'wheelchair', 'outdoorSeating',
  'closedDown', 'factSources',
] as const;
export type ImportedRow = Pick<VenueRow, (typeof IMPORTED_COLUMNS)[number]>;

const TAGGED_FACTS = ['hours', 'phone', 'website', 'wheelchair', 'outdoorSeating'] as const;

export function newRow(entry: VenueEntry): ImportedRow {
  const { nameKey, lat, lon, cuisines, cuisineGuess } = entry;
  const factSources: FactSources = cuisines.length > 0 ? { cuisines: 'osm' } : {};
  for (const fact of TAGGED_FACTS) if (entry[fact] !== null) factSources[fact] = 'osm';
  // After a spread, V8 makes each object a shape of its own: 5 kB of lasting garbage for a venue.
  return Object.assign({}, entry, {
    cuisines: cuisines.length > 0 ? cuisines : cuisineGuess,
    cuisinesGuessed: cuisines.length === 0 && cuisineGuess.length > 0,
    imported: { nameKey, lat, lon },
    dietarySource: 'osm' as const,
    closedDown: false,
    factSources,
  });
}

/** Its owner or a moderator keeps its name, place and flags. */
export function isKept(venue: VenueRow): boolean {
  return !!venue.ownerId || !!venue.editedAt;
}

function isSettled(venue: VenueRow, fact: VenueFact): boolean {
  return venue.factSources[fact] === 'owner' || venue.factSources[fact] === 'moderator';
}

/** An owner's or a moderator's word stands. A diner's stands until the map has one. */
function follows(venue: VenueRow, fact: VenueFact, isStored: boolean, isMapped: boolean): boolean {
  if (isSettled(venue, fact)) return false;
  if (venue.factSources[fact] === 'osm' || !isStored) return true;
  return isMapped && (venue.factSources[fact] === 'diner' || !isKept(venue));
}

function refreshed(venue: VenueRow, entry: VenueEntry): VenueRow {
  const mapped = newRow(entry);
  const row = { ...venue, factSources: { ...venue.factSources } };
  const take = (...columns: (keyof ImportedRow)[]): void => {
    Object.assign(row, Object.fromEntries(columns.map((column) => [column, mapped[column]])));
  };
  const takeFact = (fact: VenueFact, ...columns: (keyof ImportedRow)[]): void => {
    take(...columns);
    row.factSources[fact] = mapped.factSources[fact];
  };
  take('geoSourceId', 'imported', 'otherNames', 'cuisineGuess', 'foods');
  if (!isKept(venue)) take('name', 'nameKey', 'kind', 'address');
  if (!isKept(venue) && (venue.factSources.pin ?? 'osm') === 'osm') take('lat', 'lon', 'cityId');
  if (row.lat === entry.lat && row.lon === entry.lon) take('nearAddress');
  if (row.address) row.nearAddress = null;
  if (!isKept(venue) && !venue.dietaryBy) take('dietary', 'dietarySource', 'dietaryOnly');
  for (const fact of TAGGED_FACTS) {
    if (follows(venue, fact, venue[fact] !== null, entry[fact] !== null)) takeFact(fact, fact);
  }
  const hasCuisines = venue.cuisines.length > 0 && !venue.cuisinesGuessed;
  if (follows(venue, 'cuisines', hasCuisines, entry.cuisines.length > 0)) {
    takeFact('cuisines', 'cuisines', 'cuisinesGuessed');
  }
  if (venue.factSources.closedDown === 'osm') takeFact('closedDown', 'closedDown');
  // As it will be stored, without the sources that became undefined.
  const named = VENUE_FACTS.filter((fact) => row.factSources[fact]);
  row.factSources = Object.fromEntries(named.map((fact) => [fact, row.factSources[fact]]));
  return row;
}

function closed(venue: VenueRow): VenueRow {
  if (venue.closedDown || venue.ownerId || isSettled(venue, 'closedDown')) return venue;
  return { ...venue, closedDown: true, factSources: { ...venue.factSources, closedDown: 'osm' } };
}

/** A stored venue after an import that holds `entry`, or says that it is no more; null if the same. */
export function changedRow(venue: VenueRow, entry: VenueEntry | null): VenueRow | null {
  if (!venue.imported || venue.mergedInto) return null;
  const row = entry ? refreshed(venue, entry) : closed(venue);
  return IMPORTED_COLUMNS.every((column) => isDeepStrictEqual(row[column], venue[column]))
    ? null
    : row;
}
