import { api, DIETARY_FLAGS, EXCLUDED_BY, fromValues } from '@food/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { lookUpDish } from '../src/domain/dish-guide';
import { venues } from '../src/platform/db/schema';
import { sharedCommunity } from './support/community';
import { claimVenue, decideClaim, ownedVenue } from './support/owners';
import { addDish, addVenue, LISBON, PORTO } from './support/places';
import { addPost } from './support/posts';
import { rate, review, tagDish, unrate } from './support/reviews';
import { atTable, GUEST, tableOf } from './support/tables';

const community = sharedCommunity();
const THREES = Array(6).fill(3);
let moderator;

beforeAll(async () => {
  moderator = await community.diner();
  await community.admin('grant-moderator', moderator.handle);
});

const of = ({ id }, body) => ({ params: { id }, body });
const named = ({ handle }) => ({ params: { handle } });
const flagsOf = async (venue) => {
  const { dietary, dietarySource } = await moderator.call(api.getVenue, of(venue));
  return [dietary, dietarySource];
};

describe("a venue's flags", () => {
  async function claimedFromDiner() {
    const [reporter, owner] = await Promise.all([community.diner(), community.diner()]);
    const venue = await addVenue(reporter, { dietary: ['nut-free'] });
    await decideClaim(moderator, await claimVenue(community, owner, venue));
    return { reporter, owner, venue };
  }

  test("become the owner's only by a step of their own", async () => {
    const { owner, venue } = await claimedFromDiner();
    await owner.call(api.editVenue, of(venue, { dietary: ['nut-free'], photoPaths: [] }));
    expect(await flagsOf(venue)).toEqual([['nut-free'], 'diner']);
    await owner.call(api.editVenue, of(venue, { dietary: ['nut-free', 'halal'], name: 'Other' }));
    expect(await flagsOf(venue)).toEqual([['halal', 'nut-free'], 'diner']);
    await owner.call(api.confirmVenueDiet, of(venue, { dietary: [], dietaryOnly: 'vegan' }));
    expect(await flagsOf(venue)).toEqual([['vegetarian', 'vegan'], 'owner']);
  });

  test('go while the diner who reported them is suspended, and the cap returns', async () => {
    const { reporter, owner, venue } = await claimedFromDiner();
    const allergic = await community.diner({ dietary: ['nut-free'], cuisines: ['thai'] });
    const card = async () => {
      const { items } = await allergic.call(api.forYou, { query: { ...LISBON, limit: 50 } });
      return items.find(({ id }) => id === venue.id);
    };
    await moderator.call(api.suspend, named(reporter));
    await moderator.call(api.suspend, named(reporter));
    expect(await card()).toMatchObject({ dietOptions: { flags: [] }, match: { percent: 50 } });
    await moderator.call(api.reinstate, named(reporter));
    expect(await card()).toMatchObject({
      dietOptions: { flags: ['nut-free'], source: 'diner' },
      match: { percent: 100 },
    });

    await owner.call(api.confirmVenueDiet, of(venue, { dietary: ['nut-free'] }));
    await moderator.call(api.suspend, named(reporter));
    expect(await flagsOf(venue)).toEqual([['nut-free'], 'owner']);
  });
});

describe("a dish's state", () => {
  let vegan;
  beforeAll(async () => {
    vegan = await community.diner({ dietary: ['vegan', 'nut-free'] });
  });
  const stateOf = async (dish) => (await vegan.call(api.getDish, of(dish))).diet.vegan;

  test("owes nothing to its venue's flags, and a conflict is last on the menu", async () => {
    const venue = await addVenue(vegan, { dietary: ['vegan', 'nut-free'] });
    const satay = await addDish(vegan, venue, 'Chicken satay with peanut sauce');
    await tagDish(community, satay, [THREES, THREES, THREES]);
    await addDish(vegan, venue, 'Flatbread');
    const { dishes, bestDish } = await vegan.call(api.getVenue, of(venue));
    expect(bestDish).toBeNull();
    expect(dishes).toMatchObject([
      { name: 'Flatbread', diet: { vegan: 'unknown', 'nut-free': 'unknown' } },
      { diet: { vegan: 'conflict', 'nut-free': 'conflict' }, conflicts: ['meat', 'nuts'] },
    ]);
    expect((await vegan.call(api.getDish, of(satay))).dietary).toEqual([]);
  });

  test("follows a rater's report for as long as their vote counts", async () => {
    const rater = await community.diner();
    const dish = await addDish(vegan, await addVenue(vegan), 'Couscous');
    const report = (diet) => rater.send(api.reportDishDiet, of(dish, { diet }));
    const kept = async () => {
      const query = { ...LISBON, type: 'dish', q: 'couscous', dietary: 'vegan' };
      return [await stateOf(dish), (await vegan.call(api.search, { query })).items.length];
    };
    expect((await report('vegan')).status).toBe(403);
    await rate(rater, dish, 4);
    expect((await report('nut-free')).status).toBe(422);
    await report('vegetarian');
    expect(await kept()).toEqual(['unknown', 0]);
    await report('vegan');
    expect(await kept()).toEqual(['reported', 1]);
    expect((await rater.call(api.getDish, of(dish))).myDietReport).toBe('vegan');
    await moderator.call(api.suspend, named(rater));
    expect(await kept()).toEqual(['unknown', 0]);
    await moderator.call(api.reinstate, named(rater));
    expect(await kept()).toEqual(['reported', 1]);
  });

  test('loses flags and reports with a new name, a vote or its owner', async () => {
    const { owner, venue } = await ownedVenue(community, moderator);
    const dish = await addDish(owner, venue, 'Daily soup');
    const report = async () => {
      await rate(vegan, dish, 4);
      await vegan.call(api.reportDishDiet, of(dish, { diet: 'vegan' }));
    };
    await report();
    await owner.call(api.editDish, of(dish, { dietary: ['vegan'] }));
    await owner.call(api.editDish, of(dish, { name: 'Daily Soup' }));
    expect(await stateOf(dish)).toBe('stated');
    await owner.call(api.editDish, of(dish, { name: 'Weekly soup' }));
    expect(await stateOf(dish)).toBe('unknown');

    await report();
    await unrate(vegan, dish);
    expect(await stateOf(dish)).toBe('unknown');

    await owner.call(api.editDish, of(dish, { dietary: ['vegan'] }));
    await owner.call(api.confirmVenueDiet, of(venue, { dietary: [], dietaryOnly: 'vegan' }));
    await owner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
    await community.admin('purge-account', owner.handle);
    expect(await stateOf(dish)).toBe('unknown');
  });

  test('names OpenStreetMap where the map says that the whole venue is vegan', async () => {
    const venue = await addVenue(vegan, { dietary: ['vegan'] });
    const whole = { dietaryOnly: 'vegan', dietarySource: 'osm' };
    await community.db.update(venues).set(whole).where(eq(venues.id, venue.id));
    expect((await addDish(vegan, venue, 'Daily soup')).dietSources).toEqual({ vegan: 'osm' });
  });
});

test('saving a taste keeps a need that another device added meanwhile', async () => {
  const diner = await community.diner({ dietary: ['halal', 'nut-free'] });
  const save = async (needs) => {
    const body = { ...fromValues(THREES), cuisines: ['thai'], ...needs };
    return (await diner.call(api.saveTaste, { body })).taste.dietary;
  };
  expect(await save({ dietary: ['vegan'], knownDietary: ['halal'] })).toEqual([
    'vegan',
    'nut-free',
  ]);
  expect(await save({ dietary: [] })).toEqual([]);
});

describe('every route', () => {
  /** Each name with the needs that it conflicts with, written apart from the words. */
  const MENU = {
    'Garlic prawns': ['vegetarian', 'vegan'],
    'Pork belly with peanuts': ['vegetarian', 'vegan', 'halal', 'nut-free'],
    'Cheese toast': ['vegan', 'gluten-free'],
    'Coconut eggplant': [],
  };
  const HERE = { lat: PORTO.lat, lon: PORTO.lon };
  const world = { places: [] };

  beforeAll(async () => {
    [world.viewer, world.author] = await Promise.all([community.diner(), community.diner()]);
    const { viewer, author } = world;
    await viewer.call(api.follow, named(author));
    for (const order of [Object.keys(MENU), Object.keys(MENU).reverse()]) {
      const place = await ownedVenue(community, moderator, { ...PORTO, dietary: DIETARY_FLAGS });
      place.dishes = [];
      for (const [at, name] of order.entries()) {
        const dish = await addDish(place.owner, place.venue, name);
        await tagDish(community, dish, Array(3).fill([at, 3, 3, 3, 3, 3]));
        await review(author, dish, { stars: Math.max(3, 5 - at) });
        place.dishes.push(dish);
      }
      await addPost(community, author, place.venue.id, { dishId: place.dishes[0].id });
      await author.call(api.recommend, { params: { venueId: place.venue.id }, body: { note: '' } });
      world.places.push(place);
    }
    world.untasted = await Promise.all(
      ['indian', 'italian', 'thai'].map((cuisine) =>
        addVenue(author, { ...PORTO, cuisines: [cuisine] }),
      ),
    );
  });

  const covers = (flags, need) =>
    flags.includes(need) || (need === 'vegetarian' && flags.includes('vegan'));

  function expectedState({ name, flags, report, whole }, need) {
    if (covers(flags, need)) return 'stated';
    if (MENU[name].includes(need)) return 'conflict';
    if (covers([whole], need)) return 'stated';
    return covers([report], need) ? 'reported' : 'unknown';
  }

  function dishesIn(answer) {
    if (answer === null || typeof answer !== 'object') return [];
    const inner = Object.values(answer).flatMap(dishesIn);
    return 'id' in answer && answer.name in MENU ? [answer, ...inner] : inner;
  }

  async function arrange(said) {
    const facts = new Map();
    for (const [at, { owner, venue, dishes }] of world.places.entries()) {
      const { whole, ofDishes } = said[at];
      const body = { dietary: DIETARY_FLAGS, dietaryOnly: whole };
      await owner.call(api.confirmVenueDiet, of(venue, body));
      for (const [place, dish] of dishes.entries()) {
        const { flags, report } = ofDishes[place];
        await owner.call(api.editDish, of(dish, { dietary: flags }));
        await (report
          ? world.author.call(api.reportDishDiet, of(dish, { diet: report }))
          : world.author.call(api.withdrawDietReport, of(dish)));
        facts.set(dish.id, { name: dish.name, flags, report, whole });
      }
    }
    return facts;
  }

  const meatless = fc.constantFrom(null, null, 'vegetarian', 'vegan');
  const ofDish = fc.record({
    flags: fc.subarray([...DIETARY_FLAGS], { maxLength: 1 }),
    report: meatless,
  });
  const ofPlace = fc.record({
    whole: meatless,
    ofDishes: fc.tuple(ofDish, ofDish, ofDish, ofDish),
  });
  const someNeeds = fc.subarray([...DIETARY_FLAGS], { minLength: 1, maxLength: 2 });

  test('gives each dish its state, and suggests none that conflicts', async () => {
    const { viewer, author, places } = world;
    const ask = (route, query = {}, params = undefined) =>
      viewer.call(route, { params, query: { ...HERE, ...query } });
    const check = async (said, needs, spicy) => {
      const facts = await arrange(said);
      const values = fromValues([spicy, 3, 3, 3, 3, 3]);
      await viewer.call(api.saveTaste, { body: { ...values, cuisines: ['thai'], dietary: needs } });
      const statesOf = (id) => needs.map((need) => expectedState(facts.get(id), need));
      const fits = (id) => !statesOf(id).includes('conflict');
      const confirmed = (id) => fits(id) && !statesOf(id).includes('unknown');
      const idsIn = (answer) => dishesIn(answer).map(({ id }) => id);
      const allThat = (holds) => [...facts.keys()].filter(holds).sort();
      const dietary = needs.join(',');

      const pages = await Promise.all(places.map(({ params }) => ask(api.getVenue, {}, params)));
      const rail = await ask(api.dishesForYou);
      // The author has no needs, and sees what is suggested to a friend and a guest who have.
      const table = await tableOf(author, [viewer], HERE);
      await author.call(api.addGuest, atTable(table, { ...GUEST, ...values, dietary: needs }));
      const together = await author.call(api.tablePlaces, atTable(table));
      await author.call(api.endTable, atTable(table));
      const forEach = together.items
        .flatMap(({ matches }) => matches.slice(1))
        .map(({ dish, dishForThem }) => dish && { ...dish, ...dishForThem });
      const served = pages.filter(({ dishes }) => dishes.some(({ id }) => fits(id)));
      expect(idsIn(forEach)).toHaveLength(2 * served.length);
      const filtered = [
        await ask(api.dishesForYou, { dietary }),
        await ask(api.search, { type: 'dish', dietary }),
      ];
      const suggestions = await Promise.all([
        rail,
        forEach,
        pages.map(({ bestDish }) => bestDish),
        ask(api.forYou),
        ask(api.forYou, { dietary }),
        ask(api.previewTaste, { ...values, dietary }).then((it) => (it.inReach ? it : null)),
        ask(api.search),
        ask(api.search, { type: 'dish', minMatch: 50 }),
        ask(api.search, { type: 'venue', q: 'venue' }),
        ask(api.trendingPlaces),
        ask(api.trendingDishes),
        ask(api.trendingDishes, { matchMyTaste: true }),
        ask(api.userRecommendations, {}, named(author).params),
      ]);
      const mentions = await Promise.all([
        pages,
        ask(api.search, { type: 'dish', q: 'prawns' }),
        ask(api.followingFeed),
        ask(api.userPosts, {}, named(author).params),
        ask(api.dinerReviews, {}, named(author).params),
        ask(api.venueReviews, {}, places[0].params),
        ask(api.venueReviewSummary, {}, places[0].params),
        ask(api.getDish, {}, { id: places[0].dishes[0].id }),
      ]);

      for (const answer of mentions) expect(idsIn(answer)).not.toEqual([]);
      for (const { id, diet } of dishesIn([suggestions, filtered, mentions])) {
        expect(diet).toEqual(Object.fromEntries(needs.map((need, at) => [need, statesOf(id)[at]])));
      }
      expect(idsIn(suggestions).filter((id) => !fits(id))).toEqual([]);
      const { items: toTry } = await ask(api.worthATry);
      const { items: inMood } = await ask(api.search, { type: 'venue', mood: 'hot' });
      const typical = await Promise.all(
        world.untasted.map(({ id }) => ask(api.typicalDishes, {}, { id })),
      );
      const advised = [
        ...toTry.flatMap(({ askFor }) => askFor),
        ...inMood.flatMap(({ likelyDish }) => likelyDish?.name ?? []),
        ...typical.flatMap(({ dishes }) => dishes.map(({ name }) => name)),
      ];
      const excluded = needs.flatMap((need) => EXCLUDED_BY[need]);
      expect(toTry).not.toEqual([]);
      expect(
        advised.filter((name) =>
          lookUpDish(name).dish.contains.some((each) => excluded.includes(each)),
        ),
      ).toEqual([]);
      expect(idsIn(rail).sort()).toEqual(allThat(fits));
      for (const answer of filtered) expect(idsIn(answer).sort()).toEqual(allThat(confirmed));
      for (const { dishes } of pages) {
        const conflicts = dishes.map(({ id }) => !fits(id));
        expect(conflicts).toEqual([...conflicts].sort());
      }
    };
    await fc.assert(fc.asyncProperty(fc.tuple(ofPlace, ofPlace), someNeeds, fc.nat(3), check), {
      seed: 13,
      numRuns: 12,
      endOnFailure: true,
    });
  });
});
