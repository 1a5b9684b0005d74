import * as z from 'zod';
import { OPEN_STATES } from '../hours';
import { TEXT_LIMITS } from '../limits';
import { mapDimensions } from '../taste';
import { dishRef, fit, match, venueCard, venueRef } from './cards';
import { dishDietFields } from './diet';
import {
  byHandle,
  byId,
  cityId,
  dietaryFlag,
  id,
  instant,
  latitude,
  line,
  longitude,
  pageQuery,
  queryFlag,
  tasteProfile,
  tasteValues,
} from './fields';
import { placeFilters } from './filters';
import { placeToTry } from './guide';
import { route } from './route';
import { done, pageOf, person } from './shapes';

/** The host and the guests count. */
export const MAX_TABLE_SIZE = 12;
export const TABLE_NAME_LIMIT = { min: 1, max: 60 };
/** Where a guest's sliders start. */
export const GUEST_STEP = 3;

export const SEAT_STATES = ['asked', 'invited', 'seated'] as const;
export type SeatState = (typeof SEAT_STATES)[number];

/** What its link shows, before anyone is seated. */
export const tableSummary = z.object({
  id: z.string(),
  name: z.string(),
  at: z.string().nullable(),
  city: z.object({ id: z.string(), name: z.string() }).nullable(),
  host: person,
  size: z.number(),
  mySeat: z.enum(SEAT_STATES).nullable(),
});
export type TableSummary = z.output<typeof tableSummary>;

const tablePerson = z.object({
  id: z.string(),
  name: z.string(),
  handle: z.string().nullable().describe('Null for a guest'),
  avatarPath: z.string().nullable(),
  taste: tasteProfile.nullable().describe('With their needs'),
});
export type TablePerson = z.output<typeof tablePerson>;

export const diningTable = tableSummary
  .extend({
    inviteCode: z.string().nullable(),
    spot: z
      .object({ lat: z.number(), lon: z.number() })
      .nullable()
      .describe("Where distances are from; null for the city's centre"),
    endsAt: z.string(),
    people: z.array(tablePerson),
    needs: z.array(dietaryFlag),
    waiting: z
      .array(z.object({ person, state: z.enum(SEAT_STATES) }))
      .describe('Who has asked or is invited, for the host alone'),
    votes: z
      .array(z.object({ venue: venueRef, count: z.number(), mine: z.boolean() }))
      .describe("Most votes first, then in the table's order"),
    chosen: venueCard.nullable(),
  })
  .describe('Until you are seated, `inviteCode`, `spot`, `chosen` and the lists are empty');
export type DiningTable = z.output<typeof diningTable>;

const personsMatch = match.extend({
  personId: z.string(),
  name: z.string(),
  rough: z.boolean().describe("A guest's, whose taste the host described"),
  fit,
  dish: dishRef.nullable().describe('Their best dish here'),
  dishForThem: z
    .object({ match, ...dishDietFields })
    .nullable()
    .describe("That dish by their taste and needs, in place of the viewer's"),
});
export type PersonsMatch = z.output<typeof personsMatch>;

export const tablePlace = venueCard.extend({
  lowest: z.number().nullable().describe('Null while nobody at the table has a taste'),
  matches: z.array(personsMatch),
  openThen: z.enum(OPEN_STATES).nullable().describe("At the table's time, if it has one"),
});
export type TablePlace = z.output<typeof tablePlace>;

const tableFields = z.object({
  name: line(TABLE_NAME_LIMIT),
  at: instant.nullable().optional(),
  lat: latitude.optional(),
  lon: longitude.optional(),
  cityId: cityId.optional(),
});

const inviteCode = z
  .string('Give the code.')
  .trim()
  .regex(/^[\w-]{1,100}$/, 'That is not a code.');

const guestFields = tasteProfile.extend({
  name: line(TEXT_LIMITS.displayName),
  ...mapDimensions((dimension) => tasteValues.shape[dimension].default(GUEST_STEP)),
});

const bySeat = byId.extend(byHandle.shape);
const byGuest = byId.extend({ guestId: id });
const byVote = byId.extend({ venueId: id });

export const tablePlacesQuery = pageQuery.extend(placeFilters.shape).extend({
  tastedOnly: queryFlag.optional().describe('Leave out the estimates'),
  skipClosed: queryFlag
    .optional()
    .describe("Leave out what is known to be closed at the table's time"),
});

export const tablesRoutes = {
  ownTables: route({
    method: 'GET',
    path: '/me/tables',
    summary: 'The tables that you sit at, asked to join or are invited to, newest first',
    query: pageQuery,
    response: pageOf(tableSummary),
  }),
  startTable: route({
    method: 'POST',
    path: '/tables',
    summary: 'Start a table around a position or in a city; with neither, in your home city',
    body: tableFields,
    response: diningTable,
  }),
  getTable: route({
    method: 'GET',
    path: '/tables/:id',
    summary: 'A table with its people, votes and choice',
    params: byId,
    response: diningTable,
  }),
  changeTable: route({
    method: 'PATCH',
    path: '/tables/:id',
    summary: "Change a table's name, time or place, as its host",
    params: byId,
    body: tableFields.partial(),
    response: done,
  }),
  endTable: route({
    method: 'DELETE',
    path: '/tables/:id',
    summary: 'End a table, as its host',
    params: byId,
    response: done,
  }),
  renewTableCode: route({
    method: 'POST',
    path: '/tables/:id/invite-code',
    summary: 'Replace the code, as the host. The old link stops working',
    params: byId,
    response: z.object({ inviteCode: z.string() }),
  }),
  previewTable: route({
    method: 'GET',
    path: '/tables/join',
    summary: 'The table that a code leads to',
    query: z.object({ inviteCode }),
    response: tableSummary,
  }),
  askToJoin: route({
    method: 'POST',
    path: '/tables/join',
    summary: 'Ask to join. Once you are seated, the table sees your matches and needs',
    body: z.object({ inviteCode }),
    response: tableSummary,
  }),
  giveSeat: route({
    method: 'PUT',
    path: '/tables/:id/seats/:handle',
    summary:
      'As the host, admit who asked or invite a follower. For yourself, accept an invitation',
    params: bySeat,
    response: z.object({ state: z.enum(SEAT_STATES) }),
  }),
  removeSeat: route({
    method: 'DELETE',
    path: '/tables/:id/seats/:handle',
    summary: 'Leave, or as the host remove someone. A host who leaves hands the table on',
    params: bySeat,
    response: done,
  }),
  addGuest: route({
    method: 'POST',
    path: '/tables/:id/guests',
    summary: 'Seat someone without an account, as the host',
    params: byId,
    body: guestFields,
    response: z.object({ id: z.string() }),
  }),
  changeGuest: route({
    method: 'PUT',
    path: '/tables/:id/guests/:guestId',
    summary: 'Describe a guest anew, as the host',
    params: byGuest,
    body: guestFields,
    response: done,
  }),
  removeGuest: route({
    method: 'DELETE',
    path: '/tables/:id/guests/:guestId',
    summary: 'Remove a guest, as the host',
    params: byGuest,
    response: done,
  }),
  tablePlaces: route({
    method: 'GET',
    path: '/tables/:id/places',
    summary: "Places by the table's lowest match, then its mean, then distance",
    params: byId,
    query: tablePlacesQuery.extend({
      voted: queryFlag.optional().describe('Only places with votes, however far, most votes first'),
    }),
    response: pageOf(tablePlace),
  }),
  tableWorthATry: route({
    method: 'GET',
    path: '/tables/:id/worth-a-try',
    summary: 'Untasted places whose typical dishes suit everyone at the table',
    params: byId,
    query: tablePlacesQuery,
    response: pageOf(placeToTry),
  }),
  voteForPlace: route({
    method: 'PUT',
    path: '/tables/:id/votes/:venueId',
    summary: 'Vote for a place, which also puts one from elsewhere before the table',
    params: byVote,
    response: done,
  }),
  withdrawVote: route({
    method: 'DELETE',
    path: '/tables/:id/votes/:venueId',
    summary: 'Take your vote back',
    params: byVote,
    response: done,
  }),
  choosePlace: route({
    method: 'PUT',
    path: '/tables/:id/choice',
    summary: 'Choose the place and tell everyone, as the host',
    params: byId,
    body: z.object({ venueId: id }),
    response: done,
  }),
};
