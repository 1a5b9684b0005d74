import { api, fromValues, MOST_EXAMPLE_PAIRS, writeAnswers } from '@food/core';
import { describe, expect, test } from 'vitest';
import { guideAgreement } from '../../bench/support/guide-agreement';
import { errorByExample, proposalFor } from '../../bench/support/simulated-diners';
import { seededDice } from '../../dev/src/sample/dice';
import { compareStars } from '../src/features/taste/comparison';
import { mean } from '../src/features/taste/statistics';
import { WELL_KNOWN_NAMES, wellKnownDishes } from '../src/features/taste/well-known';
import { allPages, sharedCommunity } from './support/community';
import { addModerator } from './support/moderation';
import { addDish, addVenue, LISBON, PORTO } from './support/places';
import { at, recommend } from './support/profiles';
import { rate, tagDish } from './support/reviews';

const community = sharedCommunity();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const thrice = (tags) => [tags, tags, tags];
const names = ({ items }) => items.map(({ name }) => name).sort();

describe('Not for me', () => {
  const query = { cityId: PORTO.id };
  const forYou = async (diner) => names(await diner.call(api.forYou, { query }));
  const leftOut = async (diner) =>
    (await allPages(diner, api.leftOutVenues, {}, 1)).map(({ venue, marked }) => [
      venue.name,
      marked,
    ]);

  test('a mark or low stars take a place out of For You and its rails, until it is brought back', async () => {
    const [ana, ben] = [await community.diner(), await community.diner()];
    const [marked, poor, fair] = [
      await addVenue(ben, { ...PORTO, name: 'Marked', cuisines: ['thai'] }),
      await addVenue(ben, { ...PORTO, name: 'Poor', cuisines: ['thai'] }),
      await addVenue(ben, { ...PORTO, name: 'Fair', cuisines: ['thai'] }),
    ];
    const soup = await addDish(ben, poor, 'Soup');
    await tagDish(community, soup, thrice([3, 3, 3, 3, 3, 3]));
    const rails = async () => [
      ...names(await ana.call(api.dishesForYou, { query })),
      ...names(await ana.call(api.worthATry, { query })),
    ];
    await rate(ana, soup, 1);
    expect(await rails()).toEqual(expect.arrayContaining(['Soup', 'Marked']));

    await rate(ana, poor, 2);
    await rate(ana, fair, 3);
    await ana.call(api.leaveOut, at(marked));
    await ana.call(api.leaveOut, at(marked));
    expect(await forYou(ana)).toEqual(['Fair']);
    expect((await rails()).filter((name) => name !== 'Fair')).toEqual([]);
    expect(await forYou(ben)).toEqual(['Fair', 'Marked', 'Poor']);
    expect(names(await ana.call(api.search, { query: { ...query, type: 'venue' } }))).toHaveLength(
      3,
    );
    expect(await leftOut(ana)).toEqual([
      ['Marked', true],
      ['Poor', false],
    ]);
    expect(await leftOut(ben)).toEqual([]);
    expect(await ana.call(api.getVenue, { params: poor })).toMatchObject({ leftOut: true });

    await ana.call(api.bringBack, at(marked));
    await ana.call(api.bringBack, at(poor));
    await rate(ana, poor, 2);
    expect(await forYou(ana)).toEqual(['Fair', 'Marked', 'Poor']);
    expect(await ana.call(api.getVenue, { params: poor })).toMatchObject({
      leftOut: false,
      myRating: 2,
    });

    await rate(ana, poor, 4);
    await rate(ana, poor, 2);
    expect(await forYou(ana)).toEqual(['Fair', 'Marked']);
    await ana.call(api.leaveOut, at(poor));
    expect(await leftOut(ana)).toEqual([['Poor', true]]);
    const gone = await ana.send(api.leaveOut, at({ id: crypto.randomUUID() }));
    expect(gone.status).toBe(404);
  });

  test('a mark follows a place that is merged into another', async () => {
    const [ana, moderator] = [await community.diner(), await addModerator(community)];
    const twin = await addVenue(ana, { ...LISBON, name: 'Twin' });
    const kept = await addVenue(ana, { ...LISBON, name: 'Kept' });
    await ana.call(api.leaveOut, at(twin));
    await moderator.call(api.mergeVenue, { params: { id: twin.id }, body: { intoId: kept.id } });
    expect(await leftOut(ana)).toEqual([['Kept', true]]);
  });

  test("a card carries the viewer's own stars for that very thing, and nobody else's", async () => {
    const [ana, ben] = [await community.diner(), await community.diner()];
    const venue = await addVenue(ben, { ...LISBON, name: 'Starred' });
    const dish = await addDish(ben, venue, 'Starred stew');
    await rate(ana, dish, 5);
    await rate(ana, venue, 3);
    await recommend(ana, venue);
    const cards = async (diner) =>
      (await diner.call(api.search, { query: { q: 'starred' } })).items
        .map(({ name, myRating, recommendedByMe }) => [name, myRating, recommendedByMe])
        .sort();
    expect(await cards(ana)).toEqual([
      ['Starred stew', 5, undefined],
      ['Starred', 3, true],
    ]);
    expect(await cards(ben)).toEqual([
      ['Starred stew', null, undefined],
      ['Starred', null, false],
    ]);
    expect((await ana.call(api.getVenue, { params: venue })).dishes[0].myRating).toBe(5);
  });
});

describe('proposals from ratings', () => {
  const SLIDERS = [1, 1, 3, 1, 3, 2];
  const HOT = [4, 1, 3, 1, 3, 2];
  const suggestion = (diner) => diner.call(api.tasteSuggestion);
  const rateWithTags = (diner, { id }, stars, tags) =>
    diner.call(api.rateDish, { params: { id }, body: { stars, tasteTags: fromValues(tags) } });

  async function menuOf(count) {
    const cook = await community.diner();
    const venue = await addVenue(cook);
    const dishes = [];
    for (let each = 0; each < count; each += 1)
      dishes.push(await addDish(cook, venue, `No ${each}`));
    return dishes;
  }

  test('ten dishes that agree propose a change and show its effect, which a refusal ends', async () => {
    const ana = await community.diner({ taste: SLIDERS });
    const [byOthers, untagged, ...own] = await menuOf(11);
    await tagDish(community, byOthers, thrice(HOT));
    await rate(ana, untagged, 5);
    for (const dish of own) await rateWithTags(ana, dish, 5, HOT);
    expect((await suggestion(ana)).taste).toBeNull();

    await rate(ana, byOthers, 5);
    const proposed = await suggestion(ana);
    expect(proposed).toMatchObject({
      taste: fromValues(HOT),
      moves: [{ dimension: 'spicy', direction: 'more', from: 1, to: 4, average: 4 }],
      favouriteCount: 10,
    });
    expect(proposed.examples).toMatchObject([
      { dish: { id: byOthers.id, myRating: 5, match: { percent: 90 } }, percentAfter: 100 },
      { percentAfter: null },
      { percentAfter: null },
    ]);
    expect((await ana.call(api.getMe)).taste.spicy).toBe(1);

    await ana.call(api.declineSuggestion, { body: { moves: proposed.moves } });
    await rateWithTags(ana, untagged, 5, [5, 1, 3, 1, 3, 2]);
    expect((await suggestion(ana)).taste).toBeNull();

    // Her own tags come before the diners', and another slider may still be proposed.
    const sour = [4, 1, 3, 5, 3, 2];
    for (const dish of [byOthers, untagged, ...own]) await rateWithTags(ana, dish, 5, sour);
    expect((await suggestion(ana)).taste).toEqual(fromValues([1, 1, 3, 5, 3, 2]));
  });

  test('loving hot dishes and not mild ones proposes heat, and shows a match that is not working', async () => {
    const ana = await community.diner({ taste: SLIDERS });
    const comparison = async () => (await ana.call(api.matchComparison)).comparison;
    for (const [index, dish] of (await menuOf(10)).entries()) {
      expect(await comparison()).toBeNull();
      await tagDish(community, dish, thrice(index % 2 ? HOT : SLIDERS));
      await rate(ana, dish, index % 2 ? 5 : 3);
    }
    expect(await comparison()).toEqual({
      highFrom: 100,
      high: { count: 5, avgStars: 3 },
      low: { count: 5, avgStars: 5 },
      finding: 'notWorking',
    });
    const { taste } = await suggestion(ana);
    expect(taste).toEqual(fromValues(HOT));

    await ana.call(api.saveTaste, { body: { ...taste, cuisines: ['thai'], dietary: [] } });
    expect((await suggestion(ana)).taste).toBeNull();
    expect((await comparison()).finding).toBe('working');
  });

  test('a comparison claims nothing from a small lead, or from matches that are all alike', () => {
    const rated = (stars, high) =>
      stars.map((each, at) => ({ stars: each, percent: at < 5 ? high : 70 }));
    expect(compareStars(rated([5, 2, 4, 5, 3, 4, 1, 5, 3, 3], 90)).finding).toBe('unclear');
    expect(compareStars(rated([5, 5, 5, 5, 5, 5, 5, 5, 5, 5], 74))).toBeNull();
  });

  const shareOf = (result, rater) => {
    const dice = seededDice(2);
    return mean(times(200, () => Number(proposalFor(dice, rater) === result)));
  };

  test.each([{}, { varied: true }, { usualStars: 4.2 }, { random: true }])(
    'simulated diners with right sliders (%j) are left alone',
    (rater) => {
      for (const dishes of [10, 20, 60]) {
        expect(shareOf('none', { ...rater, dishes })).toBeGreaterThanOrEqual(0.95);
      }
    },
  );

  test('simulated diners with a wrong slider are led toward their taste, not away', () => {
    const rater = { wrong: true, varied: true, dishes: 100 };
    expect(shareOf('better', rater)).toBeGreaterThan(0.5);
    expect(shareOf('worse', rater)).toBeLessThan(0.02);
  });
});

describe('taste by example', () => {
  async function play(diner, dietary, pick) {
    const answers = [];
    for (;;) {
      const query = { answers: writeAnswers(answers), dietary };
      const step = await diner.call(api.tasteByExample, { query });
      if (!step.pair) return { ...step, shown: answers.flatMap((answer) => answer.slice(0, 2)) };
      answers.push([step.pair.first.name, step.pair.second.name, pick(step.pair)]);
    }
  }

  test('every example is in the guide', () => {
    const known = wellKnownDishes().map(({ name }) => name);
    expect(known.sort()).toEqual([...WELL_KNOWN_NAMES].sort());
  });

  test('ten pairs suit the needs, never repeat a dish, and save nothing', async () => {
    const ana = await community.diner({ taste: null });
    const chosen = [];
    const { shown, answered, cuisines } = await play(ana, 'vegan,gluten-free,nut-free', (pair) => {
      chosen.push(pair.first.cuisine);
      return 'first';
    });
    expect([answered, new Set(shown).size]).toEqual([10, 20]);
    for (const name of shown) {
      const { contains } = await ana.call(api.dishGuide, { query: { name } });
      expect(contains.filter((each) => each !== 'alcohol')).toEqual([]);
    }
    expect(cuisines.length).toBeGreaterThan(0);
    expect(chosen).toEqual(expect.arrayContaining(cuisines));
    expect((await ana.call(api.getMe)).taste).toBeNull();
  });

  test('skipping teaches nothing and ends, and a strange answer is refused', async () => {
    const ana = await community.diner();
    expect(await play(ana, undefined, () => 'skip')).toMatchObject({
      asked: MOST_EXAMPLE_PAIRS,
      answered: 0,
      cuisines: [],
    });
    for (const answers of ['Tom yum|Stones|first', 'Tom yum|Baklava|third', 'Tom yum']) {
      expect((await ana.send(api.tasteByExample, { query: { answers } })).status).toBe(422);
    }
  });

  test.each([{ whim: 2.5 }, { whim: 1, needs: ['vegan'] }])(
    'simulated diners (%j) end within one step on average',
    (chooser) => {
      const dice = seededDice(2);
      expect(mean(times(10, () => errorByExample(dice, chooser)))).toBeLessThan(1);
    },
  );
});

test('the guide stays close to a second labelling of a hundred of its dishes', () => {
  const { dishes, tastes, contents } = guideAgreement();
  expect(dishes).toBe(100);
  for (const { withinOneStep } of tastes) expect(withinOneStep).toBeGreaterThan(0.9);
  for (const { both, guideOnly } of contents) expect(both).toBeGreaterThan(5 * guideOnly);
});
