import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  api,
  IMPORTED_ADDRESS,
  LIST_NOTE,
  MAX_IMPORT_PLACES,
  nameKey,
  shortened,
  type ImportVenue,
  type PreviewEntry,
} from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { venueRefs } from '../../domain/cards/cards';
import { joinNotes } from '../../domain/lists/entries';
import { rankingIndex } from '../../domain/ranking';
import { shownAddress } from '../../domain/venues/shown-address';
import { read, type Reading } from '../../http/endpoint';
import { venues } from '../../platform/db/schema';
import { matchPlace, type Candidate, type Matched } from './match';
import { tooManyPlaces, type BroughtPlace } from './place';
import { readFile } from './read-file';
import { Surroundings } from './surroundings';

const MATCHED_AT_A_TIME = 50;

/** A place is one by its link, or else by all that the file says of where it is. */
function keyOf({ name, identity, position, address, city, other }: BroughtPlace): string {
  const where = identity ?? [
    position?.lat.toFixed(4),
    position?.lon.toFixed(4),
    nameKey(address + city),
  ];
  return JSON.stringify([
    nameKey(other && other.name.length > name.length ? other.name : name),
    where,
  ]);
}

async function matchAll(
  reading: Reading,
  places: BroughtPlace[],
  cityId?: string,
): Promise<Matched[]> {
  if (new Set(places.map(keyOf)).size > MAX_IMPORT_PLACES) throw tooManyPlaces();
  const index = rankingIndex(reading.services);
  const surroundings = new Surroundings(
    index,
    places.flatMap(({ position }) => position ?? []),
  );
  const hint = index.cities.get(cityId ?? '') ?? null;
  // A list's CSV has no positions, but the same place may have one in another file of the zip.
  const known = new Map(
    places.flatMap((place) => (place.position ? [[keyOf(place), place.position]] : [])),
  );
  const matched: Matched[] = [];
  for (const place of places) {
    const position = place.position ?? known.get(keyOf(place)) ?? null;
    const count = matched.push(matchPlace(surroundings, { ...place, position }, hint));
    if (count % MATCHED_AT_A_TIME === 0) await letOthersRun();
  }
  return matched;
}

async function describer(
  reading: Reading,
  matched: Matched[],
): Promise<(candidate: Candidate) => ImportVenue[]> {
  const ids = [
    ...new Set(
      matched.flatMap(({ sure, candidates }) =>
        (sure ? [sure] : candidates).map(({ venue }) => venue.id),
      ),
    ),
  ];
  const refOf = await venueRefs(reading, ids);
  const rows = await reading.db
    .select({ id: venues.id, name: venues.name, address: shownAddress })
    .from(venues)
    .where(and(sql`${venues.id} = any(${sql.param(ids)}::uuid[])`, eq(venues.status, 'visible')));
  const described = new Map(rows.map((row) => [row.id, { ...row, ...refOf(row) }]));
  return ({ venue, meters }) => {
    const row = described.get(venue.id);
    const { closedDown, city } = venue;
    return row ? [{ ...row, closedDown, city: city.name, distanceMeters: meters }] : [];
  };
}

function blankEntry({ name, address, city, position, identity }: BroughtPlace): PreviewEntry {
  return {
    name,
    address: shortened([address, city].filter(Boolean).join(', '), IMPORTED_ADDRESS.max),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    identity,
    ...{ note: '', venue: null, candidates: [], wanted: false, lists: [], stars: null, review: '' },
  };
}

function absorb(entry: PreviewEntry, { note, review, list }: BroughtPlace): void {
  entry.note = shortened(joinNotes(entry.note, note), LIST_NOTE.max);
  if (review) {
    entry.stars ??= review.stars;
    entry.review ||= review.text;
    return;
  }
  entry.wanted = true;
  if (list && !entry.lists.includes(list)) entry.lists.push(list);
}

export const previewImport = read(api.previewImport, async (reading, { file, query }) => {
  const { entries: written, unreadFiles } = await readFile(file);
  const places = written.filter((place) => place !== null);
  const matched = await matchAll(reading, places, query.cityId);
  const describe = await describer(reading, matched);
  const entries = new Map<string, PreviewEntry>();
  for (const { place, sure, candidates } of matched) {
    const [venue = null] = sure ? describe(sure) : [];
    const key = venue?.id ?? keyOf({ ...place, other: undefined });
    const entry = entries.get(key) ?? {
      ...blankEntry(place),
      venue,
      candidates: candidates.flatMap(describe),
    };
    absorb(entry, place);
    entries.set(key, entry);
  }
  return { entries: [...entries.values()], leftOut: written.length - places.length, unreadFiles };
});
