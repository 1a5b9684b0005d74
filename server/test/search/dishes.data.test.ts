import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api, nameKey, TEXT_LIMITS, textLength } from '@food/core';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { allPages, sharedCommunity } from '../support/community';
import { addDish, addVenue } from '../support/places';

const dataDir = process.env.TEST_DATA_DIR;
const DISHES_PER_VENUE = 10;
const DISHES_PER_DAY = 100;

describe.skipIf(!dataDir)('World Wide Dishes', () => {
  const community = sharedCommunity();

  test('each local name is found first by typing it, and by typing its start', async () => {
    const file = await readFile(join(dataDir, 'dishes', 'world-wide-dishes.csv'));
    const names = parse(file, { columns: true, bom: true })
      .map((row) => row.local_name)
      .filter((name) => textLength(name) <= TEXT_LIMITS.name.max);
    expect(names).toHaveLength(765);

    const added = [];
    let diner, venue;
    for (const [at, name] of names.entries()) {
      if (at % DISHES_PER_DAY === 0) diner = await community.diner();
      if (at % DISHES_PER_VENUE === 0) venue = await addVenue(diner);
      added.push({ name, id: (await addDish(diner, venue, name)).id });
    }

    const search = async (q) =>
      (await allPages(diner, api.search, { query: { q, type: 'dish' } }, 50)).map(({ id }) => id);
    const missed = [];
    for (const { name, id } of added) {
      const namesakes = added.filter((other) => nameKey(other.name) === nameKey(name)).length;
      if (!(await search(name)).slice(0, namesakes).includes(id)) missed.push(name);
      const start = [...name.trim()].slice(0, Math.max(3, name.length >> 1)).join('');
      if (!(await search(start)).includes(id)) missed.push(`${start}… of ${name}`);
    }
    expect(missed).toEqual([]);
  }, 600_000);
});
