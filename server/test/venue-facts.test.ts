import {
  api,
  artPath,
  clockTime,
  CUISINES,
  dialable,
  hoursOfWeek,
  VENUE_KINDS,
  webAddress,
} from '@food/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { comingWeek, openFacts, openState } from '../src/domain/hours';
import { dishes, venues } from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { addModerator } from './support/moderation';
import { addDish, addVenue, LISBON, metersNorth, PORTO, venueBody } from './support/places';
import { addPost, fetchMedia, upload } from './support/posts';
import { about, recommend } from './support/profiles';
import { rate, review } from './support/reviews';
import { makeOwner } from './support/vote-changes';

const community = sharedCommunity();
let diner, other, owner, moderator;
beforeAll(async () => {
  [diner, other, owner] = [
    await community.diner(),
    await community.diner(),
    await community.diner(),
  ];
  moderator = await addModerator(community);
});
afterEach(() => community.setTime(null));

const send = (who, route, { id }, body) => who.send(route, { params: { id }, body });
const call = (who, route, { id }, body) => who.call(route, { params: { id }, body });
const statusOf = async (...request) => (await send(...request)).status;
const shown = (venue, to = diner) => call(to, api.getVenue, venue);
const store = (venue, columns) =>
  community.db.update(venues).set(columns).where(eq(venues.id, venue.id));
const later = (hours) => community.setTime(Date.now() + hours * 3_600_000);

async function ownedBy(person, given) {
  const venue = await addVenue(diner, given);
  await makeOwner(community, person, venue);
  return venue;
}

describe('hours', () => {
  const lisbon = (hours) => ({
    hours,
    timeZone: 'Europe/Lisbon',
    country: 'PT',
    closedDown: false,
  });

  test.each([
    ['Mo-Fr 12:00-15:00', 'Europe/Lisbon', 'PT', '2027-01-15T14:59Z', 'open'],
    ['Mo-Fr 12:00-15:00', 'Europe/Lisbon', 'PT', '2027-01-15T15:00Z', 'closed'],
    ['Mo-Fr 12:00-15:00', 'Europe/Lisbon', 'PT', '2027-07-16T14:30Z', 'closed'],
    ['Sa 07:00-09:00', 'Asia/Tokyo', 'JP', '2027-01-15T22:30Z', 'open'],
    ['Fr 20:00-03:00', 'America/New_York', 'US', '2027-01-16T07:30Z', 'open'],
    ['Mo-Th 18:00-01:00; Fr-Sa 18:00-02:00', 'Europe/Lisbon', 'PT', '2027-01-15T00:30Z', 'open'],
    ['We 18:00-02:00; Th off', 'Europe/Lisbon', 'PT', '2027-01-14T01:30Z', 'open'],
    ['We 18:00-24:00; Th off', 'Europe/Lisbon', 'PT', '2027-01-14T00:30Z', 'closed'],
    ['Mo-Su 10:00-22:00; PH off', 'Europe/Lisbon', 'PT', '2027-06-10T12:00Z', 'closed'],
    ['Mo-Su 10:00-22:00; PH off', 'Europe/Helsinki', 'FI', '2027-06-10T12:00Z', 'open'],
    // The night when New York's clocks skip from 02:00 to 03:00.
    ['Sa 20:00-03:30', 'America/New_York', 'US', '2027-03-14T07:15Z', 'open'],
    ['Sa 20:00-03:30', 'America/New_York', 'US', '2027-03-14T07:45Z', 'closed'],
    // The night when Lisbon's go back from 02:00 to 01:00.
    ['Sa 20:00-02:00', 'Europe/Lisbon', 'PT', '2027-10-31T01:30Z', 'open'],
    ['Sa 20:00-02:00', 'Europe/Lisbon', 'PT', '2027-10-31T02:00Z', 'closed'],
    ['18:00-02:00; Mo off', 'Europe/Lisbon', 'PT', '2027-01-11T01:00Z', 'open'],
    ['18:00-02:00; Mo off', 'Europe/Lisbon', 'PT', '2027-01-12T01:00Z', 'closed'],
    ['18:00-02:00; We off', 'Europe/Lisbon', 'PT', '2027-01-14T01:00Z', 'closed'],
    ['Mo-Su 18:00-02:00; Su 18:00-24:00', 'Europe/Lisbon', 'PT', '2027-01-11T01:00Z', 'closed'],
    ['Mo-Su 18:00-02:00; Su 18:00-01:00', 'Europe/Lisbon', 'PT', '2027-01-11T00:30Z', 'open'],
    ['Mo-Su 18:00-02:00; Su 18:00-01:00', 'Europe/Lisbon', 'PT', '2027-01-11T01:30Z', 'closed'],
    ['Mo-Su 18:00-02:00; Sa 18:00-04:00', 'Europe/Lisbon', 'PT', '2027-01-17T03:00Z', 'open'],
    ['Tu 00:00-02:00', 'Europe/Lisbon', 'PT', '2027-01-12T01:00Z', 'open'],
    // The night before a holiday runs on, and the holiday's own night is off.
    ['Mo-Su 18:00-02:00; PH off', 'Europe/Lisbon', 'PT', '2027-06-10T00:30Z', 'open'],
    ['Mo-Su 18:00-02:00; PH off', 'Europe/Lisbon', 'PT', '2027-06-11T00:30Z', 'closed'],
    ['Mo-Fr 09:00-17:00; PH 12:00-14:00', 'America/New_York', 'US', '2027-11-25T15:00Z', 'closed'],
    ['Mo-Fr 09:00-17:00; PH 12:00-14:00', 'America/New_York', 'US', '2027-11-25T18:00Z', 'open'],
    ['Su 22:00-04:00', 'Pacific/Auckland', 'NZ', '2027-01-17T14:00Z', 'open'],
    ['10:00-22:00; Dec 25 off', 'Asia/Kolkata', 'IN', '2027-12-25T05:00Z', 'closed'],
    ['18:00+', 'Europe/Lisbon', 'PT', '2027-01-15T20:00Z', 'unknown'],
    ['sunrise-sunset', 'Europe/Lisbon', 'PT', '2027-01-15T12:00Z', 'unknown'],
    ['when we feel like it', 'Europe/Lisbon', 'PT', '2027-01-15T12:00Z', 'unknown'],
    [null, 'Europe/Lisbon', 'PT', '2027-01-15T12:00Z', 'unknown'],
  ])('%s in %s (%s) at %s is %s', (hours, timeZone, country, at, state) => {
    onTestFinished(() => void vi.unstubAllEnvs());
    for (const [index, zone] of ['UTC', 'America/Los_Angeles', 'Pacific/Chatham'].entries()) {
      vi.stubEnv('TZ', zone);
      // A text is read only once, so each of the server's zones gets its own.
      const text = hours && hours + ' '.repeat(index);
      expect(openState({ hours: text, timeZone, country }, new Date(at)), zone).toBe(state);
    }
  });

  test("an hour that the server's own clocks skip still exists at the venue", () => {
    const zone = process.env.TZ;
    process.env.TZ = 'America/New_York';
    const states = ['02:15', '02:45'].map((time) =>
      openState(lisbon('Sa 20:00-02:30; PH off'), new Date(`2027-03-14T${time}Z`)),
    );
    expect(process.env.TZ).toBe('America/New_York');
    if (zone === undefined) delete process.env.TZ;
    else process.env.TZ = zone;
    expect(states).toEqual(['open', 'closed']);
  });

  test('the next change is an instant across a clock change, and there is none for 24/7', () => {
    const now = new Date('2027-03-27T22:00Z');
    expect(openFacts(lisbon('Su 09:00-12:00'), now).openChange).toEqual({
      at: '2027-03-28T08:00:00.000Z',
      time: '09:00',
      weekday: 6,
      inDays: 1,
    });
    expect(openFacts(lisbon('24/7'), now)).toEqual({ open: 'open', openChange: null });
  });

  test('any week from the form comes back as it was entered, and is open in its shifts alone', () => {
    const SHIFTS = [
      [],
      [[9, 17]],
      [
        [12, 15],
        [19, 23],
      ],
      [[18, 26]],
      [[10, 24]],
    ];
    const time = (hour) => clockTime(String(hour % 24));
    const monday = Date.parse('2027-01-11T00:00Z');
    const days = fc.array(fc.constantFrom(...SHIFTS), { minLength: 7, maxLength: 7 });
    const check = (week, hour) => {
      const entered = week.map((day) =>
        day.map(([from, to]) => ({ from: time(from), to: time(to) })),
      );
      const venue = lisbon(hoursOfWeek(entered));
      fc.pre(venue.hours !== null);
      expect(comingWeek(venue, new Date(monday)).map(({ shifts }) => shifts)).toMatchObject(
        entered,
      );
      const open = week.some((day, index) =>
        day.some(([from, to]) => (hour - index * 24 - from + 168) % 168 < to - from),
      );
      expect(openState(venue, new Date(monday + hour * 3_600_000))).toBe(open ? 'open' : 'closed');
    };
    fc.assert(fc.property(days, fc.nat(167), check), { seed: 1, numRuns: 60 });
  });

  test('times, phone numbers and websites are read as people type them', () => {
    expect(
      ['9', ' 930', '21.30', '9h30', '9:30 PM', '12am', '24:00', '２１：００', '25', '9:75'].map(
        clockTime,
      ),
    ).toEqual(['09:00', '09:30', '21:30', '09:30', '21:30', '00:00', '00:00', '21:00', null, null]);
    expect(['+44 (0)20 7946-0000', '(212) 555.0100', 'ask'].map(dialable)).toEqual([
      '+442079460000',
      '2125550100',
      null,
    ]);
    expect(
      [
        ' example.com/menu',
        'HTTP://example.com',
        'javascript:alert(1)',
        'ftp://example.com',
        'a@example.com',
        'two words',
      ].map(webAddress),
    ).toEqual(['https://example.com/menu', 'http://example.com', null, null, null, null]);
  });
});

describe("an owner's facts", () => {
  test('show on the page and on cards, with their source', async () => {
    const venue = await ownedBy(owner, { name: 'Relogio Certo' });
    community.setTime('2027-01-15T20:00Z');
    const facts = {
      hours: 'Mo-Sa 19:00-23:00',
      phone: '+351 210 000 000',
      priceBand: 2,
      wheelchair: 'yes',
      outdoorSeating: false,
    };
    await call(owner, api.editVenue, venue, { ...facts, website: 'example.com' });
    expect(await shown(venue)).toMatchObject({
      ...facts,
      website: 'https://example.com',
      factSources: { hours: 'owner', phone: 'owner', priceBand: 'owner' },
      mayEdit: false,
    });
    const { items } = await diner.call(api.search, { query: { q: 'relogio certo' } });
    expect(items).toMatchObject([{ open: 'open', openChange: { time: '23:00' }, priceBand: 2 }]);

    await call(moderator, api.editVenue, venue, { closedDown: true, phone: '' });
    expect(await shown(venue)).toMatchObject({
      closedDown: true,
      open: 'closed',
      openChange: null,
      phone: null,
    });
  });

  test.each([{ hours: 'often' }, { website: 'javascript:alert(1)' }, { phone: 'call us' }])(
    '%j is refused',
    async (body) => {
      const refused = await send(owner, api.editVenue, await ownedBy(owner), body);
      expect(Object.keys(refused.body.error.fields)).toEqual(Object.keys(body));
    },
  );

  test('another city is not saved over a pin that stays behind', async () => {
    const venue = await ownedBy(owner);
    const moved = { address: 'Rua das Flores 1', city: 'Porto', country: 'PT' };
    for (const pin of [{}, { lat: LISBON.lat, lon: LISBON.lon }]) {
      const { body } = await send(owner, api.editVenue, venue, { ...moved, ...pin });
      expect(body.error.fields.city).toMatch(/pin is not in Porto/);
    }
    expect(await call(owner, api.editVenue, venue, { city: 'Lisboa' })).toMatchObject({
      city: 'Lisbon',
    });
    const saved = await call(owner, api.editVenue, venue, { ...moved, lat: null, lon: null });
    expect(saved).toMatchObject({ cityId: PORTO.id, address: moved.address, lat: null });
  });

  test("a suspended owner's photos outlast a moderator's edit", async () => {
    const away = await community.diner();
    const venue = await ownedBy(away);
    const [theirs, added] = [await upload(community, away), await upload(community, moderator)];
    await call(away, api.editVenue, venue, { photoPaths: [theirs] });
    await moderator.call(api.suspend, about(away));
    expect(
      (await call(moderator, api.editVenue, venue, { photoPaths: [added] })).photoPaths,
    ).toEqual([added]);
    await moderator.call(api.reinstate, about(away));
    expect((await shown(venue)).photoPaths).toEqual([theirs, added]);
    expect((await fetchMedia(community, theirs)).statusCode).toBe(200);
  });
});

describe("diners' facts", () => {
  test('a creator corrects for a week or until someone else uses it, but gives no phone number', async () => {
    const [used, left] = [await addVenue(diner), await addVenue(diner)];
    await rate(diner, used, 4);
    expect((await shown(used)).mayEdit).toBe(true);
    expect(await statusOf(diner, api.editVenue, used, { name: 'Spelt Right' })).toBe(200);
    expect(await statusOf(diner, api.editVenue, used, { phone: '210000000' })).toBe(403);
    expect(await statusOf(other, api.editVenue, used, { name: 'Mine' })).toBe(403);
    await rate(other, used, 4);
    expect(await statusOf(diner, api.editVenue, used, { name: 'Late' })).toBe(403);
    later(7 * 24 + 1);
    expect((await shown(left)).mayEdit).toBe(false);
  });

  test('a guess gives way to a diner, and returns when that diner is suspended', async () => {
    const venue = await addVenue(diner, { lat: null, lon: null });
    await store(venue, { cuisines: ['italian'], cuisineGuess: ['italian'], cuisinesGuessed: true });
    const filler = await community.diner();
    const given = { cuisines: ['greek'], hours: '24/7', ...metersNorth(LISBON, 10) };
    await call(filler, api.fillVenueGaps, venue, given);
    expect(await shown(venue)).toMatchObject({
      ...given,
      cuisinesGuessed: false,
      factSources: { cuisines: 'diner', hours: 'diner', pin: 'diner' },
    });
    expect(await statusOf(other, api.fillVenueGaps, venue, { hours: 'Mo 10:00-11:00' })).toBe(409);
    await call(moderator, api.editVenue, venue, { hours: 'Mo 10:00-12:00' });
    await moderator.call(api.suspend, about(filler));
    expect(await shown(venue)).toMatchObject({
      cuisines: ['italian'],
      cuisinesGuessed: true,
      lat: null,
      hours: 'Mo 10:00-12:00',
    });
  });

  test('thirty can be filled in a day', async () => {
    const filler = await community.diner();
    const fill = async () =>
      statusOf(
        filler,
        api.fillVenueGaps,
        await addVenue(diner, { cuisines: [], lat: null, lon: null }),
        {
          cuisines: ['thai'],
          hours: '24/7',
          ...metersNorth(LISBON, 10),
        },
      );
    for (let count = 0; count < 10; count++) expect(await fill()).toBe(200);
    expect(await fill()).toBe(429);
    later(25);
    expect(await fill()).toBe(200);
  });

  test('the price is the median of diners in good standing, unless the owner states one', async () => {
    const venue = await ownedBy(owner);
    const third = await community.diner();
    for (const [who, priceBand] of [
      [diner, 1],
      [other, 4],
      [third, 3],
    ])
      await call(who, api.givePrice, venue, { priceBand });
    expect(await shown(venue)).toMatchObject({
      priceBand: 3,
      myPriceBand: 1,
      factSources: { priceBand: 'diner' },
    });
    await call(owner, api.editVenue, venue, { priceBand: 2 });
    expect(await call(other, api.givePrice, venue, { priceBand: 3 })).toEqual({ priceBand: 2 });
    expect((await call(owner, api.editVenue, venue, { priceBand: null })).priceBand).toBe(3);
    await moderator.call(api.suspend, about(third));
    expect((await shown(venue)).priceBand).toBe(1);
    expect(await call(diner, api.withdrawPrice, venue)).toEqual({ priceBand: 3 });
  });

  test('a suggestion changes nothing until a moderator approves, which settles its repeats', async () => {
    const venue = await addVenue(diner);
    const queue = async () =>
      (await allPages(moderator, api.openSuggestions, {}, 2)).filter(
        (item) => item.venue.id === venue.id,
      );
    const closure = await call(diner, api.suggestChange, venue, { closedDown: true });
    expect(await call(diner, api.suggestChange, venue, { closedDown: true })).toEqual(closure);
    await call(other, api.suggestChange, venue, { closedDown: true });
    const phone = await call(other, api.suggestChange, venue, {
      phone: '210 000 000',
      note: 'On the door',
    });
    expect(await statusOf(other, api.suggestChange, venue, { note: ' ' })).toBe(422);
    expect(await queue()).toHaveLength(3);
    expect((await shown(venue)).closedDown).toBe(false);

    await call(moderator, api.decideSuggestion, closure, { decision: 'approve' });
    expect(await queue()).toMatchObject([
      { changes: { phone: '210 000 000' }, note: 'On the door' },
    ]);
    await call(moderator, api.decideSuggestion, phone, { decision: 'reject' });
    expect(await statusOf(moderator, api.decideSuggestion, phone, { decision: 'approve' })).toBe(
      409,
    );
    expect(await shown(venue)).toMatchObject({ closedDown: true, phone: null });
    const own = await call(moderator, api.suggestChange, venue, { name: 'Mine' });
    expect(await statusOf(moderator, api.decideSuggestion, own, { decision: 'approve' })).toBe(403);
  });
});

describe('dishes', () => {
  test('adding a name again changes nothing and says so', async () => {
    const venue = await ownedBy(owner);
    const first = await addDish(diner, venue, 'Pad Thai');
    expect(first.added).toBe(true);
    expect(await addDish(owner, venue, 'PAD-THAI!')).toEqual({ ...first, added: false });
  });

  test('a diner adds 20 a day at a place and 100 in all; the owner up to 500', async () => {
    const busy = await community.diner();
    const [first, second, third] = [
      await ownedBy(owner),
      await addVenue(diner),
      await addVenue(diner),
    ];
    const stock = (venue, length, createdBy) =>
      community.db.insert(dishes).values(
        Array.from({ length }, () => crypto.randomUUID()).map((name) => ({
          venueId: venue.id,
          name,
          nameKey: name,
          createdBy,
          createdAt: new Date(),
        })),
      );
    const add = (who, venue, name) => statusOf(who, api.addDish, venue, { name });
    await stock(first, 19, busy.id);
    expect([
      await add(busy, first, 'A'),
      await add(busy, first, 'B'),
      await add(busy, first, 'a'),
    ]).toEqual([200, 429, 200]);
    await stock(second, 79, busy.id);
    expect([await add(busy, third, 'A'), await add(busy, third, 'B')]).toEqual([200, 429]);
    await stock(first, 479, owner.id);
    expect([await add(owner, first, 'C'), await add(owner, first, 'D')]).toEqual([200, 409]);
    later(25);
    expect(await add(busy, third, 'B')).toBe(200);
  });

  test('a creator removes a dish until someone else uses it', async () => {
    const venue = await addVenue(diner);
    const [own, used] = [await addDish(other, venue, 'Typo'), await addDish(other, venue, 'Soup')];
    await rate(other, own, 3);
    await rate(diner, used, 3);
    const removable = async (dish) => (await call(other, api.getDish, dish)).mayRemove;
    expect([await removable(own), await removable(used)]).toEqual([true, false]);
    expect(await statusOf(diner, api.deleteDish, own)).toBe(403);
    expect(await statusOf(other, api.deleteDish, used)).toBe(403);
    expect(await statusOf(other, api.deleteDish, own)).toBe(200);
  });

  test('the owner clears what diners added, but nothing with a visible vote', async () => {
    const venue = await ownedBy(owner);
    const troll = await community.diner();
    await addDish(owner, venue, 'House dish');
    await addDish(troll, venue, 'Rude 1');
    const rated = await addDish(troll, venue, 'Rude 2');
    await rate(troll, rated, 1);
    await rate(diner, await addDish(diner, venue, 'Stew'), 5);
    expect(await call(owner, api.clearAddedDishes, venue)).toEqual({ removed: 1 });
    expect(await statusOf(owner, api.deleteDish, rated)).toBe(409);
    await moderator.call(api.suspend, about(troll));
    await call(owner, api.clearAddedDishes, venue);
    expect((await shown(venue)).dishes.map(({ name }) => name).sort()).toEqual([
      'House dish',
      'Stew',
    ]);
  });
});

describe('twins', () => {
  const refusalOf = async (given) =>
    (await diner.send(api.createVenue, { body: venueBody(given) })).body.error;

  test('the same words in another order are already listed, with the name and address', async () => {
    const { id } = await addVenue(diner, { name: 'Café Majestoso' });
    expect(await refusalOf({ name: 'majestoso cafe' })).toMatchObject({
      venueId: id,
      message: 'Café Majestoso (Rua Augusta 1, Lisbon) is already listed.',
    });
    const downTheStreet = { name: 'Café Majestoso', ...metersNorth(LISBON, 630) };
    expect(await refusalOf({ ...downTheStreet, pinRough: true })).toMatchObject({ venueId: id });
    expect(await refusalOf(downTheStreet)).toBeUndefined();
  });

  test('none can be added beside a hidden venue', async () => {
    await store(await addVenue(diner, { name: 'Escondido' }), { status: 'hidden' });
    expect((await refusalOf({ name: 'Escondido', differentPlace: true })).code).toBe(
      'listing_hidden',
    );
  });

  test('merging moves dishes, reviews, posts and recommendations, and counts each diner once', async () => {
    const [kept, twin] = [await addVenue(diner), await addVenue(diner, { name: 'Gemeo Perdido' })];
    const [soup, sameSoup] = [
      await addDish(diner, kept, 'Soup'),
      await addDish(diner, twin, 'SOUP'),
    ];
    await review(other, await addDish(diner, twin, 'Cake'), { stars: 3 });
    await review(diner, soup, { stars: 5, tags: [1, 1, 1, 1, 1, 1] });
    await review(diner, sameSoup, { stars: 1, tags: [5, 5, 5, 5, 5, 5] });
    await review(other, sameSoup, { stars: 4, tags: [3, 3, 3, 3, 3, 3] });
    await rate(other, kept, 5);
    await review(other, twin, { stars: 2 });
    await recommend(other, twin, 'Go');
    const post = await addPost(community, other, twin.id, { dishId: sameSoup.id });

    await call(moderator, api.mergeVenue, twin, { intoId: kept.id });
    const merged = await shown(twin, other);
    expect(merged).toMatchObject({
      id: kept.id,
      avgRating: 2,
      reviewCount: 4,
      myRecommendation: { note: 'Go' },
    });
    expect(merged.dishes).toMatchObject([
      { id: soup.id, avgRating: 4.5, tagCount: 2 },
      { name: 'Cake' },
    ]);
    expect(await call(other, api.getPost, post)).toMatchObject({
      venue: { id: kept.id },
      dish: { id: soup.id },
    });
    const found = await diner.call(api.search, { query: { q: 'cake', type: 'dish' } });
    expect(found.items).toMatchObject([{ venue: { id: kept.id } }]);
    expect((await refusalOf({ name: 'Gemeo Perdido' })).venueId).toBe(kept.id);
    expect(
      await statusOf(moderator, api.mergeVenue, await ownedBy(owner), { intoId: kept.id }),
    ).toBe(409);
  });
});

test('each cuisine and kind has a picture of its own', async () => {
  const names = [...CUISINES, ...VENUE_KINDS];
  const answers = await Promise.all(names.map((name) => community.app.inject(artPath(name))));
  expect(new Set(answers.map(({ headers }) => headers['content-type']))).toEqual(
    new Set(['image/webp']),
  );
  expect(new Set(answers.map(({ rawPayload }) => rawPayload.toString('hex'))).size).toBe(
    names.length,
  );
});
