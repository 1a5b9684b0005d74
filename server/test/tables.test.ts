import { api, distanceMeters, fromValues, MAX_TABLE_SIZE } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { diningTables } from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { dishMatch, venueMatch } from './support/match-reference';
import { addModerator, block } from './support/moderation';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from './support/places';
import { about, follow } from './support/profiles';
import { tagDish } from './support/reviews';
import { askToJoin, atTable, GUEST, seatOf, tableOf, voteAt } from './support/tables';

const community = sharedCommunity();
let moderator;
beforeAll(async () => {
  moderator = await addModerator(community);
});
afterEach(() => community.setTime(null));

const diners = (count, given?) =>
  Promise.all(Array.from({ length: count }, () => community.diner(given)));
const seen = (diner, table) => diner.call(api.getTable, atTable(table));
const statusOf = async (diner, route, input) => (await diner.send(route, input)).status;
const seatedAt = async (diner, table) => (await seen(diner, table)).people.map(({ id }) => id);
const newsOf = async (diner) =>
  (await diner.call(api.notifications)).items
    .filter(({ type }) => type === 'table')
    .map(({ detail }) => detail);

describe('the order', () => {
  const CUISINES = ['thai', 'italian', 'indian'];
  const NEEDS = ['vegetarian', 'nut-free'];
  /** The needs that each dish conflicts with. */
  const MENU = { 'Garlic prawns': ['vegetarian'], 'Peanut salad': ['nut-free'], 'Plain rice': [] };
  const HERE = { lat: PORTO.lat, lon: PORTO.lon };
  const values = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
  const taste = fc.record({
    values,
    cuisines: fc.subarray(CUISINES, { minLength: 1 }),
    dietary: fc.oneof(fc.constant([]), fc.subarray(NEEDS)),
  });
  const bodyOf = ({ values: six, ...rest }) => ({ ...fromValues(six), ...rest });
  const world = [];

  beforeAll(async () => {
    const place = fc.record({
      cuisines: fc.subarray(CUISINES, { maxLength: 2 }),
      dietary: fc.subarray(NEEDS),
      north: fc.constantFrom(null, 0, 0, 400, 900),
      names: fc.subarray(Object.keys(MENU)),
      tags: fc.array(fc.tuple(values, values, values), { minLength: 3, maxLength: 3 }),
    });
    for (const { north, names, tags, ...facts } of fc.sample(place, { seed: 21, numRuns: 18 })) {
      const pin = north === null ? null : metersNorth(HERE, north);
      const where = { city: PORTO.city, ...(pin ?? { lat: null, lon: null }) };
      const venue = await addVenue(moderator, { ...facts, ...where });
      const dishes = [];
      for (const [at, name] of names.entries()) {
        await tagDish(community, await addDish(moderator, venue, name), tags[at]);
        dishes.push({ name, tags: tags[at] });
      }
      world.push({ ...facts, id: venue.id, dishes, meters: pin && distanceMeters(HERE, pin) });
    }
  });

  function bestSuited({ values: six, dietary }, { dishes }) {
    const suited = dishes.filter(({ name }) => !MENU[name].some((need) => dietary.includes(need)));
    return suited.length > 0 ? Math.max(...suited.map(({ tags }) => dishMatch(six, tags))) : null;
  }

  function reference(tastes, { cuisine, dietary, withinMeters }) {
    const mean = ({ percents }) => percents.reduce((sum, each) => sum + each) / percents.length;
    const far = ({ meters }) => meters ?? Number.MAX_SAFE_INTEGER;
    const filteredBy = dietary ? [dietary] : [];
    return world
      .filter((venue) => !cuisine || venue.cuisines.includes(cuisine))
      .filter((venue) => !dietary || venue.dietary.includes(dietary))
      .filter((venue) => !withinMeters || far(venue) <= withinMeters)
      .map((venue) => {
        const percents = tastes.map((each) => venueMatch(each, venue).percent);
        const dishes = tastes.map((each) =>
          bestSuited({ ...each, dietary: [...each.dietary, ...filteredBy] }, venue),
        );
        return {
          id: venue.id,
          meters: venue.meters,
          lowest: Math.min(...percents),
          percents,
          dishes,
        };
      })
      .sort(
        (a, b) =>
          b.lowest - a.lowest || mean(b) - mean(a) || far(a) - far(b) || (a.id < b.id ? -1 : 1),
      );
  }

  test('equals a plain reference, with guests, needs and changes of taste', async () => {
    const people = await diners(3);
    const [host] = people;
    const sometimes = (value) => fc.oneof(fc.constant(undefined), fc.constant(undefined), value);
    const round = fc.record({
      ofDiners: fc.array(taste, { minLength: 1, maxLength: 3 }),
      ofGuests: fc.array(taste, { maxLength: 3 }),
      changes: fc.array(fc.tuple(fc.nat(), taste), { minLength: 1, maxLength: 2 }),
      limit: fc.constantFrom(2, 5, 20),
      query: fc.record({
        cuisine: sometimes(fc.constantFrom(...CUISINES)),
        dietary: sometimes(fc.constantFrom(...NEEDS)),
        withinMeters: sometimes(fc.constant(500)),
      }),
    });
    const check = async ({ ofDiners, ofGuests, changes, limit, query }) => {
      const table = await tableOf(host, people.slice(1, ofDiners.length), HERE);
      const setters = people
        .slice(0, ofDiners.length)
        .map((diner) => (body) => diner.call(api.saveTaste, { body }));
      while (setters.length < ofDiners.length + ofGuests.length) {
        const guest = await host.call(api.addGuest, atTable(table, GUEST));
        const params = { id: table.id, guestId: guest.id };
        setters.push((body) => host.call(api.changeGuest, { params, body: { ...GUEST, ...body } }));
      }
      const tastes = [...ofDiners, ...ofGuests];
      for (const [at, each] of tastes.entries()) await setters[at](bodyOf(each));
      for (const [who, changed] of [[0, tastes[0]], ...changes]) {
        tastes[who % tastes.length] = changed;
        await setters[who % tastes.length](bodyOf(changed));
        const viewer = people[who % ofDiners.length];
        const places = await allPages(viewer, api.tablePlaces, { ...atTable(table), query }, limit);
        const got = places.map(({ id, distanceMeters: meters, lowest, matches }) => ({
          id,
          meters,
          lowest,
          percents: matches.map(({ percent }) => percent),
          dishes: matches.map(({ dishForThem }) => dishForThem && dishForThem.match.percent),
        }));
        expect(got).toEqual(reference(tastes, query));
        const own = tastes[who % ofDiners.length].values;
        for (const { id, matches } of places) {
          const menu = world.find((venue) => venue.id === id).dishes;
          for (const dish of matches.flatMap((each) => each.dish ?? [])) {
            const { tags } = menu.find(({ name }) => name === dish.name);
            expect(dish.match.percent).toBe(dishMatch(own, tags));
          }
        }
      }
      await host.call(api.endTable, atTable(table));
    };
    await fc.assert(fc.asyncProperty(round, check), { seed: 21, numRuns: 20, endOnFailure: true });
  });

  test("a guest's other sliders start at 3, and their match is rough", async () => {
    const host = await community.diner({ taste: null });
    const table = await tableOf(host, [], { cityId: PORTO.id });
    await host.call(api.addGuest, atTable(table, { ...GUEST, spicy: 0, dietary: ['halal'] }));
    expect(await seen(host, table)).toMatchObject({
      needs: ['halal'],
      people: [{ taste: null }, { handle: null, taste: fromValues([0, 3, 3, 3, 3, 3]) }],
    });
    expect((await host.call(api.tablePlaces, atTable(table))).items[0]).toMatchObject({
      lowest: 50,
      matches: [
        { percent: null, rough: false },
        { name: GUEST.name, percent: 50, rough: true },
      ],
    });
  });

  test("says what is open at the table's time, and leaves out what has closed down", async () => {
    const host = await community.diner();
    const where = { lat: 41.55, lon: -8.42 };
    const facts = [{ hours: '24/7' }, { hours: '06:00-09:00' }, {}, { closedDown: true }];
    const ids = [];
    for (const fact of facts) {
      const { id } = await addVenue(host, { ...where, city: 'Braga' });
      await moderator.call(api.editVenue, { params: { id }, body: { ...fact, kind: 'cafe' } });
      ids.push(id);
    }
    const at = `${addDays(new Date(), 3).toISOString().slice(0, 10)}T20:00:00Z`;
    const table = await tableOf(host, [], { ...where, at });
    const states = async (query) =>
      (await host.call(api.tablePlaces, { ...atTable(table), query })).items.map(
        (it) => it.openThen,
      );
    expect(await states({})).toEqual(['open', 'closed', 'unknown']);
    expect(await states({ skipClosed: true })).toEqual(['open', 'unknown']);
    expect(await states({ openAt: at })).toEqual(['open']);
    expect(await statusOf(host, api.voteForPlace, voteAt(table, { id: ids[3] }))).toBe(409);
  });
});

describe('seats', () => {
  test('need both asking and admission, and show nothing before', async () => {
    const [host, friend, stranger] = await diners(3, { dietary: ['halal'] });
    const table = await tableOf(host);
    expect(await statusOf(host, api.giveSeat, seatOf(table, stranger))).toBe(403);
    await askToJoin(table, friend);
    expect(await askToJoin(table, friend)).toMatchObject({ mySeat: 'asked', size: 1 });
    expect(await statusOf(friend, api.giveSeat, seatOf(table, friend))).toBe(403);
    expect(await seen(friend, table)).toMatchObject({ people: [], needs: [], inviteCode: null });
    expect(await seen(host, table)).toMatchObject({ waiting: [{ person: { id: friend.id } }] });
    expect(await newsOf(host)).toEqual(['asked']);

    await host.call(api.giveSeat, seatOf(table, friend));
    expect(await seatedAt(friend, table)).toEqual([host.id, friend.id]);
    expect([await newsOf(host), await newsOf(friend)]).toEqual([[], ['admitted']]);
    await host.call(api.removeSeat, seatOf(table, friend));
    expect(await statusOf(friend, api.getTable, atTable(table))).toBe(404);
    expect(await newsOf(friend)).toEqual([]);
  });

  test('an invitation admits a follower, who must still accept', async () => {
    const [host, one, other] = await diners(3);
    const table = await tableOf(host);
    for (const follower of [one, other]) {
      await follow(follower, host);
      await host.call(api.giveSeat, seatOf(table, follower));
    }
    expect(await host.call(api.giveSeat, seatOf(table, one))).toEqual({ state: 'invited' });
    expect((await one.call(api.notifications)).items).toMatchObject([
      { detail: 'invited', tableId: table.id, text: 'Friday dinner', actor: { id: host.id } },
    ]);
    expect(await seatedAt(host, table)).toEqual([host.id]);
    await askToJoin(table, other);
    await one.call(api.giveSeat, seatOf(table, one));
    expect(await seatedAt(host, table)).toEqual([host.id, other.id, one.id]);
  });

  test('stop at twelve, also for requests at the same moment', async () => {
    const [host, ...late] = await diners(4);
    const table = await tableOf(host);
    for (let size = 1; size < MAX_TABLE_SIZE - 1; size += 1) {
      await host.call(api.addGuest, atTable(table, GUEST));
    }
    for (const diner of late) {
      await follow(diner, host);
      await host.call(api.giveSeat, seatOf(table, diner));
    }
    const statuses = late.map((diner) => statusOf(diner, api.giveSeat, seatOf(table, diner)));
    expect((await Promise.all(statuses)).sort()).toEqual([200, 409, 409]);
    expect(await statusOf(host, api.addGuest, atTable(table, GUEST))).toBe(409);
    expect((await seen(host, table)).size).toBe(MAX_TABLE_SIZE);
  });

  test('a renewed link is the only one', async () => {
    const [host, friend] = await diners(2);
    const table = await tableOf(host);
    const renewed = await host.call(api.renewTableCode, atTable(table));
    expect(await statusOf(friend, api.askToJoin, { body: table })).toBe(404);
    expect((await askToJoin(renewed, friend)).id).toBe(table.id);
  });

  test('a host who leaves hands the table on, without their guests', async () => {
    const [host, friend] = await diners(2);
    const table = await tableOf(host, [friend]);
    await host.call(api.addGuest, atTable(table, GUEST));
    await host.call(api.removeSeat, seatOf(table, host));
    expect(await seen(friend, table)).toMatchObject({ host: { id: friend.id }, size: 1 });
    expect(await newsOf(friend)).toEqual(['hosting']);
    await friend.call(api.removeSeat, seatOf(table, friend));
    expect(await community.db.$count(diningTables, eq(diningTables.id, table.id))).toBe(0);
  });

  test('a suspended diner and their votes are away, and a suspended host hides the table', async () => {
    const [host, friend] = await diners(2);
    const table = await tableOf(host, [friend]);
    await friend.call(api.voteForPlace, voteAt(table, await addVenue(host)));
    await moderator.call(api.suspend, about(friend));
    expect(await seen(host, table)).toMatchObject({ size: 1, people: [{}], votes: [] });
    const other = await community.diner();
    await askToJoin(table, other);
    await moderator.call(api.suspend, about(host));
    expect((await other.call(api.ownTables)).items).toEqual([]);
  });
});

describe('an account that is deleted', () => {
  const leave = (diner) => diner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });

  test("takes a member's needs, matches and votes away at once, and frees their chair", async () => {
    const [host, late] = await diners(2);
    const leaver = await community.diner({ dietary: ['halal'] });
    const table = await tableOf(host, [leaver]);
    await leaver.call(api.voteForPlace, voteAt(table, await addVenue(host)));
    await leave(leaver);
    expect(await seen(host, table)).toMatchObject({ size: 1, needs: [], votes: [] });
    expect((await host.call(api.tablePlaces, atTable(table))).items[0].matches).toHaveLength(1);
    for (let size = 1; size < MAX_TABLE_SIZE; size += 1) {
      await host.call(api.addGuest, atTable(table, GUEST));
    }
    await askToJoin(table, late);
    expect(await statusOf(host, api.giveSeat, seatOf(table, late))).toBe(409);
    await community.admin('purge-account', leaver.handle);
    expect((await seen(host, table)).size).toBe(MAX_TABLE_SIZE);
  });

  test("hides a host's table and its news, and the purge removes it", async () => {
    const [host, friend, late] = await diners(3);
    const table = await tableOf(host, [friend]);
    await host.call(api.addGuest, atTable(table, GUEST));
    await host.call(api.choosePlace, atTable(table, { venueId: (await addVenue(friend)).id }));
    await leave(host);
    for (const route of [api.getTable, api.tablePlaces, api.tableWorthATry]) {
      expect(await statusOf(friend, route, atTable(table))).toBe(404);
    }
    expect(await statusOf(late, api.askToJoin, { body: table })).toBe(404);
    community.setTime(addHours(new Date(), 3));
    await community.runJob('offer-meals');
    expect(await newsOf(friend)).toEqual([]);
    await community.admin('purge-account', host.handle);
    expect(await community.db.$count(diningTables, eq(diningTables.id, table.id))).toBe(0);
  });
});

describe('a block', () => {
  test.each([0, 1])('sends the later to join away, whoever makes it', async (blocker) => {
    const [host, ...pair] = await diners(3);
    const table = await tableOf(host, pair);
    await pair[1].call(api.voteForPlace, voteAt(table, await addVenue(host)));
    await block(pair[blocker], pair[1 - blocker]);
    expect(await seatedAt(host, table)).toEqual([host.id, pair[0].id]);
    expect((await seen(host, table)).votes).toEqual([]);
    expect(await newsOf(pair[1])).toEqual([]);
  });

  test('makes the link look dead, and ends a request or an invitation', async () => {
    const [host, first, second] = await diners(3);
    await block(first, second);
    await follow(second, host);
    const table = await tableOf(host);
    await askToJoin(table, first);
    await host.call(api.giveSeat, seatOf(table, second));
    await host.call(api.giveSeat, seatOf(table, first));
    expect(await statusOf(second, api.giveSeat, seatOf(table, second))).toBe(404);
    expect(await statusOf(host, api.giveSeat, seatOf(table, second))).toBe(409);
    const dead = await second.send(api.askToJoin, { body: { inviteCode: 'unknown' } });
    expect(await second.send(api.askToJoin, { body: table })).toEqual(dead);
  });

  test('at the moment of admission still keeps the two apart', async () => {
    const [host, first, second] = await diners(3);
    for (let round = 0; round < 5; round += 1) {
      const table = await tableOf(host, [first]);
      await askToJoin(table, second);
      await Promise.all([host.send(api.giveSeat, seatOf(table, second)), block(first, second)]);
      expect(await seatedAt(host, table)).toEqual([host.id, first.id]);
      await first.call(api.unblock, about(second));
    }
  });
});

test('from the votes to the meal, and the end a week later', async () => {
  const [host, friend] = await diners(2);
  const at = addDays(new Date(), 2);
  const table = await tableOf(host, [friend], { cityId: LISBON.id, at: at.toISOString() });
  const near = await addVenue(host);
  const far = await addVenue(host, { lat: 37.02, lon: -7.93, city: 'Faro', cuisines: ['pizza'] });
  await host.call(api.voteForPlace, voteAt(table, near));
  for (const diner of [host, friend, friend])
    await diner.call(api.voteForPlace, voteAt(table, far));
  expect((await seen(friend, table)).votes).toMatchObject([
    { venue: { id: far.id }, count: 2, mine: true },
    { venue: { id: near.id }, count: 1, mine: false },
  ]);
  const voted = await allPages(
    friend,
    api.tablePlaces,
    { ...atTable(table), query: { voted: true } },
    1,
  );
  expect(voted.map(({ id }) => id)).toEqual([far.id, near.id]);

  for (const { id } of [far, near, near])
    await host.call(api.choosePlace, atTable(table, { venueId: id }));
  expect((await friend.call(api.notifications)).items).toMatchObject([
    { detail: 'chosen', venue: { id: near.id } },
    { detail: 'admitted' },
  ]);
  await community.runJob('offer-meals');
  expect(await newsOf(host)).toEqual([]);
  community.setTime(addHours(at, 2));
  await community.runJob('offer-meals');
  await community.runJob('offer-meals');
  expect(await newsOf(host)).toEqual(['meal']);
  expect(await newsOf(friend)).toEqual(['meal', 'chosen', 'admitted']);

  community.setTime(addHours(at, 7 * 24).getTime() - 1);
  expect((await seen(friend, table)).chosen.id).toBe(near.id);
  community.setTime(addHours(at, 7 * 24));
  expect(await statusOf(friend, api.getTable, atTable(table))).toBe(404);
  await community.runJob('drop-ended-tables');
  expect(await newsOf(friend)).toEqual([]);
});

test('a new time is told to the others, and moves the end', async () => {
  const [host, friend] = await diners(2);
  const table = await tableOf(host, [friend]);
  const at = addDays(new Date(), 20);
  await host.call(api.changeTable, atTable(table, { at: at.toISOString() }));
  await host.call(api.changeTable, atTable(table, { name: 'Supper' }));
  expect([await newsOf(host), await newsOf(friend)]).toEqual([[], ['moved', 'admitted']]);
  expect((await seen(friend, table)).endsAt).toBe(addHours(at, 7 * 24).toISOString());
});

test('votes and the choice follow a merged place, and each diner counts once', async () => {
  const [host, friend] = await diners(2);
  const table = await tableOf(host, [friend]);
  const [twin, kept] = [await addVenue(host), await addVenue(host)];
  await host.call(api.voteForPlace, voteAt(table, kept));
  for (const diner of [host, friend]) await diner.call(api.voteForPlace, voteAt(table, twin));
  await host.call(api.choosePlace, atTable(table, { venueId: twin.id }));
  await moderator.call(api.mergeVenue, { params: { id: twin.id }, body: { intoId: kept.id } });
  expect(await seen(friend, table)).toMatchObject({
    chosen: { id: kept.id },
    votes: [{ venue: { id: kept.id }, count: 2 }],
  });
});

test('Worth a try asks for nothing that anyone at the table avoids', async () => {
  const host = await community.diner({ cuisines: ['indian'], taste: [3, 2, 4, 2, 4, 2] });
  const where = { lat: 40.64, lon: -8.65 };
  await addVenue(host, { ...where, city: 'Aveiro', cuisines: ['indian'] });
  const table = await tableOf(host, [], where);
  const guest = { ...GUEST, cuisines: ['indian'], dietary: ['vegetarian'] };
  await host.call(api.addGuest, atTable(table, guest));
  const [{ askFor }] = (await host.call(api.tableWorthATry, atTable(table))).items;
  expect(askFor).not.toHaveLength(0);
  for (const name of askFor) {
    const { contains } = await host.call(api.dishGuide, { query: { name } });
    expect(contains.join()).not.toMatch(/meat|pork|fish/);
  }
});

test('a diner hosts twenty tables at once, with twenty votes at each', async () => {
  const host = await community.diner();
  const table = await tableOf(host);
  for (let count = 1; count < 20; count += 1) await tableOf(host);
  const refused = await host.send(api.startTable, { body: { name: 'More', cityId: LISBON.id } });
  expect(refused.body.error.code).toBe('table_limit');
  const statuses = [];
  while (statuses.length <= 20) {
    const venue = await addVenue(moderator, { lat: 37.14, lon: -8.54, city: 'Portimão' });
    statuses.push(await statusOf(host, api.voteForPlace, voteAt(table, venue)));
  }
  expect(statuses.slice(-2)).toEqual([200, 409]);
});

test('a table needs a place and a time that it can keep', async () => {
  const host = await community.diner();
  const faultOf = async (body) =>
    Object.keys(
      (await host.send(api.startTable, { body: { name: 'Lunch', ...body } })).body.error.fields,
    );
  expect(await faultOf({})).toEqual(['cityId']);
  expect(await faultOf({ cityId: 'nowhere' })).toEqual(['cityId']);
  expect(await faultOf({ lat: 1 })).toEqual(['lon']);
  expect(await faultOf({ cityId: LISBON.id, at: '2020-01-01T12:00:00Z' })).toEqual(['at']);
  const table = await tableOf(host);
  await host.call(api.changeTable, atTable(table, { name: ' Late  lunch ', lat: 1, lon: 2 }));
  expect(await seen(host, table)).toMatchObject({
    name: 'Late lunch',
    city: null,
    spot: { lat: 1, lon: 2 },
  });
});

test("the download holds a diner's tables, and nobody else's needs", async () => {
  const host = await community.diner();
  const table = await tableOf(host, [await community.diner({ dietary: ['halal'] })]);
  await host.call(api.addGuest, atTable(table, GUEST));
  await host.call(api.voteForPlace, voteAt(table, await addVenue(host, { name: 'Zaytun' })));
  const data = await host.call(api.exportMyData);
  expect(data).toMatchObject({
    tablesHosted: [{ name: 'Friday dinner' }],
    tableSeats: [{ table: 'Friday dinner', state: 'seated' }],
    tableGuests: [{ name: GUEST.name }],
    tableVotes: [{ venue: 'Zaytun' }],
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`halal|${table.inviteCode}`));
});
