import { join } from 'node:path';
import { api } from '@food/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { sharedCommunity } from '../support/community';
import { PORTO } from '../support/places';

const dataDir = process.env.TEST_DATA_DIR;

describe.skipIf(!dataDir)('in imported Porto', () => {
  const community = sharedCommunity();
  let diner;

  beforeAll(async () => {
    await community.admin('import-osm', join(dataDir, 'osm/porto.osm.pbf'));
    diner = await community.diner();
  }, 120_000);

  async function found(q) {
    const query = { q, lat: PORTO.lat, lon: PORTO.lon, limit: 50 };
    return (await diner.call(api.search, { query })).items;
  }

  test.each([
    ['majestic porto', /Majestic/],
    ['restaurante majestic', /Majestic/],
    ['francesinha santiago', /Santiago/],
  ])('"%s" finds its place first', async (q, name) => {
    expect((await found(q))[0]?.name).toMatch(name);
  });

  test('"japanese" finds every Japanese place', async () => {
    const { cuisines } = await diner.call(api.nearbyCuisines, { query: { cityId: PORTO.id } });
    const { venueCount } = cuisines.find(({ cuisine }) => cuisine === 'japanese');
    const japanese = (await found('japanese')).filter((each) => each.cuisines.includes('japanese'));
    expect(venueCount).toBeGreaterThanOrEqual(10);
    expect(japanese).toHaveLength(venueCount);
  });
});
