import { api } from '@food/core';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { cities, venues } from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO, venueBody } from './support/places';

const community = sharedCommunity();
const NO_PIN = { lat: null, lon: null };
let ana;
let ben;
beforeAll(async () => {
  [ana, ben] = [await community.diner(), await community.diner()];
});

const tryAdding = (diner, given) => diner.send(api.createVenue, { body: venueBody(given) });
const hide = ({ id }) =>
  community.db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, id));

describe('adding a venue', () => {
  test("answers with the diner's match, and vegan also means vegetarian", async () => {
    const venue = await addVenue(ana, { name: '  Casa   Verde ', dietary: ['vegan'] });
    expect(venue).toMatchObject({
      name: 'Casa Verde',
      city: 'Lisbon',
      cityId: LISBON.id,
      country: 'PT',
      dietary: ['vegetarian', 'vegan'],
      match: { percent: 100, estimate: true },
      locationUnverified: false,
    });
  });

  test('the same folded name is already listed at 150 m, and not at 151 m', async () => {
    const first = await addVenue(ana, { name: "Ben's Café" });
    const near = await tryAdding(ben, { name: 'BENS  cafe', ...metersNorth(LISBON, 150) });
    expect(near).toMatchObject({
      status: 409,
      body: { error: { code: 'already_listed', venueId: first.id } },
    });
    expect((await tryAdding(ben, { name: 'Bens Cafe', ...metersNorth(LISBON, 151) })).status).toBe(
      200,
    );
  });

  test('a branch is added once the diner says that it is a different place', async () => {
    const first = await addVenue(ana, { name: 'Chain' });
    const branch = await addVenue(ben, {
      name: 'Chain',
      differentPlace: true,
      ...metersNorth(LISBON, 90),
    });
    expect(branch.id).not.toBe(first.id);
    const third = await tryAdding(ben, { name: 'Chain', ...metersNorth(LISBON, 80) });
    expect(third.body.error.venueId).toBe(branch.id);
  });

  test('without a pin on either side, the same name in the same city is already listed', async () => {
    const unpinned = await addVenue(ana, { name: 'Tasca', ...NO_PIN });
    expect(unpinned).toMatchObject({ lat: null, locationUnverified: true });
    for (const given of [{ ...NO_PIN, city: 'LISBOA' }, metersNorth(LISBON, 2000)]) {
      expect((await tryAdding(ben, { name: 'tasca', ...given })).body.error.venueId).toBe(
        unpinned.id,
      );
    }
    expect((await tryAdding(ben, { name: 'Tasca', ...NO_PIN, city: 'Porto' })).status).toBe(200);
  });

  test('of several diners who add it at once, one succeeds and the rest are linked to it', async () => {
    const diners = [ana, ben, await community.diner(), await community.diner()];
    const answers = await Promise.all(diners.map((diner) => tryAdding(diner, { name: 'Race' })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(new Set(answers.map(({ body }) => body.id ?? body.error.venueId)).size).toBe(1);
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ name: 'a'.repeat(101) }, 'name'],
    [{ lon: undefined }, 'lat'],
    [{ lon: null }, 'lat'],
    [{ lat: 91 }, 'lat'],
    [{ country: 'ZZ' }, 'country'],
    [{ city: '' }, 'city'],
    [{ cuisines: ['martian'] }, 'cuisines'],
  ])('%j is refused, naming the field', async (given, field) => {
    const { status, body } = await tryAdding(ana, given);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });
});

describe("a venue's city", () => {
  test.each([
    ['another spelling', { ...NO_PIN, city: ' lisboa ', country: 'portugal' }, 'Lisbon'],
    [
      'a country in its own language',
      { ...NO_PIN, city: 'München', country: 'Deutschland' },
      'Munich',
    ],
    ['a neighbourhood', { ...NO_PIN, city: 'Brooklyn', country: 'us' }, 'New York City'],
    ['a typo beside a pin', { city: 'Lisbonn' }, 'Lisbon'],
    ['a pin that is elsewhere', { lat: PORTO.lat, lon: PORTO.lon, city: 'Lisbon' }, 'Porto'],
    [
      'a town beside a larger one',
      { lat: 42.373, lon: -71.11, city: 'Cambridge', country: 'US' },
      'Cambridge',
    ],
  ])('from %s', async (_, given, city) => {
    expect((await addVenue(ana, given)).city).toBe(city);
  });

  test('a state tells namesakes apart, and the city has its time zone', async () => {
    const { cityId } = await addVenue(ana, { ...NO_PIN, city: 'Portland, ME', country: 'US' });
    const [city] = await community.db.select().from(cities).where(eq(cities.id, cityId));
    expect(city).toMatchObject({ name: 'Portland', region: 'ME', timeZone: 'America/New_York' });
  });

  test('a town that the gazetteer lacks becomes one city, which can be found and chosen', async () => {
    const first = await addVenue(ana, { ...NO_PIN, city: 'Aldeia Inventada' });
    const second = await addVenue(ben, { ...NO_PIN, city: 'aldeia  inventada' });
    expect(second.cityId).toBe(first.cityId);
    const { items } = await ana.call(api.listCities, { query: { q: 'aldeia inv' } });
    expect(items).toMatchObject([{ id: first.cityId, lat: null, venueCount: 2 }]);
    const me = await ana.call(api.saveHomeCity, { body: { cityId: first.cityId } });
    expect(me.homeCity.name).toBe('Aldeia Inventada');
  });
});

describe('a city that a diner typed', () => {
  test.each(['Portto', 'prto', 'Potro, Portugal'])(
    '%s without a pin is asked about',
    async (city) => {
      const { status, body } = await tryAdding(ana, { ...NO_PIN, city });
      expect([status, body.error.fields.city]).toEqual([
        422,
        expect.stringMatching(/^Did you mean Porto\?/),
      ]);
    },
  );

  test("is in nobody else's picker", async () => {
    const { cityId } = await addVenue(ana, { ...NO_PIN, city: 'BUY PILLS' });
    const offers = async (diner, q) =>
      (await allPages(diner, api.listCities, { query: { q } })).some(({ id }) => id === cityId);
    expect([await offers(ana), await offers(ben), await offers(ben, 'buy')]).toEqual([
      true,
      false,
      false,
    ]);
    expect(await offers(ben, 'buy pills')).toBe(true);
  });
});

describe('cities', () => {
  test('one that is found by another name, or by a district, says so', async () => {
    const { items } = await ana.call(api.listCities, { query: { q: 'porto' } });
    const named = (name) => items.find((city) => city.name === name);
    expect(named('Naples').district).toBe('Porto');
    expect(named('Bordeaux').otherName).toMatch(/^porto$/i);
    for (const { name, otherName, district } of items) {
      expect(/^p[oô]rt[oó]/i.test(name)).toBe(!otherName && !district);
    }
  });

  test('without a query, those that have venues come once each, fullest first', async () => {
    const listed = await allPages(ana, api.listCities, {}, 2);
    expect(listed[0]).toMatchObject({ id: LISBON.id, name: 'Lisbon', country: 'PT' });
    expect(listed.map(({ id }) => id).sort()).toEqual(
      (await community.db.selectDistinct({ id: venues.cityId }).from(venues))
        .map(({ id }) => id)
        .sort(),
    );
    await addVenue(ana);
    const [lisbon] = await allPages(ana, api.listCities);
    expect(lisbon.venueCount).toBe(listed[0].venueCount + 1);
  });

  test.each([
    ['helsin', 'Helsinki'],
    ['LODZ', 'Łódź'],
    ['東京', 'Tokyo'],
    ['Москва', 'Moscow'],
    ['new york', 'New York City'],
    ['Kallio', 'Helsinki'],
  ])('%s finds %s first', async (q, name) => {
    expect((await ana.call(api.listCities, { query: { q } })).items[0].name).toBe(name);
  });

  test('a home city is chosen from the gazetteer and can be cleared; an unknown one is refused', async () => {
    const save = (cityId) => ben.send(api.saveHomeCity, { body: { cityId } });
    expect((await save('658225')).body.homeCity).toEqual({ id: '658225', name: 'Helsinki' });
    expect((await save('999999999')).status).toBe(422);
    expect((await save(null)).body.homeCity).toBeNull();
  });
});

describe('adding a dish', () => {
  test('a name that is there after folding gives the same dish, also at the same moment', async () => {
    const venue = await addVenue(ana);
    const [first, second] = await Promise.all([
      addDish(ana, venue, 'Phở Bò'),
      addDish(ben, venue, ' pho  BO'),
    ]);
    expect(second.id).toBe(first.id);
    expect(first.match).toEqual({ percent: null, estimate: false });
    expect((await addDish(ana, await addVenue(ana), 'Phở Bò')).id).not.toBe(first.id);
  });

  test('a hidden venue takes none', async () => {
    const venue = await addVenue(ana);
    await hide(venue);
    const answer = await ana.send(api.addDish, {
      params: { id: venue.id },
      body: { name: 'Soup' },
    });
    expect(answer.status).toBe(404);
  });
});
