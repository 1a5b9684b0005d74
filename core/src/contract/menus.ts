import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { DISH_LIMITS } from '../venue-facts';
import { byId, dietary, dietaryFlag, id, line } from './fields';
import { route } from './route';

export const MENU_TEXT_LIMITS = {
  section: { min: 0, max: 60 },
  description: { min: 0, max: 300 },
} as const;

const PRICE_RULE = 'Give a price as a number, such as 4.50.';
const price = z
  .number(PRICE_RULE)
  .min(0, PRICE_RULE)
  .max(999_999_999, 'That price is too high.')
  .overwrite((value) => Math.round(value * 1000) / 1000);

/** What a menu says of a dish. A field that is left out stays as it is. */
export const menuFactsBody = z
  .object({
    section: line(MENU_TEXT_LIMITS.section).nullable(),
    description: line(MENU_TEXT_LIMITS.description).nullable(),
    price: price.nullable(),
  })
  .partial();

export const menuEntryBody = menuFactsBody.extend({
  name: line(TEXT_LIMITS.name),
  dietary: dietary.optional(),
});
export type MenuEntryBody = z.output<typeof menuEntryBody>;

export const menuFacts = {
  section: z.string().nullable(),
  description: z.string().nullable(),
  price: z.number().nullable().describe("In the venue's `currency`"),
};
export const currency = z.string().nullable().describe("ISO 4217, by the venue's country");

const menuEntry = z.object({ name: z.string(), ...menuFacts, dietary: z.array(dietaryFlag) });
export type MenuEntry = z.output<typeof menuEntry>;

export const MENU_CHANGES = ['price', 'section', 'description', 'dietary', 'offMenu'] as const;
export type MenuChange = (typeof MENU_CHANGES)[number];

const menuPreview = z.object({
  currency,
  dishes: z.array(
    menuEntry.extend({
      changes: z.array(z.enum(MENU_CHANGES)).nullable().describe('Null for a new dish'),
    }),
  ),
  leftOut: z.array(z.string()).describe('The lines that gave no dish'),
  absent: z
    .array(z.object({ id: z.string(), name: z.string() }))
    .describe('On the menu now, and not in this one'),
});
export type MenuPreview = z.output<typeof menuPreview>;

export const MENU_TOO_LONG = `A menu can have at most ${DISH_LIMITS.perVenue} dishes.`;

/** A page to print, whose code opens Log a meal at the venue. It needs no sign-in. */
export function tableCardPath(venueId: string): string {
  return `/table-cards/${venueId}`;
}

export const menusRoutes = {
  previewMenu: route({
    method: 'POST',
    path: '/venues/:id/menu/preview',
    summary: "Read a menu for the venue's owner, and say what saving it would do",
    params: byId,
    file: { description: 'A menu as text or CSV, in UTF-8', maxBytes: 2 ** 20 },
    response: menuPreview,
  }),
  saveMenu: route({
    method: 'PUT',
    path: '/venues/:id/menu',
    summary: 'Add these dishes, or update those of the same name, as the owner. All or none',
    params: byId,
    body: z.object({
      dishes: z
        .array(menuEntryBody)
        .min(1, 'Choose at least one dish.')
        .max(DISH_LIMITS.perVenue, MENU_TOO_LONG),
      takeOff: z
        .array(id)
        .max(DISH_LIMITS.perVenue)
        .default([])
        .describe('Dishes to take off the menu. They keep their reviews'),
    }),
    response: z.object({ added: z.number(), updated: z.number(), takenOff: z.number() }),
  }),
};
