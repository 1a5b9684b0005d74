import type { Cuisine, DietaryFlag } from '@food/core';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { CASCADE, moment, primaryId, SET_NULL } from '../columns';
import { cities } from './cities';
import { venues } from './places';
import { personReference, venueReference } from './references';

/** People who choose a place together. Its lock covers its seats, guests and votes. */
export const diningTables = pgTable(
  'dining_tables',
  {
    id: primaryId(),
    hostId: personReference(),
    name: text().notNull(),
    at: moment(),
    /** Null for the places around the position. */
    cityId: text().references(() => cities.id, CASCADE),
    /** Where distances are measured from; null for the city's centre. */
    lat: doublePrecision(),
    lon: doublePrecision(),
    inviteCode: text().notNull().unique(),
    /** The host's choice. */
    venueId: uuid().references(() => venues.id, SET_NULL),
    chosenAt: moment(),
    mealOffered: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    endsAt: moment().notNull(),
  },
  (table) => [index().on(table.hostId), index().on(table.venueId), index().on(table.endsAt)],
);

function tableReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => diningTables.id, CASCADE);
}

export const tableSeats = pgTable(
  'table_seats',
  {
    tableId: tableReference(),
    userId: personReference(),
    state: text({ enum: ['asked', 'invited', 'seated'] }).notNull(),
    /** The order in which people reached their state. The host is the first of the seated. */
    turn: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableId, table.userId] }), index().on(table.userId)],
);

/** People without an account, as the host described them. */
export const tableGuests = pgTable(
  'table_guests',
  {
    id: primaryId(),
    tableId: tableReference(),
    hostId: personReference(),
    name: text().notNull(),
    taste: smallint().array().notNull(),
    cuisines: text().array().$type<Cuisine[]>().notNull(),
    dietary: text().array().$type<DietaryFlag[]>().notNull(),
  },
  (table) => [index().on(table.tableId), index().on(table.hostId)],
);

export const tableVotes = pgTable(
  'table_votes',
  {
    tableId: tableReference(),
    authorId: personReference(),
    venueId: venueReference(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tableId, table.authorId, table.venueId] }),
    index().on(table.authorId),
    index().on(table.venueId),
  ],
);
