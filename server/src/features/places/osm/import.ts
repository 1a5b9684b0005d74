import { sql } from 'drizzle-orm';
import { transact } from '../../../platform/transact';
import type { Services } from '../../../platform/services';
import { cityRowOf, keepCities } from '../city-choice';
import { gazetteer, type Town } from '../gazetteer';
import { cutTiles } from '../map/cut-tiles';
import { storeTile } from '../map/stored-tiles';
import { readExtract } from './extract';
import { saveStreets, streetRows } from './save-streets';
import { saveVenues } from './save-venues';
import { venueEntries, type CityAt, type Skipped, type VenueEntry } from './venue-entries';

type Print = (line: string) => void;

const PROGRESS_STEP = 10;
const EXAMPLES = 3;
const CITIES_NAMED = 10;

function progress(print: Print): (share: number) => void {
  let shown = 0;
  return (share) => {
    const percent = Math.floor((share * 100) / PROGRESS_STEP) * PROGRESS_STEP;
    if (percent > shown) print(`Reading: ${percent}%`);
    shown = percent;
  };
}

function skippedLines(skipped: Skipped): string[] {
  return [...skipped].map(([reason, ids]) => {
    const examples = ids.slice(0, EXAMPLES).join(', ') + (ids.length > EXAMPLES ? ', …' : '');
    return `Skipped ${ids.length}: ${reason} (${examples}).`;
  });
}

function cityLine(entries: VenueEntry[], cities: Map<string, Town>): string {
  const counts = new Map<string, number>();
  for (const { cityId } of entries) counts.set(cityId, (counts.get(cityId) ?? 0) + 1);
  const named = [...counts]
    .sort(([, one], [, other]) => other - one)
    .map(([id, count]) => `${cities.get(id)?.name ?? id} ${count}`);
  const rest = named.length > CITIES_NAMED ? `, and ${named.length - CITIES_NAMED} more` : '';
  return `Cities: ${named.slice(0, CITIES_NAMED).join(', ') || 'none'}${rest}.`;
}

/** Reads the whole file before it writes, and writes in one transaction, so a failure changes nothing. */
export async function importOsm(services: Services, path: string, print: Print): Promise<void> {
  const extract = await readExtract(path, progress(print));
  const towns = await gazetteer();
  const cities = new Map<string, Town>();
  const cityAt: CityAt = (position) => {
    const city = towns.closestTo(position);
    cities.set(city.id, city);
    return city;
  };
  const { entries, skipped } = venueEntries(extract.venues, cityAt);
  const streets = streetRows(extract.streetPoints, cityAt);

  const saved = await transact(
    services,
    async (transaction) => {
      const { db } = transaction;
      // Two imports take turns, so that neither adds what the other is adding.
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('import-osm', 1))`);
      await keepCities(db, [...cities.values()].map(cityRowOf));
      print('Saving streets and house numbers');
      await saveStreets(db, streets);
      print('Cutting map tiles');
      let tiles = 0;
      for (const tile of cutTiles(extract)) {
        await storeTile(db, tile);
        tiles += 1;
      }
      // Venues come last, since a running server's writes wait on the rows that this holds.
      print('Saving venues');
      return { ...(await saveVenues(transaction, entries)), tiles };
    },
    { patient: true },
  );
  await services.db.execute(sql`analyze venues, streets, house_numbers, search_entries`);

  const { added, updated, unchanged, kept, tiles } = saved;
  [
    `Venues: ${added} added, ${updated} updated, ${unchanged} unchanged, ${kept} left as people wrote them.`,
    ...skippedLines(skipped),
    cityLine(entries, cities),
    `Streets: ${streets.streets.length}. House numbers: ${streets.houses.length}. Map tiles: ${tiles}.`,
    'Data © OpenStreetMap contributors, under the Open Database License.',
  ].forEach((line) => print(line));
}
