import { join } from 'node:path';
import { api, distanceMeters } from '@food/core';
import { describe, expect, test } from 'vitest';
import { allPages, sharedCommunity } from './support/community';
import { tileFeatures } from './support/extracts';

const dataDir = process.env.TEST_DATA_DIR;
const DA_TERRA = { lat: 41.14431, lon: -8.61229 };

describe.skipIf(!dataDir)('real extracts', () => {
  const community = sharedCommunity();
  const load = async (file) =>
    (await community.admin('import-osm', join(dataDir, 'osm', `${file}.osm.pbf`))).join('\n');

  test.each([
    { file: 'porto', city: 'Porto', named: 711, twins: 13 },
    // 298 tagged exactly, and one with several amenities.
    { file: 'helsinki', city: 'Helsinki', named: 299, twins: 1 },
    { file: 'new-york', city: 'New York City', named: 146, twins: 2 },
  ])(
    '$city imports once, as one city, and pages in order',
    async ({ file, city, named, twins }) => {
      const count = named - twins;
      const report = await load(file);
      expect(report).toContain(`Cities: ${city} ${count}.`);
      expect(await load(file)).toContain(`0 added, 0 updated, ${count} unchanged`);

      const diner = await community.diner({
        cuisines: ['portuguese', 'japanese'],
        dietary: ['vegan'],
      });
      const { id: cityId } = (await allPages(diner, api.listCities)).find(
        ({ name }) => name === city,
      );
      const cards = await allPages(diner, api.forYou, { query: { cityId } }, 50);
      expect(cards).toHaveLength(count);
      expect(new Set(cards.map(({ id }) => id)).size).toBe(count);
      const keys = cards.map(({ match, distanceMeters: meters }) => [match.percent, meters]);
      expect(keys).toEqual(keys.toSorted((one, other) => other[0] - one[0] || one[1] - other[1]));
    },
  );

  test.each([
    ['Mouzinho da Silveira 249', DA_TERRA],
    ['Aleksanterinkatu 21, Helsinki', { lat: 60.16891, lon: 24.9414 }],
    ['172 Allen St, New York', { lat: 40.72135, lon: -73.98896 }],
  ])('%s geocodes to within 50 m', async (q, position) => {
    const diner = await community.diner();
    const { items } = await diner.call(api.geocode, { query: { q } });
    expect(distanceMeters(items[0], position)).toBeLessThanOrEqual(50);
  });

  test("Porto's tile draws that street", async () => {
    const roads = await tileFeatures(community, DA_TERRA, 'road');
    expect(roads.map(({ properties }) => properties.name)).toContain('Rua de Mouzinho da Silveira');
  });
});
