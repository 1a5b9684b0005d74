import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dishPercent,
  explainDish,
  explainVenue,
  fromValues,
  splitDimensions,
  widestGap,
} from '../src';

const tasteOf = (values, more) => ({
  ...fromValues(values),
  cuisines: ['thai'],
  dietary: [],
  ...more,
});
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

function dishOf(tags) {
  const sums = (power) => tags[0].map((_, at) => total(tags.map((tag) => tag[at] ** power)));
  return { name: 'Soup', tagCount: tags.length, tagSums: sums(1), tagSquares: sums(2) };
}

const spiced = (...heats) => dishOf(heats.map((heat) => [heat, 2, 2, 2, 2, 2]));
const values = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
const dish = fc.array(values, { minLength: 3, maxLength: 12 }).map(dishOf);

test.each([
  [0, [1, 1, 2], null],
  [0, [1, 1, 2, 2], { direction: 'more', wide: false }],
  [0, [3, 3, 2], { direction: 'more', wide: false }],
  [0, [3, 3, 3], { direction: 'more', wide: true }],
  [5, [1, 2, 3], { direction: 'less', wide: true }],
])('a diner at spice %i and tags of %j have the gap %j', (own, heats, gap) => {
  expect(widestGap([own, 2, 2, 2, 2, 2], [spiced(...heats)])).toEqual(
    gap && { dimension: 'spicy', ...gap },
  );
});

test("a venue's gap is that of its average dish, even where floats would miss the threshold", () => {
  const mild = [0, 2, 2, 2, 2, 2];
  expect(
    widestGap(mild, [spiced(5, 5, 5), spiced(0, 0, 0), spiced(0, 0, 0), spiced(0, 0, 0)]),
  ).toBeNull();
  expect(widestGap(mild, [spiced(2, 2, 3), spiced(5, 5, 4), spiced(2, 2, 2)])?.wide).toBe(true);
});

test('tasters are split from a standard deviation of 1.25, and never with too few tags', () => {
  expect(splitDimensions(spiced(1, 2, 3, 4))).toEqual([]);
  expect(splitDimensions(spiced(0, 3, 3))).toEqual(['spicy']);
  expect(splitDimensions(spiced(0, 5))).toEqual([]);
});

test('what fits names the strongest flavours first, and nothing that is far or middling', () => {
  const tags = [4, 0, 5, 5, 2, 2];
  const { likenesses } = explainDish(tasteOf([4, 1, 4, 0, 2, 2]), dishOf([tags, tags, tags]));
  expect(likenesses).toEqual([
    { dimension: 'savory', strong: true },
    { dimension: 'spicy', strong: true },
    { dimension: 'sweet', strong: false },
  ]);
});

test("what a dish's printed costs leave of 100 rounds to its match", () => {
  fc.assert(
    fc.property(values, dish, (own, tags) => {
      const { costs } = explainDish(tasteOf(own), tags);
      const percent = dishPercent(fromValues(own), tags.tagSums, tags.tagCount);
      const tenthsLeft = 1000 - total(Object.values(costs).map((cost) => Math.round(10 * cost)));
      expect(Math.floor((tenthsLeft + 5) / 10)).toBe(percent);
      Object.values(costs).forEach((cost, at) => {
        const exact = (100 * Math.abs(own[at] - tags.tagSums[at] / tags.tagCount)) / 30;
        expect(Math.abs(cost - exact)).toBeLessThan(0.1);
      });
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test("a venue's parts, as shown, round to its match", () => {
  const cuisine = fc.constantFrom('thai', 'greek');
  fc.assert(
    fc.property(
      values,
      fc.array(dish),
      cuisine,
      fc.subarray(['halal']),
      (own, menu, served, dietary) => {
        const why = explainVenue(
          tasteOf(own, { dietary }),
          { cuisines: [served], dietary: [] },
          menu,
        );
        expect(Math.round(why.dishPart + why.cuisinePart)).toBe(why.uncapped);
        expect(why.percent).toBe(Math.min(why.uncapped, dietary.length > 0 ? 50 : 100));
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
