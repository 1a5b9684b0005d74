import { DIMENSIONS, MAX_DISTANCE, TASTE_MAX, type ExamplePick } from '@food/core';

// What choices between dishes say of a diner: a weight for every setting of the six sliders.

type Values = readonly number[];

export interface Choice {
  first: Values;
  second: Values;
  pick: Exclude<ExamplePick, 'skip'>;
}

const OUTCOMES: Choice['pick'][] = ['first', 'second', 'both', 'neither'];
const STEPS = TASTE_MAX + 1;
const SPAN = MAX_DISTANCE + 1;
/** The settings of three sliders. One of all six is a pair of these, which keeps the sums short. */
const HALF = STEPS ** 3;
const TRIPLES = Array.from({ length: HALF }, (_, code) =>
  [STEPS ** 2, STEPS, 1].map((unit) => Math.floor(code / unit) % STEPS),
);

/** The distance, in slider steps, at which a dish is as likely to appeal as not. */
const APPEAL_DISTANCE = 10;
/** How many steps of distance a diner's judgement blurs. */
const BLUR = 1.5;
/** The share of answers that follow no taste: a slip, or a dish that they happen to hate. */
const SLIPS = 0.08;

const logistic = (steps: number): number => 1 / (1 + Math.exp(-steps / BLUR));

/** The chance of each of `OUTCOMES` for a diner at these distances from the two dishes. */
function chancesAt(first: number, second: number): number[] {
  const leansFirst = logistic(second - first);
  const torn = 4 * leansFirst * (1 - leansFirst);
  const both = 0.7 * torn * logistic(APPEAL_DISTANCE - Math.max(first, second));
  const neither = 0.7 * logistic(Math.min(first, second) - APPEAL_DISTANCE - BLUR);
  const one = 1 - both - neither;
  return [one * leansFirst, one * (1 - leansFirst), both, neither].map(
    (chance) => (1 - SLIPS) * chance + SLIPS / OUTCOMES.length,
  );
}

const CHANCES = Float64Array.from(
  Array.from({ length: SPAN ** 2 }, (_, at) => chancesAt(Math.floor(at / SPAN), at % SPAN)).flat(),
);

function chanceOf(outcome: number, first: number, second: number): number {
  return CHANCES[(first * SPAN + second) * OUTCOMES.length + outcome] ?? 0;
}

function distance(setting: Values, dish: Values, offset = 0): number {
  return setting.reduce((sum, value, at) => sum + Math.abs(value - (dish[offset + at] ?? 0)), 0);
}

function weigh(weights: Float64Array, { first, second, pick }: Choice): void {
  const outcome = OUTCOMES.indexOf(pick);
  const firstTails = TRIPLES.map((triple) => distance(triple, first, 3));
  const secondTails = TRIPLES.map((triple) => distance(triple, second, 3));
  TRIPLES.forEach((triple, head) => {
    const [toFirst, toSecond] = [distance(triple, first), distance(triple, second)];
    for (let tail = 0, code = head * HALF; tail < HALF; tail += 1, code += 1) {
      weights[code] =
        (weights[code] ?? 0) *
        chanceOf(outcome, toFirst + (firstTails[tail] ?? 0), toSecond + (secondTails[tail] ?? 0));
    }
  });
}

const DRAWS = 400;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/** Tastes that the diner may have, each as often as it is likely. The same choices give the same. */
export function likelyTastes(choices: readonly Choice[]): Values[] {
  const weights = new Float64Array(HALF ** 2).fill(1);
  for (const choice of choices) weigh(weights, choice);
  const share = weights.reduce((sum, weight) => sum + weight, 0) / DRAWS;
  const drawn: Values[] = [];
  let passed = 0;
  for (let code = 0; code < weights.length; code += 1) {
    passed += weights[code] ?? 0;
    // Even strides would keep landing on the same values of the last sliders.
    while (
      passed > share * (drawn.length + ((drawn.length * GOLDEN) % 1)) &&
      drawn.length < DRAWS
    ) {
      drawn.push([...(TRIPLES[Math.floor(code / HALF)] ?? []), ...(TRIPLES[code % HALF] ?? [])]);
    }
  }
  return drawn;
}

export function meanOf(tastes: readonly Values[]): number[] {
  return DIMENSIONS.map(
    (_, at) => tastes.reduce((sum, taste) => sum + (taste[at] ?? 0), 0) / tastes.length,
  );
}

/** Gives, for two of `dishes` by their places, how far an answer is expected to move the sliders. */
export function lessons(
  tastes: readonly Values[],
  dishes: readonly Values[],
): (first: number, second: number) => number {
  const middle = meanOf(tastes);
  const width = DIMENSIONS.length;
  const offsets = Float64Array.from(
    tastes.flatMap((taste) => taste.map((value, at) => value - (middle[at] ?? 0))),
  );
  const distances = dishes.map((dish) => tastes.map((taste) => distance(taste, dish)));
  const shift = new Float64Array(width);
  return (first, second) => {
    const [toFirst = [], toSecond = []] = [distances[first], distances[second]];
    let learnt = 0;
    for (let outcome = 0; outcome < OUTCOMES.length; outcome += 1) {
      let likelihood = 0;
      shift.fill(0);
      for (let taste = 0; taste < tastes.length; taste += 1) {
        const chance = chanceOf(outcome, toFirst[taste] ?? 0, toSecond[taste] ?? 0);
        likelihood += chance;
        for (let at = 0; at < width; at += 1) {
          shift[at] = (shift[at] ?? 0) + chance * (offsets[taste * width + at] ?? 0);
        }
      }
      learnt += shift.reduce((sum, each) => sum + each ** 2, 0) / likelihood;
    }
    return learnt;
  };
}
