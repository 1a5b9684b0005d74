import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../../platform/db/database';
import { transact } from '../../../platform/transact';
import type { Services } from '../../../platform/services';
import { cityRowOf, keepCities } from '../city-choice';
import { gazetteer, type Town } from '../gazetteer';
import { storeTile } from '../map/stored-tiles';
import { readExtract } from './extract';
import { findNearAddresses } from './near-addresses';
import { saveStreets } from './save-streets';
import { saveVenues } from './save-venues';
import type { CityAt, Skipped, VenueEntry } from './venue-entries';

type Print = (line: string) => void;

const PROGRESS_STEP = 10;
const EXAMPLES = 3;
const CITIES_NAMED = 10;

function progress(print: Print, step: string): (share: number) => void {
  let shown = 0;
  return (share) => {
    const percent = Math.floor((share * 100) / PROGRESS_STEP) * PROGRESS_STEP;
    if (percent > shown) print(`${step}: ${percent}%`);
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

async function knownSourceIds(db: Db): Promise<Set<string>> {
  const [row] = await rowsOf<{ ids: string[] | null }>(
    db,
    sql`select json_agg(geo_source_id) as ids from venues where imported is not null`,
  );
  return new Set(row?.ids);
}

/** Reads the whole file before it writes, and writes in one transaction, so a failure changes nothing. */
export async function importOsm(services: Services, path: string, print: Print): Promise<void> {
  const locate = (await gazetteer()).locator();
  const cities = new Map<string, Town>();
  const cityAt: CityAt = (position) => {
    const city = locate(position);
    cities.set(city.id, city);
    return city;
  };
  const { venues, streets, tiles } = await readExtract(path, {
    cityAt,
    now: services.clock(),
    knownSourceIds: await knownSourceIds(services.db),
    onProgress: progress(print, 'Reading'),
  });
  findNearAddresses(venues.entries, streets);

  const saved = await transact(
    services,
    async (transaction) => {
      const { db } = transaction;
      // Two imports take turns, so that neither adds what the other is adding.
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('import-osm', 1))`);
      await keepCities(db, [...cities.values()].map(cityRowOf));
      const addresses = await saveStreets(db, streets, progress(print, 'Saving streets'));
      const tilesSaved = progress(print, 'Saving the map');
      for (const [index, tile] of tiles.entries()) {
        await storeTile(db, tile);
        tilesSaved((index + 1) / tiles.length);
      }
      // Venues come last, since a running server's writes wait on the rows that this holds.
      const counts = await saveVenues(transaction, venues, progress(print, 'Saving venues'));
      return { ...addresses, ...counts };
    },
    { patient: true },
  );
  await services.db.execute(sql`analyze venues, streets, house_numbers`);

  const { added, updated, unchanged, kept, closedDown } = saved;
  [
    `Venues: ${added} added, ${updated} updated, ${unchanged} unchanged, ${kept} left as people wrote them, ${closedDown} closed down.`,
    ...skippedLines(venues.skipped),
    cityLine(venues.entries, cities),
    `Streets: ${saved.streets}. House numbers: ${saved.houses}. Map tiles: ${tiles.length}.`,
    'Data © OpenStreetMap contributors, under the Open Database License.',
  ].forEach((line) => print(line));
}
