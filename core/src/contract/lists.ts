import * as z from 'zod';
import type { TextLimit } from '../limits';
import { dishRef, venueCard, venueRef } from './cards';
import { byHandle, id, instant, line, pageQuery, prose, scopeQuery } from './fields';
import { placeFilters } from './filters';
import { route } from './route';
import { done, pageOf, person } from './shapes';

/** The ids of the two lists that every diner has. */
export const WANT_TO_TRY = 'want-to-try';
export const BEEN = 'been';

/** Besides those two. */
export const MAX_LISTS = 100;
export const MAX_LIST_ENTRIES = 5000;

export const LIST_NAME: TextLimit = { min: 1, max: 80 };
/** Room for the notes that people bring from other apps. */
export const LIST_NOTE: TextLimit = { min: 0, max: 4000 };

const NO_LIST = 'That is not a list.';
export const listId = z.union([z.literal(WANT_TO_TRY), id], NO_LIST);
export const listName = line(LIST_NAME);

const byList = z.object({ id: listId });
const byNamedList = z.object({ id });
const byAnyList = z.object({ id: z.union([z.enum([WANT_TO_TRY, BEEN]), id], NO_LIST) });
const entryMark = id.describe("A venue's id, or the entry's own");
const byEntry = byList.extend({ venueId: entryMark });

export const placeList = z.object({
  id: z.string(),
  name: z.string(),
  count: z.number(),
  shared: z.boolean().describe('It has a link to a public page'),
});
export type PlaceList = z.output<typeof placeList>;

export const listCity = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  count: z.number(),
});
export type ListCity = z.output<typeof listCity>;

export const listEntry = z.object({
  id: z.string(),
  name: z.string(),
  note: z.string(),
  venue: venueCard.nullable().describe('Null for a name that matches no venue, or a hidden one'),
  hidden: z.boolean().describe('Its venue is hidden for now'),
  address: z.string().describe('With the position, what an imported file said'),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  from: person.pick({ id: true, handle: true }).nullable().describe('Whom it was saved from'),
  visit: z
    .object({
      at: instant,
      stars: z.number().nullable().describe('Your vote on the venue itself'),
      dishes: z.array(dishRef.extend({ stars: z.number().nullable() })),
    })
    .nullable()
    .describe('From your ratings, reviews and posts; null if you have not been'),
});
export type ListEntry = z.output<typeof listEntry>;

export const listEntriesQuery = pageQuery.extend({ ...scopeQuery.shape, ...placeFilters.shape });
export type ListEntriesQuery = z.output<typeof listEntriesQuery>;

export const entryChanges = z.object({
  note: prose(LIST_NOTE).optional(),
  from: byHandle.shape.handle.optional().describe('The diner on whose word you save it'),
  restore: z
    .boolean()
    .optional()
    .describe('An entry removed in the last day returns with its note and its place'),
  replaces: id.optional().describe('An entry that is only a name, which becomes this venue'),
});
export type EntryChanges = z.output<typeof entryChanges>;

const changedEntry = z.object({
  venue: venueRef.extend({ wanted: venueCard.shape.wanted }).nullable(),
});

export const listsRoutes = {
  ownLists: route({
    method: 'GET',
    path: '/me/lists',
    summary: 'Your lists: Want to try, then the newest first',
    query: pageQuery.extend({ venueId: id.optional() }),
    response: pageOf(
      placeList.extend({
        holds: z.boolean().describe('`venueId` is on it'),
        note: z.string().describe('Its note there'),
      }),
    ),
  }),
  listCounts: route({
    method: 'GET',
    path: '/me/list-counts',
    summary: 'How many places you want to try and have been to, and how many lists you have named',
    response: z.object({ wantToTry: z.number(), been: z.number(), lists: z.number() }),
  }),
  createList: route({
    method: 'POST',
    path: '/me/lists',
    summary: 'Start a list',
    body: z.object({ name: listName }),
    response: placeList,
  }),
  getList: route({
    method: 'GET',
    path: '/me/lists/:id',
    summary: 'One of your lists, with its cities, fullest first',
    params: byAnyList,
    response: placeList.extend({ cities: z.array(listCity) }),
  }),
  renameList: route({
    method: 'PATCH',
    path: '/me/lists/:id',
    summary: 'Rename a list',
    params: byNamedList,
    body: z.object({ name: listName }),
    response: done,
  }),
  deleteList: route({
    method: 'DELETE',
    path: '/me/lists/:id',
    summary: 'Delete a list',
    params: byNamedList,
    response: done,
  }),
  restoreList: route({
    method: 'POST',
    path: '/me/lists/:id/restore',
    summary: 'Undo a deletion of the last day',
    params: byNamedList,
    response: done,
  }),
  listEntries: route({
    method: 'GET',
    path: '/me/lists/:id/entries',
    summary: "A list's places in your order; those of `been` by your latest visit",
    params: byAnyList,
    query: listEntriesQuery,
    response: pageOf(listEntry),
  }),
  saveEntry: route({
    method: 'PUT',
    path: '/me/lists/:id/entries/:venueId',
    summary: 'Put a venue last on a list, or change its note',
    params: byEntry,
    body: entryChanges,
    response: changedEntry.extend({ note: z.string() }),
  }),
  removeEntry: route({
    method: 'DELETE',
    path: '/me/lists/:id/entries/:venueId',
    summary: 'Take a place off a list',
    params: byEntry,
    response: changedEntry,
  }),
  moveEntry: route({
    method: 'POST',
    path: '/me/lists/:id/entries/:venueId/move',
    summary: 'Move a place to just after another, or first',
    params: byEntry,
    body: z.object({ afterVenueId: entryMark.nullable() }),
    response: done,
  }),
};
