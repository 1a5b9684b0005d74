import { join } from 'node:path';
import { api, distanceMeters } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { streetAddress } from '../src/features/places/address';
import { cities, houseNumbers, streets, venues } from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { tileFeatures } from './support/extracts';

const dataDir = process.env.TEST_DATA_DIR;
const DA_TERRA = { lat: 41.14431, lon: -8.61229 };

describe.skipIf(!dataDir)('real extracts', () => {
  const community = sharedCommunity();
  const load = async (file) =>
    (await community.admin('import-osm', join(dataDir, 'osm', `${file}.osm.pbf`))).join('\n');

  test.each([
    { file: 'porto', city: 'Porto', count: 776 },
    { file: 'helsinki', city: 'Helsinki', count: 410 },
    { file: 'new-york', city: 'New York City', count: 187 },
  ])('$city imports once, as one city, and pages in order', async ({ file, city, count }) => {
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
  });

  test.each([
    ['Mouzinho da Silveira 249', DA_TERRA],
    ['Aleksanterinkatu 21, Helsinki', { lat: 60.16891, lon: 24.9414 }],
    ['172 Allen St, New York', { lat: 40.72135, lon: -73.98896 }],
  ])('%s geocodes to within 50 m', async (q, position) => {
    const diner = await community.diner();
    const { items } = await diner.call(api.geocode, { query: { q } });
    expect(distanceMeters(items[0], position)).toBeLessThanOrEqual(50);
  });

  test('every address, typed back, finds its house first', async () => {
    const diner = await community.diner();
    const { number, lat, lon } = houseNumbers;
    const houses = await community.db
      .select({
        street: streets.name,
        number,
        lat,
        lon,
        city: cities.name,
        country: cities.country,
      })
      .from(houseNumbers)
      .innerJoin(streets, eq(streets.id, houseNumbers.streetId))
      .innerJoin(cities, eq(cities.id, streets.cityId));
    expect(houses.length).toBeGreaterThan(3000);
    const missed = [];
    for (const house of houses) {
      const q = `${streetAddress(house.street, house.number, house.country)}, ${house.city}`;
      const { items } = await diner.call(api.geocode, {
        query: { q, lat: house.lat, lon: house.lon },
      });
      const [first] = items;
      if (first?.precision !== 'address' || distanceMeters(first, house) > 50)
        missed.push(`${q}: ${first?.label}`);
    }
    expect(missed).toEqual([]);
  });

  test('a number that the map lacks is pinned beside its neighbour', async () => {
    const diner = await community.diner();
    const find = async (number) =>
      (await diner.call(api.geocode, { query: { q: `Rua de Santa Catarina ${number}` } })).items[0];
    const [known, unknown] = [await find(777), await find(779)];
    expect(unknown).toMatchObject({ address: 'Rua de Santa Catarina 779', precision: 'estimated' });
    expect(distanceMeters(known, unknown)).toBeLessThan(20);
  });

  test('the guess, which never sees the cuisine tag, covers a third of tagged venues and is right for 85%', async () => {
    const tagged = await community.db
      .select()
      .from(venues)
      .where(sql`fact_sources ->> 'cuisines' = 'osm'`);
    const guessed = tagged.filter(({ cuisineGuess }) => cuisineGuess.length > 0);
    const right = guessed.filter(({ cuisines, cuisineGuess }) =>
      cuisineGuess.some((one) => cuisines.includes(one)),
    );
    expect(guessed.length / tagged.length).toBeGreaterThan(1 / 3);
    expect(right.length / guessed.length).toBeGreaterThan(0.85);
  });

  test("Porto's tile draws that street", async () => {
    const roads = await tileFeatures(community, DA_TERRA, 'road');
    expect(roads.map(({ properties }) => properties.name)).toContain('Rua de Mouzinho da Silveira');
  });
});
