import { api, fromValues } from '@food/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { venueChanges, venues } from '../src/platform/db/schema';
import { transact } from '../src/platform/transact';
import { localClient } from '../../dev/src/local-client';
import { openServices } from '../src/platform/services';
import { allPages, PASSWORD, sharedCommunity } from './support/community';
import { postgresUrl } from './support/database';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from './support/places';
import { addPost } from './support/posts';
import { rate, review, tagDish } from './support/reviews';

const community = sharedCommunity();

const all = (value) => Array(6).fill(value);
const thrice = (tags) => [tags, tags, tags];
const names = (items) => items.map(({ name }) => name);
const getVenue = (diner, { id }, query) => diner.call(api.getVenue, { params: { id }, query });
const getDish = (diner, { id }) => diner.call(api.getDish, { params: { id } });

let towns = 0;

/** A place far from every other test's, as a position and as the fields of a new venue. */
function newTown() {
  towns += 1;
  const position = { lat: -50, lon: -140 + 2 * towns };
  return { position, place: { ...position, city: `Testville ${towns}`, country: 'NZ' } };
}

async function tastedDish(diner, venue, name, tags) {
  const dish = await addDish(diner, venue, name);
  await tagDish(community, dish, thrice(tags));
  return dish;
}

describe('a dish', () => {
  test('shows its match from the third tag on, with what each dimension costs', async () => {
    const ana = await community.diner({ taste: all(5) });
    const dish = await addDish(ana, await addVenue(ana, newTown().place));
    expect(await getDish(ana, dish)).toMatchObject({ tasteAvg: null, tagCount: 0, why: null });

    await tagDish(community, dish, [all(3), all(3)]);
    expect(await getDish(ana, dish)).toMatchObject({
      match: { percent: null, estimate: false },
      tagCount: 2,
      taggedByMe: false,
    });

    await review(ana, dish, { stars: 2, tags: all(3) });
    expect(await getDish(ana, dish)).toMatchObject({
      match: { percent: 60, estimate: false },
      tasteAvg: fromValues(all(3)),
      why: { yours: fromValues(all(5)), costs: fromValues(all(6.7)) },
      splitOn: [],
      taggedByMe: true,
      myRating: 2,
      ratingCount: 3,
      reviewCount: 3,
    });
  });

  test('that is perfect but for its heat says so wherever its 83% stands', async () => {
    const ana = await community.diner({ taste: [0, 1, 4, 2, 3, 2] });
    const { position, place } = newTown();
    const venue = await addVenue(ana, place);
    const dish = await tastedDish(ana, venue, 'Jungle curry', [5, 1, 4, 2, 3, 2]);
    const gap = { dimension: 'spicy', direction: 'more', wide: true };
    const warned = { match: { percent: 83 }, fit: { gap } };

    expect(await getDish(ana, dish)).toMatchObject(warned);
    expect(await getVenue(ana, venue)).toMatchObject({ fit: { gap }, dishes: [warned] });
    expect((await ana.call(api.dishesForYou, { query: position })).items).toMatchObject([warned]);
    expect((await ana.call(api.forYou, { query: position })).items).toMatchObject([
      { fit: { gap }, bestDish: warned },
    ]);
  });

  test('says where its tasters disagree', async () => {
    const ana = await community.diner();
    const dish = await addDish(ana, await addVenue(ana, newTown().place));
    await tagDish(community, dish, [
      [2, 3, 3, 3, 0, 3],
      [3, 3, 3, 3, 5, 3],
      [4, 3, 3, 3, 4, 3],
    ]);
    expect((await getDish(ana, dish)).splitOn).toEqual(['richness']);
  });
});

describe('a venue', () => {
  test('orders its dishes by match and explains its own', async () => {
    const ana = await community.diner({ taste: all(4) });
    const { position, place } = newTown();
    const venue = await addVenue(ana, { ...place, cuisines: ['chinese', 'thai'] });
    await addDish(ana, venue, 'Untried');
    await tagDish(community, await addDish(ana, venue, 'Nearly'), [all(4), all(4)]);
    await tastedDish(ana, venue, 'Spinach', [1, 4, 4, 4, 3, 3]);
    await tastedDish(ana, venue, 'Tofu', [4, 4, 4, 4, 4, 5]);
    await rate(ana, venue, 5);

    const read = await getVenue(ana, venue, metersNorth(position, 400));
    expect(names(read.dishes)).toEqual(['Tofu', 'Spinach', 'Nearly', 'Untried']);
    expect(read).toMatchObject({
      match: { percent: 93, estimate: false },
      bestDish: { name: 'Tofu' },
      distanceMeters: 400,
      avgRating: 5,
      myRating: 5,
      reviewCount: 8,
      ownedByMe: false,
      createdBy: ana.id,
      why: {
        dishPercents: [97, 83],
        dishPart: 63,
        cuisinePart: 30,
        likedCuisines: ['thai'],
        tagCount: 6,
        furthestDish: { name: 'Spinach', gap: { dimension: 'spicy', direction: 'less' } },
      },
    });
  });

  test('is capped by a dietary need that it lacks, as an estimate too', async () => {
    const ana = await community.diner({ dietary: ['vegetarian', 'nut-free'] });
    const venue = await addVenue(ana, { ...newTown().place, dietary: ['vegan'] });
    const dish = await addDish(ana, venue);
    expect(await getVenue(ana, venue)).toMatchObject({
      match: { percent: 50, estimate: true },
      fit: { capped: true, unconfirmed: ['nut-free'] },
      why: { uncapped: 100 },
    });
    expect((await getDish(ana, dish)).fit.unconfirmed).toEqual(['vegetarian', 'nut-free']);
  });

  test('borrows a photo from a post for those who may see the post', async () => {
    const [ana, ben] = [await community.diner(), await community.diner()];
    const { position, place } = newTown();
    const venue = await addVenue(ana, place);
    const post = await addPost(community, ben, venue.id);
    const photoOf = async () =>
      (await ana.call(api.forYou, { query: position })).items[0].photoPath;

    expect(await photoOf()).toEqual(expect.any(String));
    expect((await getVenue(ana, venue)).gallery).toEqual([await photoOf()]);
    await ben.call(api.deletePost, { params: { id: post.id } });
    expect(await photoOf()).toBeNull();
  });

  test('that is hidden leaves every list, with its dishes', async () => {
    const [ana, creator] = [await community.diner(), await community.diner()];
    const { position, place } = newTown();
    const venue = await addVenue(creator, place);
    const dish = await tastedDish(creator, venue, 'Soup', all(3));
    await transact(community.services, async ({ db }) => {
      await db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, venue.id));
    });

    expect((await ana.send(api.getVenue, { params: { id: venue.id } })).status).toBe(404);
    expect((await ana.send(api.getDish, { params: { id: dish.id } })).status).toBe(404);
    expect(await allPages(ana, api.forYou, { query: position })).toEqual([]);
    expect(await allPages(ana, api.dishesForYou, { query: position })).toEqual([]);
  });
});

describe('For You', () => {
  test('reaches 25 km, ranks by match then distance, and puts the unpinned last', async () => {
    const ana = await community.diner();
    const at = (name, meters, more) =>
      addVenue(ana, { name, ...metersNorth(LISBON, meters), ...more });
    await at('Edge', 25_000);
    await at('Beyond', 25_001);
    await at('Other cuisine', 10, { cuisines: ['greek'], kind: 'cafe' });
    await addVenue(ana, { name: 'Unpinned', lat: null, lon: null });
    await tastedDish(ana, await at('Tasted', 5), 'Soup', all(2));
    await at('Close', 100, { dietary: ['vegan'] });
    await addVenue(ana, { ...PORTO, name: 'Elsewhere' });
    const list = (query) =>
      allPages(ana, api.forYou, { query: { lat: LISBON.lat, lon: LISBON.lon, ...query } }, 2);

    expect((await list()).map((v) => [v.name, v.match.percent, v.distanceMeters])).toEqual([
      ['Close', 100, 100],
      ['Edge', 100, 25_000],
      ['Unpinned', 100, null],
      ['Tasted', 86, 5],
      ['Other cuisine', 40, 10],
    ]);
    expect(names(await list({ tastedOnly: true }))).toEqual(['Tasted']);
    expect(names(await list({ kind: 'cafe' }))).toEqual(['Other cuisine']);
    expect(names(await list({ dietary: 'vegetarian,vegan' }))).toEqual(['Close']);
    expect(await list({ dietary: 'vegetarian,nut-free' })).toEqual([]);
    expect((await ana.send(api.forYou, { query: { dietary: 'keto' } })).status).toBe(422);
  });

  test('uses the home city without a position, and is empty without either', async () => {
    const ana = await community.diner();
    const { place } = newTown();
    const { cityId, name } = await addVenue(ana, place);
    expect(await ana.call(api.forYou)).toEqual({ items: [], nextCursor: null });
    expect(await allPages(ana, api.forYou, { query: { cityId: 'nowhere' } })).toEqual([]);
    await ana.call(api.saveHomeCity, { body: { cityId } });
    expect(names(await allPages(ana, api.forYou))).toEqual([name]);
  });

  test('goes by distance for a diner without a taste', async () => {
    const ana = await community.diner({ taste: null });
    const { position, place } = newTown();
    const far = await addVenue(ana, { ...place, ...metersNorth(position, 900), name: 'Far' });
    await addVenue(ana, { ...place, name: 'Near' });
    const dish = await tastedDish(ana, far, 'Soup', all(2));

    expect(await allPages(ana, api.forYou, { query: position }, 1)).toMatchObject([
      { name: 'Near', match: { percent: null, estimate: true } },
      { name: 'Far', match: { percent: null, estimate: false } },
    ]);
    expect(await getVenue(ana, far)).toMatchObject({ match: { percent: null }, why: null });
    expect(await getDish(ana, dish)).toMatchObject({ match: { percent: null }, why: null });
  });

  test.each([{ lat: 1 }, { lat: 91, lon: 0 }, { cityId: LISBON.id, cursor: 'nonsense' }])(
    'refuses %o',
    async (query) => {
      const ana = await community.diner();
      expect((await ana.send(api.forYou, { query })).status).toBe(422);
    },
  );
});

test('the preview follows unsaved values, and looks further when nothing is in reach', async () => {
  const ana = await community.diner({ taste: null });
  const { position, place } = newTown();
  const venue = await addVenue(ana, place);
  await tastedDish(ana, venue, 'Custard', [0, 5, 0, 0, 5, 0]);
  await tastedDish(ana, venue, 'Som tam', [5, 1, 2, 5, 0, 3]);
  const preview = (values, scope) =>
    ana.call(api.previewTaste, { query: { ...fromValues(values), ...scope } });

  expect(await preview([5, 1, 2, 5, 0, 0], position)).toMatchObject({
    inReach: true,
    dish: { name: 'Som tam', match: { percent: 90 }, distanceMeters: 0 },
  });
  expect(await preview([0, 5, 0, 0, 5, 0], newTown().position)).toMatchObject({
    inReach: false,
    dish: { name: 'Custard', match: { percent: 100 }, distanceMeters: null },
  });
});

test('the preview prefers a place that lists the unsaved needs, and else names them', async () => {
  const ana = await community.diner({ taste: null });
  const { position, place } = newTown();
  const grill = await addVenue(ana, { ...place, name: 'Grill' });
  const garden = await addVenue(ana, { ...place, name: 'Garden', dietary: ['vegetarian'] });
  await tastedDish(ana, grill, 'Ribs', [3, 3, 3, 3, 3, 3]);
  await tastedDish(ana, garden, 'Dal', [3, 3, 3, 3, 3, 0]);
  const query = { ...fromValues([3, 3, 3, 3, 3, 3]), ...position };
  const preview = async (dietary) => {
    const { dish } = await ana.call(api.previewTaste, { query: { ...query, dietary } });
    return [dish.name, dish.fit.unconfirmed];
  };

  expect(await preview(undefined)).toEqual(['Ribs', []]);
  expect(await preview('vegetarian')).toEqual(['Dal', ['vegetarian']]);
  expect(await preview('halal')).toEqual(['Ribs', ['halal']]);
});

test('a server that starts later ranks as one that followed every change', async () => {
  const ana = await community.diner({ taste: [4, 1, 4, 2, 3, 4] });
  const { position, place } = newTown();
  await addVenue(ana, place);
  await tastedDish(ana, await addVenue(ana, place), 'Soup', all(2));
  const app = await buildApp({ ...community.services, venueListeners: new Set() });
  const body = { email: ana.email, password: PASSWORD };
  const later = localClient(app, (await community.stranger.call(api.signIn, { body })).token);

  const ranked = await allPages(later, api.forYou, { query: position }).finally(() => app.close());
  expect(ranked).toHaveLength(2);
  expect(ranked).toEqual(await allPages(ana, api.forYou, { query: position }));
});

test('changes are forgotten after a day', async () => {
  await addVenue(await community.diner(), newTown().place);
  await community.runJob('prune-venue-changes');
  expect(await community.db.$count(venueChanges)).toBeGreaterThan(0);
  community.setTime(Date.now() + 25 * 3_600_000);
  await community.runJob('prune-venue-changes');
  community.setTime(null);
  expect(await community.db.$count(venueChanges)).toBe(0);
});

test.runIf(postgresUrl)('a second server follows changes that commit out of order', async () => {
  const ana = await community.diner();
  const { position, place } = newTown();
  const slow = await addVenue(ana, { ...place, name: 'Slow' });
  const services = await openServices(community.services.settings);
  const app = await buildApp(services);
  try {
    const body = { email: ana.email, password: PASSWORD };
    const there = localClient(app, (await community.stranger.call(api.signIn, { body })).token);
    const seen = async () =>
      (await allPages(there, api.forYou, { query: position })).map((v) => [
        v.name,
        v.match.percent,
      ]);

    await transact(community.services, async ({ db }) => {
      await db
        .update(venues)
        .set({ cuisines: ['greek'] })
        .where(eq(venues.id, slow.id));
      const quick = await addVenue(ana, { ...place, name: 'Quick' });
      const dish = await addDish(ana, quick);
      expect((await getDish(there, dish)).venue.match.percent).toBe(100);
      await expect.poll(seen, { timeout: 10_000 }).toHaveLength(2);
    });
    await expect.poll(seen, { timeout: 10_000 }).toEqual([
      ['Quick', 100],
      ['Slow', 40],
    ]);
  } finally {
    await app.close();
    await services.close();
  }
});
