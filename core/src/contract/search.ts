import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { MOODS } from '../moods';
import { dishCard, venueCard } from './cards';
import { cuisine, line, pageQuery, queryFlag, queryNumber, scopeQuery } from './fields';
import { placeFilters } from './filters';
import { typicalDish } from './guide';
import { listedPerson } from './profiles';
import { route } from './route';
import { pageOf } from './shapes';

const searchQuery = pageQuery.extend({
  ...scopeQuery.shape,
  ...placeFilters.shape,
  q: line(TEXT_LIMITS.query).default('').describe('Without it, all that is in reach'),
  type: z.enum(['venue', 'dish']).optional(),
  minMatch: queryNumber(z.int().min(0).max(100)).optional(),
  mood: z
    .enum(MOODS, 'Choose a mood from the list.')
    .optional()
    .describe('By tags, and then by the dish guide for what has too few'),
  everywhere: queryFlag.optional().describe('With `q` and `cityId`: go on beyond that city'),
});
export type SearchQuery = z.output<typeof searchQuery>;

const far = z.boolean().describe('It is not in reach, so its city is worth naming');
const likelyDish = typicalDish
  .nullable()
  .describe('What places like it usually serve that fits the text or the mood');

export const searchRoutes = {
  search: route({
    method: 'GET',
    path: '/search',
    summary: 'Venues and dishes: those in reach first, by how well the name fits, then by match',
    query: searchQuery,
    response: pageOf(
      z.discriminatedUnion('type', [
        venueCard.extend({ type: z.literal('venue'), far, likelyDish }),
        dishCard.extend({ type: z.literal('dish'), far, city: z.string() }),
      ]),
    ),
  }),
  nearbyCuisines: route({
    method: 'GET',
    path: '/search/cuisines',
    summary: 'The cuisines in reach, the commonest first',
    query: scopeQuery,
    response: z.object({ cuisines: z.array(z.object({ cuisine, venueCount: z.number() })) }),
  }),
  searchPeople: route({
    method: 'GET',
    path: '/search/people',
    summary: 'Diners by handle or name: the exact one first, typos last, each group by handle',
    query: pageQuery.extend({ q: line({ ...TEXT_LIMITS.query, min: 1 }) }),
    response: pageOf(listedPerson),
  }),
};
