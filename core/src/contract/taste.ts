import * as z from 'zod';
import { DIMENSIONS } from '../taste';
import { dishCard, tasteGap, venueCard } from './cards';
import { cuisine, dietaryQuery, id, pageQuery, tasteValues } from './fields';
import { route } from './route';
import { done, pageOf } from './shapes';

/** So many answered choices between dishes set the sliders. */
export const EXAMPLE_ROUNDS = 10;
/** With the pairs that the diner skipped. */
export const MOST_EXAMPLE_PAIRS = 20;

export const PICKS = ['first', 'second', 'both', 'neither', 'skip'] as const;
export type ExamplePick = (typeof PICKS)[number];
export type ExampleAnswer = [first: string, second: string, pick: ExamplePick];

const ANSWER_RULE = `Give at most ${MOST_EXAMPLE_PAIRS} answers, each as first|second|pick.`;

export function writeAnswers(answers: readonly ExampleAnswer[]): string | undefined {
  return answers.map((answer) => answer.join('|')).join(';') || undefined;
}

const answersQuery = z
  .string()
  .transform((text) => (text ? text.split(';').map((answer) => answer.split('|')) : []))
  .pipe(
    z
      .array(z.tuple([z.string(), z.string(), z.enum(PICKS, ANSWER_RULE)], ANSWER_RULE))
      .max(MOST_EXAMPLE_PAIRS, ANSWER_RULE),
  );

const exampleDish = z.object({ name: z.string(), about: z.string(), cuisine });
export type ExampleDish = z.output<typeof exampleDish>;

const way = tasteGap.pick({ dimension: true, direction: true });

const sliderMove = way.extend({
  from: z.number(),
  to: z.number(),
  average: z.number().describe('Of the favourites on this dimension'),
});
export type SliderMove = z.output<typeof sliderMove>;

const tasteSuggestion = z.object({
  taste: tasteValues.nullable().describe('Null while the ratings call for no change'),
  moves: z.array(sliderMove),
  favouriteCount: z.number().describe('The dishes of known taste that got four or five stars'),
  examples: z
    .array(z.object({ dish: dishCard, percentAfter: z.number().nullable() }))
    .describe('A few of them, each with the match that it would have'),
});
export type TasteSuggestion = z.output<typeof tasteSuggestion>;

const starsGiven = z.object({ count: z.number(), avgStars: z.number() });

const matchComparison = z.object({
  highFrom: z.number().describe('The match that divides the rated places and dishes in two'),
  high: starsGiven,
  low: starsGiven,
  finding: z.enum(['working', 'unclear', 'notWorking']),
});
export type MatchComparison = z.output<typeof matchComparison>;

const byVenue = z.object({ venueId: id });

export const tasteRoutes = {
  tasteByExample: route({
    method: 'GET',
    path: '/taste/examples',
    summary: 'The next two dishes to choose between, and the taste that the answers point to',
    query: z.object({
      answers: answersQuery
        .optional()
        .describe(`With semicolons, each as first|second|pick. A pick is ${PICKS.join(', ')}`),
      dietary: dietaryQuery.optional().describe('Needs, with commas. No dish conflicts with them'),
    }),
    response: z.object({
      pair: z.object({ first: exampleDish, second: exampleDish }).nullable(),
      asked: z.number(),
      answered: z.number().describe('Without the skipped'),
      taste: tasteValues,
      cuisines: z.array(cuisine).describe('Of the chosen dishes, for the diner to confirm'),
    }),
  }),
  tasteSuggestion: route({
    method: 'GET',
    path: '/me/taste/suggestion',
    summary: 'The slider changes that your ratings call for, with the evidence',
    response: tasteSuggestion,
  }),
  declineSuggestion: route({
    method: 'POST',
    path: '/me/taste/suggestion/decline',
    summary: 'Never propose to move these sliders this way again',
    body: z.object({ moves: z.array(way).min(1).max(DIMENSIONS.length) }),
    response: done,
  }),
  matchComparison: route({
    method: 'GET',
    path: '/me/taste/comparison',
    summary: 'Your stars on high matches against those on low ones',
    response: z.object({ comparison: matchComparison.nullable().describe('Null from too little') }),
  }),
  leftOutVenues: route({
    method: 'GET',
    path: '/me/not-for-me',
    summary: 'The places left out of your For You, by a mark or by low stars, newest first',
    query: pageQuery,
    response: pageOf(z.object({ venue: venueCard, marked: z.boolean() })),
  }),
  leaveOut: route({
    method: 'PUT',
    path: '/me/not-for-me/:venueId',
    summary: 'Leave a place out of your For You and its rails',
    params: byVenue,
    response: done,
  }),
  bringBack: route({
    method: 'DELETE',
    path: '/me/not-for-me/:venueId',
    summary: 'Bring back a place that was marked or given low stars. The stars stay',
    params: byVenue,
    response: done,
  }),
};
