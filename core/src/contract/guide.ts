import * as z from 'zod';
import { INGREDIENTS } from '../diet';
import { TEXT_LIMITS } from '../limits';
import { mapDimensions } from '../taste';
import { venueCard } from './cards';
import { dishDietFields } from './diet';
import { byId, cuisine, id, line, pageQuery, scopeQuery } from './fields';
import { placeFilters } from './filters';
import { route } from './route';
import { pageOf } from './shapes';

const described = z.object({
  name: z.string(),
  about: z.string().describe('A few words on what it is'),
});

const usualTaste = z
  .object(mapDimensions(() => z.number()))
  .describe('How it usually tastes. Model-labelled, and never part of a match');

/** A dish of the guide that a venue may well serve. It has no id and no match. */
export const typicalDish = described.extend({ taste: usualTaste, ...dishDietFields });
export type TypicalDish = z.output<typeof typicalDish>;

export const placeToTry = venueCard.extend({
  askFor: z.array(z.string()).describe('One or two typical dishes, which it may not have'),
  typicalDishes: z.array(typicalDish).describe('The same dishes in full'),
  close: z
    .boolean()
    .describe('Whether the first is close to the sliders, and not only the closest'),
});
export type PlaceToTry = z.output<typeof placeToTry>;

export const guideRoutes = {
  dishGuide: route({
    method: 'GET',
    path: '/dish-guide',
    summary: 'What the dish guide says of a name on a menu',
    query: z.object({ name: line(TEXT_LIMITS.name) }),
    response: z.object({
      dish: described.extend({ taste: usualTaste, cuisines: z.array(cuisine) }).nullable(),
      contains: z
        .array(z.enum(INGREDIENTS).exclude(['honey']))
        .describe("Usually, by the guide or the name's words. An empty list confirms nothing"),
    }),
  }),
  dishNames: route({
    method: 'GET',
    path: '/dish-guide/names',
    summary: 'Names for a dish that is being typed',
    query: z.object({
      q: line(TEXT_LIMITS.name),
      venueId: id.optional().describe('Its likely dishes come first, less those that it lists'),
    }),
    response: z.object({ names: z.array(described) }),
  }),
  typicalDishes: route({
    method: 'GET',
    path: '/venues/:id/typical-dishes',
    summary: "What places like this untasted one usually serve, by the viewer's taste and needs",
    params: byId,
    response: z.object({ dishes: z.array(typicalDish) }),
  }),
  worthATry: route({
    method: 'GET',
    path: '/feed/worth-a-try',
    summary: 'Untasted places nearby whose typical dishes are closest to the sliders',
    query: scopeQuery.extend({ ...pageQuery.shape, ...placeFilters.omit({ sort: true }).shape }),
    response: pageOf(placeToTry),
  }),
};
