import { api } from '@food/core';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { dishes, venues } from '../src/platform/db/schema';
import { sharedCommunity } from './support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO, venueBody } from './support/places';
import { fetchMedia, upload } from './support/posts';
import { rate, review } from './support/reviews';

const community = sharedCommunity();
let diner;
let owner;
let moderator;
beforeAll(async () => {
  [diner, owner, moderator] = [
    await community.diner(),
    await community.diner(),
    await community.diner(),
  ];
  await community.admin('grant-moderator', moderator.handle);
});

async function ownedVenue(given) {
  const venue = await addVenue(diner, given);
  await community.db.update(venues).set({ ownerId: owner.id }).where(eq(venues.id, venue.id));
  return venue;
}
const send = (who, route, { id }, body) => who.send(route, { params: { id }, body });
const rowOf = async (table, { id }) =>
  (await community.db.select().from(table).where(eq(table.id, id)))[0];
const photoStatus = async (path) => (await fetchMedia(community, path)).statusCode;

describe('editing a venue', () => {
  test('changes what is sent and nothing else, and the name is filed anew', async () => {
    const venue = await ownedVenue({ dietary: ['halal'] });
    const { body } = await send(owner, api.editVenue, venue, {
      name: 'Novo Nome',
      cuisines: ['greek'],
    });
    expect(body).toEqual({
      ...venue,
      name: 'Novo Nome',
      cuisines: ['greek'],
      match: { percent: 40, estimate: true },
    });
    const found = await diner.call(api.search, { query: { q: 'novo nome' } });
    expect(found.items.map(({ id }) => id)).toEqual([venue.id]);
    const again = await diner.send(api.createVenue, { body: venueBody({ name: 'novo nome' }) });
    expect(again.body.error.venueId).toBe(venue.id);
  });

  test("is for its owner and moderators, not its creator once others use it, or another venue's owner", async () => {
    const [owned, unclaimed] = [await ownedVenue(), await addVenue(diner)];
    await rate(moderator, unclaimed, 4);
    const status = async (who, venue) =>
      (await send(who, api.editVenue, venue, { kind: 'cafe' })).status;
    expect([
      await status(diner, owned),
      await status(diner, unclaimed),
      await status(owner, unclaimed),
    ]).toEqual([403, 403, 403]);
    expect([await status(owner, owned), await status(moderator, owned)]).toEqual([200, 200]);
  });

  test('only the owner confirms dietary flags', async () => {
    const venue = await ownedVenue();
    const sourceAfter = async (who, dietary) => {
      await send(who, api.editVenue, venue, { dietary });
      return (await rowOf(venues, venue)).dietarySource;
    };
    expect(await sourceAfter(owner, ['vegan', 'halal'])).toBe('owner');
    expect(await sourceAfter(moderator, ['vegan'])).toBe('owner');
    expect(await sourceAfter(moderator, ['vegan', 'nut-free'])).toBe('diner');
  });

  test('the city follows a moved pin, and stays when the pin is cleared', async () => {
    const venue = await ownedVenue();
    const moved = await send(owner, api.editVenue, venue, metersNorth(PORTO, 0));
    expect(moved.body.city).toBe('Porto');
    const cleared = await send(owner, api.editVenue, venue, { lat: null, lon: null });
    expect(cleared.body).toMatchObject({ city: 'Porto', locationUnverified: true });
  });

  test("a diner's photo can be kept or dropped, and nobody's upload can be borrowed", async () => {
    const [first, foreign, own] = [
      await upload(community, diner),
      await upload(community, diner),
      await upload(community, owner),
    ];
    const venue = await ownedVenue({ photoPaths: [first] });
    const setPhotos = (photoPaths) => send(owner, api.editVenue, venue, { photoPaths });
    expect((await setPhotos([foreign])).status).toBe(422);
    expect((await setPhotos([own, first])).body).toMatchObject({
      photoPath: own,
      photoPaths: [own, first],
    });
    await setPhotos([own]);
    expect([await photoStatus(own), await photoStatus(first)]).toEqual([200, 404]);
  });
});

describe('editing a dish', () => {
  test("a new name may respell its own, but not repeat another dish's", async () => {
    const venue = await ownedVenue();
    const [dish] = [await addDish(diner, venue, 'pho bo'), await addDish(diner, venue, 'Bún chả')];
    expect((await send(owner, api.editDish, dish, { name: 'Phở Bò' })).body.name).toBe('Phở Bò');
    expect(
      (await send(owner, api.editDish, dish, { name: 'BUN CHA' })).body.error.fields,
    ).toHaveProperty('name');
    expect((await send(diner, api.editDish, dish, { name: 'Mine' })).status).toBe(403);
    const stranger = await community.diner();
    expect((await send(stranger, api.deleteDish, dish)).status).toBe(403);
  });

  test('deleting an untried dish removes its photo too', async () => {
    const dish = await addDish(diner, await ownedVenue());
    const photoPath = await upload(community, owner);
    expect((await send(owner, api.editDish, dish, { photoPath })).body.photoPath).toBe(photoPath);
    expect((await send(owner, api.deleteDish, dish)).status).toBe(200);
    expect([await rowOf(dishes, dish), await photoStatus(photoPath)]).toEqual([undefined, 404]);
    expect((await send(owner, api.deleteDish, dish)).status).toBe(404);
  });

  test.each([
    ['rated', (taster, dish) => rate(taster, dish, 1)],
    ['reviewed', (taster, dish) => review(taster, dish, { tags: [1, 1, 1, 1, 1, 1] })],
  ])(
    'a %s dish is kept from its owner; a moderator removes it with its figures and points',
    async (_, judge) => {
      const venue = await ownedVenue();
      const dish = await addDish(diner, venue);
      const taster = await community.diner();
      await judge(taster, dish);
      expect((await send(owner, api.deleteDish, dish)).status).toBe(409);
      expect((await send(moderator, api.deleteDish, dish)).status).toBe(200);
      expect((await rowOf(venues, venue)).reviewCount).toBe(0);
      expect((await taster.call(api.getMe)).points).toBe(0);
    },
  );
});

describe('filling gaps', () => {
  const bare = { lat: null, lon: null, cuisines: [] };
  const fill = (who, venue, body) => send(who, api.fillVenueGaps, venue, body);

  test('of two diners at once, the first supplies the cuisine, which changes the match', async () => {
    const venue = await addVenue(diner, bare);
    const answers = await Promise.all(
      [diner, owner].map((who) => fill(who, venue, { cuisines: ['thai'] })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([
      venue.match.percent,
      answers.find(({ body }) => body.match).body.match.percent,
    ]).toEqual([40, 100]);
  });

  test('a pin is taken once, and only near the city', async () => {
    const venue = await addVenue(diner, bare);
    expect((await fill(diner, venue, metersNorth(PORTO, 0))).status).toBe(422);
    expect((await fill(diner, venue, metersNorth(LISBON, 10))).body.locationUnverified).toBe(false);
    expect((await fill(diner, venue, metersNorth(LISBON, 20))).status).toBe(409);
  });

  test('a claimed venue is left to its owner, and nothing is not a filling', async () => {
    expect((await fill(diner, await ownedVenue(bare), { cuisines: ['thai'] })).status).toBe(403);
    expect((await fill(diner, await addVenue(diner, bare), {})).status).toBe(422);
  });
});
