import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { venues } from '../src/platform/db/schema';
import { brought, outline, preview } from './support/brought';
import { sharedCommunity } from './support/community';
import { metersNorth } from './support/places';

const dataDir = process.env.TEST_DATA_DIR;

describe.skipIf(!dataDir)('saved places in the real Porto', () => {
  const community = sharedCommunity();
  let diner;
  beforeAll(async () => {
    await community.admin('import-osm', join(dataDir, 'osm', 'porto.osm.pbf'));
    diner = await community.diner();
  }, 120_000);

  test.each([
    ['Saved Places.json', ['Conga', 'Aviz', '(Torre do Vento Falso)']],
    ['Saved Places (older).json', ['Conga']],
    ['Reviews.json', ['Conga']],
    [
      'Want to go.csv',
      ['Reitoria: Book ahead, sit upstairs', '(Starbucks)', '(Casa do Moinho Azul): =ask Rui'],
    ],
    ['Wunschziele.csv', ['Cervejaria Brasão: Früh kommen']],
    ['pasted-places.txt', ['Reitoria', 'Conga: for the bifanas', 'Aviz']],
  ])('%s', async (name, entries) => {
    expect(outline(await preview(diner, brought(name)))).toEqual(entries);
  });

  test('every venue, with another word in its name and its pin 20 m off, is found or left open', async () => {
    const all = await community.db.select().from(venues);
    const features = all.map((venue) => {
      const { lat, lon } = metersNorth(venue, 20);
      const properties = { name: `${venue.name.toUpperCase()} - Porto`, note: venue.id };
      return { geometry: { coordinates: [lon, lat] }, properties };
    });
    const matched = (await preview(diner, JSON.stringify({ features }))).entries.filter(
      ({ venue }) => venue,
    );
    expect(matched.filter(({ venue, note }) => note !== venue.id)).toEqual([]);
    expect(matched.length).toBeGreaterThan(all.length * 0.95);
  }, 60_000);
});
