import * as z from 'zod';
import { DIET_SOURCES, DIET_STATES, DISH_FLAG_SOURCES, INGREDIENTS, MEATLESS_DIETS } from '../diet';
import { DIETARY_SOURCES } from '../kinds';
import { byId, dietary, dietaryFlag } from './fields';
import { route } from './route';
import { done } from './shapes';

const meatlessDiet = z.enum(MEATLESS_DIETS, 'Choose vegetarian or vegan.');

/** On every dish, wherever it appears. */
export const dishDietFields = {
  diet: z
    .partialRecord(dietaryFlag, z.enum(DIET_STATES))
    .describe("Each of the viewer's needs, with the dish's state"),
  dietSources: z
    .partialRecord(dietaryFlag, z.enum(DIET_SOURCES))
    .describe('Who says so, for the needs that are stated or reported'),
  conflicts: z.array(z.enum(INGREDIENTS)).describe('What it usually has that those needs exclude'),
};

/** On a dish's own page. */
export const dishFlagFields = {
  dietary: z.array(dietaryFlag).describe("The dish's own flags, never its venue's"),
  dietarySource: z.enum(DISH_FLAG_SOURCES),
  myDietReport: meatlessDiet.nullable(),
  reportable: z.array(meatlessDiet).describe('Neither stated nor in conflict, so a report counts'),
};

/** On every venue card. */
export const dietOptions = z
  .object({ flags: z.array(dietaryFlag), source: z.enum(DIETARY_SOURCES) })
  .describe('The options that the venue lists, and who says so. They describe no dish');

/** On a venue's own page. */
export const venueFlagFields = {
  dietary: z.array(dietaryFlag),
  dietarySource: z.enum(DIETARY_SOURCES),
  dietaryOnly: meatlessDiet.nullable().describe('Set where it serves nothing else'),
};

export const dietRoutes = {
  confirmVenueDiet: route({
    method: 'PUT',
    path: '/venues/:id/dietary',
    summary: "Confirm a venue's dietary options, as its owner",
    params: byId,
    body: z.object({ dietary, dietaryOnly: meatlessDiet.nullable().default(null) }),
    response: z.object(venueFlagFields),
  }),
  reportDishDiet: route({
    method: 'PUT',
    path: '/dishes/:id/diet-report',
    summary: 'Report a dish that you have rated as vegetarian or vegan',
    params: byId,
    body: z.object({ diet: meatlessDiet }),
    response: done,
  }),
  withdrawDietReport: route({
    method: 'DELETE',
    path: '/dishes/:id/diet-report',
    summary: 'Take that report back',
    params: byId,
    response: done,
  }),
};
