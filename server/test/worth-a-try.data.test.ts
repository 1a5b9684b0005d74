import { join } from 'node:path';
import { api, fromValues, TASTE_MAX } from '@food/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { sharedCommunity } from './support/community';

const dataDir = process.env.TEST_DATA_DIR;

const CITIES = [
  { file: 'porto', liked: 'portuguese', lat: 41.1456, lon: -8.6109, vegan: 'daTerra' },
  { file: 'helsinki', liked: 'nordic', lat: 60.1699, lon: 24.9414 },
  { file: 'new-york', liked: 'american', lat: 40.7205, lon: -73.989 },
];

/** Every taste of only two values, up to its opposite. */
const tastesOf = (low, high) =>
  Array.from({ length: 32 }, (_, bits) =>
    Array.from({ length: 6 }, (_, at) => ((bits >> at) & 1 ? high : low)),
  );
const EVERYDAY = [
  [5, 1, 4, 3, 3, 4],
  [4, 1, 4, 3, 2, 5],
  [0, 1, 3, 0, 4, 0],
  [1, 4, 2, 1, 4, 1],
  [4, 2, 5, 2, 4, 2],
  [1, 1, 3, 4, 1, 3],
];
const TASTES = [...tastesOf(0, 5), ...tastesOf(1, 4), ...EVERYDAY];

describe.skipIf(!dataDir).each(CITIES)('Worth a try in imported $file', (city) => {
  const community = sharedCommunity();
  let diner;

  beforeAll(async () => {
    await community.admin('import-osm', join(dataDir, `osm/${city.file}.osm.pbf`));
    // A Friday, when all three cities are at lunch or at dinner.
    community.setTime('2027-01-15T18:00:00Z');
    diner = await community.diner();
  });

  async function rail(values, dietary = []) {
    const body = { ...fromValues(values), cuisines: [city.liked], dietary };
    await diner.call(api.saveTaste, { body });
    const query = { lat: city.lat, lon: city.lon, limit: 12 };
    const { items } = await diner.call(api.worthATry, { query });
    expect(items).toHaveLength(12);
    return items;
  }

  test('opposite tastes share at most three of their first twelve', async () => {
    const alike = [];
    for (const values of TASTES) {
      const one = new Set((await rail(values)).map(({ id }) => id));
      const other = await rail(values.map((value) => TASTE_MAX - value));
      const shared = other.filter(({ id }) => one.has(id)).length;
      if (shared > 3) alike.push(`${values.join()} shares ${shared}`);
    }
    expect(alike).toEqual([]);
  });

  test.each([
    ['vegan', ['meat', 'fish', 'shellfish', 'dairy', 'egg']],
    ['nut-free', ['nuts']],
  ])('a %s diner is sent for nothing that usually holds %j', async (need, excluded) => {
    const names = new Set();
    for (const values of EVERYDAY) {
      for (const { askFor } of await rail(values, [need]))
        askFor.forEach((name) => names.add(name));
    }
    for (const name of names) {
      const { contains } = await diner.call(api.dishGuide, { query: { name } });
      expect(
        contains.filter((each) => excluded.includes(each)),
        name,
      ).toEqual([]);
    }
  });

  test.runIf(city.vegan)('a vegan is sent to the vegan restaurant', async () => {
    const places = await rail([2, 1, 3, 1, 2, 2], ['vegan']);
    expect(places.slice(0, 4).map(({ name }) => name)).toContain(city.vegan);
  });

  test('the badge is the estimate by cuisine, whatever the sliders say', async () => {
    for (const values of EVERYDAY) {
      for (const { cuisines, match } of await rail(values)) {
        const percent = cuisines.includes(city.liked) ? 100 : 40;
        expect(match).toMatchObject({ percent, estimate: true });
      }
    }
  });
});
