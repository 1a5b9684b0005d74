import { distanceMeters } from '@food/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gazetteer } from '../src/features/places/gazetteer';

const SEEDED = { seed: 7, numRuns: 200 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test.each([
  ['Porto', [41.1235, 41.1567], [-8.6214, -8.5928]],
  ['Helsinki', [60.15, 60.2], [24.9, 24.98]],
  ['New York City', [40.7, 40.76], [-74.0, -73.95]],
  ['Lisbon', [38.705, 38.755], [-9.18, -9.11]],
])(
  'every position in the middle of %s is that city, never a neighbourhood',
  async (name, lats, lons) => {
    const towns = await gazetteer();
    const positions = fc.record({ lat: between(...lats), lon: between(...lons) });
    fc.assert(
      fc.property(positions, (position) => towns.cityAt(position).name === name),
      SEEDED,
    );
  },
);

test('a city across a state line keeps its own centre', async () => {
  expect((await gazetteer()).cityAt({ lat: 40.728, lon: -74.078 }).name).toBe('Jersey City');
});

test('anywhere on Earth has a closest city with a time zone, and a city at it is near', async () => {
  const towns = await gazetteer();
  const positions = fc.record({ lat: between(-90, 90), lon: between(-180, 180) });
  fc.assert(
    fc.property(positions, (position) => {
      const { timeZone } = towns.closestTo(position);
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
      expect(distanceMeters(towns.cityAt(position) ?? position, position)).toBeLessThan(100_000);
    }),
    SEEDED,
  );
});

test('the quick look-up of an import agrees with the plain one, across city limits', async () => {
  const towns = await gazetteer();
  const locate = towns.locator();
  const around = (lat, lon) =>
    fc.record({ lat: between(lat - 0.4, lat + 0.4), lon: between(lon - 0.4, lon + 0.4) });
  fc.assert(
    fc.property(
      fc.oneof(around(41.15, -8.6), around(40.7, -74.2), around(52.5, 13.4), around(64.1, -21)),
      (position) => locate(position).id === towns.closestTo(position).id,
    ),
    { ...SEEDED, numRuns: 1000 },
  );
});
