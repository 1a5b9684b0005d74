import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { dishCard, venueCard } from './cards';
import { cuisine, line, pageQuery, queryNumber, scopeQuery } from './fields';
import { listedPerson } from './profiles';
import { route } from './route';
import { pageOf } from './shapes';

const words = pageQuery.extend({ q: line({ ...TEXT_LIMITS.query, min: 1 }) });

export const searchRoutes = {
  search: route({
    method: 'GET',
    path: '/search',
    summary:
      'Venues and dishes by name: the exact name first, typos last, each group by match, then distance',
    query: words.extend({
      ...scopeQuery.shape,
      type: z.enum(['venue', 'dish']).optional(),
      cuisine: cuisine.optional(),
      minMatch: queryNumber(z.int().min(0).max(100)).optional(),
    }),
    response: pageOf(
      z.discriminatedUnion('type', [
        venueCard.extend({ type: z.literal('venue') }),
        dishCard.extend({ type: z.literal('dish') }),
      ]),
    ),
  }),
  searchPeople: route({
    method: 'GET',
    path: '/search/people',
    summary: 'Diners by handle or name: the exact one first, typos last, each group by handle',
    query: words,
    response: pageOf(listedPerson),
  }),
};
